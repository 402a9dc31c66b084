import { act, screen } from '@testing-library/react-native'
import { phone } from 'expo-notifications'
import { chooseLanguage } from '../../src/frontend/hooks/useLanguage.js'
import { debtRecord } from '../support/records.js'
import { open, press, renderApp, settle } from './support/app.jsx'

jest.mock('expo-notifications', () => require('./support/notificationCenter.js').notificationCenter)
// One sentence is enough to tell the languages apart, and rewording the real catalogue then breaks nothing here.
jest.mock('../../src/locales/fil.po', () => ({ messages: { 'reminders.body': ['Buksan ang Ahon.'] } }))

const reminderTexts = () => [...new Set([...phone.pending.values()].map(({ content }) => content.body))]

beforeEach(() => { phone.permission = { status: 'granted', canAskAgain: true } })
afterEach(() => act(() => chooseLanguage('en')))

test('a language chosen in Settings rewords the scheduled reminders, and Settings stays open', async () => {
  await renderApp({ records: [debtRecord('nena', { reminderOn: true })] })
  await settle(1000)
  expect(reminderTexts()).toEqual(['Open Ahon to see it.'])

  await open('Settings')
  await press('Filipino', 'radio')
  await settle(1000)
  expect(reminderTexts()).toEqual(['Buksan ang Ahon.'])
  expect(screen.getByRole('radio', { name: 'Filipino' })).toBeChecked()
})

test('the language can be chosen before signing in', async () => {
  await renderApp({ signedIn: false })
  await press('Filipino', 'radio')
  expect(screen.getByRole('radio', { name: 'Filipino' })).toBeChecked()
})
