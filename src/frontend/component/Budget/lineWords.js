import { msg, t } from '@lingui/core/macro'
import { cutoffDayNumbers, keptMonthDay } from '../../../shared/budget/repeats.js'
import { formatOrdinal, formatWeekday, weekdayOf } from '../../../shared/calendar.js'

export const CATEGORY_LABELS = {
  income: msg`Income`,
  savings: msg`Savings`,
  household: msg`Household`,
  recurring: msg`Recurring need`,
  other: msg`Other expense`
}

export const REPEAT_LABELS = {
  once: msg`One time`,
  day: msg`Every day`,
  week: msg`Each week`,
  twoWeeks: msg`Every two weeks`,
  cutoff: msg`Twice a month`,
  month: msg`Monthly`
}

export function describeTwiceAMonth (dayNumbers) {
  const [first, second] = dayNumbers.map(formatOrdinal)
  return t`Every ${first} and ${second}`
}

export function describeMonthly (dayNumber) {
  const first = formatOrdinal(dayNumber)
  return dayNumber === 31 ? t`Monthly on the last day` : t`Monthly on the ${first}`
}

export function describeRepeat (terms) {
  if (terms.repeat === 'once') return t`One time`
  if (terms.repeat === 'day') return t`Every day`
  if (terms.repeat === 'cutoff') return describeTwiceAMonth(cutoffDayNumbers(terms))
  if (terms.repeat === 'month') return describeMonthly(keptMonthDay(terms))
  const weekday = formatWeekday(weekdayOf(terms.date))
  return terms.repeat === 'week' ? t`Every ${weekday}` : t`Every other ${weekday}`
}
