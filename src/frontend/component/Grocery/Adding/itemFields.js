import { findAlike } from '../../../../shared/grocery/catalog.js'
import { CATEGORIES, CATEGORY_LABELS } from '../../../../shared/grocery/categories.js'
import { estimateOf } from '../../../../shared/grocery/pricing.js'
import { UNIT_NAMES, isDaily } from '../../../../shared/grocery/units.js'
import { formatMoney } from '../../../../shared/money.js'
import { CATEGORY_ICONS } from '../categoryIcons.js'
import { basisOptions, quantityField, storeField } from '../fields.js'

const CATEGORY_OPTIONS = CATEGORIES.map(value => ({ value, label: CATEGORY_LABELS[value], icon: CATEGORY_ICONS[value] }))
const UNIT_OPTIONS = [{ value: undefined, label: 'No unit' }, ...UNIT_NAMES.map(value => ({ value, label: value === 'day' ? 'days' : value }))]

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

/** `memory` is given for a new item only. */
export const itemFields = memory => [
  { name: 'name', kind: 'text', label: 'Name', autoFocus: memory !== undefined, follow: memory && guessFromName(memory) },
  { name: 'category', kind: 'choice', label: 'Category', options: CATEGORY_OPTIONS, follow: followCategory },
  { ...quantityField, label: values => (isDaily(values) ? 'School or work days' : 'Quantity'), hint: 'Like 2, 1.25 or 1/2.' },
  { name: 'unit', kind: 'select', label: 'Unit', options: UNIT_OPTIONS },
  {
    name: 'price',
    kind: 'money',
    label: 'Price estimate (optional)',
    hint: values => (values.price !== undefined && values.quantity ? `This line comes to ${formatMoney(estimateOf(values))}.` : undefined)
  },
  { name: 'priceFor', kind: 'choice', label: 'That price is', options: ({ unit }) => basisOptions(unit).reverse() },
  storeField
]
