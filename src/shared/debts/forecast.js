// Running a debt's state on: through the calendar, with a payment, or with every due paid on its day.
import { addDays, addMonths, daysBetween, monthOf } from '../calendar.js'
import { END_OF_TIME, latestOf, monthEnd } from './days.js'
import { payableNow, startRun } from './state.js'
import { step } from './step.js'
import { hasFixedTotal } from './terms.js'

export const LONGEST_FORECAST_MONTHS = 360

/** What is left after paying a fallen due goes with the next one only when that is this near. */
export const NEAR_DUE_DAYS = 20

/** The late fee and late charges up to `lastDay`. A history lists each day's, and a forecast takes them all at once. */
function lateEvents (state, lastDay, dayByDay) {
  // The opening balance holds those up to the day added.
  let day = latestOf([state.day, state.schedule.record.trackedSince])
  const wasJustMissed = day < lastDay && state.unpaid.at(-1).day === day
  const events = wasJustMissed ? [{ kind: 'lateFee', day: addDays(day, 1) }] : []
  while (day < lastDay) {
    const days = dayByDay ? 1 : daysBetween(day, lastDay)
    day = addDays(day, days)
    events.push({ kind: 'lateCharge', day, days })
  }
  return events
}

function runLateTo (run, day, note) {
  for (const event of lateEvents(run, day, note !== undefined)) {
    const outcome = step(run, event)
    note?.(event, outcome)
  }
}

/**
 * Steps a run through what the calendar brings up to `day`. A day runs in this order: new terms, late charges, interest
 * and the due. A history passes `note`, to be called with each event and what it did.
 */
export function runTo (run, day, note) {
  const { eventAt } = run.schedule
  for (let event = eventAt(run.position); event?.day <= day; event = eventAt(++run.position)) {
    if (run.terms.late && run.arrears > 0) runLateTo(run, event.kind === 'terms' ? event.eve : event.day, note)
    const outcome = step(run, event)
    note?.(event, outcome)
  }
  if (run.terms.late && run.arrears > 0) runLateTo(run, day, note)
  if (run.day < day) run.day = day
}

/** The state on `day`, once its late charges, interest and due have fallen. */
export function advance (state, day) {
  const run = startRun(state)
  runTo(run, day)
  return run
}

/** The day of the next due after the state's day, if there is one. */
export function nextDueDay ({ schedule, position }) {
  for (let next = position; ; next++) {
    const event = schedule.eventAt(next)
    if (event === undefined || event.day > schedule.slots.lastDay) return undefined
    if (event.kind === 'due') return event.day
  }
}

/** Steps a run through a payment that covers no coming due. */
export const payOnRun = (run, amount) => step(run, { kind: 'payment', amount })

/** A run in which what is payable is paid at once, and from then on each due as it falls. */
export function keptUp (state) {
  const run = startRun(state)
  if (payableNow(run) > 0) payOnRun(run, payableNow(run))
  run.paysEachDue = true
  return run
}

function forecastEnd ({ day, schedule }) {
  return latestOf([monthEnd(addMonths(monthOf(day), LONGEST_FORECAST_MONTHS)), schedule.slots.lastFixedDay])
}

/**
 * The dues after the state's day, if the debt is {@link keptUp}. Each is a FallenDue, or what `describe` makes of that
 * and the interest since the due before.
 */
export function * comingDues (state, until = forecastEnd(state), describe = due => due) {
  const { eventAt, slots } = state.schedule
  const last = until < slots.lastDay ? until : slots.lastDay
  const run = keptUp(state)
  let chargedBefore = run.interestCharged
  for (let event = eventAt(run.position); event?.day <= last; event = eventAt(++run.position)) {
    if (run.balance <= 0 && run.ahead.length === 0) return
    const due = step(run, event)
    if (event.kind !== 'due' || due.amount === 0) continue
    yield describe(due, run.interestCharged - chargedBefore)
    chargedBefore = run.interestCharged
  }
}

export function nextUncoveredDue (state) {
  for (const due of comingDues(state)) if (due.left > 0) return due
}

/** The last due that a payment may cover when the borrower names none, as lenders apply payments. */
function usualLastDue (state, paidOn) {
  if (hasFixedTotal(state.schedule.record, state.day)) return END_OF_TIME
  const next = nextUncoveredDue(state)?.day
  return next && (state.arrears === 0 || daysBetween(paidOn, next) <= NEAR_DUE_DAYS) ? next : undefined
}

/**
 * Shares `amount` among the coming dues in order. All that is left at `lastDue` goes with that one. The dues that it
 * was moved past, from `movedFrom`, take nothing.
 */
function shareAmongComing (state, amount, lastDue, movedFrom) {
  const shares = []
  let rest = amount
  for (const { day, left } of comingDues(state, lastDue)) {
    if (movedFrom && day >= movedFrom && day < lastDue) continue
    const share = day === lastDue ? rest : Math.min(rest, left)
    if (share > 0) shares.push({ day, share, left })
    rest -= share
    if (rest === 0) return shares
  }
  return lastDue === END_OF_TIME ? shares : [...shares, { day: lastDue, share: rest, left: 0 }]
}

/**
 * @typedef {object} HowPaid
 * @property {boolean} [extra] It covers no coming due.
 * @property {string} [dueOn] The last due that it may cover. `movedFrom` is the day that had before an extension.
 * @property {string} [paidOn] Its own date, if it reaches the balance later.
 * @property {boolean} [isHeld] It was recorded after a balance that holds it.
 * @property {boolean} [isInOpening] That balance is the opening one.
 */

/** A payment on the state's day, as the step takes it, from its amount and {@link HowPaid}. */
export function paymentEvent (state, amount, { extra, dueOn, movedFrom, paidOn = state.day, isHeld, isInOpening }) {
  let lastFallen = state.day
  if (dueOn && dueOn < state.day) lastFallen = dueOn > paidOn ? dueOn : paidOn

  const rest = amount - payableNow(state)
  const lastDue = extra || rest <= 0 ? undefined : dueOn ?? usualLastDue(state, paidOn)
  const shares = lastDue && lastDue > state.day ? shareAmongComing(state, rest, lastDue, movedFrom) : undefined
  return { kind: 'payment', amount, dueOn, lastFallen, shares, isHeld, isInOpening }
}

/** The state after such a payment. */
export function pay (state, amount, howPaid) {
  const run = startRun(state)
  step(run, paymentEvent(run, amount, howPaid))
  return run
}
