// What must hold of any roadmap. Each statement is tried on every kind of debt in turn, mixed with others.
import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { budgetSources } from '../../../test/support/budgetSources.js'
import { pesos } from '../../../test/support/debtBook.js'
import { KIND_NAMES, anyDebtOf, anyHouseholdWith, borrowerOf } from '../../../test/support/everyKindOfDebt.js'
import { budgetFor } from '../budget/budget.js'
import { minimumOf } from '../budget/debtsInBudget.js'
import { addDays, dayInMonth, monthOf } from '../calendar.js'
import { remainingDues } from '../debts/dues.js'
import { instalmentOf } from '../debts/terms.js'
import { sumBy } from '../money.js'
import { nextDueRows } from '../payday/nextDues.js'
import { paydayPlanFor } from '../payday/paydayPlan.js'
import { duesToRemind } from '../reminders/duesToRemind.js'
import { compareText } from '../text.js'
import { reasonsForMore, roadmapAlone } from './roadmap.js'

const SEED = Number(process.env.SEED ?? 1)
const RUNS = Number(process.env.RUNS ?? 5)

function forEveryKind (statement, runs, propertyOf) {
  test(statement, async t => {
    for (const [index, kind] of KIND_NAMES.entries()) {
      await t.test(kind, () => fc.assert(propertyOf(kind), { seed: SEED * 100 + index, numRuns: runs }))
    }
  })
}

const hasLastDue = debt => ['once', 'list'].includes(debt.schedule?.every)

const anySettings = fc.record({
  strategy: fc.constantFrom('snowball', 'avalanche', 'own'),
  extraMonthly: fc.oneof(fc.constant(0), fc.integer({ min: pesos(1000), max: pesos(5000) })),
  lumpSums: fc.constantFrom([], [{ day: '2027-02-26', amount: pesos(6000) }])
})
const anyPlanWith = kind => fc.record({ household: anyHouseholdWith(kind), settings: anySettings, hasLimit: fc.boolean() })

/** A saved plan with a date, whose dues fit its ceiling. That is tight enough to hold some extras back. */
function plannedBorrower ({ household, settings, hasLimit }) {
  const borrower = borrowerOf(household)
  const order = settings.strategy === 'own' ? borrower.debts.map(debt => debt.id).reverse() : undefined
  const busiest = Math.max(0, ...borrower.roadmap.months.map(month => month.needed))
  const { roadmap } = borrower.savePlan({ ...settings, order, monthlyLimit: hasLimit ? busiest + pesos(2000) : undefined })
  fc.pre(roadmap.freeOn !== null && !roadmap.months.some(month => month.isShort))
  return borrower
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

forEveryKind("Home, a debt's page, Budget, reminders, the payday plan and the roadmap agree on every due", 4 * RUNS, kind =>
  fc.property(anyDebtOf(kind), fc.nat(50), fc.nat(pesos(400)), (drawn, wait, paid) => {
    const borrower = borrowerOf({ debts: [drawn], wait })
    if (paid > 0 && paid < borrower.debts[0].balance) borrower.pay(borrower.debts[0].id, paid)
    const { debts, debts: [debt], today } = borrower
    const ahead = { start: addDays(today, 1), end: '2027-04-30' }
    const isAhead = ({ day, left }) => day >= ahead.start && day <= ahead.end && left > 0
    const listed = dues => dues.filter(isAhead).map(({ day, left }) => ({ day, left }))

    const onItsPage = listed(remainingDues(debt).filter(due => !due.fromPay))
    assert.deepEqual(listed(minimumOf(debt, ahead).dues), onItsPage, 'Budget')
    const reminded = duesToRemind(ahead, budgetSources({ debts })).map(due => due.date)
    assert.deepEqual(reminded, onItsPage.map(due => due.day), 'reminders')
    const homeRows = nextDueRows(debts, 3)
    const onHome = listed(homeRows.flatMap(row => row.dues))
    assert.deepEqual(onHome, onItsPage.slice(0, onHome.length), 'Home')
    assert.ok(homeRows.length > 0 || onItsPage.length === 0, 'Home')

    const { courses: [{ payments }], months: [thisMonth] } = roadmapAlone(debt)
    const asked = payments.map(({ day, amount }) => ({ day, left: amount }))
    assert.deepEqual(listed(asked), onItsPage, 'the roadmap')

    const period = { kind: 'month', start: dayInMonth(monthOf(today), 1), end: dayInMonth(monthOf(today), 31) }
    const { need } = paydayPlanFor(budgetFor(period, budgetSources({ debts })), { debts, logs: new Map() })
    const payableToday = sumBy(homeRows, row => (row.day <= today ? row.amount : 0))
    assert.equal(need, payableToday + sumBy(onItsPage, due => (due.day <= period.end ? due.left : 0)), 'the payday plan')
    // Past a loan's last due the roadmap also asks for the interest since, which is in no due.
    const isPastLastDue = hasLastDue(debt) && onItsPage.length === 0
    assert.equal(thisMonth.needed, isPastLastDue ? debt.balance : need)
  }))

forEveryKind('paying each amount as shown leaves nothing overdue and the date unchanged', RUNS, kind =>
  fc.property(anyPlanWith(kind), plan => {
    const borrower = plannedBorrower(plan)
    const savedOn = borrower.today
    // Clearing a debt today, arrears and all, spares interest that the plan counted on.
    for (const row of borrower.rows) if (row.overdue > 0 && row.amount > row.debt.balance) borrower.payRow(row)
    const freeOn = borrower.roadmap.freeOn ?? savedOn
    while (followOneStep(borrower)) {
      const { roadmap, standing, debts, today } = borrower
      assert.equal(monthOf(roadmap.freeOn ?? today), monthOf(freeOn))
      if (today === savedOn) continue
      assert.equal(sumBy(debts, debt => debt.overdueAmount), 0)
      assert.notEqual(standing.comparison.status, 'offTrack')
    }
    assert.equal(sumBy(borrower.on(dayInMonth(monthOf(freeOn), 31)).debts, debt => debt.balance), 0)
  }))

const anyFurther = fc.record({
  after: fc.nat(8),
  which: fc.nat(3),
  amount: fc.integer({ min: 1, max: pesos(20_000) }),
  extra: fc.boolean()
})

forEveryKind('a further payment never makes the date later or the interest greater', 3 * RUNS, kind =>
  fc.property(anyPlanWith(kind), anyFurther, (plan, further) => {
    const borrower = plannedBorrower(plan)
    for (let step = 0; step < further.after; step++) followOneStep(borrower)
    const before = borrower.roadmap
    const debt = before.courses[further.which % before.courses.length]?.debt
    fc.pre(debt !== undefined)
    // On a payroll loan, a payment for a due takes the deduction's place and is not a further one.
    const extra = further.extra || debt.fromPay
    const after = borrower.pay(debt.id, Math.min(further.amount, debt.balance), { extra }).roadmap
    if (after.courses.length > 0) {
      assert.ok(monthOf(after.freeOn) <= monthOf(before.freeOn), `${after.freeOn} after ${before.freeOn}`)
    }
    assert.ok(after.interest <= before.interest, `${after.interest} above ${before.interest}`)
  }))

/** What a month's dues ask beyond the debts' usual minimums, read from their own pages. */
function unusualDuesIn (month, courses) {
  return sumBy(courses, ({ debt, quota }) => {
    const dues = remainingDues(debt).filter(due => monthOf(due.day) === month && !due.fromPay)
    return Math.max(0, sumBy(dues, due => due.left) - quota.minimum)
  })
}

const anyCapacity = fc.option(fc.integer({ min: -pesos(1000), max: pesos(40_000) }), { nil: undefined, freq: 2 })

forEveryKind('no month asks for more than the stated sum, unless it says so and why', 2 * RUNS, kind =>
  fc.property(anyHouseholdWith(kind), anySettings, anyCapacity, (household, settings, capacity) => {
    const { months, monthlySum, courses } = borrowerOf(household, capacity).savePlan(settings).roadmap
    const smallRemainders = sumBy(courses, ({ debt }) => (debt.dueInFull ? 0 : instalmentOf(debt) / 10))
    const interestPastLastDues =
      sumBy(courses, ({ debt, interest }) => (hasLastDue(debt) ? debt.totals.charges + interest : 0))
    const endedDeductions = month =>
      sumBy(courses, ({ debt, quota, freeOn }) => (debt.fromPay && freeOn && monthOf(freeOn) <= month ? quota.minimum : 0))
    for (const row of months) {
      assert.ok(row.paid - row.lumpSum <= Math.max(0, capacity ?? Infinity), 'the ceiling')
      if (row.paid <= monthlySum) continue
      const accountsFor = {
        lumpSum: sumBy(settings.lumpSums, lump => (monthOf(lump.day) === row.month ? lump.amount : 0)),
        arrears: row.arrears + row.charges,
        dues: unusualDuesIn(row.month, courses) + smallRemainders + interestPastLastDues,
        endedDeductions: endedDeductions(row.month)
      }
      const reasons = reasonsForMore(row, monthlySum)
      assert.ok(row.paid - monthlySum <= sumBy(reasons, reason => accountsFor[reason]), `${row.month}: ${reasons}`)
    }
  }))
