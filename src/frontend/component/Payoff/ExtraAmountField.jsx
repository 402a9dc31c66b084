import { useState } from 'react'
import { formatAmount, formatMoney, readMoney } from '../../../shared/money.js'
import { Choices, Column, MoneyField } from '../Common/index.js'

const QUICK_AMOUNTS = [20_000, 50_000, 100_000].map(value => ({ value, label: formatMoney(value).replace('.00', '') }))

const entryOf = amount => ({ amount, text: amount > 0 ? formatAmount(amount) : '' })

/** `{ amount, text, problem }` and its setters. Half-typed text keeps the last amount that could be read. */
export function useExtraAmount (initial = 0) {
  const [typed, setTyped] = useState()
  const entry = typed ?? entryOf(initial)
  return {
    ...entry,
    choose: amount => setTyped(entryOf(amount)),
    reset: () => setTyped(undefined),
    type (text) {
      const { value, problem } = text.trim() === '' ? { value: 0 } : readMoney(text)
      setTyped({ text, problem, amount: value ?? entry.amount })
    }
  }
}

export function ExtraAmountField ({ label, hint, extra }) {
  return (
    <Column gap='xs'>
      <MoneyField label={label} hint={hint} error={extra.problem} value={extra.text} onChange={extra.type} />
      <Choices label='Quick amounts' options={QUICK_AMOUNTS} value={extra.amount} onChange={extra.choose} />
    </Column>
  )
}
