import assert from 'node:assert/strict'
import { readFileSync, statSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { test } from 'node:test'
import { gunzipSync, gzipSync } from 'node:zlib'
import { run, sql } from '../../src/backend/db/statements.js'
import { restoreBackup, writeBackup } from '../../src/backend/services/backups.js'
import { eraseDueAccounts } from '../../src/backend/services/erasure.js'
import { asMember, newMembers, replyTarget, signInModerator, threadTarget } from './forum.js'
import { debtRecord, paymentRecord, pullAll, push } from './records.js'
import { assertHoldsSecondRelease, samplePath } from './samples.js'
import { scratchFolder } from './scratch.js'
import { callerAt, runNode, spawnServer, startTestServer } from './server.js'

const FIRST_RELEASE_BACKUP = samplePath('backup-1.0.gz')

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
        [gzipSync(unpacked.replace(/"migrations":\d+/, '"migrations":9999')), /newer version/],
        [gzipSync(gunzipSync(readFileSync(FIRST_RELEASE_BACKUP)).toString().replace('"table":"users"', '"table":"other"')), /damaged/],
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

  test('a backup made by the first release restores, into an empty database and over one in use', async () => {
    const env = await newDatabase()
    assert.match((await admin(env, 'restore', FIRST_RELEASE_BACKUP)).output, /^Restored/)
    await withServer(env, async server => (await server.signIn('ana')).call('DELETE', '/threads/515aa3a9-dc21-4d55-9cbe-7d265c4f06b9'))
    assert.match((await admin(env, 'restore', FIRST_RELEASE_BACKUP, '--replace')).output, /^Restored/)

    await withServer(env, async server => {
      const [ana, carla, dan] = (await Promise.all(['ana', 'carla', 'dan'].map(server.signIn))).map(asMember)
      const { records } = await pullAll(ana)
      assert.deepEqual(records.map(({ id, deleted }) => [id, deleted]), [['store', false], ['first', false], ['mistake', true]])
      assert.equal(records[1].data.note, '₱500 kay Niño')
      assert.equal((await push(ana, paymentRecord('second', 'store')))[0].outcome, 'saved')
      assert.equal((await dan.get('/forum/profile')).suspension.reason, 'Advertising.')
      assert.deepEqual((await carla.get('/threads', { q: 'bayad' })).items, [], 'the thread deleted since stays deleted')
      assert.equal((await carla.reply(await carla.get('/threads/pinned'))).number, 2)
      await carla.ask()
    })
  })

  test('a backup made by version 1.1 restores whole', async () => {
    const env = await newDatabase()
    assert.match((await admin(env, 'restore', samplePath('backup-1.1.gz'))).output, /^Restored/)
    await withServer(env, assertHoldsSecondRelease)
  })

  test('a restore brings back nothing that was taken down or ended since the backup', async t => {
    const env = await newDatabase()
    const tokenSecret = 'a secret that only this test knows'
    const server = await startTestServer({ tokenSecret, databaseUrl: env.DATABASE_URL, ...(env.DATA_DIR && { dataDir: env.DATA_DIR }) })
    t.after(server.stop)
    const file = join(scratchFolder(), 'ahon.backup.gz')
    const moderator = await signInModerator(server)
    const [asker, scammer, dismissed, leaver] = await newMembers(server, 4)
    const setRole = isModerator => run(server.db, sql`update users set is_moderator = ${isModerator} where id = ${dismissed.user.id}`)
    const thread = await asker.ask()
    const [regretted, scam, kept] = [await asker.reply(thread, 'Si Ana Reyes ako'), await scammer.reply(thread), await leaver.reply(thread)]
    await asker.report(replyTarget(scam))
    await setRole(true)
    const [lender] = (await asker.get('/lenders', { q: 'digido' })).items
    const lentPhone = await server.signIn(asker.user.displayName)
    await writeBackup(server.db, file)

    await asker.ok('DELETE', `/replies/${regretted.id}`)
    await moderator.act('suspend', replyTarget(scam), { reason: 'Scam', hidePosts: true })
    await setRole(false)
    await moderator.ok('DELETE', `/lenders/${lender.id}`)
    await lentPhone.call('POST', '/auth/sign-out')
    await moderator.act('suspend', replyTarget(kept), { reason: 'Rude' })
    await run(server.db, sql`update users set deletion_requested_at = now() - interval '30 days' where id = ${leaver.user.id}`)
    await eraseDueAccounts(server.db, tokenSecret)
    const [newScammer, newVisitor] = await newMembers(server, 2)
    await moderator.act('suspend', threadTarget(await newScammer.ask()), { reason: 'Scam' })
    await newVisitor.ok('POST', '/auth/sign-out')
    await restoreBackup(server.db, file)

    assert.equal((await asker.get(`/threads/${thread.id}`)).replyCount, 1)
    assert.equal(await asker.statusOf('GET', `/replies/${regretted.id}`), 404)
    assert.equal(await asker.statusOf('GET', `/replies/${scam.id}`), 404)
    assert.equal(await asker.statusOf('GET', `/lenders/${lender.id}`), 404)
    assert.deepEqual((await moderator.get('/reports')).items, [])
    assert.equal((await scammer.get('/forum/profile')).suspension.reason, 'Scam')
    assert.ok((await newScammer.get('/forum/profile')).suspension)
    assert.equal((await dismissed.get('/account')).isModerator, false)
    for (const ended of [lentPhone, newVisitor, leaver]) assert.equal((await ended.call('GET', '/account')).status, 401)

    const returned = asMember(await server.signIn(leaver.user.displayName))
    assert.deepEqual(await returned.get(`/account/former/${leaver.user.id}`), { erased: true })
    assert.ok((await returned.get('/forum/profile')).suspension)
    assert.equal((await asker.get(`/replies/${kept.id}`)).author.pseudonym, 'deleted user')

    await moderator.act('restore', replyTarget(scam))
    await writeBackup(server.db, `${file}.later`)
    assert.doesNotMatch(gunzipSync(readFileSync(`${file}.later`)).toString(), /ana reyes/i)
  })
}
