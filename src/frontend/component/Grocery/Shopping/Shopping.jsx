import { plural, t } from '@lingui/core/macro'
import { mdiBasketOutline, mdiStorefrontOutline } from '@mdi/js'
import { useCallback, useEffect, useMemo, useState } from 'react'
import { StyleSheet } from 'react-native'
import { useGroceryActions } from '../../../hooks/useGroceryActions.js'
import { useListBudget } from '../../../hooks/useGroceryBudget.js'
import { useGroceryList, useKnownLists, useStayPrivate } from '../../../hooks/useGroceryList.js'
import { currentDay } from '../../../hooks/useToday.js'
import { newId } from '../../../platform/ids'
import { icons } from '../../../theme/icons.js'
import { space } from '../../../theme/sizes.js'
import { Button, EmptyState, FilterSheet, IconButton, List, Screen, goBack, goTo } from '../../Common/index.js'
import { hideUndoBar } from '../../Common/UndoBar.jsx'
import { PaidSheet } from '../Dialogs/PaidSheet.jsx'
import { StoreSheet } from '../Dialogs/StoreSheet.jsx'
import { UntickDialog } from '../Dialogs/UntickDialog.jsx'
import { CategoryHeading } from '../Parts/CategoryHeading.jsx'
import { ShopBar } from './ShopBar.jsx'
import { ShopRow } from './ShopRow.jsx'
import { useShopRows } from './useShopRows.js'
import { useShoppingTrip } from './useShoppingTrip.js'

const styles = StyleSheet.create({ list: { padding: space.sm } })

/** What another member ticks meanwhile stays in its place, so that the shopper sees who has it. */
function boughtByOthersToday (list, trip) {
  const ownIds = new Set(trip?.items.map(item => item.id))
  return list.items.filter(item => item.otherMember && item.day === currentDay() && !ownIds.has(item.id))
}

export default function Shopping ({ route }) {
  useStayPrivate()
  const list = useGroceryList(route.params)
  const [trip, switchTrip] = useShoppingTrip(list, route.params?.tripId)
  const tripId = trip?.id
  const actions = useGroceryActions(list.period)
  const { room } = useListBudget(list)
  // Read once, so that a tick redraws one row.
  const [earlierLists] = useState(useKnownLists())
  const [movedItems, setMovedItems] = useState([])
  const items = useMemo(() => [...list.waiting, ...(trip?.items ?? []), ...boughtByOthersToday(list, trip)], [list, trip])
  const view = useShopRows(items, movedItems)
  const [sheet, setSheet] = useState(trip?.store || trip?.finishedAt ? undefined : 'store')
  const [pricingId, setPricingId] = useState()
  const [othersItem, setOthersItem] = useState()
  const closeSheet = () => setSheet(undefined)

  // An Undo left over from the planner would lie on the rows, where a thumb could take the whole list back.
  useEffect(hideUndoBar, [])

  const handlers = useMemo(() => {
    const forget = item => setMovedItems(moved => moved.filter(({ id }) => id !== item.id))
    return {
      tick: (item, bought) => (bought ? actions.buy(item, { tripId }) : actions.unbuy(item).forgoUndo()),
      showBuyer: setOthersItem,
      price: item => setPricingId(item.id),
      moveOn (item) {
        const { undo } = actions.carryOver([item])
        forget(item)
        setMovedItems(moved => [...moved, { ...item, isMoved: true, undo }])
      },
      bringBack (item) {
        item.undo()
        forget(item)
      }
    }
  }, [actions, tripId])

  const left = list.limit === undefined ? room : list.limit - list.total
  const renderItem = useCallback(({ item: row }) => {
    if (row.heading) return <CategoryHeading category={row.heading} total={row.total} />
    return <ShopRow item={row} lists={earlierLists} handlers={handlers} />
  }, [earlierLists, handlers])

  function chooseStore (store) {
    if (trip) actions.setTripStore(tripId, store)
    else actions.startTrip({ store })
    closeSheet()
  }

  function resume ({ id }) {
    switchTrip(id)
    closeSheet()
  }

  function finish () {
    // The trip's form is still open underneath, with whatever was typed in it.
    if (route.params?.fromTrip) return goBack()
    const id = tripId ?? newId()
    if (!trip) actions.startTrip({ id })
    goTo('GroceryFinish', { planId: list.id, tripId: id })
  }

  const pricing = items.find(item => item.id === pricingId)
  const leftOpen = trip ? undefined : list.trips.findLast(({ finishedAt, isEmpty, otherMember }) => !finishedAt && !isEmpty && !otherMember)
  const { hiddenCount } = view
  const showAll = plural(hiddenCount, { 1: '# item hidden · Show all', other: '# items hidden · Show all' })

  const headerActions = (
    <>
      <IconButton icon={mdiStorefrontOutline} label={t`Change the store`} onPress={() => setSheet('store')} />
      <IconButton icon={icons.filter} label={t`Filter`} onPress={() => setSheet('filter')} />
      <IconButton icon={icons.add} label={t`Add items`} onPress={() => goTo('GroceryAdd', { planId: list.id })} />
    </>
  )
  const bar = <ShopBar list={list} trip={trip} left={left} onFinish={finish} />

  return (
    <Screen title={trip?.store ?? t`Shopping`} scroll={false} actions={headerActions} footer={bar}>
      <List
        data={view.rows}
        renderItem={renderItem}
        contentContainerStyle={styles.list}
        ListHeaderComponent={hiddenCount > 0 && <Button kind='quiet' onPress={view.clearFilter}>{showAll}</Button>}
        ListEmptyComponent={<EmptyState icon={mdiBasketOutline} title={t`Nothing to buy here`} message={t`Tap + to add an item.`} />}
      />
      {sheet === 'store' && <StoreSheet trip={trip} leftOpen={leftOpen} onChoose={chooseStore} onResume={resume} onClose={closeSheet} />}
      {sheet === 'filter' && (
        <FilterSheet title={t`Filter`} groups={view.filterGroups()} values={view.filter} onChange={view.setFilter} onClose={closeSheet} />
      )}
      {pricing && (
        <PaidSheet item={pricing} onSave={details => actions.buy(pricing, { ...details, tripId })} onClose={() => setPricingId(undefined)} />
      )}
      {othersItem && <UntickDialog item={othersItem} actions={actions} onClose={() => setOthersItem(undefined)} />}
    </Screen>
  )
}
