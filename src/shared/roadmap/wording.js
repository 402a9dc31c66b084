import { dayOfMonth, daysBetween, formatMonth, monthOf, monthsBetween } from '../calendar.js'
import { formatMoney } from '../money.js'
import { countOf } from '../text.js'
import { paymentsOf } from './roadmap.js'

export const NEVER = 'never pays off at this amount'
export const STRATEGY_NAMES = { snowball: 'Smallest balance first', avalanche: 'Highest rate first' }

/** When a roadmap or one of its courses ends: "Dec 2027", or why it does not. */
export function describeEnd ({ freeOn, neverAtThisAmount }) {
  if (freeOn) return formatMonth(monthOf(freeOn))
  return neverAtThisAmount ? NEVER : 'over 30 years'
}

function describeMonths (months) {
  if (months < 24) return countOf(months, 'month')
  const years = countOf(Math.floor(months / 12), 'year')
  return months % 12 === 0 ? years : `${years} ${countOf(months % 12, 'month')}`
}

/** "today", "in 9 days", "in 12 months". A part of a month counts as one. */
export function describeWait (today, day) {
  const days = daysBetween(today, day)
  if (days === 0) return 'today'
  if (days <= 45) return `in ${countOf(days, 'day')}`
  return `in ${describeMonths(monthsBetween(today, day) + (dayOfMonth(day) > dayOfMonth(today) ? 1 : 0))}`
}

/** "3 months sooner and ₱512.00 less interest", or '' when it saves neither. */
export function describeSaving ({ months, interest }) {
  const sooner = months > 0 && `${describeMonths(months)} sooner`
  const cheaper = interest > 0 && `${formatMoney(interest)} less interest`
  return [sooner, cheaper].filter(Boolean).join(' and ')
}

/** "12 payments, the last ₱1,065.58", for a course that comes to an end. */
export function describePayments (course) {
  const amounts = paymentsOf(course).map(payment => payment.amount)
  const last = formatMoney(amounts.at(-1))
  return amounts.length === 1 ? `One payment of ${last}` : `${amounts.length} payments, the last ${last}`
}

export function describeChoice ({ strategy, extraMonthly }) {
  const extra = extraMonthly > 0 ? `${formatMoney(extraMonthly)} extra a month` : 'no extra'
  return `${STRATEGY_NAMES[strategy].toLowerCase()}, ${extra}`
}

export function describeStanding ({ status, planned, actual }) {
  if (status === 'done') return 'Every debt in this plan is paid.'
  if (status === 'notDueYet') return 'No due date has passed yet.'
  return `You have paid ${formatMoney(actual)} of the ${formatMoney(planned)} planned so far.`
}
