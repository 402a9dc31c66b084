import { mdiTagOutline } from '@mdi/js'
import { memo, useMemo, useState } from 'react'
import { priceTrends } from '../../../../shared/grocery/priceHistory.js'
import { describeUnitPrice } from '../../../../shared/grocery/wording.js'
import { nameKey } from '../../../../shared/text.js'
import { useAfterPaint } from '../../../hooks/useAfterPaint.js'
import { useGroceryPlanSummaries } from '../../../hooks/useGroceryPlanSummaries.js'
import { icons } from '../../../theme/icons.js'
import { Card, EmptyState, List, ListRow, Screen, SearchField, goTo } from '../../Common/index.js'
import { PriceChange } from '../Parts/PriceChange.jsx'

const TrendRow = memo(function TrendRow ({ trend: { latest, change, cheapest } }) {
  return (
    <Card flush>
      <ListRow
        title={latest.name}
        subtitle={`${describeUnitPrice(latest.unitPrice, latest.unit)}${cheapest ? ` · cheapest at ${cheapest.store}` : ''}`}
        endIcon={icons.next}
        onPress={() => goTo('GroceryPriceHistory', { itemId: latest.id })}
      >
        <PriceChange change={change} unit={latest.unit} />
      </ListRow>
    </Card>
  )
})

const renderTrend = ({ item }) => <TrendRow trend={item} />
const keyOfTrend = trend => trend.key

export default function Prices () {
  // Going through years of lists can wait until the page shows.
  const summaries = useAfterPaint(useGroceryPlanSummaries())
  const trends = useMemo(() => priceTrends(summaries ?? []), [summaries])
  const [query, setQuery] = useState('')
  const found = useMemo(() => {
    const sought = nameKey(query)
    return trends.filter(({ key }) => key.includes(sought))
  }, [trends, query])

  const empty = trends.length > 0
    ? <EmptyState icon={icons.search} title='No item by that name' message='Try fewer letters.' />
    : <EmptyState icon={mdiTagOutline} title='No prices yet' message='Enter what you pay while shopping. Each item’s price history and cheapest store show here.' />

  return (
    <Screen title='Prices you paid' scroll={false}>
      <List
        data={found}
        keyExtractor={keyOfTrend}
        renderItem={renderTrend}
        ListHeaderComponent={(!summaries || trends.length > 0) && <SearchField label='Search items' value={query} onChange={setQuery} />}
        ListEmptyComponent={summaries && empty}
      />
    </Screen>
  )
}
