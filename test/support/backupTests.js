import assert from 'node:assert/strict'
import { readFileSync, statSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { test } from 'node:test'
import { gunzipSync, gzipSync } from 'node:zlib'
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
      await (await server.signIn('stayer')).call('POST', '/account/deletion')
      await push(member, debt)
      await push(member, ...payments)
      return member
    })
    assert.equal((await admin(env, 'backup', file)).exitCode, 0)
    assert.equal(statSync(file).mode & 0o077, 0, 'only its owner can read it')
    const unpacked = gunzipSync(readFileSync(file)).toString()

    const { before, newcomer, visitor } = await withServer(env, async (server, as) => {
      await push(as(ana), late)
      await (await server.signIn('leaver')).call('POST', '/account/deletion')
      await (await server.signIn('stayer')).call('DELETE', '/account/deletion')
      const visitor = await server.signIn('visitor')
      await visitor.call('POST', '/account/deletion')
      return { before: await pullAll(as(ana)), newcomer: await server.signIn('newcomer'), visitor }
    })

    await t.test('neither command overwrites unasked, and a damaged file changes nothing', async () => {
      assert.match((await admin(env, 'backup', file)).output, /already exists/)
      assert.match((await admin(env, 'restore', file)).output, /Add --replace/)
      assert.match((await admin(env, 'restore', `${file}.missing`, '--replace')).output, /Cannot read/)
      assert.match((await admin(env, 'restore', file, '--replace', '--dry-run')).output, /Cannot use --dry-run/)
      for (const [content, message] of [
        [readFileSync(file).subarray(0, -200), /damaged/],
        [gzipSync(unpacked.replace('"table":"records"', '"table":"other"')), /damaged/],
        [gzipSync(unpacked.replace(/^{"table":"users".*$/m, '')), /damaged/],
        [unpacked, /not a gzip file/]
      ]) {
        writeFileSync(`${file}.bad`, content)
        assert.match((await admin(env, 'restore', `${file}.bad`, '--replace')).output, message)
      }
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
      assert.equal((await server.signIn('stayer')).user.deletionRequestedAt, null, 'so does its cancelling')
      assert.equal((await as(visitor).call('GET', '/account')).status, 401, 'an ended sign-in does not reopen a new account')
      assert.ok((await server.signIn('visitor')).user.deletionRequestedAt)
    })

    await t.test('it also loads into an empty database, even with its last line break lost', async () => {
      const empty = await newDatabase()
      writeFileSync(`${file}.repacked`, gzipSync(unpacked.trim()))
      assert.equal((await admin(empty, 'restore', `${file}.repacked`)).exitCode, 0)
      await withServer(empty, async (server, as) => assert.equal((await pullAll(as(ana))).records.length, 501))
    })
  })
}
