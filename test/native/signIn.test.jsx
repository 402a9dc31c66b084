import AsyncStorage from '@react-native-async-storage/async-storage'
import { GoogleSignin } from '@react-native-google-signin/google-signin'
import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { authenticateAsync } from 'expo-local-authentication'
import { screenGuards } from 'expo-screen-capture'
import { secrets } from 'expo-secure-store'
import { BackHandler, DeviceEventEmitter, Platform } from 'react-native'
import App from '../../App.jsx'
import { open, press, renderApp, settle } from './support/app.jsx'

jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: { configure: jest.fn(), hasPlayServices: jest.fn(), signIn: jest.fn(), signOut: jest.fn() }
}))
jest.mock('expo-local-authentication', () => ({ hasHardwareAsync: async () => true, isEnrolledAsync: async () => true, authenticateAsync: jest.fn() }))

const ACCESS_TOKEN = 'e30.e30.unsigned'

async function openPublicApp () {
  const signIn = jest.fn(() => ({ accessToken: ACCESS_TOKEN, user: { id: 'ana', googleSubject: '1', displayName: 'Ana' } }))
  await renderApp({
    signedIn: false,
    answers: {
      'GET /auth/config': { mode: 'public', googleWebClientId: 'web-client' },
      'POST /auth/google': signIn,
      'GET /sync': { records: [], cursor: 'epoch:0', epoch: 'epoch', more: false, serverTime: new Date().toISOString() }
    }
  })
  return signIn
}

async function tapPin () {
  for (const digit of '290417') await press(digit)
}

async function setPin () {
  await open('AppLock')
  await press('Set a PIN')
  await tapPin()
  await tapPin()
  await press('I wrote it down')
}

test('Google\'s ID token signs in, the access token stays in secure storage, and Skip is stored', async () => {
  const signIn = await openPublicApp()
  GoogleSignin.signIn.mockResolvedValue({ type: 'success', data: { idToken: 'from-google' } })
  await press('Continue with Google')
  await settle()
  expect(GoogleSignin.configure).toHaveBeenCalledWith(expect.objectContaining({ webClientId: 'web-client' }))
  expect(signIn).toHaveBeenCalledWith({ idToken: 'from-google' })

  await press('Skip')
  expect(screen.getByText('Total debt')).toBeTruthy()
  const stored = JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))
  expect(stored).toContain('onboarded')
  expect(stored).not.toContain(ACCESS_TOKEN)
  expect([...secrets.values()].join()).toContain(ACCESS_TOKEN)
})

test('closing Google\'s chooser says nothing, and a failure shows the banner', async () => {
  const signIn = await openPublicApp()
  GoogleSignin.signIn.mockResolvedValue({ type: 'cancelled', data: null })
  await press('Continue with Google')
  expect(screen.queryByText('Could not sign in')).toBeNull()

  GoogleSignin.signIn.mockRejectedValue(new Error('NETWORK_ERROR'))
  await press('Continue with Google')
  expect(screen.getByText('Could not sign in')).toBeTruthy()
  expect(signIn).not.toHaveBeenCalled()
})

test('a fingerprint unlocks only once it is allowed, and never by the phone\'s passcode', async () => {
  await renderApp()
  await setPin()
  await press('Lock now')
  expect(authenticateAsync).not.toHaveBeenCalled()
  await tapPin()

  fireEvent(screen.getByLabelText('Unlock with fingerprint or face'), 'valueChange', true)
  await tapPin()
  authenticateAsync.mockResolvedValueOnce({ success: false }).mockResolvedValueOnce({ success: true })
  await press('Lock now')
  expect(screen.getByText('Enter your PIN')).toBeTruthy()
  await press('Use fingerprint')
  expect(screen.queryByText('Enter your PIN')).toBeNull()
  expect(authenticateAsync).toHaveBeenCalledWith(expect.objectContaining({ disableDeviceFallback: true }))
})

test('the app switcher gets no picture for as long as there is a PIN, also after a restart', async () => {
  const guards = Platform.select({ android: ['secure'], ios: ['secure', 'blur'] })
  await renderApp()
  expect([...screenGuards]).toEqual([])
  await setPin()
  expect([...screenGuards]).toEqual(guards)

  screen.unmount()
  screenGuards.clear()
  render(<App />)
  await settle()
  await tapPin()
  expect([...screenGuards]).toEqual(guards)

  await open('AppLock')
  await press('Turn off the lock')
  await tapPin()
  expect([...screenGuards]).toEqual([])
})

if (Platform.OS === 'android') {
  test('Back on the lock screen leaves the app, and closes nothing under the lock', async () => {
    const exitApp = jest.spyOn(BackHandler, 'exitApp')
    const pressBack = () => act(async () => { DeviceEventEmitter.emit('hardwareBackPress') })
    await renderApp()
    await setPin()
    await press('Lock now')
    await pressBack()
    expect(exitApp).toHaveBeenCalledTimes(1)

    await tapPin()
    expect(screen.getByRole('button', { name: 'Lock now' })).toBeOnTheScreen()
    await pressBack()
    await settle()
    expect(screen.queryByRole('button', { name: 'Lock now' })).toBeNull()
    expect(exitApp).toHaveBeenCalledTimes(1)
  })
}
