// Merging by name, so that copying, pasting and carrying over put nothing on a list twice.
import { groupBy } from '../groups.js'
import { isAutomatic } from '../records/stamps.js'
import { lineOf } from './memory.js'
import { keyOf } from './names.js'
import { estimateOf, isWorth, priceLike, resized } from './pricing.js'
import { MAX_QUANTITY, isDaily, priceUnitOf, quantityPerPrice } from './units.js'

/** The lines whose names are not among `listed`, each name once. */
export function linesMissingFrom (listed, lines) {
  const listedKeys = new Set(listed.map(keyOf))
  return [...groupBy(lines, keyOf)].filter(([key]) => !listedKeys.has(key)).flatMap(([, same]) => combined(same))
}

/** Fish bought on three trips is one line of the next list, with the three weights added up. */
function combined (same) {
  const lines = []
  for (const line of same) {
    const at = lines.findIndex(other => other.unit === line.unit && !isDaily(line))
    const quantity = lines[at]?.quantity + line.quantity
    if (!(quantity <= MAX_QUANTITY)) lines.push(line)
    else if (line.unit === undefined && lineOf(line).priceFor === 'line') lines[at] = worthOfBoth(lines[at], line)
    else lines[at] = { ...line, ...resized(line, quantity) }
  }
  return lines
}

/** "₱20 worth" and "₱30 worth" are ₱50 worth, and "3 for ₱100" twice is 6 for ₱200. */
function worthOfBoth (first, second) {
  const price = estimateOf(lineOf(first)) + estimateOf(lineOf(second))
  const quantity = [first, second].every(isWorth) ? first.quantity : first.quantity + second.quantity
  return { ...lineOf(second), quantity, price, priceFor: 'line', bought: first.bought && second.bought }
}

/**
 * For each pasted line, the row of the same name that it stands for, if any. A line with a tick box comes from a list
 * that was sent out, and may stand for a bought row. A plain line may not: it asks for more of it.
 */
export function matchLines (items, lines) {
  const unmatched = groupBy(items.filter(item => !item.dropped), keyOf)
  return lines.map(line => {
    const rows = unmatched.get(keyOf(line)) ?? []
    const wasSentOut = line.bought !== undefined
    const match = rows.find(row => row.bought === Boolean(line.bought)) ?? rows.find(row => wasSentOut || isDaily(row))
    if (match) rows.splice(rows.indexOf(match), 1)
    return match
  })
}

/** The pasted amount takes the row's place. With no price of its own, it keeps the row's. */
export function mergedInto (item, { quantity, unit, price, priceFor }) {
  const priced = price === undefined ? priceLike(item, { quantity, unit }) : { price, priceFor }
  return { quantity, unit, price: priced?.price, priceFor: priced?.priceFor }
}

/**
 * An item and its namesake `there` on another list are one need. Gives that row's fields: the larger amount, at its own
 * price if it has one. Where their units do not compare, it stays as it is.
 */
export function oneNeedOf (there, item) {
  if (priceUnitOf(there.unit) !== priceUnitOf(item.unit)) return {}
  const sizeOf = ({ quantity, unit }) => quantity / quantityPerPrice(unit)
  const { quantity, unit } = sizeOf(item) > sizeOf(there) ? item : there
  return mergedInto(priceLike(there, { quantity, unit }) ? there : item, { quantity, unit })
}

// A staple or a copied item has an id made of its list and its name, and is automatic until someone edits it.
const wasRelisted = item => isAutomatic(item) && item.id.endsWith(`${item.planId}:${keyOf(item)}`)

/**
 * One phone can carry an item over while another starts the next list with it. Gives the unbought `items` as carrying
 * it over afterwards would have left them, and the `changes` that store them.
 */
export function withCarriedMerged (unbought) {
  const carried = unbought.filter(item => item.carriedOver && !item.dropped && !isDaily(item))
  if (carried.length === 0) return { items: unbought, changes: [] }

  const items = new Map(unbought.map(item => [item.id, item]))
  const matches = matchLines(unbought.filter(item => !item.carriedOver && wasRelisted(item)), carried)
  const changes = carried.flatMap((item, index) => {
    const there = matches[index]
    if (!there) return []
    const data = oneNeedOf(there, item)
    items.set(there.id, { ...there, ...data })
    items.delete(item.id)
    return [{ collection: 'groceryItems', id: there.id, data }, { collection: 'groceryItems', id: item.id, deleted: true }]
  })
  return { items: [...items.values()], changes }
}
