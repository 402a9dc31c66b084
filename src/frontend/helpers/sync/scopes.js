import { isShared } from '../../../shared/household/records.js'
import { SYNC_VALUES, syncValuesOf } from '../store/values.js'

/**
 * @typedef {object} Scope One owner's records on the server, and this phone's place in them.
 * @property {string} path The route that pulls and pushes them.
 * @property {object} values From `syncValuesOf`.
 * @property {(entry: object) => boolean} holds Whether an entry of the store belongs to it.
 * @property {(entry: object) => boolean} resends Whether this phone sends it again to a server that went back in time.
 */

const isPersonal = entry => !isShared(entry)

/** @type {Scope} */
export const PERSONAL = { path: '/sync', values: SYNC_VALUES, holds: isPersonal, resends: isPersonal }

/** @returns {Scope} */
export function householdScopeOf ({ id, members }) {
  const isAnotherMembers = ({ data }) => data.madeBy !== id && members.some(member => member.id === data.madeBy)
  return {
    path: `/household/members/${id}/sync`,
    values: syncValuesOf(`household.${id}`),
    holds: isShared,
    resends: entry => isShared(entry) && !isAnotherMembers(entry)
  }
}
