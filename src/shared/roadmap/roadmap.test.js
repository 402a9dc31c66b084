import assert from 'node:assert/strict'
import { readFileSync } from 'node:fs'
import { test } from 'node:test'
import { borrowerWith } from '../../../test/support/borrower.js'
import { pesos } from '../../../test/support/debtBook.js'
import { MINIMUMS_ONLY, buildRoadmap, reasonsForMore, roadmapAlone } from './roadmap.js'
import { leastSumForADate, payingMonthly } from './whatIf.js'

const WORKED_CASES = JSON.parse(readFileSync(new URL('../../../test/cases/payoff.json', import.meta.url)))
const CARD = { originalAmount: pesos(20_000), monthlyRatePct: '3', minPayment: pesos(1000) }

const roadmapOf = ({ debts, today }, choice) => buildRoadmap(debts, { ...MINIMUMS_ONLY, ...choice }, today)
const paidEachMonth = (roadmap, count) => roadmap.months.slice(0, count).map(month => month.paid / 100)
const courseOf = (roadmap, id) => roadmap.courses.find(course => course.debt.id === id)
const paidTo = (roadmap, id) => courseOf(roadmap, id).payments.map(({ day, amount }) => [day.slice(5), amount / 100])

for (const { name, input: { debts, ...choice }, expected } of WORKED_CASES) {
  test(name, () => {
    const borrower = borrowerWith(Object.fromEntries(debts.map(({ id, balance, ...terms }) => [id, { originalAmount: balance, ...terms }])))
    const roadmap = roadmapOf(borrower, choice)
    const ifEnded = ({ freeOn }, value) => (freeOn ? value : null)
    assert.deepEqual({
      months: ifEnded(roadmap, roadmap.months.length),
      totalInterest: ifEnded(roadmap, roadmap.interest),
      debts: debts.map(({ id }) => courseOf(roadmap, id)).map(course => ({
        id: course.debt.id,
        months: ifEnded(course, course.payments.length),
        lastPayment: ifEnded(course, course.payments.at(-1).amount),
        totalInterest: ifEnded(course, course.interest),
        neverAtThisAmount: course.neverAtThisAmount
      }))
    }, expected)
  })
}

test('check 2: paying each row as shown takes twelve payments, the last ₱1,065.58', () => {
  const borrower = borrowerWith({ card: { monthlyRatePct: '3' } })
  while (borrower.rows.length > 0) {
    assert.equal(borrower.roadmap.freeOn, '2027-12-20')
    borrower.on(borrower.rows[0].day).payRow(borrower.rows[0])
  }
  assert.deepEqual(borrower.debt('card').payments.map(({ amount }) => amount), [...Array(11).fill(pesos(1000)), pesos(1065.58)])
})

test('a month is a calendar month: ₱2,000 in January, then ₱3,000 each month', () => {
  const borrower = borrowerWith({ small: { originalAmount: pesos(4200), dueDay: 5 }, card: CARD })
  assert.deepEqual(paidEachMonth(roadmapOf(borrower, { extraMonthly: pesos(1000) }), 6), [2000, 3000, 3000, 3000, 3000, 3000])
})

test('with minimums of ₱16,593 and a capacity of ₱9,000, the date needs ₱9,000 and moves when dues are missed', () => {
  const twoPayments = { every: 'halfMonth', amount: pesos(3600), secondDay: 25 }
  const borrower = borrowerWith({
    app: { originalAmount: pesos(7200), minPayment: pesos(7200), dueDay: 10, schedule: twoPayments, late: { percentAMonth: '5' } },
    card: { ...CARD, originalAmount: pesos(60_000), minPayment: pesos(3000) },
    loan: { originalAmount: pesos(38_358), minPayment: pesos(6393), dueDay: 15 }
  }, pesos(9000))
  const { roadmap } = borrower
  assert.deepEqual([roadmap.months[0].needed, roadmap.months[0].isShort], [pesos(16_593), true])
  assert.deepEqual([...new Set(paidEachMonth(roadmap, roadmap.months.length - 1))], [9000])
  assert.ok(roadmap.lateCharges > 0)
  assert.ok(roadmap.freeOn > roadmapOf(borrower).freeOn)
  assert.ok(borrower.on('2027-02-16').roadmap.freeOn > roadmap.freeOn)
})

test('a short month goes first to what must be kept up, and a lender who has had a share is not asked again', () => {
  const borrower = borrowerWith({
    bike: { minPayment: pesos(1470), mustKeepUp: true }, big: { minPayment: pesos(3000) }, small: { minPayment: pesos(1000) }
  }, pesos(3470))
  const asked = () => Object.fromEntries(borrower.rows.filter(row => row.day < '2027-02').map(row => [row.debt.id, row.amount / 100]))
  assert.deepEqual(asked(), { bike: 1470, big: 1500, small: 500 })
  borrower.payRow(borrower.row('big'))
  assert.deepEqual(asked(), { bike: 1470, small: 500 })
})

test('the ceiling is never a target, and holds an extra back', () => {
  const borrower = borrowerWith({ card: CARD })
  assert.deepEqual(paidEachMonth(roadmapOf(borrower, { ceiling: pesos(9000) }), 2), [1000, 1000])
  const held = roadmapOf(borrower, { ceiling: pesos(1500), extraMonthly: pesos(2000) })
  assert.deepEqual([paidEachMonth(held, 2), held.months[0].isHeld], [[1500, 1500], true])
})

test('with no date, the least monthly sum gives one and a hundred pesos less does not', async () => {
  const borrower = borrowerWith({ card: { ...CARD, originalAmount: pesos(100_000), minPayment: pesos(5000) } }, pesos(2000))
  const { roadmap } = borrower
  const least = await leastSumForADate(borrower.debts, roadmap)
  const freeOnAt = sum => roadmapOf(borrower, payingMonthly(roadmap, sum)).freeOn
  assert.deepEqual([roadmap.freeOn, least.sum], [null, pesos(3100)])
  assert.deepEqual([freeOnAt(least.sum), freeOnAt(least.sum - pesos(100))], [least.freeOn, null])
})

test('13th-month pay is spent no earlier than its day, beyond the ceiling, and on arrears first', () => {
  const lumpSums = [{ day: '2027-01-24', amount: pesos(5000) }]
  const roadmap = roadmapOf(borrowerWith({ first: { originalAmount: pesos(9000) }, card: CARD }), { ceiling: pesos(1000), lumpSums })
  assert.deepEqual(paidTo(roadmap, 'first').slice(0, 2), [['01-20', 500], ['01-24', 4500]])
  assert.deepEqual(paidTo(roadmap, 'card').slice(0, 2), [['01-20', 500], ['01-24', 500]])
  assert.deepEqual(reasonsForMore(roadmap.months[0], roadmap.monthlySum), ['lumpSum'])
})

test('a lump sum stops late charges on its own day, and keeps the later dues of its month on time', () => {
  const lumpSums = [{ day: '2027-02-15', amount: pesos(5000) }]
  const missed = { originalAmount: pesos(3000), schedule: { every: 'once', dueOn: '2027-01-18' }, late: { amountADay: pesos(10) } }
  const behind = roadmapOf(borrowerWith({ missed }), { ceiling: pesos(500), lumpSums })
  assert.deepEqual(paidTo(behind, 'missed'), [['01-18', 500], ['02-15', 2780]])

  const weekly = { originalAmount: pesos(1000), firstDueOn: '2027-02-17', schedule: { every: 'week', weekday: 3, amount: pesos(500) } }
  const ahead = roadmapOf(borrowerWith({ weekly }), { ceiling: 0, lumpSums })
  assert.deepEqual(paidTo(ahead, 'weekly'), [['02-17', 500], ['02-24', 500]])
  assert.deepEqual(ahead.months.map(month => month.isShort), [false, false])
})

test("the borrower's own order takes the extra", () => {
  const borrower = borrowerWith({ small: {}, card: CARD, large: { originalAmount: pesos(30_000) } })
  const roadmap = roadmapOf(borrower, { strategy: 'own', order: ['large'], extraMonthly: pesos(500) })
  assert.deepEqual(roadmap.courses.map(({ debt, payments }) => [debt.id, payments[0].extra]), [['large', pesos(500)], ['small', 0], ['card', 0]])
})

test('a debt due once frees nothing, and a payroll loan takes nothing of the limit', () => {
  const once = { originalAmount: pesos(3000), minPayment: 0, schedule: { every: 'once', dueOn: '2027-01-25' } }
  const roadmap = borrowerWith({ once, card: CARD, sss: { fromPay: true, minPayment: pesos(2000) } }, pesos(4000)).roadmap
  assert.deepEqual(paidEachMonth(roadmap, 7), [4000, 1000, 1000, 1000, 1000, 3000, 3000])
  assert.equal(courseOf(roadmap, 'sss').freeOn, '2027-05-20')
  assert.deepEqual(reasonsForMore(roadmap.months[5], roadmap.monthlySum), ['endedDeductions'])
})

test("a falling minimum is freed on the roadmap, and falls on the card's own page", () => {
  const schedule = { every: 'month', percent: '5', amount: pesos(500) }
  const borrower = borrowerWith({ card: { ...CARD, type: 'bank_card', minPayment: pesos(500), schedule } })
  assert.deepEqual(paidEachMonth(borrower.roadmap, 3), [1030, 1030, 1030])
  assert.deepEqual(paidEachMonth(roadmapAlone(borrower.debt('card')), 2), [1030, 1007.86])
})

test('a debt with no payment set is not called one that never pays off, and an extra ends it', () => {
  const borrower = borrowerWith({ sister: { minPayment: 0 } })
  assert.deepEqual([borrower.roadmap.freeOn, borrower.roadmap.courses[0].neverAtThisAmount], [null, false])
  assert.equal(roadmapOf(borrower, { extraMonthly: pesos(2500) }).freeOn, '2027-04-30')
})

test('an overdue loan due once is asked for whole, with the interest since', () => {
  const borrower = borrowerWith({ app: { minPayment: 0, monthlyRatePct: '10', schedule: { every: 'once', dueOn: '2027-01-20' } } })
  assert.equal(borrower.on('2027-03-25').row('app').amount, borrower.debt('app').balance)
})
