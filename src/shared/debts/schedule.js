// All that happens to a debt by the calendar alone: new terms, interest and dues, as one list of events in order.
import { remembered } from '../cached.js'
import { addMonths, dayInMonth, monthOf } from '../calendar.js'
import { groupBy } from '../groups.js'
import { END_OF_TIME, byDay, latestOf } from './days.js'
import { isCardOrTab } from './kinds.js'
import { followsCurrentRules } from './records.js'
import { slotsOf } from './slots.js'
import {
  DAYS_A_MONTH, bearsInterest, firstPayableDay, frequencyOf, isDueInFull, listedDuesOf, repeats, shareOfMonth,
  termsApplyOn, termsHistory, termsOn, thirtiethsBetween
} from './terms.js'

const WHOLE_MONTH = [1, 1]

// Every debt walks through the same months.
const monthsAfter = new Map()
const monthAfter = month => remembered(monthsAfter, month, () => addMonths(month, 1))

/** New terms take over what is left of a one-off due, unless they keep its date. */
function termsEvents (history) {
  return history.slice(1).map((terms, index) => {
    const [oneOff] = frequencyOf(history[index]) === 'once' ? listedDuesOf(history[index]) : []
    const keepsDate = frequencyOf(terms) === 'once' && terms.schedule.dueOn === oneOff?.day
    return { kind: 'terms', day: terms.since, terms, takesOverFrom: keepsDate ? undefined : oneOff?.day }
  })
}

/** The first due of a monthly loan whose date borrowed is known. Its interest is for the time since then. */
function firstPeriodOf (record, slots) {
  const [terms] = termsHistory(record)
  const isLoan = !isCardOrTab(record) && !terms.statementDay
  if (!record.borrowedOn || !isLoan || frequencyOf(terms) !== 'month') return undefined
  const day = slots.from(firstPayableDay(record)).next().value?.day
  return day > record.borrowedOn ? { day, share: [thirtiethsBetween(record.borrowedOn, day), DAYS_A_MONTH] } : undefined
}

function interestEvents (record, slots) {
  const history = termsHistory(record)
  const withEachDue = terms => followsCurrentRules(record) && repeats(terms)
  const hasMonthlyInterest = history.some(terms => bearsInterest(terms) && !withEachDue(terms))
  const hasDueInterest = history.some(terms => bearsInterest(terms) && withEachDue(terms))
  const firstPeriod = followsCurrentRules(record) ? firstPeriodOf(record, slots) : undefined
  const firstPayable = firstPayableDay(record)

  const interestOn = (day, terms, share, isMonthly) => ({
    kind: 'interest',
    day,
    terms,
    share,
    isMonthly,
    // What was paid ahead with this due still bears it.
    dueOn: slots.follow(day).to,
    waivedWhileMet: record.type === 'bank_card' && withEachDue(terms) && isDueInFull(terms)
  })

  function withDue (slot) {
    const { day, terms, count } = slot
    if (count === 0 || day <= record.trackedSince || !bearsInterest(terms) || !withEachDue(terms)) return slot
    const [numerator, denominator] = day === firstPeriod?.day ? firstPeriod.share : shareOfMonth(terms)
    return [interestOn(day, terms, [numerator * count, denominator], frequencyOf(terms) === 'month'), slot]
  }

  /** Exactly one interest day a month, however the due day changed within it. */
  function monthlyIn (month) {
    const appliesOnOwnDay = terms => termsApplyOn(terms, dayInMonth(month, terms.dueDay))
    const onOwnDay = history.length === 1 ? history[0] : history.find(appliesOnOwnDay)
    const day = dayInMonth(month, (onOwnDay ?? termsOn(record, `${month}-01`)).dueDay)
    const terms = onOwnDay ?? termsOn(record, day)
    const falls = day > record.trackedSince && day >= firstPayable && bearsInterest(terms) && !withEachDue(terms)
    return falls ? interestOn(day, terms, WHOLE_MONTH, true) : undefined
  }

  /** A month's slots with the interest among them, which comes first on its day. */
  return function withInterest (month, dues) {
    const events = hasDueInterest ? dues.flatMap(withDue) : dues
    const monthly = hasMonthlyInterest && monthlyIn(month)
    return monthly ? [monthly, ...events].sort(byDay) : events
  }
}

/** Finds the borrower's correction, if any, of an estimated charge. */
function correctionsIn (overrides) {
  const monthly = new Map(overrides.filter(({ until }) => !until).map(override => [monthOf(override.day), override]))
  const ranged = overrides.filter(({ until }) => until)
  return (kind, day, isMonthly) => {
    if (overrides.length === 0) return undefined
    const inRange = ranged.find(override => override.kind === kind && override.day <= day && day <= override.until)
    return inRange ?? (isMonthly ? monthly.get(monthOf(day)) : undefined)
  }
}

function assumedDeductions (record, { payments }) {
  const isFromPay = termsHistory(record).some(({ fromPay }) => fromPay)
  const recorded = new Set(isFromPay ? payments.filter(({ extra }) => !extra).map(({ dueOn }) => dueOn) : [])
  return day => day >= record.trackedSince && !recorded.has(day)
}

/**
 * @typedef {object} Schedule
 * @property {object} record The stored debt.
 * @property {object} slots As {@link slotsOf} gives them.
 * @property {(position: number) => object|undefined} eventAt Its events from the first day on. Within a day
 *   they are new terms, then interest, then the due. They are worked out a month at a time, as they are asked for.
 * @property {(kind: string, day: string, isMonthly?: boolean) => object|undefined} correctionOf
 * @property {(day: string) => boolean} assumesDeduction No payment is recorded for the payroll due of that day.
 * @returns {Schedule}
 */
export function scheduleOf (record, sources) {
  const history = termsHistory(record)
  const slots = slotsOf(record, sources)
  const withInterest = interestEvents(record, slots)
  const newTerms = groupBy(termsEvents(history), ({ day }) => monthOf(day))
  const lastMonth = monthOf(bearsInterest(history.at(-1)) ? END_OF_TIME : latestOf([slots.lastDay, slots.firstDay]))

  function eventsIn (month) {
    const events = withInterest(month, slots.inMonth(month))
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
    assumesDeduction: assumedDeductions(record, sources)
  }
}
