import { useState } from 'react'
import { formatAmount, readMoney } from '../../../shared/money.js'
import { useDebounced } from '../../hooks/useDebounced.js'

/**
 * A typed amount: `{ amount, text, problem }` and its setters. An empty field holds `whenEmpty`, and half-typed text
 * the last amount that could be read. Forecast from `settled`, which waits for a pause, so that typing never does.
 */
export function useTypedAmount (initial, whenEmpty) {
  const [entry, setEntry] = useState()
  const entryOf = amount => ({ amount, text: amount === whenEmpty ? '' : formatAmount(amount) })
  const shown = entry ?? entryOf(initial)
  const paused = useDebounced(shown.amount, 250)
  return {
    ...shown,
    settled: shown.isTyped ? paused : shown.amount,
    choose: amount => setEntry(entryOf(amount)),
    reset: () => setEntry(undefined),
    type (text) {
      const { value, problem } = text.trim() === '' ? { value: whenEmpty } : readMoney(text)
      setEntry({ text, problem, amount: problem ? shown.amount : value, isTyped: true })
    }
  }
}
