/** Works `compute(subject)` out once for each subject. Records and their lists are never changed in place, so that is safe. */
export function cached (compute) {
  const results = new WeakMap()
  return subject => {
    if (!results.has(subject)) results.set(subject, compute(subject))
    return results.get(subject)
  }
}
