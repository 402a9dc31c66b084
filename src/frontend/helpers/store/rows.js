// What the phone keeps for an account, as one JSON text a key: entries, and values that are never synced.
import { COLLECTIONS } from '../../../shared/records/collections.js'
import { recordKey } from '../../../shared/records/merge.js'
import { isUnderstood } from '../../../shared/records/validate.js'

/**
 * @typedef {import('../../../shared/records/versions.js').SyncedRecord & Marks} Entry
 *
 * @typedef {object} Marks
 * @property {true} [unsent] The server does not have all of it yet.
 * @property {true} [resent] It is unsent only in case the server lost it, and holds no change made here.
 * @property {number} [heldUntil] It can still be undone, so it is not sent before this time on the phone's clock.
 * @property {true} [blind] It was made before the first pull, under an id that the account may already have.
 * @property {string} [parked] Why the server refused it.
 * @property {true} [setAside] This version cannot understand it, so no screen or figure sees it.
 *
 * @typedef {{ name: string, value: any }} ValueRow
 */

const isText = value => typeof value === 'string'

/**
 * Running every schema on opening would take seconds, so stored data is held only to its required types and choices.
 * Plain loops, because they run for every record on an engine that does not inline callbacks.
 */
function glanceAt ({ fields }) {
  const described = Object.entries(fields).map(([name, field]) => ({ name, ...field }))
  const required = described
    .filter(({ optional, type }) => optional === false && type !== 'mixed')
    .map(({ name, type }) => ({ name, type: type === 'array' ? 'object' : type }))
  const choices = described.filter(({ oneOf }) => oneOf?.length > 0).map(({ name, oneOf }) => ({ name, known: new Set(oneOf) }))
  const nested = described.filter(field => field.fields).map(field => ({ name: field.name, glance: glanceAt(field) }))

  return {
    hasRequiredFields (data) {
      for (let index = 0; index < required.length; index++) {
        const type = typeof data[required[index].name]
        if (type !== required[index].type) return false
      }
      return true
    },

    hasKnownChoices (data) {
      for (let index = 0; index < choices.length; index++) {
        const value = data[choices[index].name]
        if (value !== undefined && !choices[index].known.has(value)) return false
      }
      return nested.length === 0 || nested.every(({ name, glance }) => !data[name] || glance.hasKnownChoices(data[name]))
    }
  }
}

const GLANCES = new Map(Object.entries(COLLECTIONS).map(([collection, { schema }]) => [collection, glanceAt(schema.describe())]))

const isEntry = ({ collection, id, updatedAt, writeId, deleted, data }) =>
  isText(collection) && isText(id) && isText(updatedAt) && isText(writeId) && typeof deleted === 'boolean' && Boolean(data)

/** The entry, marked `setAside` exactly if this version cannot understand it. */
export function setAsideIfForeign (entry) {
  if (!isUnderstood(entry)) return { ...entry, setAside: true }
  if (!entry.setAside) return entry
  const { setAside, ...understood } = entry
  return understood
}

function readEntry (entry) {
  if (entry.deleted) return entry
  const glance = GLANCES.get(entry.collection)
  if (entry.setAside || !glance || entry.data.minFormat) return setAsideIfForeign(entry)
  if (!glance.hasRequiredFields(entry.data)) return null
  return glance.hasKnownChoices(entry.data) ? entry : setAsideIfForeign(entry)
}

export const isValueRow = row => isText(row.name)
export const rowKey = row => (isValueRow(row) ? `value:${row.name}` : recordKey(row))

/** The `{ collection, id }` that an entry's key names. An id may hold slashes of its own. */
export function targetOfKey (key) {
  const [collection, ...idParts] = key.split('/')
  return { collection, id: idParts.join('/') }
}

/** The row in a stored text, or null when the text is damaged. */
export function readRow (text) {
  try {
    const row = JSON.parse(text)
    if (isValueRow(row)) return row
    return isEntry(row) ? readEntry(row) : null
  } catch {
    return null
  }
}

export const withoutMarks = ({ unsent, resent, heldUntil, blind, parked, setAside, ...record }) => record
export const isMarked = entry => Boolean(entry.unsent || entry.parked)
export const asUnsent = ({ parked, ...entry }) => ({ ...entry, unsent: true })
export const asResent = entry => asUnsent(isMarked(entry) ? entry : { ...entry, resent: true })
