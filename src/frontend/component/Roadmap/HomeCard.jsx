import { countedDebts } from '../../../shared/debts/debt.js'
import { describeEnd, describeStanding } from '../../../shared/roadmap/wording.js'
import { useCapacity, useLiveRoadmap, useStanding } from '../../hooks/useRoadmap.js'
import { icons } from '../../theme/icons.js'
import { Card, Column, Icon, Row, Section, Txt, goTo } from '../Common/index.js'
import { MODULES } from '../Main/modules.js'
import { PaidOffBar } from '../Payoff/PaidOffBar.jsx'
import { PlanBadge } from './PlanBadge.jsx'

function Summary ({ title, caption, to = 'Roadmap', badge, children }) {
  return (
    <Section title='Roadmap' action={badge}>
      <Card onPress={() => goTo(to)}>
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

function UnderWay ({ standing, debts }) {
  const { comparison, today } = standing
  const roadmap = useLiveRoadmap(standing)
  const { shortfall } = useCapacity(roadmap, today)
  return (
    <Summary
      title={roadmap.freeOn ? `Debt-free in ${describeEnd(roadmap)}` : 'No debt-free date yet'}
      caption={comparison ? describeStanding(comparison) : 'On minimums alone. Make a plan to get there sooner.'}
      badge={comparison && <PlanBadge status={comparison.status} />}
    >
      <PaidOffBar debts={debts} />
      {shortfall && <Txt variant='small' tone='warning'>This needs more than your budget’s capacity.</Txt>}
    </Summary>
  )
}

export function RoadmapHomeCard () {
  const standing = useStanding()
  const debts = countedDebts(standing.debts)
  if (standing.open.length > 0) return <UnderWay standing={standing} debts={debts} />
  if (debts.length === 0) return <Summary title='Your debt-free date' caption='It shows here once you add a debt.' />
  return <Summary title='You are debt-free' caption='See how far you came.' to='PayoffProgress'><PaidOffBar debts={debts} /></Summary>
}
