import { COLLECTIONS } from '../../../shared/records/collections.js'
import { LARGE_RECORD_BYTES, byteLength } from '../../../shared/records/limits.js'

const hasParent = ({ collection }) => Boolean(COLLECTIONS[collection]?.parent)

const sizes = new WeakMap()

function sizeOf (entry) {
  if (!sizes.has(entry)) sizes.set(entry, byteLength(JSON.stringify(entry)))
  return sizes.get(entry)
}

function * inSendingOrder (entries) {
  const large = []
  for (const entry of [...entries.filter(entry => !hasParent(entry)), ...entries.filter(hasParent)]) {
    if (sizeOf(entry) > LARGE_RECORD_BYTES) large.push(entry)
    else yield entry
  }
  yield * large
}

/**
 * `{ entries, bytes, isLarge }`: what to send next of `waiting`. Small records go first, parents before their
 * children, and never in one page with large ones, so that a payment does not wait behind letters.
 */
export function nextPage (waiting, { mostBytes, mostRecords }) {
  const page = { entries: [], bytes: 0, isLarge: false }
  for (const entry of inSendingOrder(waiting)) {
    const size = sizeOf(entry)
    const isLarge = size > LARGE_RECORD_BYTES
    const fits = page.bytes + size <= mostBytes && page.entries.length < mostRecords && isLarge === page.isLarge
    if (!fits && page.entries.length > 0) break
    page.entries.push(entry)
    page.bytes += size
    page.isLarge = isLarge
  }
  return page
}
