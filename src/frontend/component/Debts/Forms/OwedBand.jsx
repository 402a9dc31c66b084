import { t } from '@lingui/core/macro'
import { formatMoney } from '../../../../shared/money.js'
import { Band } from '../../Common/index.js'

/** Says which debt a form or a list is about. */
export function OwedBand ({ debt: { lenderName: lender, balance, overdueAmount } }) {
  const overdue = overdueAmount > 0 && { label: t`Overdue`, value: formatMoney(overdueAmount), tone: 'danger' }
  return <Band label={t`You owe ${lender}`} figure={formatMoney(balance)} facts={[overdue]} />
}
