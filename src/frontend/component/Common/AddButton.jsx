import { themedStyles } from '../../styles/themedStyles.js'
import { icons } from '../../theme/icons.js'
import { IconButton } from './Button.jsx'

const useStyles = themedStyles(({ colors, space }) => ({
  disc: {
    position: 'absolute',
    right: space.md,
    bottom: space.md,
    width: 56,
    height: 56,
    borderWidth: 2,
    borderColor: colors.background
  }
}))

/** Floats over the corner of a page, whose end leaves room for it. */
export function AddButton ({ label, icon = icons.add, onPress }) {
  const styles = useStyles()
  return <IconButton filled icon={icon} label={label} onPress={onPress} style={styles.disc} />
}
