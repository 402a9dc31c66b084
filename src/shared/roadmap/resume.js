// Where a saved plan has got to, so that a roadmap over today's balances carries it on and does not start it again.
import { monthsBetween } from '../calendar.js'
import { askedIn } from '../debts/dueCalendar.js'
import { isDueInFull } from '../debts/terms.js'
import { MAX_CENTAVOS, sumBy } from '../money.js'
import { cameAfter, frozenRoadmapOf } from './plan.js'
import { positionOf } from './position.js'

/** Which of the plan's months, counted from 0, holds a debt's due on `day`. */
const planMonthOf = ({ position }, day) => monthsBetween(position.firstDue.day, day)

/** What a cleared debt took of the monthly sum in each month from `present` on, as `{ month, amount }`. */
function spentOn ({ course, debt }, plan, present) {
  const { position, schedule } = course
  const paidByMonth = new Map()
  for (const payment of debt.payments) {
    const dueOn = payment.dueOn ?? payment.day
    const month = planMonthOf(course, dueOn)
    if (month < present || dueOn < position.day || !cameAfter(plan, payment)) continue
    paidByMonth.set(month, (paidByMonth.get(month) ?? 0) + payment.amount)
  }
  return [...paidByMonth].map(([month, paid]) => {
    // A small remainder was settled on top of the sum, and real instalments come to more or less than the minimum.
    const onTop = Math.min(paid, schedule[month]?.remainder ?? 0) + askedIn(position, month) - position.minPayment
    return { month, amount: paid - onTop }
  })
}

/** The plan's present month is the earliest in which a debt still has a due. Other debts may be ahead of it. */
function progressOf (plan, owing, cleared) {
  const reached = owing
    .filter(({ debt }) => !debt.dueInFull)
    .map(({ course, debt }) => [debt.id, Math.max(0, planMonthOf(course, positionOf(debt).firstDue.day))])
  const present = Math.min(...reached.map(([, month]) => month))
  const spent = {}
  for (const { month, amount } of cleared.flatMap(planned => spentOn(planned, plan, present))) {
    spent[month - present] = (spent[month - present] ?? 0) + amount
  }
  return {
    startedWith: Object.fromEntries(owing.map(({ course }) => [course.debtId, course.position.balance - course.catchUp])),
    monthsAhead: Object.fromEntries(reached.map(([id, month]) => [id, month - present])),
    spent
  }
}

/**
 * The choice that carries `plan` on: `{ strategy, extraMonthly, freed, underWay }`. The monthly sum stays the same,
 * so the extra now holds `freed`, the minimums of the plan's debts that are paid. A finished plan frees nothing.
 */
export function resumePlan (plan, debts) {
  const debtsById = new Map(debts.map(debt => [debt.id, debt]))
  const planned = frozenRoadmapOf(plan).courses.map(course => ({ course, debt: debtsById.get(course.debtId) }))
  const owing = planned.filter(({ debt }) => debt?.status === 'active')
  const cleared = owing.length === 0 ? [] : planned.filter(({ course, debt }) => debt?.balance === 0 && !isDueInFull(course.position))
  const freed = sumBy(cleared, ({ course }) => course.position.minPayment)
  const extraMonthly = Math.min(plan.extraMonthly + freed, MAX_CENTAVOS)
  return { strategy: plan.strategy, extraMonthly, freed, underWay: progressOf(plan, owing, cleared) }
}
