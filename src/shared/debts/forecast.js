// Running a debt's state on: through the calendar, with a payment, or with every due paid on its day.
import { addDays, addMonths, dayInMonth, daysBetween, monthOf } from '../calendar.js'
import { END_OF_TIME, latestOf } from './days.js'
import { payableNow, startRun } from './state.js'
import { step } from './step.js'
import { hasFixedTotal } from './terms.js'

export const LONGEST_FORECAST_MONTHS = 360

/** What is left after paying a fallen due goes with the next one only when that is this near. */
export const NEAR_DUE_DAYS = 20

/** The late charges before the schedule's next event, a day at a time for a history and all at once for a forecast. */
function lateEvent (state, scheduled, until, dayByDay) {
  const { trackedSince } = state.schedule.record
  let last = until
  if (scheduled) last = scheduled.kind === 'terms' ? addDays(scheduled.day, -1) : scheduled.day
  if (last <= state.day || last <= trackedSince) return undefined
  return { kind: 'late', day: dayByDay ? addDays(latestOf([state.day, trackedSince]), 1) : last }
}

/**
 * Steps a run through what the calendar brings up to `day`: late charges, new terms, interest and dues. A history
 * passes `note`, to be called with each event and what it did.
 */
export function runTo (run, day, note) {
  for (;;) {
    const next = run.schedule.eventAt(run.position)
    let event = next?.day <= day ? next : undefined
    if (run.arrears > 0 && run.terms.late) event = lateEvent(run, event, day, note !== undefined) ?? event
    if (!event) break
    const outcome = step(run, event)
    note?.(event, outcome)
  }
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

function forecastEnd ({ day, schedule }) {
  return latestOf([dayInMonth(addMonths(monthOf(day), LONGEST_FORECAST_MONTHS), 31), schedule.slots.lastFixedDay])
}

/**
 * The dues after the state's day, if what is payable is paid at once and each due on its day. Each is a FallenDue, or
 * what `describe` makes of that and the interest since the due before.
 */
export function * comingDues (state, until = forecastEnd(state), describe = due => due) {
  const { eventAt, slots } = state.schedule
  const last = until < slots.lastDay ? until : slots.lastDay
  const run = startRun(state)
  if (payableNow(run) > 0) payOnRun(run, payableNow(run))
  run.paysEachDue = true
  run.wholeDueOn = undefined

  let chargedBefore = run.interestCharged
  for (let event = eventAt(run.position); event?.day <= last; event = eventAt(run.position)) {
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
 * A payment on the state's day, as the step takes it. `dueOn` is the last due that it may cover, and `extra` says that
 * it covers no coming one. `paidOn` is its own date, if that is earlier. `movedFrom` is the day that `dueOn` had before
 * an extension.
 */
export function paymentEvent (state, amount, { extra, dueOn, paidOn = state.day, movedFrom }) {
  const rest = amount - payableNow(state)
  let lastFallen = state.day
  if (dueOn && dueOn < state.day) lastFallen = dueOn > paidOn ? dueOn : paidOn

  const lastDue = extra || rest <= 0 ? undefined : dueOn ?? usualLastDue(state, paidOn)
  const withComing = lastDue && lastDue > state.day ? shareAmongComing(state, rest, lastDue, movedFrom) : undefined
  return { kind: 'payment', amount, change: -amount, dueOn, forFallen: amount, lastFallen, withComing, bearsInterest: true }
}

/** Steps a run through a payment on its day. `how` is as for {@link paymentEvent}. */
export const payOnRun = (run, amount, how = {}) => step(run, paymentEvent(run, amount, how))

/** The state after such a payment. */
export function pay (state, amount, how) {
  const run = startRun(state)
  payOnRun(run, amount, how)
  return run
}
