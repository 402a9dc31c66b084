import assert from 'node:assert/strict'
import { readdirSync } from 'node:fs'
import { test } from 'node:test'

const files = readdirSync(new URL('../../src/frontend/platform', import.meta.url))

// Metro tries every platform for one extension before the next, so x.js would silently win over x.web.jsx.
test('a browser twin has the same extension as the phone\'s file', () => {
  const overshadowed = files.filter(file => file.endsWith('.web.jsx') && files.includes(file.replace('.web.jsx', '.js')))
  assert.deepEqual(overshadowed, [])
})
