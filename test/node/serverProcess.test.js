import assert from 'node:assert/strict'
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { test } from 'node:test'
import { assertSurvivesKills } from '../support/crashes.js'
import { scratchFolder } from '../support/scratch.js'
import { callerAt, runNode, spawnServer, startTestServer } from '../support/server.js'

const DATA_DIR = scratchFolder()

test('a first start that was cut short is begun again', async () => {
  mkdirSync(join(DATA_DIR, 'database'))
  writeFileSync(join(DATA_DIR, 'database', 'PG_VERSION'), '')
  writeFileSync(join(DATA_DIR, 'database-unfinished'), '')
  const server = await spawnServer({ env: { DATA_DIR } })
  assert.equal((await server.call('GET', '/health')).status, 200)
  await server.stop()
})

test('a second process on the same folder is refused, and the link and sign-ins outlast a kill', async t => {
  const first = await spawnServer({ env: { DATA_DIR } })
  t.after(first.kill)
  const { token } = await first.signIn('ben')
  await assert.rejects(spawnServer({ env: { DATA_DIR } }), { message: /^Another Ahon process is already using .*folder\.\n$/ })

  await first.kill()
  const second = await spawnServer({ env: { DATA_DIR } })
  t.after(second.stop)
  assert.equal(second.code, first.code)
  assert.equal((await callerAt(second.url, token)('GET', '/account')).status, 200)
})

test('kill -9 during writes loses nothing that was acknowledged', () => assertSurvivesKills({ DATA_DIR }))

test('a bad setting or a port in use gets a plain message', async t => {
  const refusal = (env, message) => assert.rejects(spawnServer({ env: { DATA_DIR, ...env } }), { message })
  await refusal({ PORT: 'eighty' }, /^PORT must be a number.*\n$/)
  await refusal({ HOST: '0.0.0.0' }, /^Local mode serves this machine only.*\n$/)

  await assert.rejects(startTestServer({ dataDir: DATA_DIR, trustProxy: 'true' }), /TRUST_PROXY must be/)

  const other = await startTestServer()
  t.after(other.stop)
  await refusal({ PORT: String(other.port) }, /^Port \d+ is already in use.*\n$/)
})

test('public mode refuses a database of local mode', () =>
  assert.rejects(startTestServer({ dataDir: DATA_DIR, mode: 'public' }), /belongs to local mode/))

test('a damaged database gets a plain message, and is left as it is', async () => {
  const folder = scratchFolder()
  mkdirSync(join(folder, 'database'))
  writeFileSync(join(folder, 'database', 'PG_VERSION'), 'garbled')
  await assert.rejects(spawnServer({ env: { DATA_DIR: folder } }), { message: /^Cannot open the database in .*backup\.\n$/ })
  assert.equal(readFileSync(join(folder, 'database', 'PG_VERSION'), 'utf8'), 'garbled')
})

test('a mistyped command, or an option that npm kept for itself, does nothing', async () => {
  const admin = async (args, env) => (await runNode('src/backend/commands/index.js', args, { DATA_DIR, ...env }).ended).output
  assert.match((await runNode('scripts/start.js', ['backup', 'file.gz'], { DATA_DIR }).ended).output, /^Usage:/)
  assert.match(await admin(['import-lenders', 'list.csv', '--dryrun']), /^Cannot use --dryrun/)
  assert.match(await admin(['import-lenders', 'list.csv'], { npm_config_dry_run: 'true' }), /^npm kept --dry-run/)
})
