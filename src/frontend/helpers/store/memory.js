import { groupBy } from '../../../shared/groups.js'
import { recordKey } from '../../../shared/records/merge.js'
import { isSameCopy } from '../../../shared/records/versions.js'
import { createEntityTable } from './entityTable.js'

function toEntity (entry) {
  if (entry.deleted || entry.setAside) return undefined
  // Object.assign, because a spread followed by more keys is slower in V8, and opening makes one for every record.
  const entity = Object.assign({}, entry.data)
  entity.id = entry.id
  entity.updatedAt = entry.updatedAt
  return entity
}

function keepIf (map, entry, belongs) {
  if (belongs) map.set(recordKey(entry), entry)
  else if (map.size > 0) map.delete(recordKey(entry))
}

/** Every entry of an account, tombstones too, and the entities that screens read. */
export function createMemory () {
  const collections = new Map()
  const unsent = new Map()
  const parked = new Map()
  const setAside = new Map()

  /** A collection's `entries` by id, and the `table` of its entities. */
  function heldIn (collection) {
    return collections.get(collection) ??
      collections.set(collection, { entries: new Map(), table: createEntityTable() }).get(collection)
  }

  function put (changedEntries) {
    groupBy(changedEntries, entry => entry.collection).forEach((members, collection) => {
      const { entries, table } = heldIn(collection)
      const changed = new Map()
      for (const entry of members) {
        if (!isSameCopy(entries.get(entry.id), entry)) changed.set(entry.id, toEntity(entry))
        entries.set(entry.id, entry)
      }
      table.update(changed)
    })
    for (const entry of changedEntries) {
      keepIf(unsent, entry, entry.unsent)
      keepIf(parked, entry, entry.parked)
      keepIf(setAside, entry, entry.setAside)
    }
  }

  /** `put` for an empty memory, which has nothing to compare with and nobody to tell. It returns the repeats, untouched. */
  function fill (storedEntries) {
    const repeats = []
    storedEntries.forEach(entry => {
      const { entries, table } = heldIn(entry.collection)
      if (entries.has(entry.id)) return repeats.push(entry)
      entries.set(entry.id, entry)
      if (entry.unsent) unsent.set(recordKey(entry), entry)
      if (entry.parked) parked.set(recordKey(entry), entry)
      if (entry.setAside) setAside.set(recordKey(entry), entry)
      const entity = toEntity(entry)
      if (entity) table.add(entity)
    })
    return repeats
  }

  function forget (gone) {
    for (const map of [unsent, parked, setAside]) gone.forEach(entry => map.delete(recordKey(entry)))
    groupBy(gone, entry => entry.collection).forEach((members, collection) => {
      const { entries, table } = heldIn(collection)
      members.forEach(({ id }) => entries.delete(id))
      table.update(new Map(members.map(({ id }) => [id, undefined])))
    })
  }

  return {
    unsent,
    parked,
    setAside,
    put,
    fill,
    forget,
    table: collection => heldIn(collection).table,
    find: ({ collection, id }) => collections.get(collection)?.entries.get(id),
    allEntries: () => [...collections.values()].flatMap(({ entries }) => [...entries.values()]),
    isEmpty: () => [...collections.values()].every(({ entries }) => entries.size === 0)
  }
}
