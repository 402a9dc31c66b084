import assert from 'node:assert/strict'
import { test } from 'node:test'
import { openDebt, pesos, savePlan } from '../../../test/support/debtBook.js'
import { compareWithPlan, planLine } from './plan.js'

const compare = (plan, ...books) => compareWithPlan(plan, books.map(book => book.debt), books[0].debt.today)
const summary = ({ status, planned, actual }) => [status, planned, actual]

test('only due days that have passed count as planned', () => {
  const book = openDebt()
  const plan = savePlan([book])
  assert.deepEqual(summary(compare(plan, book.on('2027-01-20'))), ['notDueYet', 0, 0])
  assert.deepEqual(summary(compare(plan, book.on('2027-01-21'))), ['offTrack', pesos(1000), 0])
})

test('90% of the plan is on track, and a centavo less is off track', () => {
  const book = openDebt()
  const plan = savePlan([book], { extraMonthly: pesos(1000) })
  assert.equal(compare(plan, book.on('2027-01-21').pay({ amount: pesos(1799.99) })).status, 'offTrack')
  assert.equal(compare(plan, book.pay({ amount: 1 })).status, 'onTrack')
})

test('a saved schedule is frozen against new terms and charges', () => {
  const book = openDebt()
  const plan = savePlan([book])
  book.on('2027-03-01').edit({ minPayment: pesos(50) }).charge('penalty', pesos(5000))
  assert.equal(compare(plan, book).planned, pesos(2000))
  assert.equal(plan.projectedFreeDate, '2027-10-20')
})

test('a payment made before saving does not count, and one recorded late does', () => {
  const book = openDebt().on('2027-02-25').pay()
  const plan = savePlan([book])
  assert.deepEqual(summary(compare(plan, book.on('2027-02-26'))), ['offTrack', pesos(1000), 0])
  assert.deepEqual(summary(compare(plan, book.pay({ paidOn: '2027-02-20' }))), ['onTrack', pesos(1000), pesos(1000)])
})

test('a daily debt is judged day by day', () => {
  const book = openDebt({ borrowedOn: '2027-01-06', minPayment: pesos(3000), schedule: { every: 'day', amount: pesos(100) } })
  assert.equal(compare(savePlan([book]), book.on('2027-01-10')).planned, pesos(300))
})

test('a debt that is gone counts on neither side, and a new one is named as left out', () => {
  const [kept, gone, added] = ['kept', 'gone', 'added'].map(id => openDebt({ id }))
  const plan = savePlan([kept, gone])
  const comparison = compare(plan, kept.on('2027-01-21').pay(), added)
  assert.deepEqual([...summary(comparison), comparison.dropped, comparison.leftOut], ['onTrack', pesos(1000), pesos(1000), 1, [added.debt]])
  assert.equal(compare(plan, added), null)
})

test('a plan whose debts are paid is finished, even for less than was planned', () => {
  const book = openDebt({ monthlyRatePct: '5' })
  const plan = savePlan([book])
  assert.equal(compare(plan, book.pay({ amount: pesos(10_000) }).on('2029-01-01')).status, 'done')
})

test('the chart holds running totals by month, and only the plan runs on ahead', () => {
  const book = openDebt({ originalAmount: pesos(3000) })
  const plan = savePlan([book])
  const points = planLine(compare(plan, book.on('2027-01-20').pay({ amount: pesos(700) }).on('2027-02-10')), '2027-02-10')
  assert.deepEqual(points.map(({ day, planned, actual }) => [day, planned, actual]), [
    ['2027-01-06', 0, 0], ['2027-01-31', pesos(1000), pesos(700)], ['2027-02-10', pesos(1000), pesos(700)],
    ['2027-02-28', pesos(2000), null], ['2027-03-31', pesos(3000), null]
  ])
})

test("paying for a tab's later purchases does not hide a missed payment", () => {
  const card = openDebt({ id: 'card' })
  const tab = openDebt({ id: 'tab', originalAmount: pesos(850), minPayment: 0, dueDay: 15, schedule: { every: 'halfMonth', secondDay: 30, inFull: true } })
  const plan = savePlan([card, tab])
  tab.on('2027-01-15').pay().on('2027-01-16').charge('purchase', pesos(1200)).on('2027-01-30').pay()
  assert.deepEqual(summary(compare(plan, card.on('2027-01-31'), tab)), ['offTrack', pesos(1850), pesos(850)])
})

test('a one-off loan settled at a discount leaves the plan on track', () => {
  const card = openDebt({ id: 'card' })
  const app = openDebt({ id: 'app', minPayment: 0, schedule: { every: 'once', dueOn: '2027-01-15' } })
  const plan = savePlan([card, app])
  app.on('2027-01-15').charge('discount', pesos(3000)).pay()
  assert.deepEqual(summary(compare(plan, card.on('2027-01-21').pay(), app)), ['onTrack', pesos(8000), pesos(8000)])
})
