import {
  centavos, clockTime, day, flag, instant, listOf, oneOf, recordId, shape, text, wholeNumber
} from '../records/fields.js'
import { isPercent, isRate } from './rate.js'

/**
 * The `rules` of a new debt or entry. One that lacks the field keeps the figures it was stored with:
 * docs/calculations.md lists the differences.
 */
export const CURRENT_RULES = 2
export const followsCurrentRules = record => record.rules === CURRENT_RULES

export const MOST_LISTED_DUES = 360
const MOST_PURCHASE_MONTHS = 60

const DEBT_TYPES = ['online_app', 'bank_card', 'bank_loan', 'informal', 'store_credit', 'other']
const FREQUENCIES = ['month', 'halfMonth', 'twoWeeks', 'week', 'day', 'once', 'list']
const PAYMENT_METHODS = ['cash', 'gcash', 'maya', 'bank', 'counter', 'salary', 'other']
const ADJUSTMENT_KINDS = ['penalty', 'fee', 'purchase', 'discount', 'extension']
const ESTIMATED_KINDS = ['interest', 'lateFee', 'lateCharge']
const LOG_KINDS = ['call', 'text', 'visit', 'promise', 'note']

const RATE_RANGE = /* i18n */ { id: 'debts.rateRange', message: 'Enter a monthly rate from 0 to 30.' }
const PERCENT_RANGE = /* i18n */ { id: 'debts.percentRange', message: 'Enter a percentage from 0 to 100.' }

const neededWhen = (field, values, schema) =>
  schema.when(field, { is: value => values.includes(value), then: needed => needed.required() })
const percent = () => text(8).test('percent', PERCENT_RANGE, value => value == null || isPercent(value))
const rules = wholeNumber(CURRENT_RULES, CURRENT_RULES)

const listedDue = shape({ day: day().required(), amount: centavos(1).required() })

/** A debt with no schedule is due monthly: `minPayment` on `dueDay`. With `minPayment` 0 it has no dues. */
const scheduleSchema = shape({
  every: oneOf(FREQUENCIES).required(),
  // The real instalment, where `minPayment` holds only its monthly equivalent. With `percent` it is the floor.
  amount: centavos(),
  percent: percent(),
  // Each due is the whole balance, as on a store tab.
  inFull: flag(),
  secondDay: neededWhen('every', ['halfMonth'], wholeNumber(1, 31)),
  weekday: neededWhen('every', ['week'], wholeNumber(1, 7)),
  skipSundays: flag(),
  // The one due, or any one of those that come every two weeks.
  dueOn: neededWhen('every', ['once', 'twoWeeks'], day()),
  list: neededWhen('every', ['list'], listOf(listedDue).min(1).max(MOST_LISTED_DUES))
}).default(undefined)

/** Absent when the charges are not known, and empty when the lender has none. */
const lateSchema = shape({
  fee: centavos(),
  amountADay: centavos(),
  percentADay: percent(),
  percentAMonth: percent(),
  of: oneOf(['dues', 'balance'])
}).default(undefined)

const terms = {
  monthlyRatePct: text(7).required().test('rate', RATE_RANGE, value => value == null || isRate(value)),
  minPayment: centavos().required(),
  dueDay: wholeNumber(1, 31).required(),
  schedule: scheduleSchema,
  statementDay: wholeNumber(1, 31),
  late: lateSchema,
  fromPay: flag()
}

export const debtSchema = shape({
  rules,
  lenderName: text(80).required(),
  type: oneOf(DEBT_TYPES).required(),
  kind: text(20),
  originalAmount: centavos().required(),
  openingBalance: centavos().required(),
  trackedSince: day().required(),
  ...terms,
  // The terms before those, oldest first, each with the day on which the next ones start. That day may be ahead.
  earlierTerms: listOf(shape({ ...terms, replacedOn: day().required() })).max(500),
  interestIncluded: flag(),
  rateUnknown: flag(),
  borrowedOn: day(),
  firstDueOn: day(),
  // The oldest due that had been missed when the debt was added.
  behindSince: day(),
  amountReceived: centavos(1),
  mustKeepUp: flag(),
  // Its name in the spreadsheet that it came from, so that a second import knows it after a rename.
  importedAs: text(80),
  reminderOn: flag().required(),
  archivedOn: day()
})

// `recordedAt` survives edits, because a day's entries count in the order recorded.
const entry = { rules, debtId: recordId().required(), recordedAt: instant(), note: text(500) }

// Whether an opening balance or a statement already holds the entry. Left out, one of a later date does.
const alreadyCounted = flag()

export const paymentSchema = shape({
  ...entry,
  amount: centavos(1).required(),
  paidOn: day().required(),
  // The last due that it may cover. Without one it fills dues as lenders do.
  dueOn: day(),
  // It covers no coming due.
  extra: flag(),
  // The debt whose loan made this payment, which therefore moved the money owed and paid none off.
  paidBy: recordId(),
  alreadyCounted,
  method: oneOf(PAYMENT_METHODS),
  reference: text(60)
})

export const adjustmentSchema = shape({
  ...entry,
  kind: oneOf(ADJUSTMENT_KINDS).required(),
  amount: centavos().required(),
  day: day().required(),
  // A purchase that is paid in so many parts.
  months: wholeNumber(1, MOST_PURCHASE_MONTHS),
  dueOn: neededWhen('kind', ['extension'], day()),
  movedTo: neededWhen('kind', ['extension'], day()),
  alreadyCounted,
  groceryPlanId: recordId(),
  groceryTripId: recordId()
})

export const statementSchema = shape({
  ...entry,
  balance: centavos().required(),
  day: day().required(),
  // It was dated the day on which it was recorded.
  ofToday: flag(),
  minimum: centavos(),
  minimumDueOn: day()
})

/** Replaces the estimates of one `kind` from `day` to `until`. With neither, it replaces that month's interest. */
export const interestOverrideSchema = shape({
  debtId: recordId().required(),
  kind: oneOf(ESTIMATED_KINDS),
  day: day().required(),
  until: day(),
  amount: centavos().required()
})

/** What differs from the terms for the one due that they put on `dueOn`. */
const dueChangeSchema = shape({
  debtId: recordId().required(),
  dueOn: day().required(),
  amount: centavos(),
  movedTo: day(),
  notDeducted: flag()
})

export const logEntrySchema = shape({
  debtId: recordId().required(),
  kind: oneOf(LOG_KINDS).required(),
  day: day().required(),
  time: clockTime().required(),
  who: text(80),
  note: text(2000).when('kind', { is: 'promise', otherwise: needed => needed.required() }),
  // A promise to pay `amount` by a day.
  amount: centavos(1),
  promisedFor: day(),
  onTopOf: centavos()
})

const parent = { collection: 'debts', field: 'debtId' }

export const debtCollections = {
  debts: {
    schema: debtSchema,
    deleteIsFinal: true,
    together: [[...Object.keys(terms), 'earlierTerms', 'interestIncluded', 'rateUnknown'], ['type', 'kind']]
  },
  payments: { schema: paymentSchema, deleteIsFinal: true, parent, together: [['dueOn', 'extra']] },
  adjustments: { schema: adjustmentSchema, parent, together: [['dueOn', 'movedTo']] },
  statements: { schema: statementSchema, parent, together: [['day', 'ofToday'], ['minimum', 'minimumDueOn']] },
  interestOverrides: { schema: interestOverrideSchema, parent, together: [['until', 'amount']] },
  dueChanges: { schema: dueChangeSchema, parent },
  debtLog: { schema: logEntrySchema, parent }
}
