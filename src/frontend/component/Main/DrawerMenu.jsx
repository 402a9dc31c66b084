import { msg, t } from '@lingui/core/macro'
import { mdiBullseyeArrow, mdiShieldAccountOutline } from '@mdi/js'
import { useDrawerStatus } from '@react-navigation/drawer'
import { useState } from 'react'
import { ScrollView } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useForumBadge } from '../../hooks/useForumBadge.js'
import { useSession } from '../../hooks/useSession.js'
import { holdKeyboard } from '../../platform/holdKeyboard'
import { View } from '../../platform/primitives'
import { themedStyles } from '../../styles/themedStyles.js'
import { icons } from '../../theme/icons.js'
import { Header } from '../Common/Header.jsx'
import { Card, IconButton, ListRow, goTo } from '../Common/index.js'
import { MODULES } from './modules.js'

const SUBMENUS = [
  { label: msg`Plan ahead`, icon: mdiBullseyeArrow, names: ['Roadmap', 'PayoffProgress', 'CashFlow', 'Habits'] },
  { label: msg`Protect yourself`, icon: mdiShieldAccountOutline, names: ['LoanChecker', 'Documents', 'Help'] }
]

const useStyles = themedStyles(({ colors, space }) => ({
  menu: { flex: 1, backgroundColor: colors.background },
  content: { gap: space.sm, padding: space.md },
  nested: { paddingLeft: space.lg, borderTopWidth: 1, borderTopColor: colors.background }
}))

function MenuItem ({ name, subtitle, onOpen }) {
  const { icon, label } = MODULES[name]
  return <ListRow icon={icon} title={label} subtitle={subtitle} onPress={() => onOpen(name)} />
}

function ModerationItem ({ onOpen }) {
  const { queue } = useForumBadge()
  return <MenuItem name='Moderation' subtitle={queue > 0 && t`${queue} to review`} onOpen={onOpen} />
}

function Submenu ({ label, icon, names, onOpen }) {
  const styles = useStyles()
  const [open, setOpen] = useState(true)
  return (
    <Card flush>
      <ListRow
        icon={icon}
        title={label}
        aria-expanded={open}
        endIcon={open ? icons.fold : icons.unfold}
        onPress={() => setOpen(!open)}
      />
      {open && <View style={styles.nested}>{names.map(name => <MenuItem key={name} name={name} onOpen={onOpen} />)}</View>}
    </Card>
  )
}

export function DrawerMenu ({ navigation }) {
  const styles = useStyles()
  const { bottom } = useSafeAreaInsets()
  const { user } = useSession()
  // A closed drawer is only off the edge of the screen, where a keyboard or screen reader would still reach it.
  if (useDrawerStatus() === 'closed') return <View style={styles.menu} />

  function open (name) {
    navigation.closeDrawer()
    // In one step, a browser would put the new screen in place of the open drawer's entry and the one before it.
    setTimeout(goTo, 0, name)
  }

  return (
    <View ref={holdKeyboard} style={[styles.menu, { paddingBottom: bottom }]}>
      <Header
        title='Ahon'
        right={<IconButton icon={icons.close} label={t`Close menu`} onPress={() => navigation.closeDrawer()} />}
      />
      <ScrollView contentContainerStyle={styles.content}>
        {SUBMENUS.map(submenu => <Submenu key={submenu.label.id} {...submenu} onOpen={open} />)}
        <Card flush>
          {user.isModerator && <ModerationItem onOpen={open} />}
          <MenuItem name='Settings' onOpen={open} />
        </Card>
      </ScrollView>
    </View>
  )
}
