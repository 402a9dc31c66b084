// A long text that two phones changed at once is not merged: the later one stays, and the other becomes a copy.
// To tell that from one edit following another, a text counts the edits of each phone that went into it.
import { COLLECTIONS } from './collections.js'
import { isLive } from './merge.js'
import { buildRecord, readVersions, versionOfField, writeOf } from './versions.js'

export const MOST_TEXT_EDITORS = 50
const LONGEST_ID = 200

const textFieldOf = ({ collection }) => COLLECTIONS[collection]?.keepsBoth
const textVersionOf = record => versionOfField(readVersions(record), textFieldOf(record))

// A text that was never edited counts as one edit, by the write that made it.
const editsIn = record => record.versions?.textEdits ?? { [writeOf(textVersionOf(record)).writeId]: 1 }

/** The `textEdits` of `record` once `editorId` has changed its text. */
export function countTextEdit (record, editorId) {
  const { [editorId]: count = 0, ...others } = editsIn(record)
  return Object.fromEntries([...Object.entries(others), [editorId, count + 1]].slice(-MOST_TEXT_EDITORS))
}

function followsFrom (record, earlier) {
  const [edits, earlierEdits] = [editsIn(record), editsIn(earlier)]
  const includesAll = (whole, part) => Object.entries(part).every(([editorId, count]) => whole[editorId] >= count)
  return includesAll(edits, earlierEdits) && !includesAll(earlierEdits, edits)
}

/** A record of its own for the text of `record`. Whoever makes it gives it the same id, so it is made once. */
export function copyOfText (record) {
  const textVersion = textVersionOf(record)
  const id = Array.from(`${record.id}~${writeOf(textVersion).writeId}`).slice(-LONGEST_ID).join('')
  // Its fields keep their versions, so copies made from different titles merge like any two.
  const versions = readVersions(record)
  versions.fields.set('copyOf', textVersion)
  return buildRecord({ ...record, id }, { ...record.data, copyOf: record.id }, versions)
}

/** The copy that saves the text which merging these two would lose, if there is one. */
export function copyOfLosingText (current, incoming) {
  const field = textFieldOf(incoming)
  if (!field || !isLive(current) || !isLive(incoming) || current.data[field] === incoming.data[field]) return undefined
  const [winner, loser] = textVersionOf(incoming) > textVersionOf(current) ? [incoming, current] : [current, incoming]
  // A whole record says nothing of what it was made from, and is meant to replace.
  if (!winner.versions?.textEdits || followsFrom(winner, loser)) return undefined
  return copyOfText(loser)
}
