// Periods run payday to payday. They are worked out from the borrower's pay cycles, and never stored.
import { cachedByDetail } from './cached.js'
import {
  addDays, addMonths, dayInMonth, dayOfMonth, daysBetween, formatMonth, formatShortDay, formatShortMonth, monthOf, weekdayOf
} from './calendar.js'

/**
 * @typedef {object} PayCycle When pay comes. A borrower has a list of these, oldest first.
 * @property {'week'|'twoWeeks'|'halfMonth'|'month'} every
 * @property {number} [weekday] Weekly: 1 for Monday to 7 for Sunday.
 * @property {boolean} [varies] Weekly: money comes in day by day, and the week is only a way to plan.
 * @property {string} [on] Every two weeks: any one payday.
 * @property {number[]} [days] Monthly or twice a month: the days of the month, in order.
 * @property {string} [from] Its first payday. The first cycle of a list has none.
 */

/**
 * @typedef {object} Period
 * @property {'week'|'cutoff'|'month'} kind
 * @property {string} start
 * @property {string} end Its last day.
 * @property {PayCycle[]} cycles What it was worked out from, which also gives the periods around it.
 */

export const PERIOD_KINDS = ['week', 'cutoff', 'month']
export const PERIOD_KIND_BY_PAY_FREQUENCY = { weekly: 'week', semimonthly: 'cutoff', monthly: 'month' }

const KIND_BY_EVERY = { week: 'week', twoWeeks: 'cutoff', halfMonth: 'cutoff', month: 'month' }

/** The days that each kind of period keeps to until the borrower chooses others. */
export const USUAL_CYCLES = {
  week: [{ every: 'week', weekday: 1 }],
  cutoff: [{ every: 'halfMonth', days: [15, 30] }],
  month: [{ every: 'month', days: [1] }]
}

export const kindOfCycle = ({ every }) => KIND_BY_EVERY[every]

/** The cycle in force on `day`. */
export const cycleOn = (cycles, day) => cycles.findLast(({ from }) => from <= day) ?? cycles[0]

function evenlySpacedPaydays (day, daysSinceAPayday, length) {
  const latest = addDays(day, -(((daysSinceAPayday % length) + length) % length))
  return [latest, addDays(latest, length)]
}

/** One cycle's latest payday on or before `day`, and the one after it. */
export function paydaysAround ({ every, weekday, on, days }, day) {
  if (every === 'week') return evenlySpacedPaydays(day, weekdayOf(day) - weekday, 7)
  if (every === 'twoWeeks') return evenlySpacedPaydays(day, daysBetween(on, day), 14)

  const month = monthOf(day)
  const paydays = days.map(number => dayInMonth(month, number))
  return [
    paydays.findLast(payday => payday <= day) ?? dayInMonth(addMonths(month, -1), days.at(-1)),
    paydays.find(payday => payday > day) ?? dayInMonth(addMonths(month, 1), days[0])
  ]
}

/** The {@link Period} that holds `day`. A kind in place of the cycles stands for its usual days. */
export function periodOf (cyclesOrKind, day) {
  const cycles = typeof cyclesOrKind === 'string' ? USUAL_CYCLES[cyclesOrKind] : cyclesOrKind
  const cycle = cycleOn(cycles, day)
  const [latest, coming] = paydaysAround(cycle, day)
  const replacedOn = cycles[cycles.indexOf(cycle) + 1]?.from
  return {
    kind: kindOfCycle(cycle),
    start: cycle.from > latest ? cycle.from : latest,
    end: addDays(replacedOn < coming ? replacedOn : coming, -1),
    cycles
  }
}

/** The cycles that lists of one kind follow: the borrower's own of that kind, and before those the usual days. */
export const cyclesOfKind = cachedByDetail((cycles, kind) => {
  const own = cycles.filter(cycle => kindOfCycle(cycle) === kind)
  return own[0] === cycles[0] ? own : [...USUAL_CYCLES[kind], ...own]
})

export const rangeKey = ({ start, end }) => `${start}/${end}`
export const nextPayday = ({ end }) => addDays(end, 1)
export const nextPeriod = period => periodOf(period.cycles, nextPayday(period))
export const previousPeriod = ({ cycles, start }) => periodOf(cycles, addDays(start, -1))
export const periodHolds = ({ start, end }, day) => start <= day && day <= end

/** `count` periods in a row, oldest first, ending with `last`. */
export function periodsUpTo (last, count) {
  const periods = [last]
  while (periods.length < count) periods.unshift(previousPeriod(periods[0]))
  return periods
}

/**
 * The period's last day that a monthly due could keep to and still fall in the period only once.
 * February 28 to March 30 holds two 30ths, since February's is its last day.
 */
export function lastSingleDueDay ({ start, end }) {
  const fallsEarlierToo = day => dayInMonth(addMonths(monthOf(day), -1), dayOfMonth(day)) >= start
  let day = end
  while (fallsEarlierToo(day)) day = addDays(day, -1)
  return day
}

const isCalendarMonth = ({ start, end }) => dayOfMonth(start) === 1 && end === dayInMonth(monthOf(start), 31)

export const formatPeriod = period =>
  isCalendarMonth(period) ? formatMonth(monthOf(period.start)) : `${formatShortDay(period.start)} – ${formatShortDay(period.end)}`

/** For a chart's axis: "Jan" or "Jan 15". */
export const formatShortPeriod = period => (isCalendarMonth(period) ? formatShortMonth : formatShortDay)(period.start)
