// What this phone last heard of the account's household. Only a sync changes it.

/**
 * @typedef {object} KnownHousehold
 * @property {string} [stamp] The server's `householdStamp` when this was fetched.
 * @property {import('../../../shared/household/membership.js').Membership} [membership]
 * @property {'waiting'|'active'} [endedAs] The status of the last membership, until the member has been told that it ended.
 * @property {{ membership: Membership, isHandedOver: boolean }} [leaving] An ended one whose records are still on this phone.
 */
const KNOWN_HOUSEHOLD = 'household'
const NOTHING_KNOWN = {}

/** @returns {KnownHousehold} */
export const readKnownHousehold = store => store.getValue(KNOWN_HOUSEHOLD) ?? NOTHING_KNOWN
export const setKnownHousehold = (store, known) => store.setValue(KNOWN_HOUSEHOLD, known)

/** The membership, once it is approved. */
export function readActiveMembership (store) {
  const { membership } = readKnownHousehold(store)
  return membership?.status === 'active' ? membership : undefined
}
