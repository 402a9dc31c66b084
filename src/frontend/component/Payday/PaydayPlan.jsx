import { t } from '@lingui/core/macro'
import { memo, useState } from 'react'
import { formatMoney } from '../../../shared/money.js'
import { usePaydayPlan } from '../../hooks/usePaydayPlan.js'
import { icons } from '../../theme/icons.js'
import { Card, Column, EmptyState, List, ListRow, Screen, Section, Txt, goTo } from '../Common/index.js'
import { CashSheet } from './Dialogs/CashSheet.jsx'
import { MessageSheet } from './Dialogs/MessageSheet.jsx'
import { PromiseSheet } from './Dialogs/PromiseSheet.jsx'
import { ShareSheet } from './Dialogs/ShareSheet.jsx'
import { PlanRow } from './PlanRow.jsx'
import { PlanSummary } from './PlanSummary.jsx'

const SHEETS = { share: ShareSheet, message: MessageSheet, promise: PromiseSheet }

// Under the summary, a phone has room for no more than these.
const ROWS_IN_VIEW = 3

const keyOf = row => row.debt.id

function Settled ({ settled }) {
  return settled.length > 0 && (
    <Section title={t`Paid since payday`}>
      <Card flush>
        {settled.map(({ debt, paid }) => (
          <ListRow
            key={debt.id}
            dense
            icon={icons.done}
            title={debt.lenderName}
            value={formatMoney(paid)}
            onPress={() => goTo('DebtDetail', { debtId: debt.id })}
          />
        ))}
      </Card>
    </Section>
  )
}

// Memoised, so that opening or closing a sheet redraws no row.
const PlanList = memo(function PlanList ({ plan, open }) {
  const footer = (
    <Column gap='md'>
      <Settled settled={plan.settled} />
      <Txt variant='small' tone='muted'>{t`This is general planning, not advice. Check each amount with your lender.`}</Txt>
    </Column>
  )
  const empty = (
    <EmptyState
      icon={icons.done}
      title={t`Nothing is due before your next payday.`}
      message={t`Dues show here as their dates come near.`}
    />
  )
  return (
    <List
      data={plan.rows}
      keyExtractor={keyOf}
      initialNumToRender={ROWS_IN_VIEW}
      renderItem={({ item }) => <PlanRow row={item} plan={plan} open={open} />}
      ListHeaderComponent={<PlanSummary plan={plan} onChangeCash={() => open({ sheet: 'cash' })} />}
      ListEmptyComponent={empty}
      ListFooterComponent={footer}
    />
  )
})

export default function PaydayPlan () {
  const plan = usePaydayPlan()
  // `{ sheet: 'cash' }`, or one of SHEETS with the `debtId` of its row.
  const [opened, open] = useState(null)
  const close = () => open(null)
  const RowSheet = SHEETS[opened?.sheet]
  const openedRow = plan.rows.find(({ debt }) => debt.id === opened?.debtId)

  return (
    <Screen title={t`Payday plan`} scroll={false}>
      <PlanList plan={plan} open={open} />
      {opened?.sheet === 'cash' && <CashSheet plan={plan} onClose={close} />}
      {RowSheet && openedRow && <RowSheet row={openedRow} plan={plan} open={open} onClose={close} />}
    </Screen>
  )
}
