import { Linking, Platform } from 'react-native'

const ANDROID_14 = 34

/** From Android 14 a reminder may come late until "Alarms & reminders" is allowed. The app cannot read whether it is. */
export const exactAlarmsNeedAllowing = () => Platform.OS === 'android' && Platform.Version >= ANDROID_14

export const openExactAlarmSettings = () =>
  Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM').catch(() => Linking.openSettings())
