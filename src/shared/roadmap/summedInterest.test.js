import assert from 'node:assert/strict'
import { test } from 'node:test'
import { openDebt, pesos, savePlan } from '../../../test/support/debtBook.js'
import { addDays } from '../calendar.js'
import { findProblems } from '../records/fields.js'
import { compareWithPlan, frozenRoadmapOf } from './plan.js'
import { positionOf } from './position.js'
import { roadmapCollections } from './records.js'
import { resumePlan } from './resume.js'
import { buildRoadmap, paymentsOf } from './roadmap.js'

const TWICE_A_MONTH = { schedule: { every: 'halfMonth', secondDay: 5, amount: pesos(500) } }
const WEEKLY = { minPayment: pesos(1083.33), schedule: { every: 'week', weekday: 6, amount: pesos(250) } }
const ONCE = { minPayment: 0, schedule: { every: 'once', dueOn: '2027-04-10' } }
const FROM_MARCH = { firstDueOn: '2027-03-20' }

// Each `firstDue` is as version 1.0 stored it for ₱10,000 at 3%. Never regenerate them.
const SAVED = {
  'a monthly debt': { firstDue: { day: '2027-01-20', left: 100000, interest: 30000 } },
  'a weekly debt': { terms: WEEKLY, firstDue: { day: '2027-01-09', left: 25000, interest: 28500 } },
  'a due partly paid early': { paidEarly: 300, firstDue: { day: '2027-01-20', left: 70000, interest: 30000 } },
  'a large early payment': { paidEarly: 6000, firstDue: { day: '2027-02-20', left: 100000, interest: 42900 } },
  'an early instalment': { terms: TWICE_A_MONTH, paidEarly: 300, firstDue: { day: '2027-01-20', left: 20000, interest: 30000 } },
  'a monthly debt that starts later': { terms: FROM_MARCH, firstDue: { day: '2027-03-20', left: 100000, interest: 30000 } },
  'a weekly debt that starts later': { terms: { ...WEEKLY, ...FROM_MARCH }, firstDue: { day: '2027-03-20', left: 25000, interest: 30000 } },
  'a one-off loan that starts later': { terms: { ...ONCE, ...FROM_MARCH }, firstDue: { day: '2027-04-10', left: 1030000, interest: 30000 } }
}

for (const [name, { terms, paidEarly, firstDue }] of Object.entries(SAVED)) {
  test(`a plan from version 1.0 compares and carries on to the centavo: ${name}`, () => {
    const book = openDebt({ monthlyRatePct: '3', ...terms })
    if (paidEarly) book.on('2027-01-15').pay({ amount: pesos(paidEarly) })
    const { positions: [{ unusualDues, interestFrom, paidEarly: early, ...common }], ...choice } = savePlan([book], { extraMonthly: pesos(500) })
    const plan = { ...choice, positions: [{ ...common, firstDue }] }
    assert.equal(findProblems(roadmapCollections.roadmapPositions.schema, plan.positions[0]), null)

    const schedule = paymentsOf(frozenRoadmapOf(plan).courses[0])
    schedule.forEach(({ day, amount }, index) => {
      const { debt } = book.on(day)
      assert.deepEqual(paymentsOf(buildRoadmap([positionOf(debt)], resumePlan(plan, [debt])).courses[0]), schedule.slice(index))
      const dayAfter = addDays(day, 1)
      const { planned, actual } = compareWithPlan(plan, [book.pay({ amount }).on(dayAfter).debt], dayAfter)
      assert.equal(planned, actual)
    })
    assert.deepEqual([book.debt.balance, book.debt.overpaid], [0, 0])
  })
}
