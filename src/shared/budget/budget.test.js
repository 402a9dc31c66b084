import assert from 'node:assert/strict'
import { describe, test } from 'node:test'
import { budgetLine, budgetSources } from '../../../test/support/budgetSources.js'
import { openDebt, pesos } from '../../../test/support/debtBook.js'
import { PAY_CYCLES } from '../../../test/support/payCycles.js'
import { addDays, dayOfMonth } from '../calendar.js'
import { formatMoney } from '../money.js'
import { USUAL_CYCLES, lastSingleDueDay, nextPeriod, periodOf, previousPeriod } from '../periods.js'
import { budgetFor, hasPayFrom, savedUpTo } from './budget.js'
import { cashFlowOf } from './cashFlow.js'
import { termsFrom, usualTiming } from './lineTerms.js'
import { monthlyBudgetOn, monthlyDuesOn } from './monthlyBudget.js'
import { payTiming } from './paydayLines.js'

const JANUARY = periodOf('month', '2027-01-01')
const FEBRUARY = nextPeriod(JANUARY)
const budgetOf = (period, sources) => budgetFor(period, budgetSources(sources))

function daysFrom (start, end) {
  return start > end ? [] : [start, ...daysFrom(addDays(start, 1), end)]
}

/** A line as its form saves it when only the kind and the amount are given. */
const typedLine = (category, amount, today, setting) =>
  termsFrom({ ...budgetLine(category, pesos(amount)), ...usualTiming(category, today, setting) }, setting)

for (const [name, cycle] of Object.entries(PAY_CYCLES)) {
  test(`check 5: a ₱2,000 shortfall and the warning on every day, paid ${name}`, () => {
    const setting = { payCycles: [cycle] }
    for (const today of daysFrom('2027-01-01', '2028-03-31')) {
      const period = periodOf([cycle], today)
      // Paid by the day, the week's ₱20,000 is six usual days of ₱3,000 and one that brought ₱2,000.
      const exceptions = cycle.varies ? [{ lineId: 'line-0', on: today, amount: pesos(2000) }] : []
      const lines = [
        typedLine('income', cycle.varies ? 3000 : 20_000, today, setting),
        typedLine('household', 10_000, today, setting),
        typedLine('recurring', 5000, today, setting)
      ]
      const dueDay = dayOfMonth(lastSingleDueDay(period))
      const { debt } = openDebt({ originalAmount: pesos(50_000), minPayment: pesos(7000), dueDay, trackedSince: today })
      const { room, capacity, minimumsExceedCapacity } = budgetOf(period, { lines, exceptions, debts: [debt] })
      assert.deepEqual([room, capacity, minimumsExceedCapacity], [pesos(-2000), pesos(5000), true], today)
    }
  })
}

test('₱500 of income added on a Wednesday by someone paid weekly counts once', () => {
  const payCycles = USUAL_CYCLES.week
  const pay = typedLine('income', 3000, '2027-01-06', { payCycles, hasPay: false })
  const hasPay = hasPayFrom('2027-01-04', budgetSources({ lines: [pay] }).book)
  const lines = [pay, typedLine('income', 500, '2027-01-06', { payCycles, hasPay })]
  const week = periodOf(payCycles, '2027-01-06')
  assert.deepEqual([week, nextPeriod(week)].map(period => budgetOf(period, { lines }).income), [pesos(3500), pesos(3000)])
})

describe('what debts ask of a period', () => {
  const APRIL = periodOf('month', '2027-04-01')
  const marchDue = { minPayment: pesos(3000), dueDay: 28, trackedSince: '2027-03-01' }

  test('₱3,000 missed on March 28 counts on April 2, on a row of its own, and still once it is paid', () => {
    const book = openDebt(marchDue).on('2027-04-02')
    const cutoff = () => budgetOf(periodOf('cutoff', '2027-04-02'), { debts: [book.debt] })
    assert.deepEqual([cutoff().minimums, cutoff().dues, cutoff().debtArrears[0].left], [pesos(3000), 0, pesos(3000)])
    book.pay({ amount: pesos(1000) })
    assert.deepEqual([cutoff().minimums, cutoff().debtArrears[0].left], [pesos(3000), pesos(2000)])
    book.pay()
    assert.deepEqual([cutoff().minimums, cutoff().debtArrears[0].left], [pesos(3000), 0])
  })

  test('arrears count in the present period only', () => {
    const debts = [openDebt(marchDue).on('2027-04-02').debt]
    const minimums = [previousPeriod(APRIL), APRIL, nextPeriod(APRIL)].map(period => budgetOf(period, { debts }).minimums)
    assert.deepEqual(minimums, [3000, 6000, 3000].map(pesos))
  })

  test('a missed due that is then extended counts once, in the period of its new day', () => {
    for (const [movedTo, expected] of [['2027-04-10', [6000, 3000]], ['2027-05-10', [3000, 6000]]]) {
      const debts = [openDebt(marchDue).on('2027-04-02').extend({ dueOn: '2027-03-28', movedTo }).debt]
      const minimums = [APRIL, nextPeriod(APRIL)].map(period => budgetOf(period, { debts }).minimums)
      assert.deepEqual(minimums, expected.map(pesos), movedTo)
    }
  })

  describe('₱5,000 missed on March 28 at ₱10 a day', () => {
    const terms = { originalAmount: pesos(5000), schedule: { every: 'once', dueOn: '2027-03-28' }, late: { amountADay: pesos(10) } }
    const figuresOf = ({ debt }) => {
      const { minimums, newLateCharges } = budgetOf(APRIL, { debts: [debt] })
      return [minimums / 100, newLateCharges / 100]
    }

    test('has the same arrears and new late charges once it is paid off', () => {
      const book = openDebt(terms).on('2027-04-04')
      assert.deepEqual(figuresOf(book), [5040, 30])
      assert.deepEqual(figuresOf(book.pay({ amount: pesos(5070) })), [5040, 30])
    })

    test('counts just the borrower’s own payment when another loan pays the rest', () => {
      const book = openDebt(terms).on('2027-04-01').pay({ amount: pesos(1000) }).on('2027-04-04')
      assert.deepEqual(figuresOf(book.pay({ amount: book.debt.balance, paidBy: 'new-loan' })), [1000, 0])
    })
  })

  test('a debt added already behind counts each missed due once, and none as paid', () => {
    const debts = [openDebt({ dueDay: 3, trackedSince: '2027-04-10', behindSince: '2027-02-03' }).debt]
    const budget = budgetOf(APRIL, { debts })
    assert.deepEqual([budget.minimums, cashFlowOf(budget, debts).countedAsPaid], [pesos(3000), 0])
  })

  test('dues deducted from pay, and those that another loan paid, are left out', () => {
    const moved = openDebt(marchDue).on('2027-04-29')
    moved.pay({ amount: moved.debt.balance, paidBy: 'new-loan' })
    const debts = [openDebt({ ...marchDue, fromPay: true }).on('2027-04-29').debt, moved.debt]
    const budget = budgetOf(APRIL, { debts })
    assert.deepEqual([budget.minimums, cashFlowOf(budget, debts).paid], [0, 0])
  })

  test('cash flow shows ₱10,000 paid on a ₱4,000 due, and what is left after it', () => {
    const book = openDebt({ originalAmount: pesos(50_000), minPayment: pesos(4000) }).on('2027-01-20')
    book.pay({ amount: pesos(10_000) })
    const budget = budgetOf(JANUARY, { lines: [budgetLine('income', pesos(12_000), '2027-01-01')], debts: [book.debt] })
    assert.deepEqual([budget.minimums, budget.room], [pesos(4000), pesos(8000)])
    assert.deepEqual(cashFlowOf(budget, [book.debt]), { paid: pesos(10_000), countedAsPaid: 0, left: pesos(2000) })
  })
})

describe('room', () => {
  test('0.30 less 0.10 and 0.20 is exactly ₱0.00, with no minus sign', () => {
    const lines = [budgetLine('income', 30, '2027-01-06'), budgetLine('household', 10, '2027-01-06'), budgetLine('other', 20, '2027-01-06')]
    const { room } = budgetOf(JANUARY, { lines })
    assert.equal(room, 0)
    assert.equal(formatMoney(room), '₱0.00')
  })

  test('savings, expenses, groceries and minimums all come off income', () => {
    const lines = [budgetLine('income', pesos(9000), '2027-01-01'), budgetLine('savings', pesos(500), '2027-01-02'), budgetLine('other', pesos(200), '2027-01-31')]
    const budget = budgetOf(JANUARY, { lines, debts: [openDebt().debt], trips: [['2027-01-09', pesos(1300)], ['2027-02-01', pesos(99)]] })
    assert.deepEqual([budget.expenses, budget.capacity, budget.room], [pesos(1500), pesos(7000), pesos(6000)])
  })

  test('the warning needs minimums, and capacity below them', () => {
    const warns = (income, debts) => budgetOf(JANUARY, { lines: [budgetLine('income', income, '2027-01-01'), budgetLine('other', 100, '2027-01-01')], debts }).minimumsExceedCapacity
    assert.deepEqual([warns(1, []), warns(pesos(1001), [openDebt().debt]), warns(pesos(1000.99), [openDebt().debt])], [false, false, true])
  })

  test('a minimum counts paid or not, and is capped at what was owed', () => {
    const book = openDebt({ originalAmount: pesos(1400) })
    const minimums = () => [JANUARY, FEBRUARY, nextPeriod(FEBRUARY)].map(period => budgetOf(period, { debts: [book.debt] }).minimums)
    assert.deepEqual(minimums(), [pesos(1000), pesos(400), 0])
    book.on('2027-01-15').pay()
    assert.deepEqual(minimums(), [pesos(1000), pesos(400), 0])
  })

  test('paying a debt off leaves its past periods as they were', () => {
    const book = openDebt().on('2027-03-05')
    book.pay({ amount: pesos(10_000) })
    assert.deepEqual([JANUARY, FEBRUARY].map(period => budgetOf(period, { debts: [book.debt] }).minimums), [pesos(1000), pesos(1000)])
  })

  test('a due earlier in the period counts for a debt just added, unless it was borrowed after it', () => {
    const minimums = fields => budgetOf(JANUARY, { debts: [openDebt({ dueDay: 3, ...fields }).debt] }).minimums
    assert.deepEqual([minimums({}), minimums({ borrowedOn: '2027-01-05' })], [pesos(1000), 0])
  })

  test('a period before anything was recorded has no data', () => {
    const sources = { lines: [budgetLine('income', 100, '2027-01-01', 'month')], debts: [openDebt().debt] }
    assert.deepEqual([previousPeriod(JANUARY), JANUARY].map(period => budgetOf(period, sources).hasData), [false, true])
  })
})

describe('a month’s budget', () => {
  const monthOn = (today, payCycles, { lines = [], ...more } = {}) => monthlyBudgetOn(today, {
    payCycles,
    ...budgetSources({ lines: [{ ...budgetLine('income', pesos(3000)), ...payTiming(payCycles, today) }, ...lines], ...more })
  })

  test('holds a whole month of pay, and rent once, on whatever day it is asked', () => {
    const incomeByEvery = { week: 13_000, twoWeeks: 6500, halfMonth: 6000, month: 3000 }
    const lines = [1, 28, 31].map(day => budgetLine('recurring', pesos(1000), `2026-10-${String(day).padStart(2, '0')}`, 'month'))
    for (const cycle of Object.values(PAY_CYCLES)) {
      for (const today of daysFrom('2027-01-01', '2027-12-31')) {
        const { income, expenses } = monthOn(today, [cycle], { lines })
        assert.deepEqual([income, expenses], [cycle.varies ? 90_000 : incomeByEvery[cycle.every], 3000].map(pesos), today)
      }
    }
  })

  test('holds minimums of the 22nd and 28th once each, on January 30, February 28 and every other day', () => {
    const books = [[22, 4000], [28, 3000]].map(([dueDay, amount]) =>
      openDebt({ originalAmount: pesos(90_000), minPayment: pesos(amount), dueDay, trackedSince: '2026-11-01' }))
    for (const today of daysFrom('2027-01-01', '2027-04-30')) {
      const debts = books.map(book => book.on(today).debt)
      for (const cycle of Object.values(PAY_CYCLES)) assert.equal(monthlyDuesOn(today, { payCycles: [cycle], debts }).dues, pesos(7000), today)
    }
  })

  test('holds a monthly due of any day once, and the arrears that the budget holds', () => {
    const books = [1, 15, 27, 28, 29, 30, 31].map(dueDay =>
      openDebt({ originalAmount: pesos(90_000), minPayment: pesos(1000), dueDay, trackedSince: '2026-11-01' }))
    for (const today of [...daysFrom('2027-01-25', '2027-05-05'), ...daysFrom('2028-01-25', '2028-03-05')]) {
      const debts = books.map(book => book.on(today).debt)
      for (const cycle of Object.values(PAY_CYCLES)) {
        const { minimums, dues } = budgetOf(periodOf([cycle], today), { debts })
        assert.deepEqual(monthlyDuesOn(today, { payCycles: [cycle], debts }), { dues: pesos(7000), arrears: minimums - dues }, today)
      }
    }
  })

  test('holds each payday’s list once, and expects the next to cost what the last one did', () => {
    const paydays = ['2026-12-30', '2027-01-15', '2027-01-30', '2027-02-15', '2027-02-28', '2027-03-15']
    for (const today of daysFrom('2027-01-15', '2027-03-29')) {
      const trips = paydays.filter(day => day <= today).map(day => [day, pesos(1000)])
      assert.equal(monthOn(today, USUAL_CYCLES.cutoff, { trips }).expenses, pesos(2000), today)
    }
  })

  test('lets a bonus pay for one-time costs, but not raise what every month can pay', () => {
    const once = (category, amount) => budgetLine(category, pesos(amount), '2027-01-08')
    const figuresWith = (...lines) => {
      const { capacity, windfall } = monthOn('2027-01-06', USUAL_CYCLES.cutoff, { lines })
      return [capacity / 100, windfall / 100]
    }
    assert.deepEqual(figuresWith(once('income', 19_000)), [6000, 19_000])
    assert.deepEqual(figuresWith(once('income', 19_000), once('other', 8000)), [6000, 11_000])
    assert.deepEqual(figuresWith(once('income', 500), once('other', 2000)), [4500, 0])
  })

  test('counts one-time income in full when none repeats', () => {
    const sources = budgetSources({ lines: [budgetLine('income', pesos(9000), '2027-01-06')] })
    assert.equal(monthlyBudgetOn('2027-01-06', { payCycles: USUAL_CYCLES.cutoff, ...sources }).capacity, pesos(9000))
  })

  test('has no expenses until one is added', () => {
    const withLines = lines => monthOn('2027-01-06', USUAL_CYCLES.week, { lines }).hasExpenses
    assert.deepEqual([withLines([]), withLines([budgetLine('household', 100, '2027-01-04', 'day')])], [false, true])
  })
})

test('savings add up to today and no further', () => {
  const { book } = budgetSources({ lines: [budgetLine('savings', pesos(500), '2026-11-15', 'cutoff'), budgetLine('other', pesos(70), '2026-12-01')] })
  assert.equal(savedUpTo('2027-01-14', book), pesos(2000))
})
