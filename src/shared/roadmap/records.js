import { STRATEGIES } from '../debts/projection.js'
import { debtSchema } from '../debts/records.js'
import { centavos, day, instant, listOf, oneOf, recordId, shape, wholeNumber } from '../records/fields.js'

// Unpaid interest can carry a balance past the most that anyone may type.
const derivedAmount = () => wholeNumber(0, Number.MAX_SAFE_INTEGER).required()

const dueSchema = shape({ day: day().required(), left: derivedAmount() })

const positionSchema = shape({
  planId: recordId().required(),
  // Not a parent: deleting a debt must not rewrite what was planned for the others.
  debtId: recordId().required(),
  day: day().required(),
  balance: derivedAmount(),
  overdue: derivedAmount(),
  ...debtSchema.pick(['monthlyRatePct', 'minPayment', 'dueDay', 'schedule']).fields,
  firstDue: dueSchema.required(),
  unusualDues: listOf(dueSchema),
  interestFrom: day(),
  // Interest on these days still falls on amounts that were paid early.
  paidEarly: listOf(shape({ day: day().required(), amount: derivedAmount() }))
})

// The whole schedule follows from the positions and the two choices, so freezing them freezes it.
const roadmapPlanSchema = shape({
  strategy: oneOf(STRATEGIES).required(),
  extraMonthly: centavos().required(),
  createdAt: instant().required(),
  projectedFreeDate: day()
})

export const roadmapCollections = {
  roadmapPlans: { schema: roadmapPlanSchema },
  roadmapPositions: { schema: positionSchema, parent: { collection: 'roadmapPlans', field: 'planId' } }
}
