// The one check of a record, run by the phone on what it writes and by the server on what it is sent.
import { COLLECTIONS } from './collections.js'
import { findProblems } from './fields.js'
import { quickCheckOf } from './quickCheck.js'

export const MAX_RECORDS_A_PUSH = 500

// At three bytes a character, the largest record still fits in one request and in one row of a phone's storage.
const MAX_DATA_CHARACTERS = 200_000
const MAX_DATA_DEPTH = 8
const ISO_INSTANT = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(?:\.\d+)?(?:Z|[+-]\d\d:\d\d)$/
const LAST_INSTANT_MS = Date.UTC(9999, 0)
// No control character or half of a pair, which a database would refuse or alter in a key.
const IDENTIFIER = /^[^\p{Cc}\p{Cs}]{1,200}$/u

const QUICK_CHECKS = new Map(Object.entries(COLLECTIONS).map(([name, { schema }]) => [name, quickCheckOf(schema)]))

const isObject = value => typeof value === 'object' && value !== null && !Array.isArray(value)
const isIdentifier = value => typeof value === 'string' && IDENTIFIER.test(value)

const nestsDeeperThan = (depth, value) => typeof value === 'object' && value !== null &&
  (depth === 0 || Object.values(value).some(member => nestsDeeperThan(depth - 1, member)))

function readStamp (text) {
  const time = typeof text === 'string' && ISO_INSTANT.test(text) ? Date.parse(text) : NaN
  return time >= 0 && time < LAST_INSTANT_MS ? new Date(time).toISOString() : null
}

/** Other programs write null for a field that they leave out. */
function withoutNullFields (collection, data) {
  if (!isObject(data) || !Object.values(data).includes(null)) return data
  const { fields } = COLLECTIONS[collection].schema
  return Object.fromEntries(Object.entries(data).filter(([name, value]) => value !== null || !Object.hasOwn(fields, name)))
}

function findDataProblem (collection, data) {
  if (!isObject(data)) return 'The record has no data.'
  if (nestsDeeperThan(MAX_DATA_DEPTH, data)) return 'The record is nested too deeply.'
  if (JSON.stringify(data).length > MAX_DATA_CHARACTERS) return 'The record is too large.'
  if (QUICK_CHECKS.get(collection)(data)) return null
  const problems = findProblems(COLLECTIONS[collection].schema, data)
  return problems && Object.entries(problems).map(([field, message]) => (field ? `${field}: ${message}` : message)).join(' ')
}

/** Reads anything as `{ record }`, with only its six fields and its stamp in one spelling, or says why not as `{ problem }`. */
export function checkRecord (candidate) {
  if (!isObject(candidate)) return { problem: 'This is not a record.' }
  const { collection, id, writeId, deleted = false } = candidate
  const updatedAt = readStamp(candidate.updatedAt)
  if (typeof collection !== 'string' || !Object.hasOwn(COLLECTIONS, collection)) return { problem: 'This kind of record is not known.' }
  if (!isIdentifier(id)) return { problem: 'The record needs an id of 1 to 200 characters.' }
  if (!isIdentifier(writeId)) return { problem: 'The record needs a writeId of 1 to 200 characters.' }
  if (!updatedAt) return { problem: 'updatedAt must be a date and time in ISO form.' }
  if (typeof deleted !== 'boolean') return { problem: 'deleted must be true or false.' }
  const data = deleted ? {} : withoutNullFields(collection, candidate.data)
  const problem = deleted ? null : findDataProblem(collection, data)
  return problem ? { problem } : { record: { collection, id, updatedAt, writeId, deleted, data } }
}
