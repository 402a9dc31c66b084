import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { after, before, test } from 'node:test'
import { run, sql } from '../../src/backend/db/statements.js'
import { asMember, idsOf, listen, newMember, newMembers, readOn, replyTarget } from '../support/forum.js'
import { manilaDayOf } from '../support/manila.js'
import { startTestServer } from '../support/server.js'

const A_THREAD = { category: 'ask', title: 'Isa pang tanong', body: '' }

let server
before(async () => { server = await startTestServer() })
after(() => server.stop())

test('a name that looks like a taken one is refused, and its owner can keep it', async () => {
  const [owner, other] = await newMembers(server, 2)
  await owner.ok('PUT', '/forum/profile', { pseudonym: 'AteLola', avatarKey: 'kubo' })
  for (const [pseudonym, status] of [['atelola', 409], ['AteLoIa', 409], ['AteL\u043ela', 400], ['Ate\u200bLola', 400], ['Moderator', 400]]) {
    assert.equal(await other.statusOf('PUT', '/forum/profile', { pseudonym }), status, pseudonym)
  }
  assert.equal((await other.ok('PUT', '/forum/profile', { pseudonym: 'Nin\u0303o' })).pseudonym, 'Niño')
  assert.deepEqual(await owner.ok('PUT', '/forum/profile', { pseudonym: 'ateLola' }), { pseudonym: 'ateLola', avatarKey: 'kubo' })
})

test('posting needs a forum name', async () => {
  const visitor = asMember(await server.signIn('visitor'))
  assert.deepEqual(await visitor.get('/forum/profile'), { profile: null, suspension: null })
  assert.deepEqual(await visitor.call('POST', '/threads', A_THREAD), { status: 403, body: { code: 'forum.noName', message: 'Choose a forum name first.' } })
})

test('check 9: the server refuses contact details in titles, bodies, replies and edits', async () => {
  const member = await newMember(server)
  const thread = await member.ask({ body: 'Utang ko ay ₱12,500.00, due 2027-01-15.' })
  const reply = await member.reply(thread)
  for (const request of [
    ['POST', '/threads', { ...A_THREAD, title: 'Text 0917 123 4567' }],
    ['POST', '/threads', { ...A_THREAD, title: 'x', body: 'juan@gmail.com' }],
    ['POST', '/replies', { threadId: thread.id, body: '0917\u0000123\u00004567' }],
    ['PATCH', `/threads/${thread.id}`, { body: '+63 917 123 4567' }],
    ['PATCH', `/replies/${reply.id}`, { body: '09171234567' }]
  ]) assert.deepEqual(await member.call(...request), { status: 400, body: { code: 'forum.contactDetails', message: 'Remove contact details.' } })
})

test('ten threads a Manila day: deleted ones count, refused ones and retries do not', async () => {
  const member = await newMember(server)
  assert.equal(await member.statusOf('POST', '/threads', { ...A_THREAD, body: '09171234567' }), 400)
  const first = await member.ask()
  await member.ok('DELETE', `/threads/${first.id}`)
  const answers = await Promise.all(Array.from({ length: 10 }, () => member.call('POST', '/threads', A_THREAD)))
  assert.deepEqual(answers.map(({ status }) => status).sort(), [...Array(9).fill(200), 429])
  assert.equal(await member.statusOf('POST', '/threads', { ...A_THREAD, id: answers.find(({ status }) => status === 200).body.id }), 200)

  const moveFirstTo = time => run(server.db, sql`update forum_posts set created_at = ${time} where id = ${first.id}`)
  const midnight = new Date(`${manilaDayOf(Date.now())}T00:00+08:00`)
  await moveFirstTo(midnight)
  assert.equal(await member.statusOf('POST', '/threads', A_THREAD), 429)
  assert.equal((await member.get('/forum/export')).threads.length, 9)
  await moveFirstTo(new Date(midnight - 1))
  assert.equal(await member.statusOf('POST', '/threads', A_THREAD), 200)
})

test('a member gets 120 replies an hour, which page forwards and back from any of them', async () => {
  const member = await newMember(server)
  const thread = await member.ask()
  for (let count = 0; count < 120; count++) await member.reply(thread)
  assert.equal(await member.statusOf('POST', '/replies', { threadId: thread.id, body: 'Isa pa' }), 429)

  const numbers = ({ items }) => [items[0].number, items.at(-1).number]
  assert.equal((await readOn(member, '/replies', { threadId: thread.id })).length, 120)
  const middle = await member.get('/replies', { threadId: thread.id, from: 31 })
  const earlier = await member.get('/replies', { threadId: thread.id, cursor: middle.previousCursor })
  const first = await member.get('/replies', { threadId: thread.id, cursor: earlier.previousCursor })
  assert.deepEqual([middle, earlier, first].map(numbers), [[31, 50], [11, 30], [1, 10]])
  assert.equal(first.previousCursor, null)
  assert.deepEqual(idsOf(await member.get('/replies', { threadId: thread.id, cursor: earlier.nextCursor })), idsOf(middle))
})

test('a retried reply is one reply, one event and one more in the count', async () => {
  const [asker, helper] = await newMembers(server, 2)
  const thread = await asker.ask()
  const watcher = await listen(server, asker, thread)
  const id = randomUUID()
  assert.deepEqual(await helper.reply(thread, 'Heto', { id }), await helper.reply(thread, 'Heto', { id }))
  await watcher.settle()
  assert.deepEqual(watcher.events, [{ event: 'reply.created', threadId: thread.id, replyId: id }])
  assert.equal((await asker.get(`/threads/${thread.id}`)).replyCount, 1)

  assert.equal(await asker.statusOf('POST', '/replies', { id, threadId: thread.id, body: 'Akin ito' }), 409)
  await helper.ok('DELETE', `/replies/${id}`)
  assert.equal(await helper.statusOf('POST', '/replies', { id, threadId: thread.id, body: 'Heto' }), 404)
  assert.equal((await asker.get(`/threads/${thread.id}`)).replyCount, 0)
})

test('only its author edits or deletes a post, and a quote follows the quoted reply', async () => {
  const [asker, helper] = await newMembers(server, 2)
  const thread = await asker.ask()
  const advice = await helper.reply(thread, 'Unang payo', { helpCard: true })
  const thanks = await asker.reply(thread, 'Salamat', { quoteId: advice.id })
  assert.deepEqual([advice.isAsker, advice.helpCard, thanks.isAsker, thanks.quote.excerpt], [false, true, true, 'Unang payo'])
  assert.equal(await asker.statusOf('PATCH', `/replies/${advice.id}`, { body: 'Iba' }), 403)
  assert.equal(await helper.statusOf('DELETE', `/threads/${thread.id}`), 403)
  assert.equal(await helper.statusOf('POST', '/replies', { threadId: (await helper.ask()).id, body: 'x', quoteId: thanks.id }), 400)

  assert.ok((await helper.ok('PATCH', `/replies/${advice.id}`, { body: 'Bagong payo' })).editedAt)
  assert.equal((await asker.get(`/replies/${thanks.id}`)).quote.excerpt, 'Bagong payo')
  await helper.ok('DELETE', `/replies/${advice.id}`)
  assert.deepEqual((await asker.get(`/replies/${thanks.id}`)).quote, { id: advice.id, number: 1, author: null, excerpt: null })

  const edited = await asker.ok('PATCH', `/threads/${thread.id}`, { category: 'tips' })
  assert.deepEqual([edited.category, edited.title, edited.editedAt], ['tips', thread.title, null])
  await asker.ok('DELETE', `/threads/${thread.id}`)
  assert.equal(await helper.statusOf('GET', `/replies?threadId=${thread.id}`), 404)
})

test('the asker accepts an answer, and others say once that it helped', async () => {
  const [asker, helper] = await newMembers(server, 2)
  const thread = await asker.ask()
  const reply = await helper.reply(thread)
  assert.equal(await helper.statusOf('PUT', `/threads/${thread.id}/answer`, { replyId: reply.id }), 403)
  assert.equal(await helper.statusOf('PUT', `/replies/${reply.id}/helped`), 403)
  await asker.ok('PUT', `/threads/${thread.id}/answer`, { replyId: reply.id })
  await asker.ok('PUT', `/replies/${reply.id}/helped`)
  assert.deepEqual(await asker.ok('PUT', `/replies/${reply.id}/helped`), { helpedCount: 1, helpedMe: true })

  const { solved, acceptedReply } = await helper.get(`/threads/${thread.id}`)
  assert.deepEqual([solved, acceptedReply.isAccepted, acceptedReply.helpedCount, acceptedReply.helpedMe], [true, true, 1, false])
  assert.deepEqual(await asker.ok('DELETE', `/replies/${reply.id}/helped`), { helpedCount: 0, helpedMe: false })
  await asker.ok('PUT', `/threads/${thread.id}/answer`, { replyId: null })
  assert.equal((await helper.get(`/threads/${thread.id}`)).solved, false)
})

test('unread replies are counted in threads that I wrote, answered or saved', async () => {
  const [asker, helper, saver, passerBy] = await newMembers(server, 4)
  const thread = await asker.ask()
  await helper.reply(thread)
  await saver.ok('PUT', `/threads/${thread.id}/saved`)
  await asker.reply(thread)
  await helper.reply(thread)
  const unreadOf = async member => {
    const { unreadCount, firstUnreadNumber } = await member.get(`/threads/${thread.id}`)
    return [unreadCount, firstUnreadNumber, (await member.get('/forum/unread')).threads]
  }
  assert.deepEqual(await Promise.all([asker, helper, saver, passerBy].map(unreadOf)), [[2, 1, 1], [1, 2, 1], [2, 2, 1], [0, null, 0]])

  for (const number of [999, 1]) await asker.ok('PUT', `/threads/${thread.id}/read`, { number })
  assert.deepEqual(await unreadOf(asker), [0, null, 0])
  await helper.reply(thread)
  assert.deepEqual(await unreadOf(asker), [1, 4, 1])
  await saver.ok('DELETE', `/threads/${thread.id}/saved`)
  assert.deepEqual(await unreadOf(saver), [0, null, 0])
})

test('a thread comes with its replies from just before the first unread, or a given one', async () => {
  const [asker, helper] = await newMembers(server, 2)
  const thread = await asker.ask()
  for (let count = 0; count < 12; count++) await helper.reply(thread)
  await asker.ok('PUT', `/threads/${thread.id}/read`, { number: 9 })
  const path = `/threads/${thread.id}/view`
  assert.deepEqual(await asker.get(path), {
    thread: await asker.get(`/threads/${thread.id}`),
    replies: await asker.get('/replies', { threadId: thread.id, from: 8 })
  })
  assert.equal((await helper.get(path)).replies.items[0].number, 1)
  for (const [at, first] of [[6, 1], [7, 5]]) assert.equal((await asker.get(path, { at })).replies.items[0].number, first)
  assert.deepEqual((await asker.get(path, { at: 99 })).replies.items, [])
})

test('a blocked member leaves my lists, searches, quotes and unread counts, and nobody else\'s', async () => {
  const [me, pest, other] = await newMembers(server, 3)
  const mine = await me.ask()
  const theirs = await pest.ask({ title: 'Nakakainis na alok' })
  const jab = await pest.reply(mine, 'Nakakainis na sagot')
  const quoting = await other.reply(mine, 'Huwag pansinin', { quoteId: jab.id })
  const block = await me.ok('POST', '/forum/blocks', replyTarget(jab))
  assert.deepEqual((await me.get('/forum/blocks')).items, [block])

  const seen = await Promise.all([me.get('/threads'), me.get('/threads', { q: 'nakakainis' }), me.get('/replies', { threadId: mine.id })])
  assert.doesNotMatch(JSON.stringify(seen), /Nakakainis/)
  assert.deepEqual(seen.slice(1).map(idsOf), [[], [quoting.id]])
  assert.equal((await me.get(`/threads/${mine.id}`)).unreadCount, 1)
  assert.deepEqual(idsOf(await other.get('/threads', { q: 'nakakainis' })), [theirs.id, mine.id])

  await other.ok('DELETE', `/forum/blocks/${block.id}`)
  assert.equal((await me.get('/forum/blocks')).items.length, 1)
  await me.ok('DELETE', `/forum/blocks/${block.id}`)
  assert.equal((await me.get('/threads', { q: 'nakakainis' })).items.length, 2)
})
