import { memo, useMemo } from 'react'
import { formatDay, formatMonth, monthOf } from '../../../shared/calendar.js'
import { planLine } from '../../../shared/roadmap/plan.js'
import { describeChoice, describeStanding } from '../../../shared/roadmap/wording.js'
import { countOf } from '../../../shared/text.js'
import { useTheme } from '../../theme/useTheme.js'
import { LineChart } from '../Charts/LineChart.jsx'
import { Card, Notice, Section, Txt } from '../Common/index.js'
import { pointLabels } from '../Payoff/pointLabels.js'
import { PlanBadge } from './PlanBadge.jsx'

const TITLE = 'Planned versus actual'

function describeChanges ({ leftOut, dropped }) {
  const added = leftOut.length > 0 && `${countOf(leftOut.length, 'debt')} that you owe now ${leftOut.length === 1 ? 'is' : 'are'} not in it.`
  const gone = dropped > 0 && `${countOf(dropped, 'debt')} in it ${dropped === 1 ? 'was' : 'were'} deleted or archived.`
  return [added, gone].filter(Boolean).join(' ')
}

function Comparison ({ plan, comparison, today }) {
  const { colors } = useTheme()
  const chart = useMemo(() => {
    const points = planLine(comparison, today)
    const series = [
      { name: 'Planned', values: points.map(point => point.planned), color: colors.muted, dashedFrom: 0 },
      { name: 'Paid', values: points.map(point => point.actual), color: colors.inFill }
    ]
    return { ...pointLabels(points), series }
  }, [comparison, today, colors])
  const aim = plan.projectedFreeDate ? `, to finish in ${formatMonth(monthOf(plan.projectedFreeDate))}` : ''
  const changes = describeChanges(comparison)

  return (
    <Section title={TITLE} action={<PlanBadge status={comparison.status} />}>
      <Card>
        <Txt variant='strong'>{describeStanding(comparison)}</Txt>
        <Txt variant='small' tone='muted'>Saved on {formatDay(comparison.startedOn)}: {describeChoice(plan)}{aim}.</Txt>
        <LineChart title='Total planned and total paid' {...chart} />
      </Card>
      {changes !== '' && <Notice title='Your debts have changed since this plan'>{changes} Save a new plan to follow them all.</Notice>}
    </Section>
  )
}

export const PlanVersusActual = memo(function PlanVersusActual ({ standing }) {
  if (standing.plan) return <Comparison {...standing} />
  return (
    <Section title={TITLE}>
      <Card><Txt tone='muted'>Save this plan, and a chart here compares it with the payments that you record.</Txt></Card>
    </Section>
  )
})
