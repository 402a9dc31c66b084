import { mdiCheckboxBlankCircleOutline, mdiCheckboxMarkedCircle } from '@mdi/js'
import { StyleSheet } from 'react-native'
import { space } from '../../theme/sizes.js'
import { Icon } from './Icon.jsx'
import { Touch } from './Touch.jsx'

const styles = StyleSheet.create({ box: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-start', gap: space.md } })

/** Its `children` are part of the tap target. Without them, give it a `label`. */
export function Checkbox ({ checked, onChange, children, style, ...touch }) {
  return (
    <Touch role='checkbox' aria-checked={checked} onPress={() => onChange(!checked)} style={[styles.box, style]} {...touch}>
      <Icon
        icon={checked ? mdiCheckboxMarkedCircle : mdiCheckboxBlankCircleOutline}
        size={28}
        tone={checked ? 'good' : 'muted'}
      />
      {children}
    </Touch>
  )
}
