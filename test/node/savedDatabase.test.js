import assert from 'node:assert/strict'
import { readFileSync } from 'node:fs'
import { join } from 'node:path'
import { test } from 'node:test'
import { PGlite } from '@electric-sql/pglite'
import { pg_trgm as trigrams } from '@electric-sql/pglite/contrib/pg_trgm'
import { asMember, signInModerator } from '../support/forum.js'
import { paymentRecord, pullAll, push } from '../support/records.js'
import { scratchFolder } from '../support/scratch.js'
import { startTestServer } from '../support/server.js'

test('a database of the first release opens, and takes new writes', async t => {
  const dataDir = scratchFolder()
  const saved = await PGlite.create(join(dataDir, 'database'), { extensions: { trigrams } })
  await saved.exec(readFileSync(new URL('../samples/database.sql', import.meta.url), 'utf8'))
  await saved.close()

  const server = await startTestServer({ dataDir })
  t.after(server.stop)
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
