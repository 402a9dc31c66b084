// The store changes behind each edit. None of them reaches back before the occurrence that was chosen.
import { budgetLineSchema } from './records.js'

const TERM_NAMES = Object.keys(budgetLineSchema.fields)
const AS_THE_TERMS_SAY = { label: undefined, amount: undefined, date: undefined, skipped: undefined }

// Ids are derived, so two phones changing the same occurrence write one record.
const childId = (lineId, on) => `${lineId}:${on}`

const removal = collection => ({ id }) => ({ collection, id, deleted: true })

// The store merges data, so a term that no longer applies has to be named to be removed.
const lineChange = (id, terms) => ({
  collection: 'budgetLines',
  id,
  data: Object.fromEntries(TERM_NAMES.map(name => [name, terms[name]]))
})

export const addLine = (id, terms) => [lineChange(id, terms)]

const exceptionChange = (line, on, fields) =>
  ({ collection: 'budgetExceptions', id: childId(line.id, on), data: { lineId: line.id, on, ...fields } })

/**
 * Sets `label`, `amount`, `date`, `skipped` or `paid` for this occurrence alone.
 * Here and below, `history` is the line's `{ line, revisions, exceptions }`.
 */
export const changeOnce = (occurrence, history, fields) => [exceptionChange(history.line, occurrence.on, fields)]

function replaceFrom (on, { line, revisions }, terms) {
  const superseded = revisions.filter(revision => revision.on > on).map(removal('budgetRevisions'))
  return [{ collection: 'budgetRevisions', id: childId(line.id, on), data: { lineId: line.id, on, terms } }, ...superseded]
}

/** New terms for this occurrence and all after it. */
export function changeOnward (occurrence, history, terms) {
  const { line, revisions, exceptions } = history
  const from = terms.date < occurrence.on ? terms.date : occurrence.on
  const rewrite = from <= line.date
    ? [lineChange(line.id, terms), ...revisions.map(removal('budgetRevisions'))]
    : replaceFrom(from, history, terms)

  // The occurrence now is what the terms say, on whichever day they put it, and keeps only its paid mark.
  const marks = exceptions.filter(({ on }) => on === occurrence.on || on === terms.date)
  const keptMark = occurrence.paid ? [exceptionChange(line, terms.date, { ...AS_THE_TERMS_SAY, paid: true })] : []
  const dropped = marks.filter(({ on }) => !occurrence.paid || on !== terms.date).map(removal('budgetExceptions'))
  return [...rewrite, ...dropped, ...keptMark]
}

/** Removes this occurrence and all after it, which from the first one is the whole line. */
export function endOnward (occurrence, history) {
  if (occurrence.on <= history.line.date) return [removal('budgetLines')(history.line)]
  return replaceFrom(occurrence.on, history, undefined)
}
