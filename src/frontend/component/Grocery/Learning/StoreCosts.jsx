import { plural, t } from '@lingui/core/macro'
import { mdiStorefrontOutline } from '@mdi/js'
import { useMemo } from 'react'
import { costByStore } from '../../../../shared/grocery/storeCosts.js'
import { describeAmount } from '../../../../shared/grocery/wording.js'
import { formatMoney } from '../../../../shared/money.js'
import { useAfterPaint } from '../../../hooks/useAfterPaint.js'
import { useGroceryList, useKnownLists } from '../../../hooks/useGroceryList.js'
import { Band, Column, EmptyState, Fact, Screen, Txt, UnfoldingRow } from '../../Common/index.js'

function StoreRow ({ cost: { store, total, quotes }, count }) {
  const priced = quotes.length
  const restsOn = plural(count, { 1: `Its price for ${priced} of # item`, other: `Its prices for ${priced} of # items` })
  return (
    <UnfoldingRow title={store} subtitle={restsOn} value={formatMoney(total)}>
      {quotes.map(({ item, cost }) => <Fact key={item.id} label={`${item.name}, ${describeAmount(item)}`} value={formatMoney(cost)} />)}
    </UnfoldingRow>
  )
}

export default function StoreCosts ({ route }) {
  const { waiting, waitingCost } = useGroceryList(route.params)
  // Going through years of lists can wait until the page shows.
  const lists = useAfterPaint(useKnownLists())
  const costs = useMemo(() => lists && costByStore(waiting, lists), [waiting, lists])

  return (
    <Screen title={t`Cost at each store`}>
      <Band label={t`Still to buy, at your estimates`} figure={formatMoney(waitingCost)} />
      {costs?.length > 0 && (
        <Column>
          {costs.map(cost => <StoreRow key={cost.store} cost={cost} count={waiting.length} />)}
          <Txt variant='small' tone='muted'>
            {t`Each total uses the last price you paid at that store. Items you never bought there count at your estimate.`}
          </Txt>
        </Column>
      )}
      {costs?.length === 0 && (
        <EmptyState
          icon={mdiStorefrontOutline}
          title={t`No store has prices for this list yet`}
          message={t`Choose the store when you shop. What you pay there is kept for the next list.`}
        />
      )}
    </Screen>
  )
}
