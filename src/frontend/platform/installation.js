import AsyncStorage from '@react-native-async-storage/async-storage'

const MARK = 'installed'

/**
 * Runs `task` once if the app was newly installed. iOS keeps an app's Keychain after an uninstall, but not its storage.
 * Release 1.0 left no mark, so an upgrade from it is known by its other keys.
 */
export async function onFreshInstall (task) {
  if (await AsyncStorage.getItem(MARK)) return
  if ((await AsyncStorage.getAllKeys()).length === 0) await task()
  await AsyncStorage.setItem(MARK, 'yes')
}
