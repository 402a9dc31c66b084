import assert from 'node:assert/strict'
import { test } from 'node:test'
import { openDebt, pesos } from '../../../test/support/debtBook.js'
import { addDays } from '../calendar.js'
import { estimateChange, feePaymentOf, removalChanges } from './changes.js'
import { deriveDebt, overallProgress } from './debt.js'
import { duesBetween, pastDues, remainingDues } from './dues.js'
import { historyOf } from './history.js'

const once = dueOn => ({ originalAmount: pesos(5000), minPayment: 0, schedule: { every: 'once', dueOn } })
const FIVE_SIX = { originalAmount: pesos(6000), schedule: { every: 'day', amount: pesos(100) }, firstDueOn: '2027-01-07' }
const CARD = { type: 'bank_card', monthlyRatePct: '3', statementDay: 31, schedule: { every: 'month', percent: '7', amount: pesos(850) } }
const coveredBy = ({ covers }) => [covers.lateCharges, covers.dues.map(({ day, amount }) => [day, amount]), covers.extra]

test('the form says what an amount covers, and one tap applies it the other way', () => {
  const book = openDebt({ monthlyRatePct: '3', late: { fee: pesos(100) } }).on('2027-02-05')
  const near = book.preview({ amount: pesos(2500) })
  assert.deepEqual(coveredBy(near), [pesos(100), [['2027-01-20', pesos(1000)], ['2027-02-20', pesos(1000)]], pesos(400)])
  const asExtra = book.preview({ amount: pesos(2500), ...near.otherWay })
  assert.deepEqual(coveredBy(asExtra), [pesos(100), [['2027-01-20', pesos(1000)]], pesos(1400)])
  assert.deepEqual(coveredBy(book.preview({ amount: pesos(2500), ...asExtra.otherWay })), coveredBy(near))
})

test("two offline phones' payments on a fixed total cover two dues", () => {
  const changes = ['a', 'b'].flatMap(id => openDebt().preview({ id, amount: pesos(1000) }).changes)
  assert.equal(openDebt().commit(changes).debt.nextDue.day, '2027-03-20')
})

test('check 2: Budget asks for ₱1,065.58 in December and nothing after', () => {
  const dues = duesBetween(openDebt({ monthlyRatePct: '3' }).debt, '2027-12-01', '2028-12-31')
  assert.deepEqual(dues.map(({ day, amount }) => [day, amount]), [['2027-12-20', pesos(1065.58)]])
})

test("a card whose bank's own falling minimums are paid on time is never overdue", () => {
  const minimums = [1334, 1254, 1264, 1190, 1150, 1101].map(pesos)
  const byTap = openDebt({ ...CARD, originalAmount: pesos(20_620) })
  const byStatement = openDebt({ ...CARD, originalAmount: pesos(20_620) })
  for (const minimum of minimums) {
    const { day } = byTap.debt.nextDue
    const { changes, lowerMinimum } = byTap.on(addDays(day, -2)).preview({ amount: minimum })
    byTap.commit([...changes, ...lowerMinimum]).on(addDays(day, 3))

    byStatement.on(addDays(day, -10)).match(byStatement.debt.balance, { minimum, minimumDueOn: addDays(day, 2) })
    assert.deepEqual([byStatement.debt.nextDue.day, byStatement.debt.nextDue.left], [addDays(day, 2), minimum])
    byStatement.on(addDays(day, 2)).pay().on(addDays(day, 3))
    assert.deepEqual([byTap.debt.overdueAmount, byStatement.debt.overdueAmount], [0, 0])
  }
  assert.ok([...pastDues(byTap.debt), ...pastDues(byStatement.debt)].every(({ onTime }) => onTime))
})

test("a statement's minimum is not covered by a payment that the statement holds", () => {
  const book = openDebt(CARD).pay({ amount: pesos(900) }).on('2027-01-10').match(pesos(9100), { minimum: pesos(600) })
  assert.deepEqual([book.debt.nextDue.day, book.debt.nextDue.left], ['2027-01-20', pesos(600)])
})

test('what the form says is left of a due is what shows after saving', () => {
  const book = openDebt({ ...CARD, originalAmount: pesos(40_000) }).on('2027-01-27')
  const { covers, changes } = book.preview({ amount: pesos(3000), paidOn: '2027-01-19', dueOn: '2027-02-20' })
  const { day, left } = book.commit(changes).debt.nextDue
  assert.deepEqual([covers.dues.at(-1).day, covers.dues.at(-1).left], [day, left])
})

test('a card paid in full bears no interest until a due is missed', () => {
  const book = openDebt({ ...CARD, schedule: { every: 'month', inFull: true } }).on('2027-01-20').pay()
  book.charge('purchase', pesos(2000)).on('2027-03-19')
  assert.deepEqual([book.debt.totals.charges, book.debt.overdueAmount], [0, pesos(2000)])
  assert.equal(book.on('2027-03-20').debt.totals.charges, pesos(60))
})

test('a late payment stays late when the due is then extended', () => {
  const book = openDebt(once('2027-01-20')).on('2027-01-23').pay({ amount: pesos(1000) })
  const { debt } = book.on('2027-01-26').extend({ dueOn: '2027-01-20', movedTo: '2027-02-10' })
  assert.deepEqual([debt.payments[0].onTime, debt.overdueAmount, debt.nextDue.day, debt.nextDue.left], [false, 0, '2027-02-10', pesos(4000)])
})

test('a statement holds a penalty of an earlier date that is noted afterwards', () => {
  const book = openDebt({ ...CARD, monthlyRatePct: '0', originalAmount: pesos(10_300) }).on('2027-01-25').match(pesos(10_800))
  assert.equal(book.charge('penalty', pesos(500), { day: '2027-01-21' }).debt.balance, pesos(10_800))
})

test("a 5-6's statement holds its twenty days, however they are then recorded", () => {
  const matched = () => openDebt(FIVE_SIX).on('2027-01-26').match(pesos(4000))
  assert.ok(pastDues(matched().debt).every(({ left, onTime }) => left === 0 && onTime === undefined))

  const oneByOne = matched()
  for (let day = '2027-01-07'; day <= '2027-01-26'; day = addDays(day, 1)) oneByOne.pay({ amount: pesos(100), paidOn: day })
  const books = [oneByOne, matched().pay({ amount: pesos(2000) }), matched().pay({ amount: pesos(2000), eachOnItsDay: true })]
  for (const { debt } of books) assert.deepEqual([debt.balance, debt.nextDue.day], [pesos(4000), '2027-01-27'])
  assert.equal(oneByOne.pay({ amount: pesos(100) }).debt.balance, pesos(3900))
})

test("a statement that is a little lower does not hold the payment of the rest of that day's due", () => {
  const book = openDebt().on('2027-01-20').match(pesos(9500)).pay()
  assert.deepEqual([book.debt.balance, book.debt.unpaidDues], [pesos(9000), []])
})

test('a statement in Riyadh holds a payment made an hour before in Manila, where it was already tomorrow', () => {
  const manila = openDebt().on('2027-01-16').pay({ amount: pesos(1000) })
  const { record, sources } = manila.on('2027-01-15').match(pesos(9000)).debt
  for (const today of ['2027-01-15', '2027-01-16', '2027-02-01']) assert.equal(deriveDebt(record, sources, today).balance, pesos(9000))
})

test("an extension's paid fee is corrected and deleted with it", () => {
  const extension = { id: 'x', amount: pesos(6000), feePaid: true, dueOn: '2027-01-20', movedTo: '2027-02-03' }
  const book = openDebt(once('2027-01-20')).on('2027-01-19').extend(extension)
  const owed = ({ debt }) => [debt.balance, debt.overpaid, debt.nextDue.day, debt.nextDue.left]
  assert.deepEqual(owed(book.extend({ id: 'x', amount: pesos(600) })), [pesos(5000), 0, '2027-02-03', pesos(5000)])
  assert.equal(feePaymentOf(book.debt, 'x').amount, pesos(600))
  assert.equal(book.extend({ id: 'x', amount: pesos(600), feePaid: false }).debt.balance, pesos(5600))
  assert.equal(book.extend({ id: 'x', amount: pesos(600), feePaid: true }).debt.balance, pesos(5000))
  assert.deepEqual(owed(book.commit(removalChanges(book.debt, 'adjustments', 'x'))), [pesos(5000), 0, '2027-01-20', pesos(5000)])
})

test('a second extension stands when the first is corrected or deleted', () => {
  for (const [first, second] of [['2027-01-19', '2027-02-02'], ['2027-01-22', '2027-02-05']]) {
    const book = openDebt(once('2027-01-20'))
      .on(first).extend({ id: 'first', dueOn: '2027-01-20', movedTo: '2027-02-03' })
      .on(second).extend({ dueOn: '2027-02-03', movedTo: '2027-02-17' })
    const standing = ({ debt }) => [debt.overdueAmount, ...remainingDues(debt).map(({ day, left }) => [day, left])]
    const expected = [0, ['2027-02-17', pesos(5000)]]
    assert.deepEqual(standing(book.extend({ id: 'first', day: first, movedTo: '2027-02-04' })), expected)
    assert.deepEqual(standing(book.commit(removalChanges(book.debt, 'adjustments', 'first'))), expected)
  }
})

test('a daily debt of five years keeps its whole total through 260 extensions', () => {
  const dueDays = Array.from({ length: 260 }, (_, week) => addDays('2027-01-10', week * 7))
  const adjustments = dueDays.map(dueOn =>
    ({ id: dueOn, kind: 'extension', amount: 0, day: '2027-01-06', dueOn, movedTo: addDays(dueOn, 1) }))
  const { record } = openDebt({ ...FIVE_SIX, originalAmount: pesos(182_600) }).debt
  const dues = remainingDues(deriveDebt(record, { adjustments }, '2027-01-06'))
  assert.deepEqual([dues.length, dues.filter(({ left }) => left === pesos(200)).length], [1826 - 260, 260])
})

test("May 30's payment, recorded on a loan added on June 1, covers June 5", () => {
  const book = openDebt({ dueDay: 5, trackedSince: '2027-06-01' }).pay({ paidOn: '2027-05-07' }).pay({ paidOn: '2027-05-30' })
  assert.deepEqual(book.debt.payments.map(({ dueOn, onTime }) => [dueOn, onTime]), [['2027-05-05', false], ['2027-06-05', true]])
  assert.deepEqual([book.debt.balance, book.debt.nextDue.day], [pesos(10_000), '2027-07-05'])
})

test('a payment before a statement cannot be edited to exceed the balance', () => {
  const book = openDebt().pay({ id: 'p' }).on('2027-01-15').match(pesos(9000))
  assert.equal(book.preview({ id: 'p', paidOn: '2027-01-06', amount: pesos(12_000) }).excess, pesos(2000))
})

test('more than ten days paid at once are in date order', () => {
  const { debt } = openDebt(FIVE_SIX).on('2027-01-26').pay({ amount: pesos(2000), eachOnItsDay: true })
  const days = Array.from({ length: 20 }, (_, index) => addDays('2027-01-07', index))
  assert.deepEqual(debt.payments.map(({ day, dueOn }) => [day, dueOn]), days.map(day => [day, day]))
})

test('a run of daily late charges is one row, which can be changed or zeroed while later days go on', () => {
  const book = openDebt({ late: { fee: pesos(100), amountADay: pesos(10) } }).on('2027-01-30')
  const rows = () => historyOf(book.debt).slice(1).map(({ kind, from, day, amount }) => [kind, from, day, amount])
  const correct = (index, amount) => book.commit([estimateChange(book.debt, historyOf(book.debt)[index], amount)])
  assert.deepEqual(rows(), [['lateFee', '2027-01-21', '2027-01-21', pesos(100)], ['lateCharge', '2027-01-21', '2027-01-30', pesos(100)]])

  correct(1, 0)
  correct(2, pesos(35)).on('2027-02-02')
  assert.deepEqual(rows().map(row => row.at(-1)), [0, pesos(35), pesos(30)])
  assert.deepEqual([book.debt.overdueAmount, historyOf(book.debt).at(-1).balance], [pesos(1065), pesos(10_065)])
})

test('a typed penalty is payable at once and bears no interest, except on a card', () => {
  const after = fields => openDebt({ monthlyRatePct: '3', ...fields }).charge('penalty', pesos(500))
  assert.deepEqual([after().debt.overdueAmount, after().on('2027-01-20').debt.balance], [pesos(500), pesos(10_800)])
  assert.deepEqual([after(CARD).debt.overdueAmount, after(CARD).on('2027-01-20').debt.balance], [0, pesos(10_815)])
})

test('progress counts all that was bought, and a debt that another loan pays is moved, not paid', () => {
  const payLater = openDebt({ kind: 'payLater', originalAmount: pesos(4000), statementDay: 5 }).pay({ amount: pesos(2000) })
  assert.equal(payLater.charge('purchase', pesos(4000), { months: 4 }).debt.progress, 25)

  const old = openDebt().pay({ amount: pesos(2000) })
  const before = overallProgress([old.debt])
  old.pay({ amount: pesos(8000), paidBy: 'new' })
  assert.deepEqual([old.debt.status, old.debt.wasMoved, old.debt.progress, old.debt.totals.paid], ['paid', true, 20, pesos(2000)])
  assert.equal(overallProgress([old.debt, openDebt({ id: 'new', originalAmount: pesos(8000) }).debt]), before)
})

test('a new payment with the amount and date of a recorded one is pointed out', () => {
  const book = openDebt().on('2027-01-27').pay({ id: 'first', amount: pesos(850), paidOn: '2027-01-19' })
  const mayBeDouble = more => book.preview({ amount: pesos(850), paidOn: '2027-01-19', ...more }).mayBeDouble
  assert.equal(mayBeDouble(), true)
  for (const other of [{ amount: pesos(800) }, { paidOn: '2027-01-20' }, { id: 'first' }]) assert.equal(mayBeDouble(other), false)
})
