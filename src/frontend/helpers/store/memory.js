import { groupBy } from '../../../shared/groups.js'
import { recordKey } from '../../../shared/records/merge.js'
import { isSameCopy } from '../../../shared/records/versions.js'
import { createEntityTable } from './entityTable.js'

// Object.assign, because a spread followed by more keys is slower in V8, and opening makes one for every record.
const toEntity = ({ id, updatedAt, deleted, setAside, data }) =>
  (deleted || setAside ? undefined : Object.assign({}, data, { id, updatedAt }))

function keepIf (map, key, entry, belongs) {
  if (belongs) map.set(key, entry)
  else map.delete(key)
}

/** Every entry of an account, tombstones too, and the entities that screens read. */
export function createMemory () {
  const entries = new Map()
  const unsent = new Map()
  const parked = new Map()
  const setAside = new Map()
  const tables = new Map()

  function table (collection) {
    return tables.get(collection) ?? tables.set(collection, createEntityTable()).get(collection)
  }

  function put (changedEntries) {
    const changedByCollection = new Map()
    for (const entry of changedEntries) {
      const key = recordKey(entry)
      if (!isSameCopy(entries.get(key), entry)) {
        if (!changedByCollection.has(entry.collection)) changedByCollection.set(entry.collection, new Map())
        changedByCollection.get(entry.collection).set(entry.id, toEntity(entry))
      }
      entries.set(key, entry)
      keepIf(unsent, key, entry, entry.unsent)
      keepIf(parked, key, entry, entry.parked)
      keepIf(setAside, key, entry, entry.setAside)
    }
    changedByCollection.forEach((changed, collection) => table(collection).update(changed))
  }

  /** `put` for an empty memory, which has nothing to compare with and nobody to tell. It returns the repeats, untouched. */
  function fill (storedEntries) {
    const repeats = []
    for (const entry of storedEntries) {
      const key = recordKey(entry)
      if (entries.has(key)) {
        repeats.push(entry)
        continue
      }
      entries.set(key, entry)
      if (entry.unsent) unsent.set(key, entry)
      if (entry.parked) parked.set(key, entry)
      if (entry.setAside) setAside.set(key, entry)
      const entity = toEntity(entry)
      if (entity) table(entry.collection).add(entity)
    }
    return repeats
  }

  function forget (gone) {
    for (const map of [entries, unsent, parked, setAside]) gone.forEach(entry => map.delete(recordKey(entry)))
    groupBy(gone, entry => entry.collection)
      .forEach((members, collection) => table(collection).update(new Map(members.map(({ id }) => [id, undefined]))))
  }

  return { entries, unsent, parked, setAside, table, put, fill, forget, find: target => entries.get(recordKey(target)) }
}
