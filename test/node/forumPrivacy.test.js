import assert from 'node:assert/strict'
import { after, before, test } from 'node:test'
import { rowsOf, run, sql } from '../../src/backend/db/statements.js'
import { readAllTables } from '../../src/backend/db/wholeDatabase.js'
import { eraseDueAccounts } from '../../src/backend/services/erasure.js'
import { hideByReports, listen, newMember, newMembers, replyTarget, signInModerator, threadTarget } from '../support/forum.js'
import { forumRoutes } from '../support/routeExamples.js'
import { startTestServer } from '../support/server.js'

const HIDDEN = 'lihim'

let server, moderator
before(async () => {
  server = await startTestServer()
  moderator = await signInModerator(server)
})
after(() => server.stop())

/** A lender's thread with every kind of post that members must not read, each holding the word HIDDEN. */
async function setScene () {
  const [asker, offender, quoter] = await newMembers(server, 3)
  const [lender] = (await asker.get('/lenders', { q: 'digido' })).items
  const thread = await asker.ask({ lenderEntryId: lender.id })
  const replies = []
  while (replies.length < 4) replies.push(await offender.reply(thread, `Isang ${HIDDEN}`))
  const quoting = []
  for (const { id } of replies) quoting.push(await quoter.reply(thread, 'Sagot', { quoteId: id }))
  const [reported, removed, deleted, edited] = replies
  await asker.ok('PUT', `/threads/${thread.id}/answer`, { replyId: reported.id })
  const hiddenThread = await offender.ask({ title: `Paano ang ${HIDDEN}`, body: HIDDEN, lenderEntryId: lender.id })
  const inHiddenThread = await quoter.reply(hiddenThread, HIDDEN)
  const heldReply = await offender.reply(thread, `Pautangin kita, ${HIDDEN} lang`)
  const heldThread = await offender.ask({ title: `Paano ang ${HIDDEN}`, body: 'https://example.com', lenderEntryId: lender.id })
  const viewer = await newMember(server)
  for (const { id } of [thread, hiddenThread]) await viewer.ok('PUT', `/threads/${id}/saved`)
  const listeners = [await listen(server, viewer, thread), await listen(server, moderator, thread)]

  await hideByReports(server, replyTarget(reported))
  await hideByReports(server, threadTarget(hiddenThread))
  await moderator.act('hide', replyTarget(removed))
  await offender.ok('DELETE', `/replies/${deleted.id}`)
  await viewer.report(replyTarget(edited))
  await offender.ok('PATCH', `/replies/${edited.id}`, { body: 'Binago' })
  return { viewer, listeners, lender, threads: [thread, hiddenThread, heldThread], replies: [...replies, ...quoting, inHiddenThread, heldReply] }
}

/** Calls every forum route about every post, and returns the routes called with all their answers. */
async function walk (member, { lender, threads, replies }) {
  const called = new Set()
  const answers = []
  async function visit (route, { id, query, body } = {}) {
    const [method, path] = route.split(' ')
    const answer = await member.call(method, `${path.replace(':id', id)}?${new URLSearchParams(query)}`, body)
    assert.ok(answer.status < 500, route)
    called.add(route)
    answers.push(answer.body)
    return answer.body
  }

  await visit('PUT /forum/profile', { body: { pseudonym: `Naglalakad${member.user.isModerator}` } })
  for (const view of ['latest', 'newest', 'unanswered', 'mine', 'saved']) {
    for (const q of ['', HIDDEN, 'isang', 'paano']) await visit('GET /threads', { query: { view, q } })
  }
  await visit('GET /threads', { query: { lenderEntryId: lender.id } })
  await visit('GET /threads/similar', { query: { title: `Paano ang ${HIDDEN}` } })
  await visit('GET /reports')

  for (const [kind, posts, targetOf] of [['threads', threads, threadTarget], ['replies', replies, replyTarget]]) {
    for (const post of posts) {
      const { id, threadId = id } = post
      const fields = { category: 'ask', title: 'Bagong tanong', body: 'Bago', threadId }
      for (const route of ['GET /:id', 'PUT /:id/helped', 'DELETE /:id/helped', 'DELETE /:id']) await visit(route.replace('/', `/${kind}/`), { id })
      await visit(`PATCH /${kind}/:id`, { id, body: fields })
      await visit(`POST /${kind}`, { body: { ...fields, id } })
      await visit('POST /replies', { body: { ...fields, quoteId: id } })
      await visit('GET /replies', { query: { threadId } })
      await visit('GET /threads/:id/view', { id: threadId })
      await visit('POST /reports', { body: { ...targetOf(post), reason: 'Spam' } })
      const block = await visit('POST /forum/blocks', { body: targetOf(post) })
      await visit('GET /forum/blocks')
      await visit('DELETE /forum/blocks/:id', { id: block.id })
      for (const route of ['PUT /saved', 'PUT /read', 'PUT /answer', 'DELETE /saved']) {
        await visit(route.replace('/', '/threads/:id/'), { id: threadId, body: { number: 1, replyId: id } })
      }
      for (const [path, action] of [['/reports/resolution'], ['/moderation/actions', 'lock'], ['/moderation/actions', 'restore_all']]) {
        const { actionId } = await visit(`POST ${path}`, { body: { ...targetOf(post), status: 'upheld', action } })
        await visit('POST /moderation/actions/:id/undo', { id: actionId })
      }
    }
  }
  for (const path of ['/forum/profile', '/forum/export', '/forum/unread', '/forum/notices', '/lenders', '/moderation/actions']) await visit(`GET ${path}`)
  await visit('DELETE /forum/notices/:id', { id: 1 })
  const added = await visit('POST /lenders', { body: { name: 'Halimbawa' } })
  await visit('GET /lenders/:id', { id: lender.id })
  await visit('PUT /lenders/:id', { id: added.id, body: { name: 'Halimbawa 2' } })
  await visit('DELETE /lenders/:id', { id: added.id })
  return { called: [...called].sort(), text: JSON.stringify(answers) }
}

test('no route or event names a user, and none shows a member hidden text', async () => {
  const scene = await setScene()
  const asMember = await walk(scene.viewer, scene)
  const asModerator = await walk(moderator, scene)
  const [memberEvents, moderatorEvents] = await Promise.all(scene.listeners.map(listener => listener.settle().then(() => listener.events)))
  assert.deepEqual(asMember.called, forumRoutes)

  const everything = asMember.text + asModerator.text + JSON.stringify([memberEvents, moderatorEvents])
  for (const { id } of await rowsOf(server.db, sql`select id from users`)) assert.ok(!everything.includes(id))
  assert.doesNotMatch(everything, /realname|local:/)
  assert.doesNotMatch(asMember.text, new RegExp(HIDDEN))
  assert.match(asModerator.text, new RegExp(HIDDEN))

  const fields = new Set([...memberEvents, ...moderatorEvents].flatMap(Object.keys))
  assert.deepEqual([...fields].sort(), ['event', 'replyId', 'targetId', 'targetType', 'threadId'])
  const hearsOfReports = events => events.some(({ event }) => event.startsWith('report.'))
  assert.deepEqual([memberEvents, moderatorEvents].map(hearsOfReports), [false, true])
})

test('erasure leaves nothing of a member but anonymous posts', async () => {
  const [leaver, other] = await newMembers(server, 2)
  const [kept, deleted] = [await leaver.ask({ title: 'Naiwang tanong' }), await leaver.ask({ title: 'Burado pribado' })]
  const theirs = await other.ask()
  for (const pseudonym of ['Datingpangalan', leaver.pseudonym]) await leaver.ok('PUT', '/forum/profile', { pseudonym })
  const reply = await leaver.reply(theirs, 'Dating pribado')
  for (const target of [threadTarget(deleted), replyTarget(reply)]) await other.report(target)
  await leaver.ok('PATCH', `/replies/${reply.id}`, { body: 'Naiwang sagot' })
  await leaver.ok('DELETE', `/threads/${deleted.id}`)
  await leaver.report(threadTarget(theirs), 'Dahilang pribado')
  await leaver.ok('PUT', `/threads/${theirs.id}/helped`)
  await leaver.ok('POST', '/forum/blocks', threadTarget(theirs))
  await other.ok('POST', '/forum/blocks', threadTarget(kept))
  await moderator.act('suspend', threadTarget(kept), { reason: 'Talang pribado' })

  await leaver.ok('POST', '/account/deletion')
  await run(server.db, sql`update users set deletion_requested_at = now() - interval '30 days' where id = ${leaver.user.id}`)
  await eraseDueAccounts(server.db, 'a secret')

  let dump = ''
  await server.db.transaction(async tx => {
    for await (const { rows } of readAllTables(tx)) dump += rows
  })
  assert.match(dump, /Naiwang sagot/)
  assert.equal(dump.split(leaver.user.id).length, 2, 'only the list of erased ids holds theirs')
  assert.doesNotMatch(dump, new RegExp(`${leaver.user.displayName}|${leaver.pseudonym}\\b|pribado|pangalan`))
  const { author, isMine, isAsker } = await other.get(`/replies/${reply.id}`)
  assert.deepEqual([author, isMine, isAsker], [{ pseudonym: 'deleted user', avatarKey: null }, false, false])
  assert.equal((await other.get('/threads', { q: 'naiwang' })).items.length, 2)
  await moderator.resolve(replyTarget(reply), 'upheld')
})
