import { dateAt } from '../calendar.js'
import { planIdOf } from '../grocery/plans.js'
import { purchaseIdOf, purchaseOf } from '../grocery/trips.js'
import { periodsUpTo } from '../periods.js'

const MARKET = 'Palengke'
const SUPERMARKET = 'Supermarket'

// Name, category, quantity for one week, unit, centavos a unit, store.
export const SAMPLE_BASKET = [
  ['Bigas', 'pantry', 5, 'kg', 5000, MARKET],
  ['Itlog', 'food', 12, 'piraso', 825, MARKET],
  ['Manok', 'food', 1, 'kg', 20_500, MARKET],
  ['Tilapya', 'food', 1, 'kg', 15_000, MARKET],
  ['Talong', 'food', 0.5, 'kg', 8500, MARKET],
  ['Kamatis', 'food', 0.25, 'kg', 9500, MARKET],
  ['Sardinas', 'pantry', 3, 'lata', 2600, SUPERMARKET],
  ['Kape', 'pantry', 7, 'sachet', 900, SUPERMARKET],
  ['Sabong panlaba', 'household', 4, 'sachet', 1200, SUPERMARKET],
  ['Shampoo', 'personal_care', 6, 'sachet', 700, SUPERMARKET],
  ['Gatas', 'baby_kids', 1, 'pack', 14_500, SUPERMARKET],
  ['Baon', 'baon', 5, 'day', 5000]
]

const WEEKS_IN = { week: 1, cutoff: 2, month: 4 }
const LISTS = 4
const TICKED_SO_FAR = 4

/** Market prices drift by a few percent from one trip to the next. */
const driftedPrice = (price, seed) => price + Math.round(price * (seed % 5 - 2) * 0.03 / 25) * 25

function addList (add, period, age) {
  const planId = planIdOf(period)
  const isCurrent = age === 0
  // All are finished, or the borrower's own ticks would join one and go when the sample is removed.
  const tripTo = store => add('groceryTrips', {
    planId,
    store,
    day: period.start,
    finishedAt: dateAt(period.start).toISOString()
  })
  const trips = new Map((isCurrent ? [MARKET] : [MARKET, SUPERMARKET]).map(store => [store, tripTo(store)]))

  SAMPLE_BASKET.forEach(([name, category, weekly, unit, price, store], row) => {
    const quantity = weekly * WEEKS_IN[period.kind] * 1000
    const item = add('groceryItems', { planId, name, category, quantity, unit, price, bought: unit === 'day' && !isCurrent })
    // The cheapest store for something shows only once it was bought at two.
    const trip = trips.get(age === 2 && row < 2 ? SUPERMARKET : store)
    if (!trip || (isCurrent && row >= TICKED_SO_FAR)) return
    const paid = store === MARKET ? driftedPrice(price, age * 2 + row) : price
    add('groceryPurchases', { ...purchaseOf(item, trip), paid }, purchaseIdOf(trip.id, item.id))
  })
}

/** Adds this period's list, part shopped, and the three before it. `add(collection, data, id?)` gives back the record. */
export function addSampleGroceries (add, period) {
  periodsUpTo(period, LISTS).forEach((each, index) => addList(add, each, LISTS - 1 - index))
}
