/** Adds `member` to the list under `key` in a Map of lists. */
export function addToGroup (groups, key, member) {
  const group = groups.get(key)
  if (group) group.push(member)
  else groups.set(key, [member])
}

/** Map of key → its members, in their order. Hermes has no Map.groupBy. */
export function groupBy (members, keyOf) {
  const groups = new Map()
  for (const member of members) addToGroup(groups, keyOf(member), member)
  return groups
}
