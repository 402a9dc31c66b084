// A roadmap is each debt's ledger run forward, a calendar month at a time, with the payments that a choice gives it.
import { addMonths, monthOf } from '../calendar.js'
import { byDay, latestOf, monthEnd } from '../debts/days.js'
import { LONGEST_FORECAST_MONTHS } from '../debts/forecast.js'
import { chargedSoFar, payableNow } from '../debts/state.js'
import { sumBy } from '../money.js'
import { duesPaidIn, paidByMonth } from './counted.js'
import { finishCourse, startCourse } from './course.js'
import { runMonth } from './month.js'
import { inOrder } from './order.js'

/**
 * @typedef {object} Choice
 * @property {'snowball' | 'avalanche' | 'own'} strategy
 * @property {string[]} [order] Ids of debts that come first, as listed.
 * @property {number} extraMonthly
 * @property {number} [ceiling] The most that a month may ask for, lump sums apart.
 * @property {{ day: string, amount: number }[]} [lumpSums]
 * @property {Map<string, import('./course.js').Quota>} [quotas] By debt id, from a saved plan.
 * @property {Function} [lastDayOf] Gives a debt months of its own: see formerPlan.js.
 */

/**
 * @typedef {object} Roadmap
 * @property {Choice} choice
 * @property {string} today
 * @property {import('./course.js').Course[]} courses Of the debts with something owed, in the order of the extra.
 * @property {Month[]} months From this one to the last payment, or as far as was worked out.
 * @property {number} minimums The usual ones of a month, those freed included.
 * @property {number} monthlySum The extra and those, or the ceiling if that is less.
 * @property {string | null} freeOn Null when there is no end within 360 months. The next three are then incomplete.
 * @property {number} interest
 * @property {number} lateCharges
 * @property {number} totalToPay Deductions from pay included.
 */

/**
 * @typedef {object} Month
 * @property {string} month
 * @property {number} paid All that it still asks for. `extra` and `arrears` are parts of that.
 * @property {number} extra
 * @property {number} arrears What was overdue when it began.
 * @property {number} lumpSum
 * @property {number} endedDeductions What payroll loans that end on the way no longer take out of pay.
 * @property {number} needed What paying its dues and arrears in full would take.
 * @property {boolean} isShort That is more than the ceiling, and some of it waits.
 * @property {boolean} isHeld The ceiling kept some extra back.
 * @property {number} charges Interest and late charges.
 * @property {number} balance At its end.
 */

export const MINIMUMS_ONLY = { strategy: 'snowball', extraMonthly: 0 }

const isStillDeducted = debt => debt.fromPay && debt.balance > 0

/** Moves the courses on to the end of a month, and sums it up. */
function closeMonth ({ name, index, lumpSums }, { turns, needed, isShort, isHeld }) {
  const row = { paid: 0, extra: 0, arrears: 0, endedDeductions: 0, charges: 0, balance: 0 }
  for (const { course, state, payments, used, freed } of turns) {
    const before = course.state
    for (const payment of payments) {
      course.payments.push(payment)
      row.paid += payment.amount
      row.extra += payment.extra
    }
    row.arrears += index === 0 ? course.debt.overdueAmount : payableNow(before)
    if (isStillDeducted(course.debt)) row.endedDeductions += freed
    row.charges += chargedSoFar(state) - chargedSoFar(before)
    row.balance += Math.max(0, state.balance)
    if (before.balance > 0 || index < course.waitingMonths) course.quota.sums.push(used + freed)
    if (before.balance > 0 && state.balance <= 0) course.freeOn = state.day
    course.state = state
  }
  return Object.assign(row, { month: name, lumpSum: sumBy(lumpSums, lump => lump.amount), needed, isShort, isHeld })
}

/** For a second year running the ceiling has not reached the dues and the total has not fallen: it never will. */
function isSinking (months, lumpSums) {
  if (months.length < 24 || months.length % 12 > 0) return false
  const [yearAgo, ...year] = months.slice(-13)
  const { month, balance } = year.at(-1)
  const isLumpSumAhead = lumpSums.some(({ day }) => monthOf(day) > month)
  return balance >= yearAgo.balance && year.every(row => row.isShort) && !isLumpSumAhead
}

/**
 * The {@link Roadmap} of a {@link Choice}. Pass every debt: what a cleared one took this month counts against the
 * ceiling, and one that is in the choice's `quotas` goes on freeing its minimum.
 */
export function buildRoadmap (debts, choice, today) {
  const { extraMonthly, ceiling = Infinity, quotas } = choice
  const lumpSums = [...choice.lumpSums ?? []].sort(byDay)
  const followed = debts.filter(debt => debt.status === 'active' || quotas?.has(debt.id))
  const running = inOrder(followed, choice).map(debt => startCourse(debt, choice))
  const latelyPaid = debts.filter(debt => paidByMonth(debt).size > 0)

  const months = []
  let owed = sumBy(followed, debt => debt.balance)
  while (owed > 0 && months.length < LONGEST_FORECAST_MONTHS && !isSinking(months, lumpSums)) {
    const name = addMonths(monthOf(today), months.length)
    const month = {
      name,
      index: months.length,
      lastDay: monthEnd(name),
      extra: extraMonthly,
      room: ceiling - duesPaidIn(name, latelyPaid),
      lumpSums: lumpSums.filter(({ day }) => monthOf(day) === name)
    }
    months.push(closeMonth(month, runMonth(running, month)))
    owed = months.at(-1).balance
  }

  const courses = running.filter(({ debt }) => debt.balance > 0).map(finishCourse)
  const minimums = sumBy(running, ({ debt, quota }) => (isStillDeducted(debt) ? 0 : quota.minimum))
  const interest = sumBy(courses, course => course.interest)
  const lateCharges = sumBy(courses, course => course.lateCharges)
  return {
    choice,
    today,
    courses,
    months,
    minimums,
    monthlySum: Math.min(ceiling, extraMonthly + minimums),
    freeOn: owed > 0 || courses.length === 0 ? null : latestOf(courses.map(course => course.freeOn)),
    interest,
    lateCharges,
    totalToPay: sumBy(courses, course => course.debt.balance) + interest + lateCharges
  }
}

/** One debt with no ceiling, paying each due as it comes and whatever `more` of a Choice adds. It frees nothing. */
export function roadmapAlone (debt, more) {
  const quotas = new Map([[debt.id, { since: debt.today, sums: [], minimum: 0 }]])
  return buildRoadmap([debt], { ...MINIMUMS_ONLY, ...more, quotas }, debt.today)
}

/** Why a {@link Month} asks for more than the monthly sum. What its other parts do not explain is its 'dues'. */
export function reasonsForMore (month, monthlySum) {
  if (month.paid <= monthlySum) return []
  const reasons = ['lumpSum', 'arrears', 'endedDeductions'].filter(part => month[part] > 0)
  const explained = sumBy(reasons, part => month[part])
  return month.paid > monthlySum + explained ? [...reasons, 'dues'] : reasons
}
