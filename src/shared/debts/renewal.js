// A new loan that pays off an old one.
import { addDays } from '../calendar.js'
import { formatMoney } from '../money.js'
import { newDebtValues } from './debtForm.js'
import { amountsOf, answersIn, findNewDebtProblems, isCounted } from './debtQuestions.js'
import { debtValues } from './debtValues.js'

const lessThanMoved = moved => (/* i18n */ { id: 'debts.form.lessThanMoved', message: 'This comes to less than the {moved} left on the old loan. Count that in, or first record the payments that are missing there.', values: { moved } })

/** A renewal starts from the old loan's lender and schedule, on today's date. */
export function renewalValues (debt) {
  const { kind, lenderName, every, instalment, dueDay, secondDay, weekday, skipSundays, reminderOn } = debtValues(debt)
  const firstDueOn = every === 'day' ? addDays(debt.today, 1) : undefined
  const same = { kind, lenderName, every, instalment, dueDay, secondDay, weekday, skipSundays, reminderOn }
  return {
    ...newDebtValues(debt.today),
    ...same,
    knows: 'payments',
    interest: 'included',
    borrowedOn: debt.today,
    firstDueOn
  }
}

function totalFieldOf (answers) {
  if (isCounted(answers)) return 'paymentCount'
  return answers.every === 'list' ? 'dues' : 'balance'
}

/** As `findNewDebtProblems`. A new loan smaller than what moves into it would make the difference vanish. */
export function findRenewalProblems ({ balance, today }, values) {
  const problems = findNewDebtProblems(values, today)
  if (problems) return problems
  const answers = answersIn(values)
  const tooSmall = lessThanMoved(formatMoney(balance))
  if (amountsOf(answers).originalAmount < balance) return { [totalFieldOf(answers)]: tooSmall }
  return answers.amountReceived < balance ? { amountReceived: tooSmall } : null
}

/**
 * The payments that a loan made on the other `debts` and that are deleted with it, or what they moved would be owed
 * nowhere. Those of a loan that was cleared stay.
 */
export function movesUndoneWith (loan, debts) {
  if (loan.balance === 0) return []
  return debts.flatMap(debt => debt.sources.payments).filter(({ paidBy }) => paidBy === loan.id)
}
