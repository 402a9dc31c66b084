import { t } from '@lingui/core/macro'
import { memo, useState } from 'react'
import { formatShortDay } from '../../../../shared/calendar.js'
import { costOf, hasPricePaid, isPriced } from '../../../../shared/grocery/pricing.js'
import { describeLineBriefly } from '../../../../shared/grocery/wording.js'
import { formatMoney } from '../../../../shared/money.js'
import { View } from '../../../platform/primitives'
import { themedStyles } from '../../../styles/themedStyles.js'
import { Card, Checkbox, Row, Touch, Txt } from '../../Common/index.js'
import { describeWhoDidIt } from '../../Household/memberWords.js'
import { UntickDialog } from '../Dialogs/UntickDialog.jsx'
import { wordsColumn } from '../Parts/wordsColumn.js'
import { ItemDetail } from './ItemDetail.jsx'

const useStyles = themedStyles(({ radius, space }) => ({
  card: { borderRadius: radius.small },
  tick: { alignSelf: 'stretch', paddingLeft: space.md, paddingRight: space.sm },
  summary: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: space.sm,
    paddingVertical: 2,
    paddingRight: space.md
  },
  words: wordsColumn,
  cost: { marginLeft: 'auto', alignItems: 'flex-end' }
}))

function subtitleOf (item, isSettled) {
  return [
    item.dropped && t`Not bought`,
    item.isRepeat && t`Bought twice`,
    describeLineBriefly(item),
    !isPriced(item) && t`no price`,
    !(item.bought && item.otherMember) && (item.store ?? (isSettled && formatShortDay(item.day))),
    describeWhoDidIt(item),
    item.carriedOver && !item.dropped && t`carried over`
  ].filter(Boolean).join(' · ')
}

/** A tick, and beside it a row that unfolds into the item's actions. It `isSettled` if an earlier trip bought it. */
export const ItemRow = memo(function ItemRow ({ item, isSettled, actions }) {
  const styles = useStyles()
  const [open, setOpen] = useState(false)
  const [asking, setAsking] = useState(false)
  const { name } = item

  function tick (bought) {
    if (bought) actions.buy(item)
    else if (isSettled) setAsking(true)
    else actions.unbuy(item).forgoUndo()
  }

  return (
    <Card flush style={styles.card}>
      <Row gap='none'>
        <Checkbox label={t`Bought ${name}`} checked={item.bought} onChange={tick} style={styles.tick} />
        <Touch aria-expanded={open} onPress={() => setOpen(!open)} style={styles.summary}>
          <View style={styles.words}>
            <Txt variant='strong' tone={item.dropped ? 'muted' : 'text'}>{name}</Txt>
            <Txt variant='small' tone='muted'>{subtitleOf(item, isSettled)}</Txt>
          </View>
          {isPriced(item) && !item.dropped && (
            <View style={styles.cost}>
              <Txt variant='strong'>{formatMoney(costOf(item))}</Txt>
              {hasPricePaid(item) && <Txt variant='caption' tone='good'>{t`paid`}</Txt>}
            </View>
          )}
        </Touch>
      </Row>
      {open && <ItemDetail item={item} actions={actions} />}
      {asking && item.bought && <UntickDialog item={item} actions={actions} onClose={() => setAsking(false)} />}
    </Card>
  )
})
