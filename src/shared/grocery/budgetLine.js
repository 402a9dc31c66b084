import { sumBy } from '../money.js'
import { periodHolds } from '../periods.js'
import { newPlan, periodOfPlanId } from './plans.js'
import { planTotals } from './totals.js'

const NOTHING = []

function summarize (id, record, items, purchases) {
  const period = periodOfPlanId(id)
  // Sync can bring an item a page before its plan.
  const plan = record ?? newPlan(period, period.start)
  const onDebt = sumBy(purchases, purchase => purchase.amount)
  return { id, period, shoppingDate: plan.shoppingDate, finished: plan.finished === true, items, ...planTotals(plan, items, onDebt) }
}

const lastByItems = new WeakMap()

/** A tick changes one plan's items, so years of other plans keep their summaries. */
function summaryOf (id, record, items, purchases) {
  const last = lastByItems.get(items)
  if (last?.summary.id === id && last.record === record && last.purchases === purchases) return last.summary
  const summary = summarize(id, record, items, purchases)
  lastByItems.set(items, { record, purchases, summary })
  return summary
}

/**
 * Every plan that holds items or money, as `{ id, period, shoppingDate, finished, items, ...its totals }`.
 * `itemsByPlan` and `purchasesByPlan` map a plan's id to its items and to the debt purchases that name it.
 * A purchase that is deleted, alone or with its debt, so hands its pesos back to the budget.
 */
export function summarizePlans ({ plans, itemsByPlan, purchasesByPlan }) {
  const plansById = new Map(plans.map(plan => [plan.id, plan]))
  return [...new Set([...plansById.keys(), ...itemsByPlan.keys()])]
    .map(id => summaryOf(id, plansById.get(id), itemsByPlan.get(id) ?? NOTHING, purchasesByPlan.get(id) ?? NOTHING))
    .filter(({ items, total }) => items.length > 0 || total > 0)
}

/**
 * The budget's grocery line: each plan counts once, in the period that holds its shopping date.
 * `amount` comes out of room; `onDebt` reaches room only through its debt.
 */
export function groceryLineFor (period, planSummaries) {
  const plans = planSummaries.filter(({ shoppingDate }) => periodHolds(period, shoppingDate))
  return {
    amount: sumBy(plans, plan => plan.inBudget),
    onDebt: sumBy(plans, plan => plan.onDebt),
    spent: sumBy(plans, plan => plan.spent),
    plans
  }
}
