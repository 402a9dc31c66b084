import { msg, t } from '@lingui/core/macro'
import { useEffect, useRef, useState } from 'react'
import { asPaid, costOf, offeredPrice, oversizeProblem } from '../../../../shared/grocery/pricing.js'
import { groceryLineSchema } from '../../../../shared/grocery/records.js'
import { restOf } from '../../../../shared/grocery/remainders.js'
import { isDaily } from '../../../../shared/grocery/units.js'
import { describeAmount, describeLine } from '../../../../shared/grocery/wording.js'
import { formatMoney } from '../../../../shared/money.js'
import { FormFields, SaveBar, Sheet, optionsFrom, useForm } from '../../Common/index.js'
import { basisOptions, categoryField, nameField, quantityField } from '../fields.js'

const SCHEMA = groceryLineSchema.pick(['paid', 'paidFor', 'quantity', 'name', 'category'])

const REST_OPTIONS = optionsFrom({ keep: msg`Buy later`, drop: msg`Not needed` })

const restAfter = (item, { quantity }) => restOf(item, { quantity, unit: item.unit })

const asBought = (item, values) => ({ ...item, ...asPaid(item, values), bought: true })

function describeResult (item, values) {
  if (values.paid === undefined || values.quantity === undefined) return t`Leave it empty to tick the item without a price.`
  const bought = asBought(item, values)
  const line = describeLine(bought)
  const amount = formatMoney(costOf(bought))
  return bought.paidFor === 'line' ? line : t`${line} is ${amount}`
}

function quantityLabel (item) {
  const { unit } = item
  if (isDaily(item)) return t`School or work days`
  return unit ? t`Quantity bought (${unit})` : t`Quantity bought`
}

function restLabel (item, values) {
  const amount = describeAmount({ quantity: restAfter(item, values) ?? item.quantity, unit: item.unit })
  return t`The other ${amount}`
}

function fieldsFor (item, submit) {
  // The offered price follows the weight and the choice of basis. A typed one stays.
  const follow = (_, values) => (values.isTyped ? {} : { paid: offeredPrice(item, values) })
  return [
    {
      name: 'paid',
      kind: 'money',
      label: msg`Price paid`,
      hint: values => describeResult(item, values),
      follow: () => ({ isTyped: true }),
      autoFocus: true,
      onSubmitEditing: submit
    },
    { name: 'paidFor', kind: 'choice', label: msg`That price is`, options: basisOptions(item.unit), follow },
    { ...quantityField, label: quantityLabel(item), follow, onSubmitEditing: submit },
    {
      name: 'rest',
      kind: 'choice',
      label: values => restLabel(item, values),
      options: REST_OPTIONS,
      when: values => restAfter(item, values) !== undefined
    },
    // A purchase keeps its own name and category, so this is where they are corrected.
    ...(item.purchaseId ? [{ ...nameField, more: true }, { ...categoryField, more: true }] : [])
  ]
}

/** Takes the price paid and the real weight. It opens on the estimate, so Save alone confirms that. */
export function PaidSheet ({ item, onSave, onClose }) {
  const latestForm = useRef(null)
  const [fields] = useState(() => fieldsFor(item, () => latestForm.current.submit()))
  const { name, category, quantity } = item
  const form = useForm({
    fields,
    initial: { name, category, quantity, paid: offeredPrice(item, { paidFor: 'line' }), paidFor: 'line', rest: 'keep' },
    schema: SCHEMA,
    check: values => ({ paid: oversizeProblem(asBought(item, values)) }),
    onSave (values, _, changed) {
      const renamed = ('name' in changed || 'category' in changed) && { name: values.name, category: values.category }
      const rest = values.rest === 'keep' ? restAfter(item, values) : undefined
      onSave({ ...asPaid(item, values), ...renamed, rest })
      onClose()
    }
  })
  useEffect(() => { latestForm.current = form })

  return <Sheet title={name} footer={<SaveBar form={form} />} onClose={onClose}><FormFields form={form} /></Sheet>
}
