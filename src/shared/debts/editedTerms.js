// What an edit of the debt form makes of a debt's terms: new ones from today, or a mistake mended in the past too.
import { addDays } from '../calendar.js'
import { changedTotal, hasOneSchedule } from './changedTotal.js'
import { termsFrom } from './debtForm.js'
import { answersIn, isDated } from './debtQuestions.js'
import { pastDues } from './dues.js'
import { frequencyOf, termsHistory, termsOf, termsOn } from './terms.js'

const TERM_QUESTIONS = [
  'every', 'ratePct', 'laterRateFrom', 'laterRatePct', 'instalment', 'minimumPct', 'inFull', 'dueDay', 'secondDay', 'weekday',
  'skipSundays', 'dueOn', 'dues', 'statementDay', 'lateBy', 'lateFee', 'latePesos', 'latePct', 'lateOf', 'fromPay',
  'dropsEarlierTerms'
]
// The parts of the terms that can be mended one by one.
const SCHEDULE_PARTS = [['minPayment', 'schedule'], ['dueDay'], ['statementDay']]
const OTHER_PARTS = [['monthlyRatePct'], ['late'], ['fromPay']]

const isSame = (left, right) => JSON.stringify(left) === JSON.stringify(right)
const differIn = (part, left, right) => part.some(name => !isSame(left[name], right[name]))

export const isSameSchedule = (left, right) => !differIn(SCHEDULE_PARTS.flat(), left, right)

/** Whether the terms were changed since the form `opened`. The values may still be unfinished. */
export function termsDiffer (opened, values) {
  const [before, after] = [opened, values].map(answersIn)
  const isYearly = after.interest === 'year'
  return isYearly || TERM_QUESTIONS.some(name => !isSame(before[name] || undefined, after[name] || undefined))
}

function listedDaysOf (values) {
  if (!isDated(values)) return []
  return values.every === 'once' ? [values.dueOn] : (values.dues ?? []).map(({ day }) => day)
}

export const setsPassedDate = (opened, values, today) =>
  listedDaysOf(values).some(day => day < today && !listedDaysOf(opened).includes(day))

/** New terms that can only mend a mistake: they replace all before them, change the total, or set a date that has passed. */
export function mendsTerms (debt, opened, values) {
  if (values.dropsEarlierTerms || (values.totalFollows && changedTotal(debt, opened, values))) return true
  return values.every === opened.every && hasOneSchedule(debt.record) && setsPassedDate(opened, values, debt.today)
}

/** `termsFrom` is 'today', 'start', or 'lastChange' for the day of {@link lastChangeOf}. */
export const appliesToPast = (debt, opened, values) =>
  debt.trackedSince >= debt.today || values.termsFrom !== 'today' || mendsTerms(debt, opened, values)

/** The day on which the terms that the form shows replaced earlier ones, if they did. */
export const lastChangeOf = ({ record, today }) => termsOn(record, addDays(today, 1)).since

/**
 * The terms that stay as they were. New ones start today, or tomorrow if today's interest or due has fallen. Terms that
 * began only today give way at once, so that a slip which put a due on today can be taken back.
 */
function termsUntilToday (debt) {
  const { record, today } = debt
  const hasDueFallen = pastDues(debt, today).length > 0
  const hasInterestFallen = debt.entries.some(({ kind, day }) => kind === 'interest' && day === today)
  const beganToday = lastChangeOf(debt) === today
  const startsOn = (hasDueFallen || hasInterestFallen) && !beganToday ? addDays(today, 1) : today
  const past = termsHistory(record).filter(({ since }) => !since || since < startsOn)
  return past.map((terms, index) =>
    ({ ...termsOf(terms), replacedOn: index < past.length - 1 ? terms.replacedOn : startsOn }))
}

/**
 * The terms before those that the form showed, with only the parts that were changed in it. So a late fee that is
 * filled in afterwards leaves a promotional rate in its months, and a new due day leaves a schedule of another kind.
 */
function mendedEarlierTerms (earlier, shown, typed) {
  const mended = earlier.map(terms => {
    const parts = frequencyOf(terms) === frequencyOf(shown) ? [...SCHEDULE_PARTS, ...OTHER_PARTS] : OTHER_PARTS
    const changed = parts.filter(part => differIn(part, shown, typed)).flat().map(name => [name, typed[name]])
    return { ...termsOf(terms), ...Object.fromEntries(changed), replacedOn: terms.replacedOn }
  })
  return mended.every(terms => isSame(termsOf(terms), termsOf(typed))) ? [] : mended
}

/** Every set of the debt's terms after the edit, oldest first. */
export function editedTerms (debt, opened, values) {
  const typed = termsFrom(answersIn(values), debt.today)
  if (values.dropsEarlierTerms) return typed
  if (!appliesToPast(debt, opened, values)) return [...termsUntilToday(debt), ...typed]
  const earlier = (debt.record.earlierTerms ?? []).filter(({ replacedOn }) => replacedOn <= lastChangeOf(debt))
  if (values.termsFrom === 'lastChange' && !mendsTerms(debt, opened, values)) return [...earlier, ...typed]
  const [shown] = termsFrom(answersIn(opened), debt.today)
  return [...mendedEarlierTerms(earlier, shown, typed[0]), ...typed]
}
