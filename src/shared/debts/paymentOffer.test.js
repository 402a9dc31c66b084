import assert from 'node:assert/strict'
import { test } from 'node:test'
import { openDebt, pesos } from '../../../test/support/debtBook.js'
import { offerForCount, offerOfLink } from './paymentOffer.js'

test('the form offers all that is overdue with its late charges, or else the next due', () => {
  const book = openDebt({ late: { fee: pesos(100) } })
  assert.equal(offerOfLink(book.debt, {}).amount, pesos(1000))
  assert.equal(offerOfLink(book.on('2027-02-25').debt, {}).amount, pesos(2200))
})

test('an amount in a link is offered as it is given', () => {
  const offer = offerOfLink(openDebt().debt, { amount: pesos(768), extra: true })
  assert.deepEqual(offer, { amount: pesos(768), extra: true, dueOn: undefined })
})

test("a reminder for a due that has been paid offers nothing, not next month's payment", () => {
  const { debt } = openDebt().on('2027-01-18').pay()
  assert.deepEqual(offerOfLink(debt, { dueOn: '2027-01-20' }), { coveredOn: '2027-01-20' })
})

test('a week of a daily debt that bears interest covers the seven dues offered', () => {
  const book = openDebt({ monthlyRatePct: '5', firstDueOn: '2027-01-07', schedule: { every: 'day', amount: pesos(100) } }).on('2027-01-08')
  assert.equal(book.pay(offerForCount(book.debt, 7)).debt.nextDue.day, '2027-01-14')
})
