// The order of a list. It never depends on ticks or prices, so a row stays under the thumb.
import { cached } from '../cached.js'
import { sumBy } from '../money.js'
import { compareText, foldText, nameKey } from '../text.js'
import { CATEGORIES } from './categories.js'
import { costOf } from './pricing.js'

const foldedName = cached(item => foldText(item.name))

const byName = (left, right) => compareText(foldedName(left), foldedName(right)) || compareText(left.id, right.id)

/** `{ category, items, total }` for each category that has items, with the items by name. */
export const groupByCategory = (items, amountOf = costOf) => CATEGORIES
  .map(category => items.filter(item => item.category === category).sort(byName))
  .filter(members => members.length > 0)
  .map(members => ({ category: members[0].category, items: members, total: sumBy(members, amountOf) }))

/** The stores that trips or items name, each once however it was spelled, the most used first. */
export function storesOf (items) {
  const spellings = new Map()
  for (const { store } of items) {
    if (store) spellings.set(store, (spellings.get(store) ?? 0) + 1)
  }
  const stores = new Map()
  for (const [name, count] of spellings) {
    const store = stores.get(nameKey(name)) ?? { name, count: 0 }
    stores.set(nameKey(name), { ...store, count: store.count + count })
  }
  return [...stores.values()]
    .sort((left, right) => right.count - left.count || compareText(left.name, right.name))
    .map(store => store.name)
}

/** The items to get at a store, however its name was spelled; with '' those that name none. */
export const itemsAt = (store, items) => items.filter(item => nameKey(item.store ?? '') === nameKey(store))

/** The groups as the rows of one list: each heading, then its items. */
export const rowsOf = groups =>
  groups.flatMap(({ category, items, total }) => [{ id: `heading:${category}`, heading: category, total }, ...items])
