import { planIdOf } from '../grocery/plans.js'
import { periodOf, periodsUpTo } from '../periods.js'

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

/** The data of the items on this period's list, part shopped, and on the three before it. */
export function sampleGroceryItems (today, periodKind) {
  return periodsUpTo(periodOf(periodKind, today), LISTS).flatMap((period, list) =>
    SAMPLE_BASKET.map(([name, category, weekly, unit, price, store], row) => {
      const bought = list < LISTS - 1 || row < TICKED_SO_FAR
      const paid = store === MARKET ? driftedPrice(price, list * 2 + row) : price
      const quantity = weekly * WEEKS_IN[periodKind] * 1000
      return { planId: planIdOf(period), name, category, quantity, unit, price, bought, ...(bought && { paid }), ...(store && { store }) }
    }))
}
