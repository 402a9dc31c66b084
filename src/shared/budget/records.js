import { PERIOD_KINDS } from '../periods.js'
import { centavos, day, flag, oneOf, recordId, shape, text, wholeNumber } from '../records/fields.js'

export const EXPENSE_CATEGORIES = ['household', 'recurring', 'other']
export const LINE_CATEGORIES = ['income', 'savings', ...EXPENSE_CATEGORIES]
export const LINE_REPEATS = ['once', ...PERIOD_KINDS]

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
  amount: amount(),
  date: day(),
  skipped: flag(),
  paid: flag()
})

const parent = { collection: 'budgetLines', field: 'lineId' }

export const budgetCollections = {
  budgetLines: { schema: budgetLineSchema },
  budgetRevisions: { schema: revisionSchema, parent },
  budgetExceptions: { schema: exceptionSchema, parent }
}
