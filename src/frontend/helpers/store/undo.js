import { COLLECTIONS } from '../../../shared/records/collections.js'
import { changedFields } from '../../../shared/records/edit.js'
import { isFinalTombstone, isLive } from '../../../shared/records/merge.js'
import { isAutomatic } from '../../../shared/records/stamps.js'
import { childCollectionsOf, isOrphan, recordsPointingAt } from './family.js'
import { asUnsent } from './rows.js'

const parentIdOf = ({ collection, data }) => data[COLLECTIONS[collection].parent?.field]
const isDeletion = ({ before, after }) => isLive(before) && after.deleted

/**
 * `{ restored, rest }`. If none of a commit's deletions has left this phone, the entries that they replaced are put
 * back as they were, and nobody ever hears of them. `rest` are the steps that only a new commit can reverse.
 */
export function takeBackDeletions ({ memory, wasOffered }, steps) {
  const deletions = steps.filter(isDeletion)
  const standing = deletions.filter(({ after }) => memory.find(after)?.writeId === after.writeId)
  const hasLeft = deletions.some(({ after }) => wasOffered(after)) || standing.some(({ after }) => !memory.find(after).unsent)
  if (hasLeft) return { restored: [], rest: steps }
  // Sending them again fetches what other phones changed in them meanwhile.
  return { restored: standing.map(({ before }) => asUnsent(before)), rest: steps.filter(step => !isDeletion(step)) }
}

/**
 * Old id → new id, for each finally-deleted record and all its children: under an old id, a child could still be
 * deleted by whoever hears of its parent's deletion first. Parents come before their children in `steps`.
 */
function chooseNewIds (steps, newId) {
  const newIds = new Map()
  for (const { before, after } of steps) {
    if (!isDeletion({ before, after })) continue
    const parentId = parentIdOf(before)
    if (newIds.has(parentId) && before.id.includes(parentId)) newIds.set(before.id, before.id.replace(parentId, newIds.get(parentId)))
    else if (newIds.has(parentId) || isFinalTombstone(after)) newIds.set(before.id, newId())
  }
  return newIds
}

const repointed = (data, newIds) => Object.fromEntries(Object.entries(data).map(([field, value]) =>
  [field, /Id$/.test(field) && newIds.has(value) ? newIds.get(value) : value]))

/** Records that name a restored parent without being its children, as a letter names its debt, follow it to its new id. */
function repointBystanders (memory, { collection, id }, restoredId) {
  const fields = new Set(childCollectionsOf(collection).map(({ field }) => field))
  return [...fields].flatMap(field => Object.keys(COLLECTIONS)
    .flatMap(other => recordsPointingAt(memory, id, { collection: other, field }))
    .map(bystander => ({ ...bystander, data: { [field]: restoredId } })))
}

/** The change that reverses making `record`. Deleting one that other phones make too would take their fields with it. */
function takingAway (record) {
  const { collection, id, data } = record
  const { emptiedByUndo, schema } = COLLECTIONS[collection]
  const automatic = isAutomatic(record)
  if (!emptiedByUndo || automatic) return { collection, id, deleted: true, automatic }
  const { fields } = schema.describe()
  const optional = Object.keys(data).filter(name => fields[name]?.optional)
  return { collection, id, data: Object.fromEntries(optional.map(name => [name, undefined])) }
}

/** The changes that reverse a commit, given each of its entries as `{ before, after }`. */
export function planUndo ({ memory, newId }, steps) {
  const newIds = chooseNewIds(steps, newId)

  return steps.flatMap(({ before, after }) => {
    const { collection, id } = after
    const automatic = isAutomatic(after)
    if (!isLive(before)) return isLive(memory.find(after)) ? [takingAway(after)] : []

    const data = repointed(before.data, newIds)
    if (isOrphan(memory.find, { ...before, data })) return []
    if (newIds.has(id)) return [{ collection, id: newIds.get(id), data }, ...repointBystanders(memory, before, newIds.get(id))]

    const present = memory.find(after)
    if (isFinalTombstone(present)) return []
    // What another phone has changed since stays changed.
    const fields = changedFields(isLive(present) ? after.data : {}, data)
    return [{ collection, id, data: Object.fromEntries(fields.map(field => [field, data[field]])), automatic }]
  })
}
