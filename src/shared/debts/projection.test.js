import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { plainDebt } from '../../../test/support/plainDebt.js'
import { WORKED_PAYOFFS } from '../../../test/support/workedPayoffs.js'
import { sumBy } from '../money.js'
import { STRATEGIES, projectPayoff } from './projection.js'
import { monthlyInterest } from './rate.js'

const debtOf = ([id, balance, monthlyRatePct, minPayment]) => plainDebt({ id, balance, monthlyRatePct, minPayment })
const lastPaymentOf = ({ months, schedule }) => months && schedule.at(-1).payment
const alone = (debt, options) => projectPayoff({ debts: [debt], strategy: 'snowball', ...options }).debts[0]

for (const { name, plan: [strategy, extraMonthly], debts, expected, inAll } of WORKED_PAYOFFS) {
  test(name, () => {
    const result = projectPayoff({ debts: debts.map(debtOf), strategy, extraMonthly })
    assert.deepEqual(result.debts.map(debt => [debt.months, lastPaymentOf(debt), debt.totalInterest, debt.neverAtThisAmount]), expected)
    assert.deepEqual([result.months, result.totalInterest], inAll)
  })
}

test("agrees with Microsoft's CUMIPMT example", () => {
  const { months, schedule } = alone(debtOf(['house', 12_500_000, '0.75', 100_578]))
  assert.equal(schedule[0].interest, 93_750)
  assert.ok(Math.abs(sumBy(schedule.slice(12, 24), row => row.interest) - 1_113_523) <= 5)
  assert.equal(months, 360)
})

test("agrees with numpy-financial's 2,000 at 30%", () => {
  assert.equal(alone(debtOf(['loan', 200_000, '30', 62_691])).months, 12)
})

test('a debt due once is paid whole, outside the monthly sum, and frees nothing', () => {
  const card = debtOf(['card', 1_000_000, '3', 100_000])
  const app = plainDebt({ id: 'app', balance: 500_000, monthlyRatePct: '0', minPayment: 500_000, schedule: { every: 'once', dueOn: '2027-01-20' } })
  const result = projectPayoff({ debts: [card, app], strategy: 'snowball', extraMonthly: 20_000 })
  assert.equal(result.monthlySum, 120_000)
  assert.deepEqual(result.debts[0], alone(card, { extraMonthly: 20_000 }))
  assert.deepEqual([result.debts[1].months, lastPaymentOf(result.debts[1])], [1, 500_000])
})

test('a lump sum is paid in its month alone', () => {
  const { schedule } = alone(debtOf(['tab', 600_000, '0', 100_000]), { lumpSum: { amount: 250_000, month: 2 } })
  assert.deepEqual(schedule.map(row => row.payment), [100_000, 350_000, 100_000, 50_000])
})

test('an unknown strategy is refused by name', () => {
  assert.throws(() => projectPayoff({ debts: [], strategy: 'fastest' }), /snowball or avalanche/)
})

const anyPlan = fc.record({
  debts: fc.array(
    fc.tuple(fc.integer({ min: 1, max: 10_000_000 }), fc.constantFrom('0', '1.4583', '3', '4.35', '15'), fc.nat(1_000_000)),
    { minLength: 1, maxLength: 6 }
  ).map(rows => rows.map((row, index) => debtOf([`debt-${index}`, ...row]))),
  strategy: fc.constantFrom(...STRATEGIES),
  extraMonthly: fc.nat(500_000)
})
const forAnyPlan = check => fc.assert(fc.property(anyPlan, plan => { check(plan, projectPayoff(plan)) }), { seed: 7, numRuns: 200 })

test('a cleared debt is paid exactly its balance and interest', () => forAnyPlan((plan, result) => {
  result.debts.forEach(({ months, schedule, totalInterest }, index) => {
    assert.ok(schedule.every(row => row.balance >= 0))
    if (months !== null) assert.equal(sumBy(schedule, row => row.payment), plan.debts[index].balance + totalInterest)
  })
}))

test('every month but the last pays the monthly sum, plus at most the small remainders', () => forAnyPlan((plan, result) => {
  const minimums = sumBy(plan.debts, debt => debt.minPayment)
  for (let month = 0; month < (result.months ?? 360) - 1; month++) {
    const paid = sumBy(result.debts, debt => debt.schedule[month]?.payment ?? 0)
    assert.ok(paid >= minimums + plan.extraMonthly && paid <= minimums * 1.1 + plan.extraMonthly)
  }
}))

test('"never" means that the first payment is no greater than the first interest', () => forAnyPlan((plan, result) => {
  plan.debts.forEach((debt, index) => {
    const { neverAtThisAmount, schedule } = result.debts[index]
    assert.equal(neverAtThisAmount, schedule[0].payment <= monthlyInterest(debt.balance, debt.monthlyRatePct))
  })
}))

test('the order in which debts are listed changes nothing', () => forAnyPlan((plan, result) => {
  assert.deepEqual(projectPayoff({ ...plan, debts: [...plan.debts].reverse() }).debts.reverse(), result.debts)
}))
