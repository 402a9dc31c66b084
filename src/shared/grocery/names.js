import { nameKey } from '../text.js'

const keys = new Map()

/** The key of an item, staple or remembered line, worked out once for each name. */
export function keyOf ({ name }) {
  if (!keys.has(name)) keys.set(name, nameKey(name))
  return keys.get(name)
}
