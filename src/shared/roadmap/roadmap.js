// A roadmap is a projection on real days. Month 1 of each debt is the calendar month of its next uncovered due.
import { addMonths, dayInMonth, dayOfMonth, monthOf, monthsBetween } from '../calendar.js'
import { debtOnCalendar, lastPaidIn, paymentsIn } from '../debts/dueCalendar.js'
import { projectPayoff } from '../debts/projection.js'
import { frequencyOf, instalmentOf, isDueInFull, isSmallRemainder, scheduledDaysIn } from '../debts/terms.js'
import { sumBy } from '../money.js'

export const MINIMUMS_ONLY = { strategy: 'snowball', extraMonthly: 0 }

/** What is overdue is taken as paid at once, on top of the monthly sum, and a small remainder with it. */
function catchUpOf (position) {
  const { balance, overdue } = position
  const settles = overdue > 0 && !isDueInFull(position) && isSmallRemainder(balance - overdue, instalmentOf(position))
  return settles ? balance : overdue
}

const projectedDebt = position => debtOnCalendar(position, position.balance - catchUpOf(position))

/**
 * The projection judges by month 1 and the monthly equivalent. Real instalments can do a little better, and when
 * part of month 1's sum is already `spent`, it is month 2 that shows a debt's usual extra.
 */
function neverEnds (debt, { months, neverAtThisAmount, schedule }, spent) {
  if (!neverAtThisAmount || months === null) return neverAtThisAmount
  const { extra } = schedule[spent?.[0] > 0 ? 1 : 0]
  return projectPayoff({ ...MINIMUMS_ONLY, debts: [debt], extraMonthly: extra }).months === null
}

function courseOf (position, debt, projected, spent) {
  const { months, totalInterest, schedule } = projected
  const lastDay = schedule.length > 0 ? lastPaidIn(schedule.at(-1)) : position.day
  const freeOn = months === null ? null : lastDay
  const catchUp = position.balance - debt.balance
  return { debtId: position.debtId, position, catchUp, schedule, freeOn, totalInterest, neverAtThisAmount: neverEnds(debt, projected, spent) }
}

/**
 * `positions` are of debts with something owed, and `choice` is `{ strategy, extraMonthly, lumpSum?, underWay? }`.
 * There is a course for each position. `freeOn` and `totalInterest` are null past 30 years.
 */
export function buildRoadmap (positions, { strategy, extraMonthly, lumpSum, underWay }) {
  const debts = positions.map(projectedDebt)
  const freedByCatchingUp = sumBy(debts, ({ balance, dueOnce, minPayment }) => (balance === 0 && !dueOnce ? minPayment : 0))
  const projection = projectPayoff({ debts, strategy, extraMonthly: extraMonthly + freedByCatchingUp, lumpSum, underWay })
  const courses = positions.map((position, index) => courseOf(position, debts[index], projection.debts[index], underWay?.spent))
  const { months, monthlySum, totalInterest } = projection
  const freeOn = months === null ? null : courses.map(course => course.freeOn).sort().at(-1) ?? null
  const neverAtThisAmount = courses.some(course => course.freeOn === null && course.neverAtThisAmount)
  return { strategy, extraMonthly, underWay, monthlySum, months, courses, freeOn, totalInterest, neverAtThisAmount }
}

/** A course's `{ day, amount, extra }`, oldest first, to its end or to `lastDay`. A daily debt can have ten thousand. */
export function paymentsOf ({ position, catchUp, schedule }, lastDay = 'the end') {
  const planned = schedule.filter(row => row.dues.days[0] <= lastDay).flatMap(row => paymentsIn(row, position))
  return [{ day: position.day, amount: catchUp, extra: 0 }, ...planned].filter(({ day, amount }) => amount > 0 && day <= lastDay)
}

/** Month 1 of a course: `{ total, overdue, extra, dues }`, where `dues` leaves the catch-up out. */
export function firstMonthOf ({ position, catchUp, schedule: [first] }) {
  const dues = first ? paymentsIn(first, position) : []
  return { total: catchUp + (first?.payment ?? 0), overdue: position.overdue, extra: first?.extra ?? 0, dues }
}

/** What is overdue, and one month's payments by `lastDay`. Frequent instalments count at their monthly equivalent. */
function neededBy ({ position, catchUp, schedule }, lastDay) {
  const [first] = schedule
  if (!first || first.dues.days[0] > lastDay) return catchUp
  if (isDueInFull(position) || frequencyOf(position) === 'month') return catchUp + first.payment
  const instalments = sumBy(schedule.slice(0, 2), ({ payment, extra }) => payment - extra)
  return catchUp + first.extra + Math.min(instalments, position.minPayment)
}

/** What a roadmap needs where that is more than a month’s capacity, either every month or in the coming one. Null if it fits. */
export function shortfallAgainst (roadmap, capacity, today) {
  const lasts = roadmap.months === null || roadmap.months > 1
  if (lasts && roadmap.monthlySum > Math.max(0, capacity)) return { everyMonth: true, needed: roadmap.monthlySum }

  const monthFromNow = dayInMonth(addMonths(monthOf(today), 1), dayOfMonth(today))
  const needed = sumBy(roadmap.courses, course => neededBy(course, monthFromNow))
  return needed > Math.max(0, capacity) ? { everyMonth: false, needed } : null
}

/** What `better` saves over `base`, both roadmaps or both courses. Null unless both come to an end. */
export function savingOver (base, better) {
  if (base.freeOn === null || better.freeOn === null) return null
  return { months: monthsBetween(better.freeOn, base.freeOn), interest: base.totalInterest - better.totalInterest }
}

/** The month of a debt's projection whose extra is the first on or after the next December 24, when 13th-month pay is in. */
export function monthAfterThirteenthPay (position) {
  const { day, firstDue } = position
  const thisYears = `${day.slice(0, 4)}-12-24`
  const payday = day <= thisYears ? thisYears : dayInMonth(addMonths(monthOf(thisYears), 12), 24)
  const lastInDecember = scheduledDaysIn(monthOf(payday), position).at(-1)
  return Math.max(1, monthsBetween(firstDue.day, payday) + (lastInDecember < payday ? 2 : 1))
}
