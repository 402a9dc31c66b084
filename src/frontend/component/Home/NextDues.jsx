import { t } from '@lingui/core/macro'
import { useMemo } from 'react'
import { formatMoney } from '../../../shared/money.js'
import { nextDueRows } from '../../../shared/payday/nextDues.js'
import { useDebts } from '../../hooks/useDebts.js'
import { Button, Card, ListRow, Row, Section, Txt, goTo } from '../Common/index.js'
import { DueBadge } from '../Payday/DueBadge.jsx'

const DUES_SHOWN = 3

/** What a row's amount is made of, when it is not simply one whole due. */
function describeAmount ({ dues, lateCharges }) {
  const count = dues.length
  const charges = formatMoney(lateCharges)
  if (lateCharges > 0) {
    return count > 1 ? t`${count} dues and ${charges} in late charges` : t`Includes ${charges} in late charges`
  }
  if (count > 1) return t`${count} dues`
  const paid = formatMoney(dues[0].paid)
  return dues[0].paid > 0 ? t`Partly paid: ${paid} so far` : undefined
}

function DueRow ({ row }) {
  const { debt, day, amount } = row
  const lender = debt.lenderName
  const detail = describeAmount(row)
  const pay = () => goTo('PaymentForm', {
    debtId: debt.id,
    amount: Math.min(amount, debt.balance),
    dueOn: day > debt.today ? day : undefined
  })
  return (
    <ListRow
      title={lender}
      trailing={<Button kind='secondary' label={t`Pay ${lender}`} onPress={pay}>{t`Pay`}</Button>}
      onPress={() => goTo('DebtDetail', { debtId: debt.id })}
    >
      <Row wrap style={{ rowGap: 0 }}>
        <Txt variant='strong'>{formatMoney(amount)}</Txt>
        <DueBadge day={day} today={debt.today} />
      </Row>
      {detail && <Txt variant='small' tone='muted'>{detail}</Txt>}
    </ListRow>
  )
}

/** The next three dues, or nothing while there are none. */
export function NextDues () {
  const debts = useDebts()
  const rows = useMemo(() => nextDueRows(debts, DUES_SHOWN), [debts])
  return rows.length > 0 && (
    <Section title={t`Next dues`}>
      <Card flush>{rows.map(row => <DueRow key={row.key} row={row} />)}</Card>
    </Section>
  )
}
