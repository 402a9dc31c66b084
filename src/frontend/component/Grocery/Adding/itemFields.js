import { msg, t } from '@lingui/core/macro'
import { findAlike } from '../../../../shared/grocery/catalog.js'
import { estimateOf } from '../../../../shared/grocery/pricing.js'
import { UNIT_NAMES, isDaily } from '../../../../shared/grocery/units.js'
import { formatMoney } from '../../../../shared/money.js'
import { basisOptions, categoryField, nameField, quantityField, storeField } from '../fields.js'

const UNIT_OPTIONS = [
  { value: undefined, label: msg`No unit` },
  ...UNIT_NAMES.map(value => ({ value, label: value === 'day' ? msg`days` : value }))
]

/** A new item takes its category and unit from its name, until a category is chosen. */
function guessFromName (memory) {
  return (name, { categoryChosen }) => {
    const known = name && !categoryChosen && findAlike(name, memory)
    return known ? { category: known.category, unit: known.unit } : {}
  }
}

function followCategory (category, { unit, isNew }) {
  const startsAsBaon = isNew && category === 'baon' && unit === undefined
  return { categoryChosen: true, ...(startsAsBaon && { unit: 'day' }) }
}

function describeEstimate (values) {
  if (values.price === undefined || !values.quantity) return undefined
  const amount = formatMoney(estimateOf(values))
  return t`This line comes to ${amount}.`
}

/** `memory` is given for a new item only. */
export const itemFields = memory => [
  { ...nameField, autoFocus: memory !== undefined, follow: memory && guessFromName(memory) },
  { ...categoryField, follow: followCategory },
  {
    ...quantityField,
    label: values => (isDaily(values) ? t`School or work days` : t`Quantity`),
    hint: msg`Like 2, 1.25 or 1/2.`
  },
  { name: 'unit', kind: 'select', label: msg`Unit`, options: UNIT_OPTIONS },
  { name: 'price', kind: 'money', label: msg`Price estimate (optional)`, hint: describeEstimate },
  { name: 'priceFor', kind: 'choice', label: msg`That price is`, options: ({ unit }) => basisOptions(unit).reverse() },
  { ...storeField, label: msg`Where to buy it (optional)`, more: true }
]
