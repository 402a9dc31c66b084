// Turns each recorded entry into the event that the step takes.
import { addDays, addMonths, dayInMonth, monthOf } from '../calendar.js'
import { scaleMoney } from '../money.js'
import { NEAR_DUE_DAYS, comingDues, nextUncoveredDue, payableNow, paymentEvent } from './forecast.js'
import { isCardOrTab } from './kinds.js'
import { followsCurrentRules } from './records.js'
import { movesFallenDue } from './slots.js'
import { aheadWith } from './state.js'
import { frequencyOf } from './terms.js'

/** The payment of an extension's fee has the extension's id and this after it. */
export const FEE_MARK = ':fee'

/** The last statement before a due. */
function statementBefore (dueOn, statementDay) {
  const thatMonth = dayInMonth(monthOf(dueOn), statementDay)
  return thatMonth < dueOn ? thatMonth : dayInMonth(addMonths(monthOf(dueOn), -1), statementDay)
}

/** The coming dues that bill a purchase: one, or one for each of its parts. The last part takes what rounding left. */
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
    const isLast = billing.length === count - 1
    const share = isLast ? rest : Math.min(part, rest)
    billing.push({ day: slot.day, amount: share, isPart: months !== undefined })
    rest -= share
    if (isLast) break
  }
  return billing.filter(due => due.day > state.day)
}

/** A payment from before the debt was added is for a due that was near, or else for the one before it. */
function dueBeforeAdded ({ terms, schedule: { slots } }, record, paidOn) {
  if (!followsCurrentRules(record)) {
    return slots.firstStayingFrom(frequencyOf(terms) === 'month' ? `${monthOf(paidOn)}-01` : paidOn)
  }
  const firstFrom = day => slots.from(day).next().value?.day
  const next = firstFrom(paidOn)
  const agreedOn = next <= addDays(paidOn, NEAR_DUE_DAYS) ? next : firstFrom(addDays(paidOn, -31))
  return agreedOn && slots.follow(agreedOn).to
}

/** Under the former rules a coming due is open until its instalment is paid, even if extensions left it nothing to ask. */
function oldestUncoveredDay (state) {
  if (state.unpaid.length > 0) return state.unpaid[0].day
  const uncovered = nextUncoveredDue(state)?.day
  if (!uncovered) return undefined
  for (const { day, instalment, extended } of state.schedule.slots.from(addDays(state.day, 1))) {
    const isOpen = !extended && (aheadWith(state, day)?.paid ?? 0) < instalment
    if (isOpen || day === uncovered) return day
  }
}

/** The last due that a recorded payment may cover. Without one it fills dues in the usual way. */
function lastDueOf (state, record, paidOn) {
  const { slots, record: debt } = state.schedule
  const isForLatestDue = record.dueOn === state.day && state.lastDue?.day === state.day && !state.lastDue.slot.extended
  if (record.dueOn) return isForLatestDue ? record.dueOn : slots.dayNamed(record.dueOn)
  if (paidOn < debt.trackedSince) return dueBeforeAdded(state, record, paidOn)
  return followsCurrentRules(record) ? undefined : oldestUncoveredDay(state)
}

/** A payment that goes to a coming due past any older ones, which get only its surplus. */
function namedFirstEvent (state, amount, dueOn) {
  const left = [...comingDues(state, dueOn)].find(({ day }) => day === dueOn)?.left ?? 0
  const forFallen = Math.min(Math.max(0, amount - left), payableNow(state))
  const withComing = [{ day: dueOn, share: amount - forFallen, left }]
  return { kind: 'payment', amount, forFallen, lastFallen: state.day, withComing }
}

function isOldestAmong (state, days) {
  const oldest = oldestUncoveredDay(state)
  return days.some(day => state.schedule.slots.dayNamed(day) === oldest)
}

/** An extension's fee was added to the extended due, so its payment goes there. */
const paysFee = ({ id }) => id.includes(FEE_MARK)

function recordedPaymentEvent (state, { day, record, notedLater }, movesBalance, { wasOvertaken, paidLater }) {
  const { amount, extra } = record
  const dueOn = extra || (wasOvertaken && !paysFee(record)) ? undefined : lastDueOf(state, record, day)
  const goesPastOlder = dueOn > state.day && (paysFee(record) || (paidLater && isOldestAmong(state, paidLater)))
  const wasMoved = record.dueOn && record.dueOn < dueOn && state.schedule.slots.follow(record.dueOn).to === dueOn
  const event = goesPastOlder
    ? namedFirstEvent(state, amount, dueOn)
    : paymentEvent(state, amount, { extra, dueOn, paidOn: day, movedFrom: wasMoved ? record.dueOn : undefined })
  event.movesBalance = movesBalance
  // Noting a payment that a balance already holds must not raise the interest on that balance.
  event.bearsInterest = !notedLater
  return event
}

function statementEvent ({ slots, interestFollowsArrears }, record) {
  const { balance, minimum } = record
  // Covering a due would send a later payment on to the next one, and so change a balance that was stored.
  const coversDues = followsCurrentRules(record) || !interestFollowsArrears
  return { kind: 'statement', balance, minimum, minimumDueOn: slots.dayOfMinimum(record), coversDues }
}

/** The event for a {@link Posting}, with a payment's {@link Turn}. One that the opening balance holds moves no money. */
export function eventOf (state, posting, turn) {
  const { record: debt, slots } = state.schedule
  const { kind, day, record } = posting
  const movesBalance = posting.postedOn >= debt.trackedSince
  const amount = movesBalance ? record.amount : 0
  switch (kind) {
    case 'payment':
      return recordedPaymentEvent(state, posting, movesBalance, turn)
    case 'statement':
      return statementEvent(state.schedule, record)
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
