import { DrawerActions, useIsFocused, useNavigation, useRoute } from '@react-navigation/native'
import { icons } from '../../theme/icons.js'
import { TutorialButton } from '../Help/TutorialButton.jsx'
import { SyncLine } from '../Settings/SyncLine.jsx'
import { IconButton } from './Button.jsx'
import { TAB_NAMES, goBack } from './navigate.js'
import { PlainScreen } from './PlainScreen.jsx'
import { UndoBar } from './UndoBar.jsx'

const WhileFocused = ({ children }) => useIsFocused() && children

/**
 * A page of the app: a PlainScreen with the menu (on a tab) or Back, the undo bar and the sync line.
 * `actions` are IconButtons for the header, and `footer` holds the main action.
 */
export function Screen ({ actions, ...page }) {
  const navigation = useNavigation()
  const { name } = useRoute()
  const isTab = TAB_NAMES.includes(name)
  const left = isTab
    ? <IconButton icon={icons.menu} label='Menu' onPress={() => navigation.dispatch(DrawerActions.openDrawer())} />
    : <IconButton icon={icons.back} label='Back' onPress={goBack} />
  return (
    <PlainScreen
      left={left}
      actions={<>{actions}{isTab && <TutorialButton tab={name} />}</>}
      overlay={<WhileFocused><UndoBar /></WhileFocused>}
      status={<WhileFocused><SyncLine /></WhileFocused>}
      aboveTabs={isTab}
      {...page}
    />
  )
}
