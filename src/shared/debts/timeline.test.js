import assert from 'node:assert/strict'
import { test } from 'node:test'
import { openDebt, pesos, savePlan } from '../../../test/support/debtBook.js'
import { compareWithPlan } from '../roadmap/comparison.js'
import { balanceOn } from './debt.js'
import { pastDues } from './dues.js'
import { datedAheadLabel } from './labels.js'

const FROM_A_FAST_CLOCK = { paidOn: '2028-01-18', updatedAt: '2027-01-18T12:00:00.000Z' }

test('a payment dated ahead counts from the day it was stored, in the balance, the due, the chart and the plan', () => {
  const book = openDebt({ monthlyRatePct: '3' })
  const plan = savePlan([book])
  const { debt } = book.on('2027-01-18').pay(FROM_A_FAST_CLOCK).on('2027-02-21')
  const [payment] = debt.payments
  assert.deepEqual([debt.balance, balanceOn(debt, '2027-01-31')], [pesos(9579), pesos(9300)])
  assert.deepEqual([payment.onTime, pastDues(debt)[0].onTime], [true, true])
  assert.equal(compareWithPlan(plan, [debt], debt.today).actual, pesos(1000))
  assert.match(datedAheadLabel(payment), /^Dated Jan 18, 2028, which is still to come/)
})

test('a debt cleared by a payment dated ahead earns no more interest', () => {
  const { debt } = openDebt({ monthlyRatePct: '3' }).on('2027-01-18').pay({ ...FROM_A_FAST_CLOCK, amount: pesos(10_000) }).on('2027-06-01')
  assert.deepEqual([debt.status, debt.totals.charges], ['paid', 0])
  assert.ok(debt.paidOffOn < '2027-01-20')
})

test('on a phone whose own clock is behind, no entry is lost and none is later than today', () => {
  const { debt } = openDebt().match(pesos(9000), { day: '2027-01-10' }).charge('fee', pesos(50), { day: '2027-01-12' }).pay(FROM_A_FAST_CLOCK)
  assert.deepEqual([debt.balance, balanceOn(debt, debt.today)], [pesos(8050), pesos(8050)])
})

test('a payment from a time zone where it is already tomorrow keeps its date and counts at once', () => {
  const book = openDebt()
  const plan = savePlan([book])
  const { debt } = book.on('2027-01-18').pay({ paidOn: '2027-01-19' })
  const [payment] = debt.payments
  assert.deepEqual([payment.day, datedAheadLabel(payment), balanceOn(debt, debt.today)], ['2027-01-19', false, pesos(9000)])
  assert.equal(compareWithPlan(plan, [debt], debt.today).paidAhead, pesos(1000))
})
