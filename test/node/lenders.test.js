import assert from 'node:assert/strict'
import { writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { after, before, test } from 'node:test'
import { importLendersCommand } from '../../src/backend/commands/importLenders.js'
import { run, sql } from '../../src/backend/db/statements.js'
import { STARTING_ENTRIES } from '../../src/backend/services/lenders/startingEntries.js'
import { lenderEntrySchema, warningOf } from '../../src/shared/lenders/entry.js'
import { findProblems } from '../../src/shared/records/fields.js'
import { idsOf, newMember, readOn, signInModerator } from '../support/forum.js'
import { scratchFolder } from '../support/scratch.js'
import { startTestServer } from '../support/server.js'

let server, moderator
async function start (options) {
  server = await startTestServer(options)
  moderator = await signInModerator(server)
}
before(() => start())
after(() => server.stop())

const search = q => moderator.get('/lenders', { q })
const namesFor = async q => (await search(q)).items.map(entry => entry.name)
const entryFor = async q => (await search(q)).items[0]

async function importCsv (t, content, ...flags) {
  const file = join(scratchFolder(), 'lenders.csv')
  writeFileSync(file, content)
  const log = t.mock.method(console, 'log', () => {})
  await importLendersCommand.run({ db: server.db, args: [file], flags: new Set(flags) }).finally(() => log.mock.restore())
  return log.mock.calls.map(call => call.arguments[0]).join('\n')
}

test('each starting entry is valid, with a dated fact and its link', async () => {
  for (const entry of STARTING_ENTRIES) {
    assert.equal(findProblems(lenderEntrySchema, entry), null)
    assert.match(entry.registrationNote + entry.redFlags, /20\d\d|undated/)
    assert.ok(entry.links.length > 0)
  }
  assert.equal(new Set((await readOn(moderator, '/lenders')).map(entry => entry.id)).size, 39)
})

test('a name or alias is found whatever its case or spacing, and punctuation finds nothing', async () => {
  for (const q of ['UnaCash', ' una  CASH ', 'digido finance corporation', 'Una-Pay']) {
    assert.deepEqual((await search(q)).items.map(({ name, exact }) => [name, exact]), [['Digido Finance Corp.', true]], q)
  }
  assert.deepEqual((await search('konek')).items.map(({ name, exact }) => [name, exact]), [['Cash Konek', false]])
  for (const q of ['%', '_', '...', 'Walang Ganito']) assert.deepEqual(await search(q), { items: [], nextCursor: null, similar: [] }, q)
})

test('words such as "app" and "loan" do not spoil a search', async () => {
  for (const q of ['Digido loan app', 'legit ba ang Digido', 'digido online lending']) assert.deepEqual(await namesFor(q), ['Digido Finance Corp.'], q)
  assert.deepEqual(await namesFor('Pera Loan app'), ['Pera Loan: Fast Cash PH', 'Peso Cow-Mabilis Pera Loan'])
})

test('a lender that people use, with no act against it, does not read as a warning', async () => {
  for (const q of ['Home Credit', 'GLoan', 'SPayLater', 'tala', 'Mocasa', 'Maya Credit']) assert.equal(warningOf(await entryFor(q)), 'none', q)
  assert.equal(warningOf(await entryFor('Moca Moca')), 'high')
  assert.match((await entryFor('JuanHand')).redFlags[0], /lifted.*dismissed/)
})

test('an entry with another’s name among its own, or checked in the future, is refused', async () => {
  assert.equal(await moderator.statusOf('POST', '/lenders', { name: 'Bago Lending', aliases: ['una cash'] }), 409)
  assert.equal(await moderator.statusOf('POST', '/lenders', { name: 'UnaPay' }), 409)
  assert.equal(await moderator.statusOf('POST', '/lenders', { name: 'Bago Lending', checkedOn: '2099-01-01' }), 400)
})

test('a near match gives a similar name and none of its warnings', async () => {
  const { id } = await entryFor('Cash Konek')
  const { items, similar } = await search('Cash Konect')
  assert.deepEqual([items, similar[0]], [[], { id, name: 'Cash Konek' }])
})

test('a thread can name an entry, and outlives it', async () => {
  const member = await newMember(server)
  const entry = await moderator.ok('POST', '/lenders', { name: '<b>A&B</b>', links: ['https://example.com/a'] })
  const thread = await member.ask({ lenderEntryId: entry.id })
  await member.ask()
  assert.equal(thread.lenderName, '<b>A&B</b>')
  assert.deepEqual(idsOf(await member.get('/threads', { lenderEntryId: entry.id })), [thread.id])
  assert.equal(await moderator.statusOf('POST', '/lenders', { name: 'b a b b' }), 409)
  assert.equal(await moderator.statusOf('POST', '/lenders', { name: 'Iba', links: ['javascript:alert(1)'] }), 400)

  await moderator.ok('DELETE', `/lenders/${entry.id}`)
  assert.equal((await member.get(`/threads/${thread.id}`)).lenderEntryId, null)
  assert.equal(await member.statusOf('POST', '/threads', { category: 'ask', title: 'Tanong', body: '', lenderEntryId: entry.id }), 400)
  assert.deepEqual((await moderator.get('/moderation/actions')).items.map(({ action }) => action), ['remove_lender', 'add_lender'])
})

test('an import says what it changes, can be run twice, and never overrules a warning or a moderator', async t => {
  const csv = 'Company Name,SEC Registration No.,App Names\nAlpha Lending Inc.,CS1,AlphaCash; Alpha Pay\nBeta Corp,CS2,\nDigido Finance Corporation,CS3,\n'
  assert.match(await importCsv(t, csv, '--dry-run'), /Add +Alpha Lending Inc\.[^]*Keep +Digido[^]*Nothing was saved/)
  assert.deepEqual(await namesFor('alphacash'), [])
  assert.match(await importCsv(t, csv), /2 added, 0 changed/)
  assert.equal((await entryFor('alphapay')).registrationStatus, 'unknown')
  assert.match(await importCsv(t, csv), /0 added, 0 changed, 2 already up to date, 1 kept/)

  await moderator.ok('PUT', `/lenders/${(await entryFor('beta')).id}`, { name: 'Beta Renamed', signal: 'high' })
  assert.match(await importCsv(t, csv, '--status=registered'), /Change +Alpha.*\s+registrationStatus: registered[^]*0 added, 1 changed/)
  assert.deepEqual([await namesFor('beta'), (await entryFor('digido')).registrationStatus], [['Beta Renamed'], 'revoked'])
  await assert.rejects(importCsv(t, Buffer.from('Name\nPi\xf1a', 'latin1')), /not UTF-8/)
})

test('a restart adds the starting entries that a server lacks, and keeps a moderator\'s edit or removal', async () => {
  await run(server.db, sql`delete from lenders where name like 'CIMB%'`)
  assert.deepEqual(await namesFor('CIMB'), [])
  await moderator.ok('PUT', `/lenders/${(await entryFor('PesoBee')).id}`, { name: 'Peso Bee App', signal: 'caution' })
  await moderator.ok('DELETE', `/lenders/${(await entryFor('SkyMart')).id}`)
  await server.stop()
  await start({ dataDir: server.dataDir })
  assert.deepEqual((await search('pesobee')).items.map(({ name, signal }) => [name, signal]), [['Peso Bee App', 'caution']])
  assert.deepEqual(await namesFor('SkyMart'), [])
  assert.deepEqual(await namesFor('CIMB'), ['CIMB Bank Philippines Inc.'])
})
