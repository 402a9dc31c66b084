import assert from 'node:assert/strict'
import { test } from 'node:test'
import { eq } from 'drizzle-orm'
import { installation } from '../../src/backend/db/schema/installation.js'
import { users } from '../../src/backend/db/schema/users.js'
import { readAllTables } from '../../src/backend/db/wholeDatabase.js'
import { asMember, newMembers, replyTarget, signInModerator, threadTarget } from '../support/forum.js'
import { debtRecord, pullAll, push } from '../support/records.js'
import { callerAt, startTestServer } from '../support/server.js'

const DAY_MS = 86_400_000

const tablesHolding = (db, needles) => db.transaction(async tx => {
  const found = new Set()
  for await (const { table, rows } of readAllTables(tx)) {
    if (needles.some(needle => rows.toLowerCase().includes(needle.toLowerCase()))) found.add(table)
  }
  return [...found]
})

/** Leaves a trace of `leaver` in every table that can hold one, and resolves to their thread. */
async function useEverything (server, leaver, neighbour) {
  await push(leaver, debtRecord('debt', { lenderName: 'Private Lender' }))
  await leaver.ok('POST', '/unlocks', { feature: 'pdf' })
  const thread = await leaver.ask({ body: 'This post stays.' })
  const answer = replyTarget(await neighbour.reply(thread))
  const reply = replyTarget(await leaver.reply(thread))
  await leaver.ok('PUT', `/replies/${answer.targetId}/helped`)
  await leaver.report(answer, 'Private reason')
  await leaver.ok('POST', '/forum/blocks', answer)
  await neighbour.report(reply)
  await neighbour.ok('POST', '/forum/blocks', threadTarget(thread))

  const setRole = isModerator => server.db.update(users).set({ isModerator }).where(eq(users.id, leaver.user.id))
  await setRole(true)
  await leaver.act('pin', threadTarget(thread))
  await setRole(false)
  await (await signInModerator(server)).act('suspend', reply, { reason: 'Private suspension' })
  return thread
}

test('the sweep at start erases an account before day 30, leaving only its anonymous posts', async t => {
  let server = await startTestServer()
  t.after(() => server.stop())
  const [leaver, undecided, neighbour] = await newMembers(server, 3)
  const thread = await useEverything(server, leaver, neighbour)
  const traces = [leaver.user.id, leaver.user.displayName, leaver.pseudonym, 'Private Lender', 'Private reason', 'Private suspension']
  assert.deepEqual((await tablesHolding(server.db, traces)).sort(), [
    'forum_blocks', 'forum_follows', 'forum_helped', 'forum_posts', 'forum_profiles', 'forum_reports',
    'moderation_actions', 'records', 'unlocks', 'users'
  ])

  const askedDaysAgo = async (member, days) => {
    await member.ok('POST', '/account/deletion')
    await server.db.update(users).set({ deletionRequestedAt: new Date(Date.now() - days * DAY_MS) }).where(eq(users.id, member.user.id))
  }
  await askedDaysAgo(leaver, 29.1)
  await askedDaysAgo(undecided, 28.9)
  await server.db.update(users).set({ createdAt: new Date(Date.now() - 30 * DAY_MS) })
  // They sign in again without cancelling, and a restore comes after: neither lets this phone back in.
  const oldPhone = await server.signIn(leaver.user.displayName)
  await server.db.update(installation).set({ restoredAt: new Date() })
  await server.stop()
  server = await startTestServer({ dataDir: server.dataDir })

  assert.equal((await callerAt(server.url, oldPhone.token)('POST', '/sync', { records: [debtRecord('debt')] })).status, 401)
  assert.deepEqual(await tablesHolding(server.db, traces), [])
  assert.equal((await server.signIn(undecided.user.displayName)).user.id, undecided.user.id)

  const returned = asMember(await server.signIn(leaver.user.displayName))
  assert.notEqual(returned.user.id, leaver.user.id)
  assert.deepEqual((await pullAll(returned)).records, [])
  const { author, body, isMine } = await returned.get(`/threads/${thread.id}`)
  assert.deepEqual([author.pseudonym, body, isMine], ['deleted user', 'This post stays.', false])
})
