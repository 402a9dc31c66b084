import assert from 'node:assert/strict'
import { test } from 'node:test'
import { addDays } from '../calendar.js'
import { deriveDebt } from '../debts/debt.js'
import { PERIOD_KINDS, USUAL_CYCLES } from '../periods.js'
import { COLLECTIONS } from '../records/collections.js'
import { findProblems } from '../records/fields.js'
import { compareWithPlan } from '../roadmap/comparison.js'
import { buildSampleHousehold, removeSampleHousehold } from './household.js'

const listerOf = changes => name => changes.filter(({ collection }) => collection === name).map(({ id, data }) => ({ id, ...data }))

test('on any day the household is valid, has nothing overdue and keeps to its plan', () => {
  for (let step = 0; step < 60; step++) {
    const today = addDays('2027-12-01', step * 8)
    const changes = buildSampleHousehold({ today, payCycles: USUAL_CYCLES[PERIOD_KINDS[step % 3]] })
    for (const { collection, data } of changes) assert.equal(findProblems(COLLECTIONS[collection].schema, data), null)

    const list = listerOf(changes)
    const entriesOf = (name, { id }) => list(name).filter(({ debtId }) => debtId === id)
    const debts = list('debts').map(debt => deriveDebt(debt, { payments: entriesOf('payments', debt), adjustments: entriesOf('adjustments', debt) }, today))
    assert.ok(list('payments').every(({ paidOn }) => paidOn <= today), today)
    assert.deepEqual(debts.filter(debt => debt.overdueAmount > 0), [], today)
    assert.equal(debts.filter(debt => debt.status === 'paid').length, 1)
    const plan = { ...list('roadmapPlans')[0], courses: list('roadmapCourses') }
    assert.equal(compareWithPlan(plan, debts, today).status, 'onTrack', today)
  }
})

test("removing it leaves the borrower's own records, and a new batch shares no id with it", () => {
  const sample = buildSampleHousehold({ today: '2027-01-06', batch: 'first' })
  const own = ['debts', 'budgetLines', 'groceryItems', 'roadmapPlans'].map(collection => ({ collection, id: `own-${collection}`, data: {} }))
  const removed = new Set(removeSampleHousehold(listerOf([...sample, ...own])).map(({ id }) => id))
  assert.ok(sample.every(({ id, data }) => removed.has(id) || removed.has(data.debtId) || removed.has(data.planId)))
  assert.ok(own.every(({ id }) => !removed.has(id)))
  assert.ok(buildSampleHousehold({ today: '2027-01-06', batch: 'second' }).every(({ id }) => !removed.has(id)))
})
