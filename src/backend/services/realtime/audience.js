const MOST_WATCHED = 20
const MOST_UNSENT_BYTES = 256 * 1024

function addTo (groups, key, client) {
  if (!groups.has(key)) groups.set(key, new Set())
  groups.get(key).add(client)
}

function removeFrom (groups, key, client) {
  groups.get(key)?.delete(client)
  if (groups.get(key)?.size === 0) groups.delete(key)
}

/** This process's sockets, and which of them an event is for. A client is `{ socket, user, watched }`. */
export function createAudience () {
  const clients = new Set()
  const byUser = new Map()
  const byThread = new Map()

  function join (socket, user) {
    const client = { socket, user, watched: new Set() }
    clients.add(client)
    addTo(byUser, user.id, client)
    return client
  }

  function leave (client) {
    for (const threadId of client.watched) unwatch(client, threadId)
    removeFrom(byUser, client.user.id, client)
    clients.delete(client)
  }

  function watch (client, threadId) {
    client.watched.delete(threadId)
    client.watched.add(threadId)
    addTo(byThread, threadId, client)
    const [oldest] = client.watched
    if (client.watched.size > MOST_WATCHED) unwatch(client, oldest)
  }

  function unwatch (client, threadId) {
    client.watched.delete(threadId)
    removeFrom(byThread, threadId, client)
  }

  function select (to) {
    if (to.everyone) return [...clients]
    if (to.moderators) return [...clients].filter(client => client.user.isModerator)
    if (to.householdOf) return to.householdOf.flatMap(userId => [...byUser.get(userId) ?? []])
    if (to.userId) return [...byUser.get(to.userId) ?? []].filter(client => !client.watched.has(to.unlessWatching))
    return [...byThread.get(to.watching) ?? []]
  }

  /** A socket hears of either the forum or its user's household. */
  const listenersOf = to => select(to).filter(client => client.user.hearsHousehold === Boolean(to.householdOf))

  return { join, leave, watch, unwatch, select, listenersOf }
}

/** A socket that has stopped reading is dropped, so that it cannot fill the server's memory. */
export function sendTo (clients, message) {
  const frame = Buffer.from(JSON.stringify(message))
  for (const { socket } of clients) {
    if (socket.bufferedAmount > MOST_UNSENT_BYTES) socket.terminate()
    else socket.send(frame, { binary: false })
  }
}
