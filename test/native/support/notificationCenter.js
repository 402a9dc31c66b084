// A stand-in for expo-notifications that keeps what is scheduled, as a phone does. An identifier used again replaces the first.
const { AndroidImportance } = jest.requireActual('expo-notifications/build/NotificationChannelManager.types')
const { SchedulableTriggerInputTypes } = jest.requireActual('expo-notifications/build/Notifications.types')

const phone = { pending: new Map() }

export const notificationCenter = {
  phone,
  AndroidImportance,
  SchedulableTriggerInputTypes,
  setNotificationHandler: handler => { phone.handler = handler },
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: async () => phone.permission,
  requestPermissionsAsync: async () => (phone.permission = phone.answer),
  scheduleNotificationAsync: async request => { phone.pending.set(request.identifier, request) },
  getAllScheduledNotificationsAsync: async () => [...phone.pending.values()],
  cancelScheduledNotificationAsync: async identifier => { phone.pending.delete(identifier) },
  cancelAllScheduledNotificationsAsync: async () => phone.pending.clear(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: () => phone.lastTap,
  clearLastNotificationResponse: () => { phone.lastTap = null },
  addNotificationResponseReceivedListener (listener) {
    phone.tap = request => listener({ notification: { request } })
    return { remove () {} }
  }
}
