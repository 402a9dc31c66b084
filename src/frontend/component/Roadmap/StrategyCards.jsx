import { mdiRadioboxBlank, mdiRadioboxMarked } from '@mdi/js'
import { useWindowDimensions } from 'react-native'
import { formatMoney } from '../../../shared/money.js'
import { STRATEGY_NAMES, describeEnd } from '../../../shared/roadmap/wording.js'
import { textSize } from '../../platform/textSize'
import { themedStyles } from '../../styles/themedStyles.js'
import { Card, Column, Icon, Row, Txt } from '../Common/index.js'

const NARROWEST_CARD = 132

const useStyles = themedStyles(({ colors, space }) => ({
  cards: { alignItems: 'stretch' },
  card: { flexGrow: 1, flexBasis: 0, justifyContent: 'flex-start', padding: space.md, borderWidth: 2, borderColor: colors.card },
  chosen: { borderColor: colors.primary }
}))

/** Both strategies with the date and the interest of each. `roadmaps` holds one for each strategy. */
export function StrategyCards ({ roadmaps, value, onChange }) {
  const styles = useStyles()
  // Side by side, or one above the other when large text needs the room.
  const minWidth = textSize(NARROWEST_CARD * Math.min(2, useWindowDimensions().fontScale))
  return (
    <Row wrap role='radiogroup' aria-label='Strategy' style={styles.cards}>
      {Object.entries(roadmaps).map(([strategy, roadmap]) => {
        const chosen = strategy === value
        return (
          <Card key={strategy} role='radio' aria-checked={chosen} onPress={() => onChange(strategy)} style={[styles.card, { minWidth }, chosen && styles.chosen]}>
            <Row top>
              <Icon icon={chosen ? mdiRadioboxMarked : mdiRadioboxBlank} size={20} />
              <Txt variant='label' tone='primary' grow>{STRATEGY_NAMES[strategy]}</Txt>
            </Row>
            <Column gap='none'>
              <Txt variant={roadmap.freeOn ? 'title' : 'small'}>{describeEnd(roadmap)}</Txt>
              {roadmap.freeOn && <Txt variant='small' tone='muted'>{formatMoney(roadmap.totalInterest)} interest</Txt>}
            </Column>
          </Card>
        )
      })}
    </Row>
  )
}
