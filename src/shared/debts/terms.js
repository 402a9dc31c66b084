// Terms are what was agreed: the rate, the schedule and the late charges. Each set has the days on which it applies.
import { cached, remembered } from '../cached.js'
import {
  addDays, addMonths, dayInMonth, dayOfMonth, daysBetween, daysInMonth, monthOf, monthsBetween, weekdayOf
} from '../calendar.js'
import { scaleMoney } from '../money.js'
import { byDay } from './days.js'

export const DAYS_A_MONTH = 30
const SUNDAY = 7

const knownDays = new Map()

/** Kept, since thirty years of a daily debt are ten thousand days and every such debt has the same ones. */
function everyNthDay (month, first, step) {
  return remembered(knownDays, `${month}/${first}/${step}`, () => {
    const length = Math.floor((daysInMonth(month) - first) / step) + 1
    return Array.from({ length }, (_, index) => dayInMonth(month, first + index * step))
  })
}

const weekdaysIn = (month, weekday) => everyNthDay(month, 1 + (weekday - weekdayOf(`${month}-01`) + 7) % 7, 7)

function fortnightsIn (month, { schedule }) {
  const daysToOne = daysBetween(`${month}-01`, schedule.dueOn)
  return everyNthDay(month, 1 + (daysToOne % 14 + 14) % 14, 14)
}

function collectionDaysIn (month, { schedule }) {
  const days = everyNthDay(month, 1, 1)
  if (!schedule.skipSundays) return days
  const sundays = weekdaysIn(month, SUNDAY)
  return days.filter(day => !sundays.includes(day))
}

/** The schedules that repeat. Each has `dues` dues in `months` months. */
const REPEATS = {
  month: { dues: 1, months: 1, daysIn: (month, { dueDay }) => [dayInMonth(month, dueDay)] },
  halfMonth: {
    dues: 2,
    months: 1,
    daysIn: (month, { dueDay, schedule }) => [dayInMonth(month, dueDay), dayInMonth(month, schedule.secondDay)].sort()
  },
  twoWeeks: { dues: 26, months: 12, daysIn: fortnightsIn },
  week: { dues: 52, months: 12, daysIn: (month, { schedule }) => weekdaysIn(month, schedule.weekday) },
  day: { dues: DAYS_A_MONTH, months: 1, daysIn: collectionDaysIn }
}

export const frequencyOf = terms => terms.schedule?.every ?? 'month'
export const isMonthly = terms => frequencyOf(terms) === 'month'
export const oneOffDayOf = terms => (frequencyOf(terms) === 'once' ? terms.schedule.dueOn : undefined)
export const isDueInFull = terms => frequencyOf(terms) === 'once' || terms.schedule?.inFull === true

/** What one due asks for before it is capped at what is owed. On a card this is the floor; a list has no one amount. */
export function instalmentOf (terms) {
  if (isDueInFull(terms)) return Infinity
  return frequencyOf(terms) === 'list' ? 0 : terms.schedule?.amount ?? terms.minPayment
}

/** The dues of a list or a one-off loan as `{ day, amount }`, in order. */
export function listedDuesOf ({ schedule }) {
  if (schedule?.every === 'once') return [{ day: schedule.dueOn, amount: Infinity }]
  return schedule?.every === 'list' ? [...schedule.list].sort(byDay) : []
}

/** A pay-later account has a bill every month, even when all that it asks for is parts of purchases. */
export function repeats (terms) {
  const asksSomething = instalmentOf(terms) > 0 || Number(terms.schedule?.percent) > 0 || terms.statementDay !== undefined
  return frequencyOf(terms) in REPEATS && asksSomething
}

export const hasPaymentSet = terms => repeats(terms) || !(frequencyOf(terms) in REPEATS)

/** The days of a month on which repeating terms put a due. A day is there twice when two dues meet on it. */
export const scheduledDaysIn = (month, terms) => REPEATS[frequencyOf(terms)].daysIn(month, terms)

/** The part of a month between two dues of a repeating schedule, as `[numerator, denominator]`. */
export function shareOfMonth (terms) {
  const { months, dues } = REPEATS[frequencyOf(terms)]
  return [months, dues]
}

export const monthlyEquivalent = (amount, every) =>
  (every in REPEATS ? scaleMoney(amount, REPEATS[every].dues, REPEATS[every].months) : 0)

/** Whole months count 30 each and the days left over 1: January 15 to March 20 is 65. */
export function thirtiethsBetween (from, to) {
  const sameDayIn = months => dayInMonth(addMonths(monthOf(from), months), dayOfMonth(from))
  const calendarMonths = monthsBetween(from, to)
  const wholeMonths = sameDayIn(calendarMonths) > to ? calendarMonths - 1 : calendarMonths
  return wholeMonths * DAYS_A_MONTH + daysBetween(sameDayIn(wholeMonths), to)
}

/** Lenders fold a tenth of an instalment or less into the last payment rather than bill again for it. */
export const isSmallRemainder = (remainder, instalment) => remainder * 10 <= instalment

export const termsOf = ({ monthlyRatePct, minPayment, dueDay, schedule, statementDay, late, fromPay }) =>
  ({ monthlyRatePct, minPayment, dueDay, schedule, statementDay, late, fromPay })

/** Every set of terms, oldest first. The first has no `since` and the last has no `replacedOn`. */
export const termsHistory = cached(record => {
  const history = [...record.earlierTerms ?? [], record]
  return history.map((terms, index) => ({
    ...termsOf(terms), since: history[index - 1]?.replacedOn, replacedOn: terms.replacedOn
  }))
})

export const termsApplyOn = ({ since, replacedOn }, day) => (!since || since <= day) && (!replacedOn || day < replacedOn)
export const termsOn = (record, day) => termsHistory(record).find(terms => termsApplyOn(terms, day))
export const bearsInterest = terms => Number(terms.monthlyRatePct) > 0

/** The first day on which the lender expects a payment, whether or not the debt had been added by then. */
export function firstPayableDay ({ borrowedOn, firstDueOn }) {
  return firstDueOn ?? (borrowedOn ? addDays(borrowedOn, 1) : '')
}

/** Whether all that will ever be owed is already in the balance, as on a loan with its interest included. */
export function hasFixedTotal (record, day) {
  const nowAndLater = termsHistory(record).filter(({ replacedOn }) => !replacedOn || replacedOn > day)
  const takesPurchases = record.type === 'bank_card' || record.kind === 'payLater' || nowAndLater[0].statementDay
  return !takesPurchases && !nowAndLater.some(bearsInterest)
}
