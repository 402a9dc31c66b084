import { isDay } from '../calendar.js'
import { debtSchema } from '../debts/records.js'
import { centavos, day, flag, instant, listOf, oneOf, recordId, shape, wholeNumber } from '../records/fields.js'
import { STRATEGIES } from './order.js'

export const MOST_LUMP_SUMS = 12

// Unpaid interest can carry a balance past the most that anyone may type.
const derivedAmount = () => wholeNumber(0, Number.MAX_SAFE_INTEGER).required()
const isAmount = value => Number.isSafeInteger(value) && value >= 0

// One test for a whole list, since a schema for each of hundreds of items is slow on a phone.
const longListOf = isItem => listOf().required().test('items', items => !items || items.every(isItem))

export const lumpSumSchema = shape({ day: day().required(), amount: centavos(1).required() })

const planSchema = shape({
  strategy: oneOf(STRATEGIES).required(),
  extraMonthly: centavos().required(),
  // The most that the borrower can pay a month. Left out, it follows the budget.
  monthlyLimit: centavos(),
  lumpSums: listOf(lumpSumSchema).max(MOST_LUMP_SUMS),
  createdAt: instant().required(),
  projectedFreeDate: day()
})

const ofOneDebt = {
  planId: recordId().required(),
  // Not a parent: deleting a debt must not rewrite what was planned for the others.
  debtId: recordId().required(),
  day: day().required()
}

/** One debt's frozen course: its `place` in the order, its planned payments, and its quota of each month's sum. */
const courseSchema = shape({
  ...ofOneDebt,
  place: wholeNumber(0, 9999).required(),
  dueInFull: flag(),
  days: longListOf(isDay),
  amounts: longListOf(isAmount),
  sums: longListOf(isAmount),
  minimum: derivedAmount()
})

const dueSchema = shape({ day: day().required(), left: derivedAmount() })

/** What a plan of release 1.0 holds in place of a course: where the debt stood. */
const positionSchema = shape({
  ...ofOneDebt,
  balance: derivedAmount(),
  overdue: derivedAmount(),
  ...debtSchema.pick(['monthlyRatePct', 'minPayment', 'dueDay', 'schedule']).fields,
  firstDue: dueSchema.required(),
  unusualDues: listOf(dueSchema),
  interestFrom: day(),
  paidEarly: listOf(shape({ day: day().required(), amount: derivedAmount() }))
})

const parent = { collection: 'roadmapPlans', field: 'planId' }

export const roadmapCollections = {
  roadmapPlans: { schema: planSchema },
  roadmapCourses: { schema: courseSchema, parent },
  roadmapPositions: { schema: positionSchema, parent }
}
