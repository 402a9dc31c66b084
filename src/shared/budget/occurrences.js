// Lines are stored once. What a period holds is worked out from them, so browsing writes nothing.
import { addDays } from '../calendar.js'
import { periodHolds } from '../periods.js'
import { compareNames, compareText } from '../text.js'
import { daysOf } from './repeats.js'

const NONE = []

/** Each `{ on, terms }` of the range: the line's own terms, then each revision's until the next one starts. */
function scheduled (line, revisions, range) {
  const stages = [{ terms: line }, ...[...revisions].sort((left, right) => compareText(left.on, right.on))]
  return stages.flatMap(({ terms }, index) => {
    if (!terms) return NONE
    const replacedOn = stages[index + 1]?.on
    const end = replacedOn && replacedOn <= range.end ? addDays(replacedOn, -1) : range.end
    return daysOf(terms, { start: range.start, end }).map(on => ({ on, terms }))
  })
}

/** Income that repeats daily is takings: each day has its own figure, and the line's amount is only the usual one. */
export const isTakings = ({ category, repeat }) => category === 'income' && repeat === 'day'

/**
 * @typedef {object} Occurrence One time that a line falls.
 * @property {string} key
 * @property {string} lineId
 * @property {string} on The day that its rule gave it.
 * @property {string} date The day that it counts on.
 * @property {object} terms The line as it stood then.
 * @property {string} category
 * @property {string} label
 * @property {number} amount
 * @property {boolean} paid
 * @property {boolean} assumed Takings that were not recorded, and count at the usual amount.
 */
function toOccurrence (lineId, { on, terms }, exception = {}) {
  return {
    key: `${lineId}:${on}`,
    lineId,
    on,
    terms,
    category: terms.category,
    label: exception.label ?? terms.label,
    amount: exception.amount ?? terms.amount,
    date: exception.date ?? on,
    paid: Boolean(exception.paid),
    assumed: isTakings(terms) && exception.amount === undefined
  }
}

function occurrencesOfLine (line, revisions, exceptions, range) {
  const movedIn = exceptions.filter(({ on, date }) => date && periodHolds(range, date) && !periodHolds(range, on))
  const exceptionOn = new Map(exceptions.map(exception => [exception.on, exception]))
  return [range, ...movedIn.map(({ on }) => ({ start: on, end: on }))]
    .flatMap(days => scheduled(line, revisions, days))
    .filter(({ on }) => !exceptionOn.get(on)?.skipped)
    .map(slot => toOccurrence(line.id, slot, exceptionOn.get(slot.on)))
    .filter(({ date }) => periodHolds(range, date))
}

/**
 * Every {@link Occurrence} in `range`, by date. `book` is `{ lines, revisions, exceptions }`, the last
 * two as Maps by line id.
 */
export function occurrencesIn ({ lines, revisions, exceptions }, range) {
  const occurrences = []
  for (const line of lines) {
    const lineRevisions = revisions.get(line.id) ?? NONE
    const lineExceptions = exceptions.get(line.id) ?? NONE
    // Most of a long history is one-time lines of other periods.
    const isUnchangedOneOff = line.repeat === 'once' && lineRevisions === NONE && lineExceptions === NONE
    if (isUnchangedOneOff && !periodHolds(range, line.date)) continue
    occurrences.push(...occurrencesOfLine(line, lineRevisions, lineExceptions, range))
  }
  return occurrences.sort((left, right) => compareText(left.date, right.date) || compareNames(left.label, right.label))
}

/** The one occurrence that a line's rule puts on the day `on`, or undefined. */
export function occurrenceOn ({ line, revisions, exceptions }, on) {
  const [slot] = scheduled(line, revisions, { start: on, end: on })
  return slot && toOccurrence(line.id, slot, exceptions.find(exception => exception.on === on))
}
