// The saved plan, and how the payments since compare with it.
import { addMonths, monthOf } from '../calendar.js'
import { recordedAtOf } from '../debts/timeline.js'
import { sumBy } from '../money.js'
import { positionOf } from './position.js'
import { buildRoadmap } from './roadmap.js'

export const openDebts = debts => debts.filter(debt => debt.status === 'active')

/** The data of a plan saved at `now`, in milliseconds. */
export function freezePlan (debts, { strategy, extraMonthly }, now) {
  const positions = openDebts(debts).map(positionOf)
  const { freeOn } = buildRoadmap(positions, { strategy, extraMonthly })
  return { strategy, extraMonthly, createdAt: new Date(now).toISOString(), projectedFreeDate: freeOn ?? undefined, positions }
}

export const startOf = plan => plan.positions[0].day

const frozenRoadmaps = new WeakMap()

function frozenRoadmapOf (plan) {
  if (!frozenRoadmaps.has(plan)) frozenRoadmaps.set(plan, buildRoadmap(plan.positions, plan))
  return frozenRoadmaps.get(plan)
}

/** A payment that the frozen balances did not yet hold, even one dated earlier and recorded late. */
const cameAfter = (plan, { day, record }) =>
  !record.alreadyCounted && (day > startOf(plan) || recordedAtOf(record) >= plan.createdAt)

/** Running totals by month, from the plan's first month to this one. */
function totalsByMonth (payments, plan, today) {
  const first = monthOf(startOf(plan))
  const last = monthOf(today) > first ? monthOf(today) : first
  const byMonth = new Map()
  for (let month = first; month <= last; month = addMonths(month, 1)) byMonth.set(month, 0)
  for (const { day, amount } of payments) {
    const month = monthOf(day) < first ? first : monthOf(day)
    byMonth.set(month, byMonth.get(month) + amount)
  }
  let total = 0
  return [...byMonth].map(([month, amount]) => ({ month, total: (total += amount) }))
}

function statusOf (debts, planned, actual) {
  if (debts.every(debt => debt.balance === 0)) return 'done'
  if (planned === 0) return 'notDueYet'
  return actual * 10 < planned * 9 ? 'offTrack' : 'onTrack'
}

/**
 * Planned against actual, counting only due days before today. A debt that was deleted or archived unpaid
 * counts on neither side. Null when none of the plan's debts is left.
 */
export function compareWithPlan (plan, allDebts, today) {
  const debtsById = new Map(allDebts.map(debt => [debt.id, debt]))
  const isFollowed = debt => debt !== undefined && (debt.status !== 'archived' || debt.balance === 0)
  const courses = frozenRoadmapOf(plan).courses.filter(({ debtId }) => isFollowed(debtsById.get(debtId)))
  if (courses.length === 0) return null

  const debts = courses.map(({ debtId }) => debtsById.get(debtId))
  const due = courses.flatMap(({ payments }) => payments.filter(({ day }) => day < today))
  const paid = debts.flatMap(({ payments }) => payments.filter(payment => payment.day <= today && cameAfter(plan, payment)))
  const actualByMonth = totalsByMonth(paid, plan, today)
  const months = totalsByMonth(due, plan, today)
    .map(({ month, total }, index) => ({ month, planned: total, actual: actualByMonth[index].total }))
  const planned = sumBy(due, payment => payment.amount)
  const actual = sumBy(paid, payment => payment.amount)

  return {
    status: statusOf(debts, planned, actual),
    planned,
    actual,
    months,
    leftOut: openDebts(allDebts).filter(debt => !debts.includes(debt)),
    dropped: plan.positions.length - courses.length
  }
}
