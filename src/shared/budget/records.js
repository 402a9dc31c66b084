import { centavos, day, flag, listOf, oneOf, recordId, shape, text, wholeNumber } from '../records/fields.js'

export const EXPENSE_CATEGORIES = ['household', 'recurring', 'other']
export const LINE_CATEGORIES = ['income', 'savings', ...EXPENSE_CATEGORIES]
export const LINE_REPEATS = ['once', 'day', 'week', 'twoWeeks', 'cutoff', 'month']

/** The terms that together say on which days a line falls. */
export const TIMING = ['date', 'repeat', 'monthDay', 'monthDays']

const label = () => text(80)
const amount = () => centavos(1)

const terms = {
  category: oneOf(LINE_CATEGORIES).required(),
  label: label().required(),
  amount: amount().required(),
  // The first time it falls.
  date: day().required(),
  repeat: oneOf(LINE_REPEATS).required(),
  // The day of the month it keeps to, when a short month moved `date` off that day.
  monthDay: wholeNumber(1, 31),
  // Each cutoff: its two days of the month. Without them they are fifteen days apart.
  monthDays: listOf(wholeNumber(1, 31).required()).length(2),
  // A bill is an expense that is due on its date.
  isBill: flag(),
  reminderOn: flag()
}

export const budgetLineSchema = shape(terms)

/** A recurring line from the day `on` onward: new terms, or its end. Earlier periods keep the old terms. */
const revisionSchema = shape({
  lineId: recordId().required(),
  on: day().required(),
  terms: shape(terms).default(undefined)
})

/** What is different about the one occurrence that the line's rule puts on the day `on`. */
const exceptionSchema = shape({
  lineId: recordId().required(),
  on: day().required(),
  label: label(),
  // A day's takings may be nothing.
  amount: centavos(),
  date: day(),
  skipped: flag(),
  paid: flag()
})

const parent = { collection: 'budgetLines', field: 'lineId' }

export const budgetCollections = {
  budgetLines: { schema: budgetLineSchema, together: [TIMING] },
  budgetRevisions: { schema: revisionSchema, parent },
  budgetExceptions: { schema: exceptionSchema, phonesShareIds: true, emptiedByUndo: true, parent }
}
