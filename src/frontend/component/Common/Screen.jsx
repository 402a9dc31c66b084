import { DrawerActions, useIsFocused, useRoute } from '@react-navigation/native'
import { icons } from '../../theme/icons.js'
import { TutorialButton } from '../Help/TutorialButton.jsx'
import { SyncLine } from '../Settings/SyncLine.jsx'
import { IconButton } from './Button.jsx'
import { TAB_NAMES, goBack, navigationRef } from './navigate.js'
import { PlainScreen } from './PlainScreen.jsx'
import { UndoBar } from './UndoBar.jsx'

const WhileFocused = ({ children }) => useIsFocused() && children

// Made once, so that React passes over them when a screen's data changes.
const MENU_BUTTON = <IconButton icon={icons.menu} label='Menu' onPress={() => navigationRef.dispatch(DrawerActions.openDrawer())} />
const BACK_BUTTON = <IconButton icon={icons.back} label='Back' onPress={goBack} />
const UNDO_BAR = <WhileFocused><UndoBar /></WhileFocused>
const SYNC_LINE = <WhileFocused><SyncLine /></WhileFocused>

/**
 * A page of the app: a PlainScreen with the menu (on a tab) or Back, the undo bar and the sync line.
 * `actions` are IconButtons for the header, and `footer` holds the main action.
 */
export function Screen ({ actions, ...page }) {
  const { name } = useRoute()
  const isTab = TAB_NAMES.includes(name)
  return (
    <PlainScreen
      left={isTab ? MENU_BUTTON : BACK_BUTTON}
      actions={<>{actions}{isTab && <TutorialButton tab={name} />}</>}
      overlay={UNDO_BAR}
      status={SYNC_LINE}
      aboveTabs={isTab}
      {...page}
    />
  )
}
