import { t } from '@lingui/core/macro'
import { formatShortDay } from '../../../shared/calendar.js'
import { costOf, isPriced } from '../../../shared/grocery/pricing.js'
import { describeLineBriefly } from '../../../shared/grocery/wording.js'
import { NOT_YOUR_TRIP } from '../../../shared/household/records.js'
import { formatMoney } from '../../../shared/money.js'
import { Band, Card, ListRow, Screen, Txt } from '../Common/index.js'
import { describeWhoDidIt } from './memberWords.js'

/** A trip that another member made, which can only be read. */
export function OthersTrip ({ trip }) {
  const facts = [describeWhoDidIt(trip), trip.store, formatShortDay(trip.day)].filter(Boolean)
  return (
    <Screen title={t`Trip`}>
      <Band label={t`Spent on this trip`} figure={formatMoney(trip.total)}>
        <Txt variant='small' tone='muted'>{facts.join(' · ')}</Txt>
      </Band>
      <Card flush>
        {trip.items.map(item => (
          <ListRow
            key={item.purchaseId}
            dense
            title={item.name}
            subtitle={describeLineBriefly(item)}
            value={isPriced(item) && formatMoney(costOf(item))}
          />
        ))}
      </Card>
      <Txt variant='small' tone='muted'>{NOT_YOUR_TRIP}</Txt>
    </Screen>
  )
}
