// The fields that the grocery forms share.
import { formatQuantity, readQuantity } from '../../../shared/grocery/quantity.js'
import { describePer } from '../../../shared/grocery/wording.js'
import { StoreField } from './Parts/StoreField.jsx'

export const quantityField = { name: 'quantity', kind: 'text', read: readQuantity, write: formatQuantity, selectTextOnFocus: true }

export const storeField = { name: 'store', kind: 'text', Input: StoreField, label: 'Store (optional)' }

export const shoppingDateField = {
  name: 'shoppingDate', kind: 'date', label: 'Shopping date', hint: 'The list counts in the budget period that holds this date.'
}

export const basisOptions = unit => [
  { value: 'line', label: 'In all' },
  { value: 'unit', label: describePer(unit).replace(/^a /, 'Per ').replace('each', 'Each') }
]
