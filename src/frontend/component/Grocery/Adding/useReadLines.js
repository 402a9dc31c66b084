import { useCallback, useMemo, useState } from 'react'
import { readList } from '../../../../shared/grocery/typing/readList.js'
import { swapped } from './Reading.jsx'

/** A row is known by its name and which one of that name it is, so a choice stays with it while the text is mended. */
function withChoices (readings, choices) {
  const counts = new Map()
  return readings.map(reading => {
    const { name } = reading.item
    counts.set(name, (counts.get(name) ?? 0) + 1)
    const id = `${counts.get(name)}:${name}`
    const { isSwapped = false, isSkipped = false } = choices[id] ?? {}
    return { id, ...(isSwapped ? swapped(reading) : reading), isSwapped, isSkipped }
  })
}

/** Several typed lines as `rows` to check, and the `lines` that are left once some are swapped or skipped by `choose`. */
export function useReadLines (text, context) {
  const [choices, setChoices] = useState({})
  const { readings, headings = [], problem } = useMemo(() => readList(text, context), [text, context])
  const rows = useMemo(() => withChoices(readings ?? [], choices), [readings, choices])
  const lines = useMemo(() => rows.filter(row => !row.isSkipped).map(row => row.item), [rows])
  const choose = useCallback((id, choice) => setChoices(all => ({ ...all, [id]: { ...all[id], ...choice } })), [])
  return { rows, lines, headings, problem, choose }
}
