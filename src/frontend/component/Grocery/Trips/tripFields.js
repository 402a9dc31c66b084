import { msg, plural, t } from '@lingui/core/macro'
import { isPriced } from '../../../../shared/grocery/pricing.js'
import { optionsFrom } from '../../Common/index.js'
import { paidWithField, storeField, tripDayField } from '../fields.js'
import { CoveredItems } from './CoveredItems.jsx'

const COVERS_OPTIONS = optionsFrom({ all: msg`The whole list`, some: msg`Some items`, none: msg`None of them` })

function receiptHint ({ items }) {
  const count = items.filter(item => !isPriced(item)).length
  if (count === 0) return t`A receipt total counts in place of the items.`
  return plural(count, {
    1: '# item has no price. A receipt total counts in place of the items.',
    other: '# items have no price. A receipt total counts in place of the items.'
  })
}

/** With nothing ticked, the things on the receipt would count twice: in it, and as still to buy. */
export const asksWhatItCovered = (trip, waiting, { receiptTotal }) =>
  receiptTotal !== undefined && !trip.finishedAt && trip.items.length === 0 && waiting.length > 0

export function tripFields ({ trip, waiting, debts }) {
  const isAsked = values => asksWhatItCovered(trip, waiting, values)
  return [
    { name: 'receiptTotal', kind: 'money', label: msg`Receipt total (optional)`, hint: receiptHint(trip) },
    { name: 'covers', kind: 'choice', label: msg`Which items did it cover?`, options: COVERS_OPTIONS, when: isAsked },
    {
      name: 'coveredIds',
      Input: CoveredItems,
      label: msg`Tick what you bought`,
      items: waiting,
      when: values => isAsked(values) && values.covers === 'some'
    },
    paidWithField(debts, trip.tab),
    storeField,
    tripDayField
  ]
}

export const coveredItems = (waiting, { covers, coveredIds = [] }) =>
  covers === 'all' ? waiting : waiting.filter(({ id }) => coveredIds.includes(id))
