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

/** `{ month, paid }` for each of the plan's months from `present` on. Catching up is no part of the monthly sum. */
function paidByMonth ({ course, debt }, plan, present) {
  const dueOf = payment => payment.dueOn ?? payment.day
  const since = debt.payments.filter(payment => dueOf(payment) >= course.position.day && cameAfter(plan, payment))
  return [...groupBy(since, payment => planMonthOf(course, dueOf(payment)))]
    .filter(([month]) => month >= present)
    .map(([month, payments]) => ({ month, paid: sumBy(payments, ({ amount }) => amount) }))
}

/** What a debt still owed has taken of a month's sum beyond its own dues. */
function takenAsExtra ({ course: { position: { firstDue } }, debt }, { month, paid }) {
  const calendarMonth = addMonths(monthOf(firstDue.day), month)
  const dues = duesBetween(debt, month === 0 ? firstDue.day : dayInMonth(calendarMonth, 1), dayInMonth(calendarMonth, 31))
  return Math.max(0, paid - sumBy(dues, due => due.paid))
}

/** A small remainder was settled on top of the sum, and real instalments come to more or less than the minimum. */
function takenToClear ({ course: { position, schedule } }, { month, paid }) {
  return paid - Math.min(paid, schedule[month]?.remainder ?? 0) - (askedIn(position, month) - position.minPayment)
}

/** The plan's present month is the earliest in which a debt still has a due. Other debts may be ahead of it. */
function progressOf (plan, owing, cleared) {
  const reached = owing
    .filter(({ debt }) => !debt.dueInFull)
    .map(({ course, debt }) => ({ course, debt, month: Math.max(0, planMonthOf(course, positionOf(debt).firstDue.day)) }))
  const present = Math.min(...reached.map(({ month }) => month))
  const spent = {}
  for (const planned of [...reached, ...cleared]) {
    const takenBy = planned.debt.balance === 0 ? takenToClear : takenAsExtra
    for (const payments of paidByMonth(planned, plan, present)) {
      const monthsOn = payments.month - present
      spent[monthsOn] = (spent[monthsOn] ?? 0) + takenBy(planned, payments)
    }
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
