import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { openDebt, pesos, savePlan } from '../../../test/support/debtBook.js'
import { openDebts } from '../debts/debt.js'
import { compareText } from '../text.js'
import { positionOf } from './position.js'
import { resumePlan } from './resume.js'
import { buildRoadmap } from './roadmap.js'

function liveRoadmap (plan, books) {
  const debts = books.map(book => book.debt)
  return buildRoadmap(openDebts(debts).map(positionOf), resumePlan(plan, debts))
}

const paymentsOf = ({ courses }) => courses
  .flatMap(({ debtId, payments }) => payments.map(({ day, amount }) => ({ debtId, day, amount })))
  .sort((left, right) => compareText(left.day, right.day) || compareText(left.debtId, right.debtId))

test('a paid debt leaves its minimum in the plan, until the plan is finished', () => {
  const books = [openDebt({ id: 'small', originalAmount: pesos(1500), dueDay: 10 }), openDebt({ id: 'large' })]
  const plan = savePlan(books, { extraMonthly: pesos(500) })
  books[0].pay({ amount: pesos(1500) })
  assert.deepEqual(paymentsOf(liveRoadmap(plan, books)).slice(0, 2).map(({ amount }) => amount), [pesos(1000), pesos(2500)])

  books[1].pay({ amount: pesos(10_000) })
  assert.equal(resumePlan(plan, books.map(book => book.debt)).extraMonthly, pesos(500))
})

test('after each payment made as planned, the roadmap still asks for the rest of the saved schedule', () => {
  const terms = fc.record({
    originalAmount: fc.integer({ min: pesos(500), max: pesos(9000) }),
    minPayment: fc.integer({ min: pesos(600), max: pesos(1500) }),
    dueDay: fc.integer({ min: 1, max: 31 })
  })
  fc.assert(fc.property(fc.array(terms, { minLength: 2, maxLength: 4 }), fc.nat(pesos(2000)), (debts, extraMonthly) => {
    const books = debts.map((fields, index) => openDebt({ ...fields, id: `${index}`, monthlyRatePct: `${index + 1}` }))
    const plan = savePlan(books, { strategy: 'avalanche', extraMonthly })
    const frozen = buildRoadmap(plan.positions, plan)
    // A small remainder is settled on top of the monthly sum, and a recorded payment does not say that it held one.
    fc.pre(frozen.courses.every(({ position, payments }) => payments.every(({ amount, extra }) => amount - extra <= position.minPayment)))
    const schedule = paymentsOf(frozen)
    schedule.forEach(({ debtId, day, amount }, index) => {
      books.forEach(book => book.on(day))
      assert.deepEqual(paymentsOf(liveRoadmap(plan, books)), schedule.slice(index))
      books[debtId].pay({ amount })
    })
  }), { seed: 7, numRuns: 60 })
})
