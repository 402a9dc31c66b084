import { openDebts } from '../debts/debt.js'
import { upcomingDues } from '../debts/dues.js'
import { frequencyOf } from '../debts/terms.js'
import { sumBy } from '../money.js'
import { compareNames, compareText } from '../text.js'

/**
 * @typedef {object} DueRow One thing to pay on Home: a coming due, or all that a debt asks for by today.
 * @property {string} key
 * @property {object} debt
 * @property {string} day The day of its oldest due.
 * @property {object[]} dues
 * @property {number} lateCharges
 * @property {number} amount What is left of its dues, and its late charges.
 */

function rowOf (debt, dues, lateCharges = 0) {
  const day = dues[0]?.day ?? debt.today
  return { key: `${debt.id}:${day}`, debt, day, dues, lateCharges, amount: lateCharges + sumBy(dues, ({ left }) => left) }
}

const asksByToday = debt => debt.unpaidDues.length > 0 || debt.lateCharges > 0

/** A daily debt has one row, or it would fill the list. */
function rowsOf (debt, count) {
  const rows = asksByToday(debt) ? [rowOf(debt, debt.unpaidDues, debt.lateCharges)] : []
  const wanted = frequencyOf(debt) === 'day' ? 1 : count
  for (const due of upcomingDues(debt)) {
    if (rows.length >= wanted || due.fromPay) break
    if (due.left > 0) rows.push(rowOf(debt, [due]))
  }
  return rows
}

const soonest = (rows, count) => rows
  .sort((left, right) => compareText(left.day, right.day) || compareNames(left.debt.lenderName, right.debt.lenderName))
  .slice(0, count)

/** The first `count` {@link DueRow}s of all debts. What comes out of pay needs no doing, and has none. */
export function nextDueRows (debts, count) {
  // Only the debts that are due soonest can have a row among the first.
  const firstRows = openDebts(debts).flatMap(debt => {
    if (asksByToday(debt)) return rowOf(debt, debt.unpaidDues)
    return debt.nextDue && !debt.nextDue.fromPay ? rowOf(debt, [debt.nextDue]) : []
  })
  return soonest(soonest(firstRows, count).flatMap(({ debt }) => rowsOf(debt, count)), count)
}
