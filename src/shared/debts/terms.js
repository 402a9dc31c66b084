// Terms are a debt's rate and schedule. Each set is kept with the days on which it applied.
import { remembered } from '../cached.js'
import { addDays, addMonths, dayInMonth, daysInMonth, formatDay, formatOrdinal, formatWeekday, monthOf, weekdayOf } from '../calendar.js'
import { formatMoney, scaleMoney } from '../money.js'

const knownDays = new Map()

/** Kept, since thirty years of a daily debt are ten thousand days and every such debt has the same ones. */
function everyNthDay (month, first, step) {
  return remembered(knownDays, `${month}/${first}/${step}`, () => {
    const length = Math.floor((daysInMonth(month) - first) / step) + 1
    return Array.from({ length }, (_, index) => dayInMonth(month, first + index * step))
  })
}

/** `perMonth` is a fraction: how many instalments make a month. */
const FREQUENCIES = {
  month: {
    perMonth: [1, 1],
    daysIn: (month, { dueDay }) => [dayInMonth(month, dueDay)],
    describe: ({ dueDay }) => `every ${formatOrdinal(dueDay)}`
  },
  halfMonth: {
    perMonth: [2, 1],
    daysIn: (month, { dueDay, schedule }) => [dayInMonth(month, dueDay), dayInMonth(month, schedule.secondDay)].sort(),
    describe: ({ dueDay, schedule }) => `every ${formatOrdinal(dueDay)} and ${formatOrdinal(schedule.secondDay)}`
  },
  week: {
    perMonth: [52, 12],
    daysIn: (month, { schedule }) => everyNthDay(month, 1 + (schedule.weekday - weekdayOf(`${month}-01`) + 7) % 7, 7),
    describe: ({ schedule }) => `every ${formatWeekday(schedule.weekday)}`
  },
  day: {
    perMonth: [30, 1],
    daysIn: month => everyNthDay(month, 1, 1),
    describe: () => 'every day'
  },
  once: {
    perMonth: [0, 1],
    daysIn: (month, { schedule }) => (schedule.dueOn.startsWith(month) ? [schedule.dueOn] : []),
    describe: ({ schedule, ledger }) => `on ${formatDay(ledger?.schedule.extendedTo ?? schedule.dueOn)}`
  }
}

export const frequencyOf = terms => terms.schedule?.every ?? 'month'
export const isDueInFull = terms => frequencyOf(terms) === 'once' || terms.schedule?.inFull === true
export const scheduledDaysIn = (month, terms) => FREQUENCIES[frequencyOf(terms)].daysIn(month, terms)
export const instalmentsPerMonth = terms => FREQUENCIES[frequencyOf(terms)].perMonth
export const monthlyEquivalent = (amount, every) => scaleMoney(amount, ...FREQUENCIES[every].perMonth)

/** The first time after `day` that a day of the month comes round. */
export function monthlyDayAfter (day, number) {
  const thisMonth = dayInMonth(monthOf(day), number)
  return thisMonth > day ? thisMonth : dayInMonth(addMonths(monthOf(day), 1), number)
}

/** What one due asks for, before it is capped at what is owed. */
export const instalmentOf = terms => (isDueInFull(terms) ? Infinity : terms.schedule?.amount ?? terms.minPayment)

/** Lenders fold a tenth of an instalment or less into the last payment rather than bill again for it. */
export const isSmallRemainder = (remainder, instalment) => remainder * 10 <= instalment

/** "₱1,000.00 every 20th". */
export function describeTerms (terms) {
  const instalment = instalmentOf(terms)
  if (instalment === 0) return 'No fixed payment'
  const amount = isDueInFull(terms) ? 'In full' : formatMoney(instalment)
  return `${amount} ${FREQUENCIES[frequencyOf(terms)].describe(terms)}`
}

export const termsOf = ({ monthlyRatePct, minPayment, dueDay, schedule }) => ({ monthlyRatePct, minPayment, dueDay, schedule })

/** Every set of terms, oldest first. The first has no `since` and the last has no `replacedOn`. */
export function termsHistory (record) {
  const history = [...record.earlierTerms ?? [], termsOf(record)]
  return history.map((terms, index) => ({ ...terms, since: history[index - 1]?.replacedOn }))
}

export const termsApplyOn = ({ since, replacedOn }, day) => (!since || since <= day) && (!replacedOn || day < replacedOn)

/** The first day on which the lender expects a payment, whether or not the debt had been added by then. */
export function firstPayableDay ({ borrowedOn, firstDueOn }) {
  return firstDueOn ?? (borrowedOn ? addDays(borrowedOn, 1) : '')
}

export function describeRate ({ monthlyRatePct, interestIncluded, rateUnknown }) {
  if (Number(monthlyRatePct) > 0) return `${monthlyRatePct}% a month`
  if (interestIncluded) return 'Already included'
  return rateUnknown ? 'Not known' : 'No interest'
}
