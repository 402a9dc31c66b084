import { act, fireEvent, screen } from '@testing-library/react-native'
import { dismissAllNotificationsAsync, phone, setNotificationChannelAsync } from 'expo-notifications'
import { AppState, Platform } from 'react-native'
import { dateAt } from '../../src/shared/calendar.js'
import { debtRecord } from '../support/records.js'
import { open, press, renderApp, settle, type } from './support/app.jsx'

jest.mock('expo-notifications', () => require('./support/notificationCenter.js').notificationCenter)

const GRANTED = { status: 'granted', canAskAgain: true }
// Android says "denied" before it has asked, and may ask once more after a refusal.
const NOT_ASKED = { status: Platform.OS === 'android' ? 'denied' : 'undetermined', canAskAgain: true }
const REFUSED = { status: 'denied', canAskAgain: Platform.OS === 'android' }

const dueTomorrow = debtRecord('nena', { dueDay: 7, reminderOn: true })
const pending = () => [...phone.pending.values()].sort((left, right) => left.trigger.date - right.trigger.date)
const atEight = day => dateAt(day, '08:00').getTime()

async function start (records, permission = GRANTED) {
  phone.permission = permission
  await renderApp({ records })
  await settle(1000)
}

async function comeBackToApp () {
  await act(async () => AppState.addEventListener.mock.calls.forEach(([event, listener]) => event === 'change' && listener('active')))
  await settle(1000)
}

async function switchReminderOn () {
  fireEvent(screen.getByLabelText('Remind me'), 'valueChange', true)
  await settle()
}

beforeEach(() => {
  jest.setSystemTime(dateAt('2027-01-06', '07:00'))
  jest.clearAllMocks()
  phone.pending.clear()
})

test('check 12: turning the reminder on asks for permission and schedules the set time, today and tomorrow', async () => {
  await start([], NOT_ASKED)
  phone.answer = GRANTED
  await open('DebtForm')
  type('Lender name', 'Aling Nena')
  type('Current balance', '1,000')
  type('Monthly interest rate (%)', '0')
  type('Minimum payment', '1,000')
  type('Due day', '7')
  await switchReminderOn()
  await press('Save')
  await settle(1000)

  expect(pending().map(({ content, trigger }) => [content.title, trigger])).toEqual([
    ['You have something due tomorrow', { type: 'date', date: atEight('2027-01-06'), channelId: 'due-dates' }],
    ['You have something due today', { type: 'date', date: atEight('2027-01-07'), channelId: 'due-dates' }]
  ])
  expect(JSON.stringify(pending())).not.toMatch(/Nena|1,000|₱/)
  expect(setNotificationChannelAsync.mock.calls.length > 0).toBe(Platform.OS === 'android')
  expect(await phone.handler.handleNotification()).toMatchObject({ shouldShowBanner: true })
})

test('a tap opens the due, and paying it cancels its reminders', async () => {
  await start([dueTomorrow])
  act(() => phone.tap(pending()[0]))
  await settle()
  await press('Save')
  await settle(1000)
  expect(pending()[0].trigger.date).toBe(atEight('2027-02-06'))
})

test('a tap that launches the app opens the due', async () => {
  phone.lastTap = { notification: { request: { content: { data: { due: { kind: 'debt', id: 'nena', date: '2027-01-07' } } } } } }
  await start([dueTomorrow])
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('1,000.00')
  expect(phone.lastTap).toBeNull()
})

test('40 debts keep the nearest 60 pending, also after the phone has dropped them', async () => {
  await start(Array.from({ length: 40 }, (_, index) => debtRecord(`debt-${index}`, { dueDay: 10 + index % 20, reminderOn: true })))
  const scheduled = pending()
  expect([scheduled.length, scheduled[59].trigger.date]).toEqual([60, atEight('2027-01-24')])
  phone.pending.clear()
  await comeBackToApp()
  expect(pending()).toEqual(scheduled)
})

test('closing the app keeps its reminders, and signing out clears them', async () => {
  await start([dueTomorrow])
  screen.unmount()
  await settle(1000)
  expect(pending()).not.toEqual([])

  await start([dueTomorrow])
  await open('Settings')
  await press(/^Signed in as/)
  fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1))
  await settle(1000)
  expect(pending()).toEqual([])
  expect(dismissAllNotificationsAsync).toHaveBeenCalled()
})

test('a refusal disables the toggle with a hint, until the phone’s settings allow it', async () => {
  await start([], NOT_ASKED)
  phone.answer = REFUSED
  await open('DebtForm')
  await switchReminderOn()
  expect(screen.getByLabelText('Remind me')).toHaveProp(Platform.select({ android: 'enabled', ios: 'disabled' }), Platform.OS === 'ios')
  expect(screen.getByText(/Turn them on in your phone’s settings/)).toBeOnTheScreen()

  phone.permission = GRANTED
  await comeBackToApp()
  expect(screen.queryByText(/Turn them on/)).toBeNull()
})
