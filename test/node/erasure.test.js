import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { test } from 'node:test'
import { eq } from 'drizzle-orm'
import { lastingSuspensions } from '../../src/backend/db/schema/accountEndings.js'
import { installation } from '../../src/backend/db/schema/installation.js'
import { users } from '../../src/backend/db/schema/users.js'
import { readAllTables } from '../../src/backend/db/wholeDatabase.js'
import { eraseDueAccounts } from '../../src/backend/services/erasure.js'
import { forgetServedSuspensions } from '../../src/backend/services/lastingSuspensions.js'
import { asMember, newMembers, replyTarget, signInModerator, threadTarget } from '../support/forum.js'
import { join, startHousehold } from '../support/household.js'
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
  await startHousehold(neighbour)
  await join(neighbour, leaver, { name: 'Private Nickname' })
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
  const traces = [
    leaver.user.id, leaver.user.displayName, leaver.pseudonym, 'Private Lender', 'Private reason', 'Private suspension', 'Private Nickname'
  ]
  assert.deepEqual((await tablesHolding(server.db, traces)).sort(), [
    'forum_blocks', 'forum_follows', 'forum_helped', 'forum_posts', 'forum_profiles', 'forum_reports',
    'household_code_tries', 'household_members', 'moderation_actions', 'records', 'sync_marks', 'unlocks', 'users'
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
  assert.deepEqual(await tablesHolding(server.db, traces), ['erased_accounts'])
  assert.deepEqual(await tablesHolding(server.db, traces.slice(1)), [], 'only the random id is kept')
  assert.equal((await server.signIn(undecided.user.displayName)).user.id, undecided.user.id)

  const returned = asMember(await server.signIn(leaver.user.displayName))
  assert.notEqual(returned.user.id, leaver.user.id)
  assert.deepEqual((await pullAll(returned)).records, [])
  for (const [id, erased] of [[leaver.user.id, true], [undecided.user.id, false], [randomUUID(), false]]) {
    assert.deepEqual(await returned.get(`/account/former/${id}`), { erased })
  }
  const { author, body, isMine } = await returned.get(`/threads/${thread.id}`)
  assert.deepEqual([author.pseudonym, body, isMine], ['deleted user', 'This post stays.', false])
})

test('a suspension outlasts erasure for one year, however often the account is deleted', async t => {
  const tokenSecret = 'a secret that only this test knows'
  const server = await startTestServer({ tokenSecret })
  t.after(server.stop)
  const [scammer, blameless] = await newMembers(server, 2)
  await (await signInModerator(server)).act('suspend', threadTarget(await scammer.ask()), { reason: 'Scam' })

  async function eraseAndReturn (member) {
    await server.db.update(users).set({ deletionRequestedAt: new Date(0) }).where(eq(users.id, member.user.id))
    await eraseDueAccounts(server.db, tokenSecret)
    return asMember(await server.signIn(member.user.displayName))
  }
  const isSuspended = async member => Boolean((await member.get('/forum/profile')).suspension)

  assert.equal(await isSuspended(await eraseAndReturn(blameless)), false)
  const returned = await eraseAndReturn(scammer)
  assert.equal(await isSuspended(returned), true)
  assert.equal(await returned.statusOf('POST', '/threads', { category: 'ask', title: 'Pautang dito', body: 'Mabilis.' }), 403)
  assert.equal((await push(returned, debtRecord('debt')))[0].outcome, 'saved', 'their own records still work')

  const [kept, ...others] = await server.db.select().from(lastingSuspensions)
  assert.deepEqual(others, [])
  assert.ok(Math.abs((kept.endsAt - Date.now()) / DAY_MS - 365.5) < 1)
  const again = await eraseAndReturn(returned)
  assert.deepEqual(await server.db.select().from(lastingSuspensions), [kept], 'the year does not start again')

  const yesterday = new Date(Date.now() - DAY_MS)
  await server.db.update(lastingSuspensions).set({ endsAt: yesterday })
  await server.db.update(users).set({ suspendedUntil: yesterday }).where(eq(users.id, again.user.id))
  await forgetServedSuspensions(server.db)
  assert.equal(await isSuspended(again), false)
  assert.deepEqual(await server.db.select().from(lastingSuspensions), [])
})
