import { msg, plural, t } from '@lingui/core/macro'
import { dayOfMonth, daysBetween, formatMonth, monthOf, monthsBetween } from '../../../shared/calendar.js'
import { formatMoney, sumBy } from '../../../shared/money.js'
import { duesPaidIn } from '../../../shared/roadmap/counted.js'

export const STRATEGY_NAMES = {
  snowball: msg`Smallest balance first`,
  avalanche: msg`Highest rate first`,
  own: msg`My own order`
}

export const formatMonthOf = day => formatMonth(monthOf(day))

/** When one debt's course ends, or why it does not. */
export function describeEnd ({ debt, freeOn, neverAtThisAmount }) {
  if (freeOn) return formatMonthOf(freeOn)
  if (!debt.hasPaymentSet) return t`no payment set`
  return neverAtThisAmount ? t`never pays off at this amount` : t`no end within 30 years`
}

export const describeDate = ({ freeOn }) => (freeOn ? formatMonthOf(freeOn) : t`No date yet`)

/** How far off a roadmap's date is, and what it costs. A part of a month counts as one. */
export function describeWait ({ today, freeOn, interest, lateCharges }) {
  const days = daysBetween(today, freeOn)
  const months = monthsBetween(today, freeOn) + (dayOfMonth(freeOn) > dayOfMonth(today) ? 1 : 0)
  const wait = days <= 45
    ? plural(days, { 0: 'That is today.', 1: 'That is tomorrow.', other: 'That is in # days.' })
    : t`That is in ${months} months.`
  const amount = formatMoney(interest + lateCharges)
  if (lateCharges > 0) return `${wait} ${t`${amount} of interest and late charges is still to come.`}`
  return `${wait} ${interest > 0 ? t`${amount} of interest is still to come.` : t`No interest is still to come.`}`
}

/** What a roadmap's date counts on. */
export function describeAssumption ({ choice, monthlySum, months }, isPlan) {
  const amount = formatMoney(monthlySum)
  if (months.some(month => month.isShort)) {
    const limit = formatMoney(choice.ceiling)
    return t`If you pay up to ${limit} a month, with some dues paid late.`
  }
  if (monthlySum === 0) return t`If you pay each due on time.`
  return isPlan
    ? t`If you keep to your plan of about ${amount} a month.`
    : t`If you keep paying about ${amount} a month, even as minimums fall or end.`
}

/** What the first month that the ceiling cuts short would need in all, to set beside that ceiling. */
export function describeNeed (roadmap, debts) {
  const short = roadmap.months.find(month => month.isShort)
  if (!short) return undefined
  const amount = formatMoney(duesPaidIn(short.month, debts) + short.needed)
  const month = formatMonth(short.month)
  return t`Paying every due on time would need ${amount} in ${month}.`
}

/** For a saving of months, pesos or both. */
export function describeSaving ({ months, charges }) {
  const amount = formatMoney(charges)
  const sooner = months > 0 && plural(months, { 1: 'You finish # month sooner.', other: 'You finish # months sooner.' })
  return [sooner, charges > 0 && t`You pay ${amount} less in interest and charges.`].filter(Boolean).join(' ')
}

export function describeStanding ({ status, planned, actual }) {
  if (status === 'done') return t`Every debt in this plan is paid.`
  if (status === 'notDueYet') return t`No payment date of this plan has passed yet.`
  const paid = formatMoney(actual)
  const asked = formatMoney(planned)
  if (actual > planned) return t`You have paid ${paid}, more than the ${asked} planned so far.`
  return t`You have paid ${paid} of the ${asked} planned so far.`
}

/** Names what archived debts still hold, or is undefined when they hold nothing. */
export function describeSetAside (debts) {
  const owed = sumBy(debts, debt => (debt.status === 'archived' ? debt.balance : 0))
  const amount = formatMoney(owed)
  return owed > 0 ? t`${amount} is still owed on debts that you archived. It is not counted here.` : undefined
}
