import assert from 'node:assert/strict'
import { test } from 'node:test'
import { debtEntity, openDebt, pesos } from '../../../test/support/debtBook.js'
import { sumBy } from '../money.js'
import { periodOf } from '../periods.js'
import { deriveDebt } from './debt.js'
import { describeRow, describeWhenRowIsDue, dueRowsUntil, nextDueRows } from './dueRows.js'
import { duesBetween, minimumsIn, uncoveredDues } from './dues.js'
import { describeTerms } from './terms.js'

const daysOf = dues => dues.map(({ day }) => day)
const lastPayment = ({ debt }) => [debt.payments.at(-1).dueOn, debt.payments.at(-1).onTime]
const next = ({ debt }) => [debt.nextDue.day, debt.nextDue.left, debt.nextDue.state]
const minimums = ({ debt }, kind, day) => sumBy(minimumsIn(debt, periodOf(kind, day)), due => due.amount)
const DAILY = { originalAmount: pesos(12_000), minPayment: pesos(3000), schedule: { every: 'day', amount: pesos(100) }, borrowedOn: '2027-01-06' }
const ONCE = { originalAmount: pesos(5000), minPayment: 0, schedule: { every: 'once', dueOn: '2027-01-20' } }

test('due day 31 falls on the last day of shorter months', () => {
  const { debt } = openDebt({ dueDay: 31, minPayment: pesos(100) })
  assert.deepEqual(daysOf(duesBetween(debt, '2027-01-01', '2027-04-30')), ['2027-01-31', '2027-02-28', '2027-03-31', '2027-04-30'])
  assert.deepEqual(daysOf(duesBetween(debt, '2028-02-01', '2028-02-29')), ['2028-02-29'])
})

test("February's due paid on March 2 covers February, late", () => {
  const book = openDebt({ dueDay: 31 }).on('2027-01-31').pay().on('2027-03-02')
  assert.equal(book.debt.nextDue.daysOverdue, 2)
  assert.deepEqual(lastPayment(book.pay()), ['2027-02-28', false])
})

test('a payday payment with January covered is on time for February 5', () => {
  const book = openDebt({ dueDay: 5, trackedSince: '2027-01-02' }).pay().on('2027-01-30').pay()
  assert.deepEqual(lastPayment(book), ['2027-02-05', true])
})

test('a due paid early moves the next one on, and a part payment leaves the rest', () => {
  const inMarch = () => openDebt({ trackedSince: '2027-03-01' }).on('2027-03-05')
  assert.deepEqual(next(inMarch().pay()), ['2027-04-20', pesos(1000), 'upcoming'])
  assert.deepEqual(next(inMarch().pay({ amount: pesos(400) })), ['2027-03-20', pesos(600), 'partlyPaid'])
})

test('a surplus covers other overdue dues, never future ones', () => {
  const book = openDebt().on('2027-02-25').pay({ amount: pesos(5000) })
  assert.deepEqual(next(book), ['2027-03-20', pesos(1000), 'upcoming'])
  const skipped = openDebt().on('2027-02-25')
  skipped.pay({ amount: pesos(1500), dues: uncoveredDues(skipped.debt, 3).slice(2) })
  assert.deepEqual(uncoveredDues(skipped.debt, 3).map(({ day, left }) => [day, left]),
    [['2027-01-20', pesos(500)], ['2027-02-20', pesos(1000)], ['2027-04-20', pesos(1000)]])
})

test('payments that name no due take the oldest uncovered, or their own month before the debt was added', () => {
  const payments = ['2026-12-22', '2027-01-21', '2027-01-22'].map((paidOn, id) => ({ id: `${id}`, amount: pesos(1000), paidOn }))
  const debt = deriveDebt(debtEntity(), { payments }, '2027-01-22')
  assert.deepEqual(debt.payments.map(({ dueOn, onTime }) => [dueOn, onTime]), [['2026-12-20', false], ['2027-01-20', false], ['2027-02-20', true]])
})

test('nothing before the debt was added is overdue', () => {
  assert.deepEqual(next(openDebt({ dueDay: 2 })), ['2027-02-02', pesos(1000), 'upcoming'])
  assert.deepEqual(next(openDebt({ ...ONCE, trackedSince: '2027-02-03' })), ['2027-02-03', pesos(5000), 'upcoming'])
})

test('dues never ask for more than is owed, and a debt with no minimum has none', () => {
  const book = openDebt({ originalAmount: pesos(1500) }).on('2027-06-01')
  assert.deepEqual(book.debt.pastDues.map(({ left }) => left), [pesos(1000), pesos(500)])
  assert.equal(book.charge('discount', pesos(700)).debt.overdueAmount, pesos(800))
  assert.equal(openDebt({ minPayment: 0 }).on('2027-06-01').debt.nextDue, undefined)
})

test('weekly and twice-monthly debts ask for their real instalments', () => {
  const weekly = openDebt({ schedule: { every: 'week', amount: pesos(250), weekday: 5 } })
  assert.deepEqual(daysOf(uncoveredDues(weekly.debt, 5)), ['2027-01-08', '2027-01-15', '2027-01-22', '2027-01-29', '2027-02-05'])
  const twice = openDebt({ dueDay: 15, schedule: { every: 'halfMonth', amount: pesos(500), secondDay: 30 } })
  assert.deepEqual(daysOf(duesBetween(twice.debt, '2027-02-01', '2027-02-28')), ['2027-02-15', '2027-02-28'])
  assert.equal(minimums(twice, 'cutoff', '2027-02-16'), pesos(500))
})

test('the next dues are the earliest of all debts, also when one debt has several of them', () => {
  const monthly = [28, 25, 20, 9].map(dueDay => openDebt({ dueDay }).debt)
  const weekly = openDebt({ schedule: { every: 'week', amount: pesos(250), weekday: 5 } }).debt
  const nextDays = debts => nextDueRows(debts, 3).map(({ dues }) => dues[0].day)
  assert.deepEqual(nextDays(monthly), ['2027-01-09', '2027-01-20', '2027-01-25'])
  assert.deepEqual(nextDays([...monthly, weekly]), ['2027-01-08', '2027-01-09', '2027-01-15'])
})

test('daily dues share one row, and a week of them is recorded at once', () => {
  const book = openDebt(DAILY).on('2027-01-13')
  assert.deepEqual(nextDueRows([book.debt], 3).map(({ left }) => left), [pesos(700)])
  assert.deepEqual(dueRowsUntil([book.debt], '2027-01-14').map(({ left }) => left), [pesos(800)])
  book.pay({ dues: uncoveredDues(book.debt, 7), eachOnItsDay: true })
  assert.deepEqual([book.debt.balance, book.debt.payments.filter(({ onTime }) => onTime).length], [pesos(11_300), 7])
  assert.equal(book.pay({ dues: uncoveredDues(book.debt, 7) }).debt.nextDue.day, '2027-01-21')
})

test('a one-off due takes in its penalty, and an extension moves it', () => {
  const book = openDebt(ONCE).on('2027-01-23').charge('penalty', pesos(250))
  assert.deepEqual(next(book), ['2027-01-20', pesos(5250), 'overdue'])
  book.charge('extension', pesos(500), { dueOn: '2027-01-20', movedTo: '2027-02-03' })
  assert.deepEqual(next(book), ['2027-02-03', pesos(5750), 'upcoming'])
  assert.deepEqual(lastPayment(book.on('2027-02-03').pay()), ['2027-02-03', true])
  assert.equal(book.debt.status, 'paid')
})

test('an extension of one instalment adds its fee to that due and leaves the others', () => {
  const book = openDebt().pay({ amount: pesos(300) }).charge('extension', pesos(100), { dueOn: '2027-01-20', movedTo: '2027-02-05' })
  assert.deepEqual(uncoveredDues(book.debt, 2).map(({ day, left }) => [day, left]), [['2027-02-05', pesos(800)], ['2027-02-20', pesos(1000)]])
})

test('a tab paid in full asks on each payday for what was bought before it', () => {
  const book = openDebt({ originalAmount: pesos(300), minPayment: 0, dueDay: 15, schedule: { every: 'halfMonth', secondDay: 30, inFull: true } })
  assert.deepEqual(next(book.charge('purchase', pesos(120))), ['2027-01-15', pesos(420), 'upcoming'])
  assert.deepEqual(next(book.on('2027-01-15').pay().charge('purchase', pesos(80))), ['2027-01-30', pesos(80), 'upcoming'])
})

test("a period's minimums stay as they were once paid, even when the debt is cleared", () => {
  const book = openDebt({ originalAmount: pesos(1400) }).on('2027-01-10').pay().on('2027-02-10').pay()
  assert.deepEqual(['01', '02', '03'].map(month => minimums(book, 'month', `2027-${month}-01`)), [pesos(1000), pesos(400), 0])
})

test('the period in which a debt is added counts its earlier dues, unless it was borrowed after them', () => {
  assert.equal(minimums(openDebt({ dueDay: 2 }), 'month', '2027-01-06'), pesos(1000))
  assert.equal(minimums(openDebt({ dueDay: 2, borrowedOn: '2027-01-04' }), 'month', '2027-01-06'), 0)
  assert.equal(minimums(openDebt({ dueDay: 2 }), 'month', '2026-12-06'), 0)
})

test('a row of daily dues does not pass for one sum that is due today, or all overdue', () => {
  const wordsOn = day => {
    const [row] = dueRowsUntil([openDebt(DAILY).on(day).debt], '2027-01-14')
    return [describeWhenRowIsDue(row), describeRow(row)]
  }
  assert.deepEqual(wordsOn('2027-01-07'), ['From today', '8 daily dues, to Jan 14'])
  assert.deepEqual(wordsOn('2027-01-09'), ['2 days overdue', '8 daily dues, to Jan 14 · ₱200.00 is overdue'])
})

test('instalments agreed during an extension replace the extended one-off due', () => {
  const once = { minPayment: 0, schedule: { every: 'once', dueOn: '2027-01-20' } }
  const book = openDebt(once).on('2027-01-19').charge('extension', pesos(300), { dueOn: '2027-01-20', movedTo: '2027-02-03' })
  book.on('2027-01-25').edit({ minPayment: pesos(1000), schedule: undefined, earlierTerms: [{ ...once, monthlyRatePct: '0', dueDay: 20, replacedOn: '2027-01-25' }] })
  assert.deepEqual([book.debt.nextDue.day, book.debt.nextDue.left], ['2027-02-20', pesos(1000)])
  assert.deepEqual(book.on('2027-02-10').debt.pastDues, [])
})

test('a due extended to the day that another was moved from takes its own payment', () => {
  const book = openDebt()
    .charge('extension', 0, { dueOn: '2027-02-20', movedTo: '2027-03-01' })
    .charge('extension', 0, { dueOn: '2027-01-20', movedTo: '2027-02-20' })
  assert.deepEqual([book.on('2027-02-18').pay().debt.nextDue.day, book.on('2027-02-21').debt.overdueAmount], ['2027-03-01', 0])
})

test("an extended one-off loan's terms name its new date", () => {
  const book = openDebt({ minPayment: 0, schedule: { every: 'once', dueOn: '2027-01-21' } })
  assert.equal(describeTerms(book.debt), 'In full on Jan 21, 2027')
  assert.equal(describeTerms(book.charge('extension', pesos(500), { dueOn: '2027-01-21', movedTo: '2027-02-05' }).debt), 'In full on Feb 5, 2027')
})

test("a penalty on a one-off due counts in the due's period only when it is dated there", () => {
  const book = openDebt({ originalAmount: pesos(5600), minPayment: 0, schedule: { every: 'once', dueOn: '2027-02-05' } })
  const minimums = () => minimumsIn(book.debt, { start: '2027-01-30', end: '2027-02-14' }).map(due => due.amount)
  book.on('2027-02-08').charge('penalty', pesos(200))
  assert.deepEqual(minimums(), [pesos(5800)])
  book.on('2027-02-15').charge('penalty', pesos(300)).pay()
  assert.deepEqual(minimums(), [pesos(5800)])
})
