import { t } from '@lingui/core/macro'
import { openDebts, totalOwed } from '../../../../shared/debts/debt.js'
import { formatMoney, sumBy } from '../../../../shared/money.js'
import { Band } from '../../Common/index.js'

export function DebtsSummary ({ debts }) {
  const overdue = sumBy(openDebts(debts), debt => debt.overdueAmount)
  const archived = sumBy(debts, debt => (debt.status === 'archived' ? debt.balance : 0))
  const facts = [
    overdue > 0 && { label: t`Overdue`, value: formatMoney(overdue), tone: 'danger' },
    archived > 0 && { label: t`In the archive`, value: formatMoney(archived) }
  ]
  return <Band label={t`Total owed`} figure={formatMoney(totalOwed(debts))} facts={facts} />
}
