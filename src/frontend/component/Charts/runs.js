/** The unbroken stretches of a series as `{ start, end, dashed }`. A missing value ends one, and so does `dashedFrom`. */
export function runsOf ({ values, dashedFrom = Infinity }) {
  const runs = []
  for (let start = 0; start < values.length - 1; start++) {
    if (values[start] == null || values[start + 1] == null) continue
    const dashed = start >= dashedFrom
    const last = runs[runs.length - 1]
    if (last?.end === start && last.dashed === dashed) last.end += 1
    else runs.push({ start, end: start + 1, dashed })
  }
  return runs
}
