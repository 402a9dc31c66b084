// The days on which interest falls, and for what share of a month.
import { dayInMonth } from '../../calendar.js'
import { byDay } from '../days.js'
import { isCardOrTab } from '../kinds.js'
import { followsCurrentRules } from '../records.js'
import {
  DAYS_A_MONTH, bearsInterest, firstPayableDay, isDueInFull, isMonthly, repeats, shareOfMonth, termsApplyOn, termsHistory,
  termsOn, thirtiethsBetween
} from '../terms.js'

const WHOLE_MONTH = [1, 1]

/**
 * @typedef {object} InterestDay
 * @property {'interest'} kind
 * @property {string} day
 * @property {object} terms
 * @property {[number, number]} share Of a month, as a fraction.
 * @property {boolean} isMonthly It is its month's only one.
 * @property {string} dueOn What was paid ahead with this due still bears it.
 * @property {boolean} waivedWhileMet As on a card that is paid in full.
 */

/** The first due of a monthly loan whose date borrowed is known. Its interest is for the time since then. */
function firstPeriodOf (record, slots) {
  const [terms] = termsHistory(record)
  const isLoan = !isCardOrTab(record) && !terms.statementDay
  if (!record.borrowedOn || !isLoan || !isMonthly(terms)) return undefined
  const day = slots.firstFrom(firstPayableDay(record))?.day
  return day > record.borrowedOn ? { day, share: [thirtiethsBetween(record.borrowedOn, day), DAYS_A_MONTH] } : undefined
}

/** Gives a function from a month to its slots, with each {@link InterestDay} among them and first on its day. */
export function slotsWithInterest (record, slots) {
  const history = termsHistory(record)
  const bearing = history.filter(bearsInterest)
  const withEachDue = bearing.filter(terms => followsCurrentRules(record) && repeats(terms))
  const onceAMonth = bearing.filter(terms => !withEachDue.includes(terms))
  const firstPeriod = firstPeriodOf(record, slots)
  const firstPayable = firstPayableDay(record)

  function interestDay (day, terms, share, isMonthly) {
    const waivedWhileMet = record.type === 'bank_card' && withEachDue.includes(terms) && isDueInFull(terms)
    return { kind: 'interest', day, terms, share, isMonthly, dueOn: slots.follow(day).to, waivedWhileMet }
  }

  function withItsInterest (slot) {
    const { day, terms, count } = slot
    if (count === 0 || day <= record.trackedSince || !withEachDue.includes(terms)) return slot
    const [numerator, denominator] = day === firstPeriod?.day ? firstPeriod.share : shareOfMonth(terms)
    return [interestDay(day, terms, [numerator * count, denominator], isMonthly(terms)), slot]
  }

  const termsOnOwnDayIn = month => history.find(terms => termsApplyOn(terms, dayInMonth(month, terms.dueDay)))

  /** Exactly one interest day a month, however the due day changed within it. */
  function monthlyInterestIn (month) {
    const onOwnDay = history.length === 1 ? history[0] : termsOnOwnDayIn(month)
    const day = dayInMonth(month, (onOwnDay ?? termsOn(record, `${month}-01`)).dueDay)
    const terms = onOwnDay ?? termsOn(record, day)
    const falls = day > record.trackedSince && day >= firstPayable && onceAMonth.includes(terms)
    return falls ? interestDay(day, terms, WHOLE_MONTH, true) : undefined
  }

  return month => {
    const dues = slots.inMonth(month)
    const events = withEachDue.length > 0 ? dues.flatMap(withItsInterest) : dues
    const monthly = onceAMonth.length > 0 && monthlyInterestIn(month)
    return monthly ? [monthly, ...events].sort(byDay) : events
  }
}
