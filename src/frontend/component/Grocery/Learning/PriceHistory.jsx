import { mdiStorefrontOutline } from '@mdi/js'
import { useMemo } from 'react'
import { formatDay, formatShortDay } from '../../../../shared/calendar.js'
import { describePer, describeUnitPrice } from '../../../../shared/grocery/wording.js'
import { formatMoney } from '../../../../shared/money.js'
import { usePriceTrend } from '../../../hooks/useGroceryHistory.js'
import { useGroceryItem } from '../../../hooks/useGroceryPlan.js'
import { LineChart } from '../../Charts/LineChart.jsx'
import { AfterPaint, Card, Column, Hero, List, ListRow, Notice, Screen } from '../../Common/index.js'
import { ListDeadEnd } from '../Parts/ListDeadEnd.jsx'
import { PriceChange } from '../Parts/PriceChange.jsx'

const CHARTED = 12

function PriceChart ({ purchases }) {
  const chart = useMemo(() => {
    const recent = purchases.slice(-CHARTED)
    return {
      labels: recent.map(({ day }) => formatShortDay(day)),
      captions: recent.map(({ day, store }) => [formatDay(day), store].filter(Boolean).join(', ')),
      series: [{ name: `Price ${describePer(recent[0].unit)}`, values: recent.map(({ unitPrice }) => unitPrice) }],
      initialIndex: recent.length - 1
    }
  }, [purchases])
  return <Card><LineChart title='Price over time' {...chart} /></Card>
}

const renderPurchase = ({ item: { day, store, unitPrice } }) =>
  <Card flush><ListRow title={formatDay(day)} subtitle={store} value={formatMoney(unitPrice)} /></Card>

export default function PriceHistory ({ route }) {
  const trend = usePriceTrend(useGroceryItem(route.params?.itemId))
  if (!trend) return <ListDeadEnd screenTitle='Price history' title='No prices for this item' message='Enter what you pay for it while shopping.' />

  const { latest, purchases, change, cheapest } = trend
  const header = (
    <Column gap='md'>
      <Hero label={`Last paid, ${describePer(latest.unit)}`} figure={formatMoney(latest.unitPrice)} caption={[formatDay(latest.day), latest.store].filter(Boolean).join(' · ')}>
        <PriceChange change={change} unit={latest.unit} />
      </Hero>
      {cheapest && (
        <Notice tone='good' icon={mdiStorefrontOutline} title={`Cheapest at ${cheapest.store}`}>
          {describeUnitPrice(cheapest.unitPrice, cheapest.unit)} on {formatDay(cheapest.day)}, going by the latest price at each store.
        </Notice>
      )}
      {purchases.length > 1 && <AfterPaint><PriceChart purchases={purchases} /></AfterPaint>}
    </Column>
  )

  return (
    <Screen title={latest.name} scroll={false}>
      <List tabIndex={0} data={[...purchases].reverse()} renderItem={renderPurchase} initialNumToRender={1} ListHeaderComponent={header} />
    </Screen>
  )
}
