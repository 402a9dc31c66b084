import assert from 'node:assert/strict'
import { execFileSync } from 'node:child_process'
import { test } from 'node:test'

test('the native projects ask only for what the app uses, and Android keeps no backup', () => {
  const introspection = execFileSync(process.execPath, ['node_modules/expo/bin/cli', 'config', '--type', 'introspect', '--json'], {
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' }
  })
  const { android, ios } = JSON.parse(introspection)._internal.modResults
  const { application, 'uses-permission': permissions } = android.manifest.manifest
  const asked = permissions.filter(({ $ }) => $['tools:node'] !== 'remove').map(({ $ }) => $['android:name'].split('.').pop())

  assert.deepEqual(asked.sort(), ['INTERNET', 'SCHEDULE_EXACT_ALARM', 'USE_BIOMETRIC', 'USE_FINGERPRINT', 'VIBRATE'])
  assert.equal(application[0].$['android:allowBackup'], 'false')
  assert.deepEqual(Object.keys(ios.infoPlist).filter(key => key.endsWith('UsageDescription')), ['NSFaceIDUsageDescription'])
  assert.deepEqual(ios.entitlements, {})
})
