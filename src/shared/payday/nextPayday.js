// What may be promised to a lender for the next payday.
import { needUntil } from '../debts/dues.js'
import { advance, nextUncoveredDue, pay } from '../debts/forecast.js'
import { rowsFor, split } from './needs.js'
import { paymentOf } from './paydayPlan.js'

// Part of a due is promised in tens of pesos, which also leaves a little slack for the split's odd pesos.
const ROUND_SUM = 1000

/** A debt's state on the next payday, if its share is paid today and the rest waits, with its late charges. */
function stateOnPayday (debt, plan) {
  const row = plan.rows.find(other => other.debt.id === debt.id && other.share > 0)
  const payment = row && paymentOf(row, row.share, plan)
  return advance(payment ? pay(debt.state, payment.amount, payment) : debt.state, plan.payday)
}

/** The next period seldom has its grocery list yet, but its food still has to be bought. */
const cashExpected = (budget, nextBudget) =>
  Math.max(0, nextBudget.capacity - (nextBudget.groceries > 0 ? 0 : budget.groceries))

/**
 * What the next payday could give a row towards the part of its need that has to wait. It is that debt's fair share of
 * that day's cash, so that promises made to every lender still fit in it together.
 */
export function affordableNextPayday (row, plan, { budget, nextBudget, ...sources }) {
  const rows = rowsFor(nextBudget.period, sources, (debt, lastDay) => {
    const state = stateOnPayday(debt, plan)
    return { amount: needUntil({ state }, lastDay), dueOn: (state.unpaid[0] ?? nextUncoveredDue(state))?.day }
  })
  const shares = split(cashExpected(budget, nextBudget), rows, { method: 'fairShares' })
  const share = shares[rows.findIndex(({ debt }) => debt.id === row.debt.id)] ?? 0
  const waiting = row.need - row.share
  return share >= waiting ? waiting : share - share % ROUND_SUM
}
