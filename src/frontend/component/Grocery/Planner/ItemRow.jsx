import { memo, useState } from 'react'
import { costOf, hasPricePaid, isPriced } from '../../../../shared/grocery/pricing.js'
import { describeLineBriefly } from '../../../../shared/grocery/wording.js'
import { formatMoney } from '../../../../shared/money.js'
import { View } from '../../../platform/primitives'
import { themedStyles } from '../../../styles/themedStyles.js'
import { Card, Checkbox, Row, Touch, Txt } from '../../Common/index.js'
import { wordsColumn } from '../Parts/wordsColumn.js'
import { ItemDetail } from './ItemDetail.jsx'

const useStyles = themedStyles(({ space }) => ({
  tick: { alignSelf: 'stretch', paddingLeft: space.md, paddingRight: space.sm },
  summary: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', alignContent: 'center', columnGap: space.sm, minHeight: 56, paddingVertical: space.sm, paddingRight: space.md },
  words: wordsColumn,
  cost: { marginLeft: 'auto', alignItems: 'flex-end' }
}))

function subtitleOf (item, finished) {
  const isLeftOut = finished && !item.bought
  return [isLeftOut && 'Not bought', describeLineBriefly(item), item.store, item.carriedOver && !item.bought && 'carried over'].filter(Boolean).join(' · ')
}

/** A tick, and beside it a row that unfolds into the item's actions. */
export const ItemRow = memo(function ItemRow ({ item, finished, actions }) {
  const styles = useStyles()
  const [open, setOpen] = useState(false)
  const counts = isPriced(item) && (item.bought || !finished)
  return (
    <Card flush>
      <Row gap='none'>
        <Checkbox label={`Bought ${item.name}`} checked={item.bought} disabled={finished} onChange={bought => actions.edit(item, { bought })} style={styles.tick} />
        <Touch aria-expanded={open} onPress={() => setOpen(!open)} style={styles.summary}>
          <View style={styles.words}>
            <Txt variant='strong'>{item.name}</Txt>
            <Txt variant='small' tone='muted'>{subtitleOf(item, finished)}</Txt>
          </View>
          {counts && (
            <View style={styles.cost}>
              <Txt variant='strong' tone={item.bought ? 'out' : 'text'}>{formatMoney(costOf(item))}</Txt>
              {hasPricePaid(item) && <Txt variant='caption' tone='muted'>paid</Txt>}
            </View>
          )}
        </Touch>
      </Row>
      {open && <ItemDetail item={item} finished={finished} actions={actions} />}
    </Card>
  )
})
