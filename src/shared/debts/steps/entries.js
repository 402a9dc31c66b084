// The steps for what the borrower records.
import { aheadWith } from '../state.js'
import { keepDuesWithinBalance, moveTo, replaceUnpaid } from './dues.js'

function coverLateCharges (state, amount) {
  const covered = Math.min(amount, state.lateCharges)
  state.lateCharges -= covered
  return covered
}

/** Spends `amount` on late charges, then on the fallen dues up to `lastDay`, oldest first. */
function coverFallen (state, amount, lastDay) {
  const { unpaid } = state
  const lateCharges = state.lateCharges > 0 ? coverLateCharges(state, amount) : 0
  let rest = amount - lateCharges
  const dues = []
  while (rest > 0 && dues.length < unpaid.length && unpaid[dues.length].day <= lastDay) {
    const { day, left, asksAll } = unpaid[dues.length]
    const taken = Math.min(rest, left)
    dues.push({ day, amount: taken, left: left - taken, coming: false })
    state.arrears -= taken
    rest -= taken
    if (taken < left) state.unpaid = [{ day, left: left - taken, asksAll }, ...unpaid.slice(dues.length)]
  }
  if (state.unpaid === unpaid) state.unpaid = dues.length === unpaid.length ? [] : unpaid.slice(dues.length)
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

/** With `forFallen` of it, it covers the fallen dues up to `lastFallen`. `withComing` shares what they leave. */
export function pay (state, payment) {
  const { amount, forFallen = amount, lastFallen, withComing, movesBalance = true, bearsInterest = true } = payment
  state.outcome = coverFallen(state, forFallen, lastFallen)
  state.outcome.extra += amount - forFallen
  if (withComing) payAhead(state, withComing, bearsInterest, state.outcome)
  if (movesBalance) state.balance -= amount
  keepDuesWithinBalance(state)
}

/** `minimumDueOn` is the due whose amount the statement gives. The payments that it holds do not cover that. */
export function matchStatement (state, { balance, minimum, minimumDueOn, coversDues }) {
  const lowerBy = Math.max(0, state.balance - balance)
  state.outcome = coverFallen(state, coversDues ? lowerBy : 0, state.day)
  state.balance = balance
  if (minimumDueOn > state.day) state.ahead = state.ahead.filter(({ day }) => day !== minimumDueOn)
  if (minimumDueOn === state.day) {
    const earlier = state.unpaid.filter(({ day }) => day < minimumDueOn)
    replaceUnpaid(state, minimum > 0 ? [...earlier, { day: minimumDueOn, left: minimum, asksAll: false }] : earlier)
  }
  keepDuesWithinBalance(state)
}

export function purchase (state, { amount, billing }) {
  if (billing.length > 0) state.unbilled = [...state.unbilled, ...billing]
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

/** `fallenOn` is the day of a due that had fallen when the extension was agreed. A coming one moves as it falls. */
export function extend (state, { amount, fallenOn, extended }) {
  const due = extended.to > state.day && state.unpaid.find(({ day }) => day === fallenOn)
  if (due) {
    replaceUnpaid(state, state.unpaid.filter(other => other !== due))
    moveTo(state, extended, due.left, due.asksAll)
    state.wholeDueOn = undefined
    state.outcome = { moved: due }
  }
  raise(state, { amount })
}
