// What debts ask of a period's money. Pay is take-home, so dues deducted from it are left out, as are those that
// another loan paid.
import { cached, cachedByDetail } from '../cached.js'
import { countedDebts, openDebts, overdueOn } from '../debts/debt.js'
import { minimumsIn } from '../debts/dues.js'
import { sumBy } from '../money.js'
import { rangeKey } from '../periods.js'
import { compareNames, compareText } from '../text.js'

const amountOf = ({ amount }) => amount

/** The parts of dues that another loan paid, as `{ day, amount }`. */
const movedDuesOf = cached(debt => debt.payments.filter(({ paidBy }) => paidBy).flatMap(({ covers }) => covers.dues))

/**
 * A debt's dues in a period, paid or not, as `{ debt, dues, amount, left, beforeAdded }`. `beforeAdded` is the part
 * that fell before the debt was added and is taken as paid.
 * It is kept with the derived debt, so that a change to a line or a grocery list walks no debt's dues again.
 */
export const minimumOf = cachedByDetail((debt, period) => {
  const dues = minimumsIn(debt, period).filter(({ fromPay }) => !fromPay)
  const moved = movedDuesOf(debt).filter(({ day }) => dues.some(due => due.day === day))
  const wasTakenAsPaid = ({ day }) => day < debt.trackedSince && !(day >= debt.behindSince)
  return {
    debt,
    dues,
    amount: sumBy(dues, amountOf) - sumBy(moved, amountOf),
    left: sumBy(dues, due => due.left),
    beforeAdded: sumBy(dues.filter(wasTakenAsPaid), amountOf)
  }
}, rangeKey)

const byLender = (left, right) => compareNames(left.debt.lenderName, right.debt.lenderName)

/** Each debt with a minimum in the period, soonest first. */
export function minimumsByDebt (period, debts) {
  return debts
    .map(debt => minimumOf(debt, period))
    .filter(({ amount }) => amount > 0)
    .sort((left, right) => compareText(left.dues[0].day, right.dues[0].day) || byLender(left, right))
}

const RUNNING_CHARGES = ['lateFee', 'lateCharge']
const LATE_KINDS = [...RUNNING_CHARGES, 'penalty']

/** A debt's late charges from the day `start` on. A day begins with its running ones, so those are `atStart`. */
function lateChargesOf ({ entries }, start) {
  const since = entries.slice(entries.findLastIndex(({ postedOn }) => postedOn < start) + 1)
  const sumWhere = isCounted => sumBy(since.filter(isCounted), ({ change }) => change)
  const atStart = sumWhere(({ kind, postedOn }) => postedOn === start && RUNNING_CHARGES.includes(kind))
  return { atStart, later: sumWhere(({ kind }) => LATE_KINDS.includes(kind)) - atStart }
}

/** What open debts have been charged for lateness since the day `start` began. */
export const lateChargesSince = (start, debts) => sumBy(openDebts(debts), debt => lateChargesOf(debt, start).later)

function arrearsOf (debt, start) {
  const movedSince = debt.payments.filter(({ paidBy, day }) => paidBy && day >= start)
  const arrearsIn = ({ dues, lateCharges }) => lateCharges + sumBy(dues.filter(({ day }) => day < start), amountOf)
  const moved = sumBy(movedSince, ({ covers }) => arrearsIn(covers))
  const overdue = overdueOn(debt, start) + lateChargesOf(debt, start).atStart
  return { debt, amount: overdue - moved, isPaid: !(debt.overdueSince < start) }
}

/** Each debt that had something overdue when the day `start` began, as `{ debt, amount, isPaid }`. */
export function arrearsByDebt (start, debts) {
  return countedDebts(debts)
    .map(debt => arrearsOf(debt, start))
    .filter(({ amount }) => amount > 0)
    .sort(byLender)
}
