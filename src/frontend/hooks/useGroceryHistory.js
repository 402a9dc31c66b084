import { useMemo, useState } from 'react'
import { storesOf } from '../../shared/grocery/listing.js'
import { rememberItems } from '../../shared/grocery/memory.js'
import { keyOf } from '../../shared/grocery/names.js'
import { priceTrend } from '../../shared/grocery/priceHistory.js'
import { schoolDaysIn } from '../../shared/grocery/quantity.js'
import { useAfterPaint } from './useAfterPaint.js'
import { useGroceryPlanSummaries } from './useGroceryPlanSummaries.js'
import { useStore } from './useRecords.js'

const MOST_STORES = 6
const FIRST_STORES = ['Palengke', 'Sari-sari store', 'Supermarket']

/** What the line reader needs for a period: `{ memory, schoolDays }`. */
export function useLineContext (period) {
  const latest = useGroceryPlanSummaries()
  // Ranking every remembered name again can wait until the item just added shows.
  const summaries = useAfterPaint(latest, latest)
  return useMemo(() => ({ memory: rememberItems(summaries), schoolDays: schoolDaysIn(period) }), [summaries, period])
}

export function usePriceTrend (item) {
  const summaries = useGroceryPlanSummaries()
  return useMemo(() => item && priceTrend(keyOf(item), summaries), [item, summaries])
}

/** The stores to offer in a form, read once as it opens. */
export function useUsualStores () {
  const store = useStore()
  const [stores] = useState(() =>
    storesOf([...store.list('groceryItems'), ...FIRST_STORES.map(name => ({ store: name }))]).slice(0, MOST_STORES))
  return stores
}
