import assert from 'node:assert/strict'
import { test } from 'node:test'
import { debtData } from '../../../test/support/debtData.js'
import { deriveDebt } from '../debts/debt.js'
import { mostToOffer } from './affordable.js'
import { writeLenderMessage } from './lenderMessage.js'

const figures = { lender: 'Example Lending', name: 'Ana Peña', now: 76_800, rest: 623_200, restOn: '2027-02-25' }

test('the message holds the amounts and the date, in English or Filipino', () => {
  assert.equal(writeLenderMessage('en', figures), 'Good day, Example Lending. This is Ana Peña. ' +
    'I cannot pay the full ₱7,000.00 on time. I can pay ₱768.00 now. ' +
    'I can pay the remaining ₱6,232.00 on February 25, 2027, my next payday. ' +
    'Please hold any late charges meanwhile, and confirm in writing. Thank you.')
  assert.match(writeLenderMessage('fil', figures), /₱7,000\.00 sa due date.*₱768\.00 ngayon.*₱6,232\.00 sa Pebrero 25, 2027/)
})

test('one who earns by the day names a date, and no payday', () => {
  assert.match(writeLenderMessage('en', { ...figures, earnsDaily: true }), /on February 25, 2027\. Please/)
  assert.match(writeLenderMessage('fil', { ...figures, earnsDaily: true }), /sa Pebrero 25, 2027\. Sana/)
})

test('the message promises no more than the next payday can give', () => {
  const amountsIn = (language, changes) => writeLenderMessage(language, { ...figures, ...changes }).match(/₱[\d,]+/g)
  for (const language of ['en', 'fil']) {
    assert.deepEqual(amountsIn(language, { restAffordable: 150_000 }), ['₱7,000', '₱768', '₱1,500'])
    assert.deepEqual(amountsIn(language, { restAffordable: 900_000 }), ['₱7,000', '₱768', '₱6,232'])
    assert.deepEqual(amountsIn(language, { now: 0, restAffordable: 0 }), ['₱6,232'])
  }
})

test("a proposal may offer what the other minimums leave, or else the lender's fair share", () => {
  const debts = [100_000, 300_000].map(minPayment => deriveDebt({ id: `${minPayment}`, ...debtData({ minPayment }) }, {}, '2027-01-06'))
  const offers = [500_000, 200_000, -50_000].map(capacity => mostToOffer(debts[0], debts, capacity))
  assert.deepEqual(offers, [200_000, 50_000, 0])
})
