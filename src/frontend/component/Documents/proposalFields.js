import { t } from '@lingui/core/macro'
import { formatMoney } from '../../../shared/money.js'
import { questionsFor } from './questions.js'

function describeMost (most) {
  if (most === undefined) return t`Offer only what you can pay every time.`
  const amount = formatMoney(most)
  return t`Your budget allows this lender up to ${amount} a month.`
}

/** The questions for a payment proposal's `blanks`, its offer first. `most` is what the budget allows a month. */
export function proposalFields (blanks, most) {
  const [amount, ...others] = questionsFor([...new Set(['amount', 'startOn', 'reason', ...blanks])])
  return [{ ...amount, hint: describeMost(most) }, ...others]
}

export function findProposalProblems ({ amount, startOn }, most, today) {
  const allowed = formatMoney(most ?? 0)
  return {
    amount: amount > most && t`That is more than your budget allows: ${allowed}. Offer less, or correct your budget.`,
    startOn: startOn < today && t`Choose today or a later day.`
  }
}
