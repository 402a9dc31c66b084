import { t } from '@lingui/core/macro'
import { memo, useDeferredValue, useMemo } from 'react'
import { cashFlowOf } from '../../../shared/budget/cashFlow.js'
import { formatMoney } from '../../../shared/money.js'
import { formatPeriod, formatShortPeriod, periodsUpTo } from '../../../shared/periods.js'
import { say } from '../../../shared/words.js'
import { useBudget, useBudgets } from '../../hooks/useBudget.js'
import { useDebts } from '../../hooks/useDebts.js'
import { useAwaitsIncome } from '../../hooks/useSync.js'
import { useTheme } from '../../theme/useTheme.js'
import { LineChart } from '../Charts/LineChart.jsx'
import {
  AfterPaint, Button, Card, Column, EmptyState, Fact, PeriodStepper, ProgressBar, Screen, Section, Txt, UnknownBand, goTo
} from '../Common/index.js'
import { MODULES } from '../Main/modules.js'
import { LivingCostsNotice } from './LivingCostsNotice.jsx'
import { MonthSwitch, useShownPeriod } from './PeriodPicker.jsx'
import { PERIOD_WORDS } from './periodWords.js'
import { RoomBand } from './RoomBand.jsx'

const PERIODS_CHARTED = 6

const roomFlow = room =>
  (room < 0 ? { name: t`Shortfall`, amount: -room, tone: 'danger' } : { name: t`Room`, amount: room, tone: 'good' })

/** Bars on their sides, so that each keeps its whole name and figure on a narrow phone. */
function Bars ({ flows }) {
  const largest = Math.max(1, ...flows.map(({ amount }) => amount))
  return flows.map(({ name, amount, tone }) => (
    <Column key={name} gap='xs'>
      <Fact label={name} value={formatMoney(amount)} />
      <ProgressBar label={t`${name}, beside the largest figure`} percent={amount * 100 / largest} tone={tone} />
    </Column>
  ))
}

function InAndOut ({ budget: { income, savings, expenses, minimums, room } }) {
  const flows = [
    { name: t`Income`, amount: income, tone: 'inFill' },
    { name: t`Savings`, amount: savings, tone: 'primary' },
    { name: t`Expenses`, amount: expenses, tone: 'outFill' },
    { name: t`Minimums due`, amount: minimums, tone: 'outFill' },
    roomFlow(room)
  ]
  return <Section title={t`In and out`}><Card><Bars flows={flows} /></Card></Section>
}

function ReallyPaid ({ budget }) {
  const debts = useDebts()
  const { paid, countedAsPaid, left } = useMemo(() => cashFlowOf(budget, debts), [budget, debts])
  const flows = [
    { name: t`Due to lenders`, amount: budget.minimums, tone: 'outFill' },
    { name: t`Paid to lenders`, amount: paid, tone: 'good' },
    ...(countedAsPaid > 0 ? [{ name: t`Paid before you added the debt`, amount: countedAsPaid, tone: 'good' }] : [])
  ]
  return budget.minimums + paid > 0 && (
    <Section title={t`What you really paid`}>
      <Card>
        <Bars flows={flows} />
        <Fact strong label={t`Left after what you paid`} value={formatMoney(left)} tone={left < 0 ? 'danger' : 'text'} />
        <Txt variant='small' tone='muted'>
          {t`Room counts every minimum, paid or not. What is left counts only what you paid.`}
        </Txt>
      </Card>
    </Section>
  )
}

// A due missed before the budget began has no income beside it, and would draw a shortfall that nobody knows of.
const hasLines = ({ occurrences }) => occurrences.length > 0

const RoomLine = memo(function RoomLine ({ period }) {
  const { colors } = useTheme()
  const periods = useMemo(() => periodsUpTo(period, PERIODS_CHARTED), [period])
  const budgets = useBudgets(periods)
  const chart = useMemo(() => ({
    labels: periods.map(formatShortPeriod),
    captions: periods.map(formatPeriod),
    series: [{ name: t`Room`, color: colors.inFill, values: budgets.map(budget => (hasLines(budget) ? budget.room : null)) }]
  }), [periods, budgets, colors])

  const title = say(PERIOD_WORDS[period.kind].roomChart)
  return budgets.some(hasLines) && (
    <Section title={title}>
      <Card>
        <LineChart title={title} initialIndex={PERIODS_CHARTED - 1} {...chart} />
        <Txt variant='small' tone='muted'>{t`Below zero is a shortfall. Days with no budget are left blank.`}</Txt>
      </Card>
    </Section>
  )
})

function Flows ({ budget, day }) {
  if (useAwaitsIncome(budget)) return <UnknownBand label={t`Room`} />
  if (!budget.hasData) {
    return (
      <EmptyState
        icon={MODULES.CashFlow.icon}
        title={t`Nothing is recorded for these days.`}
        message={t`Add your income and expenses to see where the money goes.`}
      >
        <Button onPress={() => goTo('BudgetLineForm', { category: 'income', day })}>{t`Add your income`}</Button>
      </EmptyState>
    )
  }
  return (
    <>
      <RoomBand budget={budget} />
      <LivingCostsNotice />
      <InAndOut budget={budget} />
      <ReallyPaid budget={budget} />
    </>
  )
}

export default function CashFlow ({ route }) {
  const shown = useShownPeriod(route.params)
  const { period, day, showPeriod } = shown
  const budget = useBudget(period)
  const chartedPeriod = useDeferredValue(period)
  return (
    <Screen title={t`Cash flow`} actions={<MonthSwitch shown={shown} />}>
      <PeriodStepper period={period} onChange={showPeriod} />
      <Flows budget={budget} day={day} />
      <AfterPaint><RoomLine period={chartedPeriod} /></AfterPaint>
    </Screen>
  )
}
