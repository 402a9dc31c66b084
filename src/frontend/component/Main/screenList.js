import { budgetScreens } from '../Budget/screens.js'
import { TAB_NAMES } from '../Common/navigate.js'
import { debtScreens } from '../Debts/screens.js'
import { documentScreens } from '../Documents/screens.js'
import { forumScreens } from '../Forum/screens.js'
import { groceryScreens } from '../Grocery/screens.js'
import { habitScreens } from '../Habits/screens.js'
import { helpScreens } from '../Help/screens.js'
import { homeScreens } from '../Home/screens.js'
import { householdScreens } from '../Household/screens.js'
import { lenderScreens } from '../Lenders/screens.js'
import { moderationScreens } from '../Moderation/screens.js'
import { paydayScreens } from '../Payday/screens.js'
import { roadmapScreens } from '../Roadmap/screens.js'
import { settingsScreens } from '../Settings/screens.js'

// A screen is `{ name, path, getComponent, getId? }`. Metro inlines imports, so its code first runs when it is opened.
const SCREENS = [
  homeScreens, debtScreens, paydayScreens, roadmapScreens, groceryScreens, householdScreens, budgetScreens, habitScreens,
  forumScreens, moderationScreens, lenderScreens, documentScreens, helpScreens, settingsScreens
].flat()

export const TAB_SCREENS = TAB_NAMES.flatMap(name => SCREENS.filter(screen => screen.name === name))
export const STACK_SCREENS = SCREENS.filter(screen => !TAB_NAMES.includes(screen.name))

const pathsOf = screens => Object.fromEntries(screens.map(({ name, path }) => [name, path]))

/** Every screen has an address, and one opened by its address has the tabs behind it. */
export const LINKING = {
  prefixes: ['ahon://'],
  config: {
    initialRouteName: 'TabsWithMenu',
    screens: { TabsWithMenu: { screens: { Tabs: { screens: pathsOf(TAB_SCREENS) } } }, ...pathsOf(STACK_SCREENS) }
  }
}
