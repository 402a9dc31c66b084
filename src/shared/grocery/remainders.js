// A tick takes an item off what is still to buy. This keeps the part of it that was not bought.
import { lineOf } from './memory.js'
import { isWorth, resized } from './pricing.js'
import { purchaseIdOf } from './trips.js'
import { isDaily, isMeasure, priceUnitOf, quantityPerPrice } from './units.js'

// Nobody goes back for the rest of a kilo of chicken that weighed 0.8.
const NEAR_ENOUGH = 3 / 4

export const amountsCompare = (left, right) =>
  priceUnitOf(left.unit) === priceUnitOf(right.unit) && ![left, right].some(isWorth)

/** A line's quantity in another unit that compares with its own. */
export const quantityIn = (unit, line) => Math.round(line.quantity * quantityPerPrice(unit) / quantityPerPrice(line.unit))

/** How much of a waiting item is left, in its own unit, once `bought` is: 7 of 10 kg of rice. Undefined if none is. */
export function restOf (item, bought) {
  if (item.bought || isDaily(item) || !amountsCompare(item, bought)) return undefined
  const taken = quantityIn(item.unit, bought)
  const enough = isMeasure(item.unit) ? item.quantity * NEAR_ENOUGH : item.quantity
  return taken > 0 && taken < enough ? item.quantity - taken : undefined
}

/** The changes that make `rest` of an item an item of its own, the new one first. */
export function splitItem (item, rest, restId) {
  const { planId, sample, keptFrom } = item
  const { quantity, price } = resized(item, item.quantity - rest)
  return [
    {
      collection: 'groceryItems',
      id: restId,
      data: { ...lineOf(item), ...resized(item, rest), planId, sample, keptFrom, bought: false }
    },
    { collection: 'groceryItems', id: item.id, data: { quantity, price } }
  ]
}

/**
 * One phone can ask for more of an item while another buys what the list said before. Gives the `items` that are then
 * still to buy, and the `changes` that store them. `boughtRows` are by item id.
 */
export function raisedSinceBought (storedItems, boughtRows) {
  const items = []
  const changes = []
  for (const item of storedItems) {
    const row = boughtRows.get(item.id)
    if (!row || row.unit !== item.unit || !(item.quantity > Math.max(row.listedQuantity, row.quantity))) continue
    const id = purchaseIdOf('more', row.purchaseId)
    if (storedItems.some(other => other.id === id)) continue
    const [created, lowered] = splitItem(item, item.quantity - Math.max(row.listedQuantity, row.quantity), id)
    items.push({ id, ...created.data })
    changes.push({ ...created, automatic: true }, lowered)
  }
  return { items, changes }
}
