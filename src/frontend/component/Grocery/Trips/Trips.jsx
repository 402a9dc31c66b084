import { t } from '@lingui/core/macro'
import { mdiReceiptTextOutline } from '@mdi/js'
import { useMemo } from 'react'
import { earlierTripFirst } from '../../../../shared/grocery/trips.js'
import { useGroceryLists } from '../../../hooks/useGroceryList.js'
import { Button, EmptyState, List, Screen, goTo } from '../../Common/index.js'
import { TripRow } from './TripRow.jsx'

const renderTrip = ({ item }) => <TripRow trip={item} />

export default function Trips () {
  const lists = useGroceryLists()
  const trips = useMemo(
    () => lists.flatMap(list => list.trips).filter(trip => !trip.isEmpty).sort(earlierTripFirst).reverse(),
    [lists]
  )
  const empty = (
    <EmptyState
      icon={mdiReceiptTextOutline}
      title={t`No trips yet`}
      message={t`Tap Shop on your list, or Just bought for something that was not on it.`}
    />
  )
  return (
    <Screen
      title={t`Past trips`}
      scroll={false}
      footer={<Button kind='secondary' onPress={() => goTo('GroceryBought')}>{t`Just bought`}</Button>}
    >
      <List data={trips} renderItem={renderTrip} initialNumToRender={10} ListEmptyComponent={empty} />
    </Screen>
  )
}
