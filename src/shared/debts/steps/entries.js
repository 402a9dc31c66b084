// The steps for the money that the borrower records.
import { sumBy } from '../../money.js'
import { aheadWith } from '../state.js'
import { coverFallen, coverLateCharges, keepDuesWithinBalance, replaceUnpaid } from './arrears.js'

/** Each share is `{ day, share, left }`: what goes with a coming due, and what was left of that due. */
function payAhead (state, shares, isHeld, covers) {
  for (const { day, share, left } of shares) {
    const { paid, bearing } = aheadWith(state, day)
    const others = state.ahead.filter(early => early.day !== day)
    // Noting a payment that a balance already holds must not raise the interest on that balance.
    state.ahead = [...others, { day, paid: paid + share, bearing: isHeld ? bearing : bearing + share }]
    const taken = Math.min(share, left)
    if (taken > 0) covers.dues.push({ day, amount: taken, left: left - taken, coming: true })
    covers.extra += share - taken
  }
}

/**
 * What the `shares` of coming dues leave of a payment goes to the fallen ones, up to `lastFallen`. One that
 * `isInOpening` covers dues and moves no money.
 * @returns {import('./arrears.js').Covers}
 */
export function pay (state, { amount, shares, lastFallen = state.day, isHeld, isInOpening }) {
  const forComing = shares ? sumBy(shares, ({ share }) => share) : 0
  const covers = coverFallen(state, amount - forComing, lastFallen)
  if (shares) payAhead(state, shares, isHeld, covers)
  if (!isInOpening) state.balance -= amount
  keepDuesWithinBalance(state)
  return covers
}

/** `minimumDueOn` is the due whose amount the statement gives. The payments that it holds do not cover that. */
export function matchStatement (state, { balance, minimum, minimumDueOn, coversDues }) {
  const lowerBy = Math.max(0, state.balance - balance)
  const covers = coverFallen(state, coversDues ? lowerBy : 0, state.day)
  state.balance = balance
  state.ahead = state.ahead.filter(({ day }) => day !== minimumDueOn)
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
