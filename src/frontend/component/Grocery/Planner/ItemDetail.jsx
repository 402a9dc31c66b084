import { t } from '@lingui/core/macro'
import {
  mdiCalendarArrowRight, mdiCashCheck, mdiChartLine, mdiReceiptTextOutline, mdiStar, mdiStarOutline, mdiUndo
} from '@mdi/js'
import { useState } from 'react'
import { isWaiting } from '../../../../shared/grocery/lists.js'
import { keyOf } from '../../../../shared/grocery/names.js'
import { useStapleActions } from '../../../hooks/useGroceryActions.js'
import { usePriceTrend } from '../../../hooks/useGroceryHistory.js'
import { useGroceryStaples } from '../../../hooks/useGroceryList.js'
import { themedStyles } from '../../../styles/themedStyles.js'
import { icons } from '../../../theme/icons.js'
import { Chip, Column, IconButton, Row, Txt, goTo, showUndoBar } from '../../Common/index.js'
import { PaidSheet } from '../Dialogs/PaidSheet.jsx'
import { PriceChange } from '../Parts/PriceChange.jsx'
import { describeLatest, describeLowest } from '../Parts/priceWords.js'
import { QuantityStepper } from '../Parts/QuantityStepper.jsx'

const useStyles = themedStyles(({ colors, radius, space }) => ({
  detail: { margin: space.sm, marginTop: 0, padding: space.sm, borderRadius: radius.small, backgroundColor: colors.panel },
  trend: { paddingHorizontal: space.xs },
  chips: { rowGap: 0 }
}))

function Trend ({ trend }) {
  const styles = useStyles()
  return (
    <Column gap='xs' style={styles.trend}>
      <Txt variant='small'>{describeLatest(trend)}</Txt>
      {trend.lowest && <Txt variant='small'>{describeLowest(trend)}</Txt>}
      <PriceChange change={trend.change} unit={trend.latest.unit} />
    </Column>
  )
}

function StapleChip ({ item }) {
  const actions = useStapleActions()
  const staple = useGroceryStaples().find(each => keyOf(each) === keyOf(item))
  const { name } = item
  const toggle = () => staple
    ? showUndoBar(t`${name} is no longer a staple.`, actions.drop(staple).undo)
    : showUndoBar(t`${name} will join each new list.`, actions.keep(item).undo)
  return <Chip icon={staple ? mdiStar : mdiStarOutline} chosen={Boolean(staple)} onPress={toggle}>{t`Staple`}</Chip>
}

export function ItemDetail ({ item, actions }) {
  const styles = useStyles()
  const { id: itemId, name, planId, tripId } = item
  const isOthersPurchase = Boolean(tripId && item.otherMember)
  const trend = usePriceTrend(name)
  const [paying, setPaying] = useState(false)

  const remove = () => showUndoBar(t`Deleted ${name}.`, actions.remove(item).undo)
  const moveOn = () => showUndoBar(t`Moved ${name} to the next list.`, actions.carryOver([item]).undo)

  return (
    <Column style={styles.detail}>
      {!tripId && (
        <Row gap='xs'>
          <QuantityStepper line={item} onStep={actions.step} />
          <IconButton icon={icons.edit} label={t`Edit ${name}`} onPress={() => goTo('GroceryItem', { itemId, planId })} />
          <IconButton icon={icons.delete} tone='danger' label={t`Delete ${name}`} onPress={remove} />
        </Row>
      )}
      {trend && <Trend trend={trend} />}
      <Row wrap style={styles.chips}>
        {!isOthersPurchase && <Chip icon={mdiCashCheck} onPress={() => setPaying(true)}>{t`Price paid`}</Chip>}
        <StapleChip item={item} />
        {isWaiting(item) && <Chip icon={mdiCalendarArrowRight} onPress={moveOn}>{t`Next list`}</Chip>}
        {item.dropped && <Chip icon={mdiUndo} onPress={() => actions.drop([item], false)}>{t`Buy it after all`}</Chip>}
        {trend && <Chip icon={mdiChartLine} onPress={() => goTo('GroceryPriceHistory', { name })}>{t`Price history`}</Chip>}
        {tripId && (
          <Chip icon={mdiReceiptTextOutline} onPress={() => goTo('GroceryFinish', { planId, tripId })}>
            {t`See the trip`}
          </Chip>
        )}
        {tripId && !isOthersPurchase && (
          <Chip icon={icons.delete} label={t`Delete ${name}`} onPress={remove}>{t`Delete`}</Chip>
        )}
      </Row>
      {paying && !isOthersPurchase && (
        <PaidSheet item={item} onSave={details => actions.buy(item, details)} onClose={() => setPaying(false)} />
      )}
    </Column>
  )
}
