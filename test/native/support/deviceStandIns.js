// Stand-ins for the native halves of libraries, which exist only on a phone. Most are the libraries' own.
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'))
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'))
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default)
jest.mock('@react-native-async-storage/async-storage', () => require('@react-native-async-storage/async-storage/jest/async-storage-mock'))
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'))
jest.mock('@react-native-clipboard/clipboard', () => require('@react-native-clipboard/clipboard/jest/clipboard-mock'))
jest.mock('@bugsnag/expo', () => ({ start: jest.fn(), notify: jest.fn(), isStarted: () => false }))
jest.mock('expo-file-system', () => require('./fileSystem.js'))
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn(async () => ({ uri: 'cache/printed.pdf' })) }))
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }))
jest.mock('expo-video', () => ({}))
jest.mock('expo-crypto', () => ({ ...jest.requireActual('expo-crypto'), randomUUID: require('node:crypto').randomUUID }))

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() }
}))

jest.mock('expo-screen-capture', () => {
  const screenGuards = new Set()
  return {
    screenGuards,
    preventScreenCaptureAsync: async () => screenGuards.add('secure'),
    allowScreenCaptureAsync: async () => screenGuards.delete('secure'),
    enableAppSwitcherProtectionAsync: async () => screenGuards.add('blur'),
    disableAppSwitcherProtectionAsync: async () => screenGuards.delete('blur')
  }
})

jest.mock('expo-secure-store', () => {
  const secrets = new Map()
  return {
    secrets,
    getItemAsync: async name => secrets.get(name) ?? null,
    setItemAsync: async (name, value) => { secrets.set(name, value) },
    deleteItemAsync: async name => { secrets.delete(name) }
  }
})

// A test of reminders replaces this with one that keeps what is scheduled.
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  AndroidNotificationVisibility: {},
  SchedulableTriggerInputTypes: {},
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: async () => ({ granted: false, canAskAgain: true, status: 'undetermined' }),
  getAllScheduledNotificationsAsync: async () => [],
  cancelAllScheduledNotificationsAsync: async () => {},
  dismissAllNotificationsAsync: async () => {},
  getLastNotificationResponse: () => null,
  addNotificationResponseReceivedListener: () => ({ remove () {} })
}))
