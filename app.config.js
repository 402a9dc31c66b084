const NAVY = '#242F5C'
const APP_ID = process.env.APP_ID ?? 'ph.ahon.app'

// The scheme that Google's iOS sign-in returns through is its client id with the parts reversed.
const iosClientId = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID
const googleSignIn = iosClientId
  ? [['@react-native-google-signin/google-signin', { iosUrlScheme: iosClientId.split('.').reverse().join('.') }]]
  : []

export default {
  name: 'Ahon',
  slug: 'ahon',
  scheme: 'ahon',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APP_ID },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: NAVY },
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: ['READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE', 'SYSTEM_ALERT_WINDOW'].map(name => `android.permission.${name}`)
  },
  web: { output: 'single' },
  plugins: [
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 200, backgroundColor: NAVY }],
    ['expo-local-authentication', { faceIDPermission: 'Ahon uses Face ID to unlock your records.' }],
    './plugins/withRoomForRecords.cjs',
    ...googleSignIn
  ]
}
