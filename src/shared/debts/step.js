// The one step that takes a debt from a state to the next. The ledger, the coming dues and the roadmap all run on it.
import { addDays, daysBetween } from '../calendar.js'
import { MAX_CENTAVOS, sumBy } from '../money.js'
import { percentOf } from './rate.js'
import { followsCurrentRules } from './records.js'
import { DAYS_A_MONTH, frequencyOf, isSmallRemainder, termsOn } from './terms.js'

/**
 * @typedef {object} State Where a debt stands. Once handed out it never changes, so any forecast may start from it.
 * @property {import('./schedule.js').Schedule} schedule
 * @property {number} position How many of the schedule's events have happened.
 * @property {string} day
 * @property {object} terms Those of that day.
 * @property {number} balance All that is owed, late charges included. It is below 0 when overpaid.
 * @property {number} lateCharges Those still unpaid.
 * @property {{ day: string, left: number, asksAll: boolean }[]} unpaid Fallen dues with something left, oldest first.
 * @property {number} arrears The sum of what is left of them.
 * @property {{ day: string, paid: number, bearing: number }[]} ahead What was paid with each coming due, and how much of
 *   that still bears the due's interest.
 * @property {{ day: string, amount: number, isPart: boolean }[]} unbilled Purchases and their parts, by the due that bills them.
 * @property {{ day: string, amount: number, asksAll: boolean }[]} extended What extensions moved to a coming day.
 * @property {string} [wholeDueOn] A fallen due that is always the whole balance.
 * @property {boolean} paysEachDue Each due is paid as it falls, as a list of coming dues supposes.
 * @property {number} interestCharged So far. `lateCharged` and `deducted` (from pay) are running sums too.
 * @property {object} [lastDue] The latest due as it fell: `{ day, amount, paid, left, instalment, fromPay, interest, slot }`.
 * @property {object} [outcome] What the latest step charged or covered, for the history.
 */
export function openingState (schedule) {
  const { record, eve } = schedule
  return {
    schedule,
    position: 0,
    day: eve,
    terms: termsOn(record, eve),
    balance: record.openingBalance,
    lateCharges: 0,
    unpaid: [],
    arrears: 0,
    ahead: [],
    unbilled: [],
    extended: [],
    wholeDueOn: undefined,
    paysEachDue: false,
    interestCharged: 0,
    interestSinceDue: 0,
    lateCharged: 0,
    deducted: 0,
    lastDue: undefined,
    outcome: undefined
  }
}

const amountOf = item => item.amount
const sumWhere = (items, counts) => sumBy(items.filter(counts), amountOf)
const aheadWith = (state, day) => state.ahead.find(early => early.day === day)
const notYetDue = state => Math.max(0, state.balance - state.lateCharges - state.arrears)

/** Most debts on most days have nothing set against a coming due, which spares the sums below. */
const hasNothingComing = state => state.ahead.length + state.unbilled.length + state.extended.length === 0

// Each function below changes `state`, which is the step's own copy. Its lists are shared, so they are replaced.

/** Adds an estimate, or the borrower's correction of it. A corrected run has its whole amount on its first day. */
function charge (state, estimate, correction, day) {
  const corrected = correction && (correction.until && correction.day !== day ? 0 : correction.amount)
  const amount = Math.min(corrected ?? estimate, Math.max(0, MAX_CENTAVOS - state.balance))
  state.balance += amount
  return { amount, estimate, correction }
}

function startTerms (state, { day, terms, takesOverFrom }) {
  state.position++
  // The day's late charge is still to come, and goes by the new terms.
  state.day = addDays(day, -1)
  state.terms = terms
  if (!takesOverFrom) return
  state.outcome = { takenOver: state.unpaid.filter(due => due.day >= takesOverFrom) }
  replaceUnpaid(state, state.unpaid.filter(due => due.day < takesOverFrom))
  state.extended = []
  state.wholeDueOn = undefined
}

function lateChargeADay ({ terms: { late }, balance, lateCharges, arrears }) {
  const base = late.of === 'balance' ? balance - lateCharges : arrears
  if (late.percentADay) return percentOf(base, late.percentADay)
  if (late.percentAMonth) return percentOf(base, late.percentAMonth, 1, DAYS_A_MONTH)
  return late.amountADay ?? 0
}

/** The late charges of the days up to `day`. Nothing else happens in them, so each day costs the same. */
function chargeLate (state, { day }) {
  const { correctionOf, record } = state.schedule
  const wasJustMissed = state.unpaid[state.unpaid.length - 1].day === state.day
  const days = daysBetween(state.day > record.trackedSince ? state.day : record.trackedSince, day)
  const feeDue = wasJustMissed && state.day >= record.trackedSince ? state.terms.late.fee ?? 0 : 0
  const dailyDue = lateChargeADay(state) * days

  const lateFee = charge(state, feeDue, feeDue ? correctionOf('lateFee', day) : undefined, day)
  const lateCharge = charge(state, dailyDue, correctionOf('lateCharge', day), day)
  state.day = day
  state.lateCharges += lateFee.amount + lateCharge.amount
  state.lateCharged += lateFee.amount + lateCharge.amount
  state.outcome = { lateFee, lateCharge }
}

/** What was paid ahead with a due still bears its interest. Unbilled purchases and parts to come bear none. */
function baseShift (state, day, dueOn) {
  const interestFree = sumWhere(state.unbilled, purchase => purchase.isPart || purchase.day > day)
  return (aheadWith(state, dueOn)?.bearing ?? 0) - interestFree
}

function chargeInterest (state, { day, terms, share, dueOn, waivedWhileMet }) {
  state.position++
  state.day = day
  if (state.balance <= 0 || (waivedWhileMet && state.arrears === 0)) return

  const base = Math.max(0, state.balance - state.lateCharges + (hasNothingComing(state) ? 0 : baseShift(state, day, dueOn)))
  const estimate = percentOf(base, terms.monthlyRatePct, share[0], share[1])
  state.outcome = charge(state, estimate, state.schedule.correctionOf('interest', day, share[0] >= share[1]), day)
  state.interestCharged += state.outcome.amount
  state.interestSinceDue += state.outcome.amount
  if (state.wholeDueOn) keepDuesWithinBalance(state)
}

/** What a slot asks for of its own, out of `billed`. `parts` of instalment purchases come on top of the instalment. */
function askedBy ({ stated, asksAll, instalment, terms }, billed, parts) {
  if (stated !== undefined) return stated
  if (asksAll) return billed
  const percent = terms.schedule?.percent
  const minimum = percent ? Math.max(instalment, percentOf(Math.max(0, billed - parts), percent)) : instalment
  return isSmallRemainder(billed - minimum - parts, instalment) ? billed : minimum + parts
}

const NOTHING_SET = { paid: 0, parts: 0, movedHere: 0, movedWhole: false, billedShift: 0 }

/**
 * Takes out of the state what was set against the due of `day`. A due is worked out as if nothing had been paid ahead,
 * so paying early does not change what it asks for, and without what later dues will bill.
 */
function takeSetAgainst (state, day) {
  const { ahead, unbilled, extended } = state
  const isLater = item => item.day > day
  const notBilled = sumWhere(unbilled, isLater) + sumBy(extended, amountOf)
  const set = {
    paid: aheadWith(state, day)?.paid ?? 0,
    parts: sumWhere(unbilled, purchase => purchase.isPart && !isLater(purchase)),
    movedHere: sumWhere(extended, due => due.day === day),
    movedWhole: extended.some(due => due.day === day && due.asksAll),
    billedShift: sumBy(ahead, early => early.paid) - notBilled
  }
  state.ahead = ahead.filter(isLater)
  state.unbilled = unbilled.filter(isLater)
  state.extended = extended.filter(isLater)
  return set
}

function fallDue (state, slot) {
  const { day, extended } = slot
  const { record, recordedDues } = state.schedule
  state.position++
  state.day = day

  const set = hasNothingComing(state) ? NOTHING_SET : takeSetAgainst(state, day)
  const owed = notYetDue(state)
  const billed = set === NOTHING_SET ? owed : Math.max(0, owed + set.billedShift)
  let own = set.movedWhole ? billed : askedBy(slot, billed, set.parts)
  if (extended && !set.movedWhole) {
    if (own > 0) moveTo(state, extended, own, slot.asksAll)
    own = 0
  }

  const asked = own + set.movedHere
  const paid = set.paid && Math.min(asked, set.paid)
  const left = Math.min(asked - paid, owed)
  const amount = paid + left
  const instalment = slot.instalment > amount ? slot.instalment : amount
  state.lastDue = { day, amount, paid, left, instalment, fromPay: slot.fromPay, interest: state.interestSinceDue, slot }
  if (amount > 0) state.interestSinceDue = 0

  const asksAll = set.movedWhole || (slot.asksAll && !extended && slot.stated === undefined)
  if (asksAll && !followsCurrentRules(record) && frequencyOf(slot.terms) === 'once') state.wholeDueOn = day
  if (left === 0) return
  if (slot.fromPay && day >= record.trackedSince && !recordedDues.has(day)) {
    state.balance -= left
    state.deducted += left
    state.outcome = { deducted: left }
  } else if (state.paysEachDue) {
    state.balance -= left
  } else {
    const due = { day, left, asksAll }
    state.unpaid = state.arrears === 0 ? [due] : [...state.unpaid, due]
    state.arrears += left
  }
}

function moveTo (state, { to, fee }, amount, asksAll) {
  state.extended = [...state.extended, { day: to, amount: amount + fee, asksAll }]
}

function replaceUnpaid (state, unpaid) {
  state.unpaid = unpaid
  state.arrears = sumBy(unpaid, due => due.left)
}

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
  // The usual payment is for the one due that has fallen.
  if (unpaid.length === 1 && rest >= state.arrears && unpaid[0].day <= lastDay) {
    const dues = [{ day: unpaid[0].day, amount: state.arrears, left: 0, coming: false }]
    rest -= state.arrears
    state.unpaid = []
    state.arrears = 0
    return { lateCharges, dues, extra: rest }
  }
  const dues = []
  while (rest > 0 && dues.length < unpaid.length && unpaid[dues.length].day <= lastDay) {
    const { day, left, asksAll } = unpaid[dues.length]
    const taken = Math.min(rest, left)
    dues.push({ day, amount: taken, left: left - taken, coming: false })
    state.arrears -= taken
    rest -= taken
    if (taken < left) state.unpaid = [{ day, left: left - taken, asksAll }, ...unpaid.slice(dues.length)]
  }
  if (state.unpaid === unpaid) state.unpaid = unpaid.slice(dues.length)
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

/** It covers the fallen dues up to `lastFallen`, if that is given, and `withComing` shares what they leave. */
function pay (state, { amount, lastFallen, withComing, movesBalance = true, bearsInterest = true }) {
  state.outcome = lastFallen ? coverFallen(state, amount, lastFallen) : { lateCharges: 0, dues: [], extra: amount }
  if (withComing) payAhead(state, withComing, bearsInterest, state.outcome)
  if (movesBalance) state.balance -= amount
  keepDuesWithinBalance(state)
}

/** `minimumDueOn` is the due whose amount the statement gives. The payments that it holds do not cover that. */
function matchStatement (state, { balance, minimum, minimumDueOn }) {
  state.outcome = coverFallen(state, Math.max(0, state.balance - balance), state.day)
  state.balance = balance
  if (minimumDueOn > state.day) state.ahead = state.ahead.filter(({ day }) => day !== minimumDueOn)
  if (minimumDueOn === state.day) {
    const earlier = state.unpaid.filter(({ day }) => day < minimumDueOn)
    replaceUnpaid(state, minimum > 0 ? [...earlier, { day: minimumDueOn, left: minimum, asksAll: false }] : earlier)
  }
  keepDuesWithinBalance(state)
}

function purchase (state, { amount, billing }) {
  if (billing.length > 0) state.unbilled = [...state.unbilled, ...billing]
  raise(state, { amount })
}

function raise (state, { amount, isLateCharge }) {
  state.balance += amount
  if (isLateCharge) state.lateCharges += amount
  keepDuesWithinBalance(state)
}

function discount (state, { amount }) {
  coverLateCharges(state, amount)
  raise(state, { amount: -amount })
}

/** `fallenOn` is the day of a due that had fallen when the extension was agreed. A coming one moves as it falls. */
function extend (state, { amount, fallenOn, extended }) {
  const due = extended.to > state.day && state.unpaid.find(({ day }) => day === fallenOn)
  if (due) {
    replaceUnpaid(state, state.unpaid.filter(other => other !== due))
    moveTo(state, extended, due.left, due.asksAll)
    state.wholeDueOn = undefined
    state.outcome = { moved: due }
  }
  raise(state, { amount })
}

/** The newest dues give way first. */
function keepDuesWithinBalance (state) {
  if (state.balance > state.lateCharges + state.arrears && !state.wholeDueOn) return
  const owed = Math.max(0, state.balance)
  state.lateCharges = Math.min(state.lateCharges, owed)
  let spare = owed - state.lateCharges - state.arrears

  if (spare > 0 && state.wholeDueOn) {
    const others = state.unpaid.filter(({ day }) => day !== state.wholeDueOn)
    const left = owed - state.lateCharges - sumBy(others, due => due.left)
    replaceUnpaid(state, [...others, { day: state.wholeDueOn, left, asksAll: true }])
  }
  if (spare < 0) {
    const unpaid = [...state.unpaid]
    while (spare < 0) {
      const newest = unpaid.pop()
      spare += newest.left
      if (spare > 0) unpaid.push({ ...newest, left: spare })
    }
    replaceUnpaid(state, unpaid)
  }
  // A debt that was cleared starts afresh if a later charge reopens it.
  if (owed === 0) {
    state.ahead = state.ahead.map(early => ({ ...early, bearing: 0 }))
    state.unbilled = []
    state.extended = []
  }
}

const STEPS = {
  terms: startTerms,
  late: chargeLate,
  interest: chargeInterest,
  due: fallDue,
  payment: pay,
  statement: matchStatement,
  purchase,
  penalty: raise,
  fee: raise,
  discount,
  extension: extend
}

/** The step itself, for a loop that has made `run` as its own copy of a state. Copying at each event costs a fifth more. */
export function stepInPlace (run, event) {
  run.outcome = undefined
  STEPS[event.kind](run, event)
}

/** The {@link State} after one event. */
export function step (state, event) {
  const next = { ...state }
  stepInPlace(next, event)
  return next
}
