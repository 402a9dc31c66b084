import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { View } from '../../platform/primitives'
import { themedStyles } from '../../styles/themedStyles.js'
import { navyTheme } from '../../theme/themes.js'
import { ThemeContext } from '../../theme/useTheme.js'
import { Txt } from './Txt.jsx'

const useStyles = themedStyles(({ colors, space }) => ({
  bar: { backgroundColor: colors.bar },
  row: { flexDirection: 'row', alignItems: 'center', minHeight: 56, paddingHorizontal: space.xs },
  title: { paddingHorizontal: space.sm }
}))

export function Header ({ title, left, right }) {
  const styles = useStyles()
  const { top } = useSafeAreaInsets()
  return (
    <View style={[styles.bar, { paddingTop: top }]}>
      <View style={styles.row}>
        <ThemeContext value={navyTheme}>
          {left}
          <Txt variant='title' role='heading' aria-level={1} numberOfLines={2} grow style={styles.title}>{title}</Txt>
          {right}
        </ThemeContext>
      </View>
    </View>
  )
}
