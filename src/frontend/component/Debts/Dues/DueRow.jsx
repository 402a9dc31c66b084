import { mdiCalendarBlankOutline, mdiClockAlertOutline } from '@mdi/js'
import { memo } from 'react'
import { describeRow, describeWhenRowIsDue } from '../../../../shared/debts/dueRows.js'
import { formatMoney } from '../../../../shared/money.js'
import { Badge, Button, Column, ListRow, Row, Txt, goTo } from '../../Common/index.js'

function DueBadge ({ row }) {
  const [due] = row.dues
  const overdue = due.state === 'overdue'
  const calmTone = due.day === row.debt.today ? 'warning' : 'muted'
  return <Badge tone={overdue ? 'danger' : calmTone} icon={overdue ? mdiClockAlertOutline : mdiCalendarBlankOutline}>{describeWhenRowIsDue(row)}</Badge>
}

export function DueAmount ({ row, detail = describeRow(row) }) {
  return (
    <Column gap='xs'>
      <Row wrap style={{ rowGap: 0 }}>
        <Txt variant='strong'>{formatMoney(row.left)}</Txt>
        <DueBadge row={row} />
      </Row>
      {detail ? <Txt variant='small' tone='muted'>{detail}</Txt> : null}
    </Column>
  )
}

/** Opens the payment form on a row's dues, or on none for a debt that has no row. */
export const openPayment = (debt, row) =>
  goTo('PaymentForm', { debtId: debt.id, ...(row && { dueOn: row.dues[0].day, count: row.dues.length }) })

export const PayButton = ({ debt, row }) => <Button label={`Pay ${debt.lenderName}`} onPress={() => openPayment(debt, row)}>Pay</Button>

export const DueRow = memo(function DueRow ({ row }) {
  const { debt } = row
  return (
    <ListRow
      title={debt.lenderName}
      trailing={<PayButton debt={debt} row={row} />}
      onPress={() => goTo('DebtDetail', { debtId: debt.id })}
    >
      <DueAmount row={row} />
    </ListRow>
  )
}, (before, after) => before.row.debt === after.row.debt && before.row.key === after.row.key && before.row.left === after.row.left)
