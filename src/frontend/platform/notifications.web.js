// A browser cannot schedule a notification, so the open page keeps the list and shows each when its time comes.
import { msg } from '@lingui/core/macro'
import { dayOf } from '../../shared/calendar.js'

// Timers stand still while a computer sleeps, so the clock is read again at least this often.
const LONGEST_WAIT_MS = 60_000

// iPhone browsers have no Notification outside an installed app, and no page has a service worker over plain http.
const isSupported = 'Notification' in window && 'serviceWorker' in navigator

export const DELIVERY_NOTE = msg`In a browser, reminders appear only while Ahon is open.`
export const DENIED_HINT = isSupported
  ? msg`Notifications are off for this site. Turn them on in your browser’s site settings to get reminders.`
  : msg`This browser cannot show notifications. Use the phone app or another browser to get reminders.`
export const openNotificationSettings = null

let pending = []
let timer
let tapListener = null
let heldTap = null

function announceTap (due) {
  heldTap = tapListener ? null : due
  tapListener?.(due)
}

/** Takes the taps that public/reminder-taps.js passes on. One that comes while the app is loading or locked waits for it. */
export function holdReminderTaps () {
  if (!isSupported) return
  navigator.serviceWorker.addEventListener('message', ({ data }) => {
    if (data?.tappedDue) announceTap(data.tappedDue)
  })
  const { due: kind, id, date } = Object.fromEntries(new URLSearchParams(location.hash.slice(1)))
  if (!kind) return
  history.replaceState(null, '', '/')
  announceTap({ kind, id, date })
}

export async function readPermission () {
  if (!isSupported) return 'denied'
  return Notification.permission === 'default' ? 'undetermined' : Notification.permission
}

export async function requestPermission () {
  await Notification.requestPermission()
  return readPermission()
}

// Android's Chrome refuses `new Notification()`; every browser accepts this.
async function show ({ id, title, body, due }) {
  if (Notification.permission !== 'granted') return
  const registration = await navigator.serviceWorker.ready
  await registration.showNotification(title, { body, tag: id, data: { due } })
}

function showThoseDue () {
  const now = Date.now()
  // After a long sleep, yesterday's "due tomorrow" would be wrong.
  pending.filter(({ at }) => at <= now && dayOf(at) === dayOf(now)).forEach(show)
  pending = pending.filter(({ at }) => at > now)
}

function waitForNext () {
  clearTimeout(timer)
  if (pending.length === 0) return
  timer = setTimeout(() => {
    showThoseDue()
    waitForNext()
  }, Math.min(pending[0].at - Date.now(), LONGEST_WAIT_MS))
}

export async function replaceReminders (reminders) {
  // A background tab's timer runs late, and the new list no longer holds what it was about to show.
  showThoseDue()
  pending = reminders
  waitForNext()
}

export async function clearReminders () {
  pending = []
  heldTap = null
  waitForNext()
  if (await readPermission() !== 'granted') return
  const registration = await navigator.serviceWorker.getRegistration()
  for (const notification of await registration?.getNotifications() ?? []) notification.close()
}

export function listenForTaps (onTap) {
  tapListener = onTap
  if (heldTap) announceTap(heldTap)
  return () => { tapListener = null }
}
