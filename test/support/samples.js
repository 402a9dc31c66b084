// What released versions stored, with made-up accounts. Never regenerate a sample.
import assert from 'node:assert/strict'
import { readFileSync } from 'node:fs'
import { join } from 'node:path'
import { PGlite } from '@electric-sql/pglite'
import { pg_trgm as trigrams } from '@electric-sql/pglite/contrib/pg_trgm'
import { PROJECT_DIR } from '../../src/backend/config.js'
import { readActiveMembership } from '../../src/frontend/helpers/household/membership.js'
import { recordKey } from '../../src/shared/records/merge.js'
import { asMember, replyTarget, signInModerator } from './forum.js'
import { openTestPhone } from './phone.js'
import { scratchFolder } from './scratch.js'
import { startTestServer } from './server.js'

export const samplePath = name => join(PROJECT_DIR, 'test/samples', name)
export const readSample = name => readFileSync(samplePath(name), 'utf8')

/** A phone's sample has a key, a tab and a row on each line. */
export const readSampleRows = name => readSample(name).trim().split(/\r?\n/).map(line => line.split('\t'))
export const entriesIn = rows => rows.map(([, text]) => JSON.parse(text)).filter(row => row.collection)

export async function startOnSamples (t, ...samples) {
  const dataDir = scratchFolder()
  const saved = await PGlite.create(join(dataDir, 'database'), { extensions: { trigrams } })
  for (const sample of samples) await saved.exec(readSample(sample))
  await saved.close()

  const server = await startTestServer({ dataDir })
  t.after(server.stop)
  return server
}

const byKey = entries => new Map(entries.map(entry => [recordKey(entry), entry]))

/** Version 1.1's database and backup were saved together, and hold all that its sample phone had synced. */
export async function assertHoldsSecondRelease (server) {
  const ana = asMember(await server.signIn('ana'))
  const { store, sync } = await openTestPhone(server, ana)
  await sync()
  const synced = entriesIn(readSampleRows('phonePage-1.1.tsv')).filter(entry => !entry.unsent)
  assert.deepEqual(byKey(store.contents().entries), byKey(synced))
  assert.deepEqual(readActiveMembership(store).members.map(({ name }) => name), ['Nanay', 'Tatay'])

  const held = await asMember(await server.signIn('seller')).get('/replies/offer')
  assert.deepEqual([held.heldFor, (await ana.get('/threads/question')).replyCount], ['offer', 0])
  await (await signInModerator(server)).resolve(replyTarget(held), 'dismissed')
  assert.equal((await ana.get('/threads/question')).replyCount, 1)
}
