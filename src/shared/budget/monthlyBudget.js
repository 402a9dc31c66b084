// A month's figures, for the roadmap and the habit estimate. The month is counted from the latest payday,
// because the calendar month in which someone starts holds only part of their pay.
import { addDays, addMonths, dayInMonth, dayOfMonth, daysBetween, monthOf } from '../calendar.js'
import { scaleMoney } from '../money.js'
import { nextPeriod } from '../periods.js'
import { budgetFor, totalsOf } from './budget.js'

const MONTH_END = {
  week: ({ start }) => addDays(dayInMonth(addMonths(monthOf(start), 1), dayOfMonth(start)), -1),
  cutoff: period => nextPeriod(period).end,
  month: ({ end }) => end
}

/** A month that starts on a Monday holds five of them, so weekly lines count at their average, 52 ÷ 12. */
function withAverageWeeks (occurrences, start) {
  const fifthWeek = addDays(start, 28)
  return occurrences.flatMap(occurrence => {
    if (occurrence.terms.repeat !== 'week') return occurrence
    return occurrence.date < fifthWeek ? { ...occurrence, amount: scaleMoney(occurrence.amount, 13, 12) } : []
  })
}

/** The totals of the month that starts with `period`, the current one. */
export function monthlyBudgetFrom (period, sources) {
  const month = { kind: period.kind, start: period.start, end: MONTH_END[period.kind](period) }
  const { occurrences, groceries, minimums } = budgetFor(month, sources)
  // Later weeks seldom have a grocery list yet; the month just gone says what they will cost.
  const monthJustGone = { start: addDays(period.end, -daysBetween(month.start, month.end)), end: period.end }
  return totalsOf(
    period.kind === 'week' ? withAverageWeeks(occurrences, month.start) : occurrences,
    Math.max(groceries, sources.groceryLineOf(monthJustGone).amount),
    minimums
  )
}
