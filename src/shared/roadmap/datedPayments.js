// The projection counts in months. This puts its payments on a debt's real due days.
import { cached } from '../cached.js'
import { frequencyOf, instalmentOf, isDueInFull, isSmallRemainder } from '../debts/terms.js'
import { sumBy } from '../money.js'
import { dueDaysAfter, duesWithin } from './position.js'

const knownDaysOf = cached(position => {
  const { day } = position.firstDue
  return { days: [day], later: dueDaysAfter(position, day) }
})

/** The day of a position's due, counted from 0. Every roadmap over one position shares the list. */
function dayOfDue (position, index) {
  const { days, later } = knownDaysOf(position)
  while (days.length <= index) days.push(later.next().value)
  return days[index]
}

const oneAMonth = schedule => schedule.map(({ payment, extra, interest }) => ({ amount: payment, extra, interest }))

/** Minimums go as real instalments. A month's interest comes with its first one, and its extra with its last. */
function asInstalments (position, schedule) {
  const instalment = instalmentOf(position)
  const payments = []
  let left = sumBy(schedule, row => row.payment - row.extra)
  do {
    const due = payments.length === 0 ? position.firstDue.left : instalment
    const amount = isSmallRemainder(left - due, instalment) ? left : due
    payments.push({ amount, extra: 0, interest: 0 })
    left -= amount
  } while (left > 0)

  const paymentAt = index => payments[Math.min(index, payments.length - 1)]
  schedule.forEach(({ interest, extra }, month) => {
    paymentAt(duesWithin(position, month)).interest += interest
    const last = paymentAt(duesWithin(position, month + 1) - 1)
    last.amount += extra
    last.extra += extra
  })
  return payments
}

export const isPaidMonthly = position => isDueInFull(position) || frequencyOf(position) === 'month'

/** `{ day, amount, extra, interest, balance }` for each due, oldest first, after one for anything overdue. */
export function datedPayments (position, schedule) {
  const { day, overdue } = position
  let balance = position.balance - overdue
  const catchUp = overdue > 0 ? [{ day, amount: overdue, extra: 0, interest: 0, balance, isCatchUp: true }] : []
  if (schedule.length === 0) return catchUp

  const payments = isPaidMonthly(position) ? oneAMonth(schedule) : asInstalments(position, schedule)
  payments.forEach((payment, index) => {
    balance += payment.interest - payment.amount
    payment.day = dayOfDue(position, index)
    payment.balance = Math.max(0, balance)
  })
  return catchUp.concat(payments)
}
