import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { say } from './words.js'
import { MAX_CENTAVOS, formatMoney, parseMoney, readMoney, scaleMoney } from './money.js'

test('amounts are read by their digits, however they are typed', () => {
  const typed = [
    ['19.99', 1999], ['1.15', 115], ['1500', 150000], ['1,500', 150000], ['₱12,500.50', 1250050],
    ['₱ 1500.5', 150050], ['P1,500', 150000], ['Php 20,000', 2000000], ['PHP10,000.00', 1000000],
    ['1,500 pesos', 150000], ['1.5k', 150000], ['P30K', 3000000], [' 250 ', 25000], ['.5', 50],
    ['100.', 10000], ['0', 0], ['999,999,999.99', MAX_CENTAVOS], ['12 500.50', 1250050], ['１５００', 150000]
  ]
  for (const [text, centavos] of typed) assert.equal(parseMoney(text), centavos, text)
})

test('an amount that is wrong or could mean two things is refused with its cause', () => {
  const refused = [
    ['', /Enter an amount/], ['abc', /Use digits/], ['1e3', /Use digits/], ['.', /Use digits/],
    ['250,75', /comma/], ['125,00', /comma/], ['0,500', /comma/], ['1.500', /two digits/],
    ['1.2.3', /one decimal point/], ['-5', /minus/], ['1,000,000,000.00', /The most/]
  ]
  for (const [text, cause] of refused) {
    assert.equal(parseMoney(text), null, text)
    assert.match(say(readMoney(text).problem), cause, text)
  }
})

test('every amount reads back from the way it is shown', () => {
  fc.assert(fc.property(fc.integer({ min: 0, max: MAX_CENTAVOS }), centavos => {
    assert.equal(parseMoney(formatMoney(centavos)), centavos)
  }), { seed: 1 })
})

test('zero has no minus sign', () => {
  assert.equal(formatMoney(-0), '₱0.00')
  assert.equal(formatMoney(-5), '−₱0.05')
})

test('half a centavo rounds up', () => {
  assert.equal(scaleMoney(5250, 1150, 1000), 6038)
})
