// What the phone keeps for an account, as one JSON text a key. A row is either
// - an entry: a record, marked `unsent: true` until the server has it or `parked: message` if the server refused it, or
// - a value: `{ name, value }`, which is never synced.
import { COLLECTIONS } from '../../../shared/records/collections.js'
import { recordKey, supersedes } from '../../../shared/records/merge.js'

// Running every schema on opening would take seconds, so stored data is held only to the types of its required fields.
const REQUIRED_TYPES = new Map(Object.entries(COLLECTIONS).map(([collection, { schema }]) => [
  collection,
  Object.entries(schema.describe().fields)
    .filter(([, { optional }]) => optional === false)
    .map(([field, { type }]) => ({ field, type: type === 'array' ? 'object' : type }))
    .filter(({ type }) => type !== 'mixed')
]))

const typeOf = value => typeof value
const isText = value => typeof value === 'string'

function isEntry ({ collection, id, updatedAt, writeId, deleted, data }) {
  if (!isText(collection) || !isText(id) || !isText(updatedAt) || !isText(writeId) || typeof deleted !== 'boolean' || !data) return false
  return deleted || (REQUIRED_TYPES.get(collection) ?? []).every(({ field, type }) => typeOf(data[field]) === type)
}

export const isValueRow = row => isText(row.name)
export const rowKey = row => (isValueRow(row) ? `value:${row.name}` : recordKey(row))

/** The row in a stored text, or null when the text is damaged. */
export function readRow (text) {
  try {
    const row = JSON.parse(text)
    return isValueRow(row) || isEntry(row) ? row : null
  } catch {
    return null
  }
}

export const withoutMarks = ({ unsent, parked, ...record }) => record
export const isMarked = entry => Boolean(entry.unsent || entry.parked)

/** Whether `held` is a newer write by another tab, which the tab that wrote `entry` over `replacedWriteId` had not seen. */
export const isNewerFromAnotherTab = (held, entry, replacedWriteId) =>
  Boolean(held) && held.writeId !== replacedWriteId && held.writeId !== entry.writeId && supersedes(held, entry)
