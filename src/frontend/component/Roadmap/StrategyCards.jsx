import { t } from '@lingui/core/macro'
import { mdiRadioboxBlank, mdiRadioboxMarked } from '@mdi/js'
import { memo } from 'react'
import { useWindowDimensions } from 'react-native'
import { formatMoney } from '../../../shared/money.js'
import { textSize } from '../../platform/textSize'
import { themedStyles } from '../../styles/themedStyles.js'
import { Card, Column, Icon, Row, Txt } from '../Common/index.js'
import { STRATEGY_NAMES, describeDate } from '../Payoff/wording.js'

const NARROWEST_CARD = 132

const useStyles = themedStyles(({ colors, space }) => ({
  cards: { alignItems: 'stretch' },
  card: {
    flexGrow: 1,
    flexBasis: 0,
    justifyContent: 'flex-start',
    padding: space.md,
    borderWidth: 2,
    borderColor: colors.card
  },
  chosen: { borderColor: colors.primary }
}))

/** The strategies with the date and the interest of each. `roadmaps` holds the one of each. */
export const StrategyCards = memo(function StrategyCards ({ roadmaps, value, onChange }) {
  const styles = useStyles()
  // Side by side, or one above the other when large text needs the room.
  const minWidth = textSize(NARROWEST_CARD * Math.min(2, useWindowDimensions().fontScale))
  return (
    <Row wrap role='radiogroup' aria-label={t`Strategy`} style={styles.cards}>
      {Object.entries(roadmaps).map(([strategy, roadmap]) => {
        const chosen = strategy === value
        const cost = formatMoney(roadmap.interest + roadmap.lateCharges)
        return (
          <Card
            key={strategy}
            role='radio'
            aria-checked={chosen}
            onPress={() => onChange(strategy)}
            style={[styles.card, { minWidth }, chosen && styles.chosen]}
          >
            <Row top>
              <Icon icon={chosen ? mdiRadioboxMarked : mdiRadioboxBlank} size={20} />
              <Txt variant='label' tone='primary' grow>{STRATEGY_NAMES[strategy]}</Txt>
            </Row>
            <Column gap='none'>
              <Txt variant={roadmap.freeOn ? 'title' : 'small'}>{describeDate(roadmap)}</Txt>
              {roadmap.freeOn && (
                <Txt variant='small' tone='muted'>
                  {roadmap.lateCharges > 0 ? t`${cost} in charges` : t`${cost} interest`}
                </Txt>
              )}
            </Column>
          </Card>
        )
      })}
    </Row>
  )
})
