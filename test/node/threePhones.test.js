import assert from 'node:assert/strict'
import { after, test } from 'node:test'
import fc from 'fast-check'
import { recordKey } from '../../src/shared/records/merge.js'
import { openTestPhones, syncAll } from '../support/phone.js'
import { debtRecord, paymentRecord, pullAll } from '../support/records.js'
import { startTestServer } from '../support/server.js'

const DAY_MS = 86_400_000
const COLLECTIONS_USED = ['debts', 'payments', 'drafts']

const server = await startTestServer()
after(server.stop)

const pick = (entities, number) => entities[number % entities.length]

/** What a borrower or a bad day can do to one phone. `log` notes each payment made and each record deleted. */
const STEPS = {
  addDebt: (phone, { mark }) => phone.save(debtRecord(`debt-${mark}`)),
  editDebt (phone, { number, mark }) {
    const debt = pick(phone.store.list('debts'), number)
    if (debt) phone.save({ collection: 'debts', id: debt.id, data: { minPayment: mark } })
  },
  pay (phone, { number, mark, log }) {
    const debt = pick(phone.store.list('debts'), number)
    if (!debt) return
    phone.save(paymentRecord(`payment-${mark}`, debt.id))
    log.payments.push({ id: `payment-${mark}`, debtId: debt.id })
  },
  writeDraft: (phone, { number, mark }) =>
    phone.save({ collection: 'drafts', id: `draft-${number % 2}`, data: { templateKey: 'dispute', title: `${mark}`, body: '' } }),
  delete (phone, { number, log }) {
    const collection = pick(COLLECTIONS_USED, number)
    const entity = pick(phone.store.list(collection), number >> 2)
    if (!entity) return {}
    log.deletedIds.add(entity.id)
    return phone.store.commit([{ collection, id: entity.id, deleted: true }])
  },
  deleteAndUndo: (phone, step) => STEPS.delete(phone, step).undo?.(),
  sync: phone => phone.sync(),
  syncInSmallPages: phone => phone.sync({ pageSize: 2 }),
  loseAnswer: phone => phone.syncLosingAnswer(),
  editDuringPush: (phone, step) => phone.sync({ afterAnswer: method => method === 'post' && STEPS.editDebt(phone, step) }),
  async closeMidSync (phone, { number }) {
    phone.disk.writesLeft = number % 4
    await phone.sync()
    await phone.restart()
    phone.disk.writesLeft = Infinity
  },
  restart: phone => phone.restart()
}

const clockErrors = fc.array(fc.constantFrom(0, 120_000, -120_000, 1100 * DAY_MS, -1100 * DAY_MS), { minLength: 3, maxLength: 3 })
const steps = fc.array(
  fc.tuple(fc.nat(2), fc.constantFrom('pay', 'pay', 'addDebt', 'sync', ...Object.keys(STEPS)), fc.nat(99)),
  { minLength: 20, maxLength: 45 }
)

const byKey = records => Object.fromEntries(records.map(record => [recordKey(record), { ...record.data, id: record.id, updatedAt: record.updatedAt }]))
const heldBy = ({ store }) => Object.fromEntries(COLLECTIONS_USED.flatMap(collection =>
  store.list(collection).map(entity => [recordKey({ collection, id: entity.id }), entity])))

test('three phones with wrong clocks, lost answers, deletes and restarts converge and lose no payment', () => fc.assert(
  fc.asyncProperty(clockErrors, steps, async (errors, plan) => {
    const phones = await openTestPhones(server, ...errors.map(clockErrorMs => ({ clockErrorMs })))
    const log = { payments: [], deletedIds: new Set() }
    for (const [mark, [which, name, number]] of plan.entries()) {
      await STEPS[name](phones[which], { number, mark, log })
      await phones[which].store.flush()
    }
    await syncAll(phones)

    const onServer = byKey((await pullAll(phones.member)).records.filter(({ deleted }) => !deleted))
    for (const phone of phones) {
      assert.deepEqual(heldBy(phone), onServer)
      await phone.restart()
      assert.deepEqual(heldBy(phone), onServer)
      assert.deepEqual(phone.store.status.get(), { waiting: 0, parked: 0, storageRefused: false })
    }
    for (const { id, debtId } of log.payments) {
      const wasDeleted = log.deletedIds.has(id) || log.deletedIds.has(debtId)
      assert.equal(`payments/${id}` in onServer, !wasDeleted, id)
    }
  }),
  { seed: 20270106, numRuns: 25 }
))
