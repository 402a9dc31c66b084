// The saved plan: freezing a roadmap, and carrying it on from today.
import { monthOf } from '../calendar.js'
import { MAX_CENTAVOS, sumBy } from '../money.js'
import { buildRoadmap } from './roadmap.js'

// Four years of a daily debt, which keeps its record well within the size that can be synced.
const MOST_FROZEN_PAYMENTS = 1500

/**
 * @typedef {object} Plan A stored `roadmapPlans` record, with the `courses` that records.js describes.
 * @typedef {object} Settings What the borrower chooses: a Choice, with `monthlyLimit` in place of `ceiling`.
 */

/** The Choice for these Settings. With no limit of the borrower's own, the ceiling is the `budget`'s, if it has income. */
export function withCeiling (settings, { capacity, hasIncome }) {
  return { ...settings, ceiling: settings.monthlyLimit ?? (hasIncome ? Math.max(0, capacity) : undefined) }
}

const storable = amount => Math.min(amount, Number.MAX_SAFE_INTEGER)

export function frozenCourses ({ courses, today }) {
  return courses.map(({ debt, payments, quota }, place) => {
    const frozen = payments.slice(0, MOST_FROZEN_PAYMENTS)
    return {
      debtId: debt.id,
      day: today,
      place,
      dueInFull: debt.dueInFull,
      days: frozen.map(payment => payment.day),
      amounts: frozen.map(payment => storable(payment.amount)),
      sums: quota.sums.map(storable),
      minimum: quota.minimum
    }
  })
}

/** The store changes that save a choice as a plan under `id` at `now`, in milliseconds. */
export function newPlanChanges (debts, choice, { id, now }) {
  const { strategy, extraMonthly, monthlyLimit, lumpSums } = choice
  const roadmap = buildRoadmap(debts, choice, debts[0].today)
  const createdAt = new Date(now).toISOString()
  const data = { strategy, extraMonthly, monthlyLimit, lumpSums, createdAt, projectedFreeDate: roadmap.freeOn ?? undefined }
  const courses = frozenCourses(roadmap).map(course =>
    ({ collection: 'roadmapCourses', id: `${id}:${course.place}`, data: { ...course, planId: id } }))
  return [{ collection: 'roadmapPlans', id, data }, ...courses]
}

/** `{ course, debt }` in the plan's order, less the debts that were deleted, archived unpaid or moved to another loan. */
export function followedCourses (plan, debts) {
  const isFollowed = debt => !debt.wasMoved && (debt.status === 'active' || debt.balance === 0)
  const debtsById = new Map(debts.filter(isFollowed).map(debt => [debt.id, debt]))
  return plan.courses
    .filter(({ debtId }) => debtsById.has(debtId))
    .sort((left, right) => left.place - right.place)
    .map(course => ({ course, debt: debtsById.get(course.debtId) }))
}

/** The Settings that carry a plan on, with the minimums that it has `freed`. Undefined once it is finished. */
export function resumePlan (plan, debts) {
  const followed = followedCourses(plan, debts)
  if (followed.every(({ debt }) => debt.balance === 0)) return undefined
  const { strategy, extraMonthly, monthlyLimit, lumpSums } = plan
  const quotaOf = ({ day, sums, minimum }) => ({ since: monthOf(day), sums, minimum })
  return {
    strategy,
    extraMonthly,
    monthlyLimit,
    lumpSums,
    order: followed.map(({ debt }) => debt.id),
    quotas: new Map(followed.map(({ course }) => [course.debtId, quotaOf(course)])),
    freed: sumBy(followed, ({ course, debt }) => (debt.balance === 0 ? course.minimum : 0))
  }
}

/** The same Settings for a plan that starts today. What cleared debts have freed joins its extra. */
export function startingAfresh ({ strategy, order, extraMonthly, freed = 0, monthlyLimit, lumpSums = [] }, today) {
  return {
    strategy,
    order: strategy === 'own' ? order : undefined,
    extraMonthly: Math.min(extraMonthly + freed, MAX_CENTAVOS),
    monthlyLimit,
    lumpSums: lumpSums.filter(({ day }) => monthOf(day) >= monthOf(today))
  }
}
