import assert from 'node:assert/strict'
import { describe, test } from 'node:test'
import { budgetLine, budgetSources } from '../../../test/support/budgetSources.js'
import { openDebt, pesos } from '../../../test/support/debtBook.js'
import { addDays, dayOfMonth } from '../calendar.js'
import { formatMoney } from '../money.js'
import { PERIOD_KIND_BY_PAY_FREQUENCY, nextPeriod, periodOf, previousPeriod } from '../periods.js'
import { budgetFor, savedUpTo } from './budget.js'
import { firstIncomeLine } from './firstIncomeLine.js'
import { usualTiming } from './lineTerms.js'
import { monthlyBudgetFrom } from './monthlyBudget.js'

const JANUARY = periodOf('month', '2027-01-01')
const FEBRUARY = nextPeriod(JANUARY)
const budgetOf = (period, sources) => budgetFor(period, budgetSources(sources))

function daysFrom (start, end) {
  return start > end ? [] : [start, ...daysFrom(addDays(start, 1), end)]
}

for (const [payFrequency, kind] of Object.entries(PERIOD_KIND_BY_PAY_FREQUENCY)) {
  test(`check 5: a ₱2,000 shortfall and the warning on every day, with any due day of the period, paid ${payFrequency}`, () => {
    for (const today of daysFrom('2027-01-01', '2028-03-31')) {
      const period = periodOf(kind, today)
      const lines = [
        firstIncomeLine({ amount: pesos(20_000), payFrequency, today }),
        { ...budgetLine('household', pesos(10_000)), ...usualTiming('household', today, kind) },
        { ...budgetLine('recurring', pesos(5000)), ...usualTiming('recurring', today, kind) }
      ]
      for (const dueOn of [period.start, today, period.end]) {
        const { debt } = openDebt({ originalAmount: pesos(50_000), minPayment: pesos(7000), dueDay: dayOfMonth(dueOn), trackedSince: today })
        const { room, capacity, minimumsExceedCapacity } = budgetOf(period, { lines, debts: [debt] })
        assert.deepEqual([room, capacity, minimumsExceedCapacity], [pesos(-2000), pesos(5000), true], `${today}, due ${dueOn}`)
      }
    }
  })
}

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
  const monthFor = (payFrequency, today, more) => monthlyBudgetFrom(
    periodOf(PERIOD_KIND_BY_PAY_FREQUENCY[payFrequency], today),
    budgetSources({ lines: [firstIncomeLine({ amount: pesos(3000), payFrequency, today })], ...more })
  )

  test('holds a whole month of pay whichever day someone starts', () => {
    for (const today of daysFrom('2027-01-01', '2027-12-31')) {
      const incomes = ['weekly', 'semimonthly', 'monthly'].map(payFrequency => monthFor(payFrequency, today).income)
      assert.deepEqual(incomes, [pesos(13_000), pesos(6000), pesos(3000)], today)
    }
  })

  test('expects the next cutoff’s groceries to cost what the last one’s did', () => {
    assert.equal(monthFor('semimonthly', '2027-01-20', { trips: [['2027-01-02', pesos(900)], ['2027-01-16', pesos(1000)]] }).expenses, pesos(1900))
  })
})

test('savings add up to today and no further', () => {
  const { book } = budgetSources({ lines: [budgetLine('savings', pesos(500), '2026-11-15', 'cutoff'), budgetLine('other', pesos(70), '2026-12-01')] })
  assert.equal(savedUpTo('2027-01-14', book), pesos(2000))
})
