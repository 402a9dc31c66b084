import { remembered } from '../cached.js'
import { nameKey } from '../text.js'

const keys = new Map()

/** The key of an item, staple or remembered line, worked out once for each name. */
export const keyOf = ({ name }) => remembered(keys, name, nameKey)
