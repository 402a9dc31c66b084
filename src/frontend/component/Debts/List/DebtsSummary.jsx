import { mdiCalendarClockOutline, mdiChartTimelineVariant } from '@mdi/js'
import { memo } from 'react'
import { openDebts, totalOwed } from '../../../../shared/debts/debt.js'
import { formatMoney, sumBy } from '../../../../shared/money.js'
import { countOf } from '../../../../shared/text.js'
import { Chip, Hero, Row, goTo } from '../../Common/index.js'

const SummaryLinks = memo(function SummaryLinks () {
  return (
    <Row wrap style={{ rowGap: 0 }}>
      <Chip icon={mdiCalendarClockOutline} label='Due before next payday' onPress={() => goTo('DuesBeforePayday')}>Before next payday</Chip>
      <Chip icon={mdiChartTimelineVariant} label='Payoff progress' onPress={() => goTo('PayoffProgress')}>Progress</Chip>
    </Row>
  )
})

export function DebtsSummary ({ debts }) {
  const active = openDebts(debts)
  const overdue = sumBy(active, debt => debt.overdueAmount)
  const archivedOwed = sumBy(debts, debt => (debt.status === 'archived' ? debt.balance : 0))
  const caption = [
    active.length > 0 ? countOf(active.length, 'open debt') : 'No open debts',
    overdue > 0 && `${formatMoney(overdue)} overdue`,
    archivedOwed > 0 && `${formatMoney(archivedOwed)} more in the archive`
  ]
  return (
    <Hero label='Total owed' figure={formatMoney(totalOwed(debts))} caption={caption.filter(Boolean).join(' · ')}>
      {debts.length > 0 && <SummaryLinks />}
    </Hero>
  )
}
