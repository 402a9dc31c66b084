// A sample household to look around in. Each of its records says `sample: true`, which edits and undo both keep.
import { addDays, dateAt } from '../calendar.js'
import { deriveDebt } from '../debts/debt.js'
import { USUAL_CYCLES, periodOf } from '../periods.js'
import { newPlanChanges } from '../roadmap/plan.js'
import { sampleBudgetLines } from './budget.js'
import { sampleDebts, sampleStart } from './debts.js'
import { addSampleGroceries } from './groceries.js'

/** Payments and the like are not here because they go with their debt. */
export const SAMPLE_COLLECTIONS = ['debts', 'roadmapPlans', 'budgetLines', 'groceryItems', 'groceryTrips', 'groceryPurchases']

const SAMPLE_CHOICE = { strategy: 'avalanche', extraMonthly: 50_000 }

export const isSample = record => record.sample === true
const marked = name => `${name} (sample)`

/** The plan that the household saved in its first week, over the debts that it had then. */
function samplePlan (debts, today, id) {
  const savedOn = addDays(sampleStart(today), 6)
  const owedThen = debts.filter(debt => debt.trackedSince <= savedOn).map(debt => deriveDebt(debt, {}, savedOn))
  return newPlanChanges(owedThen, SAMPLE_CHOICE, { id, now: dateAt(savedOn).getTime() })
}

/**
 * The store changes that add the household. A deleted debt never comes back under its id,
 * so each adding needs a `batch` of its own, which starts every id.
 */
export function buildSampleHousehold ({ today, payCycles = USUAL_CYCLES.cutoff, batch = 'sample' }) {
  const changes = []
  function add (collection, data, id = `${batch}-${changes.length}`) {
    changes.push({ collection, id, data: { ...data, sample: true } })
    return { id, ...data }
  }

  const debts = sampleDebts(today).map(({ debt, payments = [], adjustments = [] }) => {
    const added = add('debts', { ...debt, lenderName: marked(debt.lenderName), reminderOn: false })
    const entryOn = day => ({ debtId: added.id, recordedAt: dateAt(day, '12:00').toISOString() })
    for (const payment of payments) add('payments', { ...payment, ...entryOn(payment.paidOn) })
    for (const adjustment of adjustments) add('adjustments', { ...adjustment, ...entryOn(adjustment.day) })
    return added
  })
  for (const { collection, data, id } of samplePlan(debts, today, `${batch}-plan`)) add(collection, data, id)
  for (const line of sampleBudgetLines(sampleStart(today))) add('budgetLines', { ...line, label: marked(line.label) })
  addSampleGroceries(add, periodOf(payCycles, today))
  return changes
}

/** The changes that take the household away again. `list(collection)` gives that collection's records. */
export const removeSampleHousehold = list => SAMPLE_COLLECTIONS.flatMap(collection =>
  list(collection).filter(isSample).map(({ id }) => ({ collection, id, deleted: true })))
