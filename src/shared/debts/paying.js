// The rules of the payment form.
import { formatMoney, sumBy } from '../money.js'
import { entryChange } from './changes.js'
import { debtAfter } from './debt.js'
import { instalmentOf } from './terms.js'
import { byRecording } from './timeline.js'

/** What is left of these dues, or the whole balance when that would leave a tenth of the minimum or less. */
export function offeredAmount (debt, dues) {
  if (dues.length === 0 || debt.balance === 0) return undefined
  const left = sumBy(dues, due => due.left)
  const minimum = debt.dueInFull ? 0 : instalmentOf(debt)
  return (debt.balance - left) * 10 <= minimum ? debt.balance : left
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
  if (dues.length <= 1) return [entryChange(debt, 'payments', { ...fields, id, amount, dueOn: dues[0]?.day }, now)]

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

/** How much too much these changes would take off the balance. An edit that lessens an overpayment passes. */
export function excessOf (debt, changes) {
  const { overpaid } = debtAfter(debt, changes)
  return overpaid > debt.overpaid ? overpaid : 0
}

export const describeExcess = excess => `This exceeds balance by ${formatMoney(excess)}.`
