// Small secrets, such as the sign-in and the lock, in the Keychain or the Android Keystore.
import * as SecureStore from 'expo-secure-store'

const OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY }

export const readSecret = async name => JSON.parse(await SecureStore.getItemAsync(name, OPTIONS))

/** A value of null removes the secret. */
export const writeSecret = (name, value) => value === null
  ? SecureStore.deleteItemAsync(name, OPTIONS)
  : SecureStore.setItemAsync(name, JSON.stringify(value), OPTIONS)

/** Only a browser has other tabs that could change one. */
export const watchSecret = () => () => {}
