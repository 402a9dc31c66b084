import assert from 'node:assert/strict'
import { readFileSync } from 'node:fs'
import { test } from 'node:test'
import { liveLoan } from '../../../test/support/liveLoan.js'

const casesIn = name => JSON.parse(readFileSync(new URL(`../../../test/cases/${name}.json`, import.meta.url)))

for (const { name, debt, events, expect } of [...casesIn('loans'), ...casesIn('loans-mixed')]) {
  test(`worked loan: ${name}`, () => {
    assert.deepEqual(liveLoan({ debt, events, days: expect.map(({ on }) => on) }), expect)
  })
}
