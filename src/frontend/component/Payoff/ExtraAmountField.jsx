import { t } from '@lingui/core/macro'
import { useState } from 'react'
import { formatAmount, formatMoney, readMoney } from '../../../shared/money.js'
import { useDebounced } from '../../hooks/useDebounced.js'
import { Choices, Column, MoneyField } from '../Common/index.js'

const QUICK_AMOUNTS = [20_000, 50_000, 100_000].map(value => ({ value, label: formatMoney(value).replace('.00', '') }))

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

export function ExtraAmountField ({ label, hint, extra }) {
  return (
    <Column gap='xs'>
      <MoneyField label={label} hint={hint} error={extra.problem} value={extra.text} onChange={extra.type} />
      <Choices label={t`Quick amounts`} options={QUICK_AMOUNTS} value={extra.amount} onChange={extra.choose} />
    </Column>
  )
}
