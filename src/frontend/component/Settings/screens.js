import AppLock from './AppLock.jsx'
import ParkedRecords from './ParkedRecords.jsx'
import Profile from './Profile.jsx'
import Settings from './Settings.jsx'

export const settingsScreens = [
  { name: 'Settings', path: 'settings', getComponent: () => Settings },
  { name: 'Profile', path: 'settings/profile', getComponent: () => Profile },
  { name: 'AppLock', path: 'settings/lock', getComponent: () => AppLock },
  { name: 'ParkedRecords', path: 'settings/not-synced', getComponent: () => ParkedRecords }
]
