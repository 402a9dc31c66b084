import assert from 'node:assert/strict'
import { test } from 'node:test'
import { debtEntity, openDebt, pesos } from '../../../test/support/debtBook.js'
import { sumBy } from '../money.js'
import { periodOf } from '../periods.js'
import { dueChange } from './changes.js'
import { deriveDebt, overdueOn } from './debt.js'
import {
  cashPaidIn, costOfWaiting, duesBetween, minimumsIn, needUntil, pastDues, remainingDues, uncoveredDues
} from './dues.js'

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

test('a payment that names a later due covers the older ones first', () => {
  const book = openDebt().on('2027-02-25')
  book.pay({ amount: pesos(1500), dueOn: '2027-03-20' })
  assert.deepEqual(uncoveredDues(book.debt, 2).map(({ day, left }) => [day, left]), [['2027-02-20', pesos(500)], ['2027-03-20', pesos(1000)]])
  assert.deepEqual(lastPayment(book), ['2027-01-20', false])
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
  assert.deepEqual(pastDues(book.debt).map(({ left }) => left), [pesos(1000), pesos(500)])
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

test('a week of daily dues is recorded at once, each on its own day or ahead', () => {
  const book = openDebt(DAILY).on('2027-01-13').pay({ amount: pesos(700), eachOnItsDay: true })
  assert.deepEqual([book.debt.balance, book.debt.payments.filter(({ onTime }) => onTime).length], [pesos(11_300), 7])
  assert.equal(book.pay({ amount: pesos(700) }).debt.nextDue.day, '2027-01-21')
})

test('a one-off due is payable with its penalty, and an extension moves it with its fee', () => {
  const book = openDebt(ONCE).on('2027-01-23').charge('penalty', pesos(250))
  assert.deepEqual([book.debt.overdueAmount, book.debt.overdueSince], [pesos(5250), '2027-01-20'])
  book.extend({ amount: pesos(500), dueOn: '2027-01-20', movedTo: '2027-02-03' })
  assert.deepEqual([...next(book), book.debt.lateCharges], ['2027-02-03', pesos(5500), 'upcoming', pesos(250)])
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

const PAY_LATER = { kind: 'payLater', type: 'online_app', dueDay: 15, statementDay: 5 }

test('paying off an account does not hide the first bill of a purchase made afterwards', () => {
  const book = openDebt({ ...PAY_LATER, originalAmount: pesos(4350), minPayment: pesos(1450), trackedSince: '2027-01-02' })
  book.pay({ amount: pesos(4350) }).on('2027-01-04').charge('purchase', pesos(2400), { months: 3 })
  const dues = remainingDues(book.debt).map(({ day, left }) => [day, left])
  assert.deepEqual(dues, [['2027-01-15', pesos(800)], ['2027-02-15', pesos(800)], ['2027-03-15', pesos(800)]])
})

test('when less is owed than the parts still to come, the nearest parts give way', () => {
  const book = openDebt({ ...PAY_LATER, originalAmount: 0, minPayment: 0 }).charge('purchase', pesos(2400), { months: 3 })
  const dues = remainingDues(book.pay({ amount: pesos(1000), extra: true }).debt).map(({ day, left }) => [day, left])
  assert.deepEqual(dues, [['2027-03-15', pesos(600)], ['2027-04-15', pesos(800)]])
})

test("a purchase's last part stays in its period's minimums when it is paid early", () => {
  const book = openDebt({ ...PAY_LATER, originalAmount: 0, minPayment: 0 }).charge('purchase', pesos(1600), { months: 2 })
  book.on('2027-02-15').pay().on('2027-03-10').pay()
  assert.deepEqual([book.debt.status, minimums(book, 'month', '2027-03-01')], ['paid', pesos(800)])
  book.charge('purchase', pesos(900), { months: 3 })
  assert.deepEqual([minimums(book, 'month', '2027-03-01'), book.debt.nextDue.day], [pesos(800), '2027-04-15'])
})

test('the period in which a debt is added counts its earlier dues, unless it was borrowed after them', () => {
  assert.equal(minimums(openDebt({ dueDay: 2 }), 'month', '2027-01-06'), pesos(1000))
  assert.equal(minimums(openDebt({ dueDay: 2, borrowedOn: '2027-01-04' }), 'month', '2027-01-06'), 0)
  assert.equal(minimums(openDebt({ dueDay: 2 }), 'month', '2026-12-06'), 0)
})

test('instalments agreed during an extension replace the extended one-off due', () => {
  const once = { minPayment: 0, schedule: { every: 'once', dueOn: '2027-01-20' } }
  const book = openDebt(once).on('2027-01-19').charge('extension', pesos(300), { dueOn: '2027-01-20', movedTo: '2027-02-03' })
  book.on('2027-01-25').edit({ minPayment: pesos(1000), schedule: undefined, earlierTerms: [{ ...once, monthlyRatePct: '0', dueDay: 20, replacedOn: '2027-01-25' }] })
  assert.deepEqual([book.debt.nextDue.day, book.debt.nextDue.left], ['2027-02-20', pesos(1000)])
  assert.deepEqual(pastDues(book.on('2027-02-10').debt), [])
})

test('a due extended to the day that another was moved from takes its own payment', () => {
  const book = openDebt()
    .charge('extension', 0, { dueOn: '2027-02-20', movedTo: '2027-03-01' })
    .charge('extension', 0, { dueOn: '2027-01-20', movedTo: '2027-02-20' })
  assert.deepEqual([book.on('2027-02-18').pay().debt.nextDue.day, book.on('2027-02-21').debt.overdueAmount], ['2027-03-01', 0])
})

test('a missed one-off due that new terms take over stays late', () => {
  const earlierTerms = [{ ...ONCE, monthlyRatePct: '0', dueDay: 20, replacedOn: '2027-02-01' }]
  const { debt } = openDebt({ originalAmount: pesos(5000), earlierTerms }).on('2027-02-02')
  assert.deepEqual([debt.overdueAmount, pastDues(debt)[0].onTime, debt.nextDue.day], [0, false, '2027-02-20'])
})

test('a coming due is changed by itself, and the last takes up the difference', () => {
  const book = openDebt({ originalAmount: pesos(3000) })
  book.commit([dueChange(book.debt, uncoveredDues(book.debt, 2)[1], { amount: pesos(400), movedTo: '2027-03-02' })])
  assert.deepEqual(remainingDues(book.debt).map(({ day, left }) => [day, left]),
    [['2027-01-20', pesos(1000)], ['2027-03-02', pesos(400)], ['2027-03-20', pesos(1000)], ['2027-04-20', pesos(600)]])
  assert.equal(book.on('2027-01-20').pay().on('2027-03-01').debt.overdueAmount, 0)
})

test('what was overdue when a day began stays so once it is paid, and holds the late charges', () => {
  const { debt } = openDebt({ late: { fee: pesos(100), amountADay: pesos(10) } }).on('2027-02-05').pay().on('2027-02-10')
  const days = ['2027-01-20', '2027-01-21', '2027-01-25', '2027-02-05', '2027-02-06']
  assert.deepEqual(days.map(day => overdueOn(debt, day)), [0, 1000, 1140, 1250, 0].map(pesos))
})

test('a need is what is overdue and due by a day, and waiting costs its late charges or is unknown', () => {
  const late = { fee: pesos(100), amountADay: pesos(10) }
  const { debt } = openDebt({ late }).on('2027-02-10')
  assert.equal(needUntil(debt, '2027-02-24'), pesos(1000 + 100 + 210 + 1000))
  assert.equal(costOfWaiting(debt, '2027-02-25'), pesos(15 * 10 + 100))
  assert.equal(costOfWaiting(openDebt({ late: {} }).debt, '2027-01-25'), 0)
  assert.equal(costOfWaiting(openDebt({ monthlyRatePct: '3' }).debt, '2027-01-25'), undefined)
})

test('a due deducted from pay is paid on its day and takes no cash, unless it was not deducted', () => {
  const book = openDebt({ fromPay: true }).on('2027-02-25')
  const february = { start: '2027-02-01', end: '2027-02-28' }
  assert.deepEqual([book.debt.balance, needUntil(book.debt, '2027-03-31'), cashPaidIn(book.debt, february)], [pesos(8000), 0, 0])
  book.commit([dueChange(book.debt, pastDues(book.debt)[1], { notDeducted: true })])
  assert.deepEqual([book.debt.balance, book.debt.overdueAmount], [pesos(9000), pesos(1000)])
  assert.equal(cashPaidIn(book.pay().debt, february), pesos(1000))
})

test('a payment of another amount on payday cancels no deduction', () => {
  const { debt } = openDebt({ fromPay: true }).on('2027-01-20').pay({ amount: pesos(300) }).on('2027-02-25')
  assert.deepEqual([debt.balance, debt.overdueAmount], [pesos(8000), 0])
})

test('a payment recorded for a deducted due replaces the assumed one', () => {
  for (const day of ['2027-01-15', '2027-01-20', '2027-01-23']) {
    const { debt } = openDebt({ fromPay: true }).on(day).pay({ amount: pesos(1000) }).on('2027-02-01')
    assert.deepEqual([debt.balance, debt.payments.length, debt.payments[0].fromPay, debt.nextDue.day], [pesos(9000), 1, true, '2027-02-20'])
  }
})

test('a deduction that is noted days later was not late, and a statement since then holds it', () => {
  const payroll = () => openDebt({ fromPay: true, late: { fee: pesos(200) } })
  const figuresOf = ({ debt }) => [debt.balance, debt.overdueAmount, debt.payments.map(payment => payment.onTime)]
  assert.deepEqual(figuresOf(payroll().on('2027-01-24').pay({ amount: pesos(1000) })), [pesos(9000), 0, [true]])
  for (const day of ['2027-01-20', '2027-01-22']) {
    const book = payroll().on(day).match(pesos(9000)).on('2027-01-24').pay({ amount: pesos(1000) })
    assert.deepEqual(figuresOf(book), [pesos(9000), 0, [true]], day)
  }
})

test('an extension moves only what a payment from before the debt was added left of its due', () => {
  const book = openDebt().pay({ amount: pesos(400), paidOn: '2027-01-04' })
  book.extend({ dueOn: '2027-01-20', movedTo: '2027-01-27' })
  assert.deepEqual([book.debt.nextDue.day, book.debt.nextDue.left], ['2027-01-27', pesos(600)])
})

test('a forgotten payment, recorded with its earlier date, moves the later ones on by a due', () => {
  for (const monthlyRatePct of ['0', '3']) {
    const book = openDebt({ monthlyRatePct })
    const payNext = (today, paidOn = today) => book.on(today).pay({ dues: [book.debt.nextDue], paidOn })
    payNext('2027-01-15')
    payNext('2027-02-15')
    payNext('2027-02-16', '2027-01-10')
    assert.deepEqual(book.debt.payments.map(({ dueOn }) => dueOn), ['2027-01-20', '2027-02-20', '2027-03-20'])
    assert.equal(book.debt.nextDue.day, '2027-04-20')
  }
})

test('a recorded deduction counts once after the due day is corrected, either way', () => {
  for (const dueDay of [15, 25]) {
    const book = openDebt({ fromPay: true }).on('2027-01-21').pay({ amount: pesos(1000) }).on('2027-03-05')
    assert.deepEqual([book.edit({ dueDay }).debt.balance, book.debt.overdueAmount], [pesos(8000), 0])
  }
})
