import { t } from '@lingui/core/macro'
import { mdiTagOutline } from '@mdi/js'
import { memo, useMemo } from 'react'
import { priceTrends, searchTrends } from '../../../../shared/grocery/priceHistory.js'
import { useAfterPaint } from '../../../hooks/useAfterPaint.js'
import { useKnownLists } from '../../../hooks/useGroceryList.js'
import { icons } from '../../../theme/icons.js'
import { Card, EmptyState, List, ListRow, Screen, Txt, goTo, useHeaderSearch } from '../../Common/index.js'
import { describeLatest, describeLowest } from '../Parts/priceWords.js'

const TrendRow = memo(function TrendRow ({ trend }) {
  const { name } = trend.latest
  return (
    <Card flush>
      <ListRow
        dense
        title={name}
        subtitle={describeLatest(trend)}
        endIcon={icons.next}
        onPress={() => goTo('GroceryPriceHistory', { name })}
      >
        {trend.lowest && <Txt variant='small' tone='good'>{describeLowest(trend)}</Txt>}
      </ListRow>
    </Card>
  )
})

const renderTrend = ({ item }) => <TrendRow trend={item} />
const keyOfTrend = trend => trend.key

export default function Prices () {
  // Going through years of lists can wait until the page shows.
  const lists = useAfterPaint(useKnownLists())
  const trends = useMemo(() => priceTrends(lists ?? []), [lists])
  const search = useHeaderSearch(t`Search items`)
  const found = useMemo(() => searchTrends(trends, search.text), [trends, search.text])

  const empty = trends.length > 0
    ? <EmptyState icon={icons.search} title={t`No item by that name`} message={t`Try fewer letters.`} />
    : <EmptyState icon={mdiTagOutline} title={t`No prices yet`} message={t`Tick what you buy, and its price and store are kept here.`} />

  return (
    <Screen title={t`Prices you paid`} scroll={false} actions={search.button}>
      <List
        data={found}
        keyExtractor={keyOfTrend}
        renderItem={renderTrend}
        ListHeaderComponent={search.field}
        ListEmptyComponent={lists && empty}
      />
    </Screen>
  )
}
