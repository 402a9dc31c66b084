import { CLOSE_CODES } from '../../shared/forum/constants.js'

const HEARTBEAT_MS = 25_000
const ANSWER_WITHIN_MS = 10_000
const FIRST_RETRY_MS = 1000
const LONGEST_RETRY_MS = 30_000

/**
 * Keeps the forum's or a household's WebSocket open until `close()`. `onEvent` gets the server's events, and two of our own:
 * `connected`, after which whatever was missed must be fetched, and `suspended`.
 * `getUrl` is asked before every attempt, because the address holds a token that lasts a minute.
 */
export function openLiveSocket ({ getUrl, onEvent, Socket = globalThis.WebSocket, random = Math.random }) {
  const watchers = new Map()
  let socket = null
  let timer = null
  let failures = 0
  let isClosed = false

  function after (delay, action) {
    clearTimeout(timer)
    timer = setTimeout(action, delay)
  }

  function send (message) {
    if (socket && socket.readyState === Socket.OPEN) socket.send(JSON.stringify(message))
  }

  // On a dead link the close event can take minutes to come, so we stop listening and do not wait for it.
  function drop () {
    clearTimeout(timer)
    if (!socket) return
    socket.onopen = socket.onmessage = socket.onclose = null
    socket.close()
    socket = null
  }

  // The random part keeps phones from all coming back at once after a restart of the server.
  function retry () {
    drop()
    const delay = Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** failures++)
    if (!isClosed) after(delay * (0.5 + random() / 2), connect)
  }

  function ping () {
    send({ ping: true })
    after(ANSWER_WITHIN_MS, retry)
  }

  function handleOpen () {
    for (const threadId of watchers.keys()) send({ watch: threadId })
    ping()
    onEvent({ event: 'connected' })
  }

  function handleMessage ({ data }) {
    failures = 0
    after(HEARTBEAT_MS, ping)
    const message = JSON.parse(data)
    if (message.event !== 'pong') onEvent(message)
  }

  function handleClose ({ code }) {
    if (code !== CLOSE_CODES.signInEnded && code !== CLOSE_CODES.suspended) return retry()
    drop()
    if (code === CLOSE_CODES.suspended) onEvent({ event: 'suspended' })
  }

  async function connect () {
    try {
      const url = await getUrl()
      if (isClosed) return
      socket = Object.assign(new Socket(url), { onopen: handleOpen, onmessage: handleMessage, onclose: handleClose })
      after(ANSWER_WITHIN_MS, retry)
    } catch {
      retry()
    }
  }

  /** Asks for a thread's events until the returned function is called. Two screens may watch one thread. */
  function watch (threadId) {
    watchers.set(threadId, (watchers.get(threadId) ?? 0) + 1)
    send({ watch: threadId })
    return () => {
      watchers.set(threadId, watchers.get(threadId) - 1)
      if (watchers.get(threadId) > 0) return
      watchers.delete(threadId)
      send({ unwatch: threadId })
    }
  }

  function close () {
    isClosed = true
    drop()
  }

  connect()
  return { watch, close }
}
