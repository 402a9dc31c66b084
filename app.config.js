import packageJson from './package.json'

const NAVY = '#242F5C'
const APP_ID = process.env.APP_ID ?? 'ph.ahon.app'

// The stores take each upload only with a higher number than the last.
const BUILD_NUMBER = process.env.BUILD_NUMBER || '1'
if (!/^[1-9]\d{0,8}$/.test(BUILD_NUMBER)) throw new Error(`BUILD_NUMBER must be a whole number from 1 to 999999999, not "${BUILD_NUMBER}".`)

// The scheme that Google's iOS sign-in returns through is its client id with the parts reversed.
const iosClientId = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID
const googleSignIn = iosClientId
  ? [['@react-native-google-signin/google-signin', { iosUrlScheme: iosClientId.split('.').reverse().join('.') }]]
  : []

// Expo's template, expo-screen-capture and the libraries behind expo-notifications ask for these: storage, photos, overlays,
// push and launcher badges. DETECT_SCREEN_CAPTURE must stay: without it expo-screen-capture throws at start-up from Android 14.
const UNUSED_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_IMAGES',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.READ_APP_BADGE',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE'
]

export default {
  name: 'Ahon',
  slug: 'ahon',
  scheme: 'ahon',
  version: packageJson.version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APP_ID, buildNumber: BUILD_NUMBER },
  android: {
    package: APP_ID,
    versionCode: Number(BUILD_NUMBER),
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: NAVY },
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: UNUSED_PERMISSIONS
  },
  web: { output: 'single' },
  plugins: [
    // An app built with the iOS 27 SDK stops at launch unless it uses scenes.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 200, backgroundColor: NAVY }],
    ['expo-local-authentication', { faceIDPermission: 'Ahon uses Face ID to unlock your records.' }],
    './plugins/withRoomForRecords.cjs',
    // Listed first, so that it has the last word.
    './plugins/withoutPush.cjs',
    ['expo-notifications', { icon: './assets/mark.png', color: NAVY }],
    ...googleSignIn
  ]
}
