import { StyleSheet } from 'react-native'
import { useLacksLivingCosts } from '../../hooks/useBudget.js'
import { space } from '../../theme/sizes.js'
import { Column, Row, Txt } from '../Common/index.js'
import { planFacts } from './planFacts.js'

const styles = StyleSheet.create({
  figures: { columnGap: space.sm, rowGap: space.xs },
  figure: { maxWidth: '100%' }
})

/** What is needed, what there is, and the gap, side by side. */
export function PlanFigures ({ plan }) {
  const facts = Object.entries(planFacts(plan, useLacksLivingCosts())).filter(([, fact]) => fact)
  return (
    <Row wrap spread style={styles.figures}>
      {facts.map(([name, { label, value, tone }]) => (
        <Column key={name} gap='none' style={styles.figure}>
          <Txt variant='caption' tone='muted'>{label}</Txt>
          <Txt variant='strong' tone={tone} testID={`plan-${name}`}>{value}</Txt>
        </Column>
      ))}
    </Row>
  )
}
