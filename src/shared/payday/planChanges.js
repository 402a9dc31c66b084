// The store changes behind each choice in a payday plan.
import { sharesWithPromisesFirst } from './paydayPlan.js'

const SPLIT_AFRESH = { shares: undefined, byHand: undefined }

const planChange = ({ period }, data) => [{ collection: 'paydayPlans', id: period.start, data }]

const savedShares = (rows, shareOf) =>
  rows.map((row, index) => ({ debtId: row.debt.id, amount: row.paid + shareOf(row, index) }))

/** The cash in hand now, or undefined to follow the budget again. */
export const setCash = (plan, cash) =>
  planChange(plan, cash === undefined ? { cash, cashOn: undefined } : { cash: plan.paidToday + cash, cashOn: plan.today })

export const splitAgain = (plan, method = plan.method) => planChange(plan, { method, ...SPLIT_AFRESH })

/** Holds the shares as shown, so that paying one leaves the others as they are. */
export const keepShares = plan => planChange(plan, { shares: savedShares(plan.rows, row => row.share) })

export function putPromisesFirst (plan) {
  const shares = sharesWithPromisesFirst(plan)
  return planChange(plan, { shares: savedShares(plan.rows, (row, index) => shares[index]) })
}

export const setShare = (plan, debtId, amount) =>
  planChange(plan, { shares: savedShares(plan.rows, row => (row.debt.id === debtId ? amount : row.share)), byHand: true })

/** It changes who comes first, so shares that were not typed are split again. */
export const setMustKeepUp = (plan, debtId, mustKeepUp) =>
  [{ collection: 'debts', id: debtId, data: { mustKeepUp } }, ...(plan.byHand ? [] : splitAgain(plan))]
