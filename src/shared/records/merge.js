// The one merge that phones and the server run, so that they all end with the same record.
import { COLLECTIONS } from './collections.js'
import { NEVER, buildRecord, isSameCopy, later, readVersions, versionOf, versionOfField } from './versions.js'

export const recordKey = ({ collection, id }) => `${collection}/${id}`

export const isLive = record => Boolean(record) && !record.deleted

export const isFinalTombstone = record => Boolean(record?.deleted && COLLECTIONS[record.collection]?.deleteIsFinal)

/** Map(field → all the fields that move with it). Groups that share a field are one group. */
function joinGroups (groups) {
  const groupByField = new Map()
  for (const group of groups) {
    const joined = [...new Set(group.flatMap(name => groupByField.get(name) ?? name))]
    for (const name of joined) groupByField.set(name, joined)
  }
  return groupByField
}

// Fields tied by a `when` rule move as one too, or two valid records could merge into an invalid one.
const tiedFields = schema => Object.entries(schema.fields).map(([name, { deps }]) => [name, ...deps])

const GROUPS = new Map(Object.entries(COLLECTIONS).map(([name, { schema, together = [] }]) =>
  [name, joinGroups([...together, ...tiedFields(schema)])]))

/** The fields that move as one with `name`, itself among them. */
const fieldsMovingWith = (collection, name) => GROUPS.get(collection)?.get(name) ?? [name]

function winnerAsAWhole (current, incoming) {
  if (isFinalTombstone(current) !== isFinalTombstone(incoming)) return isFinalTombstone(current) ? current : incoming
  return versionOf(incoming) > versionOf(current) ? incoming : current
}

function mergeFields (current, incoming) {
  const { collection } = current
  const [ours, theirs] = [current, incoming].map(record => ({ ...readVersions(record), data: record.data }))

  function sourceOf (name) {
    const group = fieldsMovingWith(collection, name)
    const lastWriteIn = side => group.map(member => versionOfField(side, member)).reduce(later)
    return lastWriteIn(theirs) > lastWriteIn(ours) ? theirs : ours
  }

  const fields = new Map()
  const values = []
  for (const name of new Set([...ours.fields.keys(), ...theirs.fields.keys()])) {
    const source = sourceOf(name)
    fields.set(name, versionOfField(source, name))
    if (Object.hasOwn(source.data, name)) values.push([name, source.data[name]])
  }
  const text = COLLECTIONS[collection]?.keepsBoth
  const textEdits = text ? sourceOf(text).textEdits : ours.textEdits ?? theirs.textEdits
  return buildRecord(current, Object.fromEntries(values), { fields, unset: later(ours.unset, theirs.unset), textEdits })
}

/**
 * The record that holds the latest write to each field. It is `current` itself when `incoming` adds nothing,
 * and otherwise `incoming` itself when `current`, which may be missing, adds nothing.
 */
export function mergeRecords (current, incoming) {
  if (!current) return incoming
  const hasFieldsToMerge = isLive(current) && isLive(incoming) && Boolean(current.versions || incoming.versions)
  if (!hasFieldsToMerge) return winnerAsAWhole(current, incoming)

  const merged = mergeFields(current, incoming)
  // Two new records with no fields at all have no write but their own.
  if (!merged.writeId) return winnerAsAWhole(current, incoming)
  return [current, incoming].find(record => isSameCopy(record, merged)) ?? merged
}

/** What `record` sets, less whatever would delete `other`, clear a field of it or replace a list. Undefined if nothing. */
export function withoutWiping (record, other) {
  const replacesList = name => fieldsMovingWith(record.collection, name).some(member => Array.isArray(other.data[member]))
  const kept = Object.entries(record.data).filter(([name]) => !replacesList(name))
  if (kept.length === 0) return undefined
  const { fields } = readVersions(record)
  const keptVersions = new Map(kept.map(([name]) => [name, fields.get(name)]))
  return buildRecord(record, Object.fromEntries(kept), { fields: keptVersions, unset: NEVER })
}
