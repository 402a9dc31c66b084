import { View } from '../../platform/primitives'
import { themedStyles } from '../../styles/themedStyles.js'
import { navyTheme } from '../../theme/themes.js'
import { ThemeContext, useTheme } from '../../theme/useTheme.js'
import { Txt } from './Txt.jsx'

const useStyles = themedStyles(({ colors, radius, space }) => ({
  hero: { gap: space.md, padding: 20, borderRadius: radius.sheet, backgroundColor: colors.bar },
  alert: { backgroundColor: colors.dangerSurface }
}))

/** The one figure that leads a screen. Its children take colours that suit the navy; `alert` turns it red. */
export function Hero ({ label, figure, caption, alert, children }) {
  const styles = useStyles()
  const theme = useTheme()
  return (
    <View style={[styles.hero, alert && styles.alert]}>
      <ThemeContext value={alert ? theme : navyTheme}>
        <View>
          <Txt variant='label' tone={alert ? 'danger' : 'muted'}>{label}</Txt>
          <Txt variant='figure' tone={alert ? 'danger' : 'text'} testID='figure'>{figure}</Txt>
          {caption ? <Txt variant='small' tone='muted'>{caption}</Txt> : null}
        </View>
        {children}
      </ThemeContext>
    </View>
  )
}
