import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { openDebt, pesos } from '../../../test/support/debtBook.js'
import { addDays } from '../calendar.js'
import { monthlyEquivalent } from '../debts/terms.js'
import { sumBy } from '../money.js'
import { findProblems } from '../records/fields.js'
import { balanceLine, monthByMonth } from './balanceLine.js'
import { newPlanChanges } from './plan.js'
import { positionOf } from './position.js'
import { roadmapCollections } from './records.js'
import { MINIMUMS_ONLY, buildRoadmap, firstMonthOf, monthAfterThirteenthPay, paymentsOf, savingOver, shortfallAgainst } from './roadmap.js'
import { describeEnd, describePayments, describeWait } from './wording.js'

const roadmapOf = (books, choice) => buildRoadmap(books.map(({ debt }) => positionOf(debt)), { ...MINIMUMS_ONLY, ...choice })
const courseOf = (book, choice) => roadmapOf([book], choice).courses[0]
const endOf = course => [course.freeOn, paymentsOf(course).at(-1).amount]
const every = (every, amount, more) => ({ schedule: { every, amount, ...more }, minPayment: monthlyEquivalent(amount, every) })
const card = fields => openDebt({ monthlyRatePct: '3', ...fields })
const CARD_END = ['2027-12-20', 106_558]

test('check 2: ₱10,000 at 3% paying ₱1,000 ends with the twelfth due', () => {
  const course = courseOf(card())
  assert.deepEqual(endOf(course), CARD_END)
  assert.equal(describePayments(course), '12 payments, the last ₱1,065.58')
  assert.equal(describeWait('2027-01-06', course.freeOn), 'in 12 months')
})

test('keeping to the minimum never moves the end, on the due day, early or in parts', () => {
  const book = card()
  assert.deepEqual(endOf(courseOf(book.on('2027-01-20'))), CARD_END)
  assert.deepEqual(endOf(courseOf(book.pay())), CARD_END)
  assert.deepEqual(endOf(courseOf(book.on('2027-02-03').pay({ amount: pesos(400) }))), CARD_END)
  assert.deepEqual(endOf(courseOf(book.pay())), CARD_END)
  assert.equal(paymentsOf(courseOf(book))[0].day, '2027-03-20')
})

test('what is overdue is paid now, on top of the next due', () => {
  const course = courseOf(card().on('2027-01-25'))
  assert.deepEqual(paymentsOf(course).slice(0, 2).map(({ day, amount }) => [day, amount]), [['2027-01-25', pesos(1000)], ['2027-02-20', pesos(1000)]])
  assert.equal(firstMonthOf(course).total, pesos(2000))
  assert.deepEqual(endOf(course), CARD_END)
})

test('a 5-6 of ₱100 a day ends on its 120th day, and sooner with extra', () => {
  const book = openDebt({ originalAmount: pesos(12_000), borrowedOn: '2027-01-06', ...every('day', pesos(100)) })
  assert.deepEqual(endOf(courseOf(book)), [addDays('2027-01-06', 120), pesos(100)])
  assert.equal(courseOf(book, { extraMonthly: pesos(1000) }).freeOn, addDays('2027-01-06', 90))
})

test('a weekly debt ends on its weekday and a twice-monthly one on a payday', () => {
  assert.deepEqual(endOf(courseOf(openDebt(every('week', pesos(500), { weekday: 6 })))), [addDays('2027-01-09', 19 * 7), pesos(500)])
  const payday = openDebt({ originalAmount: pesos(4000), dueDay: 15, ...every('halfMonth', pesos(1000), { secondDay: 30 }) })
  assert.deepEqual(paymentsOf(courseOf(payday)).map(({ day }) => day), ['2027-01-15', '2027-01-30', '2027-02-15', '2027-02-28'])
})

test('a one-off debt is paid on its own day, outside the monthly sum, or now once it is late', () => {
  const once = () => openDebt({ id: 'once', minPayment: 0, schedule: { every: 'once', dueOn: '2028-03-01' } })
  const roadmap = roadmapOf([card(), once()], { extraMonthly: pesos(500) })
  assert.deepEqual([roadmap.monthlySum, roadmap.freeOn], [pesos(1500), '2028-03-01'])
  assert.deepEqual(endOf(courseOf(once().on('2028-03-09'))), ['2028-03-09', pesos(10_000)])
})

test('a debt with no minimum waits for extra or for a freed minimum', () => {
  const family = openDebt({ id: 'family', minPayment: 0, originalAmount: pesos(20_000) })
  assert.equal(describeEnd(courseOf(family)), 'never pays off at this amount')
  assert.equal(describeEnd(courseOf(family, { extraMonthly: pesos(2000) })), 'Oct 2027')
  const [, helped] = roadmapOf([openDebt(), family]).courses
  assert.deepEqual([helped.neverAtThisAmount, describeEnd(helped)], [true, 'Jun 2029'])
})

test('a debt still shrinking after 360 months reads "over 30 years"', () => {
  assert.equal(describeEnd(courseOf(openDebt({ originalAmount: pesos(361_000) }))), 'over 30 years')
})

test('paying more, each month or from 13th-month pay, saves months and interest', () => {
  const book = card({ originalAmount: pesos(20_000) })
  const base = courseOf(book)
  assert.equal(savingOver(base, courseOf(book, { extraMonthly: pesos(500) })).months, 13)
  const bonus = courseOf(book, { lumpSum: { amount: pesos(5000), month: monthAfterThirteenthPay(base.position) } })
  assert.equal(paymentsOf(bonus).find(({ extra }) => extra > 0).day, '2028-01-20')
  assert.ok(savingOver(base, bonus).interest > 0)
})

test('capacity is weighed against the monthly sum, then against the coming month with its one-off dues', () => {
  const once = openDebt({ id: 'once', minPayment: 0, schedule: { every: 'once', dueOn: '2027-01-25' } })
  const roadmap = roadmapOf([card(), once], { extraMonthly: pesos(500) })
  assert.deepEqual(shortfallAgainst(roadmap, pesos(1200), '2027-01-06'), { everyMonth: true, needed: pesos(1500) })
  assert.deepEqual(shortfallAgainst(roadmap, pesos(1500), '2027-01-06'), { everyMonth: false, needed: pesos(11_500) })
  assert.equal(shortfallAgainst(roadmap, pesos(11_500), '2027-01-06'), null)
})

test('the balance line runs from the opening balance through today to zero', () => {
  const book = card().on('2027-01-20').pay().on('2027-02-10')
  const points = balanceLine([book.debt], monthByMonth(roadmapOf([book]), '2027-02-10'), '2027-02-10')
  assert.deepEqual(points.slice(0, 4).map(({ kind, balance }) => [kind, balance]),
    [['opening', pesos(10_000)], ['past', pesos(9300)], ['now', pesos(9300)], ['projected', pesos(8579)]])
  assert.deepEqual(points.at(-1), { kind: 'projected', day: '2027-12-31', balance: 0 })
})

const anyBook = fc.record({
  terms: fc.constantFrom(
    {}, { minPayment: 0 }, every('day', pesos(70)), every('week', pesos(333), { weekday: 2 }), every('halfMonth', pesos(800), { secondDay: 31 }),
    { minPayment: 0, schedule: { every: 'once', dueOn: '2027-03-03' } }, { minPayment: 0, schedule: { every: 'halfMonth', secondDay: 30, inFull: true } }),
  originalAmount: fc.integer({ min: pesos(600), max: pesos(30_000) }),
  monthlyRatePct: fc.constantFrom('0', '1.4583', '3'),
  dueDay: fc.integer({ min: 1, max: 31 }),
  paid: fc.integer({ min: 1, max: pesos(500) })
})

test('any mix of debts is paid exactly, on days from today on, and can be saved', () => {
  fc.assert(fc.property(fc.array(anyBook, { minLength: 1, maxLength: 4 }), fc.nat(90), fc.nat(pesos(3000)), (shapes, days, extraMonthly) => {
    const today = addDays('2027-01-06', days)
    const books = shapes.map(({ terms, paid, ...fields }, index) => openDebt({ id: `debt-${index}`, ...terms, ...fields }).on(today).pay({ amount: paid }))
    const roadmap = roadmapOf(books, { extraMonthly })
    for (const course of roadmap.courses) {
      const { position, freeOn, totalInterest } = course
      const payments = paymentsOf(course)
      assert.ok(payments.every(({ day, amount }, index) => amount >= 0 && day >= (payments[index - 1]?.day ?? today)))
      if (freeOn) assert.equal(sumBy(payments, payment => payment.amount), position.balance + totalInterest)
    }
    if (roadmap.freeOn) assert.equal(monthByMonth(roadmap, today).at(-1).balance, 0)
    for (const { collection, data } of newPlanChanges(books.map(book => book.debt), roadmap, { id: 'plan', now: 0 })) {
      assert.equal(findProblems(roadmapCollections[collection].schema, data), null)
    }
  }), { seed: 11, numRuns: 200 })
})

test('a small remainder goes with the last weekly instalment, as the payment form offers it', () => {
  const schedule = { every: 'week', weekday: 5, amount: pesos(300) }
  const book = openDebt({ originalAmount: pesos(2120), minPayment: monthlyEquivalent(schedule.amount, 'week'), schedule })
  assert.equal(describePayments(roadmapOf([book]).courses[0]), '7 payments, the last ₱320.00')
})

test('a small remainder goes with a late last payment too', () => {
  assert.equal(describePayments(courseOf(card({ originalAmount: pesos(1030) }).on('2027-01-22'))), 'One payment of ₱1,060.90')
})

test('a debt that is all overdue still frees its minimum', () => {
  const roadmap = roadmapOf([openDebt({ id: 'late', originalAmount: pesos(400), dueDay: 10 }).on('2027-01-11'), openDebt().on('2027-01-11')])
  assert.deepEqual(roadmap.courses.map(course => firstMonthOf(course).total), [pesos(400), pesos(2000)])
})

test('a debt with no minimum is asked for its extra on its due day, until it is paid', () => {
  const family = openDebt({ minPayment: 0 }).on('2027-01-20')
  const nextDay = () => paymentsOf(courseOf(family, { extraMonthly: pesos(500) }))[0].day
  assert.equal(nextDay(), '2027-01-20')
  family.pay({ amount: pesos(500) })
  assert.equal(nextDay(), '2027-02-20')
})

test('a daily debt that its real instalments clear is not called endless', () => {
  const { freeOn, neverAtThisAmount } = courseOf(openDebt({ originalAmount: pesos(14_500), monthlyRatePct: '20', dueDay: 31, ...every('day', pesos(100)) }))
  assert.deepEqual([freeOn !== null, neverAtThisAmount], [true, false])
})

test('late in a month, the coming month still counts a whole month of daily dues', () => {
  const daily = openDebt({ trackedSince: '2027-01-30', ...every('day', pesos(100)) })
  const once = openDebt({ id: 'once', trackedSince: '2027-01-30', minPayment: 0, schedule: { every: 'once', dueOn: '2027-02-10' } })
  assert.deepEqual(shortfallAgainst(roadmapOf([daily, once]), pesos(5000), '2027-01-30'), { everyMonth: false, needed: pesos(13_000) })
})
