// All that happens to a debt by the calendar alone: new terms, interest and dues, as one list of events in order.
import { remembered } from '../cached.js'
import { addDays, addMonths, monthOf } from '../calendar.js'
import { groupBy } from '../groups.js'
import { END_OF_TIME, byDay, latestOf } from './days.js'
import { paysFee } from './posting.js'
import { slotsWithInterest } from './schedule/interestDays.js'
import { slotsOf } from './schedule/slots.js'
import { bearsInterest, oneOffDayOf, termsHistory } from './terms.js'

// Every debt walks through the same months.
const monthsAfter = new Map()
const monthAfter = month => remembered(monthsAfter, month, () => addMonths(month, 1))

/** New terms take over what is left of a one-off due, unless they keep its date. */
function termsEvents (history) {
  return history.slice(1).map((terms, index) => {
    const formerDay = oneOffDayOf(history[index])
    const takesOverFrom = formerDay === oneOffDayOf(terms) ? undefined : formerDay
    return { kind: 'terms', day: terms.since, eve: addDays(terms.since, -1), terms, takesOverFrom }
  })
}

/** Finds the borrower's correction, if any, of an estimated charge. */
function correctionsIn (overrides) {
  if (overrides.length === 0) return () => undefined
  const monthly = new Map(overrides.filter(({ until }) => !until).map(override => [monthOf(override.day), override]))
  const ranged = overrides.filter(({ until }) => until)
  return ({ kind, day, isMonthly }) => {
    const inRange = ranged.find(override => override.kind === kind && override.day <= day && day <= override.until)
    return inRange ?? (isMonthly ? monthly.get(monthOf(day)) : undefined)
  }
}

function assumedDeductions (record, { payments }, slots) {
  const isFromPay = termsHistory(record).some(({ fromPay }) => fromPay)
  const forDues = isFromPay ? payments.filter(payment => payment.dueOn && !payment.extra && !paysFee(payment)) : []
  const recorded = new Set(forDues.map(({ dueOn }) => slots.dayNamed(dueOn)))
  return day => day >= record.trackedSince && !recorded.has(day)
}

/**
 * @typedef {object} Schedule
 * @property {object} record The stored debt.
 * @property {object} slots As {@link slotsOf} gives them.
 * @property {(position: number) => object|undefined} eventAt Its events from the first day on. Within a day
 *   they are new terms, then interest, then the due. They are worked out a month at a time, as they are asked for.
 * @property {(event: object) => object|undefined} correctionOf
 * @property {(day: string) => boolean} assumesDeduction No payment is recorded for the payroll due of that day.
 * @returns {Schedule}
 */
export function scheduleOf (record, sources) {
  const history = termsHistory(record)
  const slots = slotsOf(record, sources)
  const interestAndDuesIn = slotsWithInterest(record, slots)
  const newTerms = groupBy(termsEvents(history), ({ day }) => monthOf(day))
  const lastMonth = monthOf(bearsInterest(history.at(-1)) ? END_OF_TIME : latestOf([slots.lastDay, slots.firstDay]))

  function eventsIn (month) {
    const events = interestAndDuesIn(month)
    return newTerms.has(month) ? [...newTerms.get(month), ...events].sort(byDay) : events
  }

  const events = eventsIn(monthOf(slots.firstDay)).filter(({ day }) => day >= slots.firstDay)
  let month = monthOf(slots.firstDay)

  function eventAt (position) {
    while (position >= events.length && month < lastMonth) {
      month = monthAfter(month)
      events.push(...eventsIn(month))
    }
    return events[position]
  }

  return {
    record,
    slots,
    eventAt,
    correctionOf: correctionsIn(sources.interestOverrides),
    assumesDeduction: assumedDeductions(record, sources, slots)
  }
}
