// A promise is an entry of a debt's log with an amount and a day. Whether it was kept follows from the payments.
import { addDays } from '../calendar.js'
import { cashPaidIn } from '../debts/dues.js'
import { sumBy } from '../money.js'
import { compareText } from '../text.js'

/**
 * @typedef {object} PromiseToPay The log entry, with its `amount`, the `day` it was made, the day it is `promisedFor`, and:
 * @property {number} left
 * @property {'open'|'missed'|'replaced'|'kept'|'keptLate'} state A missed promise is replaced by the next one made.
 */

const isPromise = ({ kind, amount, promisedFor }) => kind === 'promise' && amount > 0 && Boolean(promisedFor)

/**
 * The `onTopOf` of a promise made today: what was paid already today, and what the borrower is `payingNow`.
 * "₱500 now and ₱1,000 on payday" is not half kept by the ₱500.
 */
export const paidBeforePromise = (debt, payingNow = 0) => cashPaidIn(debt, { start: debt.today, end: debt.today }) + payingNow

/** Takes what it can of the `payments`, each `{ day, unused }`, so that none keeps two promises. */
function fill (promise, payments) {
  let notYetTowardsIt = promise.onTopOf ?? 0
  let left = promise.amount
  for (const payment of payments) {
    const mayBeAnotherSum = payment.day === promise.day || payment.day < promise.promisedFor
    const skipped = mayBeAnotherSum ? Math.min(notYetTowardsIt, payment.amount) : 0
    notYetTowardsIt -= skipped
    const taken = Math.min(left, payment.unused, payment.amount - skipped)
    payment.unused -= taken
    left -= taken
    if (left === 0) return { left, keptOn: payment.day }
  }
  return { left }
}

function stateOf ({ promisedFor }, keptOn, replacedOn, today) {
  if (keptOn) return keptOn <= promisedFor ? 'kept' : 'keptLate'
  if (replacedOn) return 'replaced'
  return promisedFor < today ? 'missed' : 'open'
}

/** The day from which a later promise stands in for this one. One made on this one's own day leaves that day to it. */
function replacementDay (promise, promises, today) {
  const dayAfter = addDays(promise.promisedFor, 1)
  const [first] = promises
    .filter(({ day, promisedFor }) => day > promise.day && day >= promise.promisedFor && promisedFor >= dayAfter)
    .map(({ day }) => (day > dayAfter ? day : dayAfter))
    .sort()
  return first <= today ? first : undefined
}

/** The {@link PromiseToPay} entries in a debt's `log`, soonest first. */
export function promisesOf (debt, log) {
  const promises = log.filter(isPromise).sort((left, right) => compareText(left.promisedFor, right.promisedFor))
  if (promises.length === 0) return promises
  const payments = debt.payments.map(({ day, amount }) => ({ day, amount, unused: amount }))

  return promises.map(promise => {
    const replacedOn = replacementDay(promise, promises, debt.today)
    const filled = fill(promise, payments.filter(({ day }) => day >= promise.day && !(day >= replacedOn)))
    const keptOn = filled.keptOn ?? (replacedOn ? undefined : debt.paidOffOn)
    return { ...promise, left: keptOn ? 0 : filled.left, state: stateOf(promise, keptOn, replacedOn, debt.today) }
  })
}

export const isStillOwed = ({ state }) => state === 'open' || state === 'missed'

/** The promises still to be met by `lastDay`. */
export const promisesOwedBy = (lastDay, debt, log = []) =>
  promisesOf(debt, log).filter(promise => isStillOwed(promise) && promise.promisedFor <= lastDay)

export const totalPromised = promises => sumBy(promises, ({ left }) => left)
