import { t } from '@lingui/core/macro'
import { mdiReceiptTextClockOutline } from '@mdi/js'
import { useCallback, useMemo, useState } from 'react'
import { StyleSheet } from 'react-native'
import { groupByCategory, rowsOf } from '../../../../shared/grocery/listing.js'
import { countedCostOf } from '../../../../shared/grocery/lists.js'
import { isSettled, openTripOf } from '../../../../shared/grocery/trips.js'
import { useAfterPaint } from '../../../hooks/useAfterPaint.js'
import { useGroceryActions } from '../../../hooks/useGroceryActions.js'
import { useToday } from '../../../hooks/useToday.js'
import { View } from '../../../platform/primitives'
import { icons } from '../../../theme/icons.js'
import { space } from '../../../theme/sizes.js'
import { AfterPaint, Button, Column, IconButton, List, PeriodStepper, Row, Screen, goTo } from '../../Common/index.js'
import { AboveTheList } from '../../Household/AboveTheList.jsx'
import { ListMenu } from '../Dialogs/ListMenu.jsx'
import { CategoryHeading } from '../Parts/CategoryHeading.jsx'
import { BelowTheList } from './BelowTheList.jsx'
import { CarryOverOffer } from './CarryOverOffer.jsx'
import { EmptyList } from './EmptyList.jsx'
import { ItemRow } from './ItemRow.jsx'
import { ListSummary } from './ListSummary.jsx'
import { useShownList } from './useShownList.js'

const NO_ROWS = []

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.sm, paddingTop: 0 },
  header: { paddingBottom: space.xs },
  headerAlone: { paddingBottom: space.md },
  gap: { height: 2 },
  action: { paddingHorizontal: space.md }
})

const GAP = <View style={styles.gap} />
const Gap = () => GAP

function MainActions ({ list }) {
  const planId = list.id
  const openTrip = openTripOf(list, useToday())
  const canShop = list.waiting.length > 0 || openTrip?.isEmpty === false
  const go = screen => ({ grow: true, style: styles.action, onPress: () => goTo(screen, { planId }) })
  return (
    <Row wrap>
      <Button kind={canShop ? 'secondary' : 'primary'} {...go('GroceryAdd')}>{t`Add items`}</Button>
      <Button kind='secondary' {...go('GroceryBought')}>{t`Just bought`}</Button>
      {canShop && <Button {...go('GroceryShop')}>{t`Shop`}</Button>}
    </Row>
  )
}

export default function Planner ({ route }) {
  const [list, show] = useShownList(route.params)
  const { id: planId, period, items } = list
  const actions = useGroceryActions(period)
  const [menuOpen, setMenuOpen] = useState(false)
  const rows = useMemo(() => rowsOf(groupByCategory(items, countedCostOf)), [items])
  // Another period's figure is drawn first, and its rows a moment later.
  const rowsAreDue = useAfterPaint(planId) === planId
  const openTripId = openTripOf(list, useToday())?.id

  const renderItem = useCallback(({ item: row }) => {
    if (row.heading) return <CategoryHeading category={row.heading} total={row.total} />
    return <ItemRow item={row} isSettled={isSettled(row, openTripId)} actions={actions} />
  }, [openTripId, actions])

  const header = (
    <Column gap='none'>
      <AboveTheList />
      <PeriodStepper period={period} onChange={show} />
      <Column gap='xs'>
        <ListSummary list={list} />
        <CarryOverOffer list={list} />
      </Column>
    </Column>
  )

  const headerActions = (
    <>
      <IconButton icon={mdiReceiptTextClockOutline} label={t`Past trips`} onPress={() => goTo('GroceryTrips')} />
      <IconButton icon={icons.more} label={t`List options`} onPress={() => setMenuOpen(true)} />
    </>
  )

  return (
    <Screen title={t`Grocery`} scroll={false} actions={headerActions} footer={<MainActions list={list} />}>
      <List
        data={rowsAreDue ? rows : NO_ROWS}
        renderItem={renderItem}
        initialNumToRender={9}
        contentContainerStyle={styles.list}
        ItemSeparatorComponent={Gap}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={items.length > 0 ? styles.header : styles.headerAlone}
        ListEmptyComponent={items.length > 0 ? null : <EmptyList list={list} onShow={show} />}
        ListFooterComponent={rowsAreDue ? <AfterPaint><BelowTheList list={list} onShow={show} /></AfterPaint> : null}
      />
      {menuOpen && <ListMenu list={list} onShow={show} onClose={() => setMenuOpen(false)} />}
    </Screen>
  )
}
