/** What `known`, a Map or WeakMap, holds under `key`. The first time, that is `compute(key)`. */
export function remembered (known, key, compute) {
  if (known.has(key)) return known.get(key)
  const value = compute(key)
  known.set(key, value)
  return value
}

/** Works `compute(subject)` out once for each subject. Records and their lists are never changed in place, so that is safe. */
export function cached (compute) {
  const results = new WeakMap()
  return subject => remembered(results, subject, compute)
}

/** Like `cached`, for `compute(subject, detail)`. `keyOf(detail)` says which details are the same. */
export function cachedByDetail (compute, keyOf = detail => detail) {
  const resultsOf = cached(() => new Map())
  return (subject, detail) => remembered(resultsOf(subject), keyOf(detail), () => compute(subject, detail))
}
