import { mdiArchiveOutline } from '@mdi/js'
import { nextDueRow } from '../../../../shared/debts/dueRows.js'
import { formatMoney } from '../../../../shared/money.js'
import { icons } from '../../../theme/icons.js'
import { Badge } from '../../Common/index.js'
import { DueAmount } from './DueRow.jsx'

/** Where a debt stands, in one line: paid, archived, or what it asks for next. */
export function NextDue ({ debt }) {
  if (debt.status === 'archived') return <Badge icon={mdiArchiveOutline}>Archived</Badge>
  if (debt.status === 'paid') return <Badge tone='good' icon={icons.done}>Paid</Badge>
  const row = nextDueRow(debt)
  if (!row) return <Badge>No due date</Badge>
  return <DueAmount row={row} detail={debt.overdueAmount > row.left ? `${formatMoney(debt.overdueAmount)} overdue in all` : undefined} />
}
