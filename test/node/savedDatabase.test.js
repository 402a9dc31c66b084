import assert from 'node:assert/strict'
import { test } from 'node:test'
import { asMember, signInModerator } from '../support/forum.js'
import { paymentRecord, pullAll, push } from '../support/records.js'
import { assertHoldsSecondRelease, startOnSamples } from '../support/samples.js'

test('a database of the first release opens, and takes new writes', async t => {
  const server = await startOnSamples(t, 'database.sql')
  const ana = asMember(await server.signIn('ana'))

  const { records, cursor } = await pullAll(ana)
  assert.deepEqual(records.map(({ id, deleted }) => [id, deleted]), [['store', false], ['first', false], ['mistake', true]])
  assert.equal(records[1].data.note, '₱500 kay Niño')
  assert.deepEqual((await push(ana, ...records)).map(result => result.outcome), ['saved', 'saved', 'saved'], 'its records are still valid')
  await push(ana, paymentRecord('second', 'store'))
  assert.deepEqual((await pullAll(ana, cursor)).records.map(record => record.id), ['second'])

  const [thread] = (await ana.get('/threads', { q: 'bayad' })).items
  assert.deepEqual([thread.author.pseudonym, thread.replyCount], ['AteLola', 1])
  assert.equal((await ana.reply(thread)).number, 2)
  assert.equal((await (await signInModerator(server)).get('/reports')).items.length, 1)
  assert.equal((await ana.get('/unlocks')).items[0].feature, 'pdf')
})

test('the first release\'s lender entries, blocks and marks stay, and its moderators\' actions can be undone', async t => {
  const server = await startOnSamples(t, 'database.sql', 'moderation.sql')
  const [carla, dan] = [asMember(await server.signIn('carla')), asMember(await server.signIn('dan'))]
  const moderator = await signInModerator(server)

  const before = await carla.get('/threads/pinned')
  assert.deepEqual([before.lenderName, before.helpedCount, before.pinned, before.replyCount], ['Halimbawa Lending Corp.', 1, true, 0])
  assert.equal((await carla.get('/forum/blocks')).items[0].pseudonym, 'Makulit')
  assert.deepEqual((await dan.get('/forum/profile')).suspension, { reason: 'Advertising.' })

  const undoable = (await moderator.get('/moderation/actions')).items.filter(action => action.canUndo)
  for (const { id } of undoable) await moderator.ok('POST', `/moderation/actions/${id}/undo`)
  const after = await dan.get('/threads/pinned')
  assert.deepEqual([after.pinned, after.replyCount], [false, 1])
  assert.equal((await dan.reply(after)).number, 2)
})

test('a database of version 1.1 keeps its field versions, its household and its held post', async t => {
  await assertHoldsSecondRelease(await startOnSamples(t, 'database-1.1.sql'))
})
