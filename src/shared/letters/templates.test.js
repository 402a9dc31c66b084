import assert from 'node:assert/strict'
import { test } from 'node:test'
import { addDays } from '../calendar.js'
import { deriveDebt } from '../debts/debt.js'
import { findProblems } from '../records/fields.js'
import { blanksIn, countBlanks, fillBlanks } from './blanks.js'
import { letterHtml } from './letterHtml.js'
import { TEMPLATE_KEYS, draftSchema } from './records.js'
import { fillTemplate, templatesFor } from './templates.js'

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

test('a payment proposal says what is overdue, or else what falls due next', () => {
  const fresh = deriveDebt({ ...record, trackedSince: today }, {}, today)
  assert.match(write('payment_proposal', { debt: fresh }).body, /The next payment due is ₱1,000\.00 on March 20, 2027\./)
  const late = deriveDebt(fresh.record, {}, '2027-04-21')
  assert.match(write('payment_proposal', { debt: late }).body, /Of this, ₱2,000\.00 is overdue\./)
})

test("a payment proposal with every answer has no blank, and holds the payday plan's figures", () => {
  const firstPayments = { now: 76_800, next: 120_000, nextOn: '2027-03-10' }
  const offer = { amount: '₱900.00', startOn: 'April 10, 2027' }
  const answers = { ...offer, reason: 'Because my hours were cut.', account: 'A-1', lenderAddress: 'help@example.com' }
  const { body } = write('payment_proposal', { firstPayments, answers })
  assert.equal(countBlanks(body), 0)
  assert.ok(body.includes("because my hours were cut. After my household's basic needs, I can pay ₱768.00 now and " +
    '₱1,200.00 on March 10, 2027, and then ₱900.00 every month, starting on April 10, 2027.'))
})

test("a complaint's blanks are filled as typed, and those with no answer stay", () => {
  const { body } = write('complaint')
  assert.deepEqual(blanksIn(body), ['account', 'conduct', 'raisedOn', 'answer', 'evidence'])
  const filled = fillBlanks(body, { account: '$& 7', conduct: 'They texted my boss', answer: 'nobody replied.' })
  assert.match(filled, /account \$& 7\. They texted my boss\.\n[\s\S]*and nobody replied\.\n/)
  assert.deepEqual(blanksIn(filled), ['raisedOn', 'evidence'])
})

test('a quoted "[Lender]" in a complaint is not a blank', () => {
  const quoting = write('complaint', { log: [{ ...call, note: 'The text said "[Lender] Pay now or else".' }] })
  assert.equal(countBlanks(quoting.body), countBlanks(write('complaint').body))
})

test('a proposal is offered only for a debt with something owed', () => {
  const paid = deriveDebt(record, { payments: [{ ...payment, amount: 1000000 }] }, today)
  assert.deepEqual(templatesFor(debt), TEMPLATE_KEYS)
  assert.deepEqual(templatesFor(paid), TEMPLATE_KEYS.filter(key => key !== 'payment_proposal'))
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
