// Running a debt's state on: through the calendar, with a payment, or with every due paid on its day.
import { addDays, addMonths, dayInMonth, daysBetween, monthOf } from '../calendar.js'
import { END_OF_TIME, latestOf } from './slots.js'
import { step } from './step.js'
import { hasFixedTotal } from './terms.js'

export const LONGEST_FORECAST_MONTHS = 360

/** What is left after paying a fallen due goes with the next one only when that is this near. */
export const NEAR_DUE_DAYS = 20

/** The dues that have fallen and the late charges: all that should have been paid by the end of the state's day. */
export const payableNow = state => state.arrears + state.lateCharges

/** The late charges before the schedule's next event, a day at a time for a history and all at once for a forecast. */
function lateEvent (state, scheduled, until, dayByDay) {
  const { trackedSince } = state.schedule.record
  let last = until
  if (scheduled) last = scheduled.kind === 'terms' ? addDays(scheduled.day, -1) : scheduled.day
  if (last <= state.day || last <= trackedSince) return undefined
  return { kind: 'late', day: dayByDay ? addDays(latestOf([state.day, trackedSince]), 1) : last }
}

/** The state on `day`, once its late charges, interest and due have fallen. `watch(state, event)` sees each step. */
export function advance (state, day, watch) {
  for (;;) {
    let scheduled = state.schedule.eventAt(state.position)
    if (scheduled !== undefined && scheduled.day > day) scheduled = undefined
    const isCharged = state.arrears > 0 && state.terms.late !== undefined
    const event = (isCharged && lateEvent(state, scheduled, day, watch !== undefined)) || scheduled
    if (!event) return state.day < day ? { ...state, day } : state
    state = step(state, event)
    watch?.(state, event)
  }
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
 * The dues after the state's day, if what is payable is paid at once and each due on its day. Each is as the
 * state's `lastDue`, or what `describe` makes of that.
 */
export function * comingDues (state, until = forecastEnd(state), describe) {
  const { eventAt, slots } = state.schedule
  const last = until < slots.lastDay ? until : slots.lastDay
  const payable = payableNow(state)
  if (payable > 0) state = step(state, { kind: 'payment', amount: payable, lastFallen: state.day })
  state = { ...state, paysEachDue: true, wholeDueOn: undefined, interestSinceDue: 0 }

  for (let event = eventAt(state.position); event?.day <= last; event = eventAt(state.position)) {
    if (state.balance <= 0 && state.ahead.length === 0) return
    state = step(state, event)
    if (event.kind === 'due' && state.lastDue.amount > 0) yield describe ? describe(state.lastDue) : state.lastDue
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

/** Shares `amount` among the coming dues in order. All that is left at `lastDue` goes with that one. */
function shareAmongComing (state, amount, lastDue) {
  const shares = []
  let rest = amount
  for (const { day, left } of comingDues(state, lastDue)) {
    const share = day === lastDue ? rest : Math.min(rest, left)
    if (share > 0) shares.push({ day, share, left })
    rest -= share
    if (rest === 0) return shares
  }
  return lastDue === END_OF_TIME ? shares : [...shares, { day: lastDue, share: rest, left: 0 }]
}

/**
 * The state after a payment on its day. `dueOn` is the last due that it may cover, and `extra` that it covers no
 * coming one. The other options are for a recorded payment whose own date is an earlier one.
 */
export function pay (state, amount, { extra, dueOn, paidOn = state.day, movesBalance, bearsInterest } = {}) {
  const rest = amount - payableNow(state)
  let lastDue = dueOn
  if (extra) lastDue = undefined
  else if (!dueOn && rest > 0) lastDue = usualLastDue(state, paidOn)

  const withComing = rest > 0 && lastDue > state.day ? shareAmongComing(state, rest, lastDue) : undefined
  let lastFallen = state.day
  if (dueOn < state.day) lastFallen = dueOn > paidOn ? dueOn : paidOn
  return step(state, { kind: 'payment', amount, lastFallen, withComing, movesBalance, bearsInterest })
}
