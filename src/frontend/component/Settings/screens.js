import AppLockScreen from './AppLockScreen.jsx'
import ParkedRecordsScreen from './ParkedRecordsScreen.jsx'
import ProfileScreen from './ProfileScreen.jsx'
import SettingsScreen from './SettingsScreen.jsx'

export const settingsScreens = [
  { name: 'Settings', path: 'settings', getComponent: () => SettingsScreen },
  { name: 'Profile', path: 'settings/profile', getComponent: () => ProfileScreen },
  { name: 'AppLock', path: 'settings/lock', getComponent: () => AppLockScreen },
  { name: 'ParkedRecords', path: 'settings/not-synced', getComponent: () => ParkedRecordsScreen }
]
