import assert from 'node:assert/strict'
import { test } from 'node:test'
import { openDebt, pesos } from '../../../test/support/debtBook.js'
import { addDays } from '../calendar.js'
import { PERIOD_KINDS, periodOf } from '../periods.js'
import { findProblems } from '../records/fields.js'
import { debtEditChanges, debtFormSchema, debtValues, findDebtProblems, newDebtData, newDebtValues } from './debtForm.js'
import { duesBetween, minimumsIn } from './dues.js'

const TODAY = '2027-01-06'
const TYPED = { lenderName: 'Lender', balance: pesos(10_000), monthlyRatePct: '3', instalment: pesos(1000) }
const typed = more => ({ ...newDebtValues(TODAY, 'month'), ...TYPED, ...more })

function edit (book, changed) {
  const { debt } = book
  const [record, ...entries] = debtEditChanges(debt, { ...debtValues(debt), ...changed }, { shownBalance: debt.balance, statementId: 's', now: book.now() })
  return book.edit(record.data).commit(entries)
}

const duesOf = ({ debt }) => duesBetween(debt, '2027-01-01', '2027-04-30').map(({ day, amount }) => `${day.slice(5)} ${amount / 100}`)
const interestOf = ({ debt }) => debt.entries.filter(({ kind }) => kind === 'interest').map(({ day, ratePct }) => `${day.slice(5)} ${ratePct}%`)

test("a new debt's minimum falls once in the current period, on every day and for each pay frequency", () => {
  for (const kind of PERIOD_KINDS) {
    for (let today = '2028-01-01'; today < '2028-05-01'; today = addDays(today, 1)) {
      const { debt } = openDebt(newDebtData({ ...newDebtValues(today, kind), ...TYPED }, today))
      assert.deepEqual(minimumsIn(debt, periodOf(kind, today)).map(({ amount }) => amount), [pesos(1000)], `${kind} ${today}`)
    }
  }
})

test('every schedule stores its monthly equivalent, and opens again as it was typed', () => {
  const schedules = [
    [{ every: 'month' }, 1000],
    [{ every: 'halfMonth', secondDay: 15 }, 2000],
    [{ every: 'halfMonth', secondDay: 15, inFull: true }, 0],
    [{ every: 'week', weekday: 2 }, 4333.33],
    [{ every: 'day' }, 30_000],
    [{ every: 'once', dueOn: '2027-02-10' }, 0]
  ]
  for (const [schedule, monthly] of schedules) {
    const book = openDebt(newDebtData(typed(schedule), TODAY)).on('2027-03-01')
    const before = book.debt.record
    assert.equal(before.minPayment, pesos(monthly))
    assert.deepEqual(edit(book, {}).debt.record, before)
    assert.deepEqual(book.debt.sources.statements, [])
  }
})

test('new terms rewrite no past due or interest, unless they mend a mistake from the start', () => {
  const inMarch = () => openDebt({ monthlyRatePct: '3' }).on('2027-03-10')
  const changed = edit(inMarch(), { monthlyRatePct: '2', instalment: pesos(1500) }).on('2027-03-31')
  assert.deepEqual(duesOf(changed), ['01-20 1000', '02-20 1000', '03-20 1500', '04-20 1500'])
  assert.deepEqual(interestOf(changed), ['01-20 3%', '02-20 3%', '03-20 2%'])
  assert.deepEqual(interestOf(edit(inMarch(), { monthlyRatePct: '2', termsFrom: 'start' })), ['01-20 2%', '02-20 2%'])
  assert.deepEqual(interestOf(edit(inMarch().on('2027-01-20'), { monthlyRatePct: '2' }).on('2027-02-20')), ['01-20 3%', '02-20 2%'])
})

test('a new due day neither doubles nor skips a month of interest, and keeps an early payment', () => {
  const later = edit(openDebt({ monthlyRatePct: '3' }).on('2027-01-22'), { dueDay: 25 }).on('2027-02-28')
  assert.deepEqual(interestOf(later), ['01-20 3%', '02-25 3%'])
  assert.deepEqual(duesOf(later).slice(0, 2), ['01-20 1000', '02-25 1000'])

  const earlier = edit(openDebt({ monthlyRatePct: '3' }).on('2027-01-10').pay(), { dueDay: 5 }).on('2027-02-28')
  assert.deepEqual(interestOf(earlier), ['01-20 3%', '02-05 3%'])
  assert.equal(earlier.debt.nextDue.day, '2027-03-05')
})

test('instalments agreed on an overdue one-off loan take over its whole balance', () => {
  const book = openDebt({ minPayment: 0, schedule: { every: 'once', dueOn: '2027-01-20' } }).on('2027-02-01')
  assert.equal(edit(book, { monthlyRatePct: '1' }).on('2027-02-02').debt.nextDue.daysOverdue, 13)
  edit(book, { every: 'month', instalment: pesos(2000), dueDay: 15 })
  assert.deepEqual([book.debt.overdueAmount, book.debt.nextDue.day, book.debt.nextDue.left], [0, '2027-02-15', pesos(2000)])
  assert.equal(book.debt.pastDues[0].onTime, false)
})

test('editing the current balance records a statement', () => {
  const { debt } = edit(openDebt().on('2027-01-10').pay(), { balance: pesos(9500) })
  assert.deepEqual([debt.balance, debt.openingBalance, debt.entries.at(-1).kind], [pesos(9500), pesos(10_000), 'statement'])
})

test('the form names what is missing or does not agree', () => {
  const missing = findProblems(debtFormSchema, { ...newDebtValues(TODAY, 'month'), every: 'halfMonth' })
  assert.deepEqual(Object.keys(missing).sort(), ['balance', 'instalment', 'lenderName', 'monthlyRatePct', 'secondDay'])
  const wrong = findDebtProblems(typed({ every: 'once', dueOn: '2027-01-01', borrowedOn: '2027-02-01', amountReceived: pesos(20_000) }), TODAY)
  assert.deepEqual(Object.keys(wrong).filter(name => wrong[name]), ['borrowedOn', 'dueOn', 'amountReceived'])
})
