// How much is owed, and how much is paid each time.
import { msg, t } from '@lingui/core/macro'
import { isCounted, isShareOfBill } from '../../../../../shared/debts/debtQuestions.js'
import { hasStatements } from '../../../../../shared/debts/kinds.js'
import { optionsFrom } from '../../../Common/index.js'
import { DueListField } from '../DueListField.jsx'
import { PERCENT, upFrontIf } from './fieldTools.js'

const KNOWS_OPTIONS = optionsFrom({ payments: msg`The number of payments`, balance: msg`The balance` })

function balanceHint ({ every, interest, kind }) {
  if (every === 'list') return t`Leave it empty if it is the sum of the payments.`
  return interest === 'included' && !hasStatements(kind)
    ? t`All that is left to repay, with the interest in it.`
    : t`What you owe today.`
}

function instalmentLabel (values) {
  if (isCounted(values)) return t`Each payment`
  return isShareOfBill(values) ? t`But at least` : t`Minimum payment`
}

function instalmentHint (values) {
  if (values.kind === 'payLater') return t`Your usual bill now. Purchases that you add later go on top of it.`
  return isCounted(values) || isShareOfBill(values) ? undefined : t`What you must pay each time. Enter 0 if there is none.`
}

export const amountFields = [
  ...upFrontIf(({ kind }) => kind !== 'other', {
    name: 'knows',
    kind: 'choice',
    label: msg`What I know`,
    options: KNOWS_OPTIONS
  }),
  { name: 'paymentCount', kind: 'wholeNumber', label: msg`Number of payments` },
  { name: 'balance', kind: 'money', label: msg`Current balance`, hint: balanceHint },
  { name: 'inFull', kind: 'switch', label: msg`I pay the whole balance each time` },
  {
    name: 'minimumPct',
    ...PERCENT,
    label: msg`Minimum as % of the bill (optional)`,
    hint: msg`Often 3 to 5. Leave it empty for a fixed minimum.`
  },
  { name: 'instalment', kind: 'money', label: instalmentLabel, hint: instalmentHint },
  { name: 'paidCount', kind: 'wholeNumber', label: msg`Payments already made`, placeholder: '0' },
  {
    name: 'dues',
    Input: DueListField,
    label: msg`Payments still to make`,
    hint: msg`Include any that you missed. They count as overdue.`
  }
]
