import { msg } from '@lingui/core/macro'
import { METHOD_LABELS } from '../../../../shared/debts/labels.js'
import { optionsFrom } from '../../Common/index.js'

const METHOD_OPTIONS = [{ label: msg`Not noted` }, ...optionsFrom(METHOD_LABELS)]

// The dues named for an offered amount do not hold back another amount that is typed over it.
const followAmount = (_, { isOffer }) => (isOffer ? { isOffer: false, dueOn: undefined } : {})

/** `otherLoans` are the debts whose money could have made this payment. */
export const paymentFields = otherLoans => [
  { name: 'amount', kind: 'money', label: msg`Amount`, follow: followAmount },
  { name: 'paidOn', kind: 'date', label: msg`Date` },
  { name: 'note', kind: 'text', label: msg`Note (optional)` },
  { name: 'method', kind: 'select', label: msg`Paid through (optional)`, options: METHOD_OPTIONS, more: true },
  {
    name: 'reference',
    kind: 'text',
    label: msg`Reference number (optional)`,
    autoCapitalize: 'characters',
    autoCorrect: false,
    more: true
  },
  otherLoans.length > 0 && {
    name: 'paidBy',
    kind: 'select',
    label: msg`The money came from`,
    hint: msg`Paying with another loan moves the debt. It does not count as progress.`,
    options: [{ label: msg`My own money` }, ...otherLoans.map(({ id, lenderName }) => ({ value: id, label: lenderName }))],
    more: true
  }
].filter(Boolean)
