import { isShared } from '../../../shared/household/records.js'
import { SYNC_VALUES, syncValuesOf } from '../store/values.js'

/**
 * @typedef {object} Scope One owner's records on the server, and this phone's place in them.
 * @property {string} path The route that pulls and pushes them.
 * @property {object} values From `syncValuesOf`.
 * @property {(entry: object) => boolean} holds Whether an entry of the store belongs to it.
 * @property {boolean} [sendsFirst] Someone is watching for its changes, so they do not wait for a pull.
 */

/** @type {Scope} */
export const PERSONAL = { path: '/sync', values: SYNC_VALUES, holds: entry => !isShared(entry) }

/** @returns {Scope} */
export const householdScopeOf = ({ id }) =>
  ({ path: `/household/members/${id}/sync`, values: syncValuesOf(`household.${id}`), holds: isShared, sendsFirst: true })
