import { msg, t } from '@lingui/core/macro'
import { RadioList } from '../Common/index.js'

const OPTIONS = [
  { value: 'all', title: msg`All our groceries`, subtitle: msg`Everyone’s trips from the day I join, baon, and what is still to buy` },
  { value: 'own', title: msg`Only my own trips`, subtitle: msg`Just what I buy myself` }
]

export const CountingChoice = ({ value, onChange }) =>
  <RadioList label={t`Count in my budget`} options={OPTIONS} value={value} onChange={onChange} />
