import { getDrawerStatusFromState } from '@react-navigation/drawer'

/**
 * A router for the tabs, given the drawer's `navigation`. A browser's Back reaches the tabs before their menu,
 * and would change the tab behind it, so they pass Back on while the menu is open.
 */
export const backClosesMenu = navigation => tabs => ({
  getStateForAction (state, action, options) {
    const isForMenu = action.type === 'GO_BACK' && getDrawerStatusFromState(navigation.getState()) === 'open'
    return isForMenu ? null : tabs.getStateForAction(state, action, options)
  }
})
