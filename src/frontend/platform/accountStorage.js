import AsyncStorage from '@react-native-async-storage/async-storage'
import { openRowPages } from './rowPages.js'

// AsyncStorage compares each key of a read with all the others, so one read of every key grows with their square.
const KEYS_A_READ = 40

async function readTexts (keys) {
  const texts = []
  for (let start = 0; start < keys.length; start += KEYS_A_READ) {
    const pairs = await AsyncStorage.multiGet(keys.slice(start, start + KEYS_A_READ))
    texts.push(...pairs.map(pair => pair[1]))
  }
  return texts
}

/**
 * One account's rows of text. After `load`, a write is `{ key, text }`, and a text of null removes the row.
 * Version 1.0 gave each row a key of its own. Such a loose row stays as it is until it is next written.
 */
export function openAccountStorage (accountKey) {
  const prefix = `${accountKey}/`
  const pagePrefix = `${prefix}page:`
  const ownKeys = async () => (await AsyncStorage.getAllKeys()).filter(key => key.startsWith(prefix))
  const storePages = changed => AsyncStorage.multiSet(changed.map(([number, text]) => [pagePrefix + number, text]))
  let pages
  let looseKeys

  return {
    async load () {
      const keys = await ownKeys()
      const pageKeys = keys.filter(key => key.startsWith(pagePrefix))
      const pageTexts = await readTexts(pageKeys)
      pages = openRowPages(pageKeys.map((key, index) => [Number(key.slice(pagePrefix.length)), pageTexts[index]]))

      looseKeys = new Set(keys)
      pageKeys.forEach(key => looseKeys.delete(key))
      if (looseKeys.size === 0) return pages.texts()
      const pagedKeys = new Set(pages.listKeys().map(key => prefix + key))
      return (await readTexts([...looseKeys].filter(key => !pagedKeys.has(key)))).concat(pages.texts())
    },

    async write (writes) {
      for (const { key, text } of writes) {
        if (text === null) pages.remove(key)
        else pages.set(key, text)
      }
      await pages.storeChanges(storePages)

      // Former copies go only now, so that a crash in between loses no row.
      pages.dropFormerLines()
      await pages.storeChanges(storePages)
      const replaced = writes.map(({ key }) => prefix + key).filter(key => looseKeys.has(key))
      if (replaced.length > 0) await AsyncStorage.multiRemove(replaced)
      replaced.forEach(key => looseKeys.delete(key))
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
