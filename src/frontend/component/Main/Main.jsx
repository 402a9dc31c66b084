import { createDrawerNavigator } from '@react-navigation/drawer'
import { DefaultTheme, NavigationContainer } from '@react-navigation/native'
import { useEffect, useMemo } from 'react'
import { useLeavingOnBackWhileLocked } from '../../hooks/useLock.js'
import { useAccount } from '../../hooks/useSession.js'
import { createStack, createTabs } from '../../platform/navigators'
import { useTheme } from '../../theme/useTheme.js'
import { ErrorBoundary } from '../Common/ErrorBoundary.jsx'
import { goTo, navigationRef } from '../Common/navigate.js'
import { ScreenExtras } from '../Common/Screen.jsx'
import { hideUndoBar } from '../Common/UndoBar.jsx'
import { TutorialButton } from '../Help/TutorialButton.jsx'
import { AfterUnlock } from '../Login/Lock/AfterUnlock.jsx'
import { WayOut } from '../Login/WayOut.jsx'
import { ReminderScheduler } from '../Reminders/ReminderScheduler.jsx'
import { SyncLine } from '../Settings/SyncLine.jsx'
import { backClosesMenu } from './backClosesMenu.js'
import { BottomBar } from './BottomBar.jsx'
import { DrawerMenu } from './DrawerMenu.jsx'
import { LINKING, STACK_SCREENS, TAB_SCREENS } from './screenList.js'

const Drawer = createDrawerNavigator()
const Stack = createStack()
const Tab = createTabs()

const OWN_HEADER = { headerShown: false }
// A swipe from the edge means Back, so the drawer opens only from its button.
const DRAWER_OPTIONS = {
  ...OWN_HEADER,
  drawerType: 'front',
  swipeEdgeWidth: 0,
  drawerStyle: { width: 300, overflow: 'hidden' }
}
// The browser's history is shared with the family, so no title names a screen or a lender.
const PLAIN_TITLE = { enabled: false }

const SCREEN_EXTRAS = { status: <SyncLine />, TabAction: TutorialButton }

// A change of language draws the app afresh, and it reopens where this sign-in last was.
const placeByAccount = new WeakMap()

const WAY_OUT = <WayOut />

const guardScreen = ({ route, children }) => (
  <ErrorBoundary footer={WAY_OUT} onLeave={route.name === 'Home' ? undefined : () => goTo('Home')}>
    <AfterUnlock>{children}</AfterUnlock>
  </ErrorBoundary>
)
const unguarded = ({ children }) => children

function Tabs ({ navigation }) {
  return (
    <Tab.Navigator
      initialRouteName='Home'
      backBehavior='history'
      UNSTABLE_router={backClosesMenu(navigation)}
      screenOptions={OWN_HEADER}
      screenLayout={guardScreen}
      tabBar={bar => <BottomBar {...bar} />}
    >
      {TAB_SCREENS.map(({ name, getComponent }) => <Tab.Screen key={name} name={name} getComponent={getComponent} />)}
    </Tab.Navigator>
  )
}

// The drawer lies inside the stack, so that opening or closing a page does not redraw it.
function TabsWithMenu () {
  return (
    <Drawer.Navigator screenOptions={DRAWER_OPTIONS} drawerContent={menu => <DrawerMenu {...menu} />}>
      <Drawer.Screen name='Tabs' component={Tabs} />
    </Drawer.Navigator>
  )
}

const navigationThemeOf = ({ dark, colors: { background } }) =>
  ({ ...DefaultTheme, dark, colors: { ...DefaultTheme.colors, background, card: background } })

/** The signed-in app: a stack whose first page is the five tabs and their menu. */
export function Main () {
  const account = useAccount()
  const theme = useTheme()
  const navigationTheme = useMemo(() => navigationThemeOf(theme), [theme])

  // An undo belongs to the account that made the change.
  useEffect(() => hideUndoBar, [])
  useLeavingOnBackWhileLocked()

  return (
    <NavigationContainer
      ref={navigationRef}
      linking={LINKING}
      theme={navigationTheme}
      documentTitle={PLAIN_TITLE}
      initialState={placeByAccount.get(account)}
      onStateChange={place => placeByAccount.set(account, place)}
    >
      <ScreenExtras value={SCREEN_EXTRAS}>
        <Stack.Navigator screenOptions={OWN_HEADER} screenLayout={guardScreen}>
          <Stack.Screen name='TabsWithMenu' component={TabsWithMenu} layout={unguarded} />
          {STACK_SCREENS.map(({ name, getId, getComponent }) => <Stack.Screen key={name} name={name} getId={getId} getComponent={getComponent} />)}
        </Stack.Navigator>
      </ScreenExtras>
      <ReminderScheduler />
    </NavigationContainer>
  )
}
