// The store changes behind each edit. None of them reaches back before the occurrence that was chosen.
// A line's `history` is its `{ line, revisions, exceptions }`.
import { addDays, daysBetween } from '../calendar.js'
import { compareText } from '../text.js'
import { isTakings } from './occurrences.js'
import { TIMING, budgetLineSchema } from './records.js'
import { daysOf, timingFrom } from './repeats.js'

const TERM_NAMES = Object.keys(budgetLineSchema.fields)
const DETAILS = TERM_NAMES.filter(name => !TIMING.includes(name))
const AS_THE_TERMS_SAY = { label: undefined, amount: undefined, date: undefined, skipped: undefined }
const TWO_MONTHS = 62

// Ids are derived, so two phones changing the same occurrence write one record.
const childId = (lineId, on) => `${lineId}:${on}`

const removal = collection => ({ id }) => ({ collection, id, deleted: true })

// The store merges data, so a term that no longer applies has to be named to be removed.
const everyTerm = terms => Object.fromEntries(TERM_NAMES.map(name => [name, terms[name]]))

export const addLine = (id, terms) => [{ collection: 'budgetLines', id, data: everyTerm(terms) }]

const exceptionChange = (line, on, fields) =>
  ({ collection: 'budgetExceptions', id: childId(line.id, on), data: { lineId: line.id, on, ...fields } })

/** Sets `label`, `amount`, `date`, `skipped` or `paid` for this occurrence alone. */
export const changeOnce = (occurrence, history, fields) => [exceptionChange(history.line, occurrence.on, fields)]

/** Writes `stages`, each `{ on, terms }` or an end with no terms, in place of the `replaced` revisions. */
function replaceRevisions (line, replaced, stages) {
  const byDay = new Map(stages.map(({ on, terms }) => [on, { lineId: line.id, on, terms: terms && everyTerm(terms) }]))
  return [
    ...replaced.filter(({ on }) => !byDay.has(on)).map(removal('budgetRevisions')),
    ...[...byDay.values()].map(data => ({ collection: 'budgetRevisions', id: childId(line.id, data.on), data }))
  ]
}

/** Whether `later` falls on the days that `terms` would have gone on to. */
function keepsTheDaysOf (terms, later) {
  const range = { start: later.date, end: addDays(later.date, TWO_MONTHS) }
  return terms.repeat === later.repeat && daysOf(terms, range).join() === daysOf(later, range).join()
}

/** The day nearest to `day` on which `terms` fall again after their first time. */
function nearestDay (terms, day) {
  const later = day > terms.date ? day : terms.date
  const days = daysOf(terms, { start: addDays(terms.date, 1), end: addDays(later, TWO_MONTHS) })
  const distance = other => Math.abs(daysBetween(day, other))
  return days.reduce((nearest, other) => (distance(other) < distance(nearest) ? other : nearest))
}

/**
 * A later revision, once the terms before it change from `before` to `after`. What it changed itself stands, and the
 * rest follows: rent raised from June and then renamed from May has the new name and June's amount.
 */
function carriedThrough (revision, before, after) {
  const on = keepsTheDaysOf(before, after) ? revision.on : nearestDay(after, revision.on)
  const { terms } = revision
  if (!terms) return { on }

  const followed = DETAILS.filter(name => (terms[name] ?? false) === (before[name] ?? false))
  const carried = { ...terms, ...Object.fromEntries(followed.map(name => [name, after[name]])) }
  if (on !== revision.on && keepsTheDaysOf(before, terms)) return { on, terms: { ...carried, ...timingFrom(after, on) } }
  return { on: on < terms.date ? on : terms.date, terms: carried }
}

/** A line's terms change from `before` to `after` on the day `from`. Changes after the day `until` still stand. */
export function reviseLine ({ line, revisions }, { from, until = from, before, after }) {
  const later = after.repeat === 'once' ? [] : revisions.filter(({ on }) => on > until)
  const carried = later
    .sort((left, right) => compareText(left.on, right.on))
    .map(revision => carriedThrough(revision, before, after))
  if (from <= line.date) return [...addLine(line.id, after), ...replaceRevisions(line, revisions, carried)]
  return replaceRevisions(line, revisions.filter(({ on }) => on >= from), [{ on: from, terms: after }, ...carried])
}

/** New terms for this occurrence and those after it. */
export function changeOnward (occurrence, history, terms) {
  const from = terms.date < occurrence.on ? terms.date : occurrence.on
  const rewrite = reviseLine(history, { from, until: occurrence.on, before: occurrence.terms, after: terms })
  // Recorded takings are facts, whatever the usual amount becomes.
  if (isTakings(occurrence.terms) && isTakings(terms)) return rewrite

  // The occurrence now is what the terms say, on whichever day they put it, and keeps only its paid mark.
  const marks = history.exceptions.filter(({ on }) => on === occurrence.on || on === terms.date)
  const keptMark = occurrence.paid ? [exceptionChange(history.line, terms.date, { ...AS_THE_TERMS_SAY, paid: true })] : []
  const dropped = marks.filter(({ on }) => !occurrence.paid || on !== terms.date).map(removal('budgetExceptions'))
  return [...rewrite, ...dropped, ...keptMark]
}

/** Removes this occurrence and all after it, which from the first one is the whole line. */
export function endOnward ({ on }, { line, revisions }) {
  if (on <= line.date) return [removal('budgetLines')(line)]
  return replaceRevisions(line, revisions.filter(revision => revision.on >= on), [{ on }])
}
