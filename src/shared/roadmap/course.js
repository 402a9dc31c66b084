// One debt's way through a roadmap: what it brings to each month's sum, and how it ends.
import { monthOf, monthsBetween } from '../calendar.js'
import { comingDues, nextDueDay } from '../debts/forecast.js'
import { percentOf } from '../debts/rate.js'
import { frequencyOf, isMonthly } from '../debts/terms.js'
import { sumBy } from '../money.js'
import { paidByMonth } from './counted.js'

/**
 * @typedef {object} Quota What one debt brings to each month's sum, whether its dues take it or it is freed.
 * @property {string} since The first month of `sums`.
 * @property {number[]} sums
 * @property {number} minimum For every month after those.
 */

/**
 * @typedef {object} Course
 * @property {object} debt
 * @property {import('./month.js').Payment[]} payments
 * @property {Quota} quota
 * @property {string | null} freeOn
 * @property {number} interest Still to come, with `lateCharges` apart.
 * @property {number} lateCharges
 * @property {boolean} neverAtThisAmount
 */

/** What a debt usually asks for in a month, and so frees when it ends. */
function minimumOf (debt) {
  const { schedule, minPayment } = debt
  if (debt.dueInFull) return 0
  if (schedule?.percent) {
    const [next] = comingDues(debt.state)
    return next ? Math.max(minPayment, next.slot.instalment, next.amount) : minPayment
  }
  if (schedule?.every !== 'list') return minPayment
  const months = new Set(schedule.list.map(due => monthOf(due.day)))
  return months.size > 1 ? Math.min(...schedule.list.map(due => due.amount)) : 0
}

/** A debt frees nothing before the first month whose dues are all still to come. */
function quotaOf (debt) {
  const since = monthOf(debt.today)
  const isDueToday = debt.unpaidDues.at(-1)?.day === debt.today
  const firstDueDay = isDueToday ? debt.today : nextDueDay(debt.state) ?? debt.today
  const wait = Math.max(monthsBetween(since, firstDueDay), isMonthly(debt) ? 0 : 1)
  return { since, sums: Array(wait).fill(0), minimum: minimumOf(debt) }
}

/** A course while it is being worked out, with the engine's `state` at the end of the latest month. */
export function startCourse (debt, { quotas, lastDayOf }) {
  const { since, sums, minimum } = quotas?.get(debt.id) ?? quotaOf(debt)
  return {
    debt,
    state: debt.state,
    paid: paidByMonth(debt),
    hasLastDue: ['once', 'list'].includes(frequencyOf(debt)),
    lastDayOf: lastDayOf?.(debt),
    quotaIn: month => (debt.dueInFull ? 0 : sums[monthsBetween(since, month)] ?? minimum),
    waitingMonths: sums.length,
    payments: [],
    quota: { since: monthOf(debt.today), sums: [], minimum },
    freeOn: null
  }
}

/** The first of `payments`, and the others of its month. A day has at most one. */
export function inFirstMonth (payments) {
  return payments.slice(0, 31).filter(({ day }) => monthOf(day) === monthOf(payments[0].day))
}

export const interestAMonth = debt => percentOf(debt.balance, debt.monthlyRatePct)

function neverShrinks ({ debt, payments }) {
  const minimum = minimumOf(debt)
  if (minimum === 0 || frequencyOf(debt) === 'list') return false
  const firstExtra = sumBy(inFirstMonth(payments), payment => payment.extra)
  return minimum + firstExtra <= interestAMonth(debt)
}

/** @returns {Course} */
export function finishCourse (course) {
  const { debt, state, payments, quota, freeOn } = course
  const interest = state.interestCharged - debt.state.interestCharged
  const lateCharges = state.lateCharged - debt.state.lateCharged
  return { debt, payments, quota, freeOn, interest, lateCharges, neverAtThisAmount: neverShrinks(course) }
}
