// The fields that the grocery forms share.
import { msg, t } from '@lingui/core/macro'
import { mdiCash, mdiCreditCardOutline, mdiStorefrontOutline } from '@mdi/js'
import { formatShortDay, isDay } from '../../../shared/calendar.js'
import { CATEGORIES } from '../../../shared/grocery/categories.js'
import { formatQuantity, readQuantity } from '../../../shared/grocery/quantity.js'
import { balanceHolding, tabsAndCards } from '../../../shared/grocery/trips.js'
import { priceUnitOf } from '../../../shared/grocery/units.js'
import { CATEGORY_ICONS, CATEGORY_NAMES } from './categoryLooks.js'
import { StoreField } from './Parts/StoreField.jsx'

export const nameField = { name: 'name', kind: 'text', label: msg`Name` }

export const categoryField = {
  name: 'category',
  kind: 'choice',
  label: msg`Category`,
  options: CATEGORIES.map(value => ({ value, label: CATEGORY_NAMES[value], icon: CATEGORY_ICONS[value] }))
}

export const quantityField = {
  name: 'quantity',
  kind: 'text',
  read: readQuantity,
  write: formatQuantity,
  selectTextOnFocus: true
}

export const storeField = { name: 'store', kind: 'text', Input: StoreField, label: msg`Store (optional)` }

export const tripDayField = {
  name: 'day',
  kind: 'date',
  label: msg`Date`,
  hint: msg`It counts in the budget for this date.`
}

const PER_UNIT = { kg: msg`Per kilo`, L: msg`Per litre`, piraso: msg`Each`, day: msg`Per day` }

export const basisOptions = unit => [
  { value: 'line', label: t`In all` },
  { value: 'unit', label: PER_UNIT[priceUnitOf(unit)] ?? t`Per ${unit}` }
]

const CASH = { value: undefined, label: msg`Cash or e-wallet`, icon: mdiCash }

const optionOf = ({ id, lenderName, type }) =>
  ({ value: id, label: lenderName, icon: type === 'bank_card' ? mdiCreditCardOutline : mdiStorefrontOutline })

function describeTab (debt, day, tab) {
  const holder = isDay(day) && balanceHolding(debt, day, tab)
  if (!holder) return t`It is added to that debt as one purchase. Your budget counts it when that debt is due.`
  const date = formatShortDay(holder.day)
  return t`That debt will not grow: this trip is taken to be in its balance of ${date} already.`
}

/** Cash, or one of the tabs and cards among `debts`. `tab` is the purchase that the trip has made on one already. */
export function paidWithField (debts, tab) {
  const offered = tabsAndCards(debts, tab?.debtId)
  function hint ({ debtId, day }) {
    if (offered.length === 0) return t`To put groceries on a store tab or card, add it under Debts first.`
    const debt = offered.find(({ id }) => id === debtId)
    return debt && describeTab(debt, day, tab)
  }
  return { name: 'debtId', kind: 'choice', label: msg`Paid with`, options: [CASH, ...offered.map(optionOf)], hint }
}

export const paidWithProblem = (debtId, debts) =>
  debtId && !debts.some(({ id }) => id === debtId) ? t`That debt was deleted. Choose again.` : undefined
