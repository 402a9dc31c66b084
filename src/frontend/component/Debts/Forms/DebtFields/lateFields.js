// Being behind, and what the lender charges for it.
import { msg, t } from '@lingui/core/macro'
import { isBehind, isCounted } from '../../../../../shared/debts/debtQuestions.js'
import { optionsFrom } from '../../../Common/index.js'
import { PERCENT, upFrontIf } from './fieldTools.js'

const LATE_OPTIONS = optionsFrom({
  unknown: msg`I don't know`,
  none: msg`None`,
  fee: msg`A fee for each missed due`,
  pesosADay: msg`Pesos a day`,
  percentADay: msg`A percentage a day`,
  percentAMonth: msg`A percentage a month`
})
const LATE_BASE_OPTIONS = optionsFrom({ dues: msg`The unpaid dues`, balance: msg`The whole balance` })

const chargeFields = [
  { name: 'lateBy', kind: 'select', label: msg`Late charges`, options: LATE_OPTIONS },
  { name: 'latePesos', kind: 'money', label: msg`Charge for each late day` },
  {
    name: 'latePct',
    ...PERCENT,
    label: ({ lateBy }) => (lateBy === 'percentADay' ? t`Charge a day (%)` : t`Charge a month (%)`)
  },
  { name: 'lateOf', kind: 'choice', label: msg`It is a percentage of`, options: LATE_BASE_OPTIONS },
  {
    name: 'lateFee',
    kind: 'money',
    label: ({ lateBy }) => (lateBy === 'fee' ? t`Fee for each missed due` : t`Fee for each missed due (optional)`)
  }
]

export const lateFields = today => [
  {
    name: 'behind',
    kind: 'switch',
    label: msg`I am behind on this`,
    follow: (behind, { firstDueOn }) => (behind && firstDueOn > today ? { firstDueOn: undefined } : {})
  },
  {
    name: 'behindSince',
    kind: 'date',
    label: msg`Oldest missed due`,
    hint: values => (isCounted(values)
      ? t`Every due since then counts as overdue. After saving, add any charges so far as a penalty.`
      : t`Every due since then counts as overdue. Include the charges so far in the balance above.`),
    when: ({ behind }) => behind
  },
  ...chargeFields.flatMap(field => upFrontIf(values => isBehind(values, today), field))
]
