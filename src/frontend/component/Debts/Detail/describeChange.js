import { formatMoney } from '../../../../shared/money.js'

/** A change to a balance as signed `words`, with the `tone` to show them in. */
export function describeChange (change) {
  if (change === 0) return { words: formatMoney(0) }
  return change < 0 ? { words: formatMoney(change), tone: 'in' } : { words: `+${formatMoney(change)}` }
}
