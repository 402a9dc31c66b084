import { plural, t } from '@lingui/core/macro'
import { memo, useMemo } from 'react'
import { formatDay } from '../../../shared/calendar.js'
import { formatMoney } from '../../../shared/money.js'
import { planLine } from '../../../shared/roadmap/comparison.js'
import { useTheme } from '../../theme/useTheme.js'
import { LineChart } from '../Charts/LineChart.jsx'
import { Card, Notice, Section, Txt } from '../Common/index.js'
import { pointLabels } from '../Payoff/pointLabels.js'
import { describeStanding, formatMonthOf } from '../Payoff/wording.js'
import { PlanBadge } from './PlanBadge.jsx'

function describeChanges ({ leftOut, dropped }) {
  const added = leftOut.length
  return [
    added > 0 && plural(added, {
      1: '# debt that you owe now is not in it.',
      other: '# debts that you owe now are not in it.'
    }),
    dropped > 0 && plural(dropped, {
      1: '# debt in it was deleted, archived or moved to another loan.',
      other: '# debts in it were deleted, archived or moved to another loan.'
    })
  ].filter(Boolean).join(' ')
}

function describePlan ({ projectedFreeDate }, { startedOn, paidAhead }) {
  const day = formatDay(startedOn)
  const date = projectedFreeDate && formatMonthOf(projectedFreeDate)
  const amount = formatMoney(paidAhead)
  const ahead = paidAhead > 0 && t`Another ${amount} was paid ahead, and counts on its due date.`
  return [ahead, date ? t`Saved on ${day}, to finish in ${date}.` : t`Saved on ${day}.`].filter(Boolean).join(' ')
}

function Comparison ({ plan, comparison, today }) {
  const { colors } = useTheme()
  const chart = useMemo(() => {
    const points = planLine(comparison, today)
    const series = [
      { name: t`Planned`, values: points.map(point => point.planned), color: colors.muted, dashedFrom: 0 },
      { name: t`Paid`, values: points.map(point => point.actual), color: colors.inFill }
    ]
    return { ...pointLabels(points), series }
  }, [comparison, today, colors])
  const changes = describeChanges(comparison)

  return (
    <Section title={t`Planned versus actual`} action={<PlanBadge status={comparison.status} />}>
      <Card>
        <Txt variant='strong'>{describeStanding(comparison)}</Txt>
        <Txt variant='small' tone='muted'>{describePlan(plan, comparison)}</Txt>
        <LineChart title={t`Total planned and total paid`} {...chart} />
      </Card>
      {changes !== '' && (
        <Notice title={t`Your debts have changed since this plan`}>{changes} {t`Save a new plan to follow them all.`}</Notice>
      )}
    </Section>
  )
}

export const PlanVersusActual = memo(function PlanVersusActual ({ standing }) {
  if (standing.plan) return <Comparison {...standing} />
  return (
    <Section title={t`Planned versus actual`}>
      <Card>
        <Txt tone='muted'>{t`Save this plan, and a chart here compares it with the payments that you record.`}</Txt>
      </Card>
    </Section>
  )
})
