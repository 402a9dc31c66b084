import { useMemo, useState } from 'react'
import { storesOf } from '../../shared/grocery/listing.js'
import { lineContextFor, rememberItems } from '../../shared/grocery/memory.js'
import { priceTrend } from '../../shared/grocery/priceHistory.js'
import { readKnownLists } from '../helpers/groceries.js'
import { useAfterPaint } from './useAfterPaint.js'
import { useKnownLists } from './useGroceryList.js'
import { useStore } from './useRecords.js'

const MOST_STORES = 6
const RECENT_LISTS = 12
// These are stored and compared as names, so they are the same in every language.
const FIRST_STORES = ['Palengke', 'Sari-sari store', 'Supermarket'].map(store => ({ store }))

/** What the line reader needs for a list: `{ memory, schoolDays }`. */
export function useLineContext (latestList) {
  const latestLists = useKnownLists()
  // Ranking every remembered name again can wait until the item just added shows.
  const lists = useAfterPaint(latestLists, latestLists)
  const list = useAfterPaint(latestList, latestList)
  return useMemo(() => lineContextFor(list, rememberItems(lists)), [list, lists])
}

export function usePriceTrend (name) {
  const lists = useKnownLists()
  return useMemo(() => name && priceTrend({ name }, lists), [name, lists])
}

/** The stores to offer in a form, read once as it opens. */
export function useUsualStores () {
  const store = useStore()
  const [stores] = useState(() => {
    const recent = readKnownLists(store).slice(-RECENT_LISTS).flatMap(list => [...list.trips, ...list.items])
    return storesOf([...recent, ...FIRST_STORES]).slice(0, MOST_STORES)
  })
  return stores
}
