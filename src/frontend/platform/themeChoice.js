// The choice belongs to the phone, not an account, so that the lock and sign-in follow it too.
import AsyncStorage from '@react-native-async-storage/async-storage'

const KEY = 'themeChoice'

export const loadThemeChoice = () => AsyncStorage.getItem(KEY)
export const saveThemeChoice = choice => AsyncStorage.setItem(KEY, choice)
