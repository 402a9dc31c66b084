// A slip that is put right afterwards leaves no trace in a debt's figures.
import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { pesos } from '../../../test/support/debtBook.js'
import {
  ADDED_ON, EVERY_ACT, addDebt, anyAnswers, anyStepsOf, editDebt, figuresOf, listOf, live
} from '../../../test/support/debtLives.js'
import { addDays } from '../calendar.js'
import { sumBy } from '../money.js'
import { dueChange, entryChange, removalChanges } from './changes.js'
import { findNewDebtProblems } from './debtQuestions.js'
import { debtValues } from './debtValues.js'
import { historyOf } from './history.js'
import { offerForCount } from './paymentOffer.js'

const MONEY_ACTS = ['wait', 'payDue', 'pay', 'payExtra', 'purchase', 'penalty', 'discount', 'statement']

const holdsFor = (...property) => fc.assert(fc.property(...property), { seed: 14, numRuns: 250, unbiased: true })
const answersOf = (values, names) => Object.fromEntries(Object.keys(names).map(name => [name, values[name]]))
const edit = (book, changed) => assert.equal(editDebt(book, changed), null)

/** A payment that exceeded one of the two balances was refused there, and so the lives differ. */
const tookSamePayments = (one, other) =>
  sumBy(one.debt.sources.payments, ({ id, amount }) => (id === 'slip' ? 0 : amount)) ===
  sumBy(other.debt.sources.payments, ({ id, amount }) => (id === 'slip' ? 0 : amount))

// Whether a payment is the deduction itself or money on top goes by what the debt showed when it was recorded.
const anyPaidByHand = anyAnswers.filter(({ fromPay }) => !fromPay)

const anyNewTerms = fc.constantFrom(
  { ratePct: '5' }, { instalment: pesos(1100) }, { minimumPct: '20' }, { statementDay: 12 }, { dueDay: 2 }, { dueDay: 28 },
  { secondDay: 10 }, { weekday: 1 }, { skipSundays: true }, { dueOn: '2027-06-01' },
  { lateBy: 'percentADay', latePct: '1', lateFee: pesos(500) }
)
const anyNewSchedule = fc.constantFrom(
  { every: 'week', instalment: pesos(500) }, { every: 'once', dueOn: '2027-06-01' }, { every: 'none' }
)

test('a mistyped answer that is mended from the start equals the right one typed at first', () => {
  holdsFor(anyPaidByHand, anyNewTerms, anyStepsOf(...MONEY_ACTS), (answers, slip, steps) => {
    fc.pre(!findNewDebtProblems({ ...answers, ...slip }, ADDED_ON) && !(slip.ratePct && answers.laterRateFrom))
    const [right, mended] = [answers, { ...answers, ...slip }].map(addDebt)
    live(steps, right, mended)
    fc.pre(tookSamePayments(right, mended))
    const totalFollows = right.debt.openingBalance !== mended.debt.openingBalance
    edit(mended, { ...answersOf(answers, slip), termsFrom: 'start', totalFollows })
    assert.deepEqual(figuresOf(mended), figuresOf(right))
  })
})

test('every debt can be saved unchanged, and the rows of its history add up to its balance', () => {
  holdsFor(anyAnswers, anyStepsOf(...EVERY_ACT), (answers, steps) => {
    const book = addDebt(answers)
    live(steps, book)
    const { record, sources, balance, overpaid } = book.debt
    edit(book, {})
    assert.deepEqual([book.debt.record, book.debt.sources], [record, sources])
    assert.equal(sumBy(historyOf(book.debt), row => row.change), balance - overpaid)
  })
})

test('new terms from today change no earlier balance, and changing them back changes nothing', () => {
  const pastOf = ({ debt }) => debt.entries.filter(({ day }) => day < debt.today).map(({ key, balance }) => [key, balance])
  holdsFor(anyAnswers, fc.oneof(anyNewTerms, anyNewSchedule), anyStepsOf(...EVERY_ACT), (answers, terms, steps) => {
    const book = addDebt(answers).on(addDays(ADDED_ON, 1))
    live(steps, book)
    const [opened, past, figures] = [debtValues(book.debt), pastOf(book), figuresOf(book)]
    fc.pre(!editDebt(book, { ...terms, totalFollows: false }))
    assert.deepEqual(pastOf(book), past)
    const refusal = editDebt(book, { ...opened, ...answersOf(opened, terms), balance: book.debt.balance, totalFollows: false })
    if (!refusal) assert.deepEqual(figuresOf(book), figures)
  })
})

test('a mistyped entry that is edited equals the right one, and one that is deleted equals none', () => {
  const anyEntry = fc.constantFrom(
    ['payments', (amount, paidOn) => ({ amount, paidOn })],
    ['statements', (balance, day) => ({ balance: balance * 10, day })],
    ...['purchase', 'penalty', 'discount'].map(kind => ['adjustments', (amount, day) => ({ kind, amount, day })])
  )
  const anySlip = fc.constantFrom([pesos(2900), '2027-01-25'], [pesos(900), '2027-01-15'])
  holdsFor(anyPaidByHand, anyEntry, anySlip, anyStepsOf(...MONEY_ACTS), (answers, [collection, entryOf], slip, steps) => {
    const save = (book, typed) => book.commit([entryChange(book.debt, collection, { id: 'slip', ...entryOf(...typed) }, book.now())])
    const [none, right, mended] = [answers, answers, answers].map(values => addDebt(values).on('2027-01-25'))
    save(right, [pesos(900), '2027-01-25'])
    save(mended, slip)
    live([{ act: 'wait', wait: 1 }, ...steps], right, mended, none)
    fc.pre(tookSamePayments(right, mended) && tookSamePayments(right, none))
    assert.deepEqual(figuresOf(save(mended, [pesos(900), '2027-01-25'])), figuresOf(right))
    assert.deepEqual(figuresOf(mended.commit(removalChanges(mended.debt, collection, 'slip'))), figuresOf(none))
  })
})

test("two phones' entries all count once, in whichever order they arrive", () => {
  holdsFor(anyAnswers, anyStepsOf(...EVERY_ACT), anyStepsOf(...EVERY_ACT), (answers, ...lives) => {
    const [mine, theirs] = lives.map((steps, phone) => {
      const book = addDebt(answers)
      live(steps, book)
      return ['payments', 'adjustments', 'statements'].flatMap(collection =>
        book.debt.sources[collection].map(({ id, ...data }) => ({ collection, id: `${phone}-${id}`, data })))
    })
    const [one, other] = [[...mine, ...theirs], [...theirs, ...mine]].map(all => addDebt(answers).on('2027-05-10').commit(all))
    assert.deepEqual(figuresOf(one), figuresOf(other))
    const rows = historyOf(one.debt)
    assert.equal(rows.filter(({ record }) => record).length, mine.length + theirs.length)
    assert.equal(sumBy(rows, row => row.change), one.debt.balance - one.debt.overpaid)
  })
})

const LOAN = {
  kind: 'loan',
  lenderName: 'Lender',
  every: 'month',
  dueDay: 20,
  interest: 'included',
  balance: pesos(12_000),
  instalment: pesos(1000)
}
const loan = more => addDebt({ ...LOAN, ...more })

test('an extension, a changed due and a recorded deduction follow their due to its mended day', () => {
  const extend = book => book.extend({ dueOn: book.debt.nextDue.day, movedTo: '2027-02-05', amount: pesos(300), feePaid: true })
  const change = fields => book => book.commit([dueChange(book.debt, book.debt.nextDue, fields)])
  const noteDeductions = book => book.on('2027-01-20').pay().on('2027-02-05').pay()
  const lives = [
    [{}, { dueDay: 28 }, extend],
    [{}, { dueDay: 15 }, book => extend(book.on('2027-01-22'))],
    [{ every: 'once', dueOn: '2027-01-20' }, { dueOn: '2027-01-02' }, extend],
    [{}, { dueDay: 28 }, change({ amount: pesos(400) })],
    [{ fromPay: true }, { dueDay: 28 }, change({ notDeducted: true })],
    [{ fromPay: true }, { dueDay: 28 }, book => book.on('2027-01-20').pay()],
    [{ fromPay: true, every: 'halfMonth', secondDay: 5 }, { dueDay: 25, secondDay: 10, firstDueOn: '2027-01-25' }, noteDeductions]
  ]
  for (const [answers, slip, record] of lives) {
    const [right, mended] = [answers, { ...answers, ...slip }].map(values => record(loan(values)).on('2027-02-06'))
    edit(mended, { ...answersOf({ ...LOAN, ...answers }, slip), termsFrom: 'start' })
    assert.deepEqual(figuresOf(mended), figuresOf(right), JSON.stringify([answers, slip]))
  }
})

test('a deduction that was recorded beside a mistyped one counts once when that is mended', () => {
  const book = loan({ fromPay: true, instalment: pesos(100) }).on('2027-01-22').pay({ amount: pesos(1000) })
  edit(book.on('2027-02-21').pay({ amount: pesos(1000) }), { instalment: pesos(1000), totalFollows: false, termsFrom: 'start' })
  assert.deepEqual(figuresOf(book), figuresOf(loan({ fromPay: true }).on('2027-02-21')))
})

test('a correction that was saved as from today can be taken back to the start', () => {
  const answers = { interest: 'month', ratePct: '3', fromPay: true }
  for (const slip of [{ ratePct: '30' }, { dueDay: 10 }, { every: 'week', weekday: 3, dueDay: 6 }, { fromPay: false }]) {
    const [right, mended] = [answers, { ...answers, ...slip }].map(values => loan(values).on('2027-01-20').pay({ amount: pesos(1000) }))
    edit(mended.on('2027-03-01'), answersOf({ ...LOAN, ...answers }, slip))
    edit(mended.on('2027-04-01'), { dropsEarlierTerms: true })
    assert.deepEqual(figuresOf(mended), figuresOf(right.on('2027-04-01')), JSON.stringify(slip))
  }
})

test('a mistyped rate is mended from the day that it replaced a promotional one', () => {
  const promo = { interest: 'month', ratePct: '0', laterRateFrom: '2027-03-01' }
  const [right, mended] = ['2', '20'].map(laterRatePct => loan({ ...promo, laterRatePct }).on('2027-04-25'))
  edit(mended, { ratePct: '2', termsFrom: 'lastChange' })
  assert.deepEqual(figuresOf(mended), figuresOf(right))
})

test('a payment for two dues that is edited to five covers five', () => {
  const book = loan()
  book.pay({ id: 'paid', ...offerForCount(book.debt, 2) }).pay({ id: 'paid', amount: pesos(5000) })
  assert.equal(book.debt.nextDue.day, '2027-06-20')
})

test("paying an extension's fee does not stand in for the deduction of its due", () => {
  const book = loan({ fromPay: true }).extend({ dueOn: '2027-01-20', movedTo: '2027-01-30', amount: pesos(300), feePaid: true })
  assert.deepEqual([book.on('2027-02-01').debt.balance, book.debt.overdueAmount], [pesos(11_000), 0])
})

test('one last date for a pay-later account leaves the bills that it had missed as they were', () => {
  const book = loan({ kind: 'payLater', balance: 0, statementDay: 1 }).charge('purchase', pesos(6000), { months: 6 })
  edit(book.on('2027-03-02'), { every: 'once', dueOn: '2027-04-01' })
  assert.deepEqual(figuresOf(book).dues, ['2027-02-20 100000', '2027-04-01 500000'])
  edit(book.on('2027-04-10'), { lateBy: 'none' })
  assert.equal(book.debt.overdueAmount, pesos(6000))
})

test('a pay-later account can be edited with no date, and the total of its list mended', () => {
  edit(loan({ kind: 'payLater', every: 'none' }), { lenderName: 'Atome' })
  const book = loan({ kind: 'payLater', every: 'list', dues: listOf('2027-02-01', '2027-03-01', '2027-04-01') })
  edit(book, { dues: listOf('2027-02-01', '2027-03-01'), totalFollows: true })
  assert.equal(book.debt.balance, pesos(8000))
})
