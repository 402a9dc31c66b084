import { mdiBasketCheckOutline, mdiChartBar } from '@mdi/js'
import { useCallback, useMemo, useState } from 'react'
import { groupByCategory, rowsOf } from '../../../../shared/grocery/listing.js'
import { planIdOf } from '../../../../shared/grocery/plans.js'
import { costOf } from '../../../../shared/grocery/pricing.js'
import { isLeftBehind } from '../../../../shared/grocery/totals.js'
import { isDaily } from '../../../../shared/grocery/units.js'
import { useAfterPaint } from '../../../hooks/useAfterPaint.js'
import { useGroceryActions } from '../../../hooks/useGroceryActions.js'
import { useGroceryPlan } from '../../../hooks/useGroceryPlan.js'
import { useLinkedChoice } from '../../../hooks/useLinkedChoice.js'
import { icons } from '../../../theme/icons.js'
import { Button, Column, IconButton, List, Row, Screen, goTo } from '../../Common/index.js'
import { ListMenu } from '../Dialogs/ListMenu.jsx'
import { CategoryHeading } from '../Parts/CategoryHeading.jsx'
import { EmptyList } from './EmptyList.jsx'
import { FinishedNotice } from './FinishedNotice.jsx'
import { ItemRow } from './ItemRow.jsx'
import { PeriodChooser } from './PeriodChooser.jsx'
import { OtherLists, PlanSummary } from './PlanSummary.jsx'

const NO_ROWS = []

const costAfterTrip = item => (isLeftBehind(item) ? 0 : costOf(item))

export default function Planner ({ route }) {
  const [choice, choose] = useLinkedChoice(route.params)
  const plan = useGroceryPlan(choice.planId)
  const { id: planId, period, items, finished } = plan
  const actions = useGroceryActions(period)
  const [menuOpen, setMenuOpen] = useState(false)
  const rows = useMemo(() => rowsOf(groupByCategory(items, finished ? costAfterTrip : costOf)), [items, finished])
  // Another period's figure is drawn first, and its rows a moment later.
  const rowsAreDue = useAfterPaint(planId) === planId

  const show = useCallback(shown => choose({ planId: planIdOf(shown) }), [choose])

  const renderItem = useCallback(({ item: row }) => row.heading
    ? <CategoryHeading category={row.heading} total={row.total} />
    : <ItemRow item={row} finished={finished && !isDaily(row)} actions={actions} />, [finished, actions])

  const header = (
    <Column>
      <PeriodChooser period={period} onShow={show} />
      <PlanSummary plan={plan} />
      {finished && <FinishedNotice plan={plan} />}
      <OtherLists plan={plan} onShow={show} />
    </Column>
  )

  const footer = !finished && (
    <Row wrap>
      <Button grow kind={items.length > 0 ? 'secondary' : 'primary'} icon={icons.add} onPress={() => goTo('GroceryAdd', { planId })}>Add items</Button>
      {items.length > 0 && <Button grow icon={mdiBasketCheckOutline} onPress={() => goTo('GroceryShop', { planId })}>Shop</Button>}
    </Row>
  )

  const headerActions = (
    <>
      <IconButton icon={mdiChartBar} label='Spending and prices' onPress={() => goTo('GroceryInsights', { planId })} />
      <IconButton icon={icons.more} label='List options' onPress={() => setMenuOpen(true)} />
    </>
  )

  return (
    <Screen title='Grocery' scroll={false} actions={headerActions} footer={footer}>
      <List
        data={rowsAreDue ? rows : NO_ROWS}
        renderItem={renderItem}
        initialNumToRender={4}
        ListHeaderComponent={header}
        ListEmptyComponent={finished || items.length > 0 ? null : <EmptyList plan={plan} />}
      />
      {menuOpen && <ListMenu plan={plan} onClose={() => setMenuOpen(false)} />}
    </Screen>
  )
}
