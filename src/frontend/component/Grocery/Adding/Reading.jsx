import { mdiSwapHorizontal } from '@mdi/js'
import { StyleSheet } from 'react-native'
import { CATEGORY_LABELS } from '../../../../shared/grocery/categories.js'
import { costOf, isPriced } from '../../../../shared/grocery/pricing.js'
import { describeLine, describeUnitPrice } from '../../../../shared/grocery/wording.js'
import { formatMoney } from '../../../../shared/money.js'
import { View } from '../../../platform/primitives'
import { Button, Row, Txt } from '../../Common/index.js'
import { wordsColumn } from '../Parts/wordsColumn.js'

const styles = StyleSheet.create({
  words: wordsColumn,
  swap: { alignSelf: 'flex-start' }
})

/** How a typed line was understood. */
export function Reading ({ item, problem }) {
  return (
    <Row grow wrap>
      <View style={styles.words}>
        <Txt variant='strong'>{item.name}</Txt>
        {problem
          ? <Txt variant='small' tone='warning'>Kept as typed. {problem}</Txt>
          : <Txt variant='small' tone='muted'>{describeLine(item)} · {CATEGORY_LABELS[item.category]}</Txt>}
      </View>
      {isPriced(item) && <Txt variant='strong'>{formatMoney(costOf(item))}</Txt>}
    </Row>
  )
}

/** Offers the other reading of a price that could be for one unit or for the line. */
export function SwapReading ({ to: { name, price, priceFor, unit }, onChoose }) {
  const words = `Make it ${priceFor === 'line' ? `${formatMoney(price)} in all` : describeUnitPrice(price, unit)}`
  return <Button kind='quiet' icon={mdiSwapHorizontal} label={`${words}, ${name}`} onPress={() => onChoose(priceFor)} style={styles.swap}>{words}</Button>
}

/** The reading whose price is for `basis`, 'unit' or 'line', if one was chosen. */
export const readAs = (reading, basis) =>
  (basis && reading.other?.priceFor === basis ? { ...reading, item: reading.other, other: reading.item } : reading)
