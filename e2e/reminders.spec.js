import { budgetLine } from '../test/support/budgetSources.js'
import { debtRecord } from '../test/support/records.js'
import { home } from './support/account.js'
import { PIN, setPin, tapPin } from './support/lock.js'
import { button, expect, field, keptOffline, test, text } from './support/test.js'

const MORNING = '2027-01-06T07:50:00+08:00'
const DUE_TOMORROW = debtRecord('nena', { dueDay: 7, reminderOn: true })
const BILL_TOMORROW = {
  collection: 'budgetLines',
  data: budgetLine('recurring', 185_000, '2027-01-07', 'month', { label: 'Kuryente', isBill: true, reminderOn: true })
}

async function shownTitles (page) {
  // Showing takes the browser a moment, and a list read during it would prove nothing.
  await page.waitForTimeout(500)
  return page.evaluate(async () => {
    const registration = await navigator.serviceWorker.ready
    return (await registration.getNotifications()).map(({ title }) => title).sort()
  })
}

async function jumpTo (page, dayAndTime) {
  await page.clock.pauseAt(`${dayAndTime}+08:00`)
  await page.clock.resume()
}

async function openAllowed (openPhone, options) {
  const page = await openPhone({ now: MORNING, permissions: ['notifications'], ...options })
  await keptOffline(page)
  await page.clock.runFor(1000)
  return page
}

const workerOf = page => page.context().serviceWorkers()[0]

/**
 * No driver can tap the system's tray, so the service worker is handed the event that a tap raises. Only a real tap
 * may open a window, so this gives back the address that the worker asked to open, if any.
 */
function tapReminder (page) {
  return workerOf(page).evaluate(async () => {
    const [notification] = await self.registration.getNotifications()
    const tap = new globalThis.NotificationEvent('notificationclick', { notification })
    self.clients.openWindow = address => address
    return new Promise(resolve => {
      tap.waitUntil = work => work.then(resolve, () => resolve())
      self.dispatchEvent(tap)
    })
  })
}

async function openWithReminderShown (openPhone, record) {
  const page = await openAllowed(openPhone, { records: [record] })
  await jumpTo(page, '2027-01-06T08:01:00')
  await expect.poll(() => shownTitles(page)).toHaveLength(1)
  return page
}

async function tapWithAppClosed (page) {
  await page.goto('about:blank')
  // The worker hears a moment later that the page has gone.
  await expect.poll(() => workerOf(page).evaluate(async () => (await self.clients.matchAll({ includeUncontrolled: true })).length)).toBe(0)
  await page.goto(await tapReminder(page))
}

test('check 12: a due tomorrow is announced at the set time, again on the day, and a tap opens it', async ({ openPhone }) => {
  const page = await openAllowed(openPhone, { records: [DUE_TOMORROW] })
  await button(page, 'Settings').first().click()
  await expect(text(page, 'In a browser, reminders appear only while Ahon is open.')).toBeVisible()
  await field(page, 'Reminder time').fill('18:30')
  await page.clock.runFor(1000)

  await page.clock.pauseAt('2027-01-06T18:29:55+08:00')
  expect(await shownTitles(page)).toEqual([])
  await page.clock.runFor(5000)
  await expect.poll(() => shownTitles(page)).toEqual(['You have something due tomorrow'])

  await page.clock.fastForward('24:00:00')
  await expect.poll(() => shownTitles(page)).toEqual(['You have something due today', 'You have something due tomorrow'])

  await page.clock.resume()
  await tapReminder(page)
  await expect(field(page, 'Amount')).toHaveValue('1,000.00')
})

test('opening three times after the set time shows nothing until tomorrow', async ({ openPhone }) => {
  const page = await openAllowed(openPhone, { now: '2027-01-06T09:05:00+08:00', records: [DUE_TOMORROW] })
  for (let opening = 0; opening < 2; opening++) {
    await page.reload()
    await page.getByRole('tab', { name: 'Home' }).waitFor()
    await page.clock.runFor(1000)
  }
  expect(await shownTitles(page)).toEqual([])
  await page.clock.pauseAt('2027-01-07T08:00:01+08:00')
  await expect.poll(() => shownTitles(page)).toEqual(['You have something due today'])
})

test('a bill’s reminder opens the bill, and marking it paid stops the next', async ({ openPhone }) => {
  const page = await openWithReminderShown(openPhone, BILL_TOMORROW)
  await tapReminder(page)
  await expect(text(page, '₱1,850.00, due Jan 7, 2027.')).toBeVisible()
  await button(page, 'Mark as paid').click()
  await button(page, 'Close').click()
  await expect(text(page, 'Due Jan 7 · paid')).toBeVisible()

  await page.clock.runFor(1000)
  await jumpTo(page, '2027-01-07T08:01:00')
  expect(await shownTitles(page)).toEqual([])
})

test('tapped with the app closed, a debt’s reminder opens its payment, once', async ({ openPhone }) => {
  const page = await openWithReminderShown(openPhone, DUE_TOMORROW)
  await tapWithAppClosed(page)
  await expect(field(page, 'Amount')).toHaveValue('1,000.00')
  await button(page, 'Back').click()
  await expect(home(page)).toBeVisible()
  await page.reload()
  await expect(home(page)).toBeVisible()
})

for (const [when, tap] of Object.entries({ closed: tapWithAppClosed, open: page => page.reload().then(() => tapReminder(page)) })) {
  test(`tapped with a locked app ${when}, a bill’s reminder waits for the PIN`, async ({ openPhone }) => {
    const page = await openWithReminderShown(openPhone, BILL_TOMORROW)
    await setPin(page)
    await tap(page)
    await expect(text(page, 'Enter your PIN')).toBeVisible()
    await tapPin(page, PIN)
    await expect(text(page, '₱1,850.00, due Jan 7, 2027.')).toBeVisible()
  })
}

test('signing out takes shown and pending reminders away', async ({ openPhone }) => {
  const page = await openWithReminderShown(openPhone, DUE_TOMORROW)
  await button(page, 'Settings').first().click()
  await page.getByRole('button', { name: /^Sign out/ }).click()
  await button(page, 'Sign out').click()
  await expect.poll(() => shownTitles(page)).toEqual([])
  await jumpTo(page, '2027-01-07T08:01:00')
  expect(await shownTitles(page)).toEqual([])
})

test('with permission denied the toggle is disabled and says where to allow it', async ({ openPhone }) => {
  // Granting a list denies whatever is not on it.
  const page = await openPhone({ permissions: [] })
  await button(page, 'Add your first debt').click()
  await expect(page.getByRole('switch', { name: 'Remind me' })).toBeDisabled()
  await expect(text(page, /Turn them on in your browser’s site settings/)).toBeVisible()
})
