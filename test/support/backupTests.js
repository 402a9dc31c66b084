import assert from 'node:assert/strict'
import { readFileSync, statSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { test } from 'node:test'
import { debtRecord, paymentRecord, pullAll, push } from './records.js'
import { scratchFolder } from './scratch.js'
import { callerAt, runNode, spawnServer } from './server.js'

const admin = (env, ...args) => runNode('src/backend/commands/index.js', args, env).ended
const idsOf = ({ records }) => records.map(record => record.id).sort()

/** Runs `use` against a server on that database, and stops the server again. */
async function withServer (env, use) {
  const server = await spawnServer({ env })
  try {
    return await use(server, member => ({ call: callerAt(server.url, member.token) }))
  } finally {
    await server.stop()
  }
}

/** The admin commands, on either database. `newDatabase()` gives the settings that name an empty one. */
export function testBackups (newDatabase) {
  test('a restored older backup loses nothing that a phone still holds', async t => {
    const env = await newDatabase()
    const file = join(scratchFolder(), 'ahon.backup.gz')
    const debt = debtRecord('debt', { lenderName: 'Niño "\\ \0 \n 🙂' })
    const payments = Array.from({ length: 500 }, (_, index) => paymentRecord(`payment-${index}`, 'debt'))
    const late = paymentRecord('late', 'debt')

    const ana = await withServer(env, async server => {
      const member = await server.signIn('ana')
      await server.signIn('leaver')
      await push(member, debt)
      await push(member, ...payments)
      return member
    })
    assert.equal((await admin(env, 'backup', file)).exitCode, 0)
    assert.equal(statSync(file).mode & 0o077, 0, 'only its owner can read it')

    const { before, newcomer } = await withServer(env, async (server, as) => {
      await push(as(ana), late)
      await (await server.signIn('leaver')).call('POST', '/account/deletion')
      return { before: await pullAll(as(ana)), newcomer: await server.signIn('newcomer') }
    })

    await t.test('neither command overwrites unasked, and a cut-off file changes nothing', async () => {
      assert.match((await admin(env, 'backup', file)).output, /already exists/)
      assert.match((await admin(env, 'restore', file)).output, /Add --replace/)
      assert.match((await admin(env, 'restore', `${file}.missing`, '--replace')).output, /Cannot read/)
      writeFileSync(`${file}.cut`, readFileSync(file).subarray(0, -200))
      assert.match((await admin(env, 'restore', `${file}.cut`, '--replace')).output, /damaged/)
      await withServer(env, async (server, as) => assert.deepEqual(idsOf(await pullAll(as(ana))), idsOf(before)))
    })

    assert.equal((await admin(env, 'restore', file, '--replace')).exitCode, 0)
    await withServer(env, async (server, as) => {
      const after = await pullAll(as(ana), before.cursor)
      assert.notEqual(after.epoch, before.epoch)
      assert.deepEqual(after.records, [debt, ...payments])
      await push(as(ana), debt, late)
      assert.deepEqual(idsOf(await pullAll(as(ana))), idsOf(before))

      const [{ outcome }] = await push(as(newcomer), debt)
      assert.equal(outcome, 'saved', 'an account made after the backup reopens')
      assert.equal((await server.signIn('newcomer')).user.id, newcomer.user.id)
      assert.ok((await server.signIn('leaver')).user.deletionRequestedAt, 'a request to be erased survives')
    })

    await t.test('it also loads into an empty database', async () => {
      const empty = await newDatabase()
      assert.equal((await admin(empty, 'restore', file)).exitCode, 0)
      await withServer(empty, async (server, as) => assert.equal((await pullAll(as(ana))).records.length, 501))
    })
  })
}
