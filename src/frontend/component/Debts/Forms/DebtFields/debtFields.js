// How the debt form draws its questions, in their order. Adding and editing each change a few of them.
import { msg } from '@lingui/core/macro'
import { ReminderToggle } from '../../../Reminders/ReminderToggle.jsx'
import { KIND_OPTIONS } from '../../kinds.js'
import { amountFields } from './amountFields.js'
import { dateFields, frequencyField } from './dateFields.js'
import { askedOnly, upFrontIf } from './fieldTools.js'
import { interestFields } from './interestFields.js'
import { lateFields } from './lateFields.js'

const factFields = [
  ...upFrontIf(({ kind }) => kind === 'loan', {
    name: 'fromPay',
    kind: 'switch',
    label: msg`Deducted from my pay`,
    hint: msg`Each due counts as paid on its day, unless you say it was not.`
  }),
  { name: 'reminderOn', label: msg`Remind me`, Input: ReminderToggle },
  {
    name: 'originalAmount',
    kind: 'money',
    label: msg`Original amount`,
    hint: msg`What you had to repay at the start. It shows your progress.`,
    more: true
  },
  { name: 'borrowedOn', kind: 'date', label: msg`Date borrowed (optional)`, optional: true, more: true },
  {
    name: 'amountReceived',
    kind: 'money',
    label: msg`Amount received (optional)`,
    hint: msg`What reached you after fees. With the date borrowed, it shows the true cost.`,
    more: true
  },
  {
    name: 'mustKeepUp',
    kind: 'switch',
    label: msg`I must keep this one up`,
    hint: msg`It has collateral, a cheque or a guarantor. The payday plan pays it first.`,
    more: true
  }
]

/** With the borrower's `payCycle`, a debt that is due twice a month is offered their paydays. */
export function debtFields ({ today, payCycle }) {
  return [
    { name: 'kind', kind: 'select', label: msg`Type`, options: KIND_OPTIONS },
    { name: 'lenderName', kind: 'text', label: msg`Lender name`, autoCapitalize: 'words' },
    frequencyField({ today, payCycle }),
    ...amountFields,
    ...dateFields(today),
    ...interestFields,
    ...lateFields(today),
    ...factFields
  ].map(askedOnly)
}
