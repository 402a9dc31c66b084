import { addToGroup, groupBy } from '../../../shared/groups.js'

/** A copy of `groups` in which only the groups that `swaps` leave or join are new arrays. */
function regroup (groups, field, swaps) {
  const successors = new Map()
  const arrivals = new Map()
  const touched = new Set()
  for (const { before, after } of swaps) {
    const staysInPlace = before && after && before[field] === after[field]
    if (before) successors.set(before, staysInPlace ? after : null)
    if (after && !staysInPlace) addToGroup(arrivals, after[field], after)
    if (before) touched.add(before[field])
    if (after) touched.add(after[field])
  }

  const next = new Map(groups)
  for (const value of touched) {
    const members = (groups.get(value) ?? [])
      .map(entity => (successors.has(entity) ? successors.get(entity) : entity))
      .filter(Boolean)
      .concat(arrivals.get(value) ?? [])
    if (members.length > 0) next.set(value, members)
    else next.delete(value)
  }
  return next
}

/** The live entities of one collection. Its list and groups keep their identity until a member changes. */
export function createEntityTable () {
  const entities = new Map()
  const groupsByField = new Map()
  let list = null

  return {
    get: id => entities.get(id),
    list: () => (list ??= Array.from(entities.values())),

    groups (field) {
      if (!groupsByField.has(field)) groupsByField.set(field, groupBy(entities.values(), entity => entity[field]))
      return groupsByField.get(field)
    },

    /** Only before anything has been read. */
    add: entity => entities.set(entity.id, entity),

    /** Takes a Map of id → entity, or → undefined to remove one. */
    update (changed) {
      const swaps = []
      changed.forEach((after, id) => {
        const before = entities.get(id)
        if (after) entities.set(id, after)
        else entities.delete(id)
        if (before !== after) swaps.push({ before, after })
      })
      if (swaps.length === 0) return
      list = null
      groupsByField.forEach((groups, field) => groupsByField.set(field, regroup(groups, field, swaps)))
    }
  }
}
