import { memo, useDeferredValue, useMemo } from 'react'
import { formatDay } from '../../../shared/calendar.js'
import { formatMoney } from '../../../shared/money.js'
import { monthByMonth } from '../../../shared/roadmap/balanceLine.js'
import { positionOf } from '../../../shared/roadmap/position.js'
import { MINIMUMS_ONLY, buildRoadmap } from '../../../shared/roadmap/roadmap.js'
import { describeEnd, describePayments } from '../../../shared/roadmap/wording.js'
import { useLiveRoadmap, useStanding } from '../../hooks/useRoadmap.js'
import { AfterPaint, Card, Column, Fact, Notice, Section, Txt } from '../Common/index.js'
import { BalanceChart } from './BalanceChart.jsx'
import { MonthTable } from './MonthTable.jsx'
import { WhatIf } from './WhatIf.jsx'

const NO_ROWS = []

/** The month in which the roadmap, with its extra and the minimums that other debts free, clears this debt. */
function OnTheRoadmap ({ course }) {
  const standing = useStanding()
  const roadmap = useLiveRoadmap(standing)
  const planned = roadmap.courses.find(({ debtId }) => debtId === course.debtId)
  if (!planned?.freeOn || describeEnd(planned) === describeEnd(course)) return null
  return <Fact label={standing.plan ? 'With your plan' : 'With freed minimums'} value={describeEnd(planned)} tone='good' />
}

function NoEnd ({ debt, course }) {
  const reason = debt.minPayment === 0
    ? 'It has no minimum payment. Try an amount below to give it a date.'
    : 'Interest takes all or nearly all of each payment. Try a larger one below.'
  const title = course.neverAtThisAmount ? `This debt ${describeEnd(course)}` : `This debt takes ${describeEnd(course)}`
  return <Notice tone='warning' title={title}>{reason}</Notice>
}

function End ({ debt, course }) {
  return (
    <>
      <Column gap='none'>
        <Txt variant='title' tone='primary'>Paid off in {describeEnd(course)}</Txt>
        <Txt variant='small' tone='muted'>{describePayments(course)}{debt.dueInFull ? '' : ', on minimums alone'}</Txt>
      </Column>
      <Fact label='Last payment' value={formatDay(course.freeOn)} />
      <Fact label='Interest still to come' value={formatMoney(course.totalInterest)} />
    </>
  )
}

function Outlook ({ debt }) {
  const { debts, course, rows } = useMemo(() => {
    const roadmap = buildRoadmap([positionOf(debt)], MINIMUMS_ONLY)
    return { debts: [debt], course: roadmap.courses[0], rows: monthByMonth(roadmap, debt.today) }
  }, [debt])

  return (
    <Column gap='lg'>
      <Section title='Payoff'>
        <Card>
          {course.freeOn ? <End debt={debt} course={course} /> : <NoEnd debt={debt} course={course} />}
          <AfterPaint><OnTheRoadmap course={course} /></AfterPaint>
          {debt.overdueAmount > 0 && <Txt variant='small' tone='muted'>This counts on paying the overdue {formatMoney(debt.overdueAmount)} now.</Txt>}
          {debt.rateUnknown && <Txt variant='small' tone='muted'>The rate is not known, so no interest is counted.</Txt>}
          <BalanceChart title='Balance over time' name='Balance' debts={debts} rows={rows} today={debt.today} />
        </Card>
        {!debt.dueInFull && <MonthTable rows={rows} ends={course.freeOn !== null} />}
      </Section>
      {!debt.dueInFull && <WhatIf course={course} />}
    </Column>
  )
}

function PastOnly ({ debt }) {
  const debts = useMemo(() => [debt], [debt])
  return (
    <Section title='Balance over time'>
      <Card><BalanceChart title='Balance over time' name='Balance' debts={debts} rows={NO_ROWS} today={debt.today} /></Card>
    </Section>
  )
}

const Payoff = memo(function Payoff ({ debt }) {
  return debt.status === 'active' ? <Outlook debt={debt} /> : <PastOnly debt={debt} />
})

/** One derived debt's way to zero. It redraws after the rest of its screen, so that a new balance shows first. */
export function DebtPayoff ({ debt }) {
  return <Payoff debt={useDeferredValue(debt)} />
}
