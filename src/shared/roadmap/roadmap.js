// A roadmap is a projection with real dates. Month 1 of each debt is its next uncovered due.
import { addMonths, dayInMonth, dayOfMonth, monthOf, monthsBetween } from '../calendar.js'
import { projectPayoff } from '../debts/projection.js'
import { instalmentOf, isDueInFull } from '../debts/terms.js'
import { sumBy } from '../money.js'
import { datedPayments, isPaidMonthly } from './datedPayments.js'
import { duesWithin } from './position.js'

export const MINIMUMS_ONLY = { strategy: 'snowball', extraMonthly: 0 }

/** What is overdue is taken as paid at once, on top of the monthly sum, so it stays out of the projection. */
function projectedDebt (position) {
  const { debtId, balance, overdue, monthlyRatePct, minPayment, firstDue } = position
  const dueOnce = isDueInFull(position)
  const laterInstalments = isPaidMonthly(position) ? 0 : minPayment - instalmentOf(position)
  const firstMonth = { interest: firstDue.interest, due: firstDue.left + laterInstalments }
  return { id: debtId, balance: balance - overdue, monthlyRatePct, minPayment, dueOnce, firstMonth }
}

function courseOf (position, { months, totalInterest, neverAtThisAmount, schedule }) {
  const payments = datedPayments(position, schedule)
  const freeOn = months === null ? null : payments[payments.length - 1].day
  return { debtId: position.debtId, position, payments, freeOn, totalInterest, neverAtThisAmount }
}

/**
 * `positions` are of debts with something owed, and `choice` is `{ strategy, extraMonthly, lumpSum?, underWay? }`.
 * There is a course for each position. `freeOn` and `totalInterest` are null past 30 years.
 */
export function buildRoadmap (positions, { strategy, extraMonthly, lumpSum, underWay }) {
  const projection = projectPayoff({ debts: positions.map(projectedDebt), strategy, extraMonthly, lumpSum, underWay })
  const courses = positions.map((position, index) => courseOf(position, projection.debts[index]))
  const { months, monthlySum, totalInterest } = projection
  const freeOn = months === null ? null : courses.map(course => course.freeOn).sort().at(-1) ?? null
  const neverAtThisAmount = courses.some(course => course.freeOn === null && course.neverAtThisAmount)
  return { strategy, extraMonthly, underWay, monthlySum, months, courses, freeOn, totalInterest, neverAtThisAmount }
}

/** Month 1 of a course: `{ total, overdue, extra, dues }`, where `dues` leaves the catch-up out. */
export function firstMonthOf ({ position, payments }) {
  const count = isPaidMonthly(position) ? 1 : duesWithin(position, 1)
  const dues = payments.filter(payment => !payment.isCatchUp).slice(0, count)
  const total = position.overdue + sumBy(dues, due => due.amount)
  return { total, overdue: position.overdue, extra: sumBy(dues, due => due.extra), dues }
}

/** What a roadmap needs where that is more than a month’s capacity, either every month or in the coming one. Null if it fits. */
export function shortfallAgainst (roadmap, capacity, today) {
  if (roadmap.months !== 1 && roadmap.monthlySum > Math.max(0, capacity)) {
    return { everyMonth: true, needed: roadmap.monthlySum }
  }
  const monthFromNow = dayInMonth(addMonths(monthOf(today), 1), dayOfMonth(today))
  const needed = sumBy(roadmap.courses, course => {
    const { overdue, dues } = firstMonthOf(course)
    return overdue + sumBy(dues, due => (due.day <= monthFromNow ? due.amount : 0))
  })
  return needed > Math.max(0, capacity) ? { everyMonth: false, needed } : null
}

/** What `better` saves over `base`, both roadmaps or both courses. Null unless both come to an end. */
export function savingOver (base, better) {
  if (base.freeOn === null || better.freeOn === null) return null
  return { months: monthsBetween(better.freeOn, base.freeOn), interest: base.totalInterest - better.totalInterest }
}

/** The month of a debt's projection whose payment is the first on or after the next December 24, when 13th-month pay is in. */
export function monthAfterThirteenthPay ({ day, firstDue }) {
  const thisYears = `${day.slice(0, 4)}-12-24`
  const payday = day <= thisYears ? thisYears : dayInMonth(addMonths(monthOf(thisYears), 12), 24)
  return Math.max(1, monthsBetween(firstDue.day, payday) + (dayOfMonth(firstDue.day) < 24 ? 2 : 1))
}
