// What keeps scammers out, and reports from being used as a weapon.
import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { after, before, test } from 'node:test'
import { run, sql } from '../../src/backend/db/statements.js'
import { postOnce } from '../../src/frontend/helpers/forumPosting.js'
import {
  hideByReports, idsOf, listen, newMember, newMembers, readOn, replyTarget, settleIn, signInModerator, threadTarget
} from '../support/forum.js'
import { startTestServer } from '../support/server.js'

const OFFER = 'Pautangin kita, approved agad. PM mo ako.'
const LINK = 'Basahin ito https://example.com/balita'

let server, moderator, reader
before(async () => {
  server = await startTestServer()
  moderator = await signInModerator(server)
  await moderator.ok('PUT', '/forum/profile', { pseudonym: 'Bantay' })
  reader = await newMember(server)
})
after(() => server.stop())

const settledMember = async () => settleIn(server, await newMember(server))
const cardOf = async post => (await readOn(moderator, '/reports')).find(card => card.targetId === post.id)
const threadNow = (thread, member = reader) => member.get(`/threads/${thread.id}`)
const noticesOf = async member => (await member.get('/forum/notices')).items.map(({ action }) => action)
const undo = ({ actionId }) => moderator.ok('POST', `/moderation/actions/${actionId}/undo`)

async function postThreads (count) {
  const authors = await newMembers(server, Math.ceil(count / 10))
  return Promise.all(Array.from({ length: count }, (_, index) => authors[index % authors.length].ask()))
}

async function reportAll (reporters, threads) {
  for (const reporter of reporters) {
    for (const thread of threads) await reporter.report(threadTarget(thread))
  }
}

async function countHidden (threads) {
  const statuses = await Promise.all(threads.map(({ id }) => reader.statusOf('GET', `/threads/${id}`)))
  return statuses.filter(status => status === 404).length
}

test('a new member\'s offer waits for a moderator, and leaves no trace in the thread until it is kept', async () => {
  const [asker, seller] = await newMembers(server, 2)
  const [thread, newer] = [await asker.ask(), await asker.ask()]
  const [watcher, onTheTab, staff] = [await listen(server, asker, thread), await listen(server, asker), await listen(server, moderator)]
  const reply = await seller.reply(thread, `${OFFER} ${LINK}`)
  assert.deepEqual([reply.status, reply.hidden, reply.heldFor], ['under_review', true, 'offer'])
  assert.deepEqual(await noticesOf(seller), ['hold'])
  assert.equal((await seller.reply(thread, `${OFFER} ${LINK}`, { id: reply.id })).status, 'under_review')

  await staff.hear('report.opened')
  await watcher.settle()
  assert.deepEqual([watcher.events, onTheTab.events], [[], []])
  assert.deepEqual(await threadNow(thread, asker), thread)
  assert.deepEqual(idsOf(await asker.get('/threads', { view: 'mine' })), [newer.id, thread.id])
  assert.equal(await asker.statusOf('PUT', `/threads/${thread.id}/answer`, { replyId: reply.id }), 404)
  const { flaggedFor, reportCount, authorStanding } = await cardOf(reply)
  assert.deepEqual([flaggedFor, reportCount, authorStanding], ['offer', 0, 'new'])

  const kept = await moderator.resolve(replyTarget(reply), 'dismissed')
  await onTheTab.hear('thread.unread')
  assert.deepEqual([(await threadNow(thread, asker)).unreadCount, await noticesOf(seller)], [1, []])
  await undo(kept)
  assert.deepEqual([(await threadNow(thread)).replyCount, (await cardOf(reply)).status], [0, 'under_review'])
})

test('an offer or a link cannot be slipped in by an edit, and deleting a held post empties its place in the queue', async () => {
  const seller = await newMember(server)
  const [thread, other] = [await seller.ask(), await seller.ask()]
  const reply = await seller.reply(other)
  assert.equal((await seller.ok('PATCH', `/threads/${thread.id}`, { title: 'Pautang, PM lang' })).heldFor, 'offer')
  assert.equal((await seller.ok('PATCH', `/replies/${reply.id}`, { body: LINK })).heldFor, 'link')
  assert.deepEqual([await countHidden([thread]), (await threadNow(other)).replyCount], [1, 0])

  await seller.ok('DELETE', `/replies/${reply.id}`)
  assert.deepEqual([await cardOf(reply), await noticesOf(seller)], [undefined, ['hold']])
})

test('a member is new until three posts have stood for two days', async () => {
  const member = await newMember(server)
  const [first, second, third] = [await member.ask(), await member.ask(), await member.ask()]
  async function standingAfter (hours) {
    await run(server.db, sql`
      update forum_posts set created_at = now() - make_interval(hours => ${hours}) where author_id = ${member.user.id}`)
    return (await threadNow(first)).authorStanding
  }
  assert.deepEqual([await standingAfter(47), await standingAfter(49)], ['new', 'member'])
  await member.reply(second)
  await member.ok('DELETE', `/threads/${second.id}`)
  assert.equal(await standingAfter(49), 'new', 'what was written in a deleted thread has not stood')
  await member.reply(third)
  assert.equal(await standingAfter(49), 'member')
  assert.equal((await moderator.reply(first, `${OFFER} ${LINK}`)).authorStanding, 'moderator')
  assert.equal((await threadNow(first)).replyCount, 1)
})

test('another member\'s offer is queued and stays up, and their link is simply posted', async () => {
  const member = await settledMember()
  const [offer, link] = [await member.ask({ body: OFFER }), await member.ask({ body: LINK })]
  assert.deepEqual([(await threadNow(offer)).heldFor, await countHidden([offer, link])], [null, 0])
  assert.deepEqual([(await cardOf(offer)).flaggedFor, await cardOf(link), await noticesOf(member)], ['offer', undefined, []])
  await member.ok('PATCH', `/threads/${offer.id}`, { body: 'Biro lang.' })
  assert.equal(await cardOf(offer), undefined)
})

test('three new accounts that report 30 threads hide three, and a moderator restores those in one step', async () => {
  const [pinned, ...threads] = await postThreads(30)
  const pin = await moderator.act('pin', threadTarget(pinned))
  const ring = await newMembers(server, 3)
  await reportAll(ring, [pinned, ...threads])
  assert.deepEqual([await countHidden([pinned]), await countHidden(threads)], [0, 3])
  assert.equal((await cardOf(threads.at(-1))).reportCount, 3)

  await reportAll(await newMembers(server, 2), threads.slice(-2, -1))
  assert.equal(await countHidden(threads), 3, 'the reports that were made in advance are used up too')
  const [scam] = await postThreads(1)
  await hideByReports(server, threadTarget(scam))

  assert.equal((await cardOf(threads[0])).alsoHiddenCount, 2)
  const restored = await moderator.act('restore_all', threadTarget(threads[0]))
  assert.deepEqual([await countHidden(threads), await countHidden([scam]), await cardOf(threads[1])], [0, 1, undefined])
  await undo(restored)
  assert.equal(await countHidden(threads), 3)

  await moderator.act('restore_all', threadTarget(threads[2]))
  await hideByReports(server, threadTarget(threads[1]))
  assert.equal(await countHidden(threads), 1, 'a post that was restored unread can still be hidden by others')
  await undo(pin)
})

test('a new member\'s allowance returns the next day, and other members have no such limit', async () => {
  const threads = await postThreads(9)
  const newcomers = await newMembers(server, 3)
  await reportAll(newcomers, threads.slice(0, 4))
  await run(server.db, sql`update forum_reports set helped_hide_at = helped_hide_at - interval '1 day'`)
  await reportAll(newcomers, threads.slice(4, 5))
  await reportAll([await settledMember(), await settledMember(), await settledMember()], threads.slice(5))
  assert.deepEqual([await countHidden(threads.slice(3, 4)), await countHidden(threads)], [0, 8])
})

test('reports never hide a moderator\'s post, and need a forum name', async () => {
  const thread = await moderator.ask()
  await hideByReports(server, threadTarget(thread))
  assert.deepEqual([await countHidden([thread]), (await cardOf(thread)).reportCount], [0, 3])
  const { status, body } = await (await server.signIn('nameless')).call('POST', '/reports', { ...threadTarget(thread), reason: 'Spam' })
  assert.deepEqual([status, body.message], [403, 'Choose a forum name first.'])
})

test('a reporter with three reports dismissed does not count, until as many are upheld', async () => {
  const threads = await postThreads(8)
  const reporter = await newMember(server)
  async function countsAfter (status, judged, next) {
    await reportAll([reporter], judged)
    for (const thread of judged) await moderator.resolve(threadTarget(thread), status)
    await reportAll([reporter, ...await newMembers(server, 2)], [next])
    return await countHidden([next]) === 1
  }
  assert.equal(await countsAfter('dismissed', threads.slice(0, 3), threads[6]), false)
  assert.equal(await countsAfter('upheld', threads.slice(3, 6), threads[7]), true)
})

test('whoever reports a restored post again is told that it was reviewed, and another member\'s report is queued', async () => {
  const [thread] = await postThreads(1)
  const [first, second] = await newMembers(server, 2)
  await first.report(threadTarget(thread))
  await moderator.resolve(threadTarget(thread), 'dismissed')
  assert.match((await first.call('POST', '/reports', { ...threadTarget(thread), reason: 'Spam' })).body.message, /has reviewed it/)
  await second.report(threadTarget(thread))
  assert.equal((await cardOf(thread)).reportCount, 1)
})

test('an author is told of a review and of its verdict, and hears when that is undone', async () => {
  const author = await newMember(server)
  const target = threadTarget(await author.ask())
  const listener = await listen(server, author)
  const waiting = async () => (await moderator.get('/forum/unread')).queue
  const earlier = await waiting()
  await hideByReports(server, target)
  assert.deepEqual([await noticesOf(author), await waiting()], [['review'], earlier + 1])
  assert.deepEqual(await author.get('/forum/unread'), { threads: 0, notices: 1 })

  const upheld = await moderator.resolve(target, 'upheld')
  assert.deepEqual([await noticesOf(author), await waiting()], [['uphold'], earlier])
  await listener.hear('notice.changed')
  await undo(upheld)
  await listener.hear('notice.changed', 2)
  assert.deepEqual(await noticesOf(author), [])
  assert.ok((await readOn(moderator, '/moderation/actions')).every(({ action }) => !['hold', 'review'].includes(action)))
})

test('counts leave out a blocked member\'s replies, but a moderator still sees one that is reported', async () => {
  const [asker, pest] = await newMembers(server, 2)
  const thread = await asker.ask()
  const [reported] = [await pest.reply(thread), await pest.reply(thread), await reader.reply(thread)]
  await asker.report(replyTarget(reported))
  for (const member of [asker, moderator]) await member.ok('POST', '/forum/blocks', replyTarget(reported))
  const [row] = (await asker.get('/threads', { view: 'mine' })).items
  assert.deepEqual([row.replyCount, row.unreadCount, (await threadNow(thread)).replyCount], [1, 1, 3])
  assert.deepEqual((await moderator.get('/replies', { threadId: thread.id })).items.map(({ number }) => number), [1, 3])
})

test('a name that was given up is kept from others for 90 days', async () => {
  const [owner, other] = await newMembers(server, 2)
  const rename = (member, pseudonym) => member.statusOf('PUT', '/forum/profile', { pseudonym })
  assert.deepEqual([await rename(owner, 'AteLola'), await rename(owner, 'Iba'), await rename(other, 'ateloIa')], [200, 200, 409])
  assert.deepEqual([await rename(owner, 'AteLola'), await rename(owner, 'Iba')], [200, 200])
  const age = days => run(server.db, sql`update forum_former_names set given_up_at = now() - make_interval(days => ${days})`)
  await age(89)
  assert.equal(await rename(other, 'AteLola'), 409)
  await age(91)
  assert.equal(await rename(other, 'AteLola'), 200)
})

test('a retry edits the post only for a correction that is made on the spot, before anyone has responded', async () => {
  const [asker, helper] = await newMembers(server, 2)
  const api = { post: (path, body) => helper.ok('POST', path, body), patch: (path, body) => helper.ok('PATCH', path, body) }
  async function afterRetry (body, { isSameSitting = true, isAccepted } = {}) {
    const thread = await asker.ask()
    const { id } = await helper.reply(thread, 'Sumulat ka sa lender')
    if (isAccepted) await asker.ok('PUT', `/threads/${thread.id}/answer`, { replyId: id })
    await postOnce(api, '/replies', { id, threadId: thread.id, body }, { retry: { isSameSitting, renewId: randomUUID }, choices: [] })
    return (await asker.get('/replies', { threadId: thread.id })).items.map(reply => reply.body)
  }
  const [sent, corrected] = ['Sumulat ka sa lender', 'Sumulat ka po sa lender.']
  assert.deepEqual(await afterRetry(sent, { isSameSitting: false }), [sent])
  assert.deepEqual(await afterRetry(corrected), [corrected])
  assert.deepEqual(await afterRetry('Iba na ito'), [sent, 'Iba na ito'])
  assert.deepEqual(await afterRetry(corrected, { isSameSitting: false }), [sent, corrected])
  assert.deepEqual(await afterRetry(corrected, { isAccepted: true }), [sent, corrected])
})

test('a hidden thread frees its pin, and Undo gives it back if there is room', async () => {
  const [spare, ...threads] = await postThreads(6)
  for (const thread of threads) await moderator.act('pin', threadTarget(thread))
  assert.equal(await moderator.statusOf('POST', '/moderation/actions', { ...threadTarget(spare), action: 'pin' }), 409)
  await undo(await moderator.act('hide', threadTarget(threads[0])))
  assert.equal((await threadNow(threads[0])).pinned, true)

  const hidden = await moderator.act('hide', threadTarget(threads[0]))
  await moderator.act('pin', threadTarget(spare))
  await undo(hidden)
  assert.equal((await reader.get('/threads')).items.filter(({ pinned }) => pinned).length, 5)
})
