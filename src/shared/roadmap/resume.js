// Where a saved plan has got to, so that a roadmap over today's balances carries it on and does not start it again.
import { monthsBetween } from '../calendar.js'
import { frequencyOf, isDueInFull } from '../debts/terms.js'
import { MAX_CENTAVOS, sumBy } from '../money.js'
import { positionOf } from './position.js'

/** Which of the plan's months, counted from 0, holds a debt's due on `day`. */
const planMonthOf = (frozen, day) => monthsBetween(frozen.firstDue.day, day)

/** The plan's month is under way while some monthly debts have had their payment and others have not. */
function monthUnderWay (owing, cleared) {
  const monthly = owing
    .filter(({ debt }) => frequencyOf(debt) === 'month' && !debt.dueInFull)
    .map(({ frozen, debt }) => ({ id: debt.id, month: planMonthOf(frozen, positionOf(debt).firstDue.day) }))
  const present = Math.min(...monthly.map(({ month }) => month))
  const spentOn = ({ frozen, debt }) =>
    sumBy(debt.payments, ({ day, dueOn = day, amount }) => (planMonthOf(frozen, dueOn) >= present ? amount : 0))
  return { paidIds: monthly.filter(({ month }) => month > present).map(({ id }) => id), spent: sumBy(cleared, spentOn) }
}

/**
 * The choice that carries `plan` on: `{ strategy, extraMonthly, freed, underWay }`. The monthly sum stays the same,
 * so the extra now holds `freed`, the minimums of the plan's debts that are paid. A finished plan frees nothing.
 */
export function resumePlan (plan, debts) {
  const debtsById = new Map(debts.map(debt => [debt.id, debt]))
  const planned = plan.positions.map(frozen => ({ frozen, debt: debtsById.get(frozen.debtId) }))
  const owing = planned.filter(({ debt }) => debt?.status === 'active')
  const cleared = owing.length === 0 ? [] : planned.filter(({ frozen, debt }) => debt?.balance === 0 && !isDueInFull(frozen))
  const freed = sumBy(cleared, ({ frozen }) => frozen.minPayment)
  const extraMonthly = Math.min(plan.extraMonthly + freed, MAX_CENTAVOS)
  return { strategy: plan.strategy, extraMonthly, freed, underWay: monthUnderWay(owing, cleared) }
}
