// The saved plan, and how the payments since compare with it.
import { cached } from '../cached.js'
import { addDays, addMonths, dayInMonth, monthOf, monthsBetween } from '../calendar.js'
import { countedDebts, openDebts } from '../debts/debt.js'
import { isDueInFull } from '../debts/terms.js'
import { recordedAtOf } from '../debts/timeline.js'
import { sumBy } from '../money.js'
import { positionOf } from './position.js'
import { buildRoadmap, paymentsOf } from './roadmap.js'

const MONTHS_AHEAD = 4

/** The store changes that save a plan under `id` at `now`, in milliseconds. Read back, a plan carries its `positions`. */
export function newPlanChanges (debts, { strategy, extraMonthly }, { id, now }) {
  const positions = openDebts(debts).map(positionOf)
  const { freeOn } = buildRoadmap(positions, { strategy, extraMonthly })
  const data = { strategy, extraMonthly, createdAt: new Date(now).toISOString(), projectedFreeDate: freeOn ?? undefined }
  return [
    { collection: 'roadmapPlans', id, data },
    ...positions.map((position, index) => ({ collection: 'roadmapPositions', id: `${id}:${index}`, data: { ...position, planId: id } }))
  ]
}

const startOf = plan => plan.positions[0].day

export const frozenRoadmapOf = cached(plan => buildRoadmap(plan.positions, plan))

/** A payment that the frozen balances did not yet hold, even one dated earlier and recorded late. */
export const cameAfter = (plan, { day, record }) =>
  !record.alreadyCounted && (day > startOf(plan) || recordedAtOf(record) >= plan.createdAt)

const monthEndAfter = (day, months) => dayInMonth(addMonths(monthOf(day), months), 31)

const paidBy = (payments, lastDay) => sumBy(payments, ({ day, amount }) => (day <= lastDay ? amount : 0))

/** `payments` as far as they come to `limit` in all. */
function upTo (limit, payments) {
  let left = limit
  return payments.map(({ day, amount }) => {
    const counted = Math.min(amount, left)
    left -= counted
    return { day, amount: counted }
  })
}

/**
 * One debt's `scheduled` and `paid` payments. A debt due in full is outside the monthly sum, so paying for a tab's
 * later purchases does not make up for other debts, and what a lender waived is not missed.
 */
function bothSidesOf (course, debt, plan, lastDay) {
  const scheduled = paymentsOf(course, lastDay)
  const paid = debt.payments.filter(payment => cameAfter(plan, payment))
  if (!isDueInFull(course.position)) return { scheduled, paid }
  const limit = Math.min(course.position.balance + course.totalInterest, debt.balance + sumBy(paid, ({ amount }) => amount))
  return { scheduled: upTo(limit, scheduled), paid: upTo(limit, paid) }
}

/** Running totals at the start, at each month's end since, today, and at the next month ends of the plan. */
export function planLine ({ startedOn, endsOn, scheduled, paid, planned, actual }, today) {
  const monthEnd = offset => monthEndAfter(today, offset)
  const monthsSince = Math.max(0, monthsBetween(startedOn, today))
  const pastDays = Array.from({ length: monthsSince }, (_, index) => monthEnd(index - monthsSince))
  const daysAhead = Array.from({ length: MONTHS_AHEAD }, (_, index) => monthEnd(index))
    .filter(day => monthOf(day) <= endsOn)
  return [
    { kind: 'opening', day: startedOn, planned: 0, actual: 0 },
    ...pastDays.map(day => ({ kind: 'past', day, planned: paidBy(scheduled, day), actual: paidBy(paid, day) })),
    { kind: 'now', day: today, planned, actual },
    ...daysAhead.map(day => ({ kind: 'projected', day, planned: paidBy(scheduled, day), actual: null }))
  ]
}

function statusOf (debts, planned, actual) {
  if (debts.every(debt => debt.balance === 0)) return 'done'
  if (planned === 0) return 'notDueYet'
  return actual * 10 < planned * 9 ? 'offTrack' : 'onTrack'
}

/**
 * Planned against actual, counting only due days before today. A debt that was deleted or archived unpaid
 * counts on neither side. Null when none of the plan's debts is left.
 */
export function compareWithPlan (plan, allDebts, today) {
  const debtsById = new Map(countedDebts(allDebts).map(debt => [debt.id, debt]))
  const courses = frozenRoadmapOf(plan).courses.filter(({ debtId }) => debtsById.has(debtId))
  if (courses.length === 0) return null

  const debts = courses.map(({ debtId }) => debtsById.get(debtId))
  const lastCharted = monthEndAfter(today, MONTHS_AHEAD - 1)
  const sides = courses.map((course, index) => bothSidesOf(course, debts[index], plan, lastCharted))
  const scheduled = sides.flatMap(side => side.scheduled)
  const paid = sides.flatMap(side => side.paid)
  const planned = paidBy(scheduled, addDays(today, -1))
  const actual = sumBy(paid, ({ amount }) => amount)

  return {
    status: statusOf(debts, planned, actual),
    startedOn: startOf(plan),
    planned,
    actual,
    endsOn: courses.map(({ freeOn }) => freeOn ?? lastCharted).sort().at(-1),
    scheduled,
    paid,
    leftOut: openDebts(allDebts).filter(debt => !debts.includes(debt)),
    dropped: plan.positions.length - courses.length
  }
}
