import assert from 'node:assert/strict'
import { test } from 'node:test'
import { openDebt, pesos, savePlan } from '../../../test/support/debtBook.js'
import { openDebts } from '../debts/debt.js'
import { positionOf } from './position.js'
import { resumePlan } from './resume.js'
import { buildRoadmap, paymentsOf } from './roadmap.js'

function liveRoadmap (plan, books, choice) {
  const debts = books.map(book => book.debt)
  return buildRoadmap(openDebts(debts).map(positionOf), { ...resumePlan(plan, debts), ...choice })
}

test('a paid debt leaves its minimum in the plan, until the plan is finished', () => {
  const books = [openDebt({ id: 'small', originalAmount: pesos(1500), dueDay: 10 }), openDebt({ id: 'large' })]
  const plan = savePlan(books, { extraMonthly: pesos(500) })
  books[0].on('2027-01-10').pay({ amount: pesos(1500) })
  assert.deepEqual(paymentsOf(liveRoadmap(plan, books).courses[0]).slice(0, 2).map(({ amount }) => amount), [pesos(1000), pesos(2500)])

  books[1].pay({ amount: pesos(10_000) })
  assert.equal(resumePlan(plan, books.map(book => book.debt)).extraMonthly, pesos(500))
})

test('smallest balance first keeps its order when another debt falls below the first', () => {
  const books = [openDebt({ id: 'first', originalAmount: pesos(9000) }), openDebt({ id: 'fast', minPayment: pesos(4000) })]
  const plan = savePlan(books, { extraMonthly: pesos(500) })
  books[0].on('2027-01-20').pay({ amount: pesos(1500) })
  books[1].on('2027-01-20').pay()
  assert.deepEqual(liveRoadmap(plan, books).courses.map(course => paymentsOf(course)[0].extra), [pesos(500), 0])
})

test("a month's extra paid with its first instalment is not asked for again", () => {
  const book = openDebt({ dueDay: 15, minPayment: pesos(2000), schedule: { every: 'halfMonth', secondDay: 30, amount: pesos(1000) } })
  const plan = savePlan([book], { extraMonthly: pesos(500) })
  book.on('2027-01-15').pay({ amount: pesos(1300) })
  assert.deepEqual(paymentsOf(liveRoadmap(plan, [book]).courses[0], '2027-02-28').map(({ amount }) => amount), [pesos(1200), pesos(1000), pesos(1500)])
})

test('an extra that went to one debt is not offered to another under the other strategy', () => {
  const books = [openDebt({ id: 'small', originalAmount: pesos(5000), dueDay: 10 }), openDebt({ id: 'card', monthlyRatePct: '3' })]
  const plan = savePlan(books, { extraMonthly: pesos(500) })
  books[0].on('2027-01-10').pay({ amount: pesos(1500) })
  const [, card] = liveRoadmap(plan, books, { strategy: 'avalanche' }).courses
  assert.deepEqual(paymentsOf(card, '2027-02-28').map(({ extra }) => extra), [0, pesos(500)])
})

test('a debt with no minimum is not called endless because its extra was paid early', () => {
  const family = openDebt({ minPayment: 0 })
  const plan = savePlan([family], { extraMonthly: pesos(500) })
  const [course] = liveRoadmap(plan, [family.on('2027-01-09').pay({ amount: pesos(500) })]).courses
  assert.deepEqual([paymentsOf(course)[0].day, course.neverAtThisAmount], ['2027-02-20', false])
})
