// Turns each recorded entry into the event that the step takes.
import { addDays, addMonths, dayInMonth, monthOf } from '../calendar.js'
import { scaleMoney } from '../money.js'
import { END_OF_TIME } from './days.js'
import { NEAR_DUE_DAYS, comingDues, paymentEvent } from './forecast.js'
import { dueMeantFormerly, leavesOlderDue, statementCoversDues } from './formerRules.js'
import { isCardOrTab } from './kinds.js'
import { followsCurrentRules } from './records.js'
import { movesFallenDue } from './schedule/extensions.js'
import { payableNow, slotOfDay } from './state.js'
import { repeats } from './terms.js'

/** The payment of an extension's fee has the extension's id and this after it. */
export const FEE_MARK = ':fee'

/** The last statement before a due. */
function statementBefore (dueOn, statementDay) {
  const thatMonth = dayInMonth(monthOf(dueOn), statementDay)
  return thatMonth < dueOn ? thatMonth : dayInMonth(addMonths(monthOf(dueOn), -1), statementDay)
}

/**
 * The coming dues that bill a purchase: one, or one for each of its parts. The last part takes what rounding left, and
 * the last due of a list takes every part that remains.
 */
function billingOf (state, { amount, months }, day) {
  const { slots } = state.schedule
  const { statementDay } = state.terms
  const billing = []
  if (!months && !statementDay) return billing

  const count = months ?? 1
  const part = scaleMoney(amount, 1, count)
  let rest = amount
  for (const slot of slots.from(addDays(day, 1))) {
    if (slot.count === 0 || (statementDay && statementBefore(slot.day, statementDay) < day)) continue
    const isLast = billing.length === count - 1 || (slot.asksAll && !repeats(slot.terms))
    const share = isLast ? rest : Math.min(part, rest)
    billing.push({ day: slot.day, amount: share, isPart: months !== undefined })
    rest -= share
    if (isLast) break
  }
  // Terms with no date leave too few dues. The other parts stay unbilled, or they would swell the dues that have passed.
  if (months && rest > 0) billing.push({ day: END_OF_TIME, amount: rest, isPart: true })
  return billing.filter(due => due.day > state.day)
}

/** A payment from before the debt was added is for a due that was near, or else for the one before it. */
function dueBeforeAdded (slots, paidOn) {
  const next = slots.firstFrom(paidOn)
  const slot = next?.day <= addDays(paidOn, NEAR_DUE_DAYS) ? next : slots.firstFrom(addDays(paidOn, -31))
  return slot && slots.follow(slot.day).to
}

/** The last due that a recorded payment may cover. Without one it fills dues in the usual way. */
function lastDueOf (state, record, paidOn) {
  const { slots, record: debt } = state.schedule
  const todays = record.dueOn === state.day && slotOfDay(state)
  if (todays && !todays.extended) return todays.day
  if (record.dueOn) return slots.dayNamed(record.dueOn)
  if (!followsCurrentRules(record)) return dueMeantFormerly(state, paidOn)
  return paidOn < debt.trackedSince ? dueBeforeAdded(slots, paidOn) : undefined
}

/** The share of a payment that goes to a coming due past any older ones, which get only its surplus. */
function sharePastOlder (state, amount, dueOn) {
  const left = [...comingDues(state, dueOn)].find(({ day }) => day === dueOn)?.left ?? 0
  const forFallen = Math.min(Math.max(0, amount - left), payableNow(state))
  return { day: dueOn, share: amount - forFallen, left }
}

/** An extension's fee was added to the extended due, so its payment goes there. */
export const paysFee = ({ id }) => id.includes(FEE_MARK)

/** The event for a payment's entry. One that `wasOvertaken` lost its due to another, and fills dues in the usual way. */
export function recordedPaymentEvent (state, { day: paidOn, record, isHeld, isInOpening }, recorded, wasOvertaken) {
  const { slots } = state.schedule
  const { amount, extra } = record
  const dueOn = extra || (wasOvertaken && !paysFee(record)) ? undefined : lastDueOf(state, record, paidOn)
  const movedFrom = record.dueOn < dueOn && slots.follow(record.dueOn).to === dueOn ? record.dueOn : undefined
  const event = paymentEvent(state, amount, { extra, dueOn, movedFrom, paidOn, isHeld, isInOpening })

  const goesPastOlder = dueOn > state.day && (paysFee(record) || leavesOlderDue(state, record, recorded))
  return goesPastOlder ? { ...event, shares: [sharePastOlder(state, amount, dueOn)] } : event
}

/** The event for any other of the `recorded` entries. One that the opening balance holds moves no money. */
export function eventOf (state, { kind, day, record, isInOpening }, recorded) {
  const { record: debt, slots } = state.schedule
  const amount = isInOpening ? 0 : record.amount
  switch (kind) {
    case 'statement': {
      const coversDues = statementCoversDues(record, debt, recorded)
      return { kind, balance: record.balance, minimum: record.minimum, minimumDueOn: slots.dayOfMinimum(record), coversDues }
    }
    case 'purchase':
      return { kind, amount, billing: billingOf(state, record, day) }
    case 'penalty':
      // On a card or a tab it only raises the balance.
      return { kind, amount, isLateCharge: followsCurrentRules(record) && !isCardOrTab(debt) }
    case 'extension': {
      const { to, fee } = slots.follow(record.movedTo, record)
      const fallenOn = movesFallenDue(record, debt) ? record.dueOn : undefined
      return { kind, amount, fallenOn, extended: { to, fee: fee + amount } }
    }
    default:
      return { kind, amount }
  }
}
