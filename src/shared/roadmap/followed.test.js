// What must hold of any roadmap, over households that mix every kind of debt.
import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { borrowerWith } from '../../../test/support/borrower.js'
import { pesos } from '../../../test/support/debtBook.js'
import { addDays, dayInMonth } from '../calendar.js'
import { duesBetween, needUntil } from '../debts/dues.js'
import { monthlyEquivalent } from '../debts/terms.js'
import { sumBy } from '../money.js'
import { compareText } from '../text.js'
import { reasonsForMore } from './roadmap.js'

const RUNS = Number(process.env.RUNS ?? 60)
const every = (name, amount, more) => ({ minPayment: monthlyEquivalent(amount, name), schedule: { every: name, amount, ...more } })
const part = (owed, count) => Math.ceil(owed / count)

const KINDS = {
  monthly: owed => ({ minPayment: part(owed, 6) }),
  twiceAMonth: owed => every('halfMonth', part(owed, 9), { secondDay: 30 }),
  everyTwoWeeks: owed => every('twoWeeks', part(owed, 8), { dueOn: '2027-01-15' }),
  weekly: owed => every('week', part(owed, 17), { weekday: 3 }),
  fiveSix: owed => ({ ...every('day', part(owed, 40), { skipSundays: true }), monthlyRatePct: '0', firstDueOn: '2027-01-07' }),
  once: () => ({ minPayment: 0, schedule: { every: 'once', dueOn: '2027-02-10' } }),
  list: owed => ({
    minPayment: 0,
    schedule: { every: 'list', list: [['2027-01-21', 2], ['2027-02-05', 4], ['2027-04-05', 4]].map(([day, count]) => ({ day, amount: part(owed, count) })) }
  }),
  card: owed => ({ type: 'bank_card', statementDay: 1, ...every('month', part(owed, 12), { percent: '15' }) }),
  payLater: owed => ({ kind: 'payLater', type: 'online_app', statementDay: 1, minPayment: 0, schedule: { every: 'month', inFull: true }, bought: owed }),
  tab: () => ({ type: 'store_credit', monthlyRatePct: '0', minPayment: 0, schedule: { every: 'halfMonth', inFull: true, secondDay: 30 } }),
  promotion: (owed, dueDay) => {
    const terms = { minPayment: part(owed, 7), dueDay }
    return { ...terms, earlierTerms: [{ ...terms, monthlyRatePct: '0', replacedOn: '2027-03-01' }] }
  },
  payroll: owed => ({ minPayment: part(owed, 5), fromPay: true }),
  behind: owed => ({ minPayment: part(owed, 6), behindSince: '2026-12-01', late: { fee: pesos(100), percentAMonth: '5' } }),
  noDate: () => ({ minPayment: 0, monthlyRatePct: '0' }),
  storedByFirstRelease: owed => ({ ...every('week', part(owed, 12), { weekday: 5 }), rules: undefined })
}

const anyDebt = fc.record({
  kind: fc.constantFrom(...Object.keys(KINDS)),
  owed: fc.integer({ min: pesos(500), max: pesos(30_000) }),
  monthlyRatePct: fc.constantFrom('0', '1.4583', '3'),
  dueDay: fc.integer({ min: 1, max: 28 })
})
const anyHousehold = fc.array(anyDebt, { minLength: 1, maxLength: 4 })
const anySettings = fc.record({
  strategy: fc.constantFrom('snowball', 'avalanche', 'own'),
  extraMonthly: fc.integer({ min: pesos(1500), max: pesos(5000) }),
  lumpSums: fc.constantFrom([], [{ day: '2027-02-24', amount: pesos(6000) }])
})
const anyWait = fc.integer({ min: 0, max: 50 })

function householdOf (debts, wait, capacity) {
  const borrower = borrowerWith({}, capacity)
  debts.forEach(({ kind, owed, ...terms }, index) => {
    const id = `${kind}-${index}`
    const { bought, ...fields } = KINDS[kind](owed, terms.dueDay)
    const purchase = { rules: 2, debtId: id, kind: 'purchase', amount: bought, months: 3, day: borrower.today }
    borrower.add(id, { originalAmount: owed, ...terms, ...fields })
    if (bought) borrower.commit([{ collection: 'adjustments', id: 'purchase', data: purchase }])
  })
  return borrower.on(addDays(borrower.today, wait))
}

/** A saved plan whose dues fit its ceiling, which is tight enough to hold some extras back. */
function plannedHousehold (debts, wait, settings, hasLimit) {
  const borrower = householdOf(debts, wait)
  const order = borrower.debts.map(debt => debt.id).reverse()
  const monthlyLimit = hasLimit ? Math.max(...borrower.roadmap.months.map(month => month.needed), 0) + pesos(2000) : undefined
  return borrower.savePlan({ ...settings, monthlyLimit, order: settings.strategy === 'own' ? order : undefined })
}

/** Pays the next row on its day. An extra with no due is listed only once its month has begun. */
function followOneStep (borrower) {
  const [next] = borrower.roadmap.courses
    .flatMap(({ debt, payments }) => payments.slice(0, 1).map(({ day }) => ({ id: debt.id, day })))
    .sort((left, right) => compareText(left.day, right.day))
  if (!next) return false
  borrower.payRow(borrower.on(next.day).row(next.id))
  return true
}

test('the roadmap asks for each due that the other screens list, on its day', () => {
  fc.assert(fc.property(anyDebt, anyWait, (drawn, wait) => {
    const borrower = householdOf([drawn], wait)
    const [debt] = borrower.debts
    fc.pre(debt.balance > 0)
    const [course] = borrower.roadmap.courses
    const lastDay = dayInMonth(borrower.today.slice(0, 7), 31)
    const asked = course.payments.filter(({ day }) => day <= lastDay).map(({ day, amount, extra }) => ({ day, left: amount - extra }))
    const listed = duesBetween(debt, addDays(borrower.today, 1), lastDay).filter(due => due.left > 0 && !due.fromPay)
    assert.deepEqual(asked.filter(({ day, left }) => day > borrower.today && left > 0), listed.map(({ day, left }) => ({ day, left })))
    // Past a loan's last due the roadmap also asks for the interest since, which is in no due.
    if (debt.nextDue?.day >= borrower.today) assert.equal(sumBy(asked, due => due.left), needUntil(debt, lastDay))
  }), { seed: 1, numRuns: 300 })
})

test('paying each amount as shown leaves nothing overdue and the date unchanged', () => {
  fc.assert(fc.property(anyHousehold, anyWait, anySettings, fc.boolean(), (debts, wait, settings, hasLimit) => {
    const borrower = plannedHousehold(debts, wait, settings, hasLimit)
    fc.pre(borrower.roadmap.freeOn !== null && !borrower.roadmap.months.some(month => month.isShort))
    const savedOn = borrower.today
    // Clearing a debt today, arrears and all, spares interest that the plan counted on.
    for (const row of borrower.rows) if (row.overdue > 0 && row.amount > row.debt.balance) borrower.payRow(row)
    const freeOn = borrower.roadmap.freeOn ?? savedOn
    while (followOneStep(borrower)) {
      assert.equal((borrower.roadmap.freeOn ?? borrower.today).slice(0, 7), freeOn.slice(0, 7))
      if (borrower.today > savedOn) assert.equal(sumBy(borrower.debts, debt => debt.overdueAmount), 0)
      if (borrower.today > savedOn) assert.notEqual(borrower.standing.comparison.status, 'offTrack')
    }
    assert.equal(sumBy(borrower.on(addDays(freeOn, 31)).debts, debt => debt.balance), 0)
  }), { seed: 2, numRuns: RUNS })
})

test('a further payment never makes the date later or the interest greater', () => {
  const anyFurther = fc.record({ after: fc.nat(8), which: fc.nat(3), amount: fc.integer({ min: 1, max: pesos(20_000) }), extra: fc.boolean() })
  fc.assert(fc.property(anyHousehold, anyWait, anySettings, fc.boolean(), anyFurther, (debts, wait, settings, hasLimit, further) => {
    const borrower = plannedHousehold(debts, wait, settings, hasLimit)
    fc.pre(borrower.roadmap.freeOn !== null && !borrower.roadmap.months.some(month => month.isShort))
    for (let step = 0; step < further.after; step++) followOneStep(borrower)
    const before = borrower.roadmap
    const debt = before.courses[further.which % before.courses.length]?.debt
    fc.pre(debt !== undefined)
    // On a payroll loan, a payment for a due takes the deduction's place and is not a further one.
    const after = borrower.pay(debt.id, Math.min(further.amount, debt.balance), { extra: further.extra || debt.fromPay }).roadmap
    if (after.courses.length > 0) assert.ok(after.freeOn.slice(0, 7) <= before.freeOn.slice(0, 7), `${after.freeOn} after ${before.freeOn}`)
    assert.ok(after.interest <= before.interest, `${after.interest} above ${before.interest}`)
  }), { seed: 3, numRuns: 5 * RUNS })
})

test('no month asks for more than the ceiling, nor for more than the stated sum without a reason', () => {
  const anyCapacity = fc.option(fc.integer({ min: -pesos(1000), max: pesos(20_000) }), { nil: undefined })
  fc.assert(fc.property(anyHousehold, anyWait, anySettings, anyCapacity, (debts, wait, settings, capacity) => {
    const { months, monthlySum } = householdOf(debts, wait, capacity).savePlan(settings).roadmap
    for (const month of months) {
      assert.ok(month.paid - month.lumpSum <= Math.max(0, capacity ?? Infinity))
      if (month.paid > monthlySum) assert.notDeepEqual(reasonsForMore(month, monthlySum), [])
      // Only dues and lump sums go beyond the sum: an extra does by no more than the small remainders that it settles.
      assert.ok(month.extra - month.lumpSum <= monthlySum + sumBy(debts, debt => debt.owed) / 10)
    }
  }), { seed: 4, numRuns: 200 })
})
