import { cached } from '../cached.js'
import { openDebts } from '../debts/debt.js'
import { compareWithPlan } from './comparison.js'
import { resumePlan, withCeiling } from './plan.js'
import { MINIMUMS_ONLY, buildRoadmap } from './roadmap.js'

/**
 * @typedef {object} Standing Where the borrower stands today.
 * @property {object[]} debts All of them. `open` are those with something owed.
 * @property {string} today
 * @property {{ capacity: number, hasIncome: boolean, hasExpenses: boolean }} budget A month's.
 * @property {import('./plan.js').Plan} [saved] While any of its debts is left it is the `plan`, with a `comparison`.
 * @property {boolean} isFollowed A plan is saved and not yet finished.
 * @property {import('./roadmap.js').Choice} choice That plan carried on, or else minimums alone.
 */
export function standingOf ({ debts, saved, today, ...budget }) {
  const comparison = saved && compareWithPlan(saved, debts, today)
  const plan = comparison ? saved : undefined
  const settings = plan && resumePlan(plan, debts)
  // The most that the borrower can pay outlives the plan in which they said it.
  const choice = withCeiling(settings ?? { ...MINIMUMS_ONLY, monthlyLimit: saved?.monthlyLimit }, budget)
  return { debts, open: openDebts(debts), today, budget, saved, plan, comparison, isFollowed: Boolean(settings), choice }
}

/** The roadmap that Home, a debt's page and both payoff screens show. */
export const liveRoadmapOf = cached(({ debts, choice, today }) => buildRoadmap(debts, choice, today))
