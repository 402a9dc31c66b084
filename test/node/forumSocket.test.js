import assert from 'node:assert/strict'
import { after, before, test } from 'node:test'
import fc from 'fast-check'
import { listen, newMember, newMembers } from '../support/forum.js'
import { startTestServer } from '../support/server.js'

let server
before(async () => { server = await startTestServer() })
after(() => server.stop())

test('a socket needs a sign-in, and takes the short token that the app sends', async () => {
  const member = await newMember(server)
  for (const token of ['', 'x.y.z', '%', `${member.token}x`]) await assert.rejects(listen(server, { token }), /401/)
  const { token } = await member.ok('POST', '/auth/socket-token')
  const thread = await member.ask()
  const watcher = await listen(server, { token }, thread)
  const reply = await member.reply(thread)
  assert.equal((await watcher.hear('reply.created')).replyId, reply.id)
})

test('a socket hears only the threads that it watches', async () => {
  const member = await newMember(server)
  const [left, watched, unwatched] = [await member.ask(), await member.ask(), await member.ask()]
  const watcher = await listen(server, member, left)
  watcher.socket.send(JSON.stringify({ unwatch: left.id, watch: watched.id }))
  await watcher.settle()
  for (const thread of [left, unwatched, watched]) await member.reply(thread)
  await watcher.hear('reply.created')
  assert.deepEqual(watcher.events.map(event => event.threadId), [watched.id])
})

test('asking for deletion closes that member\'s sockets and no others', async () => {
  const [leaver, other] = await newMembers(server, 2)
  const [first, second, bystander] = await Promise.all([leaver, leaver, other].map(member => listen(server, member)))
  await leaver.ok('POST', '/account/deletion')
  assert.deepEqual(await Promise.all([first.closed, second.closed]), [4401, 4401])
  await assert.rejects(listen(server, leaver), /401/)
  await bystander.settle()
})

test('nonsense is ignored; an oversized, broken or endless message closes only its own socket', async () => {
  const member = await newMember(server)
  const thread = await member.ask()
  const [noisy, oversized, broken, endless] = await Promise.all(Array.from({ length: 4 }, () => listen(server, member, thread)))
  const command = fc.dictionary(fc.constantFrom('watch', 'unwatch', '__proto__'), fc.jsonValue({ maxDepth: 1 }), { maxKeys: 1 })
  const nonsense = fc.oneof(fc.string(), fc.uint8Array(), fc.json({ maxDepth: 1 }), command.map(value => JSON.stringify(value)))
  for (const message of fc.sample(nonsense, { seed: 5, numRuns: 100 })) noisy.socket.send(message)
  oversized.socket.send('x'.repeat(2000))
  broken.socket.send(Buffer.from([0xff, 0xfe]), { binary: false })
  for (let count = 0; count < 400; count++) endless.socket.send('{}')
  assert.deepEqual(await Promise.all([oversized.closed, broken.closed, endless.closed]), [1009, 1007, 1008])

  await noisy.settle()
  await member.reply(thread)
  await noisy.hear('reply.created')
})

test('the heartbeat drops a socket that no longer answers, and stopping closes the rest', async t => {
  const beating = await startTestServer({ heartbeatMs: 500 })
  t.after(beating.stop)
  const member = await beating.signIn('member')
  const alive = await listen(beating, member)
  const silent = await listen(beating, member, undefined, { autoPong: false })
  assert.equal(await silent.closed, 1006)
  await alive.settle()
  await beating.stop()
  assert.equal(await alive.closed, 1001)
})
