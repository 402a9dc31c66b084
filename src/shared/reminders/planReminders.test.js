import assert from 'node:assert/strict'
import { test } from 'node:test'
import { budgetLine, budgetSources } from '../../../test/support/budgetSources.js'
import { openDebt, pesos } from '../../../test/support/debtBook.js'
import { clockTimeOf, dateAt, dayOf } from '../calendar.js'
import { duesToRemind } from './duesToRemind.js'
import { planReminders } from './planReminders.js'

const remindedDebt = fields => openDebt({ reminderOn: true, ...fields })
const daysOf = reminders => reminders.map(({ at }) => dayOf(at))

function planAt (day, time, records, reminderTime = '08:00') {
  const sources = budgetSources(records)
  return planReminders({ duesIn: range => duesToRemind(range, sources), reminderTime, now: dateAt(day, time).getTime() })
}

test('a due is announced the day before and on the day, at the chosen time', () => {
  const [before, onTheDay] = planAt('2027-01-06', '12:00', { debts: [remindedDebt().debt] }, '19:30')
  assert.deepEqual([before, onTheDay].map(({ at, title }) => `${dayOf(at)} ${clockTimeOf(at)} ${title}`), [
    '2027-01-19 19:30 You have something due tomorrow',
    '2027-01-20 19:30 You have something due today'
  ])
  assert.deepEqual(before.due, { kind: 'debt', id: 'debt', date: '2027-01-20' })
})

test('once today’s time has gone, a due tomorrow has only tomorrow’s reminder', () => {
  const debts = [remindedDebt({ dueDay: 7, originalAmount: pesos(1000) }).debt]
  assert.deepEqual(daysOf(planAt('2027-01-06', '07:59', { debts })), ['2027-01-06', '2027-01-07'])
  assert.deepEqual(daysOf(planAt('2027-01-06', '09:00', { debts })), ['2027-01-07'])
})

test('March 20 covered on March 5 brings no reminder, but part of it paid still does', () => {
  const firstDays = amount => {
    const book = remindedDebt({ trackedSince: '2027-03-01' }).on('2027-03-05').pay({ amount })
    return daysOf(planAt('2027-03-05', '12:00', { debts: [book.debt] })).slice(0, 2)
  }
  assert.deepEqual(firstDays(pesos(1000)), ['2027-04-19', '2027-04-20'])
  assert.deepEqual(firstDays(pesos(400)), ['2027-03-19', '2027-03-20'])
})

test('40 debts give the nearest 60', () => {
  const debts = Array.from({ length: 40 }, (_, index) => remindedDebt({ id: `debt-${index}`, dueDay: 10 + index % 20 }).debt)
  const reminders = planAt('2027-01-06', '12:00', { debts })
  assert.equal(new Set(reminders.map(({ id }) => id)).size, 60)
  assert.deepEqual([daysOf(reminders)[0], daysOf(reminders)[59]], ['2027-01-09', '2027-01-24'])
})

test('due day 31 is reminded on each month’s last day', () => {
  const days = daysOf(planAt('2027-01-06', '12:00', { debts: [remindedDebt({ dueDay: 31 }).debt] }))
  assert.deepEqual(days.slice(0, 4), ['2027-01-30', '2027-01-31', '2027-02-27', '2027-02-28'])
})

test('a daily loan is announced once a day', () => {
  const { debt } = remindedDebt({ schedule: { every: 'day', amount: pesos(100) } })
  assert.deepEqual(daysOf(planAt('2027-01-06', '12:00', { debts: [debt] })).slice(0, 3), ['2027-01-07', '2027-01-08', '2027-01-09'])
})

test('debts that are paid, archived or have their reminder off are left out', () => {
  const debts = [openDebt().debt, remindedDebt().pay({ amount: pesos(10_000) }).debt, remindedDebt({ archivedOn: '2027-01-06' }).debt]
  assert.deepEqual(planAt('2027-01-06', '12:00', { debts }), [])
})

test('a due deducted from pay brings no reminder', () => {
  assert.deepEqual(planAt('2027-01-06', '12:00', { debts: [remindedDebt({ fromPay: true }).debt] }), [])
})

test('a bill is reminded unless that time is paid or deleted', () => {
  const lines = [budgetLine('recurring', pesos(1800), '2027-01-12', 'month', { isBill: true, reminderOn: true }), budgetLine('other', 100, '2027-01-09')]
  const exceptions = [{ lineId: 'line-0', on: '2027-01-12', paid: true }, { lineId: 'line-0', on: '2027-02-12', skipped: true }]
  assert.deepEqual(daysOf(planAt('2027-01-06', '12:00', { lines, exceptions })).slice(0, 2), ['2027-03-11', '2027-03-12'])
})

test('a reminder names no lender, bill or amount', () => {
  const lines = [budgetLine('other', pesos(1800), '2027-01-12', 'once', { label: 'Meralco', isBill: true, reminderOn: true })]
  const reminders = planAt('2027-01-06', '12:00', { lines, debts: [remindedDebt({ lenderName: 'Aling Nena' }).debt] })
  assert.ok(reminders.length > 2)
  for (const { title, body } of reminders) assert.doesNotMatch(title + body, /Nena|Meralco|₱|\d|debt|loan/i)
})
