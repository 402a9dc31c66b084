import assert from 'node:assert/strict'
import { execFileSync } from 'node:child_process'
import { readFileSync } from 'node:fs'
import { test } from 'node:test'

test('the native projects ask only for what the app uses, and Android keeps no backup', () => {
  const introspection = execFileSync(process.execPath, ['node_modules/expo/bin/cli', 'config', '--type', 'introspect', '--json'], {
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' }
  })
  const { android, ios } = JSON.parse(introspection)._internal.modResults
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
