import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { once } from 'node:events'
import { setTimeout as sleep } from 'node:timers/promises'
import { WebSocket } from 'ws'
import { run, sql } from '../../src/backend/db/statements.js'

export const threadTarget = thread => ({ targetType: 'thread', targetId: thread.id })
export const replyTarget = reply => ({ targetType: 'reply', targetId: reply.id })
export const idsOf = list => list.items.map(item => item.id)

/** A signed-in account with shortcuts that fail the test on a refusal. */
export function asMember (account) {
  async function ok (method, path, body) {
    const answer = await account.call(method, path, body)
    assert.ok(answer.status < 300, `${method} ${path}: ${answer.status} ${answer.body?.message}`)
    return answer.body
  }
  return {
    ...account,
    ok,
    get: (path, query = {}) => ok('GET', `${path}?${new URLSearchParams(query)}`),
    statusOf: async (...request) => (await account.call(...request)).status,
    ask: fields => ok('POST', '/threads', { category: 'ask', title: 'Paano magbayad ng utang', body: 'Tulong naman po.', ...fields }),
    reply: (thread, body = 'Kaya mo yan.', fields) => ok('POST', '/replies', { threadId: thread.id, body, ...fields }),
    report: (target, reason = 'Spam') => ok('POST', '/reports', { ...target, reason }),
    act: (action, target, details) => ok('POST', '/moderation/actions', { ...target, action, ...details }),
    resolve: (target, status, reason) => ok('POST', '/reports/resolution', { ...target, status, reason })
  }
}

let joined = 0

/** A new account with a forum name of its own. */
export async function newMember (server) {
  const member = asMember(await server.signIn(`realname-${randomUUID().slice(0, 8)}`))
  const { pseudonym } = await member.ok('PUT', '/forum/profile', { pseudonym: `Kasapi${++joined}` })
  return { ...member, pseudonym }
}

export const newMembers = (server, count) => Promise.all(Array.from({ length: count }, () => newMember(server)))

/** Gives the member three threads that have stood for days, so that they are no longer new. Needs `server.db`. */
export async function settleIn (server, member) {
  for (let count = 0; count < 3; count++) await member.ask()
  await run(server.db, sql`update forum_posts set created_at = now() - interval '3 days' where author_id = ${member.user.id}`)
  return member
}

export const signInModerator = async server => asMember(await server.signIn('moderator'))

export async function hideByReports (server, target) {
  for (const member of await newMembers(server, 3)) await member.report(target)
}

/** Every item of a list, from `query.cursor` on. */
export async function readOn (member, path, query = {}) {
  const { items, nextCursor } = await member.get(path, query)
  return nextCursor ? [...items, ...await readOn(member, path, { ...query, cursor: nextCursor })] : items
}

export async function waitUntil (isDone, what) {
  for (let tries = 0; !await isDone(); tries++) {
    assert.ok(tries < 1500, `Still waiting for ${what}`)
    await sleep(10)
  }
}

/** An open socket that watches the thread, if one is given. `events` holds all it has heard. */
export async function listen (server, member, thread, { address = '/ws', ...options } = {}) {
  const socket = new WebSocket(`${server.url.replace('http', 'ws')}${address}?token=${member.token}`, options)
  const events = []
  let pongs = 0
  socket.on('message', data => {
    const message = JSON.parse(data)
    if (message.event === 'pong') pongs++
    else events.push(message)
  })
  const closed = new Promise(resolve => socket.on('close', resolve))
  await once(socket, 'open')

  /** Resolves once the server has handled all that was sent before. */
  async function settle () {
    const before = pongs
    socket.send(JSON.stringify({ ping: true }))
    await waitUntil(() => pongs > before, 'a pong')
  }
  if (thread) socket.send(JSON.stringify({ watch: thread.id }))
  await settle()

  const named = name => events.filter(({ event }) => event === name)
  async function hear (name, count = 1) {
    await waitUntil(() => named(name).length >= count, name)
    return named(name)[count - 1]
  }
  return { socket, events, closed, settle, named, hear }
}
