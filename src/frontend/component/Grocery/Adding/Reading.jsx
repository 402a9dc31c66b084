import { t } from '@lingui/core/macro'
import { mdiSwapHorizontal } from '@mdi/js'
import { StyleSheet } from 'react-native'
import { costOf, isPriced } from '../../../../shared/grocery/pricing.js'
import { describeLine } from '../../../../shared/grocery/wording.js'
import { formatMoney } from '../../../../shared/money.js'
import { say } from '../../../../shared/words.js'
import { View } from '../../../platform/primitives'
import { icons } from '../../../theme/icons.js'
import { Badge, Button, Row, Txt } from '../../Common/index.js'
import { CATEGORY_NAMES } from '../categoryLooks.js'
import { wordsColumn } from '../Parts/wordsColumn.js'

const styles = StyleSheet.create({
  words: wordsColumn,
  swap: { alignSelf: 'flex-start' }
})

export const needsALook = ({ doubtful, problem }) => Boolean(doubtful || problem)

/** The reading the other way round. Having been chosen, it is no longer in doubt. */
export const swapped = reading =>
  (reading.other ? { ...reading, item: reading.other, other: reading.item, doubtful: false } : reading)

function describeReplaced (row) {
  if (row.purchaseId) return t`Already bought, so it is not added again.`
  const line = describeLine(row)
  return t`Takes the place of ${line} on the list.`
}

/** How a typed line was understood. `replaces` is the row of the same name that it will merge with. */
export function Reading ({ item, doubtful, problem, replaces }) {
  const reason = say(problem)
  return (
    <Row grow wrap>
      <View style={styles.words}>
        <Txt variant='strong'>{item.name}</Txt>
        {problem
          ? <Txt variant='small' tone='warning'>{t`Kept as typed. ${reason}`}</Txt>
          : <Txt variant='small' tone='muted'>{`${describeLine(item)} · ${say(CATEGORY_NAMES[item.category])}`}</Txt>}
        {replaces && <Txt variant='small' tone='muted'>{describeReplaced(replaces)}</Txt>}
        {doubtful && <Badge tone='warning' icon={icons.alert}>{t`Check this: it can be read two ways`}</Badge>}
      </View>
      {isPriced(item) && <Txt variant='strong'>{formatMoney(costOf(item))}</Txt>}
    </Row>
  )
}

/** Offers a line's other reading. */
export function SwapReading ({ reading: { item, other }, onSwap }) {
  const { name } = other
  const line = describeLine(other)
  const named = t`Make it ${name}, ${line}`
  return (
    <Button
      kind='quiet'
      icon={mdiSwapHorizontal}
      label={name === item.name ? t`Make it ${line}, ${name}` : named}
      onPress={onSwap}
      style={styles.swap}
    >
      {name === item.name ? t`Make it ${line}` : named}
    </Button>
  )
}
