// How often, and on which days, a debt is due.
import { msg, t } from '@lingui/core/macro'
import { addDays } from '../../../../../shared/calendar.js'
import { USUAL_CYCLES } from '../../../../../shared/periods.js'
import { optionsFrom, weekdayOptions } from '../../../Common/index.js'
import { upFrontIf } from './fieldTools.js'

const FREQUENCY_OPTIONS = optionsFrom({
  month: msg`Monthly`,
  halfMonth: msg`Twice a month`,
  twoWeeks: msg`Every two weeks`,
  week: msg`Weekly`,
  day: msg`Daily`,
  once: msg`Once`,
  list: msg`Different dates or amounts`,
  none: msg`No date yet`
})
const USUAL_PAYDAYS = USUAL_CYCLES.cutoff[0].days

/** The days that are offered when the borrower chooses how often they pay. */
export function startOfSchedule (every, values, { today, payCycle }) {
  const [dueDay, secondDay] = payCycle?.every === 'halfMonth' ? payCycle.days : USUAL_PAYDAYS
  const tomorrow = addDays(today, 1)
  if (every === 'day' && !values.addedOn && !values.behind) {
    return { firstDueOn: values.firstDueOn ?? tomorrow, offersFirstDue: true }
  }
  return {
    ...(values.offersFirstDue && { firstDueOn: undefined, offersFirstDue: false }),
    ...(every === 'halfMonth' && { dueDay, secondDay })
  }
}

export const frequencyField = context => ({
  name: 'every',
  kind: 'select',
  label: msg`How often you pay`,
  options: FREQUENCY_OPTIONS,
  follow: (every, values) => startOfSchedule(every, values, context)
})

/** Dues every two weeks run back from any one of them, so a next due that far off must also be the first. */
function startAtNextDue (dueOn, { every, addedOn, behind, firstDueOn, offersFirstDue }, today) {
  if (every !== 'twoWeeks' || addedOn || behind || (firstDueOn && !offersFirstDue)) return {}
  return { firstDueOn: dueOn >= addDays(today, 14) ? dueOn : undefined, offersFirstDue: true }
}

export const dateFields = today => [
  { name: 'dueDay', kind: 'wholeNumber', label: msg`Due day`, hint: msg`The day of the month. 31 means its last day.` },
  { name: 'secondDay', kind: 'wholeNumber', label: msg`Second due day` },
  { name: 'weekday', kind: 'select', label: msg`Day of the week`, options: weekdayOptions },
  {
    name: 'dueOn',
    kind: 'date',
    label: ({ every }) => (every === 'once' ? t`Due date` : t`Next due date`),
    follow: (dueOn, values) => startAtNextDue(dueOn, values, today)
  },
  { name: 'skipSundays', kind: 'switch', label: msg`No payment on Sundays` },
  {
    name: 'statementDay',
    kind: 'wholeNumber',
    label: ({ kind, instalment }) =>
      (kind === 'payLater' && instalment === 0 ? t`Statement day` : t`Statement day (optional)`),
    hint: msg`The day of the month when the bill is made. What you buy after it waits for the next bill.`
  },
  ...upFrontIf(({ every, addedOn }) => every === 'day' && !addedOn, {
    name: 'firstDueOn',
    kind: 'date',
    label: msg`First due date (optional)`,
    optional: true,
    follow: () => ({ offersFirstDue: false })
  })
]
