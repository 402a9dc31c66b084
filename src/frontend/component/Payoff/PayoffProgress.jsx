import { useMemo } from 'react'
import { countedDebts } from '../../../shared/debts/debt.js'
import { formatMoney } from '../../../shared/money.js'
import { monthByMonth } from '../../../shared/roadmap/balanceLine.js'
import { overallProgress } from '../../../shared/roadmap/progress.js'
import { describeChoice } from '../../../shared/roadmap/wording.js'
import { useLiveRoadmap, useStanding } from '../../hooks/useRoadmap.js'
import { DonutChart } from '../Charts/DonutChart.jsx'
import { AfterPaint, Button, Card, Fact, Hero, Screen, Section, Txt, goTo } from '../Common/index.js'
import { MODULES } from '../Main/modules.js'
import { BalanceChart } from './BalanceChart.jsx'
import { DebtFreeHero } from './DebtFreeHero.jsx'
import { MonthTable } from './MonthTable.jsx'
import { NothingOwed } from './NothingOwed.jsx'
import { PaidOffBar } from './PaidOffBar.jsx'
import { PayoffDates } from './PayoffDates.jsx'

const NO_ROWS = []

function SoFar ({ debts }) {
  const { paid, charges, purchases, cleared } = overallProgress(debts)
  return (
    <Section title='So far'>
      <Card>
        <Fact label='You have paid' value={formatMoney(paid)} />
        <Fact label='Interest and fees' value={formatMoney(charges)} />
        {purchases > 0 && <Fact label='New purchases' value={formatMoney(purchases)} />}
        <Fact label='Debts cleared' value={`${cleared} of ${debts.length}`} />
      </Card>
    </Section>
  )
}

function TotalOverTime ({ children, ...chart }) {
  return (
    <Section title='Total owed over time'>
      <Card><BalanceChart title='Total owed over time' name='Total owed' {...chart} /></Card>
      {children}
    </Section>
  )
}

function Split ({ open }) {
  const slices = useMemo(() => open
    .map(({ lenderName, balance }) => ({ label: lenderName, value: balance }))
    .sort((left, right) => right.value - left.value), [open])
  return <Section title='Who is owed'><Card><DonutChart title='What is owed, by lender' slices={slices} totalLabel='Total owed' /></Card></Section>
}

function UnderWay ({ standing, debts }) {
  const { open, plan, choice, today } = standing
  const roadmap = useLiveRoadmap(standing)
  const rows = useMemo(() => monthByMonth(roadmap, today), [roadmap, today])
  return (
    <>
      <DebtFreeHero roadmap={roadmap} today={today}>
        <PaidOffBar debts={debts} />
        <Txt variant='small' tone='muted'>{plan ? `Your plan: ${describeChoice(choice)}.` : 'On minimums alone. As a debt ends, its minimum goes to the smallest one left.'}</Txt>
      </DebtFreeHero>
      <AfterPaint>
        <TotalOverTime debts={debts} rows={rows} today={today}><MonthTable rows={rows} ends={roadmap.freeOn !== null} /></TotalOverTime>
        {open.length > 1 && <Split open={open} />}
        <PayoffDates open={open} roadmap={roadmap} />
        <SoFar debts={debts} />
      </AfterPaint>
    </>
  )
}

function AllPaid ({ debts, today }) {
  return (
    <>
      <Hero label='Payoff progress' figure='Debt-free' caption='You paid off every debt that you recorded.'><PaidOffBar debts={debts} /></Hero>
      <TotalOverTime debts={debts} rows={NO_ROWS} today={today} />
      <SoFar debts={debts} />
    </>
  )
}

export default function PayoffProgress () {
  const standing = useStanding()
  const debts = useMemo(() => countedDebts(standing.debts), [standing.debts])
  const { label, icon } = MODULES.PayoffProgress
  if (debts.length === 0) return <Screen title={label}><NothingOwed icon={icon} /></Screen>
  if (standing.open.length === 0) return <Screen title={label}><AllPaid debts={debts} today={standing.today} /></Screen>

  const footer = <Button icon={MODULES.Roadmap.icon} onPress={() => goTo('Roadmap')}>{standing.plan ? 'Open your roadmap' : 'Plan to finish sooner'}</Button>
  return <Screen title={label} footer={footer}><UnderWay standing={standing} debts={debts} /></Screen>
}
