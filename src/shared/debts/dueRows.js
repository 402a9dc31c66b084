// Dues of all debts as rows: `{ key, debt, dues, left }`. A daily debt's dues share one row.
import { addDays, formatNearDay } from '../calendar.js'
import { formatMoney, sumBy } from '../money.js'
import { compareNames, compareText, countOf } from '../text.js'
import { openDebts } from './debt.js'
import { duesBetween, uncoveredDues } from './dues.js'
import { frequencyOf } from './terms.js'

const isPaidDaily = debt => frequencyOf(debt) === 'day'
const rowOf = (debt, dues) => ({ key: `${debt.id}:${dues[0].day}`, debt, dues, left: sumBy(dues, due => due.left) })

function rowsOf (debts, duesOf) {
  const rows = openDebts(debts).flatMap(debt => {
    const dues = duesOf(debt)
    return isPaidDaily(debt) && dues.length > 0 ? [rowOf(debt, dues)] : dues.map(due => rowOf(debt, [due]))
  })
  return rows.sort((left, right) => compareText(left.dues[0].day, right.dues[0].day) || compareNames(left.debt.lenderName, right.debt.lenderName))
}

/** Everything still to pay up to a day, overdue first. */
export const dueRowsUntil = (debts, lastDay) => rowsOf(debts, debt => [
  ...debt.unpaidDues,
  ...duesBetween(debt, addDays(debt.today, 1), lastDay).filter(({ left }) => left > 0)
])

/** What a debt asks for next, if anything. A daily debt asks for every due that has fallen. */
export function nextDueRow (debt) {
  if (debt.status !== 'active' || !debt.nextDue) return undefined
  return rowOf(debt, isPaidDaily(debt) && debt.unpaidDues.length > 0 ? debt.unpaidDues : [debt.nextDue])
}

export function nextDueRows (debts, count) {
  // Only the debts that are due soonest can have a row among the first.
  const soonest = rowsOf(debts, debt => (debt.nextDue ? [debt.nextDue] : [])).slice(0, count).map(row => row.debt)
  return rowsOf(soonest, debt => (isPaidDaily(debt) ? nextDueRow(debt).dues : uncoveredDues(debt, count))).slice(0, count)
}

/** What a row's amount is made of, when it is not simply one whole due. */
export function describeRow ({ debt: { today }, dues, left }) {
  if (dues.length === 1) return dues[0].paid > 0 ? `Partly paid: ${formatMoney(dues[0].paid)} so far` : undefined
  const span = `${dues.length} daily dues, to ${formatNearDay(dues.at(-1).day, today)}`
  const overdue = sumBy(dues, due => (due.state === 'overdue' ? due.left : 0))
  return overdue > 0 && overdue < left ? `${span} · ${formatMoney(overdue)} is overdue` : span
}

/** A row's badge. A run of daily dues is not all due on its first day. */
export function describeWhenRowIsDue ({ debt: { today }, dues }) {
  const when = describeWhenDue(dues[0], today)
  return dues.length > 1 && dues[0].state !== 'overdue' ? when.replace(/^Due/, 'From') : when
}

/** "3 days overdue", "Due today", "Due Mar 20". */
export function describeWhenDue ({ day, state, daysOverdue }, today) {
  if (state === 'covered') return `${formatNearDay(day, today)} covered`
  if (state === 'overdue') return `${countOf(daysOverdue, 'day')} overdue`
  if (day === today) return 'Due today'
  return day === addDays(today, 1) ? 'Due tomorrow' : `Due ${formatNearDay(day, today)}`
}
