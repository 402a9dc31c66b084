// A month's figures, for the roadmap and the habit estimate. The month is counted from the latest payday,
// because the calendar month in which someone starts holds only part of their pay.
import { aMonthAfter, addDays, dayOfMonth } from '../calendar.js'
import { frequencyOf } from '../debts/terms.js'
import { groupBy } from '../groups.js'
import { scaleMoney, sumBy } from '../money.js'
import { cycleOn, nextPeriod, periodHolds, periodOf, periodsUpTo } from '../periods.js'
import { totalsOf } from './budget.js'
import { arrearsByDebt, minimumOf } from './debtsInBudget.js'
import { occurrencesIn } from './occurrences.js'

const LONGEST_MONTH = 31

// How many times a month holds each thing. Four weeks fall short of it, so they count as 52 ÷ 12.
const TIMES_A_MONTH = { day: 30, week: 4, twoWeeks: 2, cutoff: 2, halfMonth: 2, month: 1 }
const atItsAverage = (amount, pace) => (pace === 'week' || pace === 'twoWeeks' ? scaleMoney(amount, 13, 12) : amount)

const monthFrom = start => ({ start, end: addDays(aMonthAfter(start), -1) })

/** A month of each line. One that held two kinds of paydays would hold too much pay, so it starts with the new kind. */
function monthOfLines (period, book) {
  const lastDay = addDays(period.start, LONGEST_MONTH - 1)
  const { from } = cycleOn(period.cycles, lastDay)
  const start = from > period.start ? from : period.start
  const occurrences = occurrencesIn(book, { start: period.start, end: addDays(start, LONGEST_MONTH - 1) })

  const month = monthFrom(period.start)
  const oneOffs = occurrences.filter(({ terms, date }) => terms.repeat === 'once' && periodHolds(month, date))
  const repeating = occurrences.filter(({ terms, date }) => terms.repeat !== 'once' && date >= start)
  const aMonthOfEach = [...groupBy(repeating, ({ lineId }) => lineId).values()]
    .flatMap(times => times.slice(0, TIMES_A_MONTH[times[0].terms.repeat]))
    .map(occurrence => ({ ...occurrence, amount: atItsAverage(occurrence.amount, occurrence.terms.repeat) }))
  return [...oneOffs, ...aMonthOfEach]
}

/** A month of whole periods. Later ones seldom have a list yet, so those just gone say what they will cost. */
function monthOfGroceries (period, groceryLineOf) {
  const { every } = cycleOn(period.cycles, period.start)
  const count = TIMES_A_MONTH[every]
  let last = period
  for (let added = 1; added < count; added++) last = nextPeriod(last)

  const ahead = { start: period.start, end: last.end }
  const justGone = { start: periodsUpTo(period, count)[0].start, end: period.end }
  const costOf = ({ amount, plans }) => (plans.length >= count ? atItsAverage(amount, every) : amount)
  return Math.max(costOf(groceryLineOf(ahead)), costOf(groceryLineOf(justGone)))
}

/** What one-time income, such as 13th-month pay, leaves after one-time costs. With no other pay, it is the usual pay. */
function windfallIn (occurrences) {
  const hasUsualPay = occurrences.some(({ category, terms }) => category === 'income' && terms.repeat !== 'once')
  const oneOffs = occurrences.filter(({ terms }) => terms.repeat === 'once')
  return hasUsualPay ? Math.max(0, totalsOf(oneOffs, 0).capacity) : 0
}

/**
 * A month's income, savings, expenses and capacity, as they stand on `today`. Plans count on that capacity in every
 * month, so a `windfall` stands apart from it.
 */
export function monthlyBudgetOn (today, { payCycles, book, groceryLineOf, noLivingCosts }) {
  const period = periodOf(payCycles, today)
  const occurrences = monthOfLines(period, book)
  const totals = totalsOf(occurrences, monthOfGroceries(period, groceryLineOf))
  const windfall = windfallIn(occurrences)
  const hasExpenses = totals.expenses > 0 || Boolean(noLivingCosts)
  return { ...totals, capacity: totals.capacity - windfall, windfall, hasExpenses }
}

/** January 30 to February 27 holds no 28th, so a debt that is due on the 28th counts February's last day too. */
function monthOfDues (debt, month) {
  const { dues, amount } = minimumOf(debt, month)
  const dayAfter = addDays(month.end, 1)
  const isCutShort = dayOfMonth(dayAfter) < dayOfMonth(month.start)
  const lacksADue = isCutShort && dues.length < TIMES_A_MONTH[frequencyOf(debt)]
  return lacksADue ? minimumOf(debt, { ...month, end: dayAfter }).amount : amount
}

/** A month's `dues` from the latest payday, and the `arrears` that the present period's budget holds. */
export function monthlyDuesOn (today, { payCycles, debts }) {
  const month = monthFrom(periodOf(payCycles, today).start)
  return {
    dues: sumBy(debts, debt => monthOfDues(debt, month)),
    arrears: sumBy(arrearsByDebt(month.start, debts), ({ amount }) => amount)
  }
}
