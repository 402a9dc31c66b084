// The names of the values that the store and sync keep beside the records.
const SYNC_PREFIX = 'sync.'
const SEEN_SUFFIX = '.seen'

/**
 * Where sync stands in one scope. `cursor` is how far it has read, and `seen` is the latest cursor that any answer
 * gave, pushes included: with it the server can tell that it has lost something.
 */
export const syncValuesOf = (scopeName = '') => {
  const prefix = scopeName ? `${SYNC_PREFIX}${scopeName}` : 'sync'
  return { cursor: `${prefix}.cursor`, epoch: `${prefix}.epoch`, pulledOnce: `${prefix}.pulledOnce`, seen: prefix + SEEN_SUFFIX }
}

export const SYNC_VALUES = {
  ...syncValuesOf(),
  clockOffset: 'sync.clockOffset',
  damagedRows: 'sync.damagedRows',
  editorId: 'sync.editorId'
}

/** Whether this phone has ever fetched all of the account's records. Until then its totals may be short. */
export const hasPulledOnce = ({ getValue }) => Boolean(getValue(SYNC_VALUES.pulledOnce))

export const isSyncValue = name => name.startsWith(SYNC_PREFIX)
export const isCursor = name => isSyncValue(name) && name.endsWith('.cursor')

/** Unlike a cursor, this must never be behind the stored records, whichever tab wrote them. */
export const isSeenValue = name => isSyncValue(name) && name.endsWith(SEEN_SUFFIX)
