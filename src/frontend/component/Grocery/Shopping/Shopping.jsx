import { mdiBasketOutline } from '@mdi/js'
import { useCallback, useEffect, useMemo, useState } from 'react'
import { StyleSheet } from 'react-native'
import { changeSinceLastTime, plansBefore } from '../../../../shared/grocery/priceHistory.js'
import { countOf } from '../../../../shared/text.js'
import { useGroceryActions } from '../../../hooks/useGroceryActions.js'
import { usePlanBudget } from '../../../hooks/useGroceryBudget.js'
import { useGroceryPlanSummaries } from '../../../hooks/useGroceryPlanSummaries.js'
import { useGroceryPlan } from '../../../hooks/useGroceryPlan.js'
import { icons } from '../../../theme/icons.js'
import { space } from '../../../theme/sizes.js'
import { Button, EmptyState, FilterSheet, IconButton, List, Screen, goTo } from '../../Common/index.js'
import { hideUndoBar } from '../../Common/UndoBar.jsx'
import { PaidSheet } from '../Dialogs/PaidSheet.jsx'
import { CategoryHeading } from '../Parts/CategoryHeading.jsx'
import { FinishedTrip } from '../Parts/ListDeadEnd.jsx'
import { ShopBar } from './ShopBar.jsx'
import { ShopRow } from './ShopRow.jsx'
import { useShopRows } from './useShopRows.js'

const styles = StyleSheet.create({ list: { padding: space.sm } })

export default function Shopping ({ route }) {
  const plan = useGroceryPlan(route.params?.planId)
  const actions = useGroceryActions(plan.period)
  const { room } = usePlanBudget(plan)
  const summaries = useGroceryPlanSummaries()
  // Read once, so that a tick redraws one row.
  const [earlierPlans] = useState(() => plansBefore(plan, summaries))
  const [movedItems, setMovedItems] = useState([])
  const view = useShopRows(plan.items, movedItems)
  const [filtering, setFiltering] = useState(false)
  const [pricingId, setPricingId] = useState()
  // Where the last price was paid is most likely where the next one is.
  const [lastStore, setLastStore] = useState()

  // An Undo left over from the planner would lie on the rows, where a thumb could take the whole list back.
  useEffect(hideUndoBar, [])

  const handlers = useMemo(() => {
    const forget = item => setMovedItems(moved => moved.filter(({ id }) => id !== item.id))
    return {
      tick: (item, bought) => actions.edit(item, { bought }),
      price: item => setPricingId(item.id),
      moveOn (item) {
        forget(item)
        setMovedItems(moved => [...moved, { ...item, isMoved: true }])
        actions.moveOn([item])
      },
      bringBack (item) {
        actions.bringBack(item)
        forget(item)
      }
    }
  }, [actions])

  const left = plan.limit === undefined ? room : plan.limit - plan.totals.total
  const isOver = left < 0
  const renderItem = useCallback(({ item: row }) => {
    if (row.heading) return <CategoryHeading category={row.heading} total={row.total} />
    return <ShopRow item={row} isOver={isOver} change={changeSinceLastTime(row, earlierPlans)} handlers={handlers} />
  }, [isOver, earlierPlans, handlers])

  if (plan.finished) return <FinishedTrip screenTitle='Shopping' plan={plan} />

  const pricing = plan.items.find(item => item.id === pricingId)

  function savePaid (fields) {
    actions.edit(pricing, fields)
    if (fields.store !== pricing.store) setLastStore(fields.store)
  }

  const headerActions = (
    <>
      <IconButton icon={icons.filter} label='Filter by store' onPress={() => setFiltering(true)} />
      <IconButton icon={icons.add} label='Add items' onPress={() => goTo('GroceryAdd', { planId: plan.id })} />
    </>
  )

  return (
    <Screen title={view.filter.store || 'Shopping'} scroll={false} actions={headerActions} footer={<ShopBar plan={plan} left={left} />}>
      <List
        data={view.rows}
        renderItem={renderItem}
        contentContainerStyle={styles.list}
        ListHeaderComponent={view.hiddenCount > 0 && <Button kind='quiet' onPress={view.clearFilter}>{countOf(view.hiddenCount, 'item')} hidden · Show all</Button>}
        ListEmptyComponent={<EmptyState icon={mdiBasketOutline} title='Nothing to buy here' message='Tap + to add an item.' />}
      />
      {filtering && <FilterSheet title='Filter' groups={view.filterGroups()} values={view.filter} onChange={view.setFilter} onClose={() => setFiltering(false)} />}
      {pricing && <PaidSheet item={pricing} usualStore={lastStore} onSave={savePaid} onClose={() => setPricingId(undefined)} />}
    </Screen>
  )
}
