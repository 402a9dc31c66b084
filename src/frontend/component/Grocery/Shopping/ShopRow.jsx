import { t } from '@lingui/core/macro'
import { mdiCalendarArrowRight, mdiUndo } from '@mdi/js'
import { memo } from 'react'
import { changeSinceLastTime } from '../../../../shared/grocery/priceHistory.js'
import { costOf, hasPricePaid, isPriced } from '../../../../shared/grocery/pricing.js'
import { describeAmount, describePriceChange, describeLineBriefly } from '../../../../shared/grocery/wording.js'
import { formatMoney } from '../../../../shared/money.js'
import { View } from '../../../platform/primitives'
import { themedStyles } from '../../../styles/themedStyles.js'
import { Checkbox, Icon, IconButton, Row, Touch, Txt } from '../../Common/index.js'
import { describeWhoDidIt } from '../../Household/memberWords.js'
import { lookOfChange } from '../Parts/PriceChange.jsx'
import { wordsColumn } from '../Parts/wordsColumn.js'

// Ticking, pricing and moving change no width or height here, so nothing shifts under the thumb.
const useStyles = themedStyles(({ colors, radius, sizes, space }) => ({
  row: { borderRadius: radius.card, backgroundColor: colors.card },
  settled: { backgroundColor: colors.mutedSurface },
  tick: { ...wordsColumn, gap: space.sm, minHeight: 60, paddingLeft: space.md, paddingVertical: space.sm },
  words: { flex: 1 },
  struck: { textDecorationLine: 'line-through' },
  controls: { marginLeft: 'auto' },
  price: { alignItems: 'flex-end', minWidth: 88, minHeight: 60, paddingLeft: space.sm },
  slot: { width: sizes.touch, alignItems: 'center' }
}))

function captionOf (item) {
  if (item.isMoved) return t`next list`
  if (item.bought && item.otherMember) return t`paid`
  return hasPricePaid(item) ? t`paid` : t`enter price`
}

function EndSlot ({ item, lists, handlers }) {
  const styles = useStyles()
  const { name } = item
  if (item.isMoved) {
    return <IconButton icon={mdiUndo} label={t`Bring back ${name}`} onPress={() => handlers.bringBack(item)} />
  }
  if (!item.bought) {
    return (
      <IconButton
        icon={mdiCalendarArrowRight}
        tone='muted'
        label={t`Move ${name} to the next list`}
        onPress={() => handlers.moveOn(item)}
      />
    )
  }
  const { change, unit } = changeSinceLastTime(item, lists) ?? {}
  if (!change) return <View style={styles.slot} />
  const difference = describePriceChange(change, unit)
  return (
    <View accessible role='img' aria-label={t`${difference} since last time`} style={styles.slot}>
      <Icon {...lookOfChange(change)} size={20} />
    </View>
  )
}

export const ShopRow = memo(function ShopRow (props) {
  const { item, handlers } = props
  const { name, isMoved } = item
  const styles = useStyles()
  const isSettled = item.bought || isMoved
  const isOthers = item.bought && Boolean(item.otherMember)
  const details = [!isOthers && describeLineBriefly(item), describeWhoDidIt(item)].filter(Boolean).join(' · ')
  const tick = bought => (isOthers ? handlers.showBuyer(item) : handlers.tick(item, bought))
  const price = () => (isOthers ? handlers.showBuyer(item) : handlers.price(item))
  const cost = isPriced(item) ? formatMoney(costOf(item)) : '₱ –'
  const caption = captionOf(item)
  return (
    <Row gap='none' wrap style={[styles.row, isSettled && styles.settled]}>
      <Checkbox
        label={`${name}, ${describeAmount(item)}`}
        checked={item.bought}
        disabled={isMoved}
        onChange={tick}
        style={styles.tick}
      >
        <View style={styles.words}>
          <Txt variant='strong' tone={isSettled ? 'muted' : 'text'} style={item.bought && styles.struck}>{name}</Txt>
          <Txt variant='small' tone='muted'>{details}</Txt>
        </View>
      </Checkbox>
      <Row gap='none' style={styles.controls}>
        <Touch label={t`Price of ${name}: ${cost}, ${caption}`} disabled={isMoved} onPress={price} style={styles.price}>
          <Txt variant='strong'>{cost}</Txt>
          <Txt variant='caption' tone={isMoved || hasPricePaid(item) ? 'muted' : 'in'}>{caption}</Txt>
        </Touch>
        <EndSlot {...props} />
      </Row>
    </Row>
  )
})
