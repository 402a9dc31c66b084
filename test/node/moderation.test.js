import assert from 'node:assert/strict'
import { after, before, test } from 'node:test'
import { hideByReports, idsOf, listen, newMember, newMembers, readOn, replyTarget, signInModerator, threadTarget } from '../support/forum.js'
import { startTestServer } from '../support/server.js'

let server, moderator, reader
before(async () => {
  server = await startTestServer()
  moderator = await signInModerator(server)
  reader = await newMember(server)
})
after(() => server.stop())

async function newReply (body) {
  const [asker, author] = await newMembers(server, 2)
  const thread = await asker.ask()
  const reply = await author.reply(thread, body)
  return { thread, author, reply, target: replyTarget(reply) }
}

const cardOf = async post => (await readOn(moderator, '/reports')).find(card => card.targetId === post.id)
const isShown = async reply => await reader.statusOf('GET', `/replies/${reply.id}`) === 200
const countOf = async thread => (await reader.get(`/threads/${thread.id}`)).replyCount
const undo = ({ actionId }) => moderator.statusOf('POST', `/moderation/actions/${actionId}/undo`)

test('check 10: three members\' reports hide a reply and queue it, and dismissing them restores it', async () => {
  const { thread, author, reply, target } = await newReply('Magbayad ka, tamad')
  const others = [await reader.reply(thread), await reader.reply(thread)]
  const [first, second, third] = await newMembers(server, 3)
  const [watcher, staff] = [await listen(server, reader, thread), await listen(server, moderator)]
  for (const member of [first, first, first, second]) await member.report(target)
  assert.equal(await author.statusOf('POST', '/reports', { ...target, reason: 'Ako' }), 400)
  assert.deepEqual([await isShown(reply), (await cardOf(reply)).reportCount], [true, 2])

  await third.report(target, 'Scam')
  assert.deepEqual(await watcher.hear('reply.hidden'), { event: 'reply.hidden', threadId: thread.id, replyId: reply.id })
  assert.deepEqual(await staff.hear('report.opened', 3), { event: 'report.opened', ...target })
  assert.deepEqual(watcher.named('report.opened'), [])
  assert.deepEqual(idsOf(await reader.get('/replies', { threadId: thread.id })), others.map(({ id }) => id))
  assert.equal(await countOf(thread), 2)
  assert.equal((await author.get(`/replies/${reply.id}`)).status, 'under_review')
  assert.equal(await author.statusOf('PATCH', `/replies/${reply.id}`, { body: 'Iba na' }), 409)
  const { body, context, reasons, authorRecord } = await cardOf(reply)
  assert.deepEqual([body, context, authorRecord.postCount], ['Magbayad ka, tamad', thread.body, 1])
  assert.deepEqual(reasons, [{ reason: 'Spam', count: 2 }, { reason: 'Scam', count: 1 }])

  await moderator.resolve(target, 'dismissed')
  assert.deepEqual([await isShown(reply), await countOf(thread), await cardOf(reply)], [true, 3, undefined])
  const late = await moderator.call('POST', '/reports/resolution', { ...target, status: 'upheld' })
  assert.deepEqual([late.status, late.body.message], [409, 'Already reviewed.'])
})

test('a restored post does not hide again unless it is edited', async () => {
  const { author, reply, target } = await newReply('Maayos ito')
  await hideByReports(server, target)
  await moderator.resolve(target, 'dismissed')
  await author.ok('PATCH', `/replies/${reply.id}`, { body: 'Maayos ito' })
  await hideByReports(server, target)
  assert.deepEqual([await isShown(reply), (await cardOf(reply)).reportCount], [true, 3])

  await moderator.resolve(target, 'dismissed')
  await author.ok('PATCH', `/replies/${reply.id}`, { body: 'Hindi na maayos' })
  await hideByReports(server, target)
  assert.equal(await isShown(reply), false)
})

test('a moderator sees the reported text after an edit or a delete, and dismissing leaves it deleted', async () => {
  const { thread, author, reply, target } = await newReply('Masamang salita')
  await reader.report(target)
  await author.ok('PATCH', `/replies/${reply.id}`, { body: 'Mabait na' })
  assert.deepEqual((await cardOf(reply)).reportedTexts, [{ title: null, body: 'Masamang salita' }])
  await author.ok('DELETE', `/replies/${reply.id}`)
  const { deleted, body, reportedTexts } = await cardOf(reply)
  assert.deepEqual([deleted, body, reportedTexts.length], [true, null, 1])

  assert.equal(await undo(await moderator.resolve(target, 'dismissed')), 204)
  await moderator.resolve(target, 'dismissed')
  assert.deepEqual([await isShown(reply), await countOf(thread)], [false, 0])
})

test('the author is told why, never in a reporter\'s words, and undo puts everything back', async () => {
  const { author, reply, target } = await newReply()
  await reader.report(target, 'Ako si Nena, kapitbahay niya')
  const upheld = await moderator.resolve(target, 'upheld')
  const [notice] = (await author.get('/forum/notices')).items
  assert.deepEqual([notice.action, notice.reason, notice.targetId], ['uphold', 'This broke the forum rules.', reply.id])

  assert.deepEqual([await undo(upheld), await undo(upheld)], [204, 409])
  assert.deepEqual([await isShown(reply), (await cardOf(reply)).reportCount, (await author.get('/forum/unread')).notices], [true, 1, 0])

  const hidden = await moderator.act('hide', target, { reason: 'No loan offers.' })
  const { status, hiddenReason } = await author.get(`/replies/${reply.id}`)
  assert.deepEqual([status, hiddenReason, (await author.get('/forum/unread')).notices], ['removed', 'No loan offers.', 1])
  await author.ok('DELETE', `/forum/notices/${hidden.actionId}`)
  assert.deepEqual((await author.get('/forum/notices')).items, [])
  await moderator.act('restore', target)
  assert.equal(await undo(hidden), 409)
  const log = (await moderator.get('/moderation/actions')).items.slice(0, 3)
  assert.deepEqual(log.map(({ action, canUndo, undoneAt }) => [action, canUndo, Boolean(undoneAt)]), [['restore', true, false], ['hide', false, false], ['uphold', false, true]])
})

test('a hidden thread takes its replies with it, and a locked one takes no more', async () => {
  const { thread, author, reply } = await newReply()
  await moderator.act('lock', threadTarget(thread))
  assert.equal(await author.statusOf('POST', '/replies', { threadId: thread.id, body: 'Isa pa' }), 409)
  await moderator.act('unlock', threadTarget(thread))
  await author.reply(thread)

  const bystander = await listen(server, reader)
  await hideByReports(server, threadTarget(thread))
  assert.deepEqual(await bystander.hear('thread.hidden'), { event: 'thread.hidden', threadId: thread.id })
  assert.equal(await isShown(reply), false)
  assert.equal(await author.statusOf('POST', '/replies', { threadId: thread.id, body: 'Isa pa' }), 404)
  assert.deepEqual(idsOf(await author.get('/threads', { view: 'mine' })), [])
})

test('suspending closes the member\'s socket, stops their writing and can hide all their posts', async () => {
  const { thread, author, reply, target } = await newReply()
  const removedEarlier = await author.reply(thread)
  await moderator.act('hide', replyTarget(removedEarlier))
  const theirThread = await author.ask()
  const { closed } = await listen(server, author)
  const suspended = await moderator.act('suspend', target, { reason: 'Scam.', hidePosts: true })

  assert.equal(await closed, 4403)
  await assert.rejects(listen(server, author), /403/)
  assert.deepEqual((await author.get('/forum/profile')).suspension, { reason: 'Scam.' })
  for (const request of [
    ['POST', '/replies', { threadId: thread.id, body: 'Balik' }],
    ['POST', '/reports', { ...threadTarget(thread), reason: 'Ganti' }],
    ['PUT', '/forum/profile', { pseudonym: 'BagongAko' }],
    ['PUT', `/threads/${thread.id}/helped`]
  ]) assert.equal(await author.statusOf(...request), 403)
  assert.deepEqual([await countOf(thread), await reader.statusOf('GET', `/threads/${theirThread.id}`)], [0, 404])

  await undo(suspended)
  assert.deepEqual([await isShown(reply), await isShown(removedEarlier), await countOf(theirThread)], [true, false, 0])
  await author.reply(thread)
})

test('a member gets 30 reports a day, and the queue pages oldest first', async () => {
  const { thread, author, reply } = await newReply()
  const reporter = await newMember(server)
  const reported = []
  while (reported.length < 30) {
    reported.push((await author.reply(thread)).id)
    await reporter.report({ targetType: 'reply', targetId: reported.at(-1) })
  }
  assert.equal(await reporter.statusOf('POST', '/reports', { ...replyTarget(reply), reason: 'Spam' }), 429)
  assert.deepEqual((await readOn(moderator, '/reports')).map(card => card.targetId).slice(-30), reported)
})

test('the server enforces the moderator\'s role', async () => {
  const { target } = await newReply()
  for (const request of [
    ['GET', '/reports'], ['POST', '/reports/resolution', { ...target, status: 'upheld' }],
    ['GET', '/moderation/actions'], ['POST', '/moderation/actions', { ...target, action: 'hide' }], ['POST', '/moderation/actions/1/undo'],
    ['POST', '/lenders', { name: 'Bago' }], ['PUT', '/lenders/x', { name: 'Bago' }], ['DELETE', '/lenders/x']
  ]) assert.equal(await reader.statusOf(...request), 403, request[1])
})
