// The rules of the payment form.
import { addDays, isDay } from '../calendar.js'
import { formatMoney, sumBy } from '../money.js'
import { entryChange } from './changes.js'
import { debtAfter } from './debt.js'
import { duesBetween, uncoveredDues } from './dues.js'
import { instalmentOf, isSmallRemainder } from './terms.js'
import { byRecording } from './timeline.js'

const DUES_OFFERED = 12

/** The dues that a payment may name: the oldest uncovered, the latest covered (to pay extra), and `named`. */
export function duesToChoose (debt, named) {
  const uncovered = uncoveredDues(debt, Math.min(DUES_OFFERED, debt.unpaidDues.length + 3))
  const nearby = duesBetween(debt, addDays(debt.today, -31), addDays(debt.today, 62))
  const dues = [...uncovered, ...nearby.filter(({ left }) => left === 0).slice(-1)]
  if (!named || dues.some(({ day }) => day === named)) return dues
  return [...duesBetween(debt, named, named), ...dues]
}

/** The due on `day` and the uncovered ones after it, `count` in all. */
export function duesFrom (debt, day, count = 1) {
  if (!isDay(day)) return []
  if (count === 1) return duesBetween(debt, day, day)
  return uncoveredDues(debt, debt.unpaidDues.length + DUES_OFFERED + count).filter(due => due.day >= day).slice(0, count)
}

/** What is left of these dues, or the whole balance when that would leave a tenth of the minimum or less. */
export function offeredAmount (debt, dues) {
  const left = sumBy(dues, due => due.left)
  if (left === 0) return undefined
  const minimum = debt.dueInFull ? 0 : instalmentOf(debt)
  return isSmallRemainder(debt.balance - left, minimum) ? debt.balance : left
}

/**
 * The opening balance or statement that may already hold a payment of this date, as `{ kind, day, amount }`.
 * `existing` is the payment's record when it is being edited: a statement recorded after it absorbs it unasked.
 */
export function balanceThatMayHold (debt, paidOn, existing) {
  const isEarlier = ({ record }) => !record || !existing || byRecording(record, existing) < 0
  const balances = debt.entries.filter(entry => ['opening', 'statement'].includes(entry.kind) && entry.day > paidOn)
  return balances.filter(isEarlier).at(-1)
}

/**
 * One payment, or one for each of several dues, since a surplus never covers a future due.
 * With `eachOnItsDay`, a due that has passed is recorded as paid on its own day.
 */
export function paymentChanges (debt, { id, amount, eachOnItsDay, ...fields }, dues, now) {
  if (dues.length <= 1) return [entryChange(debt, 'payments', { ...fields, id, amount, dueOn: dues[0]?.day ?? fields.dueOn }, now)]

  const changes = []
  let rest = amount
  for (const [index, due] of dues.entries()) {
    const share = index === dues.length - 1 ? rest : Math.min(rest, due.left)
    if (share === 0) break
    const paidOn = eachOnItsDay && due.day < fields.paidOn ? due.day : fields.paidOn
    changes.push(entryChange(debt, 'payments', { ...fields, id: `${id}:${index}`, amount: share, paidOn, dueOn: due.day }, now))
    rest -= share
  }
  return changes
}

/** The balance after these changes, by how much they would overpay the debt, and whether they clear it. An edit that lessens an overpayment passes. */
export function outcomeOf (debt, changes) {
  const { overpaid, balance } = debtAfter(debt, changes)
  return { balance, excess: overpaid > debt.overpaid ? overpaid : 0, clears: debt.balance > 0 && balance === 0 }
}

export const describeExcess = excess => `This exceeds balance by ${formatMoney(excess)}.`
