// The steps for what the borrower records.
import { aheadWith } from '../state.js'
import { keepDuesWithinBalance, moveTo, replaceUnpaid } from './dues.js'

function coverLateCharges (state, amount) {
  const covered = Math.min(amount, state.lateCharges)
  state.lateCharges -= covered
  return covered
}

/**
 * @typedef {object} Covers What a payment, or a lower statement, went to.
 * @property {number} lateCharges
 * @property {{ day: string, amount: number, left: number, coming: boolean }[]} dues
 * @property {number} extra
 */

/** Spends `amount` on late charges, then on the fallen dues up to `lastDay`, oldest first. */
function coverFallen (state, amount, lastDay) {
  const { unpaid } = state
  const lateCharges = coverLateCharges(state, amount)
  const dues = []
  let rest = amount - lateCharges
  let partlyPaid
  while (rest > 0 && unpaid[dues.length]?.day <= lastDay) {
    const due = unpaid[dues.length]
    const taken = Math.min(rest, due.left)
    const left = due.left - taken
    dues.push({ day: due.day, amount: taken, left, coming: false })
    if (left > 0) partlyPaid = { ...due, left }
    state.arrears -= taken
    rest -= taken
  }
  const untouched = unpaid.slice(dues.length)
  state.unpaid = partlyPaid ? [partlyPaid, ...untouched] : untouched
  return { lateCharges, dues, extra: rest }
}

/** Each share is `{ day, share, left }`: what goes with a coming due, and what was left of that due. */
function payAhead (state, shares, bearsInterest, covers) {
  for (const { day, share, left } of shares) {
    const { paid = 0, bearing = 0 } = aheadWith(state, day) ?? {}
    const others = state.ahead.filter(early => early.day !== day)
    state.ahead = [...others, { day, paid: paid + share, bearing: bearing + (bearsInterest ? share : 0) }]
    const taken = Math.min(share, left)
    if (taken > 0) covers.dues.push({ day, amount: taken, left: left - taken, coming: true })
    covers.extra -= taken
  }
}

/**
 * `forFallen` of it goes to the fallen dues up to `lastFallen`, and `withComing` has the shares of the coming ones.
 * `change` is what it does to the balance.
 * @returns {Covers}
 */
export function pay (state, { amount, change, forFallen, lastFallen, withComing, bearsInterest }) {
  const covers = coverFallen(state, forFallen, lastFallen)
  covers.extra += amount - forFallen
  if (withComing) payAhead(state, withComing, bearsInterest, covers)
  state.balance += change
  keepDuesWithinBalance(state)
  return covers
}

/** `minimumDueOn` is the due whose amount the statement gives. The payments that it holds do not cover that. */
export function matchStatement (state, { balance, minimum, minimumDueOn, coversDues }) {
  const lowerBy = Math.max(0, state.balance - balance)
  const covers = coverFallen(state, coversDues ? lowerBy : 0, state.day)
  state.balance = balance
  if (minimumDueOn > state.day) state.ahead = state.ahead.filter(({ day }) => day !== minimumDueOn)
  if (minimumDueOn === state.day) {
    const earlier = state.unpaid.filter(({ day }) => day < minimumDueOn)
    replaceUnpaid(state, minimum > 0 ? [...earlier, { day: minimumDueOn, left: minimum, asksAll: false }] : earlier)
  }
  keepDuesWithinBalance(state)
  return covers
}

/** What paid an account off was spent on the old balance, so it covers none of the dues that bill a new purchase. */
function startAfreshFrom (state, dueOn) {
  state.ahead = state.ahead.filter(({ day }) => day < dueOn)
  state.unbilled = state.unbilled.filter(({ day }) => day < dueOn)
}

export function purchase (state, { amount, billing }) {
  if (state.balance <= 0 && billing.length > 0) startAfreshFrom(state, billing[0].day)
  state.unbilled = [...state.unbilled, ...billing]
  raise(state, { amount })
}

export function raise (state, { amount, isLateCharge }) {
  state.balance += amount
  if (isLateCharge) state.lateCharges += amount
  keepDuesWithinBalance(state)
}

export function discount (state, { amount }) {
  coverLateCharges(state, amount)
  raise(state, { amount: -amount })
}

/** Moves and returns the due of `fallenOn`, which had fallen when the extension was agreed. A coming one moves as it falls. */
export function extend (state, { amount, fallenOn, extended }) {
  const due = extended.to > state.day && state.unpaid.find(({ day }) => day === fallenOn)
  if (due) {
    replaceUnpaid(state, state.unpaid.filter(other => other !== due))
    moveTo(state, extended, due.left, due.asksAll)
    state.wholeDueOn = undefined
  }
  raise(state, { amount })
  return due
}
