import { t } from '@lingui/core/macro'
import { useMemo } from 'react'
import { countedDebts } from '../../../shared/debts/debt.js'
import { formatMoney, sumBy } from '../../../shared/money.js'
import { monthsToShow } from '../../../shared/roadmap/balanceLine.js'
import { liveRoadmapOf } from '../../../shared/roadmap/standing.js'
import { useStanding } from '../../hooks/useRoadmap.js'
import { DonutChart } from '../Charts/DonutChart.jsx'
import { AfterPaint, Button, Card, Fact, Hero, Screen, Section, goTo } from '../Common/index.js'
import { MODULES } from '../Main/modules.js'
import { BalanceChart } from './BalanceChart.jsx'
import { DebtFreeBand } from './DebtFreeBand.jsx'
import { LimitNotice } from './LimitNotice.jsx'
import { MonthTable } from './MonthTable.jsx'
import { NothingOwed } from './NothingOwed.jsx'
import { PaidOffBar } from './PaidOffBar.jsx'
import { PayoffDates } from './PayoffDates.jsx'
import { describeSetAside } from './wording.js'

const NO_ROWS = []

function SoFar ({ debts }) {
  const totalOf = name => sumBy(debts, debt => debt.totals[name])
  const own = debts.filter(debt => !debt.wasMoved)
  const cleared = own.filter(debt => debt.balance === 0).length
  const count = own.length
  return (
    <Section title={t`So far`}>
      <Card>
        <Fact label={t`You have paid`} value={formatMoney(totalOf('paid'))} />
        <Fact label={t`Interest and fees`} value={formatMoney(totalOf('charges'))} />
        {totalOf('purchases') > 0 && <Fact label={t`New purchases`} value={formatMoney(totalOf('purchases'))} />}
        {totalOf('moved') > 0 && <Fact label={t`Moved to other loans`} value={formatMoney(totalOf('moved'))} />}
        <Fact label={t`Debts cleared`} value={t`${cleared} of ${count}`} />
      </Card>
    </Section>
  )
}

function TotalOverTime ({ children, ...chart }) {
  return (
    <Section title={t`Total owed over time`}>
      <Card><BalanceChart title={t`Total owed over time`} name={t`Total owed`} {...chart} /></Card>
      {children}
    </Section>
  )
}

function Split ({ open }) {
  const slices = useMemo(() => open
    .map(({ lenderName, balance }) => ({ label: lenderName, value: balance }))
    .sort((left, right) => right.value - left.value), [open])
  return (
    <Section title={t`Who is owed`}>
      <Card><DonutChart title={t`What is owed, by lender`} slices={slices} totalLabel={t`Total owed`} /></Card>
    </Section>
  )
}

function UnderWay ({ standing, counted }) {
  const { debts, open, isFollowed, today } = standing
  const roadmap = liveRoadmapOf(standing)
  const rows = useMemo(() => monthsToShow(roadmap), [roadmap])
  return (
    <>
      <DebtFreeBand roadmap={roadmap} debts={debts} isPlan={isFollowed}><PaidOffBar debts={counted} /></DebtFreeBand>
      <AfterPaint>
        <LimitNotice debts={debts} roadmap={roadmap} />
        <TotalOverTime debts={counted} rows={rows} today={today}><MonthTable explains roadmap={roadmap} /></TotalOverTime>
        {open.length > 1 && <Split open={open} />}
        <PayoffDates roadmap={roadmap} />
        <SoFar debts={counted} />
      </AfterPaint>
    </>
  )
}

function AllPaid ({ standing: { debts, today }, counted }) {
  const setAside = describeSetAside(debts)
  return (
    <>
      <Hero
        label={t`Payoff progress`}
        figure={setAside ? t`No open debts` : t`Debt-free`}
        caption={setAside ?? t`You paid off every debt that you recorded.`}
      >
        {!setAside && <PaidOffBar debts={counted} />}
      </Hero>
      <TotalOverTime debts={counted} rows={NO_ROWS} today={today} />
      <SoFar debts={counted} />
    </>
  )
}

export default function PayoffProgress () {
  const standing = useStanding()
  const counted = useMemo(() => countedDebts(standing.debts), [standing.debts])
  const title = t`Payoff progress`
  if (counted.length === 0) {
    return <Screen title={title}><NothingOwed icon={MODULES.PayoffProgress.icon} debts={standing.debts} /></Screen>
  }
  if (standing.open.length === 0) return <Screen title={title}><AllPaid standing={standing} counted={counted} /></Screen>

  const footer = (
    <Button icon={MODULES.Roadmap.icon} onPress={() => goTo('Roadmap')}>
      {standing.isFollowed ? t`Open your roadmap` : t`Plan to finish sooner`}
    </Button>
  )
  return <Screen title={title} footer={footer}><UnderWay standing={standing} counted={counted} /></Screen>
}
