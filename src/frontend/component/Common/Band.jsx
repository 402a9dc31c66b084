import { View } from '../../platform/primitives'
import { themedStyles } from '../../styles/themedStyles.js'
import { navyTheme } from '../../theme/themes.js'
import { ThemeContext, useTheme } from '../../theme/useTheme.js'
import { Row } from './Layout.jsx'
import { Txt } from './Txt.jsx'

const useStyles = themedStyles(({ colors, radius, space }) => ({
  band: {
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    backgroundColor: colors.bar
  },
  alert: { backgroundColor: colors.dangerSurface },
  figures: { alignItems: 'flex-end', columnGap: space.lg, rowGap: space.xs },
  lead: { flexGrow: 1, maxWidth: '100%' },
  fact: { maxWidth: '100%' }
}))

/**
 * A tab's summary in one short strip, so that its list starts in the top third: a leading `figure`, and `facts`
 * (`{ label, value, tone? }`) beside it. Its children take colours that suit the navy; `alert` turns it red.
 */
export function Band ({ label, figure, facts = [], alert, children }) {
  const styles = useStyles()
  const theme = useTheme()
  return (
    <View style={[styles.band, alert && styles.alert]}>
      <ThemeContext value={alert ? theme : navyTheme}>
        <Row wrap style={styles.figures}>
          <View style={styles.lead}>
            <Txt variant='caption' tone={alert ? 'danger' : 'muted'}>{label}</Txt>
            <Txt variant='title' tone={alert ? 'danger' : 'text'} testID='figure'>{figure}</Txt>
          </View>
          {facts.filter(Boolean).map((fact, index) => (
            <View key={index} style={styles.fact}>
              <Txt variant='caption' tone='muted'>{fact.label}</Txt>
              <Txt variant='strong' tone={fact.tone}>{fact.value}</Txt>
            </View>
          ))}
        </Row>
        {children}
      </ThemeContext>
    </View>
  )
}
