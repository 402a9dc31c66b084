import { AVATAR_KEYS } from '../../../../shared/forum/constants.js'
import { View } from '../../../platform/primitives'
import { themedStyles } from '../../../styles/themedStyles.js'
import { icons } from '../../../theme/icons.js'
import { FieldFrame, Icon, Touch } from '../../Common/index.js'
import { Avatar } from './Avatar.jsx'
import { DRAWINGS } from './drawings.js'

const useStyles = themedStyles(({ colors, space }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.xs },
  cell: { width: '25%', alignItems: 'center' },
  ring: { padding: 2, borderRadius: 36, borderWidth: 3, borderColor: 'transparent' },
  chosen: { borderColor: colors.primary },
  tick: { position: 'absolute', right: -2, bottom: -2, padding: 2, borderRadius: 12, backgroundColor: colors.primary }
}))

export function AvatarField ({ label, error, value, onChange }) {
  const styles = useStyles()
  return (
    <FieldFrame label={label} error={error}>
      <View role='radiogroup' aria-label={label} style={styles.grid}>
        {AVATAR_KEYS.map(key => (
          <Touch
            key={key}
            role='radio'
            aria-checked={key === value}
            label={DRAWINGS[key].label}
            onPress={() => onChange(key)}
            style={styles.cell}
          >
            <View style={[styles.ring, key === value && styles.chosen]}>
              <Avatar avatarKey={key} size={56} />
              {key === value && <View style={styles.tick}><Icon icon={icons.check} size={16} tone='onPrimary' /></View>}
            </View>
          </Touch>
        ))}
      </View>
    </FieldFrame>
  )
}
