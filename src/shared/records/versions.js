// Which write each field of a record comes from.

/**
 * @typedef {string} Version One write, as "updatedAt writeId". The later write is the greater text.
 *
 * @typedef {object} SyncedRecord
 * @property {string} collection
 * @property {string} id
 * @property {string} updatedAt With `writeId`, the latest write to any of its fields.
 * @property {string} writeId
 * @property {boolean} deleted
 * @property {object} data
 * @property {Versions} [versions] Without it the record is whole: its one write set or cleared every field.
 *
 * @typedef {object} Versions `{}` is a new record, which says nothing of the fields that it lacks.
 * @property {Object<string, Version>} [fields] The fields, present or cleared, that the next two do not describe.
 * @property {Version} [set] Every other field that is in `data`. It defaults to the record's own write.
 * @property {Version} [unset] Every other field that is not. It defaults to never.
 * @property {Object<string, number>} [textEdits] See bothTexts.js.
 *
 * @typedef {{ fields: Map<string, Version>, unset: Version, textEdits?: object }} FieldVersions Versions, spelt out.
 */

export const NEVER = ''
const STAMP_LENGTH = '1970-01-01T00:00:00.000Z'.length

export const versionOf = ({ updatedAt, writeId }) => `${updatedAt} ${writeId}`
export const writeOf = version => ({ updatedAt: version.slice(0, STAMP_LENGTH), writeId: version.slice(STAMP_LENGTH + 1) })
export const later = (left, right) => (right > left ? right : left)
const earlier = (left, right) => (right < left ? right : left)

/** @returns {FieldVersions} */
export function readVersions (record) {
  const own = versionOf(record)
  const { set = own, unset = NEVER, fields: listed = {}, textEdits } = record.versions ?? { unset: own }
  const fields = new Map(Object.keys(record.data).map(name => [name, set]))
  for (const [name, version] of Object.entries(listed)) fields.set(name, version)
  return { fields, unset, textEdits }
}

export const versionOfField = ({ fields, unset }, name) => fields.get(name) ?? unset
export const latestVersion = ({ fields, unset }) => [...fields.values()].reduce(later, unset)

/** The live record that holds `data` at `fieldVersions`. Equal versions are always spelt alike, and briefly. */
export function buildRecord ({ collection, id }, data, fieldVersions) {
  const { unset, textEdits } = fieldVersions
  const latest = latestVersion(fieldVersions)
  const record = { collection, id, ...writeOf(latest), deleted: false, data }
  if (unset === latest) return record

  const versionFor = name => later(versionOfField(fieldVersions, name), unset)
  const set = Object.keys(data).map(versionFor).reduce(earlier, latest)
  const listed = [...fieldVersions.fields.keys()].sort()
    .filter(name => versionFor(name) !== (Object.hasOwn(data, name) ? set : unset))
    .map(name => [name, versionFor(name)])
  if (listed.length === 0 && unset === NEVER && !textEdits) return { ...record, versions: {} }

  const versions = { set }
  if (unset !== NEVER) versions.unset = unset
  if (listed.length > 0) versions.fields = Object.fromEntries(listed)
  if (textEdits) versions.textEdits = textEdits
  return { ...record, versions }
}

/** The same record with `replace(version)` in place of each of its versions. */
export function withVersionsReplaced (record, replace) {
  if (!record.versions || isNew(record)) return { ...record, ...writeOf(replace(versionOf(record))) }
  const { fields, unset, textEdits } = readVersions(record)
  const replaced = new Map([...fields].map(([name, version]) => [name, replace(version)]))
  return buildRecord(record, record.data, { fields: replaced, unset: unset && replace(unset), textEdits })
}

/** The writes that a record is made of, oldest first. */
export function versionsIn (record) {
  if (!record.versions || isNew(record)) return [versionOf(record)]
  const { fields, unset } = readVersions(record)
  return [...new Set([unset, ...fields.values()])].filter(Boolean).sort()
}

export const isNew = ({ versions }) => Object.keys(versions).length === 0

/** Whether two copies of a record are made of the same writes. `left` may be missing. */
export const isSameCopy = (left, right) => left?.writeId === right.writeId && left.updatedAt === right.updatedAt &&
  (left.versions === right.versions || JSON.stringify(left.versions) === JSON.stringify(right.versions))
