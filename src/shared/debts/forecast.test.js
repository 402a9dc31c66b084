// Properties that hold for every kind of debt, whatever has happened to it.
import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { openDebt, pesos } from '../../../test/support/debtBook.js'
import { addDays } from '../calendar.js'
import { sumBy } from '../money.js'
import { dueChange } from './changes.js'
import { remainingDues, uncoveredDues, upcomingDues } from './dues.js'
import { advance, pay } from './forecast.js'
import { payableNow } from './state.js'

const LIST = [['2027-01-16', 1200], ['2027-02-01', 3400], ['2027-03-16', 5400]].map(([day, amount]) => ({ day, amount: pesos(amount) }))
const SCHEDULES = {
  monthly: {},
  'with a long first period': { borrowedOn: '2026-12-28', firstDueOn: '2027-03-01' },
  'twice a month': { schedule: { every: 'halfMonth', amount: pesos(900), secondDay: 30 } },
  'every two weeks': { schedule: { every: 'twoWeeks', amount: pesos(900), dueOn: '2027-01-15' } },
  weekly: { schedule: { every: 'week', amount: pesos(600), weekday: 3 } },
  daily: { schedule: { every: 'day', amount: pesos(150) } },
  'daily but Sundays': { schedule: { every: 'day', amount: pesos(150), skipSundays: true } },
  once: { schedule: { every: 'once', dueOn: '2027-02-10' } },
  'by a list': { schedule: { every: 'list', list: LIST } },
  'on a tab': { type: 'store_credit', schedule: { every: 'halfMonth', inFull: true, secondDay: 30 } },
  'on a card': { type: 'bank_card', statementDay: 31, schedule: { every: 'month', percent: '10', amount: pesos(850) } },
  'on a pay-later account': { kind: 'payLater', statementDay: 5 }
}

const amount = fc.integer({ min: 1, max: pesos(3000) })
const anyTerms = fc.record({
  rules: fc.constantFrom(2, 2, 2, undefined),
  monthlyRatePct: fc.constantFrom('0', '1.4583', '3'),
  dueDay: fc.integer({ min: 1, max: 31 }),
  late: fc.constantFrom(undefined, { fee: pesos(75), percentADay: '0.15', of: 'balance' }, { amountADay: pesos(5) }, { percentAMonth: '5' }),
  behindSince: fc.constantFrom(undefined, undefined, '2026-12-20'),
  fromPay: fc.constantFrom(undefined, undefined, undefined, true)
})
const anyDebt = fc.tuple(anyTerms, fc.constantFrom(...Object.values(SCHEDULES))).map(([terms, schedule]) => ({ ...terms, ...schedule }))

const ACTIONS = {
  pay: (book, amount) => book.pay({ amount }),
  payExtra: (book, amount) => book.pay({ amount, extra: true }),
  payAhead: (book, amount) => book.pay({ amount, dues: uncoveredDues(book.debt, 3) }),
  payEarlier: (book, amount) => book.pay({ amount: Math.ceil(amount / 10), paidOn: addDays(book.debt.today, -9) }),
  discount: (book, amount) => book.charge('discount', amount),
  penalty: (book, amount) => book.charge('penalty', amount),
  purchase: (book, amount) => book.charge('purchase', amount, { months: amount % 4 || undefined }),
  statement: (book, amount) => book.match(amount * 3, { minimum: amount % 2 ? amount : undefined }),
  extension (book, amount) {
    const { nextDue, today } = book.debt
    if (nextDue) book.extend({ amount, feePaid: amount % 2 === 0, dueOn: nextDue.day, movedTo: addDays(nextDue.day > today ? nextDue.day : today, 7) })
  },
  changeDue (book, amount) {
    const due = remainingDues(book.debt).find(({ day }) => day > book.debt.today)
    if (due) book.commit([dueChange(book.debt, due, { amount, movedTo: addDays(due.day, amount % 5) })])
  }
}
const anyLife = fc.array(fc.record({ wait: fc.nat(25), action: fc.constantFrom(...Object.keys(ACTIONS)), amount }), { maxLength: 8 })

function live (fields, life) {
  const book = openDebt(fields)
  for (const { wait, action, amount } of life) {
    const { balance } = book.on(addDays(book.debt.today, wait)).debt
    if (balance > 0) ACTIONS[action](book, Math.min(amount, balance))
  }
  return book
}

const check = (property, seed, numRuns) => fc.assert(property, { seed, numRuns })

for (const [name, schedule] of Object.entries(SCHEDULES)) {
  test(`the forecast of a debt paid ${name} is its ledger once those payments are made`, () => {
    check(fc.property(anyTerms, anyLife, (terms, life) => {
      const book = live({ ...terms, ...schedule }, life)
      const { today, overdueAmount, balance, state } = book.debt
      const forecast = remainingDues(book.debt)
      const interest = sumBy(upcomingDues(book.debt, forecast.at(-1)?.day ?? today), due => due.interest)
      if (overdueAmount > 0) book.pay({ amount: overdueAmount, alreadyCounted: false })

      for (const { day, left, fromPay } of forecast) {
        const isDeducted = book.on(day).debt.payments.some(payment => payment.assumed && payment.day === day && day > today)
        if (isDeducted) assert.deepEqual([fromPay, book.debt.payments.at(-1).amount], [true, left])
        assert.deepEqual([book.debt.overdueAmount, payableNow(book.debt.state)], [0, isDeducted ? 0 : left])
        if (!isDeducted) book.pay({ amount: left, alreadyCounted: false })
      }

      assert.equal(book.debt.balance, balance - overdueAmount + interest - sumBy(forecast, due => due.left))
      assert.deepEqual([book.debt.state.interestCharged - state.interestCharged, remainingDues(book.debt)], [interest, []])
    }), 1, 15)
  })
}

test('running a state on with any payments, late ones too, gives what the ledger does with them', () => {
  const anyPlan = fc.array(fc.record({ wait: fc.integer({ min: 1, max: 60 }), amount, extra: fc.boolean() }), { maxLength: 6 })
  const standing = ({ balance, arrears, lateCharges, interestCharged, ahead }) => ({ balance, arrears, lateCharges, interestCharged, ahead })
  check(fc.property(anyDebt, anyLife, anyPlan, (fields, life, plan) => {
    const book = live({ ...fields, fromPay: undefined }, life)
    const start = book.debt.state
    const startedAs = structuredClone(standing(start))
    let state = start
    for (const { wait, amount, extra } of plan) {
      state = advance(state, addDays(state.day, wait))
      const payment = { amount: Math.min(amount, state.balance), extra }
      if (payment.amount <= 0) break
      state = pay(state, payment.amount, payment)
      assert.deepEqual(standing(book.on(state.day).pay(payment).debt.state), standing(state))
    }
    assert.deepEqual(standing(start), startedAs)
  }), 2, 300)
})

test('paying the balance shown, on any day, leaves the debt paid for good', () => {
  check(fc.property(anyDebt, anyLife, fc.nat(40), (fields, life, wait) => {
    const book = live(fields, life)
    book.on(addDays(book.debt.today, wait))
    if (book.debt.balance > 0) book.pay({ amount: book.debt.balance })
    for (const later of [0, 1, 400]) {
      const { balance, status, nextDue } = book.on(addDays(book.debt.today, later)).debt
      assert.deepEqual([balance, status, nextDue], [0, 'paid', undefined])
    }
  }), 3, 300)
})

test('what is payable stays within the balance, the history adds up, and the order of arrival changes nothing', () => {
  check(fc.property(anyDebt, anyLife, (fields, life) => {
    const book = live(fields, life)
    const { balance, overpaid, entries, unpaidDues, lateCharges, state, sources, today } = book.debt
    assert.equal(lateCharges + sumBy(unpaidDues, due => due.left), payableNow(state))
    assert.ok(payableNow(state) <= balance)
    assert.equal(sumBy(entries, entry => entry.change), balance - overpaid)
    Object.values(sources).forEach(records => records.reverse())
    assert.deepEqual(book.on(today).debt.entries, entries)
  }), 4, 300)
})
