import { cached } from '../../../../shared/cached.js'
import { refuseFuture } from '../../../../shared/debts/dateChecks.js'
import { duesFrom, outcomeOf, paymentChanges } from '../../../../shared/debts/paying.js'
import { paymentSchema } from '../../../../shared/debts/records.js'
import { findProblems } from '../../../../shared/records/fields.js'

/** What the payment form's values come to. `unpaid` is the debt without payment `id`, and `initial` the values it opened with. */
export function paymentRules ({ debt, unpaid, id, initial, now }) {
  const toData = values => ({ ...values, debtId: debt.id })
  const dateProblem = ({ paidOn }) => paidOn !== initial.paidOn && refuseFuture(paidOn, debt.today)

  function changesFor ({ count, amountTyped, alreadyCounted, ...payment }) {
    const dueOn = count > 1 ? duesFrom(unpaid, payment.dueOn, count).at(-1)?.day : payment.dueOn
    return paymentChanges(debt, { ...payment, id, dueOn, alreadyCounted }, now())
  }

  // The form shows the outcome while it is filled in, so a save finds it worked out.
  const foresee = cached(values => !findProblems(paymentSchema, toData(values)) && !dateProblem(values) && outcomeOf(debt, changesFor(values)))

  return { toData, dateProblem, changesFor, foresee }
}
