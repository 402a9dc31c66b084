// The steps that make dues fall, move or give way to new terms.
import { sumBy } from '../../money.js'
import { percentOf } from '../rate.js'
import { followsCurrentRules } from '../records.js'
import { aheadWith, hasNothingComing, payableNow, sumWhere } from '../state.js'
import { isSmallRemainder, listedDuesOf, oneOffDayOf } from '../terms.js'
import { replaceUnpaid } from './arrears.js'
import { raise } from './entries.js'

/** A list's own last dues stay on their dates, however small they are. */
function isListedLater ({ terms, scheduledOn }, remainder) {
  const listedLater = sumWhere(listedDuesOf(terms), due => due.day > scheduledOn)
  return listedLater > 0 && remainder >= listedLater
}

/** What a slot asks for of its own, out of `billed`. `parts` of instalment purchases come on top of the instalment. */
function askedBy (slot, billed, parts) {
  const { stated, asksAll, instalment, terms } = slot
  if (stated !== undefined) return stated
  if (asksAll) return billed
  const percent = terms.schedule?.percent
  const minimum = percent ? Math.max(instalment, percentOf(Math.max(0, billed - parts), percent)) : instalment
  const remainder = billed - minimum - parts
  return isSmallRemainder(remainder, instalment) && !isListedLater(slot, remainder) ? billed : minimum + parts
}

const NOTHING_SET = { paid: 0, parts: 0, movedHere: 0, movedWhole: false, allPaidAhead: 0, billedApart: 0 }

/** Takes out of the state what was set against the due of `day`: early payments, purchases and extended dues. */
function takeSetAgainst (state, day) {
  const { ahead, unbilled, extended } = state
  const isLater = item => item.day > day
  const set = {
    paid: aheadWith(state, day).paid,
    parts: sumWhere(unbilled, purchase => purchase.isPart && !isLater(purchase)),
    movedHere: sumWhere(extended, due => due.day === day),
    movedWhole: extended.some(due => due.day === day && due.asksAll),
    allPaidAhead: sumBy(ahead, early => early.paid),
    billedApart: sumWhere(unbilled, isLater) + sumBy(extended, due => due.amount)
  }
  state.ahead = ahead.filter(isLater)
  state.unbilled = unbilled.filter(isLater)
  state.extended = extended.filter(isLater)
  return set
}

function postpone (state, { to, fee }, amount, asksAll) {
  state.extended = [...state.extended, { day: to, amount: amount + fee, asksAll }]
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
  // As if nothing had been paid ahead, so that paying early does not change what a due asks for.
  const billed = Math.max(0, notYetDue + set.allPaidAhead - set.billedApart)
  const own = set.movedWhole ? billed : askedBy(slot, billed, set.parts)
  const movesOn = extended && !set.movedWhole
  if (movesOn && own > 0) postpone(state, extended, own, slot.asksAll)

  const asked = set.movedHere + (movesOn ? 0 : own)
  const paid = Math.min(asked, set.paid)
  const left = Math.min(asked - paid, notYetDue)
  const asksAll = set.movedWhole || (slot.asksAll && !extended && slot.stated === undefined)
  const wasDeducted = slot.fromPay && left > 0 && state.schedule.assumesDeduction(day)
  return { day, slot, amount: paid + left, paid, left, asksAll, wasDeducted }
}

/** @returns {FallenDue} */
export function fallDue (state, slot) {
  state.day = slot.day
  const due = billDue(state, slot)
  // Under the former rules a one-off due goes on taking in whatever is charged after it.
  if (due.asksAll && oneOffDayOf(slot.terms) && !followsCurrentRules(state.schedule.record)) state.wholeDueOn = due.day

  if (due.wasDeducted) state.deducted += due.left
  if (due.wasDeducted || state.paysEachDue) {
    state.balance -= due.left
  } else if (due.left > 0) {
    state.unpaid = [...state.unpaid, due]
    state.arrears += due.left
  }
  return due
}

/**
 * Adds an extension's fee. If its due had fallen, on `fallenOn`, that is moved and returned. A coming due moves as it
 * falls.
 */
export function extend (state, { amount, fallenOn, extended }) {
  const due = extended.to > state.day && state.unpaid.find(({ day }) => day === fallenOn)
  if (due) {
    replaceUnpaid(state, state.unpaid.filter(other => other !== due))
    postpone(state, extended, due.left, due.asksAll)
    state.wholeDueOn = undefined
  }
  raise(state, { amount })
  return due
}

/** Returns the unpaid dues that the new terms take over. */
export function startTerms (state, { eve, terms, takesOverFrom }) {
  // The day's late charge is still to come, and goes by the new terms.
  state.day = eve
  state.terms = terms
  if (!takesOverFrom) return []

  const takenOver = state.unpaid.filter(due => due.day >= takesOverFrom)
  replaceUnpaid(state, state.unpaid.filter(due => due.day < takesOverFrom))
  state.extended = []
  state.wholeDueOn = undefined
  return takenOver
}
