import assert from 'node:assert/strict'
import { test } from 'node:test'
import { setTimeout as sleep } from 'node:timers/promises'
import { sql } from 'drizzle-orm'
import { openDatabase } from '../../src/backend/db/database.js'
import { assertNothingLost, assertSurvivesKills, keepWriting } from '../support/crashes.js'
import { createTestDatabase, startPostgres } from '../support/postgres.js'
import { pullAll } from '../support/records.js'
import { spawnServer } from '../support/server.js'

const PUBLIC_MODE = { GOOGLE_CLIENT_IDS: 'web-id', TOKEN_SECRET: 's'.repeat(32), HOST: '127.0.0.1' }

async function spawnFor (t, options) {
  const server = await spawnServer(options)
  t.after(server.kill)
  return server
}

test('kill -9 during writes loses nothing that was acknowledged', async () => {
  await assertSurvivesKills({ DATABASE_URL: await createTestDatabase() })
})

test('processes that start together share one database, and a reader beside their writers misses nothing', async t => {
  const env = { DATABASE_URL: await createTestDatabase() }
  const servers = await Promise.all([1, 2, 3].map(() => spawnFor(t, { env })))
  const [reader, ...phones] = await Promise.all(servers.map(server => server.signIn('ana')))
  const writings = phones.map(phone => keepWriting(phone))

  const seen = []
  let cursor
  async function readOn () {
    const pulled = await pullAll(reader, cursor)
    seen.push(...pulled.records.map(record => record.id))
    cursor = pulled.cursor
  }
  while (seen.length < 4000) await readOn()
  const acknowledged = (await Promise.all(writings.map(writing => writing.stop()))).flat()
  await readOn()
  assert.deepEqual(seen.sort(), acknowledged.sort())
})

test('the server outlives crashes of PostgreSQL, and logs nothing that a user sent', { timeout: 120_000 }, async t => {
  const postgres = await startPostgres()
  t.after(postgres.stop)
  const server = await spawnFor(t, { env: { DATABASE_URL: postgres.url } })
  const member = await server.signIn('ana')
  const writing = keepWriting(member, 12)
  t.after(writing.stop)

  for (let crashes = 0; crashes < 3; crashes++) {
    await writing.untilMorePushes(10)
    await postgres.crash()
    assert.equal((await member.call('GET', '/sync')).status, 500, 'an outage does not end the sign-in')
    await postgres.start()
  }
  await writing.untilMorePushes(10)
  await assertNothingLost(member, await writing.stop())

  const { exitCode, output } = await server.stop()
  assert.equal(exitCode, 0)
  assert.match(output, /A request failed/)
  for (const secret of [member.token, member.user.id, 'paidOn']) assert.ok(!output.includes(secret))
})

test('a transaction that cannot begin gives its connection back', async () => {
  const { db, close } = await openDatabase({ databaseUrl: await createTestDatabase() })
  await assert.rejects(db.transaction(tx => tx.execute(sql`select 1`), { isolationLevel: 'unheard of' }))
  assert.equal(db.$client.idleCount, db.$client.totalCount)
  await close()
})

test('a database that is missing or read-only gets a plain message', async () => {
  const url = await createTestDatabase()
  await assert.rejects(spawnServer({ env: { DATABASE_URL: `${url}_missing` } }), { message: /^Cannot use .* does not exist\n$/ })
  const readOnly = `${url}?options=-c%20default_transaction_read_only%3Don`
  await assert.rejects(spawnServer({ env: { DATABASE_URL: readOnly } }), { message: /^Cannot set up the tables .* read-only transaction\n$/ })
})

test('public mode logs no query string, and local mode refuses its database', async t => {
  const DATABASE_URL = await createTestDatabase()
  const server = await spawnFor(t, { env: { ...PUBLIC_MODE, DATABASE_URL }, args: ['--public'] })
  await server.call('GET', '/lenders?q=a-private-search')
  while (!server.output().includes('401')) await sleep(10)
  assert.doesNotMatch(server.output(), /a-private-search/)
  await assert.rejects(spawnServer({ env: { DATABASE_URL } }), { message: /^This database belongs to public mode/ })
})
