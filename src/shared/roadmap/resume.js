// Where a saved plan has got to, so that a roadmap over today's balances carries it on and does not start it again.
import { addMonths, dayInMonth, monthOf, monthsBetween } from '../calendar.js'
import { askedIn } from '../debts/dueCalendar.js'
import { duesBetween } from '../debts/dues.js'
import { isDueInFull } from '../debts/terms.js'
import { groupBy } from '../groups.js'
import { MAX_CENTAVOS, sumBy } from '../money.js'
import { cameAfter, frozenRoadmapOf } from './plan.js'
import { positionOf } from './position.js'

/** Which of the plan's months, counted from 0, holds a debt's due on `day`. */
const planMonthOf = ({ position }, day) => monthsBetween(position.firstDue.day, day)

/** A debt's `{ dueOn, amount }` since the plan was saved. Catching up is no part of the monthly sum. */
const paymentsSince = ({ course, debt }, plan) => debt.payments
  .filter(payment => cameAfter(plan, payment))
  .map(({ day, dueOn = day, amount }) => ({ dueOn, amount }))
  .filter(({ dueOn }) => dueOn >= course.position.day)

/** What a debt with dues still to pay in the plan's `month` has already had beyond them. */
function extraPaidEarly ({ course, debt }, plan, month) {
  const calendarMonth = addMonths(monthOf(course.position.firstDue.day), month)
  const paid = sumBy(paymentsSince({ course, debt }, plan), ({ dueOn, amount }) => (dueOn.startsWith(calendarMonth) ? amount : 0))
  if (paid === 0) return 0
  const dues = duesBetween(debt, dayInMonth(calendarMonth, 1), dayInMonth(calendarMonth, 31))
  return Math.max(0, paid - sumBy(dues, due => (due.day < course.position.firstDue.day ? 0 : due.paid)))
}

/** What a cleared debt took of the monthly sum in each month from `present` on, as `{ month, amount }`. */
function spentOn ({ course, debt }, plan, present) {
  const { position, schedule } = course
  const byMonth = groupBy(paymentsSince({ course, debt }, plan), ({ dueOn }) => planMonthOf(course, dueOn))
  return [...byMonth].filter(([month]) => month >= present).map(([month, payments]) => {
    const paid = sumBy(payments, ({ amount }) => amount)
    // A small remainder was settled on top of the sum, and real instalments come to more or less than the minimum.
    const onTop = Math.min(paid, schedule[month]?.remainder ?? 0) + askedIn(position, month) - position.minPayment
    return { month, amount: paid - onTop }
  })
}

/** The plan's present month is the earliest in which a debt still has a due. Other debts may be ahead of it. */
function progressOf (plan, owing, cleared) {
  const reached = owing
    .filter(({ debt }) => !debt.dueInFull)
    .map(({ course, debt }) => ({ course, debt, month: Math.max(0, planMonthOf(course, positionOf(debt).firstDue.day)) }))
  const present = Math.min(...reached.map(({ month }) => month))
  const spent = { 0: sumBy(reached, planned => (planned.month === present ? extraPaidEarly(planned, plan, present) : 0)) }
  for (const { month, amount } of cleared.flatMap(planned => spentOn(planned, plan, present))) {
    spent[month - present] = (spent[month - present] ?? 0) + amount
  }
  return {
    startedWith: Object.fromEntries(owing.map(({ course }) => [course.debtId, course.position.balance - course.catchUp])),
    monthsAhead: Object.fromEntries(reached.map(({ debt, month }) => [debt.id, month - present])),
    spent
  }
}

/**
 * The choice that carries `plan` on: `{ strategy, extraMonthly, freed, underWay }`. The monthly sum stays the same,
 * so the extra now holds `freed`, the minimums of the plan's debts that are paid. A finished plan frees nothing.
 */
export function resumePlan (plan, debts) {
  const debtsById = new Map(debts.map(debt => [debt.id, debt]))
  const planned = frozenRoadmapOf(plan).courses.map(course => ({ course, debt: debtsById.get(course.debtId) }))
  const owing = planned.filter(({ debt }) => debt?.status === 'active')
  const cleared = owing.length === 0 ? [] : planned.filter(({ course, debt }) => debt?.balance === 0 && !isDueInFull(course.position))
  const freed = sumBy(cleared, ({ course }) => course.position.minPayment)
  const extraMonthly = Math.min(plan.extraMonthly + freed, MAX_CENTAVOS)
  return { strategy: plan.strategy, extraMonthly, freed, underWay: progressOf(plan, owing, cleared) }
}
