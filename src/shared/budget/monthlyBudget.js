// A month's figures, for the roadmap and the habit estimate. The month is counted from the latest payday,
// because the calendar month in which someone starts holds only part of their pay.
import { addDays, addMonths, dayInMonth, dayOfMonth, monthOf } from '../calendar.js'
import { groupBy } from '../groups.js'
import { scaleMoney, sumBy } from '../money.js'
import { cycleOn, nextPeriod, periodHolds, periodOf, periodsUpTo } from '../periods.js'
import { totalsOf } from './budget.js'
import { arrearsByDebt, minimumsByDebt } from './debtsInBudget.js'
import { occurrencesIn } from './occurrences.js'

const LONGEST_MONTH = 31
const SHORTEST_MONTH = 28

// How many times a month holds each thing. Four weeks fall short of it, so they count as 52 ÷ 12.
const TIMES_A_MONTH = { day: 30, week: 4, twoWeeks: 2, cutoff: 2, halfMonth: 2, month: 1 }
const atItsAverage = (amount, pace) => (pace === 'week' || pace === 'twoWeeks' ? scaleMoney(amount, 13, 12) : amount)

const monthFrom = start => ({ start, end: addDays(dayInMonth(addMonths(monthOf(start), 1), dayOfMonth(start)), -1) })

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

/** A month's income, savings, expenses and capacity, as they stand on `today`. */
export function monthlyBudgetOn (today, { payCycles, book, groceryLineOf, noLivingCosts }) {
  const period = periodOf(payCycles, today)
  const totals = totalsOf(monthOfLines(period, book), monthOfGroceries(period, groceryLineOf))
  return { ...totals, hasExpenses: totals.expenses > 0 || Boolean(noLivingCosts) }
}

/** A month's `dues`, and the `arrears` that it began with. */
export function monthlyDuesOn (today, { payCycles, debts }) {
  const { start } = periodOf(payCycles, today)
  // From the 28th or earlier, a month holds each day of the month exactly once, also in February.
  const month = monthFrom(dayInMonth(monthOf(start), Math.min(dayOfMonth(start), SHORTEST_MONTH)))
  const totalOf = rows => sumBy(rows, ({ amount }) => amount)
  return { dues: totalOf(minimumsByDebt(month, debts)), arrears: totalOf(arrearsByDebt(month.start, debts)) }
}
