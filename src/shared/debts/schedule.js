// When a debt's dues and interest fall. It knows nothing of payments or balances.
import { addDays, addMonths, dayInMonth, monthOf } from '../calendar.js'
import { compareText } from '../text.js'
import { firstPayableDay, frequencyOf, instalmentOf, scheduledDaysIn, termsApplyOn, termsHistory } from './terms.js'

const END_OF_TIME = '2999-12-31'
const latestOf = days => days.reduce((latest, day) => (day > latest ? day : latest), '')
const byDay = (left, right) => compareText(left.day, right.day)

/** New terms that start by a one-off due's day, even an extended one, take its place. */
const stillStands = ({ day, replacedOn }) => !replacedOn || day < replacedOn

/** One slot for each one-off date. A date that had passed when it was entered is due at once, not overdue. */
function oneOffSlots (history, trackedSince) {
  const runs = []
  history.forEach((terms, index) => {
    if (frequencyOf(terms) !== 'once') return
    const { dueOn } = terms.schedule
    if (history[index - 1]?.schedule?.dueOn === dueOn) runs.at(-1).replacedOn = terms.replacedOn
    else runs.push({ day: latestOf([dueOn, trackedSince, terms.since]), instalment: Infinity, once: true, replacedOn: terms.replacedOn })
  })
  return runs.filter(stillStands)
}

function recurringSlotsIn (month, history) {
  const slots = []
  let hasMonthlyDue = false
  for (const terms of history) {
    const every = frequencyOf(terms)
    const instalment = instalmentOf(terms)
    // A new due day starts next month when this month's due has already fallen.
    if (every === 'once' || instalment === 0 || (every === 'month' && hasMonthlyDue)) continue
    const days = scheduledDaysIn(month, terms).filter(day => termsApplyOn(terms, day))
    hasMonthlyDue ||= every === 'month' && days.length > 0
    for (const day of days) slots.push({ day, instalment })
  }
  return slots
}

/** Two dues on one day, as the 30th and 31st are in February, are one due of both amounts. */
function mergeSameDay (slots) {
  const merged = []
  for (const slot of slots.sort(byDay)) {
    const last = merged.at(-1)
    if (last?.day === slot.day) merged[merged.length - 1] = { ...last, instalment: last.instalment + slot.instalment }
    else merged.push(slot)
  }
  return merged
}

/** `extensions` are in the order recorded. A slot is `{ day, instalment }`: a due before anything is paid on it. */
export function scheduleOf (record, extensions) {
  const history = termsHistory(record)
  const current = history.at(-1)
  const firstPayable = firstPayableDay(record)
  const start = latestOf([record.trackedSince, firstPayable])
  const oneOffs = oneOffSlots(history, record.trackedSince)
  const recurs = frequencyOf(current) !== 'once' && instalmentOf(current) > 0
  const end = recurs ? END_OF_TIME : latestOf([start, current.since, oneOffs.at(-1)?.day, ...extensions.map(({ movedTo }) => movedTo)])

  const unmovedSlotsIn = month => [
    ...recurringSlotsIn(month, history).filter(({ day }) => day >= firstPayable),
    ...oneOffs.filter(({ day }) => day.startsWith(month))
  ]

  function extended (slot) {
    const move = (moved, { dueOn, movedTo, amount }) =>
      moved.day === dueOn ? { ...moved, day: movedTo, instalment: moved.instalment + amount } : moved
    return extensions.reduce(move, slot)
  }

  const monthsWithMoves = extensions.map(({ dueOn }) => monthOf(dueOn))
  const slotsAfterMoves = month =>
    [...new Set([month, ...monthsWithMoves])].flatMap(unmovedSlotsIn).map(extended).filter(slot => slot.day.startsWith(month) && stillStands(slot))
  const slotsByMonth = new Map()

  /** A month's slots, those from before the debt was added included. */
  function slotsIn (month) {
    if (!slotsByMonth.has(month)) {
      slotsByMonth.set(month, mergeSameDay(extensions.length > 0 ? slotsAfterMoves(month) : unmovedSlotsIn(month)))
    }
    return slotsByMonth.get(month)
  }

  function * slotsFrom (from) {
    for (let month = monthOf(from); month <= monthOf(end); month = addMonths(month, 1)) {
      for (const slot of slotsIn(month)) if (slot.day >= from) yield slot
    }
  }

  /** The slot that a payment means by `day`, even after an extension or a new due day has moved it. */
  function slotNamed (day) {
    const onThatDay = slotsIn(monthOf(day)).find(slot => slot.day === day)
    if (onThatDay) return onThatDay
    const named = extended({ day, instalment: 0 }).day
    const inMonth = slotsIn(monthOf(named))
    const nearest = inMonth.find(slot => slot.day >= named) ?? inMonth.at(-1) ?? slotsFrom(named).next().value
    return nearest ?? oneOffs.map(extended).at(-1)
  }

  /** Exactly one interest day a month, however the due day changed within it. */
  function interestIn (month) {
    const dayUnder = terms => dayInMonth(month, terms.dueDay)
    const termsOn = day => history.find(terms => termsApplyOn(terms, day))
    const day = dayUnder(history.find(terms => termsApplyOn(terms, dayUnder(terms))) ?? termsOn(`${month}-01`))
    const { monthlyRatePct } = termsOn(day)
    const falls = day > record.trackedSince && day >= start && Number(monthlyRatePct) > 0
    return falls ? [{ day, ratePct: monthlyRatePct, dueOn: extended({ day, instalment: 0 }).day }] : []
  }

  /** Interest days (with a `ratePct`) and slots in order. On one day, interest comes first. */
  function * eventsBetween (from, to) {
    const first = latestOf([from, record.trackedSince])
    for (let month = monthOf(first); month <= monthOf(to); month = addMonths(month, 1)) {
      for (const event of [...interestIn(month), ...slotsIn(month)].sort(byDay)) {
        if (event.day >= first && event.day <= to) yield event
      }
    }
  }

  /** Where extensions have moved the latest one-off due, if they have. */
  const extendedTo = oneOffs.slice(-1).map(extended).find(slot => !oneOffs.includes(slot))?.day

  return { extendedTo, slotsFrom, slotNamed, eventsBetween, eventsAfter: day => eventsBetween(addDays(day, 1), end) }
}
