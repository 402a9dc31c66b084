import { msg, t } from '@lingui/core/macro'
import { useMemo, useState } from 'react'
import { groupByCategory, itemsAt, rowsOf, storesOf } from '../../../../shared/grocery/listing.js'
import { costOf } from '../../../../shared/grocery/pricing.js'

const UNFILTERED = { store: undefined, show: 'all' }
const SHOW_OPTIONS = [{ value: 'all', label: msg`Everything` }, { value: 'toBuy', label: msg`Still to buy` }]

function filterGroupsFor (items) {
  const stores = storesOf(items).map(store => ({ value: store, label: store }))
  const storeOptions = [{ value: undefined, label: t`All stores` }, ...stores, { value: '', label: t`No store set` }]
  return [
    { name: 'store', label: t`Where to buy it`, options: storeOptions },
    { name: 'show', label: t`Show`, options: SHOW_OPTIONS }
  ]
}

function idsLeftOut (items, { store, show }) {
  const atStore = new Set(store === undefined ? items : itemsAt(store, items))
  return new Set(items.filter(item => !atStore.has(item) || (show === 'toBuy' && item.bought)).map(item => item.id))
}

/**
 * The rows of shopping mode. None leaves while the borrower shops: a filter picks its items at the moment it is
 * chosen, and an item moved to the next list keeps its place, marked `isMoved`.
 */
export function useShopRows (items, movedItems) {
  const [{ filter, hiddenIds }, setView] = useState({ filter: UNFILTERED, hiddenIds: new Set() })

  const rows = useMemo(() => {
    const listedIds = new Set(items.map(item => item.id))
    const gone = movedItems.filter(item => !listedIds.has(item.id))
    const shown = [...items, ...gone].filter(item => !hiddenIds.has(item.id))
    return rowsOf(groupByCategory(shown, item => (item.isMoved ? 0 : costOf(item))))
  }, [items, movedItems, hiddenIds])

  const setFilter = chosen => setView({ filter: chosen, hiddenIds: idsLeftOut([...items, ...movedItems], chosen) })

  return {
    rows,
    filter,
    hiddenCount: items.filter(item => hiddenIds.has(item.id)).length,
    filterGroups: () => filterGroupsFor(items),
    setFilter,
    clearFilter: () => setFilter(UNFILTERED)
  }
}
