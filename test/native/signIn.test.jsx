import AsyncStorage from '@react-native-async-storage/async-storage'
import { statusCodes } from '@react-native-google-signin/google-signin'
import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { SecurityLevel } from 'expo-local-authentication'
import nativeBiometrics from 'expo-local-authentication/build/ExpoLocalAuthentication'
import { screenGuards } from 'expo-screen-capture'
import { secrets } from 'expo-secure-store'
import { AppState, BackHandler, DeviceEventEmitter, Platform, StyleSheet } from 'react-native'
import App from '../../App.jsx'
import { NativeModule as nativeGoogle } from '../../node_modules/@react-native-google-signin/google-signin/lib/module/spec/NativeGoogleSignin.js'
import { open, press, renderApp, settle } from './support/app.jsx'

// Both libraries run their own JavaScript, over stand-ins for their native halves.
jest.mock('expo-local-authentication/build/ExpoLocalAuthentication', () => ({ getEnrolledLevelAsync: jest.fn(), authenticateAsync: jest.fn() }))

const { authenticateAsync, getEnrolledLevelAsync } = nativeBiometrics
const rejectSignInWith = code => nativeGoogle.signIn.mockRejectedValueOnce(Object.assign(new Error('From Google'), { code }))

function moveApp (state) {
  act(() => AppState.addEventListener.mock.calls.filter(([event]) => event === 'change').forEach(([, listener]) => listener(state)))
}

beforeEach(() => {
  AppState.addEventListener.mockClear()
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.BIOMETRIC_STRONG)
})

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
  nativeGoogle.signIn.mockResolvedValueOnce({ idToken: 'from-google' })
  await press('Continue with Google')
  await settle()
  expect(nativeGoogle.configure).toHaveBeenCalledWith(expect.objectContaining({ webClientId: 'web-client' }))
  expect(signIn).toHaveBeenCalledWith({ idToken: 'from-google' })

  await press('Skip')
  expect(screen.getByText('Total debt')).toBeTruthy()
  const stored = JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))
  expect(stored).toContain('onboarded')
  expect(stored).not.toContain(ACCESS_TOKEN)
  expect([...secrets.values()].join()).toContain(ACCESS_TOKEN)
})

test('closing Google\'s chooser says nothing, and a failure names its cause', async () => {
  const signIn = await openPublicApp()
  for (const code of [statusCodes.SIGN_IN_CANCELLED, statusCodes.IN_PROGRESS]) {
    rejectSignInWith(code)
    await press('Continue with Google')
    expect(screen.queryByText('Could not sign in')).toBeNull()
  }

  const causes = [
    ['7', /Check your connection/],
    ['10', /not set up for Google sign-in/],
    [statusCodes.PLAY_SERVICES_NOT_AVAILABLE, /needs Google Play services/],
    ['12500', /choose another Google account/]
  ]
  for (const [code, words] of causes) {
    rejectSignInWith(code)
    await press('Continue with Google')
    expect(screen.getByText(words)).toBeOnTheScreen()
  }
  expect(signIn).not.toHaveBeenCalled()
})

test('a weak face unlock is not offered', async () => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.BIOMETRIC_WEAK)
  await renderApp()
  await setPin()
  expect(screen.getByText('Lock now')).toBeOnTheScreen()
  expect(screen.queryByText('Unlock with fingerprint or face')).toBeNull()
})

test('with no timer running, the app is blank from leaving until it is known whether it locks', async () => {
  await renderApp()
  moveApp('background')
  expect(screen.queryByTestId('away-cover')).toBeNull()
  moveApp('active')

  await setPin()
  await open('Settings')
  await press(/Signed in as/)
  moveApp('background')
  expect(screen.getAllByTestId('away-cover')).toHaveLength(2)
  moveApp('active')
  expect(screen.queryByTestId('away-cover')).toBeNull()
  expect(screen.getByText('Sign out?')).toBeOnTheScreen()

  moveApp('background')
  jest.setSystemTime(Date.now() + 61_000)
  moveApp('active')
  expect(screen.getByText('Enter your PIN')).toBeOnTheScreen()
  expect(screen.queryByText('Sign out?')).toBeNull()
})

test('the lock covers the screens without taking them out of the layout, and offers no removal of records', async () => {
  await renderApp()
  await setPin()
  await press('Lock now')
  expect(screen.queryByText('Change PIN')).toBeNull()
  const covered = screen.getByText('Change PIN', { includeHiddenElements: true })
  expect(covered).not.toBeVisible()
  for (let part = covered; part; part = part.parent) expect(StyleSheet.flatten(part.props.style)?.display).not.toBe('none')

  await press('Sign out')
  expect(screen.getByText('Sign out?')).toBeOnTheScreen()
  expect(screen.queryByRole('checkbox')).toBeNull()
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
