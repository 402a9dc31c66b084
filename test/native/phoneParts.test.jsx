import AsyncStorage from '@react-native-async-storage/async-storage'
import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { paths } from 'expo-file-system'
import { secrets } from 'expo-secure-store'
import { shareAsync } from 'expo-sharing'
import { Linking, Platform, Share } from 'react-native'
import App from '../../App.jsx'
import { keyOnThisServer } from '../../src/frontend/helpers/account.js'
import { savePdf } from '../../src/frontend/platform/letterPdf'
import { readSecret, writeSecret } from '../../src/frontend/platform/secrets'
import { open, press, renderApp, settle, type } from './support/app.jsx'

const SIGN_IN = keyOnThisServer('signIn')

async function restart (meanwhile) {
  screen.unmount()
  await meanwhile()
  render(<App />)
  await settle()
  await settle()
}

test('a sign-in that the Keychain kept through an uninstall is ended, on the server too', async () => {
  const signOut = jest.fn(() => ({ signedOut: true }))
  await renderApp({ answers: { 'POST /auth/sign-out': signOut } })
  await restart(() => AsyncStorage.clear())
  expect(screen.getByText('Continue with Google')).toBeOnTheScreen()
  expect(signOut).toHaveBeenCalledTimes(1)
  expect([...secrets.keys()]).toEqual([])
})

test('an upgrade from the first release, which left no mark of its install, stays signed in', async () => {
  await renderApp()
  await restart(() => AsyncStorage.removeItem('installed'))
  expect(screen.getByRole('tab', { name: 'Home' })).toBeOnTheScreen()
})

test('a phone that the first release locked out, by storing an empty answer as its user, opens again', async () => {
  await renderApp({ profile: { fullName: 'Ana Reyes' } })
  const claims = Buffer.from(JSON.stringify({ sub: 'borrower', account: { googleSubject: '1' } })).toString('base64url')
  await restart(() => writeSecret(SIGN_IN, { accessToken: `e30.${claims}.unsigned`, user: null }))
  await open('Settings')
  expect(screen.getByText('Ana Reyes')).toBeOnTheScreen()
})

test('a phone whose storage will not open can still sign out', async () => {
  await renderApp()
  await restart(() => AsyncStorage.getAllKeys.mockRejectedValueOnce(new Error('Disk I/O error')))
  expect(screen.getByText(/would not open its storage/)).toBeOnTheScreen()
  await press('Sign out')
  expect(screen.getByText('Continue with Google')).toBeOnTheScreen()
  expect(await readSecret(SIGN_IN)).toBeNull()
})

async function signOutRemovingRecords () {
  await press(/^Signed in as/)
  await press('Also remove my records from this phone', 'checkbox')
  fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1))
  await settle(1000)
}

test('records are said to be off the phone only when they are', async () => {
  await renderApp()
  await open('Settings')
  AsyncStorage.getAllKeys.mockRejectedValueOnce(new Error('Disk I/O error'))
  await signOutRemovingRecords()
  expect(screen.getByText(/your records could not be removed/)).toBeOnTheScreen()

  screen.unmount()
  await renderApp()
  await open('Settings')
  await signOutRemovingRecords()
  expect(screen.getByText(/your records are off this phone/)).toBeOnTheScreen()
  expect(await AsyncStorage.getAllKeys()).toEqual(['installed'])
})

test('a letter is kept when the app is killed in the background just after typing', async () => {
  await renderApp({ records: [{ collection: 'drafts', id: 'letter', data: { templateKey: 'dispute', title: 'Letter', body: 'Dear' } }] })
  await open('DocumentEditor', { draftId: 'letter' })
  type('Letter', 'Dear Aling Nena')
  // No timer runs in the background, so only what is already under way can finish.
  await act(() => new Promise(resolve => jest.requireActual('node:timers').setImmediate(resolve)))
  expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).toContain('Dear Aling Nena')
})

test('a list\'s menu stays open under the share sheet, which iOS would otherwise close with it', async () => {
  let closeShareSheet
  jest.spyOn(Share, 'share').mockReturnValueOnce(new Promise(resolve => { closeShareSheet = resolve }))
  await renderApp()
  await open('Grocery')
  await press('Add items')
  type('Item to add', '2 kg bigas 52')
  await press('Add to list')
  await press('Done')
  await press('List options')
  await press(/^Share as text/)
  expect(Share.share).toHaveBeenCalledWith({ message: expect.stringContaining('bigas') })
  expect(screen.getByText('Share as text')).toBeOnTheScreen()

  await act(async () => closeShareSheet({ action: Share.dismissedAction }))
  expect(screen.queryByText('Share as text')).toBeNull()
})

test('a PDF whose share was cancelled is listed, and is shared again with no unlock or connection', async () => {
  await savePdf({ userId: 'borrower', name: 'letter-2027-01-06-ab12.pdf', body: 'Words' })
  await savePdf({ userId: 'sibling', name: 'letter-2027-01-07-cd34.pdf', body: 'Words' })
  await renderApp()
  await open('Documents')
  expect(screen.queryByText(/cd34/)).toBeNull()

  await press('Share letter-2027-01-06-ab12.pdf')
  expect(shareAsync).toHaveBeenLastCalledWith('documents/letters/borrower/letter-2027-01-06-ab12.pdf', expect.anything())
  await press('Remove letter-2027-01-06-ab12.pdf')
  await press('Remove')
  expect(screen.queryByText(/ab12/)).toBeNull()
  expect([...paths]).toEqual(['documents/letters/sibling/letter-2027-01-07-cd34.pdf'])
})

test('Settings leads to the switch for exact alarms, on Android 14 alone', async () => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34)
  const sendIntent = jest.spyOn(Linking, 'sendIntent').mockResolvedValue()
  await renderApp()
  await open('Settings')
  if (Platform.OS === 'ios') return expect(screen.queryByText('Get reminders on time')).toBeNull()

  await press(/^Get reminders on time/)
  expect(sendIntent).toHaveBeenCalledWith('android.settings.REQUEST_SCHEDULE_EXACT_ALARM')
})
