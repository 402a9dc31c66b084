import { msg, t } from '@lingui/core/macro'
import { mdiFormatListChecks, mdiStorefrontOutline } from '@mdi/js'
import { formatMoney } from '../../../../shared/money.js'
import { formatPeriod } from '../../../../shared/periods.js'
import { useListBudget } from '../../../hooks/useGroceryBudget.js'
import { useGroceryLists } from '../../../hooks/useGroceryList.js'
import { icons } from '../../../theme/icons.js'
import { Card, Column, ListRow, Section, goTo } from '../../Common/index.js'
import { TripRow } from '../Trips/TripRow.jsx'

const MOST_OTHER_LISTS = 6
const KIND_NAMES = { week: msg`A week’s list`, cutoff: msg`A cutoff’s list`, month: msg`A month’s list` }

/** Lists of another kind that share this one's grocery line, which would otherwise count out of sight. */
function OtherLists ({ list, onShow }) {
  const inOpenBook = useGroceryLists()
  const others = useListBudget(list).line.plans.filter(other =>
    other.period.kind !== list.period.kind && inOpenBook.includes(other))
  return others.length > 0 && (
    <Section title={t`Also in this budget`}>
      <Card flush>
        {others.slice(0, MOST_OTHER_LISTS).map(({ id, period, total }) => (
          <ListRow
            key={id}
            icon={mdiFormatListChecks}
            title={formatPeriod(period)}
            subtitle={KIND_NAMES[period.kind]}
            value={formatMoney(total)}
            onPress={() => onShow(period)}
          />
        ))}
      </Card>
    </Section>
  )
}

export function BelowTheList ({ list, onShow }) {
  const trips = list.trips.filter(trip => !trip.isEmpty).reverse()
  const compareStores = () => goTo('GroceryStores', { planId: list.id })
  return (
    <Column gap='md'>
      {list.waiting.length > 0 && (
        <Card flush>
          <ListRow
            dense
            icon={mdiStorefrontOutline}
            title={t`Cost at each store`}
            endIcon={icons.next}
            onPress={compareStores}
          />
        </Card>
      )}
      {trips.length > 0 && <Section title={t`Trips`}>{trips.map(trip => <TripRow key={trip.id} trip={trip} />)}</Section>}
      <OtherLists list={list} onShow={onShow} />
    </Column>
  )
}
