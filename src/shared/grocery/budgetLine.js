import { sumBy } from '../money.js'
import { periodHolds } from '../periods.js'
import { newPlan, periodOfPlanId } from './plans.js'
import { planTotals } from './totals.js'

const NOTHING = []

/**
 * Every plan that holds items or money, as `{ id, period, shoppingDate, finished, items, ...its totals }`.
 * `itemsByPlan` and `purchasesByPlan` map a plan's id to its items and to the debt purchases that name it.
 * A purchase that is deleted, alone or with its debt, so hands its pesos back to the budget.
 */
export function summarizePlans ({ plans, itemsByPlan, purchasesByPlan }) {
  const plansById = new Map(plans.map(plan => [plan.id, plan]))
  return [...new Set([...plansById.keys(), ...itemsByPlan.keys()])]
    .map(id => {
      const period = periodOfPlanId(id)
      // Sync can bring an item a page before its plan.
      const plan = plansById.get(id) ?? newPlan(period, period.start)
      const items = itemsByPlan.get(id) ?? NOTHING
      const onDebt = sumBy(purchasesByPlan.get(id) ?? NOTHING, purchase => purchase.amount)
      return { id, period, shoppingDate: plan.shoppingDate, finished: plan.finished === true, items, ...planTotals(plan, items, onDebt) }
    })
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
