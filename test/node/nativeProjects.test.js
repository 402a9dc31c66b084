import assert from 'node:assert/strict'
import { execFileSync } from 'node:child_process'
import { readFileSync } from 'node:fs'
import { createRequire } from 'node:module'
import { test } from 'node:test'

const config = JSON.parse(execFileSync(process.execPath, ['node_modules/expo/bin/cli', 'config', '--type', 'introspect', '--json'], {
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', BUILD_NUMBER: '42' }
}))

test('the native projects ask only for what the app uses, and Android keeps no backup', () => {
  const { android, ios } = config._internal.modResults
  const { application, 'uses-permission': permissions } = android.manifest.manifest
  const shortName = ({ $ }) => $['android:name'].split('.').pop()
  const removed = permissions.filter(({ $ }) => $['tools:node'] === 'remove').map(shortName)
  // A library's own manifest is merged in only when the project is compiled.
  const merged = readFileSync('node_modules/expo-screen-capture/android/src/main/AndroidManifest.xml', 'utf8').match(/(?<=android\.permission\.)\w+/g)
  const asked = [...permissions.map(shortName), ...merged].filter(name => !removed.includes(name))

  assert.deepEqual(asked.sort(), ['DETECT_SCREEN_CAPTURE', 'INTERNET', 'SCHEDULE_EXACT_ALARM', 'USE_BIOMETRIC', 'USE_FINGERPRINT', 'VIBRATE'])
  assert.equal(application[0].$['android:allowBackup'], 'false')
  assert.deepEqual(Object.keys(ios.infoPlist).filter(key => key.endsWith('UsageDescription')), ['NSFaceIDUsageDescription'])
  assert.deepEqual(ios.entitlements, {})
})

test('iOS starts through a scene, and both projects take the build number from the setting', () => {
  const { ios } = config._internal.modResults
  assert.ok(ios.infoPlist.UIApplicationSceneManifest.UISceneConfigurations)
  assert.deepEqual([config.android.versionCode, ios.infoPlist.CFBundleVersion], [42, '42'])
})

test('a release bundle for a phone needs the server\'s address, and no other bundle does', t => {
  const { resolver } = createRequire(import.meta.url)('../../metro.config.cjs')
  const resolveAddress = (platform, dev) => resolver.resolveRequest({ dev, resolveRequest: () => 'found' }, '../platform/serverAddress', platform)
  t.after(() => delete process.env.EXPO_PUBLIC_API_URL)

  for (const address of ['', 'ahon.example.org']) {
    process.env.EXPO_PUBLIC_API_URL = address
    for (const platform of ['android', 'ios']) assert.throws(() => resolveAddress(platform, false), /needs EXPO_PUBLIC_API_URL/)
    assert.deepEqual([resolveAddress('android', true), resolveAddress('web', false)], ['found', 'found'])
  }
  process.env.EXPO_PUBLIC_API_URL = 'https://ahon.example.org'
  assert.equal(resolveAddress('android', false), 'found')
})
