import { cached } from '../cached.js'

/**
 * A debt's entries as its history shows them: between two other entries, the daily estimates of one kind are one row,
 * `from` its first day to its `day`.
 */
export const historyOf = cached(({ entries }) => {
  const rows = []
  let runs = []

  function endRuns () {
    for (const run of runs) rows.push({ ...run, balance: rows.at(-1).balance + run.change })
    runs = []
  }

  for (const entry of entries) {
    if (!entry.isDaily) {
      endRuns()
      rows.push(entry.estimate === undefined ? entry : { ...entry, from: entry.day })
      continue
    }
    const run = runs.find(({ kind }) => kind === entry.kind)
    if (run && run.record === entry.record) {
      Object.assign(run, { day: entry.day, postedOn: entry.postedOn })
      for (const sum of ['amount', 'estimate', 'change']) run[sum] += entry[sum]
      continue
    }
    // A run that the borrower corrected is a row of its own.
    if (run) endRuns()
    runs.push({ ...entry, from: entry.day })
  }
  endRuns()
  return rows
})
