// The steps that make dues fall, move or give way.
import { addDays } from '../../calendar.js'
import { sumBy } from '../../money.js'
import { percentOf } from '../rate.js'
import { followsCurrentRules } from '../records.js'
import { aheadWith, hasNothingComing, notYetDue, sumWhere } from '../state.js'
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

export function fallDue (state, slot) {
  const { day, extended } = slot
  const { record, recordedDues } = state.schedule
  state.position++
  state.day = day

  const set = hasNothingComing(state) ? NOTHING_SET : takeSetAgainst(state, day)
  const owed = notYetDue(state)
  const billed = Math.max(0, owed + set.billedShift)
  let own = set.movedWhole ? billed : askedBy(slot, billed, set.parts)
  if (extended && !set.movedWhole) {
    if (own > 0) moveTo(state, extended, own, slot.asksAll)
    own = 0
  }

  const asked = own + set.movedHere
  const paid = Math.min(asked, set.paid)
  const left = Math.min(asked - paid, owed)
  const amount = paid + left
  const instalment = Math.max(slot.instalment, amount)
  state.lastDue = { day, amount, paid, left, instalment, fromPay: slot.fromPay, interest: state.interestSinceDue, slot }
  if (amount > 0) state.interestSinceDue = 0

  // Under the former rules a one-off due goes on taking in whatever is charged after it.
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
    state.unpaid = state.unpaid.length === 0 ? [due] : [...state.unpaid, due]
    state.arrears += left
  }
}

export function moveTo (state, { to, fee }, amount, asksAll) {
  state.extended = [...state.extended, { day: to, amount: amount + fee, asksAll }]
}

export function replaceUnpaid (state, unpaid) {
  state.unpaid = unpaid
  state.arrears = sumBy(unpaid, due => due.left)
}

export function startTerms (state, { day, terms, takesOverFrom }) {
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

/** What is payable never exceeds the balance. The newest dues give way first. */
export function keepDuesWithinBalance (state) {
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
