// A borrower who follows a plan, payment by payment, through the real ledger.
import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { openDebt, pesos, savePlan } from '../../../test/support/debtBook.js'
import { addDays, dayInMonth } from '../calendar.js'
import { balanceOn, openDebts } from '../debts/debt.js'
import { debtEditChanges, debtValues } from '../debts/debtForm.js'
import { uncoveredDues } from '../debts/dues.js'
import { monthlyEquivalent } from '../debts/terms.js'
import { sumBy } from '../money.js'
import { compareText } from '../text.js'
import { monthByMonth } from './balanceLine.js'
import { compareWithPlan } from './plan.js'
import { positionOf } from './position.js'
import { resumePlan } from './resume.js'
import { MINIMUMS_ONLY, buildRoadmap, paymentsOf } from './roadmap.js'

const START = '2027-01-06'
const between = (least, most) => fc.integer({ min: pesos(least), max: pesos(most) })
const dayNumber = fc.oneof(fc.integer({ min: 1, max: 31 }), fc.constantFrom(28, 29, 30, 31))
const every = (every, amount, more) => fc.record({ every: fc.constant(every), amount, ...more })
  .map(schedule => ({ schedule, minPayment: monthlyEquivalent(schedule.amount, every) }))

const INSTALMENTS = [
  fc.record({ minPayment: between(900, 2000) }),
  every('halfMonth', between(450, 1000), { secondDay: dayNumber }),
  every('week', between(220, 500), { weekday: fc.integer({ min: 1, max: 7 }) }),
  every('day', between(40, 100))
]
const IN_FULL = [
  fc.nat(200).map(days => ({ minPayment: 0, schedule: { every: 'once', dueOn: addDays(START, days) } })),
  fc.constant({ minPayment: 0, schedule: { every: 'halfMonth', secondDay: 30, inFull: true } })
]
const NO_MINIMUM = fc.constant({ minPayment: 0 })

const anyDebt = (...terms) => fc.tuple(fc.oneof(...terms), fc.record({
  originalAmount: between(300, 6000),
  monthlyRatePct: fc.constantFrom('0', '1.4583', '3', '8'),
  dueDay: dayNumber,
  firstDueOn: fc.option(fc.nat(70).map(days => addDays(START, days)), { nil: undefined, freq: 2 })
})).map(([terms, fields]) => ({ ...fields, ...terms }))

const anyPast = fc.array(fc.record({
  wait: fc.nat(20),
  action: fc.constantFrom('pay', 'payAhead', 'penalty', 'statement', 'extension', 'newTerms'),
  amount: between(1, 1200),
  number: fc.integer({ min: 1, max: 31 })
}), { maxLength: 5 })

function live (book, past) {
  for (const { wait, action, amount, number } of past) {
    const { debt } = book.on(addDays(book.debt.today, wait))
    const due = uncoveredDues(debt, 1 + number % 4).at(-1)
    const within = Math.min(amount, debt.balance - 1)
    if (action === 'pay' && within > 0) book.pay({ amount: within })
    if (action === 'payAhead' && within > 0 && due) book.pay({ amount: within, dues: [due] })
    if (action === 'penalty') book.charge('penalty', amount)
    if (action === 'statement') book.match(amount * 4)
    if (action === 'extension' && due) book.charge('extension', amount, { dueOn: due.day, movedTo: addDays([due.day, debt.today].sort()[1], number) })
    if (action === 'newTerms') {
      const values = { ...debtValues(debt), every: number % 2 ? 'month' : 'week', inFull: false, instalment: pesos(1500), dueDay: number, monthlyRatePct: '2' }
      book.edit(debtEditChanges(debt, values, { shownBalance: debt.balance })[0].data)
    }
  }
  return book
}

const inOrder = ({ courses }) => courses
  .flatMap(course => paymentsOf(course).map(({ day, amount }) => ({ debtId: course.debtId, day, amount })))
  .sort((left, right) => compareText(left.day, right.day) || compareText(left.debtId, right.debtId))

const interestOf = ({ entries }) => sumBy(entries, ({ kind, amount }) => (kind === 'interest' ? amount : 0))
const openBooks = debts => debts.map((fields, index) => openDebt({ ...fields, id: `${index}` }))
const anyChoice = fc.record({ strategy: fc.constantFrom('snowball', 'avalanche'), extraMonthly: fc.oneof(fc.constant(0), between(300, 2000)) })

test('₱10,000 at 3% paying ₱250 every Saturday', () => {
  const book = openDebt({ monthlyRatePct: '3', minPayment: monthlyEquivalent(pesos(250), 'week'), schedule: { every: 'week', weekday: 6, amount: pesos(250) } })
  const [course] = buildRoadmap([positionOf(book.debt)], MINIMUMS_ONLY).courses
  assert.deepEqual([course.freeOn, course.totalInterest, paymentsOf(course).at(-1).amount], ['2027-11-27', pesos(1704.04), pesos(204.04)])
})

test("on minimums alone, the roadmap's payments are those that the payment form offers", () => {
  fc.assert(fc.property(anyDebt(...INSTALMENTS, ...IN_FULL), anyPast, (fields, past) => {
    const book = live(openDebt(fields), past)
    const roadmap = buildRoadmap([positionOf(book.debt)], MINIMUMS_ONLY)
    fc.pre(roadmap.freeOn !== null)
    const planned = inOrder(roadmap)
    if (book.debt.overdueAmount > 0) book.pay({ amount: planned.shift().amount })
    const offered = []
    while (book.debt.balance > 0) {
      const { today, totals } = book.on(book.debt.nextDue.day).debt
      offered.push({ debtId: 'debt', day: today, amount: book.pay().debt.totals.paid - totals.paid })
    }
    assert.deepEqual(planned, offered)
  }), { seed: 21, numRuns: 120 })
})

test('whatever came before, following a saved plan gives its dates, interest and month-end balances to the centavo', () => {
  const lives = fc.array(fc.tuple(anyDebt(...INSTALMENTS, ...IN_FULL, NO_MINIMUM), anyPast), { minLength: 1, maxLength: 3 })
  fc.assert(fc.property(lives, anyChoice, (lives, choice) => {
    const books = openBooks(lives.map(([fields]) => fields)).map((book, index) => live(book, lives[index][1]))
    const today = books.map(book => book.debt.today).sort().at(-1)
    const interestBefore = books.map(book => interestOf(book.on(today).debt))
    const plan = JSON.parse(JSON.stringify(savePlan(books, choice)))
    const roadmap = buildRoadmap(plan.positions, plan)
    fc.pre(roadmap.freeOn !== null && roadmap.months < 30)

    for (const { debtId, day, amount } of inOrder(roadmap)) books[debtId].on(day).pay({ amount })
    const debts = books.map(book => book.on(addDays(roadmap.freeOn, 45)).debt)
    assert.deepEqual(
      debts.map((debt, index) => [debt.balance, debt.overpaid, debt.paidOffOn, interestOf(debt) - interestBefore[index]]),
      roadmap.courses.map(course => [0, 0, course.freeOn, course.totalInterest]))
    for (const { month, balance } of monthByMonth(roadmap, today)) {
      assert.equal(balance, sumBy(debts, debt => balanceOn(debt, dayInMonth(month, 31))), month)
    }
    for (const debt of debts) assert.deepEqual(debt.pastDues.filter(({ day, onTime }) => day >= today && !onTime), [])
  }), { seed: 22, numRuns: 80 })
})

test('after each payment made as planned, the roadmap asks for the rest of the saved schedule, and planned equals actual', () => {
  const debts = fc.array(anyDebt(...INSTALMENTS, ...IN_FULL, NO_MINIMUM), { minLength: 1, maxLength: 3 })
  fc.assert(fc.property(debts, fc.nat(45), anyChoice, (fields, wait, choice) => {
    const books = openBooks(fields).map(book => book.on(addDays(START, wait)))
    const plan = { ...savePlan(books, choice), createdAt: new Date(books[0].now()).toISOString() }
    const frozen = buildRoadmap(plan.positions, plan)
    fc.pre(frozen.freeOn !== null && frozen.months < 30)
    const schedule = inOrder(frozen)
    schedule.forEach(({ debtId, day, amount }, index) => {
      const debts = books.map(book => book.on(day).debt)
      assert.deepEqual(inOrder(buildRoadmap(openDebts(debts).map(positionOf), resumePlan(plan, debts))), schedule.slice(index))
      const { planned, actual } = compareWithPlan(plan, debts, day)
      if (schedule[index - 1]?.day !== day) assert.equal(planned, actual)
      books[debtId].pay({ amount })
    })
  }), { seed: 23, numRuns: 50 })
})
