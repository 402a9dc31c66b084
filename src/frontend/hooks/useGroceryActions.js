import { useMemo } from 'react'
import {
  addLine, addLines, buyUnplanned, carryOver, copyItems, createItem, dropItems, itemChange, itemRemoval, resize, setLimit,
  stapleChange, stapleRemoval
} from '../../shared/grocery/listChanges.js'
import { stepQuantity } from '../../shared/grocery/quantity.js'
import { writeList } from '../../shared/grocery/sharedList.js'
import {
  buyItem, deleteItem, deleteTrip, matchTab, saveTrip, setTripStore, startTrip, unbuyItem
} from '../../shared/grocery/tripChanges.js'
import { changeGroceries } from '../helpers/groceries.js'
import { openBookOf } from '../helpers/groceryBooks.js'
import { newId } from '../platform/ids'
import { shareText } from '../platform/shareText'
import { usePlanningKind } from './useGroceryList.js'
import { useStore } from './useRecords.js'
import { currentDay } from './useToday.js'

const change = (store, ...action) => changeGroceries({ store, today: currentDay(), newId }, ...action)

/** What can be done to a period's list. Each is one commit and returns `{ undo }`. The object lasts as long as `period`. */
export function useGroceryActions (period) {
  const store = useStore()
  return useMemo(() => {
    const inList = changesFor => (...details) => change(store, changesFor, period, ...details)
    const plain = changesFor => (...details) => change(store, () => changesFor(...details), period)
    return {
      add: inList(addLine),
      addAll: inList(addLines),
      create: inList(createItem),
      copy: inList(copyItems),
      edit: plain((item, data) => [itemChange(item, data)]),
      step: plain((item, direction) => resize('groceryItems', item, stepQuantity(item, direction))),
      remove: inList(deleteItem),
      clear: plain(items => items.map(itemRemoval)),
      carryOver: inList(carryOver),
      drop: plain(dropItems),
      setLimit: inList(setLimit),
      buy: inList(buyItem),
      unbuy: inList(unbuyItem),
      startTrip: inList(startTrip),
      setTripStore: plain(setTripStore),
      saveTrip: inList(saveTrip),
      matchTab: inList(matchTab),
      deleteTrip: inList(deleteTrip),
      share: items => shareText(writeList(period, items))
    }
  }, [store, period])
}

/** Records `{ day, store, receiptTotal, debt, lines }` as a finished trip, on the list that holds its day. */
export function useUnplannedPurchase () {
  const store = useStore()
  const { periodHolding } = usePlanningKind()
  return purchase => change(store, buyUnplanned, periodHolding(purchase.day), purchase)
}

export function useStapleActions () {
  const store = useStore()
  return useMemo(() => ({
    keep: item => openBookOf(store).commit([stapleChange(item)]),
    drop: staple => openBookOf(store).commit([stapleRemoval(staple)]),
    step: (staple, direction) => openBookOf(store).commit(resize('groceryStaples', staple, stepQuantity(staple, direction)))
  }), [store])
}
