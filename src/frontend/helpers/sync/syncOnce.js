import { MAX_RECORDS_A_PAGE } from '../../../shared/records/limits.js'
import { recordKey } from '../../../shared/records/merge.js'
import { SYNC_VALUES } from '../store/values.js'
import { nextPage } from './nextPage.js'
import { createPageSizes } from './pageSize.js'
import { PERSONAL } from './scopes.js'

const PATIENT = { timeoutMs: 45_000 }
const TOO_LARGE = 413
// More than this are a backlog, much of which a long pull may show that the server has.
const MOST_SENT_DURING_A_PULL = 100

const SEND_REFUSED = /* i18n */ { id: 'sync.tooLargeToSend', message: 'This is too large for the server to take.' }

/** The server read its clock between asking and hearing, so the phone's is moved only as far as that proves it wrong. */
function correctClock (store, serverTime, askedAt) {
  const time = Date.parse(serverTime)
  const error = time - Math.min(Math.max(time, askedAt), store.now())
  if (error !== 0) store.setValue(SYNC_VALUES.clockOffset, (store.getValue(SYNC_VALUES.clockOffset) ?? 0) + error)
}

/** A new epoch is a server that went back in time. Marking everything keeps its older copies from replacing ours. */
function followEpoch ({ store, scope }, epoch) {
  if (epoch === store.getValue(scope.values.epoch)) return
  store.outbox.resend(scope.holds)
  store.setValue(scope.values.cursor, undefined)
  store.setValue(scope.values.epoch, epoch)
}

/** Fetches one page, and resolves to whether the phone is still behind. */
async function pullPage (link) {
  const { store, api, scope: { path, values }, pageSizes } = link
  const since = store.getValue(values.cursor)
  const seen = store.getValue(values.seen)
  const query = { since, seen: seen === since ? undefined : seen, bytes: pageSizes.pull.get() }
  const askedAt = store.now()
  const page = await pageSizes.pull.learnFrom(() => api.get(path, query, PATIENT), ({ more }) => more)
  correctClock(store, page.serverTime, askedAt)
  link.lastPage = page
  // The cursor was cleared meanwhile, to fetch a record again.
  if (store.getValue(values.cursor) !== since) return true

  followEpoch(link, page.epoch)
  store.setValue(values.seen, page.cursor)
  store.outbox.acceptPull(page.records)
  store.setValue(values.cursor, page.cursor)
  if (!page.more) store.setValue(values.pulledOnce, true)
  return page.more
}

/** Sends one page, and resolves to whether the server has changes that the phone lacks. */
async function pushPage (link, { entries, bytes }) {
  const { store, api, scope: { path, values }, pageSizes } = link
  const records = store.outbox.offer(entries)
  const seen = store.getValue(values.seen)
  const isFull = bytes > pageSizes.push.get() / 2
  const answer = await pageSizes.push.learnFrom(() => api.post(path, { records, seen }, PATIENT), () => isFull)

  const hadReadAll = store.getValue(values.cursor) === seen
  store.setValue(values.seen, answer.latest)
  store.outbox.acceptPush(records, answer.results)
  followEpoch(link, answer.epoch)
  if (!answer.caughtUp || !hadReadAll) return true
  // That spares a weak link from fetching back what it has just sent.
  store.setValue(values.cursor, answer.latest)
  return false
}

/** A page that a proxy refuses goes again in smaller ones. A single record is parked, so that it holds up no other. */
function giveWay ({ store, pageSizes }, { entries, bytes }) {
  pageSizes.push.stayBelow(bytes)
  if (entries.length > 1) return
  const refusal = { outcome: 'rejected', code: SEND_REFUSED.id, message: SEND_REFUSED.message }
  store.outbox.acceptPush(store.outbox.offer(entries), [refusal])
}

/** A push's answer tells whether there is anything to pull, so a few changes need no pull before them. */
function canStartWithPush ({ store, scope }) {
  if (!scope.sendsFirst || !store.getValue(scope.values.cursor)) return false
  const count = store.outbox.due().filter(scope.holds).length
  return count > 0 && count <= MOST_SENT_DURING_A_PULL
}

/**
 * Sends what is waiting in one scope and fetches what is new.
 * It resolves to the last page fetched, if any, and throws if a call fails.
 */
export async function syncOnce ({
  store, api, scope = PERSONAL, pageSizes = createPageSizes(), mostRecords = MAX_RECORDS_A_PAGE
}) {
  const link = { store, api, scope, pageSizes }
  // A record that is edited while it travels waits for the next sync, so that this one ends.
  const sentKeys = new Set()
  let hasMoreToPull = canStartWithPush(link) ? false : await pullPage(link)
  let isBehind = false

  while (true) {
    const waiting = store.outbox.due().filter(entry => scope.holds(entry) && !sentKeys.has(recordKey(entry)))
    const mustWait = hasMoreToPull && waiting.length > MOST_SENT_DURING_A_PULL
    const page = nextPage(mustWait ? [] : waiting, { mostBytes: pageSizes.push.get(), mostRecords })

    if (page.entries.length > 0 && !(hasMoreToPull && page.isLarge)) {
      try {
        isBehind = await pushPage(link, page)
        page.entries.forEach(entry => sentKeys.add(recordKey(entry)))
      } catch (error) {
        if (error.status !== TOO_LARGE) throw error
        giveWay(link, page)
        if (page.entries.length === 1) sentKeys.add(recordKey(page.entries[0]))
      }
    } else if (hasMoreToPull || isBehind) {
      hasMoreToPull = await pullPage(link)
      isBehind = false
    } else {
      await store.flush()
      return link.lastPage
    }
  }
}

/** The server's own clock, for what must not trust the phone's. */
export async function fetchServerTime ({ store, api }) {
  const { serverTime } = await api.get(PERSONAL.path, { since: store.getValue(SYNC_VALUES.cursor), bytes: 1 })
  return Date.parse(serverTime)
}
