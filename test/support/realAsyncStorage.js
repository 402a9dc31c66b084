// AsyncStorage's own JavaScript for phones, over a stand-in for its native side alone. The stand-in follows
// RNCAsyncStorage.mm: a long value gets a file, and the rest share a manifest that is rewritten whenever it changes.
import { createRequire } from 'node:module'

const INLINE_CHARACTERS = 1024
const IN_A_FILE = null

/** `callsLeft` is how many more writing calls succeed. */
export const device = { manifest: new Map(), files: new Map(), charactersWritten: 0, callsLeft: Infinity }

export function resetDevice (pairs = []) {
  Object.assign(device, { manifest: new Map(), files: new Map(), callsLeft: Infinity })
  setAll(pairs)
  device.charactersWritten = 0
}

function writeManifest () {
  device.manifest.forEach((value, key) => { device.charactersWritten += key.length + (value?.length ?? 0) })
}

function setAll (pairs) {
  let changesManifest = false
  for (const [key, value] of pairs) {
    const isInline = value.length <= INLINE_CHARACTERS
    changesManifest ||= isInline || device.manifest.get(key) !== IN_A_FILE
    device.manifest.set(key, isInline ? value : IN_A_FILE)
    if (isInline) continue
    device.files.set(key, value)
    device.charactersWritten += value.length
  }
  if (changesManifest) writeManifest()
}

function removeAll (keys) {
  for (const key of keys) [device.manifest, device.files].forEach(held => held.delete(key))
  writeManifest()
}

const writing = write => (argument, done) => setImmediate(() => {
  if (device.callsLeft === 0) return done([{ message: 'Failed to write value.' }])
  device.callsLeft -= 1
  write(argument)
  done()
})

const valueAt = key => device.manifest.get(key) ?? device.files.get(key) ?? null

const nativeSide = {
  getAllKeys: done => setImmediate(done, null, [...device.manifest.keys()]),
  multiGet: (keys, done) => setImmediate(done, null, keys.map(key => [key, valueAt(key)])),
  multiSet: writing(setAll),
  multiRemove: writing(removeAll)
}

const require = createRequire(import.meta.url)
require.cache[require.resolve('react-native')] = { loaded: true, exports: { TurboModuleRegistry: { get: () => nativeSide } } }

export default require('@react-native-async-storage/async-storage/lib/commonjs/AsyncStorage.native.js').default
