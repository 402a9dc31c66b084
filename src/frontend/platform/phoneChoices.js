// The theme and the language belong to the phone, not an account, so that the lock and sign-in follow them too.
// Without storage a choice simply lasts until the app closes.
import AsyncStorage from '@react-native-async-storage/async-storage'

export const loadPhoneChoice = name => AsyncStorage.getItem(name).catch(() => null)
export const savePhoneChoice = (name, choice) => AsyncStorage.setItem(name, choice).catch(() => {})
