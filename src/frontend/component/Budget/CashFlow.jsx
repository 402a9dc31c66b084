import { memo, useDeferredValue, useMemo } from 'react'
import { formatMoney } from '../../../shared/money.js'
import { formatPeriod, formatShortPeriod, periodsUpTo } from '../../../shared/periods.js'
import { useBudget, useBudgets } from '../../hooks/useBudget.js'
import { useTheme } from '../../theme/useTheme.js'
import { LineChart } from '../Charts/LineChart.jsx'
import { AfterPaint, Button, Card, Column, EmptyState, Fact, ProgressBar, Screen, Section, Txt, goTo } from '../Common/index.js'
import { MODULES } from '../Main/modules.js'
import { PeriodPicker, useShownPeriod } from './PeriodPicker.jsx'
import { RoomHero } from './RoomHero.jsx'

const PERIODS_CHARTED = 6

function flowsOf ({ income, savings, expenses, minimums, room }) {
  return [
    { name: 'Income', amount: income, tone: 'inFill' },
    { name: 'Savings', amount: savings, tone: 'primary' },
    { name: 'Expenses', amount: expenses, tone: 'outFill' },
    { name: 'Debt payments', amount: minimums, tone: 'outFill' },
    room < 0 ? { name: 'Shortfall', amount: -room, tone: 'danger' } : { name: 'Room', amount: room, tone: 'good' }
  ]
}

/** Bars on their sides, so that each keeps its whole name and figure on a narrow phone. */
function Breakdown ({ budget }) {
  const flows = flowsOf(budget)
  const largest = Math.max(1, ...flows.map(({ amount }) => amount))
  return (
    <Card>
      {flows.map(({ name, amount, tone }) => (
        <Column key={name} gap='xs'>
          <Fact label={name} value={formatMoney(amount)} />
          <ProgressBar label={`${name}, beside the largest figure`} percent={amount * 100 / largest} tone={tone} />
        </Column>
      ))}
      <Txt variant='small' tone='muted'>Debt payments are the minimums due in this {budget.period.kind}, paid or not.</Txt>
    </Card>
  )
}

const RoomLine = memo(function RoomLine ({ period }) {
  const { colors } = useTheme()
  const periods = useMemo(() => periodsUpTo(period, PERIODS_CHARTED), [period])
  const budgets = useBudgets(periods)
  const chart = useMemo(() => ({
    labels: periods.map(formatShortPeriod),
    captions: periods.map(formatPeriod),
    series: [{ name: 'Room', color: colors.inFill, values: budgets.map(({ hasData, room }) => (hasData ? room : null)) }]
  }), [periods, budgets, colors])

  const title = `Room over ${PERIODS_CHARTED} ${period.kind}s`
  return budgets.some(({ hasData }) => hasData) && (
    <Section title={title}>
      <Card>
        <LineChart title={title} initialIndex={PERIODS_CHARTED - 1} {...chart} />
        <Txt variant='small' tone='muted'>Below zero is a shortfall. A {period.kind} with nothing recorded is left blank.</Txt>
      </Card>
    </Section>
  )
})

export default function CashFlow ({ route }) {
  const shown = useShownPeriod(route.params)
  const { period, day } = shown
  const budget = useBudget(period)
  const chartedPeriod = useDeferredValue(period)
  return (
    <Screen title='Cash flow'>
      <PeriodPicker shown={shown} />
      {budget.hasData && <RoomHero room={budget.room} />}
      {budget.hasData && <Section title='In and out'><Breakdown budget={budget} /></Section>}
      {!budget.hasData && (
        <EmptyState icon={MODULES.CashFlow.icon} title={`Nothing recorded for this ${period.kind}.`} message='Add your income and expenses to see where the money goes.'>
          <Button onPress={() => goTo('BudgetLineForm', { category: 'income', day })}>Add your income</Button>
        </EmptyState>
      )}
      <AfterPaint><RoomLine period={chartedPeriod} /></AfterPaint>
    </Screen>
  )
}
