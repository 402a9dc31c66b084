import assert from 'node:assert/strict'
import { readFileSync } from 'node:fs'
import { join } from 'node:path'
import { test } from 'node:test'
import { gunzipSync } from 'node:zlib'
import { rowOf, run, sql } from '../../src/backend/db/statements.js'
import { restoreBackup, writeBackup } from '../../src/backend/services/backups.js'
import { testBackups } from '../support/backupTests.js'
import { scratchFolder } from '../support/scratch.js'
import { startTestServer } from '../support/server.js'

testBackups(() => ({ DATA_DIR: scratchFolder() }))

test('large rows are backed up in small batches, and come back whole', async t => {
  const server = await startTestServer()
  t.after(server.stop)
  const { user } = await server.signIn('ana')
  await run(server.db, sql`
    insert into records (user_id, collection, id, position, updated_at, write_id, deleted, data)
    select ${user.id}, 'drafts', n, n, '', '', false, repeat('x', 197000) from generate_series(1, 60) n`)
  const file = join(scratchFolder(), 'ahon.backup.gz')
  await writeBackup(server.db, file)

  const lines = gunzipSync(readFileSync(file)).toString().split('\n')
  assert.ok(lines.every(line => line.length < 500_000))
  await restoreBackup(server.db, file)
  assert.deepEqual(await rowOf(server.db, sql`select sum(length(data))::int as length from records`), { length: 60 * 197_000 })
})
