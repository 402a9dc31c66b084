// A tick takes an item off what is still to buy. This keeps the part of it that was not bought.
import { groupBy } from '../groups.js'
import { sumBy } from '../money.js'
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

/** The changes that make `rest` of an item an item of its own, the new one first. `leftBy` is the purchase that left it. */
export function splitItem (item, rest, restId, leftBy) {
  const { planId, sample, keptFrom } = item
  const { quantity, price } = resized(item, item.quantity - rest)
  return [
    {
      collection: 'groceryItems',
      id: restId,
      data: { ...lineOf(item), ...resized(item, rest), planId, sample, keptFrom, leftBy, bought: false }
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

/**
 * Two people with no signal can each buy part of one item, and each leave a rest. One rest stays, less all that the
 * other bought. Gives the unbought `items` as they then are, and the `changes` that store them.
 */
export function withOneRestEach (unbought, storedItems, boughtRows) {
  const repeatedIds = new Set(boughtRows.filter(row => row.isRepeat).map(row => row.itemId))
  if (repeatedIds.size === 0) return { items: unbought, changes: [] }

  const items = new Map(unbought.map(item => [item.id, item]))
  const changes = []
  const rowsByItem = groupBy(boughtRows, row => row.itemId)

  /** Follows `rows` through the purchases made of what they left, to the `rest` that still waits. */
  function shareOf (rows) {
    const restId = storedItems.find(item => item.leftBy === rows.at(-1).purchaseId)?.id
    const next = rowsByItem.get(restId)?.find(row => !rows.includes(row))
    return next ? shareOf([...rows, next]) : { rows, rest: items.get(restId) }
  }

  for (const itemId of repeatedIds) {
    const shares = rowsByItem.get(itemId).map(row => shareOf([row]))
    const [rest, ...spares] = shares.map(share => share.rest).filter(Boolean)
    if (!rest) continue
    const othersRows = shares.filter(share => share.rest !== rest).flatMap(share => share.rows)
    const taken = sumBy(othersRows.filter(row => amountsCompare(row, rest)), row => quantityIn(rest.unit, row))
    for (const { id } of [rest, ...spares]) items.delete(id)
    // With none left nothing is stored, so that taking a tick back brings the rest back.
    if (taken >= rest.quantity) continue
    const data = { ...resized(rest, rest.quantity - taken), leftBy: undefined }
    items.set(rest.id, { ...rest, ...data })
    changes.push({ collection: 'groceryItems', id: rest.id, data })
    changes.push(...spares.map(({ id }) => ({ collection: 'groceryItems', id, deleted: true })))
  }
  return { items: [...items.values()], changes }
}
