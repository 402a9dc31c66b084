import assert from 'node:assert/strict'
import { test } from 'node:test'
import { say } from '../words.js'
import { monthlyRateOf, readBareRate, readRate } from './typedRate.js'

test('a rate is read as people type it, with the period that it names', () => {
  const typed = { 3: '3', ' 3.50 % ': '3.5', '.5': '0.5', '1,5': '1.5', '03': '3', '30.0': '30' }
  for (const [text, value] of Object.entries(typed)) assert.equal(readBareRate(text).value, value)
  assert.deepEqual(['2%/mo', '24% p.a.', '5 kada buwan'].map(text => readRate(text).per), ['month', 'year', 'month'])
})

test('a rate that is unclear is refused with the reason', () => {
  const refused = { '-3': /Use digits/, '1% a day': /Use digits/, '24% a year': /Use digits/, '1,500': /point/, 1.45833: /four/ }
  for (const [text, reason] of Object.entries(refused)) assert.match(say(readBareRate(text).problem), reason)
})

test('a yearly rate is twelve monthly ones, to four places', () => {
  assert.deepEqual(['36', '8', '10.75', '0', '120'].map(rate => monthlyRateOf(rate, 'year')), ['3', '0.6667', '0.8958', '0', '10'])
})
