import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { addDays } from '../calendar.js'
import { MAX_CENTAVOS, sumBy } from '../money.js'
import { SPLIT_METHODS, splitCash } from './shares.js'

const need = (pesos, more) => ({ amount: pesos * 100, dueOn: '2027-02-10', ...more })
const inPesos = shares => shares.map(share => share / 100)

test('fair shares: ₱3,000 against a must-keep ₱1,470 and four other needs', () => {
  const needs = [need(1470, { mustKeepUp: true }), need(7000), need(3600), need(1900), need(1450)]
  assert.deepEqual(inPesos(splitCash(300_000, needs)), [1470, 768, 395, 208, 159])
  assert.deepEqual(inPesos(splitCash(300_025, needs)), [1470, 768.25, 395, 208, 159])
})

test('fewest charges meets whole needs by cost for each peso, ties by the earlier due, and an unknown cost before none', () => {
  const needs = [
    need(1000, { waitingCost: 0, dueOn: '2027-01-01' }),
    need(1000),
    need(4000, { waitingCost: 40_000 }),
    need(2000, { waitingCost: 20_000, dueOn: '2027-02-09' }),
    need(500, { waitingCost: 10_000 })
  ]
  assert.deepEqual(inPesos(splitCash(300_000, needs, 'fewestCharges')), [0, 0, 500, 2000, 500])
  assert.deepEqual(inPesos(splitCash(700_000, needs, 'fewestCharges')), [0, 500, 4000, 2000, 500])
})

const anyAmount = fc.oneof(fc.nat(300), fc.nat(2_000_000), fc.nat(MAX_CENTAVOS))
const anyNeeds = fc.array(fc.record({
  amount: anyAmount,
  dueOn: fc.nat(40).map(days => addDays('2027-01-01', days)),
  mustKeepUp: fc.constantFrom(false, false, true),
  waitingCost: fc.option(fc.nat(100_000), { nil: undefined })
}), { maxLength: 9 })

function forAnySplit (methods, check) {
  fc.assert(fc.property(anyAmount, anyNeeds, fc.constantFrom(...methods), (cash, needs, method) => {
    const shares = splitCash(cash, needs, method)
    check(needs.map((each, index) => ({ ...each, share: shares[index] })), cash)
  }), { seed: 15, numRuns: 2000 })
}

test('no share is negative or above its need, and they total the smaller of the cash and all needs', () => {
  forAnySplit(SPLIT_METHODS, (rows, cash) => {
    assert.ok(rows.every(({ share, amount }) => Number.isInteger(share) && share >= 0 && share <= amount))
    assert.equal(sumBy(rows, row => row.share), Math.min(cash, sumBy(rows, row => row.amount)))
  })
})

test('while a must-keep debt is short, only must-keep debts due no later get anything', () => {
  forAnySplit(SPLIT_METHODS, rows => {
    for (const short of rows.filter(row => row.mustKeepUp && row.share < row.amount)) {
      assert.ok(rows.every(row => row.share === 0 || (row.mustKeepUp && row.dueOn <= short.dueOn)))
    }
  })
})

test('a fair share is never more than two pesos under its exact proportion', () => {
  forAnySplit(['fairShares'], rows => {
    const others = rows.filter(row => !row.mustKeepUp && row.amount > 0)
    const part = sumBy(others, row => row.share) / sumBy(others, row => row.amount)
    assert.ok(others.every(({ share, amount }) => share > amount * part - 200))
  })
})

test('fewest charges leaves at most one debt part paid, and pays none while a dearer one waits', () => {
  forAnySplit(['fewestCharges'], rows => {
    assert.ok(rows.filter(({ share, amount }) => share > 0 && share < amount).length <= 1)
    const known = rows.filter(row => !row.mustKeepUp && row.waitingCost !== undefined)
    const rateOf = row => row.waitingCost / row.amount
    for (const short of known.filter(row => row.share < row.amount)) {
      assert.ok(known.every(row => row.share === 0 || rateOf(row) >= rateOf(short)))
    }
  })
})
