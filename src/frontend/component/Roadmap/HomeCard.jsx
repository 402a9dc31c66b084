import { t } from '@lingui/core/macro'
import { countedDebts } from '../../../shared/debts/debt.js'
import { liveRoadmapOf } from '../../../shared/roadmap/standing.js'
import { useStanding } from '../../hooks/useRoadmap.js'
import { useHasPulledOnce } from '../../hooks/useSync.js'
import { icons } from '../../theme/icons.js'
import { Card, Column, Icon, Row, Section, Txt, goTo } from '../Common/index.js'
import { MODULES } from '../Main/modules.js'
import { PaidOffBar } from '../Payoff/PaidOffBar.jsx'
import { describeAssumption, describeSetAside, describeStanding, formatMonthOf } from '../Payoff/wording.js'
import { PlanBadge } from './PlanBadge.jsx'

function Summary ({ title, caption, isDone, badge, children }) {
  return (
    <Section title={t`Roadmap`} action={badge}>
      <Card onPress={() => goTo(isDone ? 'PayoffProgress' : 'Roadmap')}>
        <Row gap='md'>
          <Icon icon={MODULES.Roadmap.icon} />
          <Column gap='none' grow>
            <Txt variant='strong'>{title}</Txt>
            <Txt variant='small' tone='muted'>{caption}</Txt>
          </Column>
          <Icon icon={icons.next} size={20} tone='muted' />
        </Row>
        {children}
      </Card>
    </Section>
  )
}

function UnderWay ({ standing }) {
  const { debts, comparison, isFollowed } = standing
  const roadmap = liveRoadmapOf(standing)
  const date = roadmap.freeOn && formatMonthOf(roadmap.freeOn)
  const notes = [
    date ? describeAssumption(roadmap, isFollowed) : t`See the least that gives you one, and where to get help.`,
    isFollowed && describeStanding(comparison),
    describeSetAside(debts)
  ]
  return (
    <Summary
      title={date ? t`Debt-free in ${date}` : t`No debt-free date yet`}
      caption={notes.filter(Boolean).join(' ')}
      badge={isFollowed && <PlanBadge status={comparison.status} />}
    >
      <PaidOffBar debts={countedDebts(debts)} />
    </Summary>
  )
}

export function RoadmapHomeCard () {
  const standing = useStanding()
  const hasPulledOnce = useHasPulledOnce()
  const { debts, open } = standing
  if (!hasPulledOnce) return null
  if (open.length > 0) return <UnderWay standing={standing} />
  if (debts.length === 0) return <Summary title={t`Your debt-free date`} caption={t`It shows here once you add a debt.`} />
  const setAside = describeSetAside(debts)
  if (setAside) return <Summary title={t`No open debts`} caption={setAside} isDone />
  return (
    <Summary title={t`You are debt-free`} caption={t`See how far you came.`} isDone><PaidOffBar debts={debts} /></Summary>
  )
}
