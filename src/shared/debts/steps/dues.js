// The steps that make dues fall, move or give way.
import { addDays } from '../../calendar.js'
import { sumBy } from '../../money.js'
import { byDay } from '../days.js'
import { percentOf } from '../rate.js'
import { followsCurrentRules } from '../records.js'
import { aheadWith, hasNothingComing, payableNow, sumWhere } from '../state.js'
import { frequencyOf, isSmallRemainder } from '../terms.js'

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
  const notBilled = sumWhere(unbilled, isLater) + sumBy(extended, due => due.amount)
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

/**
 * @typedef {object} FallenDue A due as it stood on its day.
 * @property {string} day
 * @property {import('../schedule/slot.js').Slot} slot
 * @property {number} amount What was `paid` ahead, and what is `left`.
 * @property {boolean} asksAll It took all that was billed, and will again if it is extended.
 * @property {boolean} wasDeducted It is assumed to have come out of pay.
 */

/** Works out a slot's due. One that was extended beforehand passes on what it would have asked for. */
function billDue (state, slot) {
  const { day, extended } = slot
  const set = hasNothingComing(state) ? NOTHING_SET : takeSetAgainst(state, day)
  const notYetDue = Math.max(0, state.balance - payableNow(state))
  const billed = Math.max(0, notYetDue + set.billedShift)
  const own = set.movedWhole ? billed : askedBy(slot, billed, set.parts)
  const movesOn = extended && !set.movedWhole
  if (movesOn && own > 0) moveTo(state, extended, own, slot.asksAll)

  const asked = set.movedHere + (movesOn ? 0 : own)
  const paid = Math.min(asked, set.paid)
  const left = Math.min(asked - paid, notYetDue)
  const asksAll = set.movedWhole || (slot.asksAll && !extended && slot.stated === undefined)
  return { day, slot, amount: paid + left, paid, left, asksAll, wasDeducted: false }
}

/** @returns {FallenDue} */
export function fallDue (state, slot) {
  state.position++
  state.day = slot.day
  const due = billDue(state, slot)
  const { day, left } = due
  // Under the former rules a one-off due goes on taking in whatever is charged after it.
  if (due.asksAll && !followsCurrentRules(state.schedule.record) && frequencyOf(slot.terms) === 'once') state.wholeDueOn = day
  if (left === 0) return due

  if (slot.fromPay && state.schedule.assumesDeduction(day)) {
    state.balance -= left
    state.deducted += left
    due.wasDeducted = true
  } else if (state.paysEachDue) {
    state.balance -= left
  } else {
    state.unpaid = [...state.unpaid, due]
    state.arrears += left
  }
  return due
}

export function moveTo (state, { to, fee }, amount, asksAll) {
  state.extended = [...state.extended, { day: to, amount: amount + fee, asksAll }]
}

export function replaceUnpaid (state, unpaid) {
  state.unpaid = unpaid
  state.arrears = sumBy(unpaid, due => due.left)
}

/** Returns the unpaid dues that the new terms take over. */
export function startTerms (state, { day, terms, takesOverFrom }) {
  state.position++
  // The day's late charge is still to come, and goes by the new terms.
  state.day = addDays(day, -1)
  state.terms = terms
  if (!takesOverFrom) return []

  const takenOver = state.unpaid.filter(due => due.day >= takesOverFrom)
  replaceUnpaid(state, state.unpaid.filter(due => due.day < takesOverFrom))
  state.extended = []
  state.wholeDueOn = undefined
  return takenOver
}

/** The oldest of `dues` that `amount` reaches, the last of them cut to fit. */
function cutTo (dues, amount) {
  const kept = []
  let rest = amount
  for (const due of dues) {
    if (rest > 0) kept.push(rest < due.left ? { ...due, left: rest } : due)
    rest -= due.left
  }
  return kept
}

/** What is payable never exceeds the balance. The newest dues give way first. */
export function keepDuesWithinBalance (state) {
  const { balance, wholeDueOn } = state
  if (balance > payableNow(state) && !wholeDueOn) return
  const owed = Math.max(0, balance)
  state.lateCharges = Math.min(state.lateCharges, owed)
  const forDues = owed - state.lateCharges

  if (forDues < state.arrears) replaceUnpaid(state, cutTo(state.unpaid, forDues))
  if (forDues > state.arrears && wholeDueOn) {
    const others = state.unpaid.filter(({ day }) => day !== wholeDueOn)
    replaceUnpaid(state, cutTo([...others, { day: wholeDueOn, left: Infinity, asksAll: true }], forDues).sort(byDay))
  }
  // A cleared debt keeps only the dues that were paid early, and they bear no interest if a later charge reopens it.
  if (owed === 0) {
    state.ahead = state.ahead.map(early => ({ ...early, bearing: 0 }))
    state.unbilled = state.unbilled.filter(({ day }) => aheadWith(state, day))
    state.extended = []
  }
}
