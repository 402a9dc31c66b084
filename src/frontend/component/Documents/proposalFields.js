import { msg, t } from '@lingui/core/macro'
import { formatMoney } from '../../../shared/money.js'

const LONGEST_ANSWER = 300

const answer = (name, label, more) => ({ name, label, kind: 'text', maxLength: LONGEST_ANSWER, ...more })

function describeMost (most) {
  if (most === undefined) return t`Offer only what you can pay every time.`
  const amount = formatMoney(most)
  return t`Your budget allows this lender up to ${amount} a month.`
}

/** The blanks of a payment proposal, less those that the profile fills. `most` is what the budget allows a month. */
export const proposalFields = (profile, most) => [
  { name: 'amount', kind: 'money', label: msg`What you can pay each month`, hint: describeMost(most) },
  { name: 'startOn', kind: 'date', label: msg`Starting on` },
  answer('reason', msg`Why you cannot pay as agreed`, { hint: msg`A few words in English, like: my work hours were cut` }),
  answer('account', msg`Account or loan number`),
  answer('lenderAddress', msg`The lender’s address or e-mail`),
  !profile.fullName && answer('name', msg`Your full name`),
  !profile.address && answer('address', msg`Your address`),
  !profile.contact && answer('contact', msg`Your phone or e-mail`)
].filter(Boolean)

export function findProposalProblems ({ amount, startOn }, most, today) {
  const allowed = formatMoney(most ?? 0)
  return {
    amount: amount > most && t`That is more than your budget allows: ${allowed}. Offer less, or correct your budget.`,
    startOn: startOn < today && t`Choose today or a later day.`
  }
}
