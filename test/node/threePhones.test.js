import assert from 'node:assert/strict'
import { after, test } from 'node:test'
import fc from 'fast-check'
import { MAX_CLOCK_LEAD_MS } from '../../src/shared/records/limits.js'
import { recordKey } from '../../src/shared/records/merge.js'
import { versionOf } from '../../src/shared/records/versions.js'
import { openTestPhones, syncAll } from '../support/phone.js'
import { preparePowerCut } from '../support/powerCut.js'
import { debtRecord, paymentRecord, pullAll } from '../support/records.js'
import { startTestServer } from '../support/server.js'
import { SYNCS_AND_MISHAPS, pick } from '../support/syncMishaps.js'

const DAY_MS = 86_400_000
const COLLECTIONS_USED = ['debts', 'payments', 'drafts', 'profile']
const LETTER = { collection: 'drafts', id: 'letter', data: { templateKey: 'dispute', title: 'Letter', body: 'Dear' } }

const server = await startTestServer()
after(server.stop)

function setField ({ store }, log, { collection, id }, field, value) {
  const replaced = store.get(collection, id)?.[field]
  store.commit([{ collection, id, data: { [field]: value } }])
  const written = store.outbox.unsent().find(record => record.id === id)
  const isAhead = Date.parse(written.updatedAt) > Date.now() + MAX_CLOCK_LEAD_MS
  log.writes.push({ key: recordKey(written), field, value, replaced, version: versionOf(written), isAhead })
}

function deleteSomething ({ store }, number) {
  const collection = pick(['debts', 'payments', 'drafts'], number)
  const entity = pick(store.list(collection).filter(({ id }) => !id.startsWith(LETTER.id)), number >> 2)
  return entity && { id: entity.id, ...store.commit([{ collection, id: entity.id, deleted: true }]) }
}

/** What a borrower or a bad day can do to one phone. `mark` is different at every step. */
const STEPS = {
  addDebt: (phone, { mark }) => phone.save(debtRecord(`debt-${mark}`)),
  editDebt (phone, { number, mark, log }) {
    const debt = pick(phone.store.list('debts'), number >> 2)
    const [field, value] = pick([['minPayment', mark + 1], ['lenderName', `${mark}`], ['amountReceived', mark + 1]], number)
    if (debt) setField(phone, log, { collection: 'debts', id: debt.id }, field, value)
  },
  editProfile: (phone, { number, mark, log }) =>
    setField(phone, log, { collection: 'profile', id: 'me' }, pick(['fullName', 'address', 'contact'], number), `${mark}`),
  editLetter: (phone, { number, mark, log }) => setField(phone, log, LETTER, pick(['body', 'body', 'title'], number), `${mark}`),
  pay (phone, { number, mark, log }) {
    const debt = pick(phone.store.list('debts'), number)
    if (!debt) return
    phone.save(paymentRecord(`payment-${mark}`, debt.id))
    log.payments.push({ id: `payment-${mark}`, debtId: debt.id })
  },
  writeDraft: (phone, { number, mark }) =>
    phone.save({ ...LETTER, id: `draft-${number % 2}`, data: { ...LETTER.data, title: `${mark}` } }),
  delete: (phone, { number, log }) => log.deletedIds.add(deleteSomething(phone, number)?.id),
  deleteAndUndo: (phone, { number }) => deleteSomething(phone, number)?.undo(),
  async deleteSyncAndUndo (phone, { number }) {
    const deletion = deleteSomething(phone, number)
    await phone.sync({ whileUndoable: true })
    deletion?.undo()
  },
  ...SYNCS_AND_MISHAPS,
  editDuringPush: (phone, step) => phone.sync({ afterAnswer: method => method === 'post' && step.editOnce?.() }),
  serverReachesDisk: async (_, { log, member }) => log.powerCuts.push(await preparePowerCut(server, member)),
  powerCut: (_, { log }) => log.powerCuts.at(-1)()
}

const OFTEN = ['pay', 'addDebt', 'editDebt', 'editDebt', 'editLetter', 'editProfile', 'sync', 'sync', 'sync']
const clockErrors = fc.array(fc.constantFrom(0, 0, 120_000, -120_000, 1100 * DAY_MS, -1100 * DAY_MS), { minLength: 3, maxLength: 3 })
const steps = fc.array(fc.tuple(fc.nat(2), fc.constantFrom(...OFTEN, ...Object.keys(STEPS)), fc.nat(99)), { minLength: 30, maxLength: 60 })

const byKey = records => Object.fromEntries(records.map(record =>
  [recordKey(record), { ...record.data, id: record.id, updatedAt: record.updatedAt }]))
const heldBy = ({ store }) => Object.fromEntries(COLLECTIONS_USED.flatMap(collection =>
  store.list(collection).map(entity => [recordKey({ collection, id: entity.id }), entity])))

/** Phones that share a debt and a letter. They then forget the server's time, so that wrong clocks count. */
async function startPhones (errors) {
  const phones = await openTestPhones(server, ...errors.map(clockErrorMs => ({ clockErrorMs })))
  await phones[0].sync()
  phones[0].store.commit([debtRecord('debt'), LETTER])
  await syncAll(phones)
  for (const { store } of phones) store.setValue('sync.clockOffset', undefined)
  return phones
}

function assertLatestWritesStand (writes, onServer) {
  for (const { key, field } of writes.filter(({ key }) => key in onServer)) {
    const rivals = writes.filter(write => write.key === key && write.field === field)
    const latest = rivals.reduce((left, right) => (right.version > left.version ? right : left))
    // A write from the future takes its place in the order only when it reaches the server.
    const allowed = rivals.some(write => write.isAhead) ? rivals : [latest]
    assert.ok(allowed.some(({ value }) => value === onServer[key][field]), `${key} ${field}`)
  }
}

function assertNoTextLost (writes, onServer) {
  const texts = writes.filter(({ field }) => field === 'body')
  const kept = Object.values(onServer).map(({ body }) => body)
  for (const { value } of texts) assert.ok(kept.includes(value) || texts.some(({ replaced }) => replaced === value), `text ${value}`)
}

test('three phones converge and keep every change, through wrong clocks, bad answers, undo and power cuts', () => fc.assert(
  fc.asyncProperty(clockErrors, steps, async (errors, plan) => {
    const phones = await startPhones(errors)
    const { member } = phones
    const log = { payments: [], writes: [], deletedIds: new Set(), powerCuts: [await preparePowerCut(server, member)] }
    for (const [mark, [which, name, number]] of plan.entries()) {
      const step = { number, mark, log, member }
      step.editOnce = () => {
        step.editOnce = null
        STEPS.editDebt(phones[which], step)
      }
      await STEPS[name](phones[which], step)
      await phones[which].store.flush()
    }
    // The last phone may be the first to notice a power cut, and the others then have more to send.
    await syncAll(phones)
    await syncAll(phones)

    const onServer = byKey((await pullAll(member)).records.filter(({ deleted }) => !deleted))
    for (const phone of phones) {
      assert.deepEqual(heldBy(phone), onServer)
      await phone.restart()
      assert.deepEqual(heldBy(phone), onServer)
      assert.deepEqual(phone.store.status.get(), { waiting: 0, parked: 0, setAside: 0, storageRefused: false })
    }
    for (const { id, debtId } of log.payments) {
      const wasDeleted = log.deletedIds.has(id) || log.deletedIds.has(debtId)
      assert.equal(`payments/${id}` in onServer, !wasDeleted, id)
    }
    for (const { key } of log.writes) assert.equal(key in onServer, !log.deletedIds.has(key.split('/')[1]), key)
    assertLatestWritesStand(log.writes, onServer)
    assertNoTextLost(log.writes, onServer)
  }),
  { seed: Number(process.env.SEED ?? 20270106), numRuns: Number(process.env.RUNS ?? 25), endOnFailure: true }
))
