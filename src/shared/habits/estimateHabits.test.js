import assert from 'node:assert/strict'
import { test } from 'node:test'
import { openDebt, pesos } from '../../../test/support/debtBook.js'
import { totalsOf } from '../budget/budget.js'
import { estimateHabits } from './estimateHabits.js'

function monthOf ({ income, expenses = 0 }) {
  return { ...totalsOf(income ? [{ category: 'income', amount: pesos(income) }] : [], pesos(expenses)), hasExpenses: expenses > 0 }
}

const estimate = facts =>
  estimateHabits({ debts: [], month: monthOf({}), dues: 0, arrears: 0, saved: 0, today: facts.debts?.[0].today ?? '2027-01-06', ...facts })
const factor = (code, facts) => estimate(facts).factors.find(factor => factor.code === code)

test('an empty account has no total, and five factors without data that score 0', () => {
  const { total, factors } = estimate({})
  assert.equal(total, null)
  assert.deepEqual(factors.map(({ points, facts }) => [points, facts]), Array(5).fill([0, undefined]))
})

test('on-time is dues met over dues passed, so late and missed ones both count against it', () => {
  const book = openDebt()
  book.on('2027-01-20').pay()
  book.on('2027-02-21').pay()
  const { points, facts } = factor('paymentConsistency', { debts: [book.on('2027-04-20').debt] })
  assert.equal(points, 6)
  assert.deepEqual(facts, { met: 1, passed: 3 })
})

test('on-time has no data until a due has passed, and forgets those over six months old', () => {
  const book = openDebt()
  assert.equal(factor('paymentConsistency', { debts: [book.on('2027-01-20').debt] }).facts, undefined)
  book.on('2027-01-25').pay()
  for (const month of ['02', '03', '04', '05', '06', '07']) book.on(`2027-${month}-15`).pay()
  assert.equal(factor('paymentConsistency', { debts: [book.on('2027-07-20').debt] }).points, 16)
  assert.equal(factor('paymentConsistency', { debts: [book.on('2027-07-21').debt] }).points, 20)
})

test('capacity scores in full when it reaches the minimums and arrears, and not at all below them', () => {
  const month = monthOf({ income: 20_000, expenses: 15_000 })
  const pointsWith = (dues, arrears = 0) => factor('budgetCapacity', { month, dues: pesos(dues), arrears }).points
  assert.deepEqual([pointsWith(5000), pointsWith(5000.01), pointsWith(5000, 1)], [20, 0, 0])
})

test('an income with no expenses earns no points for capacity', () => {
  assert.deepEqual(factor('budgetCapacity', { month: monthOf({ income: 20_000 }) }), { code: 'budgetCapacity', points: 0 })
})

test('balance progress is the share of the original paid down, never below 0', () => {
  const pointsWith = openingBalance => factor('balanceProgress', { debts: [openDebt({ openingBalance }).debt] }).points
  assert.deepEqual([pesos(12_000), pesos(7500), 1, 0].map(pointsWith), [0, 5, 19, 20])
})

test('the savings buffer is pro-rated up to one month of expenses', () => {
  const pointsWith = saved => factor('savingsBuffer', { saved: pesos(saved), month: monthOf({ expenses: 8000 }) }).points
  assert.deepEqual([0, 2000, 8000, 90_000].map(pointsWith), [0, 5, 20, 20])
})

test('new debt goes by the newest date borrowed, pro-rated over 90 days', () => {
  const pointsWith = (...days) => factor('debtBehavior', { debts: days.map(borrowedOn => openDebt({ borrowedOn }).debt) }).points
  assert.deepEqual([pointsWith('2025-01-01'), pointsWith('2025-01-01', '2026-11-22'), pointsWith(undefined)], [20, 10, 0])
})

test('the total is the sum of the five', () => {
  const book = openDebt({ borrowedOn: '2026-01-01', openingBalance: pesos(6000) })
  book.on('2027-01-19').pay()
  const month = monthOf({ income: 20_000, expenses: 8000 })
  const { total, factors } = estimate({ debts: [book.on('2027-01-25').debt], month, dues: pesos(1000), saved: pesos(2000) })
  assert.deepEqual([total, factors.map(({ points }) => points)], [75, [20, 20, 10, 5, 20]])
})
