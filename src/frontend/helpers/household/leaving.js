// What a phone does with a household's records once its account is no longer a member.
import { dayOf } from '../../../shared/calendar.js'
import { recordsToKeep } from '../../../shared/household/keeping.js'
import { isShared } from '../../../shared/household/records.js'
import { recordKey } from '../../../shared/records/merge.js'
import { isMarked } from '../store/rows.js'
import { householdScopeOf } from '../sync/scopes.js'
import { readActiveMembership, readKnownHousehold, setKnownHousehold } from './membership.js'

function copiesToMake (store, { membership, isHandedOver }) {
  const { entries } = store.contents()
  const byKey = new Map(entries.map(entry => [recordKey(entry), entry]))
  const isAnothers = ({ data: { madeBy = membership.id } }) => madeBy !== membership.id
  return recordsToKeep(entries.filter(isShared), {
    membership,
    today: dayOf(store.now()),
    onlyUnsent: isHandedOver,
    findOwn: place => byKey.get(recordKey(place)),
    isUnsent: entry => isMarked(entry) && !entry.resent && !isAnothers(entry)
  })
}

/** The shared records go only once their copies are stored. If the app closes meanwhile, the next sync comes here again. */
export async function finishLeaving (store) {
  const { leaving } = readKnownHousehold(store)
  if (!leaving) return
  await store.takeOver(copiesToMake(store, leaving))
  store.forget(isShared)
  for (const name of Object.values(householdScopeOf(leaving.membership).values)) store.setValue(name, undefined)
  setKnownHousehold(store, { ...readKnownHousehold(store), leaving: undefined })
}

/** Unless the server has handed over its copies, as one that lost the household has not, this phone makes them all. */
export function endMembership (store, { isHandedOver }) {
  const membership = readActiveMembership(store)
  const endedAs = readKnownHousehold(store).membership?.status
  if (endedAs) setKnownHousehold(store, { endedAs, leaving: membership && { membership, isHandedOver } })
  return finishLeaving(store)
}
