import { useState } from 'react'
import { openTripOf } from '../../../../shared/grocery/trips.js'
import { useToday } from '../../../hooks/useToday.js'

/**
 * `[trip, switchTo(id)]`: the trip that a link names, or else today's open one. Once found it is kept, also past
 * midnight.
 */
export function useShoppingTrip (list, linkedId) {
  const today = useToday()
  const [keptId, keep] = useState(linkedId)
  const trip = list.trips.find(({ id }) => id === keptId) ?? openTripOf(list, today)
  if (trip && trip.id !== keptId) keep(trip.id)
  return [trip, keep]
}
