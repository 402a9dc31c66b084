// The one check of a record, run by the phone on what it writes and by the server on what it is sent.
import { MOST_TEXT_EDITORS } from './bothTexts.js'
import { COLLECTIONS } from './collections.js'
import { listProblems } from './fields.js'
import { MAX_BYTES_A_RECORD, byteLength } from './limits.js'
import { RECORD_PROBLEMS, sayFieldProblems } from './problems.js'
import { quickCheckOf } from './quickCheck.js'
import { buildRecord, isNew, latestVersion, readVersions, versionOf, writeOf } from './versions.js'

/** Raised when a field changes meaning, or figures would be wrong without a new one. Such data has it as `minFormat`. */
export const RECORD_FORMAT = 1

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

function isVersion (version) {
  if (typeof version !== 'string') return false
  const { updatedAt, writeId } = writeOf(version)
  return isIdentifier(writeId) && version === versionOf({ updatedAt: readStamp(updatedAt), writeId })
}

/** Whether `versions` is as versions.js describes it. */
export function areVersions (versions) {
  if (!isObject(versions)) return false
  const { set, unset, fields = {}, textEdits = {} } = versions
  if (!isObject(fields) || !isObject(textEdits)) return false
  const counts = Object.values(textEdits)
  return [set, unset, ...Object.values(fields)].every(version => version === undefined || isVersion(version)) &&
    counts.length <= MOST_TEXT_EDITORS && counts.every(Number.isSafeInteger)
}

/** Other programs write null for a field that they leave out. */
function withoutNullFields (collection, data) {
  if (!isObject(data) || !Object.values(data).includes(null)) return data
  const { fields } = COLLECTIONS[collection].schema
  return Object.fromEntries(Object.entries(data).filter(([name, value]) => value !== null || !Object.hasOwn(fields, name)))
}

function refuseData (collection, data) {
  if (!isObject(data)) return { problem: RECORD_PROBLEMS.noData }
  if (nestsDeeperThan(MAX_DATA_DEPTH, data)) return { problem: RECORD_PROBLEMS.tooDeep }
  if (byteLength(JSON.stringify(data)) > MAX_BYTES_A_RECORD) return { problem: RECORD_PROBLEMS.tooLarge }
  if (QUICK_CHECKS.get(collection)(data)) return null
  const fieldProblems = listProblems(COLLECTIONS[collection].schema, data)
  return fieldProblems.length > 0 ? { problem: sayFieldProblems(fieldProblems), fieldProblems } : null
}

function checkVersions (whole, versions) {
  if (!areVersions(versions)) return { problem: RECORD_PROBLEMS.badVersions }
  if (isNew({ versions })) return { record: { ...whole, versions } }

  const fieldVersions = readVersions({ ...whole, versions })
  const latest = latestVersion(fieldVersions)
  if (latest > versionOf(whole)) return { problem: RECORD_PROBLEMS.fieldTooLate }
  // A program that knows nothing of versions has pulled the record, changed it and stamped it anew.
  if (latest < versionOf(whole)) return { record: whole }

  const record = buildRecord(whole, whole.data, fieldVersions)
  const bytes = byteLength(JSON.stringify([record.data, record.versions]))
  return bytes > MAX_BYTES_A_RECORD ? { problem: RECORD_PROBLEMS.tooLarge } : { record }
}

/**
 * Reads anything as `{ record }`, with only a record's own fields and in one spelling, or says why not as `{ problem }`.
 * Where fields of its data are at fault, `fieldProblems` lists each as `[field, Message]`.
 */
export function checkRecord (candidate) {
  if (!isObject(candidate)) return { problem: RECORD_PROBLEMS.notARecord }
  const { collection, id, writeId, deleted = false, versions } = candidate
  const updatedAt = readStamp(candidate.updatedAt)
  if (typeof collection !== 'string' || !Object.hasOwn(COLLECTIONS, collection)) return { problem: RECORD_PROBLEMS.unknownKind }
  if (!isIdentifier(id)) return { problem: RECORD_PROBLEMS.badId }
  if (!isIdentifier(writeId)) return { problem: RECORD_PROBLEMS.badWriteId }
  if (!updatedAt) return { problem: RECORD_PROBLEMS.badStamp }
  if (typeof deleted !== 'boolean') return { problem: RECORD_PROBLEMS.badDeleted }

  const data = deleted ? {} : withoutNullFields(collection, candidate.data)
  const refusal = deleted ? null : refuseData(collection, data)
  if (refusal) return refusal
  const whole = { collection, id, updatedAt, writeId, deleted, data }
  return deleted || versions == null ? { record: whole } : checkVersions(whole, versions)
}

/** Whether this version can show and count a record, which a newer one may have written. */
export const isUnderstood = ({ collection, deleted, data }) =>
  deleted || (!(data.minFormat > RECORD_FORMAT) && Boolean(QUICK_CHECKS.get(collection)?.(data)))
