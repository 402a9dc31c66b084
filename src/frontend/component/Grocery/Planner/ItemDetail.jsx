import { mdiCalendarArrowRight, mdiCashCheck, mdiChartLine, mdiStar, mdiStarOutline } from '@mdi/js'
import { useState } from 'react'
import { formatShortDay } from '../../../../shared/calendar.js'
import { keyOf } from '../../../../shared/grocery/names.js'
import { describeUnitPrice } from '../../../../shared/grocery/wording.js'
import { useStapleActions } from '../../../hooks/useGroceryActions.js'
import { usePriceTrend } from '../../../hooks/useGroceryHistory.js'
import { useGroceryStaples } from '../../../hooks/useGroceryPlan.js'
import { themedStyles } from '../../../styles/themedStyles.js'
import { icons } from '../../../theme/icons.js'
import { Chip, Column, IconButton, Row, Txt, goTo, showUndoBar } from '../../Common/index.js'
import { PaidSheet } from '../Dialogs/PaidSheet.jsx'
import { PriceChange } from '../Parts/PriceChange.jsx'
import { QuantityStepper } from '../Parts/QuantityStepper.jsx'

const useStyles = themedStyles(({ colors, radius, space }) => ({
  detail: { margin: space.sm, marginTop: 0, padding: space.sm, borderRadius: radius.small, backgroundColor: colors.panel },
  trend: { paddingHorizontal: space.xs },
  chips: { rowGap: 0 }
}))

function Trend ({ trend: { latest, change, cheapest } }) {
  const styles = useStyles()
  return (
    <Column gap='xs' style={styles.trend}>
      <Txt variant='small'>Last paid {describeUnitPrice(latest.unitPrice, latest.unit)} on {formatShortDay(latest.day)}.</Txt>
      {cheapest && <Txt variant='small'>Cheapest at {cheapest.store}: {describeUnitPrice(cheapest.unitPrice, cheapest.unit)}.</Txt>}
      <PriceChange change={change} unit={latest.unit} />
    </Column>
  )
}

function StapleChip ({ item }) {
  const staples = useStapleActions()
  const isStaple = useGroceryStaples().some(staple => keyOf(staple) === keyOf(item))
  const toggle = () => isStaple
    ? showUndoBar(`${item.name} is no longer a staple.`, staples.drop(item).undo)
    : showUndoBar(`${item.name} will join each new list.`, staples.keep(item).undo)
  return <Chip icon={isStaple ? mdiStar : mdiStarOutline} chosen={isStaple} onPress={toggle}>Staple</Chip>
}

export function ItemDetail ({ item, finished, actions }) {
  const styles = useStyles()
  const trend = usePriceTrend(item)
  const [paying, setPaying] = useState(false)
  const { id: itemId, name } = item

  return (
    <Column style={styles.detail}>
      {!finished && (
        <Row gap='xs'>
          <QuantityStepper line={item} onStep={actions.step} />
          <IconButton icon={icons.edit} label={`Edit ${name}`} onPress={() => goTo('GroceryItem', { itemId })} />
          <IconButton icon={icons.delete} tone='danger' label={`Delete ${name}`} onPress={() => showUndoBar(`Deleted ${name}.`, actions.remove([item]).undo)} />
        </Row>
      )}
      {trend && <Trend trend={trend} />}
      <Row wrap style={styles.chips}>
        {!finished && <Chip icon={mdiCashCheck} onPress={() => setPaying(true)}>Price paid</Chip>}
        <StapleChip item={item} />
        {!item.bought && (
          <Chip icon={mdiCalendarArrowRight} onPress={() => showUndoBar(`Moved ${name} to next time.`, actions.moveOn([item]).undo)}>Next time</Chip>
        )}
        {trend && <Chip icon={mdiChartLine} onPress={() => goTo('GroceryPriceHistory', { itemId })}>Price history</Chip>}
      </Row>
      {paying && <PaidSheet item={item} onSave={fields => actions.edit(item, fields)} onClose={() => setPaying(false)} />}
    </Column>
  )
}
