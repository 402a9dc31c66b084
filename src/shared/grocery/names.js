import { foldText } from '../text.js'

/** What two spellings of one item share, whatever their case, accents or spaces. */
export const nameKey = name => foldText(name).replace(/ /g, '')

const keys = new WeakMap()

/** The key of an item, staple or remembered line, worked out once. */
export function keyOf (item) {
  if (!keys.has(item)) keys.set(item, nameKey(item.name))
  return keys.get(item)
}
