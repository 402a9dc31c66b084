import assert from 'node:assert/strict'
import { after, before, test } from 'node:test'
import { run, sql } from '../../src/backend/db/statements.js'
import { RECENT_THREADS } from '../../src/backend/services/forum/search.js'
import { idsOf, newMember, newMembers, readOn, replyTarget, signInModerator, threadTarget } from '../support/forum.js'
import { startTestServer } from '../support/server.js'

let server, reader, moderator
before(async () => {
  server = await startTestServer()
  reader = await newMember(server)
  moderator = await signInModerator(server)
})
after(() => server.stop())

/** Posts threads in order, and returns them newest first. */
async function postThreads (count, fieldsOf) {
  const members = await newMembers(server, Math.ceil(count / 10))
  const threads = []
  for (let index = 0; index < count; index++) threads.unshift(await members[index % members.length].ask(fieldsOf?.(index)))
  return threads
}

const ids = threads => threads.map(thread => thread.id)
const found = async (q, filters) => ids(await readOn(reader, '/threads', { q, ...filters }))

test('while I page, new threads and replies make no thread come twice or go missing', async () => {
  const threads = await postThreads(45)
  await reader.reply(threads[30])
  const expected = ids([threads[30], ...threads.filter(thread => thread !== threads[30])])
  const first = await reader.get('/threads')

  await postThreads(3)
  for (const moved of [threads[44], threads[30], threads[25], threads[2]]) await reader.reply(moved)
  const second = await reader.get('/threads', { cursor: first.nextCursor })
  for (const moved of [threads[25], threads[43], threads[44]]) await reader.reply(moved)
  const rest = await readOn(reader, '/threads', { cursor: second.nextCursor })
  assert.deepEqual([...idsOf(first), ...idsOf(second), ...ids(rest)], expected)
})

test('a pinned thread leads the latest threads, once', async () => {
  const all = await readOn(reader, '/threads')
  const { actionId } = await moderator.act('pin', threadTarget(all.at(-1)))
  assert.deepEqual(ids(await readOn(reader, '/threads')), ids([all.at(-1), ...all.slice(0, -1)]))
  assert.equal((await reader.get('/threads')).items.length, 20)
  await moderator.ok('POST', `/moderation/actions/${actionId}/undo`)
  assert.deepEqual(ids(await readOn(reader, '/threads')), ids(all))
})

test('each view holds its own threads', async () => {
  const me = await newMember(server)
  const written = await me.ask({ category: 'tips' })
  const [saved, answered] = await postThreads(2, () => ({ category: 'tips' }))
  await me.reply(answered)
  await me.ok('PUT', `/threads/${saved.id}/saved`)
  const expected = {
    latest: [answered, saved, written],
    newest: [saved, answered, written],
    unanswered: [saved, written],
    mine: [answered, written],
    saved: [saved]
  }
  for (const [view, threads] of Object.entries(expected)) assert.deepEqual(idsOf(await me.get('/threads', { category: 'tips', view })), ids(threads), view)
  assert.equal(new Set(ids(await readOn(me, '/threads', { view: 'newest' }))).size, 51)
})

test('search finds roots inside Filipino words, parts of words and replies, titles first', async () => {
  const [writer] = await newMembers(server, 1)
  const inTitle = await writer.ask({ title: 'Nag-harass ang COLLECTOR sa Parañaque', body: 'Hiniram ko ay ₱10,000 sa 5-6, 高利贷.' })
  const inReply = await writer.ask({ title: 'Tanong lang po', body: '' })
  const reply = await reader.reply(inReply, 'Isa dalawa tatlo apat lima anim pito, hinaharass din ako ng collector nila.')

  for (const q of ['harass', 'collect', 'Collector  HARASS']) assert.deepEqual(await found(q), [inTitle.id, inReply.id], q)
  for (const q of ['paranaque', 'nagharass', 'nag-harass', '10000', '5-6', '利贷', 'hiniram collector']) assert.deepEqual(await found(q), [inTitle.id], q)
  for (const q of ['%', '_', '\\', "' or 1=1", 'harass wala']) assert.deepEqual(await found(q), [], q)
  assert.deepEqual((await reader.get('/threads', { q: 'hinaharass' })).items[0].match,
    { replyId: reply.id, number: 1, excerpt: '…tatlo apat lima anim pito, hinaharass din ako ng collector nila.' })

  await reader.ok('PATCH', `/replies/${reply.id}`, { body: 'Tumigil na sila.' })
  assert.deepEqual([await found('hinaharass'), await found('tumigil')], [[], [inReply.id]])
})

test('search finds a name however it is spaced, but not a word that two others happen to spell', async () => {
  const [writer] = await newMembers(server, 1)
  const spaced = await writer.ask({ title: 'Sabay ang singil ng Home Credit', body: 'Mr. Cash at G Cash din, bago pa ang due date. Ito na ko lang.' })
  const joined = await writer.ask({ title: 'Tungkol sa Home-Credit', body: 'Kulang sa bayad.' })
  for (const q of ['HomeCredit', 'Home-Credit', 'homecredit', 'home credit']) assert.deepEqual(await found(q), [joined.id, spaced.id], q)
  for (const q of ['duedate', 'MrCash', 'mrcash', 'gcash', 'sabay', 'singil due-date']) assert.deepEqual(await found(q), [spaced.id], q)
  assert.deepEqual(await found('ola'), [])
  assert.match((await reader.get('/threads', { q: 'duedate' })).items[0].match.excerpt, /^….*due date/)
})

test('search finds the singular of an English word, and leaves a Filipino word whole', async () => {
  const [writer] = await newMembers(server, 1)
  const thread = await writer.ask({ title: 'Ang guarantor sa Zentra', body: 'Subukan mo.' })
  for (const q of ['guarantors', 'Zentra’s guarantors?']) assert.deepEqual(await found(q), [thread.id], q)
  assert.deepEqual(await found('zentra bukas'), [])
})

test('search pages through every match once, however old, and skips what is hidden', async () => {
  const marked = index => (index % 2 ? { title: 'Tungkol sa paluwagan' } : { body: 'Sumali ako sa paluwagan', category: 'experience' })
  const old = await postThreads(30, marked)
  const hidden = await reader.reply(old[0], 'Bawal na salita')
  await moderator.act('hide', replyTarget(hidden))
  await run(server.db, sql`
    with thread as (
      insert into forum_threads (seq, activity_seq, category)
      select seq, seq, 'experience' from (select nextval('forum_post_order') as seq from generate_series(1, ${RECENT_THREADS}::int)) numbers returning seq
    )
    insert into forum_posts (id, seq, thread_id, thread_seq, number, title, body, title_words, words)
    select seq, seq, seq, seq, 0, 'Iba', '', ' iba', ' iba' from thread`)
  const all = [...await postThreads(16, marked), ...old]

  const [inTitle, inBody] = ['ask', 'experience'].map(category => ids(all.filter(thread => thread.category === category)))
  assert.deepEqual(await found('luwag'), [...inTitle, ...inBody])
  assert.deepEqual(await found('luwag', { category: 'experience' }), inBody)
  assert.deepEqual(await found('bawal'), [])
  assert.equal((await found('homecredit')).length, 2)
})

test('similar threads share the key words of a title, the closest first', async () => {
  const similarTo = async title => (await reader.get('/threads/similar', { title })).items.map(thread => thread.title)
  await reader.ask({ title: 'Mabait na collector' })
  assert.deepEqual(await similarTo('Paano kung may collector na nagharass'), ['Nag-harass ang COLLECTOR sa Parañaque', 'Mabait na collector'])
  assert.deepEqual(await similarTo('Paano po ba ito'), [])
})
