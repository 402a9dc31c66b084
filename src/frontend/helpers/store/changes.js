// Turns the changes of one action into stamped, checked entries. Nothing here alters the store.
import { copyOfText } from '../../../shared/records/bothTexts.js'
import { COLLECTIONS } from '../../../shared/records/collections.js'
import { changedFields, stampChanges } from '../../../shared/records/edit.js'
import { isFinalTombstone, isLive, recordKey } from '../../../shared/records/merge.js'
import { isAutomatic, nextStamp } from '../../../shared/records/stamps.js'
import { checkRecord } from '../../../shared/records/validate.js'
import { say } from '../../../shared/words.js'
import { childrenOf, isOrphan } from './family.js'
import { asUnsent } from './rows.js'

/**
 * @typedef {object} Change
 * @property {string} collection
 * @property {string} id
 * @property {object} [data] The fields to set. One set to undefined is removed, and one left out stays.
 * @property {boolean} [deleted]
 * @property {boolean} [automatic] The app's own doing, which loses to anything that the borrower did on any phone.
 * @property {string} [typedOver] The text that an open editor started from. A newer stored one is kept as a copy.
 */

const ALREADY_DELETED = /* i18n */ {
  id: 'records.alreadyDeleted',
  message: 'This was deleted, perhaps on another phone, so it cannot be changed.'
}
const NEEDS_UPDATE = /* i18n */ {
  id: 'records.needsUpdate',
  message: 'Update Ahon to change this. A newer version saved it.'
}

// Through JSON, so that memory holds exactly what storage and the server will: no undefined, no shared objects.
function mergeData (previous, { id, updatedAt, ...fields }) {
  return JSON.parse(JSON.stringify({ ...previous?.data, ...fields }))
}

function overwritesUnseenText (previous, { data }, typedOver) {
  if (typedOver === undefined || !isLive(previous)) return false
  const field = COLLECTIONS[previous.collection].keepsBoth
  return previous.data[field] !== typedOver && previous.data[field] !== data[field]
}

/** The entries that `changes` make, one for each record that they alter. It throws if any of them cannot be saved. */
export function planChanges ({ memory, now, newId, editorId, awaitsFirstPull }, changes) {
  const planned = new Map()
  const find = target => planned.get(recordKey(target)) ?? memory.find(target)
  const add = record => planned.set(recordKey(record), asUnsent(record))
  const isBlind = (collection, previous) =>
    COLLECTIONS[collection].phonesShareIds && awaitsFirstPull() && (!previous || previous.blind)

  function plan ({ collection, id, data = {}, deleted = false, automatic = false, typedOver }) {
    const previous = find({ collection, id })
    if (automatic && previous && (previous.setAside || !isAutomatic(previous))) return
    if (deleted && isFinalTombstone(previous)) return
    if (isFinalTombstone(previous)) throw new Error(say(ALREADY_DELETED))
    if (previous?.setAside) throw new Error(say(NEEDS_UPDATE))

    const { record, problem } = checkRecord({
      collection,
      id,
      updatedAt: nextStamp(previous, automatic, now()),
      writeId: newId(),
      deleted,
      data: deleted ? {} : mergeData(previous, data)
    })
    if (problem) throw new Error(say(problem))
    if (isOrphan(find, record)) throw new Error(say(ALREADY_DELETED))
    if (!deleted && isLive(previous) && changedFields(previous.data, record.data).length === 0) return

    if (overwritesUnseenText(previous, record, typedOver) && !find(copyOfText(previous))) add(copyOfText(previous))
    const stamped = stampChanges(previous, record, editorId)
    add(isBlind(collection, previous) ? { ...stamped, blind: true } : stamped)
    if (deleted && !automatic) childrenOf(memory, record).forEach(child => plan({ ...child, deleted: true }))
  }

  changes.forEach(plan)
  return [...planned.values()]
}
