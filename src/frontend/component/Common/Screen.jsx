import { t } from '@lingui/core/macro'
import { DrawerActions, useIsFocused, useRoute } from '@react-navigation/native'
import { createContext, useContext } from 'react'
import { icons } from '../../theme/icons.js'
import { AddButton } from './AddButton.jsx'
import { IconButton } from './Button.jsx'
import { TAB_NAMES, goBack, navigationRef } from './navigate.js'
import { PlainScreen } from './PlainScreen.jsx'
import { UndoBar } from './UndoBar.jsx'

/** What the features add to every page, given by the app's root: a `status` element and a `TabAction` component. */
export const ScreenExtras = createContext(null)

const WhileFocused = ({ children }) => useIsFocused() && children
const MenuButton = () => (
  <IconButton icon={icons.menu} label={t`Menu`} onPress={() => navigationRef.dispatch(DrawerActions.openDrawer())} />
)
const BackButton = () => <IconButton icon={icons.back} label={t`Back`} onPress={goBack} />

// Made once, so that React passes over them when a screen's data changes.
const MENU_BUTTON = <MenuButton />
const BACK_BUTTON = <BackButton />
const UNDO_BAR = <WhileFocused><UndoBar /></WhileFocused>
const UNDO_BAR_ABOVE_ADD = <WhileFocused><UndoBar raised /></WhileFocused>

/**
 * A page of the app: a PlainScreen with the menu (on a tab) or Back, the undo bar and the sync line.
 * `actions` are IconButtons for the header. The main action is in `footer`, or is `add`: `{ label, onPress, icon? }`.
 */
export function Screen ({ actions, add, ...page }) {
  const { name } = useRoute()
  const { status, TabAction } = useContext(ScreenExtras)
  const isTab = TAB_NAMES.includes(name)
  return (
    <PlainScreen
      left={isTab ? MENU_BUTTON : BACK_BUTTON}
      actions={<>{actions}{isTab && <TabAction tab={name} />}</>}
      overlay={<>{add && <AddButton {...add} />}{add ? UNDO_BAR_ABOVE_ADD : UNDO_BAR}</>}
      status={<WhileFocused>{status}</WhileFocused>}
      aboveTabs={isTab}
      roomAtEnd={Boolean(add)}
      {...page}
    />
  )
}
