import pg from 'pg'
import { isEmbedded } from './statements.js'

const FIRST_RETRY_MS = 100
const LONGEST_RETRY_MS = 2000
// A connection that only listens never learns that the network has dropped it, so it is asked now and then.
const PROBE_MS = 15_000

async function listenOnPostgres (options, channel, { onMessage, onResume }) {
  let client, retry
  let stopped = false

  async function connect () {
    const next = client = new pg.Client({ ...options, query_timeout: PROBE_MS })
    next.on('error', () => next.end())
    next.on('notification', ({ payload }) => onMessage(payload))
    try {
      await next.connect()
      await next.query(`listen ${channel}`)
    } catch (error) {
      next.end()
      throw error
    }
    const probe = setInterval(() => next.query('select 1').catch(() => next.end()), PROBE_MS)
    next.once('end', () => {
      clearInterval(probe)
      reconnectIn(FIRST_RETRY_MS)
    })
  }

  function reconnectIn (delay) {
    if (stopped) return
    retry = setTimeout(() => connect().then(onResume, () => reconnectIn(Math.min(delay * 2, LONGEST_RETRY_MS))), delay)
  }

  await connect()
  return async () => {
    stopped = true
    clearTimeout(retry)
    await client.end()
  }
}

/**
 * Hears what any process sends to `channel` with NOTIFY, and resolves to a function that stops.
 * `onResume` is called once a lost connection is back: what was sent in between is gone.
 */
export function listenTo (db, channel, handlers) {
  return isEmbedded(db) ? db.$client.listen(channel, handlers.onMessage) : listenOnPostgres(db.$client.options, channel, handlers)
}
