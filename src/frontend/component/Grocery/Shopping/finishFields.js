import { mdiCash, mdiCreditCardOutline, mdiStorefrontOutline } from '@mdi/js'
import { countOf } from '../../../../shared/text.js'
import { shoppingDateField } from '../fields.js'

const CASH = { value: undefined, label: 'Cash or e-wallet', icon: mdiCash }

const optionOf = ({ id, lenderName, type }) =>
  ({ value: id, label: lenderName, icon: type === 'bank_card' ? mdiCreditCardOutline : mdiStorefrontOutline })

function paidWithHint (debts, debtId) {
  if (debts.length === 0) return 'To put groceries on a store tab or card, add it under Debts first.'
  return debtId ? 'It is added to that debt as one purchase, and reaches your budget through the debt.' : undefined
}

export const finishFields = ({ debts, leftCount, unpricedCount }) => [
  {
    name: 'receiptTotal',
    kind: 'money',
    label: 'Receipt total (optional)',
    hint: unpricedCount > 0
      ? `${countOf(unpricedCount, 'bought item has', 'bought items have')} no price. A receipt total counts in place of the items.`
      : 'A receipt total counts in place of the items.'
  },
  {
    name: 'carryOver',
    kind: 'switch',
    label: `Carry over ${countOf(leftCount, 'item')} not bought`,
    hint: ({ carryOver }) => (carryOver ? 'They move to your next list.' : 'They stay here and are not counted.'),
    when: () => leftCount > 0
  },
  { name: 'debtId', kind: 'select', label: 'Paid with', options: [CASH, ...debts.map(optionOf)], hint: ({ debtId }) => paidWithHint(debts, debtId) },
  shoppingDateField
]
