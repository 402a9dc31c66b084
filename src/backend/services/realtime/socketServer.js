import { STATUS_CODES } from 'node:http'
import { WebSocketServer } from 'ws'
import { listenTo } from '../../db/channel.js'
import { logFault } from '../../errors.js'
import { createAudience, sendTo } from './audience.js'
import { CHANNEL, EVERYONE } from './events.js'
import { admit, recheck } from './socketAccess.js'

const HEARTBEAT_MS = 30_000
const MOST_SOCKETS_AN_ACCOUNT = 20
const LARGEST_MESSAGE_BYTES = 1024
const MOST_MESSAGES_A_BEAT = 300
const CLOSE_TIMEOUT_MS = 2000
const GOING_AWAY = 1001
const BROKE_POLICY = 1008

function readMessage (data) {
  try {
    return JSON.parse(data) ?? {}
  } catch {
    return {}
  }
}

function refuse (connection, status) {
  const answer = `HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\nConnection: close\r\nContent-Length: 0\r\n\r\n`
  connection.end(answer, () => connection.destroy())
}

/** Serves /ws on the HTTP server, and resolves to a function that closes every socket. */
export async function startRealtime (server, { db, signIns, heartbeatMs = HEARTBEAT_MS }) {
  const audience = createAudience()
  const sockets = new WebSocketServer({ noServer: true, maxPayload: LARGEST_MESSAGE_BYTES, closeTimeout: CLOSE_TIMEOUT_MS })
  const recheckAll = to => recheck(db, audience.select(to)).catch(error => logFault('Checking sockets', error))

  function serve (socket, user) {
    const client = Object.assign(audience.join(socket, user), { answered: true, messages: 0 })
    // The library closes a socket after an error, such as an oversized or broken frame.
    socket.on('error', () => {})
    socket.on('close', () => audience.leave(client))
    socket.on('pong', () => { client.answered = true })
    socket.on('message', data => {
      if (++client.messages > MOST_MESSAGES_A_BEAT) return socket.close(BROKE_POLICY)
      const { watch, unwatch, ping } = readMessage(data)
      if (typeof unwatch === 'string') audience.unwatch(client, unwatch)
      if (typeof watch === 'string') audience.watch(client, watch)
      if (ping) sendTo([client], { event: 'pong' })
    })
  }

  async function upgrade (request, connection, head) {
    connection.on('error', () => connection.destroy())
    const { user, status } = await admit({ db, signIns }, request).catch(error => {
      logFault('Opening a socket', error)
      return { status: 503 }
    })
    if (!user) return refuse(connection, status)
    if (audience.select({ userId: user.id }).length >= MOST_SOCKETS_AN_ACCOUNT) return refuse(connection, 429)
    sockets.handleUpgrade(request, connection, head, socket => serve(socket, user))
  }

  function beat () {
    for (const client of audience.select(EVERYONE)) {
      if (client.answered) client.socket.ping()
      else client.socket.terminate()
      Object.assign(client, { answered: false, messages: 0 })
    }
    recheckAll(EVERYONE)
  }

  const stopListening = await listenTo(db, CHANNEL, {
    onMessage (payload) {
      const { to, message } = JSON.parse(payload)
      if (to.recheck) recheckAll(to)
      else sendTo(audience.listenersOf(to), message)
    },
    async onResume () {
      await recheckAll(EVERYONE)
      sendTo(audience.listenersOf(EVERYONE), { event: 'forum.changed' })
      sendTo(audience.select(EVERYONE).filter(client => client.user.hearsHousehold), { event: 'household.changed' })
    }
  })
  const heartbeat = setInterval(beat, heartbeatMs)
  server.on('upgrade', upgrade)

  return async () => {
    clearInterval(heartbeat)
    sockets.close()
    for (const socket of sockets.clients) socket.close(GOING_AWAY)
    await stopListening()
  }
}
