import { t } from '@lingui/core/macro'
import { mdiArrowDown, mdiStorefrontOutline } from '@mdi/js'
import { useMemo } from 'react'
import { formatDay, formatShortDay } from '../../../../shared/calendar.js'
import { WORTH } from '../../../../shared/grocery/priceHistory.js'
import { describeUnitPrice } from '../../../../shared/grocery/wording.js'
import { formatMoney } from '../../../../shared/money.js'
import { usePriceTrend } from '../../../hooks/useGroceryHistory.js'
import { useGroceryItem } from '../../../hooks/useGroceryList.js'
import { LineChart } from '../../Charts/LineChart.jsx'
import { AfterPaint, Badge, Band, Card, Column, List, ListRow, Notice, Screen } from '../../Common/index.js'
import { ListDeadEnd } from '../Parts/ListDeadEnd.jsx'
import { PriceChange } from '../Parts/PriceChange.jsx'

const CHARTED = 12

function PriceChart ({ prices }) {
  const chart = useMemo(() => {
    const recent = prices.slice(-CHARTED)
    return {
      labels: recent.map(({ day }) => formatShortDay(day)),
      captions: recent.map(({ day, store }) => [formatDay(day), store].filter(Boolean).join(', ')),
      series: [{ name: t`Price`, values: recent.map(({ unitPrice }) => unitPrice) }],
      initialIndex: recent.length - 1
    }
  }, [prices])
  return <Card><LineChart title={t`Price over time`} {...chart} /></Card>
}

function CheapestStore ({ price: { store, unitPrice, unit, day } }) {
  const price = describeUnitPrice(unitPrice, unit)
  const date = formatDay(day)
  return (
    <Notice tone='good' icon={mdiStorefrontOutline} title={t`Cheapest at ${store}`}>
      {t`${price} on ${date}, going by the latest price at each store.`}
    </Notice>
  )
}

function PriceRow ({ price: { name, day, store, unitPrice, unit, packPrice }, isLowest }) {
  const pack = packPrice !== undefined && `${name}: ${formatMoney(packPrice)}`
  return (
    <Card flush>
      <ListRow
        dense
        title={formatDay(day)}
        subtitle={[store, pack].filter(Boolean).join('\n')}
        value={describeUnitPrice(unitPrice, unit)}
      >
        {isLowest && <Badge tone='good' icon={mdiArrowDown}>{t`Lowest`}</Badge>}
      </ListRow>
    </Card>
  )
}

/** Its product is given by a `name`, or by the `itemId` of an item that has it. */
export default function PriceHistory ({ route: { params } }) {
  const item = useGroceryItem(params?.itemId)
  const trend = usePriceTrend(params?.name ?? item?.name)
  if (!trend) {
    return (
      <ListDeadEnd
        screenTitle={t`Price history`}
        title={t`No prices for this item`}
        message={t`Enter what you pay for it while shopping.`}
      />
    )
  }

  const { all, prices, latest, change, cheapest } = trend
  const compares = prices.length > 1 && latest.unit !== WORTH
  const lowest = compares && (trend.lowest ?? latest)
  const header = (
    <Column gap='md'>
      <Band label={t`Last paid`} figure={describeUnitPrice(latest.unitPrice, latest.unit)}>
        <PriceChange change={change} unit={latest.unit} />
      </Band>
      {cheapest && <CheapestStore price={cheapest} />}
      {compares && <AfterPaint><PriceChart prices={prices} /></AfterPaint>}
    </Column>
  )

  return (
    <Screen title={latest.name} scroll={false}>
      <List
        tabIndex={0}
        data={[...all].reverse()}
        renderItem={({ item: price }) => <PriceRow price={price} isLowest={price === lowest} />}
        initialNumToRender={2}
        ListHeaderComponent={header}
      />
    </Screen>
  )
}
