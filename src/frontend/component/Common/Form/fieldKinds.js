import { t } from '@lingui/core/macro'
import { formatAmount, readMoney } from '../../../../shared/money.js'
import { tidyText } from '../../../../shared/text.js'
import { ChoiceField, SelectField } from '../Fields/ChoiceField.jsx'
import { DateField } from '../Fields/DateField.jsx'
import { SwitchField } from '../Fields/SwitchField.jsx'
import { MoneyField, TextField } from '../Fields/TextField.jsx'

const readWholeNumber = text =>
  /^\d{1,9}$/.test(text.trim()) ? { value: Number(text) } : { problem: t`Enter a whole number.` }

/**
 * How each kind of field is drawn. A typed kind also has `read` (text → `{ value }` or `{ problem }`)
 * and `write` (value → text). A field may bring its own `Input`, `read` and `write`.
 */
const FIELD_KINDS = {
  text: { Input: TextField, read: text => ({ value: tidyText(text) }), write: String },
  longText: { Input: TextField, multiline: true, read: text => ({ value: text.trim() }), write: String },
  money: { Input: MoneyField, read: readMoney, write: formatAmount },
  wholeNumber: { Input: TextField, inputMode: 'numeric', selectTextOnFocus: true, read: readWholeNumber, write: String },
  date: { Input: DateField },
  time: { Input: DateField, mode: 'time' },
  choice: { Input: ChoiceField },
  select: { Input: SelectField },
  switch: { Input: SwitchField }
}

export const withKind = ({ kind, ...field }) => ({ ...FIELD_KINDS[kind], ...field })
