import { foldText } from '../text.js'

/** What two spellings of one item share, whatever their case, accents or spaces. */
export const nameKey = name => foldText(name).replace(/ /g, '')

const keys = new Map()

/** The key of an item, staple or remembered line, worked out once for each name. */
export function keyOf ({ name }) {
  if (!keys.has(name)) keys.set(name, nameKey(name))
  return keys.get(name)
}
