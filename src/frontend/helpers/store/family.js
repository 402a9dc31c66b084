// Which records go with which, from the `parent` and `deleteIsFinal` of each collection.
import { COLLECTIONS } from '../../../shared/records/collections.js'
import { isFinalTombstone } from '../../../shared/records/merge.js'

export const childCollectionsOf = parentCollection => Object.entries(COLLECTIONS)
  .filter(([, { parent }]) => parent?.collection === parentCollection)
  .map(([collection, { parent }]) => ({ collection, field: parent.field }))

/** The live records of `collection` whose `field` holds `id`, each as `{ collection, id }`. */
export const recordsPointingAt = (memory, id, { collection, field }) =>
  (memory.table(collection).groups(field).get(id) ?? []).map(entity => ({ collection, id: entity.id }))

export const childrenOf = (memory, { collection, id }) =>
  childCollectionsOf(collection).flatMap(link => recordsPointingAt(memory, id, link))

/** Whether a live record's parent is deleted for good. `find` gives the entry of a `{ collection, id }`. */
export function isOrphan (find, { collection, deleted, data }) {
  const parent = COLLECTIONS[collection]?.parent
  return Boolean(parent) && !deleted && isFinalTombstone(find({ collection: parent.collection, id: data[parent.field] }))
}
