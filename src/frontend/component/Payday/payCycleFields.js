import { msg, t } from '@lingui/core/macro'
import { formatWeekday } from '../../../shared/calendar.js'
import { describeMonthly, describeTwiceAMonth } from '../Budget/lineWords.js'
import { optionsFrom, weekdayOptions } from '../Common/index.js'

const HOW_OFTEN = {
  halfMonth: msg`Twice a month`,
  week: msg`Weekly`,
  twoWeeks: msg`Every two weeks`,
  month: msg`Monthly`,
  varies: msg`Daily, or it varies`
}
const DAY_HINT = msg`A day of the month. For the last day, type 31.`

const isPaid = answer => ({ paid }) => paid === answer

/** The questions about paydays, for onboarding and Settings. */
export const PAY_CYCLE_FIELDS = [
  {
    name: 'paid',
    kind: 'choice',
    label: msg`How often are you paid?`,
    options: optionsFrom(HOW_OFTEN),
    hint: ({ paid }) => (paid === 'varies' ? msg`Your budget runs Monday to Sunday. Record each day’s takings on Home.` : undefined)
  },
  { name: 'firstDay', kind: 'wholeNumber', label: msg`First payday of the month`, when: isPaid('halfMonth') },
  { name: 'secondDay', kind: 'wholeNumber', label: msg`Second payday of the month`, hint: DAY_HINT, when: isPaid('halfMonth') },
  { name: 'weekday', kind: 'select', label: msg`Payday`, options: weekdayOptions, when: isPaid('week') },
  { name: 'onePayday', kind: 'date', label: msg`Your last or next payday`, when: isPaid('twoWeeks') },
  { name: 'monthDay', kind: 'wholeNumber', label: msg`Payday`, hint: DAY_HINT, when: isPaid('month') }
]

export function describeCycle ({ every, varies, weekday: weekdayNumber, days }) {
  if (varies) return t`Daily, or it varies`
  if (every === 'halfMonth') return describeTwiceAMonth(days)
  if (every === 'month') return describeMonthly(days[0])
  if (every === 'twoWeeks') return t`Every two weeks`
  const weekday = formatWeekday(weekdayNumber)
  return t`Every ${weekday}`
}
