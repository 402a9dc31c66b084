// Merging by name, so that copying, pasting and carrying over put nothing on a list twice.
import { groupBy } from '../groups.js'
import { lineOf } from './memory.js'
import { keyOf } from './names.js'
import { estimateOf, isWorth, priceLike, resized } from './pricing.js'
import { MAX_QUANTITY, isDaily } from './units.js'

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
