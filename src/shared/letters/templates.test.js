import assert from 'node:assert/strict'
import { test } from 'node:test'
import { addDays } from '../calendar.js'
import { deriveDebt } from '../debts/debt.js'
import { findProblems } from '../records/fields.js'
import { countBlanks } from './facts.js'
import { letterHtml } from './letterHtml.js'
import { TEMPLATE_KEYS, draftSchema } from './records.js'
import { fillTemplate } from './templates.js'

const today = '2027-03-01'
const profile = { fullName: 'Ana Peña', address: '1 Example Street, Pasig', contact: 'ana@example.com' }
const record = {
  id: 'loan', lenderName: 'Example Lending', type: 'online_app', originalAmount: 1000000, openingBalance: 1000000, monthlyRatePct: '0', minPayment: 100000, dueDay: 20, reminderOn: false, trackedSince: '2026-01-06'
}
const payment = { id: 'paid', debtId: 'loan', amount: 125000, paidOn: '2027-01-20', method: 'gcash', reference: 'R-77' }
const debt = deriveDebt(record, { payments: [payment] }, today)
const call = { kind: 'call', day: '2027-02-21', time: '23:15', who: 'a collector', note: 'Threatened to call my employer.' }
const log = [call, { ...call, kind: 'note', note: 'Hide the savings.' }]
const write = (templateKey, context) => fillTemplate(templateKey, { debt, log, profile, today, ...context })

test('every template names the borrower and the lender, and keeps private notes out', () => {
  for (const templateKey of TEMPLATE_KEYS) {
    const draft = write(templateKey)
    assert.equal(findProblems(draftSchema, draft), null)
    assert.match(draft.body, /Ana Peña[\s\S]*Example Lending/, templateKey)
    assert.doesNotMatch(draft.body, /undefined|Hide the savings/, templateKey)
  }
})

test('a payment proposal holds the balance and the payments', () => {
  assert.match(write('payment_proposal').body, /balance is ₱8,750\.00 as of March 1, 2027[\s\S]*January 20, 2027: ₱1,250\.00 \(GCash, reference R-77\)/)
})

test('a payment proposal states the terms as the lender knows them', () => {
  const termsOf = changes => /present terms call for (.*)\.$/m.exec(write('payment_proposal', { debt: { ...debt, ...changes } }).body)[1]
  assert.equal(termsOf({}), '₱1,000.00 every 20th')
  assert.equal(termsOf({ minPayment: 216667, schedule: { every: 'week', weekday: 5, amount: 50000 } }), '₱500.00 every Friday')
  assert.equal(termsOf({ schedule: { every: 'once', dueOn: '2027-03-05' } }), 'payment in full on Mar 5, 2027')
  assert.equal(termsOf({ minPayment: 0 }), 'no fixed instalment')
})

test('an address or a note of several lines stays inside its sentence', () => {
  const { body } = write('affidavit_style', { profile: { ...profile, address: '1 Example Street,\nMalinao\nPasig' }, log: [{ ...call, note: 'Shouted.\nHung up.' }] })
  assert.match(body, /residing at 1 Example Street, Malinao, Pasig, having[\s\S]*Shouted\. Hung up\./)
})

test('a dispute admits no debt', () => {
  const { body } = write('dispute')
  assert.doesNotMatch(body, /₱|I owe|my (debt|loan|balance)/)
  assert.match(body, /not an admission of any debt/)
})

test('a complaint quotes the log and goes to the office that supervises the lender', () => {
  assert.match(write('complaint').body, /Securities and Exchange[\s\S]*February 21, 2027, 11:15 PM\. Call, a collector: Threatened/)
  assert.match(write('complaint', { debt: { ...debt, type: 'bank_card' } }).body, /^Bangko Sentral/m)
  assert.match(write('complaint', { debt: { ...debt, type: 'store_credit' } }).body, /^\[the office: .*barangay/m)
})

test('with no debt and no profile, what is unknown is a marked blank', () => {
  for (const templateKey of TEMPLATE_KEYS) {
    const { body } = fillTemplate(templateKey, { profile: {}, today })
    assert.match(body, /\[your full name\][\s\S]*\[name of the lender\]/)
    assert.ok(countBlanks(body) > countBlanks(write(templateKey).body))
  }
})

test('a long history still fits in a draft, and says what it left out', () => {
  const payments = Array.from({ length: 300 }, (_, index) => ({ ...payment, id: `p${index}`, amount: 100, paidOn: addDays('2026-02-01', index) }))
  const draft = write('complaint', { debt: deriveDebt(record, { payments }, today), log: Array(50).fill({ ...call, note: 'x'.repeat(2000) }) })
  assert.equal(findProblems(draftSchema, draft), null)
  assert.match(draft.body, /48 earlier contacts[\s\S]*276 earlier payments/)
})

test('markup in a letter is printed as text', () => {
  const escaped = '&#60;b&#62;A&#38;B&#60;/b&#62;'
  const [, page] = letterHtml('<b>A&B</b>\n\n1. <b>A&B</b>').split(/<\/?body>/)
  assert.equal(page, `<p>${escaped}</p><p><br></p><p class="item"><span>1.</span>${escaped}</p>`)
})
