import { t } from '@lingui/core/macro'
import { formatMoney } from '../../../../shared/money.js'

export function describeExcess (excess) {
  const amount = formatMoney(excess)
  return t`This exceeds balance by ${amount}.`
}
