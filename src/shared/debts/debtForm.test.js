import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { openDebt, pesos } from '../../../test/support/debtBook.js'
import { addDays } from '../calendar.js'
import { PERIOD_KINDS, periodOf } from '../periods.js'
import { findProblems } from '../records/fields.js'
import { say } from '../words.js'
import { debtEditChanges, findEditProblems } from './debtEditing.js'
import { newDebtData, newDebtValues } from './debtForm.js'
import { findDebtProblems, findNewDebtProblems } from './debtQuestions.js'
import { debtValues } from './debtValues.js'
import { duesBetween, minimumsIn, remainingDues } from './dues.js'
import { instalmentCount } from './instalments.js'
import { DEBT_KINDS } from './kinds.js'
import { debtSchema } from './records.js'
import { findRenewalProblems, renewalValues } from './renewal.js'

const TODAY = '2027-01-06'
const TYPED = { lenderName: 'Lender', balance: pesos(10_000), ratePct: '3', instalment: pesos(1000) }
const typed = more => ({ ...newDebtValues(TODAY, '2027-01-20'), ...TYPED, ...more })
const added = more => openDebt(newDebtData(typed(more), TODAY))

function edit (book, changed) {
  const { debt } = book
  const opened = debtValues(debt)
  const values = { ...opened, ...changed }
  assert.equal(findEditProblems(debt, opened, values), null)
  return book.commit(debtEditChanges(debt, values, { opened, statementId: 's', now: book.now() }))
}

function refusedEdit ({ debt }, changed) {
  const opened = debtValues(debt)
  return Object.keys(findEditProblems(debt, opened, { ...opened, ...changed }) ?? {})
}

const fiveLeft = more =>
  added({ kind: 'loan', knows: 'payments', paymentCount: 12, paidCount: 7, instalment: pesos(1650), ...more })
const dayAndPesos = ({ day, amount }) => `${day.slice(5)} ${amount / 100}`
const duesOf = ({ debt }) => duesBetween(debt, '2027-01-01', '2027-04-30').map(dayAndPesos)
const interestOf = ({ debt }) => debt.entries.filter(({ kind }) => kind === 'interest').map(dayAndPesos)

test("a new debt's minimum falls once in the current period, on every day and for each pay frequency", () => {
  for (const kind of PERIOD_KINDS) {
    for (let today = '2028-01-01'; today < '2028-05-01'; today = addDays(today, 1)) {
      const { debt } = openDebt(newDebtData({ ...newDebtValues(today, periodOf(kind, today).end), ...TYPED }, today))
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
    [{ every: 'day', skipSundays: true }, 30_000],
    [{ every: 'twoWeeks', dueOn: '2027-01-15' }, 2166.67],
    [{ kind: 'card', minimumPct: '5', statementDay: 31, laterRateFrom: '2027-07-01', laterRatePct: '2' }, 1000],
    [{ behindSince: '2026-12-20', lateBy: 'percentADay', latePct: '0.15', lateOf: 'balance', lateFee: pesos(75), fromPay: true }, 1000],
    [{ every: 'list', dues: [{ day: '2027-04-01', amount: pesos(10_000) }] }, 0],
    [{ every: 'none' }, 0],
    [{ every: 'once', dueOn: '2027-02-10' }, 0]
  ]
  for (const [schedule, monthly] of schedules) {
    const book = openDebt(newDebtData(typed(schedule), TODAY)).on('2027-03-01')
    const before = book.debt.record
    assert.equal(before.minPayment, pesos(monthly))
    assert.deepEqual(edit(book, {}).debt.record, before)
    assert.deepEqual(book.debt.sources.statements, [])
    const retyped = edit(book, { termsFrom: 'start', ratePct: '4' })
    assert.equal(JSON.stringify(edit(retyped, { termsFrom: 'start', ratePct: '3' }).debt.record.schedule), JSON.stringify(before.schedule))
    assert.deepEqual([book.debt.record.late, book.debt.record.earlierTerms], [before.late, before.earlierTerms])
  }
})

test('new terms rewrite no past due or interest, unless they mend a mistake from the start', () => {
  const inMarch = () => openDebt({ monthlyRatePct: '3' }).on('2027-03-10')
  const changed = edit(inMarch(), { ratePct: '2', instalment: pesos(1500) }).on('2027-03-31')
  assert.deepEqual(duesOf(changed), ['01-20 1000', '02-20 1000', '03-20 1500', '04-20 1500'])
  assert.deepEqual(interestOf(changed), ['01-20 300', '02-20 309', '03-20 212.18'])
  assert.deepEqual(interestOf(edit(inMarch(), { ratePct: '2', termsFrom: 'start' })), ['01-20 200', '02-20 204'])
  assert.deepEqual(interestOf(edit(inMarch().on('2027-01-20'), { ratePct: '2' }).on('2027-02-20')), ['01-20 300', '02-20 206'])
})

test('a new due day brings one interest charge for each due, and keeps an early payment', () => {
  const later = edit(openDebt({ monthlyRatePct: '3' }).on('2027-01-22'), { dueDay: 25 }).on('2027-02-28')
  assert.deepEqual(interestOf(later), ['01-20 300', '02-25 309'])
  assert.deepEqual(duesOf(later).slice(0, 2), ['01-20 1000', '02-25 1000'])

  const earlier = edit(openDebt({ monthlyRatePct: '3' }).on('2027-01-10').pay(), { dueDay: 5 }).on('2027-02-28')
  assert.deepEqual(interestOf(earlier), ['02-05 300'])
  assert.equal(earlier.debt.nextDue.day, '2027-03-05')
})

test('instalments agreed on an overdue one-off loan take over its whole balance', () => {
  const book = openDebt({ minPayment: 0, schedule: { every: 'once', dueOn: '2027-01-20' } }).on('2027-02-01')
  assert.equal(edit(book, { ratePct: '1' }).on('2027-02-02').debt.nextDue.daysOverdue, 13)
  edit(book, { every: 'month', instalment: pesos(2000), dueDay: 15 })
  assert.deepEqual([book.debt.overdueAmount, book.debt.nextDue.day, book.debt.nextDue.left], [0, '2027-02-15', pesos(2000)])
})

test('editing the current balance records a statement', () => {
  const { debt } = edit(openDebt().on('2027-01-10').pay(), { balance: pesos(9500) })
  assert.deepEqual([debt.balance, debt.openingBalance, debt.entries.at(-1).kind], [pesos(9500), pesos(10_000), 'statement'])
})

test('an edit writes only what was changed in it', () => {
  const { debt } = added().on('2027-02-01')
  const opened = debtValues(debt)
  const changes = debtEditChanges(debt, { ...opened, lenderName: 'Bangko', mustKeepUp: true }, { opened })
  assert.deepEqual(changes.map(({ data }) => data), [{ lenderName: 'Bangko', mustKeepUp: true }])
})

test('"12 payments of ₱1,650, 7 paid" leaves five dues', () => {
  const { debt } = added({ kind: 'loan', knows: 'payments', paymentCount: 12, paidCount: 7, instalment: pesos(1650) })
  assert.deepEqual([debt.balance, debt.originalAmount, debt.monthlyRatePct], [pesos(8250), pesos(19_800), '0'])
  assert.deepEqual([instalmentCount(debt), remainingDues(debt).length], [{ paid: 7, total: 12 }, 5])
})

test('a yearly rate is stored as a twelfth, and a promotional rate outlasts an edit', () => {
  assert.equal(added({ interest: 'year', ratePct: '25' }).debt.monthlyRatePct, '2.0833')
  const book = added({ ratePct: '0', laterRateFrom: '2027-04-01', laterRatePct: '3' }).on('2027-02-01')
  assert.deepEqual(interestOf(edit(book, { instalment: pesos(1200) }).on('2027-04-30')), ['04-20 300'])
})

test('a due date that has passed makes the debt overdue from that day', () => {
  const once = added({ every: 'once', dueOn: '2026-11-27' }).debt
  assert.deepEqual([once.overdueAmount, once.nextDue.daysOverdue], [pesos(10_000), 40])
  const dues = [{ day: '2027-01-16', amount: pesos(3400) }, { day: '2027-01-01', amount: pesos(1200) }]
  const listed = added({ every: 'list', interest: 'included', dues }).debt
  assert.deepEqual([listed.balance, listed.overdueAmount, listed.overdueSince], [pesos(4600), pesos(1200), '2027-01-01'])
})

test('a missed or first due must be a day on which the debt is due', () => {
  const refused = more => Object.keys(findNewDebtProblems(typed(more), TODAY) ?? {})
  assert.deepEqual(refused({ behind: true, behindSince: '2026-11-25' }), ['behindSince'])
  assert.deepEqual(refused({ every: 'twoWeeks', dueOn: '2027-01-15', behind: true, behindSince: '2026-12-20' }), ['behindSince'])
  assert.deepEqual(refused({ firstDueOn: '2027-03-05' }), ['firstDueOn'])
  assert.deepEqual(refused({ dueDay: 31, behind: true, behindSince: '2026-11-30' }), [])
  assert.deepEqual(refused({ every: 'day', skipSundays: true, firstDueOn: '2027-01-10' }), [])
})

test('a due date corrected to one that has passed is overdue from that day', () => {
  const book = added({ every: 'once', dueOn: '2027-02-03' }).on('2027-01-09')
  assert.equal(edit(book, { dueOn: '2027-01-03' }).debt.overdueSince, '2027-01-03')
})

test('a loan from a sister is saved with no due day and no reminder', () => {
  const values = typed({ kind: 'family', every: 'none', dueDay: undefined, instalment: undefined, ratePct: '0', reminderOn: true })
  assert.equal(findDebtProblems(values, TODAY), null)
  const { debt } = openDebt(newDebtData(values, TODAY))
  assert.deepEqual([debt.hasPaymentSet, debt.nextDue, debt.reminderOn], [false, undefined, false])
  assert.equal(added({ instalment: 0, reminderOn: true }).debt.reminderOn, false)
})

test('a mistyped amount is mended with no correction in the history', () => {
  for (const mend of [{ originalAmount: pesos(10_000) }, { balance: pesos(10_000) }]) {
    const { debt } = edit(added({ balance: undefined, originalAmount: pesos(100_000) }), mend)
    assert.deepEqual([debt.balance, debt.progress, debt.entries.length], [pesos(10_000), 0, 1])
  }
})

test('a mistyped payment of a list is mended with the total that it made', () => {
  const listOf = second => [1200, second, 2100].map((amount, index) => ({ day: `2027-0${index + 1}-10`, amount: pesos(amount) }))
  const book = added({ kind: 'app', every: 'list', interest: 'included', dues: listOf(34_000) }).on('2027-01-10').pay()
  const opened = debtValues(book.debt)
  assert.ok(findEditProblems(book.debt, opened, { ...opened, dues: listOf(3400) }).totalFollows)
  edit(book, { dues: listOf(3400), totalFollows: true })
  assert.deepEqual([book.debt.balance, book.debt.originalAmount], [pesos(5500), pesos(6700)])
  assert.deepEqual(duesOf(book), ['01-10 1200', '02-10 3400', '03-10 2100'])
})

test('a new amount for each of 12 payments mends their total or keeps it, as the borrower says', () => {
  const inFebruary = () => fiveLeft({ instalment: pesos(1560) }).on('2027-02-01')
  const { debt } = edit(inFebruary(), { instalment: pesos(1650), totalFollows: true })
  assert.deepEqual([debt.balance, debt.overdueAmount, instalmentCount(debt)], [pesos(8250), pesos(1650), { paid: 7, total: 12 }])
  const kept = edit(inFebruary(), { instalment: pesos(1650), totalFollows: false }).debt
  assert.deepEqual([kept.balance, kept.overdueAmount], [pesos(7800), pesos(1560)])
  assert.equal(edit(inFebruary(), { instalment: pesos(1650), balance: pesos(8000), totalFollows: true }).debt.balance, pesos(8000))
})

test('a mistyped payment still mends the total after late charges were filled in', () => {
  const book = edit(fiveLeft({ instalment: pesos(1560) }).on('2027-01-10'), { lateBy: 'fee', lateFee: pesos(200) })
  assert.equal(edit(book.on('2027-01-15'), { instalment: pesos(1650), totalFollows: true }).debt.balance, pesos(8250))
})

test('a new date, or none, from today leaves the past dues as they were', () => {
  for (const agreed of [{ every: 'once', dueOn: '2027-05-01' }, { every: 'none' }]) {
    const onTime = fiveLeft({ firstDueOn: '2027-03-20', lateBy: 'fee', lateFee: pesos(200) }).on('2027-03-20').pay()
    const { debt } = edit(onTime.on('2027-04-01'), agreed)
    assert.deepEqual([debt.balance, debt.overdueAmount], [pesos(6600), 0])

    const behind = fiveLeft({ behind: true, behindSince: '2026-11-20' })
    assert.equal(edit(behind.on('2027-02-01'), agreed).debt.overdueAmount, pesos(3 * 1650))
  }
})

test('a mistake mended from the start changes only that part of the earlier terms', () => {
  const promo = added({ ratePct: '0', laterRateFrom: '2027-03-01', laterRatePct: '3' }).on('2027-04-01')
  edit(promo, { dueDay: 25, termsFrom: 'start' })
  assert.deepEqual([duesOf(promo)[0], interestOf(promo)], ['01-25 1000', ['03-25 300']])

  const restructured = added({ every: 'once', dueOn: '2027-01-20', ratePct: '0' }).on('2027-03-01')
  edit(restructured, { every: 'month', instalment: pesos(200), dueDay: 15 }).on('2027-03-05')
  const { debt } = edit(restructured, { instalment: pesos(2000), termsFrom: 'start' })
  assert.deepEqual([debt.overdueAmount, debt.nextDue.day, debt.nextDue.left], [0, '2027-03-15', pesos(2000)])
})

test('an edit that would lose a due is refused', () => {
  assert.deepEqual(refusedEdit(fiveLeft({ behind: true, behindSince: '2026-11-20' }), { dueDay: 15 }), ['behindSince'])
  const startsLater = fiveLeft({ firstDueOn: '2027-02-20' })
  assert.deepEqual(refusedEdit(startsLater.on('2027-01-12'), { dueDay: 15 }), ['firstDueOn'])
  assert.deepEqual(refusedEdit(startsLater.on('2027-03-05'), { dueDay: 15 }), [])
  const dues = [{ day: '2027-03-01', amount: pesos(2000) }, { day: '2027-04-01', amount: pesos(6250) }]
  assert.deepEqual(refusedEdit(startsLater, { every: 'list', dues }), ['dues'])
  assert.deepEqual(refusedEdit(openDebt({ rules: undefined, firstDueOn: '2027-02-03' }), { lenderName: 'Bangko' }), [])
})

test('payments already recorded are not deducted again when the loan turns out to come from pay', () => {
  const histories = [
    book => book.on('2027-01-20').pay().on('2027-02-22').pay(),
    book => book.on('2027-01-18').pay(),
    book => book.on('2027-01-25').pay(),
    book => book.on('2027-02-25').pay({ amount: pesos(3300) })
  ]
  for (const live of histories) {
    const { debt } = edit(live(fiveLeft()).on('2027-03-05'), { fromPay: true, termsFrom: 'start' })
    assert.deepEqual([debt.balance, debt.overdueAmount, debt.nextDue.day], [pesos(4950), 0, '2027-03-20'])
  }
})

test('an original amount that is filled in later does not raise the balance unless asked to', () => {
  assert.equal(edit(added(), { originalAmount: pesos(15_000) }).debt.balance, pesos(10_000))
  assert.equal(edit(added(), { originalAmount: pesos(15_000), mendsOpening: true }).debt.balance, pesos(15_000))
})

test('the day added can be corrected, which takes back a year of interest and arrears', () => {
  const book = openDebt(newDebtData(typed(), '2026-01-06')).on(TODAY)
  const { debt } = edit(book, { trackedSince: TODAY })
  assert.deepEqual([debt.balance, debt.overdueAmount], [pesos(10_000), 0])
})

test('a renewed 5-6 keeps its lender and daily payment, and starts tomorrow', () => {
  const old = added({ kind: 'fiveSix', every: 'day', skipSundays: true, knows: 'payments', paymentCount: 60, instalment: pesos(100) })
  const { debt } = openDebt(newDebtData({ ...renewalValues(old.on('2027-02-01').debt), paymentCount: 120 }, '2027-02-01'))
  assert.deepEqual([debt.balance, debt.nextDue.day, debt.schedule.skipSundays], [pesos(12_000), '2027-02-02', true])
})

test('a renewal is no smaller than the balance that moves into it', () => {
  const { debt } = added({ kind: 'fiveSix', every: 'day', knows: 'payments', paymentCount: 40, instalment: pesos(100) })
  const problemsOf = more => findRenewalProblems(debt, { ...renewalValues(debt), ...more })
  assert.match(say(problemsOf({ paymentCount: 30 }).paymentCount), /less than the ₱4,000.00 left/)
  assert.ok(problemsOf({ paymentCount: 60, amountReceived: pesos(1000) }).amountReceived)
  assert.equal(problemsOf({ paymentCount: 60, amountReceived: pesos(5000) }), null)
})

test('the form names what is missing or does not agree', () => {
  const named = values => Object.keys(findDebtProblems(values, TODAY)).sort()
  assert.deepEqual(named({ ...newDebtValues(TODAY), every: 'halfMonth' }), ['balance', 'instalment', 'lenderName', 'ratePct', 'secondDay'])
  const disagreeing = typed({ every: 'once', dueOn: '2027-01-01', borrowedOn: '2027-02-01', amountReceived: pesos(20_000) })
  assert.deepEqual(named(disagreeing), ['amountReceived', 'borrowedOn', 'dueOn'])
  assert.deepEqual(named(typed({ knows: 'payments', paymentCount: 3, paidCount: 3 })), ['paidCount'])
  assert.deepEqual(named(typed({ every: 'list', dues: [{ day: '2027-02-01' }] })), ['dues'])
  assert.deepEqual(named(typed({ behind: true, behindSince: '2027-02-01' })), ['behindSince'])
  assert.match(say(findDebtProblems(typed({ ratePct: '36' }), TODAY).ratePct), /up to 30% a month/)
})

test('whatever the form accepts is a record that the store accepts', () => {
  const maybe = (...values) => fc.constantFrom(undefined, ...values)
  const usually = (...values) => fc.constantFrom(...values)
  const answers = fc.record({
    kind: usually(...Object.keys(DEBT_KINDS)),
    every: usually('month', 'halfMonth', 'twoWeeks', 'week', 'day', 'once', 'list', 'none'),
    knows: usually('payments', 'balance'),
    interest: usually('month', 'year', 'included', 'unknown'),
    ratePct: usually('0', '3', '30', '360', '1.2345'),
    balance: maybe(0, 1, 99_999_999_999),
    originalAmount: maybe(0, 500),
    instalment: maybe(0, 100, 99_999_999_999),
    paymentCount: usually(1, 2000),
    minimumPct: maybe('5', '100'),
    inFull: fc.boolean(),
    secondDay: usually(5),
    dueOn: usually('2026-12-01', '2027-02-01'),
    dues: usually([{ day: '2027-02-01', amount: 5, typed: '0.05' }]),
    lateBy: usually('unknown', 'none', 'fee', 'pesosADay', 'percentAMonth'),
    lateFee: maybe(100),
    latePesos: usually(100),
    latePct: usually('5')
  })
  let accepted = 0
  fc.assert(fc.property(answers, more => {
    if (findDebtProblems(typed(more), TODAY)) return
    accepted++
    assert.equal(findProblems(debtSchema, newDebtData(typed(more), TODAY)), null)
  }), { seed: 14, numRuns: 1000 })
  assert.ok(accepted > 200)
})
