import { plural, t } from '@lingui/core/macro'
import { memo } from 'react'
import { formatNearDay } from '../../../../shared/calendar.js'
import { formatMoney } from '../../../../shared/money.js'
import { useRecord } from '../../../hooks/useRecords.js'
import { currentDay } from '../../../hooks/useToday.js'
import { icons } from '../../../theme/icons.js'
import { Card, ListRow, goTo } from '../../Common/index.js'
import { describeWhoDidIt } from '../../Household/memberWords.js'

function describePaying (trip, debt) {
  if (trip.otherMember) return describeWhoDidIt(trip)
  if (!trip.finishedAt) return t`Not finished`
  // Of a trip kept from a household, we may not know how it was paid.
  if (!debt) return trip.membershipId ? t`From the shared list` : t`Cash`
  const { lenderName } = debt
  return t`Put on ${lenderName}`
}

export const TripRow = memo(function TripRow ({ trip }) {
  const { id: tripId, planId, day, store, items, spent, tab } = trip
  const debt = useRecord('debts', tab?.debtId)
  const count = items.length
  const facts = [
    formatNearDay(day, currentDay()),
    count > 0 && plural(count, { 1: '# item', other: '# items' }),
    describePaying(trip, debt)
  ]
  return (
    <Card flush>
      <ListRow
        dense
        title={store ?? t`Groceries`}
        subtitle={facts.filter(Boolean).join(' · ')}
        value={formatMoney(spent)}
        endIcon={icons.next}
        onPress={() => goTo('GroceryFinish', { planId, tripId })}
      />
    </Card>
  )
})
