import assert from 'node:assert/strict'
import { readFileSync } from 'node:fs'
import { test } from 'node:test'
import { borrowerWith } from '../../../test/support/borrower.js'
import { pesos } from '../../../test/support/debtBook.js'
import { findProblems } from '../records/fields.js'
import { coursesFromPositions } from './formerPlan.js'
import { roadmapCollections } from './records.js'

// Saved by release 1.0, each with the payments that it planned.
const FORMER_PLANS = JSON.parse(readFileSync(new URL('../../../test/cases/formerPlans.json', import.meta.url)))

for (const { name, plan: { positions, ...plan }, payments } of FORMER_PLANS) {
  test(`a plan saved by 1.0 keeps its payments: ${name}`, () => {
    assert.equal(findProblems(roadmapCollections.roadmapPlans.schema, plan), null)
    for (const position of positions) assert.equal(findProblems(roadmapCollections.roadmapPositions.schema, position), null)
    const paymentsOf = ({ days, amounts }) => days.map((day, index) => [day, amounts[index]]).filter(([, amount]) => amount > 0)
    for (const course of coursesFromPositions(plan, positions)) {
      const [now, then] = [paymentsOf(course), payments[course.debtId]]
      assert.deepEqual(now.map(([day]) => day), then.map(([day]) => day))
      // In the month in which it ends, a weekly loan now frees a twelfth of its year and not that month's dues.
      const allowed = 'weekly' in payments && course.debtId === 'card' ? pesos(90) : 0
      now.forEach(([, amount], index) => assert.ok(Math.abs(amount - then[index][1]) <= allowed, `${course.debtId}, payment ${index}`))
    }
  })
}

test('a plan saved by 1.0 is carried on, and compared with the payments since', () => {
  const [{ plan }] = FORMER_PLANS
  const borrower = borrowerWith({ card: { rules: undefined, originalAmount: pesos(20_000), monthlyRatePct: '3' } })
  borrower.saved = { ...plan, courses: coursesFromPositions(plan, plan.positions) }
  borrower.on('2027-01-20').payRow(borrower.row('card')).on('2027-02-01')
  const { status, planned, actual } = borrower.standing.comparison
  assert.deepEqual([status, planned, actual, borrower.roadmap.freeOn], ['onTrack', pesos(2000), pesos(2000), plan.projectedFreeDate])
})
