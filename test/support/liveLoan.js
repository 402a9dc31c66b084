// Lives a case of test/cases/loans.json: enters it as the forms would, and reads it back as the screens do.
import assert from 'node:assert/strict'
import { purchaseChange, statementChange } from '../../src/shared/debts/changes.js'
import { debtAfter, deriveDebt } from '../../src/shared/debts/debt.js'
import { remainingDues } from '../../src/shared/debts/dues.js'
import { previewPayment } from '../../src/shared/debts/paying.js'
import { debtCollections } from '../../src/shared/debts/records.js'
import { sumBy } from '../../src/shared/money.js'
import { findProblems } from '../../src/shared/records/fields.js'
import { dayOfMonth, weekdayOf } from '../../src/shared/calendar.js'

export function debtDataOf ({ added, balance, ratePct = '0', schedule, statementDay, rateFrom, late, ...facts }) {
  const { every = 'list', days = [dayOfMonth(added)], amount, floor, percent, on, skipSundays, list } = schedule
  const terms = {
    monthlyRatePct: ratePct,
    minPayment: amount ?? floor ?? 0,
    dueDay: days[0],
    schedule: { every, amount: amount ?? floor, percent, secondDay: days[1], dueOn: on, weekday: on && weekdayOf(on), skipSundays, list },
    statementDay,
    late: late && { ...late, amountADay: late.pesosADay },
    fromPay: facts.fromPay
  }
  const later = rateFrom && { monthlyRatePct: rateFrom.ratePct, earlierTerms: [{ ...terms, replacedOn: rateFrom.day }] }
  const { borrowedOn, firstDue: firstDueOn, behindSince } = facts
  const amounts = { originalAmount: balance, openingBalance: balance }
  return { rules: 2, lenderName: 'Lender', type: percent ? 'bank_card' : 'other', reminderOn: false, trackedSince: added, ...amounts, ...terms, ...later, borrowedOn, firstDueOn, behindSince }
}

function changesFor (debt, { day, pay, extra, purchase, months, statement }, id) {
  const now = Date.parse(day)
  if (purchase !== undefined) return [purchaseChange(debt, { id, amount: purchase, day, months }, now)]
  if (statement !== undefined) return [statementChange(debt, { id, balance: statement, day }, now)]
  const { changes, excess } = previewPayment(debt, { id, amount: pay, paidOn: day, extra }, now)
  assert.equal(excess, 0, `The payment of ${day} exceeds balance.`)
  return changes
}

function figuresOf (debt) {
  const dues = remainingDues(debt).map(({ day, left }) => ({ day, amount: left }))
  const summary = { count: dues.length, total: sumBy(dues, due => due.amount), next: dues[0], last: dues.at(-1) }
  const { today: on, balance, overdueAmount: overdue, overdueSince = null } = debt
  return { on, balance, overdue, overdueSince, dues: dues.length > 0 ? summary : null }
}

/** The case's `expect` for `days`. Each event is entered on its own day. */
export function liveLoan ({ debt, events = [], days }) {
  const record = { id: 'debt', ...debtDataOf(debt) }
  assert.equal(findProblems(debtCollections.debts.schema, record), null)

  const recorded = []
  const debtOn = day => deriveDebt(record, recorded.findLast(({ today }) => today <= day)?.sources, day)
  for (const [index, event] of events.entries()) {
    const before = debtOn(event.day)
    const changes = changesFor(before, event, `event-${index}`)
    for (const { collection, data } of changes) assert.equal(findProblems(debtCollections[collection].schema, data), null)
    recorded.push(debtAfter(before, changes))
  }
  return days.map(day => figuresOf(debtOn(day)))
}
