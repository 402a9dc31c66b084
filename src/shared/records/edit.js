// Makes the record that one write on a phone leaves.
import { countTextEdit } from './bothTexts.js'
import { COLLECTIONS } from './collections.js'
import { ACCEPTED_STAMP, isAutomatic } from './stamps.js'
import { buildRecord, readVersions, versionOf } from './versions.js'

function isSameValue (left, right) {
  if (typeof left !== 'object' || typeof right !== 'object' || !left || !right) return left === right
  const names = Object.keys(left)
  return names.length === Object.keys(right).length && names.every(name => isSameValue(left[name], right[name]))
}

/** The fields whose values differ between two records' data. */
export const changedFields = (before, after) =>
  Object.keys({ ...before, ...after }).filter(name => !isSameValue(before[name], after[name]))

/**
 * `written` is a whole record, which is returned with only the fields that differ from `previous` stamped.
 * `editorId()` names this phone, and is asked only when a text that keeps both versions has changed.
 */
export function stampChanges (previous, written, editorId) {
  if (written.deleted) return written
  if (!previous) return { ...written, versions: {} }

  const versions = readVersions(previous)
  const changed = changedFields(previous.data, written.data)
  // Another phone's automatic guess must not replace values that the borrower has now seen.
  if (isAutomatic(previous) && !isAutomatic(written)) versions.unset = versionOf({ ...written, updatedAt: ACCEPTED_STAMP })
  if (changed.length === 0) return written

  for (const name of changed) versions.fields.set(name, versionOf(written))
  const changesText = !previous.deleted && changed.includes(COLLECTIONS[written.collection].keepsBoth)
  if (changesText) versions.textEdits = countTextEdit(previous, editorId())
  return buildRecord(written, written.data, versions)
}
