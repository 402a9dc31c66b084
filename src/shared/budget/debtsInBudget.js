// What debts ask of a period's money. Pay is take-home, so dues deducted from it are left out, as are those that
// another loan paid.
import { cached, cachedByDetail } from '../cached.js'
import { countedDebts, overdueOn } from '../debts/debt.js'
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

/** The late charges among the entries `since` the day `start`. A day begins with its running ones: those are `atStart`. */
function lateChargesIn (since, start) {
  const sumWhere = isCounted => sumBy(since.filter(isCounted), ({ change }) => change)
  const atStart = sumWhere(({ kind, postedOn }) => postedOn === start && RUNNING_CHARGES.includes(kind))
  return { atStart, later: sumWhere(({ kind }) => LATE_KINDS.includes(kind)) - atStart }
}

/**
 * @typedef {object} Arrears What being behind on one debt asks of a period's money.
 * @property {object} debt
 * @property {number} amount What was overdue when the period began, paid or not. `left` is still unpaid.
 * @property {number} left
 * @property {number} newLateCharges Those since.
 */

/** @returns {Arrears} */
const arrearsOf = cachedByDetail((debt, start) => {
  const since = debt.entries.slice(debt.entries.findLastIndex(({ postedOn }) => postedOn < start) + 1)
  const charges = lateChargesIn(since, start)
  const earlier = dues => dues.filter(({ day }) => day < start)
  const duesLeft = sumBy(earlier(debt.unpaidDues), due => due.left)
  const ownPayments = since.filter(({ covers, paidBy }) => covers && !paidBy)
  const paid = sumBy(ownPayments, ({ covers }) => covers.lateCharges + sumBy(earlier(covers.dues), amountOf))

  // What is neither paid nor unpaid was extended, waived, or taken over by new terms or another loan.
  const asked = paid + duesLeft + debt.lateCharges
  const amount = Math.min(asked, overdueOn(debt, start) + charges.atStart)
  const newLateCharges = Math.min(asked - amount, charges.later)
  const left = Math.min(amount, duesLeft + Math.max(0, debt.lateCharges - newLateCharges))
  return { debt, amount, left, newLateCharges }
})

/** What debts have been charged for lateness since the day `start` began, paid or not. */
export const lateChargesSince = (start, debts) =>
  sumBy(countedDebts(debts), debt => arrearsOf(debt, start).newLateCharges)

/** The {@link Arrears} of each debt that had something overdue when the day `start` began. */
export function arrearsByDebt (start, debts) {
  return countedDebts(debts)
    .map(debt => arrearsOf(debt, start))
    .filter(({ amount }) => amount > 0)
    .sort(byLender)
}
