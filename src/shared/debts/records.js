import { centavos, clockTime, day, flag, instant, listOf, oneOf, recordId, shape, text, wholeNumber } from '../records/fields.js'
import { RATE_RANGE_MESSAGE, isRate } from './rate.js'

const DEBT_TYPES = ['online_app', 'bank_card', 'bank_loan', 'informal', 'store_credit', 'other']
const FREQUENCIES = ['month', 'halfMonth', 'week', 'day', 'once']
const PAYMENT_METHODS = ['cash', 'gcash', 'maya', 'bank', 'counter', 'salary', 'other']
const ADJUSTMENT_KINDS = ['penalty', 'fee', 'purchase', 'discount', 'extension']
const LOG_KINDS = ['call', 'text', 'visit', 'promise', 'note']

const neededWhen = (field, value, schema) => schema.when(field, { is: value, then: needed => needed.required() })

/** A debt with no schedule is due monthly: `minPayment` on `dueDay`. */
const scheduleSchema = shape({
  every: oneOf(FREQUENCIES).required(),
  // The real instalment, where `minPayment` holds only its monthly equivalent.
  amount: centavos(),
  // Each due is the whole balance, as on a store tab.
  inFull: flag(),
  secondDay: neededWhen('every', 'halfMonth', wholeNumber(1, 31)),
  weekday: neededWhen('every', 'week', wholeNumber(1, 7)),
  dueOn: neededWhen('every', 'once', day())
}).default(undefined)

const terms = {
  monthlyRatePct: text(7).required().test('rate', RATE_RANGE_MESSAGE, value => value == null || isRate(value)),
  minPayment: centavos().required(),
  dueDay: wholeNumber(1, 31).required(),
  schedule: scheduleSchema
}

export const debtSchema = shape({
  lenderName: text(80).required(),
  type: oneOf(DEBT_TYPES).required(),
  kind: text(20),
  originalAmount: centavos().required(),
  openingBalance: centavos().required(),
  trackedSince: day().required(),
  ...terms,
  // Terms that no longer apply, oldest first, each with the day on which the next ones started.
  earlierTerms: listOf(shape({ ...terms, replacedOn: day().required() })).max(500),
  interestIncluded: flag(),
  rateUnknown: flag(),
  borrowedOn: day(),
  firstDueOn: day(),
  amountReceived: centavos(1),
  reminderOn: flag().required(),
  archivedOn: day()
})

// `recordedAt` survives edits, because a statement absorbs only what was recorded before it.
const entry = { debtId: recordId().required(), recordedAt: instant(), note: text(500) }

export const paymentSchema = shape({
  ...entry,
  amount: centavos(1).required(),
  paidOn: day().required(),
  // The due that it covers. Without one it takes the oldest that is uncovered.
  dueOn: day(),
  // It is already in an opening balance or a statement of a later date.
  alreadyCounted: flag(),
  method: oneOf(PAYMENT_METHODS),
  reference: text(60)
})

export const adjustmentSchema = shape({
  ...entry,
  kind: oneOf(ADJUSTMENT_KINDS).required(),
  amount: centavos().required(),
  day: day().required(),
  dueOn: neededWhen('kind', 'extension', day()),
  movedTo: neededWhen('kind', 'extension', day()),
  groceryPlanId: recordId()
})

export const statementSchema = shape({ ...entry, balance: centavos().required(), day: day().required() })

export const interestOverrideSchema = shape({
  debtId: recordId().required(),
  day: day().required(),
  amount: centavos().required()
})

export const logEntrySchema = shape({
  debtId: recordId().required(),
  kind: oneOf(LOG_KINDS).required(),
  day: day().required(),
  time: clockTime().required(),
  who: text(80),
  note: text(2000).required()
})

const parent = { collection: 'debts', field: 'debtId' }

export const debtCollections = {
  debts: { schema: debtSchema, deleteIsFinal: true },
  payments: { schema: paymentSchema, deleteIsFinal: true, parent },
  adjustments: { schema: adjustmentSchema, parent },
  statements: { schema: statementSchema, parent },
  interestOverrides: { schema: interestOverrideSchema, parent },
  debtLog: { schema: logEntrySchema, parent }
}
