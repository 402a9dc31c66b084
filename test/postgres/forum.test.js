// Two server processes on one PostgreSQL database. The embedded one runs a query at a time, which hides races.
import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { after, before, test } from 'node:test'
import { asMember, listen, newMember, newMembers, readOn, replyTarget, signInModerator, threadTarget, waitUntil } from '../support/forum.js'
import { fuzzForum } from '../support/forumFuzz.js'
import { createTestDatabase, startPostgres } from '../support/postgres.js'
import { callerAt, runNode, spawnServer } from '../support/server.js'

let cluster, env, servers, moderator
before(async () => {
  cluster = await startPostgres()
  env = { DATABASE_URL: await createTestDatabase(cluster.url) }
  servers = await Promise.all([spawnServer({ env }), spawnServer({ env })])
  moderator = await signInModerator(servers[0])
})
after(async () => {
  await Promise.all(servers.map(server => server.stop()))
  await cluster.stop()
})

/** The member, calling the two servers by turns. */
const onServer = (turn, member) => asMember({ ...member, call: callerAt(servers[turn % 2].url, member.token) })
const atOnce = (count, request) => Promise.all(Array.from({ length: count }, (_, turn) => request(turn)))
const admin = (...args) => runNode('src/backend/commands/index.js', args, env).ended

test('30 simultaneous threads save exactly 10', async () => {
  const member = await newMember(servers[0])
  const statuses = await atOnce(30, turn => onServer(turn, member).statusOf('POST', '/threads', { category: 'ask', title: `Tanong ${turn}`, body: '' }))
  assert.deepEqual(statuses.sort(), [...Array(10).fill(200), ...Array(20).fill(429)])
  assert.equal((await member.get('/threads', { view: 'mine' })).items.length, 10)
})

test('three simultaneous reports hide a post, and of two simultaneous decisions one counts', async () => {
  const author = await newMember(servers[0])
  const thread = await author.ask()
  for (let round = 0; round < 10; round++) {
    const reporters = await newMembers(servers[0], 3)
    const reply = await author.reply(thread)
    await atOnce(3, turn => onServer(turn, reporters[turn]).report(replyTarget(reply)))
    assert.equal((await author.get(`/replies/${reply.id}`)).status, 'under_review')
    const decisions = await atOnce(2, turn => onServer(turn, moderator).statusOf('POST', '/reports/resolution', { ...replyTarget(reply), status: 'upheld' }))
    assert.deepEqual(decisions.sort(), [200, 409])
  }
  assert.equal((await author.get(`/threads/${thread.id}`)).replyCount, 0)
})

async function postInOwnThreads (count) {
  return Promise.all((await newMembers(servers[0], count)).map(async author => threadTarget(await author.ask())))
}

async function countHidden (targets) {
  const threads = await Promise.all(targets.map(({ targetId }) => moderator.get(`/threads/${targetId}`)))
  return threads.filter(({ hidden }) => hidden).length
}

test('three new accounts that report 30 threads at once hide exactly three, and cannot send a 31st report', async () => {
  const [ring, targets] = [await newMembers(servers[0], 3), await postInOwnThreads(31)]
  await atOnce(90, turn => onServer(turn, ring[turn % 3]).report(targets[Math.floor(turn / 3)]))
  assert.equal(await countHidden(targets), 3)
  assert.equal(await onServer(1, ring[0]).statusOf('POST', '/reports', { ...targets[30], reason: 'Spam' }), 429)
})

test('two new accounts\' reports help to hide three posts, however many others add the third at once', async () => {
  const [pair, finishers, targets] = [await newMembers(servers[0], 2), await newMembers(servers[0], 20), await postInOwnThreads(20)]
  await atOnce(40, turn => onServer(turn, pair[turn % 2]).report(targets[turn >> 1]))
  await atOnce(20, turn => onServer(turn, finishers[turn]).report(targets[turn]))
  assert.equal(await countHidden(targets), 3)
})

test('of moderators who restore at once all that the same reporters hid, one does it', async () => {
  const [ring, targets] = [await newMembers(servers[0], 3), await postInOwnThreads(3)]
  await atOnce(9, turn => onServer(turn, ring[turn % 3]).report(targets[Math.floor(turn / 3)]))
  const statuses = await atOnce(3, turn => onServer(turn, moderator).statusOf('POST', '/moderation/actions', { ...targets[turn], action: 'restore_all' }))
  assert.deepEqual([statuses.sort(), await countHidden(targets)], [[200, 409, 409], 0])
})

test('nobody takes a name in the moment that it is given up', async () => {
  const [owner, other] = await newMembers(servers[0], 2)
  for (let round = 0; round < 10; round++) {
    const { pseudonym } = (await owner.get('/forum/profile')).profile
    const requests = [[owner, `Palit${round}`], [other, pseudonym]]
    const statuses = await atOnce(2, turn => onServer(turn, requests[turn][0]).statusOf('PUT', '/forum/profile', { pseudonym: requests[turn][1] }))
    assert.deepEqual(statuses, [200, 409])
  }
})

test('simultaneous replies and their retries are each saved once, and reach a socket on the other process', async () => {
  const members = await newMembers(servers[0], 10)
  const thread = await members[0].ask()
  const watcher = await listen(servers[1], members[0], thread)
  const ids = members.map(() => randomUUID())
  await atOnce(30, turn => onServer(Math.floor(turn / 10), members[turn % 10]).reply(thread, 'Sabay', { id: ids[turn % 10] }))
  const last = await members[0].reply(thread)

  assert.equal((await watcher.hear('reply.created', 11)).replyId, last.id)
  assert.deepEqual((await readOn(members[0], '/replies', { threadId: thread.id })).map(reply => reply.number), [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11])
  assert.equal((await members[0].get(`/threads/${thread.id}`)).replyCount, 11)
})

test('of members who take one name at once, one gets it', async () => {
  const members = await newMembers(servers[0], 6)
  const statuses = await atOnce(6, turn => onServer(turn, members[turn]).statusOf('PUT', '/forum/profile', { pseudonym: turn % 2 ? 'AteLola' : 'ateloIa' }))
  assert.deepEqual(statuses.sort(), [200, 409, 409, 409, 409, 409])
})

test('no reply slips past a suspension that hides all posts, which also closes a socket on the other process', async () => {
  const [asker, spammer] = await newMembers(servers[0], 2)
  const thread = await asker.ask()
  const first = await spammer.reply(thread)
  const { closed } = await listen(servers[1], spammer)
  await atOnce(21, turn => (turn === 10
    ? moderator.act('suspend', replyTarget(first), { hidePosts: true })
    : onServer(turn, spammer).call('POST', '/replies', { threadId: thread.id, body: 'Spam' })))
  assert.equal(await closed, 4403)
  assert.deepEqual([(await asker.get('/replies', { threadId: thread.id })).items, (await asker.get(`/threads/${thread.id}`)).replyCount], [[], 0])
})

test('one command appoints a moderator while the servers run, and takes the role away', async () => {
  const [member, author] = await newMembers(servers[0], 2)
  const watcher = await listen(servers[1], member)
  assert.match((await admin('appoint-moderator', 'Walang')).output, /No member is called Walang/)
  assert.equal((await admin('appoint-moderator', member.pseudonym.toUpperCase())).exitCode, 0)
  await member.report(threadTarget(await author.ask()))
  await watcher.hear('report.opened')
  assert.equal(await member.statusOf('GET', '/reports'), 200)
  await admin('appoint-moderator', member.pseudonym, '--remove')
  assert.equal(await member.statusOf('GET', '/reports'), 403)
})

test('after PostgreSQL crashes and restarts, open sockets are told to refetch and hear new replies', async () => {
  const member = await newMember(servers[0])
  const thread = await member.ask()
  const watcher = await listen(servers[1], member, thread)
  await member.reply(thread)
  for (const restarts of [1, 2]) {
    await cluster.crash()
    await assert.rejects(listen(servers[1], member), /503/)
    await cluster.start()
    await watcher.hear('forum.changed', restarts)
    const reply = await member.reply(thread)
    await waitUntil(() => watcher.events.some(event => event.replyId === reply.id), 'the new reply')
  }
  assert.equal((await member.get(`/threads/${thread.id}`)).replyCount, 3)
})

test('of twelve simultaneous pins, five count', async () => {
  const targets = await postInOwnThreads(12)
  const pin = turn => onServer(turn, moderator).statusOf('POST', '/moderation/actions', { ...targets[turn], action: 'pin' })
  assert.deepEqual((await atOnce(12, pin)).sort(), [...Array(5).fill(200), ...Array(7).fill(409)])
})

test('malformed input to any forum route is refused with a message', () => fuzzForum(servers[0], 60))
