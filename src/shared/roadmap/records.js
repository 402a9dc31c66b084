import { STRATEGIES } from '../debts/projection.js'
import { debtSchema } from '../debts/records.js'
import { centavos, day, instant, oneOf, recordId, shape } from '../records/fields.js'

const positionSchema = shape({
  planId: recordId().required(),
  // Not a parent: deleting a debt must not rewrite what was planned for the others.
  debtId: recordId().required(),
  day: day().required(),
  balance: centavos(1).required(),
  overdue: centavos().required(),
  ...debtSchema.pick(['monthlyRatePct', 'minPayment', 'dueDay', 'schedule']).fields,
  firstDue: shape({ day: day().required(), left: centavos().required(), interest: centavos().required() }).required()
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
