import { useEffect, useRef, useState } from 'react'
import { asPaid, costOf, isPriced, oversizeProblem, unitPriceOf } from '../../../../shared/grocery/pricing.js'
import { groceryLineSchema } from '../../../../shared/grocery/records.js'
import { describeAmount, describeLine } from '../../../../shared/grocery/wording.js'
import { formatMoney } from '../../../../shared/money.js'
import { Button, FormFields, SaveBar, Sheet, useForm } from '../../Common/index.js'
import { basisOptions, quantityField, storeField } from '../fields.js'

const SCHEMA = groceryLineSchema.pick(['paid', 'paidFor', 'quantity', 'store'])

function offeredPrice (item, basis) {
  if (!isPriced(item)) return undefined
  return basis === 'line' ? costOf(item) : unitPriceOf(item)
}

function describeResult (item, values) {
  if (values.paid === undefined || values.quantity === undefined) return 'Leave it empty to tick the item without a price.'
  const result = { ...item, ...asPaid(item, values) }
  return result.paidFor === 'line' ? describeLine(result) : `${describeLine(result)} is ${formatMoney(costOf(result))}`
}

const fieldsFor = (item, submit) => [
  { name: 'paid', kind: 'money', label: 'Price paid', hint: values => describeResult(item, values), autoFocus: true, onSubmitEditing: submit },
  {
    name: 'paidFor',
    kind: 'choice',
    label: 'That price is',
    options: basisOptions(item.unit),
    // The offered price follows the choice; a typed one stays.
    follow: (basis, { paid }) => {
      const wasOffered = paid === offeredPrice(item, basis === 'line' ? 'unit' : 'line')
      return wasOffered ? { paid: offeredPrice(item, basis) } : {}
    }
  },
  { ...quantityField, label: item.unit ? `Quantity bought (${item.unit})` : 'Quantity bought' },
  storeField
]

/** Takes the price paid and ticks the item. It opens on the estimate, so Save alone confirms that. */
export function PaidSheet ({ item, usualStore, onSave, onClose }) {
  const latestForm = useRef(null)
  const [fields] = useState(() => fieldsFor(item, () => latestForm.current.submit()))
  const [expanded, setExpanded] = useState(false)
  const form = useForm({
    fields,
    initial: { paid: offeredPrice(item, 'line'), paidFor: 'line', quantity: item.quantity, store: item.store ?? usualStore },
    schema: SCHEMA,
    check: values => ({ paid: oversizeProblem({ ...item, ...asPaid(item, values) }) }),
    onSave (values) {
      onSave({ ...asPaid(item, values), store: values.store })
      onClose()
    }
  })
  useEffect(() => { latestForm.current = form })

  return (
    <Sheet title={item.name} footer={<SaveBar form={form} />} onClose={onClose}>
      <FormFields form={form} only={expanded ? undefined : ['paid', 'paidFor']} />
      {!expanded && (
        <Button kind='quiet' onPress={() => setExpanded(true)}>
          {describeAmount(item)}{form.values.store ? ` at ${form.values.store}` : ', no store'} · Change
        </Button>
      )}
    </Sheet>
  )
}
