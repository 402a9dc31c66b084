// Planned against actual: the frozen payments of a plan beside those made since.
import { addDays, addMonths, monthOf, monthsBetween } from '../calendar.js'
import { openDebts } from '../debts/debt.js'
import { monthEnd } from '../debts/days.js'
import { recordedAtOf } from '../debts/timeline.js'
import { sumBy } from '../money.js'
import { portionsOf } from './counted.js'
import { followedCourses } from './plan.js'

const MONTHS_AHEAD = 4

const totalOf = payments => sumBy(payments, payment => payment.amount)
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

/** The payments that the plan's balances did not yet hold, even those dated earlier and recorded late. */
function paidSince (plan, { course, debt }) {
  const cameAfter = ({ day, change, record }) =>
    record && change !== 0 && (day > course.day || recordedAtOf(record) >= plan.createdAt)
  // One made where it is already tomorrow counts at once.
  const portions = payment => portionsOf(payment.day > debt.today ? { ...payment, day: debt.today } : payment)
  return debt.payments.filter(cameAfter).flatMap(portions).map(({ day, dues, extra }) => ({ day, amount: dues + extra }))
}

/** Both sides for one debt, counted to the same day: today once something has been paid today, else yesterday. */
function bothSidesOf (plan, followed, today) {
  const { course, debt } = followed
  let scheduled = course.days.map((day, index) => ({ day, amount: course.amounts[index] }))
  let paid = paidSince(plan, followed)
  // Paying for a tab's later purchases makes up for no other debt, and what a lender waived is not missed.
  if (course.dueInFull || debt.balance === 0) {
    const limit = debt.balance + totalOf(paid)
    if (course.dueInFull) paid = upTo(totalOf(scheduled), paid)
    scheduled = upTo(limit, scheduled)
  }
  const lastDay = paid.some(({ day, amount }) => day === today && amount > 0) ? today : addDays(today, -1)
  return { scheduled, paid, planned: paidBy(scheduled, lastDay), actual: paidBy(paid, lastDay) }
}

function statusOf (followed, planned, actual) {
  if (followed.every(({ debt }) => debt.balance === 0)) return 'done'
  if (planned === 0) return 'notDueYet'
  return actual * 10 < planned * 9 ? 'offTrack' : 'onTrack'
}

/**
 * @typedef {object} Comparison
 * @property {'notDueYet' | 'onTrack' | 'offTrack' | 'done'} status Off track is under 90% of what was planned.
 * @property {string} startedOn
 * @property {number} planned So far, and `actual` is what was paid by the same days.
 * @property {number} actual
 * @property {number} paidAhead For dues still to come. It is not in `actual`.
 * @property {{ day: string, amount: number }[]} scheduled Every payment of the plan.
 * @property {{ day: string, amount: number }[]} paid Those made since, each on the day that it counts.
 * @property {object[]} leftOut Open debts that are not in the plan.
 * @property {number} dropped How many of its debts were deleted, archived or moved.
 */

/** The {@link Comparison}, or null when none of the plan's debts is left. */
export function compareWithPlan (plan, debts, today) {
  const followed = followedCourses(plan, debts)
  if (followed.length === 0) return null

  const sides = followed.map(pair => bothSidesOf(plan, pair, today))
  const paid = sides.flatMap(side => side.paid)
  const planned = sumBy(sides, side => side.planned)
  const actual = sumBy(sides, side => side.actual)
  return {
    status: statusOf(followed, planned, actual),
    startedOn: plan.courses[0].day,
    planned,
    actual,
    paidAhead: totalOf(paid) - actual,
    scheduled: sides.flatMap(side => side.scheduled),
    paid,
    leftOut: openDebts(debts).filter(debt => !followed.some(pair => pair.debt === debt)),
    dropped: plan.courses.length - followed.length
  }
}

/** Running totals at the start, at each month's end since, today, and at the next month ends of the plan. */
export function planLine ({ startedOn, scheduled, paid, planned, actual }, today) {
  const endOfMonth = offset => monthEnd(addMonths(monthOf(today), offset))
  const monthsSince = Math.max(0, monthsBetween(startedOn, today))
  const pastDays = Array.from({ length: monthsSince }, (_, index) => endOfMonth(index - monthsSince))
  const daysAhead = Array.from({ length: MONTHS_AHEAD }, (_, index) => endOfMonth(index))
    .filter(end => scheduled.some(({ day }) => monthOf(day) >= monthOf(end)))
  return [
    { kind: 'opening', day: startedOn, planned: 0, actual: 0 },
    ...pastDays.map(day => ({ kind: 'past', day, planned: paidBy(scheduled, day), actual: paidBy(paid, day) })),
    { kind: 'now', day: today, planned, actual },
    ...daysAhead.map(day => ({ kind: 'projected', day, planned: paidBy(scheduled, day), actual: null }))
  ]
}
