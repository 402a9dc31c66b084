// A roadmap is each debt's ledger run forward, a calendar month at a time, with the payments that a choice gives it.
import { addMonths, dayInMonth, monthOf, monthsBetween } from '../calendar.js'
import { LONGEST_FORECAST_MONTHS, comingDues, nextDueDay } from '../debts/forecast.js'
import { percentOf } from '../debts/rate.js'
import { frequencyOf } from '../debts/terms.js'
import { MAX_CENTAVOS, sumBy } from '../money.js'
import { compareText } from '../text.js'
import { paidByMonth } from './counted.js'
import { runMonth } from './month.js'
import { inOrder } from './order.js'

const HUNDRED_PESOS = 10_000

/**
 * @typedef {object} Choice
 * @property {'snowball' | 'avalanche' | 'own'} strategy
 * @property {string[]} [order] Ids of debts that come first, as listed.
 * @property {number} extraMonthly
 * @property {number} [ceiling] The most that a month may ask for, lump sums apart.
 * @property {{ day: string, amount: number }[]} [lumpSums]
 * @property {Map<string, Part>} [parts] By debt id, from a saved plan.
 * @property {Function} [lastDayOf] Gives a debt months of its own: see formerPlan.js.
 */

/**
 * @typedef {object} Part What one debt brings to each month's sum, whether its dues take it or it is freed.
 * @property {string} since The first month of `sums`.
 * @property {number[]} sums
 * @property {number} minimum For every month after those.
 */

/**
 * @typedef {object} Course One debt's way through a roadmap.
 * @property {object} debt
 * @property {import('./month.js').Payment[]} payments
 * @property {Part} part
 * @property {string | null} freeOn
 * @property {number} interest Still to come, with `lateCharges` apart.
 * @property {number} lateCharges
 * @property {boolean} neverAtThisAmount
 */

/**
 * @typedef {object} Roadmap
 * @property {Choice} choice
 * @property {string} today
 * @property {Course[]} courses Of the debts with something owed, in the order in which they get the extra.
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
 * @property {number} needed What paying its dues and arrears in full would take.
 * @property {boolean} isShort That is more than the ceiling.
 * @property {boolean} isHeld The ceiling kept some extra back.
 * @property {number} charges Interest and late charges.
 * @property {number} balance At its end.
 */

export const MINIMUMS_ONLY = { strategy: 'snowball', extraMonthly: 0 }

/** What a debt usually asks for in a month, and so frees when it ends. */
function minimumOf (debt) {
  const { schedule, minPayment } = debt
  if (debt.dueInFull) return 0
  if (schedule?.percent) return Math.max(minPayment, comingDues(debt.state).next().value?.instalment ?? 0)
  if (schedule?.every !== 'list') return minPayment
  const months = new Set(schedule.list.map(due => monthOf(due.day)))
  return months.size > 1 ? Math.min(...schedule.list.map(due => due.amount)) : 0
}

/** A debt frees nothing before the first month whose dues are all still to come. */
function partOf (debt) {
  const since = monthOf(debt.today)
  const isDueToday = debt.unpaidDues.at(-1)?.day === debt.today
  const firstDueDay = isDueToday ? debt.today : nextDueDay(debt.state) ?? debt.today
  const wait = Math.max(monthsBetween(since, firstDueDay), frequencyOf(debt) === 'month' ? 0 : 1)
  return { since, sums: Array(wait).fill(0), minimum: minimumOf(debt) }
}

function startCourse (debt, { parts, lastDayOf }) {
  const { since, sums, minimum } = parts?.get(debt.id) ?? partOf(debt)
  return {
    debt,
    state: debt.state,
    paid: paidByMonth(debt),
    hasLastDue: ['once', 'list'].includes(frequencyOf(debt)),
    lastDayOf: lastDayOf?.(debt),
    partIn: month => (debt.dueInFull ? 0 : sums[monthsBetween(since, month)] ?? minimum),
    waitingMonths: sums.length,
    payments: [],
    part: { since: monthOf(debt.today), sums: [], minimum },
    freeOn: null
  }
}

/** Moves the courses on to the end of a month, and sums it up. */
function closeMonth ({ name, index, lumpSums }, { turns, needed, isShort, isHeld }) {
  const lumpSum = sumBy(lumpSums, lump => lump.amount)
  const row = { month: name, paid: 0, extra: 0, arrears: 0, lumpSum, needed, isShort, isHeld, charges: 0, balance: 0 }
  for (const { course, state, payments, dues, paid, freed } of turns) {
    const before = course.state
    for (const payment of payments) {
      course.payments.push(payment)
      row.paid += payment.amount
      row.extra += payment.extra
    }
    row.arrears += index === 0 ? course.debt.overdueAmount : before.arrears + before.lateCharges
    row.charges += state.interestCharged - before.interestCharged + state.lateCharged - before.lateCharged
    row.balance += Math.max(0, state.balance)
    if (before.balance > 0 || index < course.waitingMonths) course.part.sums.push(dues + paid.dues + freed)
    if (before.balance > 0 && state.balance <= 0) course.freeOn = state.day
    course.state = state
  }
  return row
}

/** For a second year running the ceiling has not reached the dues and the total has not fallen: it never will. */
function isSinking (months, lumpSums) {
  if (months.length < 24 || months.length % 12 > 0) return false
  const [yearAgo, ...year] = months.slice(-13)
  const { month, balance } = year.at(-1)
  return balance >= yearAgo.balance && year.every(row => row.isShort) && lumpSums.every(({ day }) => monthOf(day) <= month)
}

function neverShrinks ({ debt, payments }) {
  const minimum = minimumOf(debt)
  if (minimum === 0 || frequencyOf(debt) === 'list') return false
  const firstExtra = sumBy(payments.slice(0, 31), ({ day, extra }) => (monthOf(day) === monthOf(payments[0].day) ? extra : 0))
  return minimum + firstExtra <= percentOf(debt.balance, debt.monthlyRatePct)
}

function finishCourse (course) {
  const { debt, state, payments, part, freeOn } = course
  const interest = state.interestCharged - debt.state.interestCharged
  const lateCharges = state.lateCharged - debt.state.lateCharged
  return { debt, payments, part, freeOn, interest, lateCharges, neverAtThisAmount: neverShrinks(course) }
}

/**
 * The {@link Roadmap} of a {@link Choice}. Pass every debt: what a cleared one took this month counts against the
 * ceiling, and one that is in the choice's `parts` goes on freeing its minimum.
 */
export function buildRoadmap (debts, choice, today) {
  const { extraMonthly, ceiling = Infinity, parts } = choice
  const lumpSums = [...choice.lumpSums ?? []].sort((left, right) => compareText(left.day, right.day))
  const followed = debts.filter(debt => debt.status === 'active' || parts?.has(debt.id))
  const running = inOrder(followed, choice).map(debt => startCourse(debt, choice))
  const recorded = debts.map(paidByMonth).filter(paid => paid.size > 0)

  const months = []
  let owed = sumBy(followed, debt => debt.balance)
  while (owed > 0 && months.length < LONGEST_FORECAST_MONTHS && !isSinking(months, lumpSums)) {
    const name = addMonths(monthOf(today), months.length)
    const month = {
      name,
      index: months.length,
      lastDay: dayInMonth(name, 31),
      extra: extraMonthly,
      room: ceiling - sumBy(recorded, paid => paid.get(name)?.dues ?? 0),
      lumpSums: lumpSums.filter(({ day }) => monthOf(day) === name)
    }
    months.push(closeMonth(month, runMonth(running, month)))
    owed = months.at(-1).balance
  }

  const courses = running.filter(({ debt }) => debt.balance > 0).map(finishCourse)
  const minimums = sumBy(running, ({ debt, part }) => (debt.fromPay && debt.balance > 0 ? 0 : part.minimum))
  const interest = sumBy(courses, course => course.interest)
  const lateCharges = sumBy(courses, course => course.lateCharges)
  return {
    choice,
    today,
    courses,
    months,
    minimums,
    monthlySum: Math.min(ceiling, extraMonthly + minimums),
    freeOn: owed > 0 ? null : courses.map(course => course.freeOn).sort().at(-1) ?? null,
    interest,
    lateCharges,
    totalToPay: sumBy(courses, course => course.debt.balance) + interest + lateCharges
  }
}

/** One debt with no ceiling, paying each due as it comes and whatever `more` of a Choice adds. It frees nothing. */
export function roadmapAlone (debt, more) {
  const parts = new Map([[debt.id, { since: debt.today, sums: [], minimum: 0 }]])
  return buildRoadmap([debt], { ...MINIMUMS_ONLY, ...more, parts }, debt.today)
}

/** Why a {@link Month} asks for more than the monthly sum: some of 'lumpSum', 'arrears' and 'dues'. */
export function reasonsForMore ({ paid, lumpSum, arrears }, monthlySum) {
  if (paid <= monthlySum) return []
  return [lumpSum > 0 && 'lumpSum', arrears > 0 && 'arrears', paid - lumpSum - arrears > monthlySum && 'dues'].filter(Boolean)
}

/** The choice that pays `sum` every month. */
export const payingMonthly = ({ choice, minimums }, sum) =>
  ({ ...choice, ceiling: sum, extraMonthly: Math.max(0, sum - minimums) })

/** For a roadmap with no date: `{ sum, freeOn }` for the least monthly sum, in hundreds of pesos, that gives one. */
export function leastSumForADate (debts, roadmap) {
  const freeOnWith = hundreds => buildRoadmap(debts, payingMonthly(roadmap, hundreds * HUNDRED_PESOS), roadmap.today).freeOn
  let tooFew = Math.floor(roadmap.monthlySum / HUNDRED_PESOS)
  let enough = tooFew + 1
  let freeOn
  while (!(freeOn = freeOnWith(enough))) {
    if (enough * 2 * HUNDRED_PESOS > MAX_CENTAVOS) return undefined
    tooFew = enough
    enough *= 2
  }
  while (enough - tooFew > 1) {
    const middle = Math.floor((tooFew + enough) / 2)
    const day = freeOnWith(middle)
    if (day) [enough, freeOn] = [middle, day]
    else tooFew = middle
  }
  return { sum: enough * HUNDRED_PESOS, freeOn }
}

/** What `better` saves over `base`, both roadmaps or both courses. Null unless both come to an end. */
export function savingOver (base, better) {
  if (base.freeOn === null || better.freeOn === null) return null
  const charges = base.interest + base.lateCharges - better.interest - better.lateCharges
  return { months: monthsBetween(better.freeOn, base.freeOn), charges }
}

/** The next December 24, by which 13th-month pay is in. */
export function thirteenthPayDay (today) {
  const thisYears = `${today.slice(0, 4)}-12-24`
  return today <= thisYears ? thisYears : dayInMonth(addMonths(monthOf(thisYears), 12), 24)
}
