import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { budgetLine } from '../../../test/support/budgetSources.js'
import { PAY_CYCLES } from '../../../test/support/payCycles.js'
import { plainRecords } from '../../../test/support/plainRecords.js'
import { addDays } from '../calendar.js'
import { nextPeriod, periodOf } from '../periods.js'
import { USUAL_PAY_ANSWERS, findPayProblems } from '../profile/payCycleForm.js'
import { addLine, changeOnward } from './lineChanges.js'
import { monthlyBudgetOn } from './monthlyBudget.js'
import { planPayCycle, startDaysFor } from './newPayCycle.js'
import { occurrencesIn } from './occurrences.js'
import { payTiming } from './paydayLines.js'

const USUAL = PAY_CYCLES['on the 15th and 30th']
const TENTH = PAY_CYCLES['on the 10th and 25th']

function borrower (cycle, lines) {
  const records = plainRecords()
  records.commit(Object.entries(lines).flatMap(([id, terms]) => addLine(id, terms)))
  const payCycles = () => records.list('profile')[0]?.payCycles ?? [cycle]
  const plan = (next, today) => planPayCycle(next, { payCycles: payCycles(), book: records.book(), today })
  const within = (start, end, id = 'pay') => occurrencesIn(records.book(), { start, end }).filter(({ lineId }) => lineId === id)
  return {
    ...records,
    payCycles,
    plan,
    within,
    change: (next, today, amounts) => records.commit(plan(next, today).changes(amounts)),
    paid: (...range) => within(...range).map(({ date, amount }) => `${date.slice(5)} ${amount / 100}`)
  }
}

const salaried = () => borrower(USUAL, {
  pay: budgetLine('income', 1_300_000, '2026-12-15', 'cutoff'),
  rent: budgetLine('recurring', 500_000, '2026-12-05', 'month'),
  bill: budgetLine('recurring', 30_000, '2026-12-05', 'cutoff', { isBill: true })
})

test('lines of each cutoff follow another twice-a-month cycle with no question, and bills keep their days', () => {
  const ana = salaried()
  const cycle = { ...TENTH, from: '2027-01-25' }
  assert.deepEqual(ana.plan(cycle, '2027-01-20').toConfirm, [])
  ana.change(cycle, '2027-01-20')
  assert.deepEqual(ana.paid('2026-12-30', '2027-02-20'), ['12-30 13000', '01-15 13000', '01-25 13000', '02-10 13000'])
  assert.deepEqual(ana.paid('2027-02-01', '2027-02-28', 'bill'), ['02-05 300', '02-20 300'])
})

test('for any other cycle each amount is suggested and then confirmed, and rent is left alone', () => {
  const ana = salaried()
  const cycle = { ...PAY_CYCLES['on Saturdays'], from: '2027-01-23' }
  assert.deepEqual(ana.plan(cycle, '2027-01-20').toConfirm.map(({ lineId, after }) => [lineId, after.amount]), [['pay', 600_000]])
  ana.change(cycle, '2027-01-20', { pay: 550_000 })
  assert.deepEqual(ana.paid('2027-01-15', '2027-02-05'), ['01-15 13000', '01-23 5500', '01-30 5500'])
  assert.equal(ana.list('profile')[0].payFrequency, 'weekly')

  const month = monthlyBudgetOn('2027-01-20', { payCycles: ana.payCycles(), book: ana.book(), groceryLineOf: () => ({ amount: 0, plans: [] }) })
  assert.equal(Math.round(month.income / 100), 23_833)
})

test('a change that has not started is corrected or called off by the next', () => {
  const ana = salaried()
  ana.change({ ...TENTH, from: '2027-01-25' }, '2027-01-20')
  ana.change({ every: 'halfMonth', days: [5, 20], from: '2027-02-05' }, '2027-01-21')
  assert.deepEqual(ana.paid('2027-01-15', '2027-02-25'), ['01-15 13000', '01-30 13000', '02-05 13000', '02-20 13000'])
  ana.change({ ...USUAL, from: '2027-01-30' }, '2027-01-22')
  assert.deepEqual([ana.payCycles(), ana.list('budgetRevisions')], [[USUAL], []])
})

test('a raise already entered for later moves to the nearest new payday', () => {
  const ana = salaried()
  const [march] = ana.within('2027-03-15', '2027-03-15')
  const history = { line: ana.book().lines[0], revisions: [], exceptions: [] }
  ana.commit(changeOnward(march, history, budgetLine('income', 1_400_000, '2027-03-15', 'cutoff')))
  ana.change({ ...TENTH, from: '2027-01-25' }, '2027-01-20')
  assert.deepEqual(ana.paid('2027-02-20', '2027-03-31'), ['02-25 13000', '03-10 14000', '03-25 14000'])
})

test('from any cycle to any other, earlier periods stay as they were and each later one starts with its pay', () => {
  const anyCycle = fc.constantFrom(...Object.values(PAY_CYCLES))
  fc.assert(fc.property(anyCycle, anyCycle, fc.nat(400), fc.nat(), (former, next, offset, pick) => {
    const today = addDays('2027-01-01', offset)
    const ana = borrower(former, { pay: { ...budgetLine('income', 500_000), ...payTiming([former], '2026-11-01') } })
    const lastDayGone = addDays(periodOf([former], today).start, -1)
    const past = () => [periodOf(ana.payCycles(), lastDayGone).start, ana.paid('2026-10-01', lastDayGone)]
    const before = past()

    const starts = Object.values(startDaysFor(next, [former], today))
    const from = starts[pick % starts.length]
    ana.change({ ...next, from }, today)

    assert.deepEqual(past(), before)
    assert.equal(periodOf(ana.payCycles(), from).start, from)
    for (let period = periodOf(ana.payCycles(), from), count = 0; count < 14; period = nextPeriod(period), count++) {
      const days = ana.within(period.start, period.end).map(({ date }) => date)
      assert.deepEqual([days[0], days.length], [period.start, next.varies ? 7 : 1])
    }
  }), { seed: 14, numRuns: 300 })
})

test('two paydays may be typed in any order, but must differ in February too', () => {
  const wrongWith = (firstDay, secondDay) => Object.keys(findPayProblems({ ...USUAL_PAY_ANSWERS, firstDay, secondDay }) ?? {})
  assert.deepEqual([wrongWith(25, 10), wrongWith(10, 10), wrongWith(28, 30), wrongWith(32, 5)], [[], ['secondDay'], ['secondDay'], ['firstDay']])
})
