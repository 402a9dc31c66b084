// Lives a case of test/cases/loans.json: enters it as the forms would, and reads it back as the screens do.
import assert from 'node:assert/strict'
import { weekdayOf } from '../../src/shared/calendar.js'
import { purchaseChange, statementChange } from '../../src/shared/debts/changes.js'
import { debtAfter, deriveDebt } from '../../src/shared/debts/debt.js'
import { newDebtData, newDebtValues } from '../../src/shared/debts/debtForm.js'
import { findDebtProblems } from '../../src/shared/debts/debtQuestions.js'
import { remainingDues } from '../../src/shared/debts/dues.js'
import { previewPayment } from '../../src/shared/debts/paying.js'
import { debtCollections } from '../../src/shared/debts/records.js'
import { sumBy } from '../../src/shared/money.js'
import { findProblems } from '../../src/shared/records/fields.js'

function kindOf ({ schedule, statementDay, ratePct = '0' }) {
  if (schedule.percent || (statementDay && ratePct !== '0')) return 'card'
  return statementDay ? 'payLater' : 'loan'
}

function scheduleAnswers ({ every = 'list', days = [], on, amount, percent, floor, skipSundays, list }) {
  const [dueDay, secondDay] = days
  const when = { dueDay, secondDay, dueOn: on, weekday: on && weekdayOf(on), skipSundays, dues: list }
  return { every, ...when, instalment: amount ?? floor, minimumPct: percent }
}

function lateAnswers ({ fee, pesosADay, percentADay, percentAMonth, of }) {
  const ways = { pesosADay, percentADay, percentAMonth, fee }
  const lateBy = Object.keys(ways).find(way => ways[way])
  return { lateBy, lateFee: fee, latePesos: pesosADay, latePct: percentADay ?? percentAMonth, lateOf: of }
}

/** The record that the debt form saves for a case's `debt`. */
export function debtRecordOf (debt) {
  const values = {
    ...newDebtValues(debt.added),
    ...scheduleAnswers(debt.schedule),
    ...lateAnswers(debt.late ?? {}),
    kind: kindOf(debt),
    lenderName: 'Lender',
    balance: debt.balance,
    ratePct: debt.ratePct ?? '0',
    laterRateFrom: debt.rateFrom?.day,
    laterRatePct: debt.rateFrom?.ratePct,
    statementDay: debt.statementDay,
    borrowedOn: debt.borrowedOn,
    firstDueOn: debt.firstDue,
    behindSince: debt.behindSince,
    fromPay: debt.fromPay
  }
  assert.equal(findDebtProblems(values, debt.added), null)
  return { id: 'debt', ...newDebtData(values, debt.added) }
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
  const record = debtRecordOf(debt)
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
