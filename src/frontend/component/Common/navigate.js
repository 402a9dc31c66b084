import { createNavigationContainerRef } from '@react-navigation/native'
import { showUndoBar } from './UndoBar.jsx'

export const TAB_NAMES = ['Debts', 'Grocery', 'Home', 'Budget', 'Forum']

export const navigationRef = createNavigationContainerRef()

/**
 * Opens any screen by name from anywhere. Going to a tab closes the screens above the tabs, and its params are always
 * new, so that it leaves the period that it was last stepped to.
 */
export function goTo (name, params) {
  if (TAB_NAMES.includes(name)) {
    const tab = { screen: name, params: { ...params } }
    navigationRef.navigate('TabsWithMenu', { screen: 'Tabs', params: tab }, { pop: true })
  } else {
    navigationRef.navigate(name, params)
  }
}

export function goBack () {
  if (navigationRef.canGoBack()) navigationRef.goBack()
}

/** Leaves a form, and says on the screen behind it what happened, with Undo when `undo` is given. */
export function goBackSaying (message, undo) {
  showUndoBar(message, undo)
  goBack()
}
