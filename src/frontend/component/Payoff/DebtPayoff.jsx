import { plural, t } from '@lingui/core/macro'
import { memo, useDeferredValue, useMemo } from 'react'
import { formatDay } from '../../../shared/calendar.js'
import { remainingDues } from '../../../shared/debts/dues.js'
import { formatMoney } from '../../../shared/money.js'
import { monthsToShow } from '../../../shared/roadmap/balanceLine.js'
import { roadmapAlone } from '../../../shared/roadmap/roadmap.js'
import { liveRoadmapOf } from '../../../shared/roadmap/standing.js'
import { useStanding } from '../../hooks/useRoadmap.js'
import { AfterPaint, Card, Column, Fact, Notice, Section, Txt } from '../Common/index.js'
import { BalanceChart } from './BalanceChart.jsx'
import { MonthTable } from './MonthTable.jsx'
import { OfferRow } from './OfferRow.jsx'
import { WhatIf } from './WhatIf.jsx'
import { describeAssumption, describeDate, formatMonthOf } from './wording.js'

const NO_ROWS = []

/** The month in which the roadmap clears this debt, with its extra, its ceiling and what other debts free. */
function OnTheRoadmap ({ course }) {
  const standing = useStanding()
  const roadmap = liveRoadmapOf(standing)
  const planned = roadmap.courses.find(({ debt }) => debt.id === course.debt.id)
  if (!planned || describeDate(planned) === describeDate(course)) return null
  return (
    <Column gap='none'>
      <Fact label={t`On your roadmap`} value={describeDate(planned)} />
      <Txt variant='small' tone='muted'>{describeAssumption(roadmap, standing.isFollowed)}</Txt>
    </Column>
  )
}

function NoEnd ({ course }) {
  if (!course.debt.hasPaymentSet) {
    return <Notice tone='muted' title={t`This debt has no payment set`}>{t`Try an amount below to give it a date.`}</Notice>
  }
  const title = course.neverAtThisAmount ? t`This debt never pays off at this amount` : t`This debt takes over 30 years`
  return (
    <Notice tone='warning' title={title}>
      {t`Interest takes all or nearly all of each payment. Try a larger one below.`}
    </Notice>
  )
}

function describeDues (debt) {
  const dues = remainingDues(debt)
  if (dues.length === 0) return undefined
  const count = dues.length
  const last = formatMoney(dues.at(-1).left)
  return plural(count, {
    1: `One payment of ${last}, if you pay it on time.`,
    other: `# payments, the last ${last}, if you pay each due on time and nothing more.`
  })
}

function End ({ course: { debt, freeOn, interest } }) {
  const date = formatMonthOf(freeOn)
  return (
    <>
      <Column gap='none'>
        <Txt variant='title' tone='primary'>{t`Paid off in ${date}`}</Txt>
        <Txt variant='small' tone='muted'>{describeDues(debt)}</Txt>
      </Column>
      <Fact label={t`Last payment`} value={formatDay(freeOn)} />
      <Fact label={t`Interest still to come`} value={formatMoney(interest)} />
    </>
  )
}

function Outlook ({ debt }) {
  const { debts, roadmap, rows } = useMemo(() => {
    const roadmap = roadmapAlone(debt)
    return { debts: [debt], roadmap, rows: monthsToShow(roadmap) }
  }, [debt])
  const [course] = roadmap.courses
  const overdue = formatMoney(debt.overdueAmount)

  return (
    <Column gap='lg'>
      <Section title={t`Payoff`}>
        <Card>
          {course.freeOn ? <End course={course} /> : <NoEnd course={course} />}
          {debt.overdueAmount > 0 && (
            <Txt variant='small' tone='muted'>{t`This counts on paying the overdue ${overdue} now.`}</Txt>
          )}
          {debt.rateUnknown && (
            <Txt variant='small' tone='muted'>{t`The rate is not known, so no interest is counted.`}</Txt>
          )}
          <AfterPaint><OnTheRoadmap course={course} /></AfterPaint>
          <BalanceChart title={t`Balance over time`} name={t`Balance`} debts={debts} rows={rows} today={debt.today} />
        </Card>
        {!debt.dueInFull && <MonthTable roadmap={roadmap} />}
      </Section>
      {!debt.dueInFull && <WhatIf course={course} />}
      <OfferRow debtId={debt.id} />
    </Column>
  )
}

function PastOnly ({ debt }) {
  const debts = useMemo(() => [debt], [debt])
  return (
    <Section title={t`Balance over time`}>
      <Card>
        <BalanceChart title={t`Balance over time`} name={t`Balance`} debts={debts} rows={NO_ROWS} today={debt.today} />
      </Card>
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
