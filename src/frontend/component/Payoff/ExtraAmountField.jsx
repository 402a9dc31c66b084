import { t } from '@lingui/core/macro'
import { formatMoney } from '../../../shared/money.js'
import { Choices, Column, MoneyField } from '../Common/index.js'

const QUICK_AMOUNTS = [20_000, 50_000, 100_000].map(value => ({ value, label: formatMoney(value).replace('.00', '') }))

export function ExtraAmountField ({ label, hint, extra }) {
  return (
    <Column gap='xs'>
      <MoneyField label={label} hint={hint} error={extra.problem} value={extra.text} onChange={extra.type} />
      <Choices label={t`Quick amounts`} options={QUICK_AMOUNTS} value={extra.amount} onChange={extra.choose} />
    </Column>
  )
}
