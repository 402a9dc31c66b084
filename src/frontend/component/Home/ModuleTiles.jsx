import { t } from '@lingui/core/macro'
import { memo } from 'react'
import { StyleSheet, useWindowDimensions } from 'react-native'
import { textSize } from '../../platform/textSize'
import { space } from '../../theme/sizes.js'
import { Card, Icon, Row, Section, Txt, goTo } from '../Common/index.js'
import { MODULES } from '../Main/modules.js'

const TILES = [
  'Debts', 'Grocery', 'Budget', 'Roadmap', 'PayoffProgress', 'CashFlow', 'Habits', 'LoanChecker', 'Documents', 'Forum', 'Help', 'Settings'
]

const TILE_WIDTH = 72

const styles = StyleSheet.create({
  grid: { alignItems: 'stretch' },
  tile: { flexGrow: 1, maxWidth: '100%', alignItems: 'center', gap: space.xs, paddingHorizontal: 2, paddingVertical: space.sm }
})

export const ModuleTiles = memo(function ModuleTiles () {
  // Four across, or fewer when large text needs the room.
  const flexBasis = textSize(TILE_WIDTH * useWindowDimensions().fontScale)
  return (
    <Section title={t`All tools`}>
      <Row wrap style={styles.grid}>
        {TILES.map(name => (
          <Card key={name} testID='tile' onPress={() => goTo(name)} style={[styles.tile, { flexBasis }]}>
            <Icon icon={MODULES[name].icon} />
            <Txt variant='caption' tone='primary' centered>{MODULES[name].label}</Txt>
          </Card>
        ))}
      </Row>
    </Section>
  )
})
