import { msg, t } from '@lingui/core/macro'
import * as Notifications from 'expo-notifications'
import { Linking, Platform } from 'react-native'

const CHANNEL_ID = 'due-dates'

export const DELIVERY_NOTE = Platform.select({ android: msg`Android may hold a reminder back a little to save battery.` })
export const DENIED_HINT = msg`Notifications are off for Ahon. Turn them on in your phone’s settings to get reminders.`
export const openNotificationSettings = () => Linking.openSettings()

// Without a handler, a reminder that falls while the app is open is dropped.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false
  })
})

// Android shows its permission prompt only once a channel exists. iOS has no channels.
async function ensureChannel () {
  if (Platform.OS !== 'android') return
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: t`Due dates`,
    importance: Notifications.AndroidImportance.HIGH
  })
}

/** 'granted', 'denied' or 'undetermined'. Android reports "denied" before it has ever asked, hence `canAskAgain`. */
export async function readPermission () {
  const { status, canAskAgain } = await Notifications.getPermissionsAsync()
  if (status === 'granted') return 'granted'
  return canAskAgain ? 'undetermined' : 'denied'
}

export async function requestPermission () {
  await ensureChannel()
  const { status } = await Notifications.requestPermissionsAsync()
  return status === 'granted' ? 'granted' : 'denied'
}

let lastJob = Promise.resolve()

/** Runs jobs in order, so that a sign-out's clearing cannot be overtaken by an earlier rebuild. */
function inTurn (job) {
  lastJob = lastJob.then(job, job)
  return lastJob
}

/** Makes `reminders` the only pending ones. */
export const replaceReminders = reminders => inTurn(async () => {
  const wanted = new Set(reminders.map(({ id }) => id))
  for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
    if (!wanted.has(identifier)) await Notifications.cancelScheduledNotificationAsync(identifier)
  }

  await ensureChannel()
  // Those already listed are set again too: a force stop drops Android's alarms but not its list.
  for (const { id, at, title, body, due } of reminders) {
    if (at <= Date.now()) continue
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: { due } },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, channelId: CHANNEL_ID }
    })
  }
})

/** Removes the pending reminders and those already in the tray. */
export const clearReminders = () => inTurn(async () => {
  await Notifications.cancelAllScheduledNotificationsAsync()
  await Notifications.dismissAllNotificationsAsync()
})

/** A phone keeps the last tap by itself. */
export function holdReminderTaps () {}

/** Calls `onTap(due)` for each tapped reminder, the one that launched the app included. Returns its undoing. */
export function listenForTaps (onTap) {
  const handle = response => {
    const due = response?.notification.request.content.data?.due
    if (!due) return
    Notifications.clearLastNotificationResponse()
    onTap(due)
  }
  handle(Notifications.getLastNotificationResponse())
  const subscription = Notifications.addNotificationResponseReceivedListener(handle)
  return () => subscription.remove()
}
