const isSame = (left, right) => JSON.stringify(left) === JSON.stringify(right)

/** The fields of `after` that differ from `before`. One that was cleared is there as undefined. */
export function changedFields (before, after) {
  const names = Object.keys({ ...before, ...after }).filter(name => !isSame(before?.[name], after?.[name]))
  return Object.fromEntries(names.map(name => [name, after?.[name]]))
}
