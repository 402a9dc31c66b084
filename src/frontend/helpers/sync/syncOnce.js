import { COLLECTIONS } from '../../../shared/records/collections.js'
import { MAX_RECORDS_A_PUSH } from '../../../shared/records/validate.js'
import { SYNC_VALUES } from '../store/recordStore.js'

// A character takes at most three bytes, and a request at most 1 MB.
const MAX_CHARACTERS_A_PUSH = 300_000
const PATIENT = { timeoutMs: 45_000 }

const hasParent = ({ collection }) => Boolean(COLLECTIONS[collection]?.parent)

function inPages (records, pageSize) {
  const pages = []
  let characters = Infinity
  for (const record of records) {
    const size = JSON.stringify(record).length
    if (characters + size > MAX_CHARACTERS_A_PUSH || pages[pages.length - 1].length === pageSize) {
      pages.push([])
      characters = 0
    }
    pages[pages.length - 1].push(record)
    characters += size
  }
  return pages
}

async function push ({ store, api, pageSize }) {
  const unsent = store.outbox.unsent()
  const parentsFirst = [...unsent.filter(record => !hasParent(record)), ...unsent.filter(hasParent)]
  for (const records of inPages(parentsFirst, pageSize)) {
    const { results } = await api.post('/sync', { records }, PATIENT)
    store.outbox.acceptPush(records, results)
  }
}

/** The server read its clock between asking and hearing, so the phone's is moved only as far as that proves it wrong. */
function correctClock (store, serverTime, askedAt) {
  const time = Date.parse(serverTime)
  const error = time - Math.min(Math.max(time, askedAt), store.now())
  if (error !== 0) store.setValue(SYNC_VALUES.clockOffset, (store.getValue(SYNC_VALUES.clockOffset) ?? 0) + error)
}

async function pull ({ store, api }) {
  let more = true
  while (more) {
    const since = store.getValue(SYNC_VALUES.cursor)
    const askedAt = store.now()
    const page = await api.get('/sync', { since }, PATIENT)
    correctClock(store, page.serverTime, askedAt)
    // The cursor was cleared meanwhile, to fetch a record again.
    if (store.getValue(SYNC_VALUES.cursor) !== since) continue

    // A new epoch is a server restored from a backup. Marking everything first keeps its older copies from replacing ours.
    if (page.epoch !== store.getValue(SYNC_VALUES.epoch)) store.outbox.resend()
    store.outbox.acceptPull(page.records)
    store.setValue(SYNC_VALUES.cursor, page.cursor)
    store.setValue(SYNC_VALUES.epoch, page.epoch)
    more = page.more
  }
  store.setValue(SYNC_VALUES.pulledOnce, true)
}

/** Sends what is waiting and fetches what is new. It throws if a call fails. */
export async function syncOnce ({ store, api, pageSize = MAX_RECORDS_A_PUSH }) {
  // The pull comes first and last, so that the cursor covers all that was sent: that is how a restored server is noticed.
  await pull({ store, api })
  if (store.status.get().waiting > 0) {
    await push({ store, api, pageSize })
    await pull({ store, api })
  }
  await store.flush()
}

/** The server's own clock, for what must not trust the phone's. */
export async function fetchServerTime ({ store, api }) {
  const { serverTime } = await api.get('/sync', { since: store.getValue(SYNC_VALUES.cursor) })
  return Date.parse(serverTime)
}
