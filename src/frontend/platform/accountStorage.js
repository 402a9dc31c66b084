import AsyncStorage from '@react-native-async-storage/async-storage'

/** One account's rows of text. A write is `{ key, text }`, and a text of null removes the row. */
export function openAccountStorage (accountKey) {
  const prefix = `${accountKey}/`
  const ownKeys = async () => (await AsyncStorage.getAllKeys()).filter(key => key.startsWith(prefix))

  return {
    async load () {
      const keys = await ownKeys()
      return keys.length > 0 ? (await AsyncStorage.multiGet(keys)).map(([, text]) => text) : []
    },

    async write (writes) {
      const kept = writes.filter(({ text }) => text !== null).map(({ key, text }) => [prefix + key, text])
      const removed = writes.filter(({ text }) => text === null).map(({ key }) => prefix + key)
      if (kept.length > 0) await AsyncStorage.multiSet(kept)
      if (removed.length > 0) await AsyncStorage.multiRemove(removed)
    },

    async erase () {
      const keys = await ownKeys()
      if (keys.length > 0) await AsyncStorage.multiRemove(keys)
    },

    // A phone runs one copy of the app, so there is no other tab to hear from or wait for.
    watch () {},
    exclusively: task => task(),
    close () {}
  }
}
