// What is wrong with an edit of the debt form, and the changes that saving it makes.
// `opened` are the values with which the form opened, from debtValues.js.
import { MAX_CENTAVOS } from '../money.js'
import { changedTotal } from './changedTotal.js'
import { mendedOpening, statementChange } from './changes.js'
import { debtAfter } from './debt.js'
import { factsFrom, termFieldsOf } from './debtForm.js'
import { answersIn, findDebtProblems, problemsAmong, refuseOffSchedule, repeats, TOO_MUCH } from './debtQuestions.js'
import { appliesToPast, editedTerms, isSameSchedule, setsPassedDate, termsDiffer } from './editedTerms.js'
import { DEBT_KINDS } from './kinds.js'
import { notedDeductionChanges, paidDueChanges } from './mendedDeductions.js'
import { namedDueChanges } from './namedDues.js'
import { termsHistory, termsOn } from './terms.js'

const CHOOSE_TOTAL = /* i18n */ { id: 'debts.form.chooseTotal', message: 'Choose the right total.' }
const PASSED_DATE = /* i18n */ { id: 'debts.form.passedDate', message: 'New terms cannot have a date that has passed. Change it, or choose "From the start" below.' }

/** With no balance typed, a debt opens on its original amount, so a mistake in one may be a mistake in both. */
export const mayMendOpening = ({ record }, { originalAmount }) =>
  record.openingBalance === record.originalAmount && originalAmount !== undefined && originalAmount !== record.originalAmount

/** Nothing has happened on the debt yet, so a new balance mends a slip and is no statement. */
export const isJustAdded = debt => debt.trackedSince === debt.today && debt.entries.length === 1

function changedFacts (before, after, today) {
  const was = factsFrom(before, today)
  return Object.fromEntries(Object.entries(factsFrom(after, today)).filter(([name, value]) => value !== was[name]))
}

function changedAmounts (debt, opened, answers) {
  const { balance = opened.balance, originalAmount = opened.originalAmount } = answers
  const amounts = {}
  if (mayMendOpening(debt, answers) && (answers.mendsOpening ?? originalAmount < opened.originalAmount)) {
    amounts.openingBalance = originalAmount
  }
  if (balance !== opened.balance && isJustAdded(debt)) Object.assign(amounts, mendedOpening(debt, balance))
  if (originalAmount !== opened.originalAmount) amounts.originalAmount = originalAmount
  return amounts
}

/** The fields of the debt's record that the edit changes. */
function editedData (debt, opened, values) {
  const answers = answersIn(values)
  const data = changedFacts(answersIn(opened), answers, debt.today)
  if (data.kind) data.type = DEBT_KINDS[data.kind].type

  if (values.totalFollows) Object.assign(data, changedTotal(debt, opened, values))
  if (termsDiffer(opened, values)) {
    const history = editedTerms(debt, opened, values)
    Object.assign(data, termFieldsOf(history))
    // The form no longer asks for these two, but the dues of the first terms still count from them.
    const keepsFirstDues = history.length > 1 && isSameSchedule(history[0], termsHistory(debt.record)[0])
    if (keepsFirstDues && !repeats(answers)) {
      delete data.behindSince
      delete data.firstDueOn
    }
  }
  return { ...data, ...changedAmounts(debt, opened, answers) }
}

/** Only the borrower knows whether new payments mend a slip or spread the same total anew. */
function refuseTotal (debt, opened, values) {
  const total = changedTotal(debt, opened, values)
  if (!total) return false
  if (values.totalFollows === undefined) return CHOOSE_TOTAL
  return values.totalFollows && total.originalAmount > MAX_CENTAVOS && TOO_MUCH
}

/** A date that was stored between two dues is spared until it is changed, so that it stops no other edit. */
function refuseLostDue (name, stored, edited) {
  const refuseIn = record => record[name] && refuseOffSchedule(record[name], termsOn(record, record[name]))
  const wasSoBefore = edited[name] === stored[name] && refuseIn(stored)
  return !wasSoBefore && refuseIn(edited)
}

/** As `findDebtProblems`, and what does not agree with the debt's past. */
export function findEditProblems (debt, opened, values) {
  const { record, today } = debt
  const problems = findDebtProblems(values, today)
  if (problems) return problems

  const edited = { ...record, ...editedData(debt, opened, values) }
  const isDueBeforeItsTerms = setsPassedDate(opened, values, today) && !appliesToPast(debt, opened, values)
  return problemsAmong({
    totalFollows: refuseTotal(debt, opened, values),
    [values.every === 'list' ? 'dues' : 'dueOn']: isDueBeforeItsTerms && PASSED_DATE,
    firstDueOn: refuseLostDue('firstDueOn', record, edited),
    behindSince: refuseLostDue('behindSince', record, edited)
  })
}

/** The changes that an edit makes: only what differs from the values with which the form `opened`. */
export function debtEditChanges (debt, values, { opened, statementId, now }) {
  const recordChange = data => ({ collection: 'debts', id: debt.id, data })
  const data = editedData(debt, opened, values)
  const changes = Object.keys(data).length > 0 ? [recordChange(data)] : []

  if (values.every === opened.every && termsDiffer(opened, values)) {
    changes.push(...namedDueChanges(debt, debtAfter(debt, changes), now))
  }
  const { fromPay, balance = opened.balance } = answersIn(values)
  const mendsDeductions = fromPay && termsDiffer(opened, values) && appliesToPast(debt, opened, values)
  if (mendsDeductions && (!opened.fromPay || values.dropsEarlierTerms)) {
    const paidByHand = debtAfter(debt, [recordChange(editedData(debt, opened, { ...values, fromPay: false }))])
    changes.push(...paidDueChanges(paidByHand, debt.record, now))
  }
  if (mendsDeductions) changes.push(...notedDeductionChanges(debtAfter(debt, changes), now))
  if (balance !== opened.balance && !isJustAdded(debt)) {
    changes.push(statementChange(debt, { id: statementId, balance, day: debt.today }, now))
  }
  return changes
}
