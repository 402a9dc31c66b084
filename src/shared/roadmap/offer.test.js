import assert from 'node:assert/strict'
import { test } from 'node:test'
import { borrowerWith } from '../../../test/support/borrower.js'
import { pesos } from '../../../test/support/debtBook.js'
import { overallProgress } from '../debts/debt.js'
import { remainingDues } from '../debts/dues.js'
import { findOfferProblems, offerChanges } from './offer.js'
import { compareOffer } from './offerComparison.js'

const LOAN = { lenderName: 'Offer', replaces: [], received: pesos(5000), instalment: pesos(3000), count: 2, every: 'month', firstDueOn: '2027-02-06' }
const momentOf = borrower => ({ id: 'offer', today: borrower.today, now: borrower.now() })
const compare = (borrower, offer) => compareOffer(offer, borrower.standing, momentOf(borrower))
const take = (borrower, offer) => borrower.commit(offerChanges(offer, borrower.debts, momentOf(borrower)))

test('a new loan stands beside things as they are, month by month', () => {
  const { before, after, months, inHand } = compare(borrowerWith({ old: { originalAmount: pesos(3000) } }), LOAN)
  assert.deepEqual(months.map(month => [month.before / 100, month.after / 100]), [[1000, 1000], [1000, 4000], [1000, 4000]])
  assert.deepEqual([before.roadmap.totalToPay, after.roadmap.totalToPay, inHand], [pesos(3000), pesos(9000), pesos(5000)])
  // 3,000 / 1.1307 + 3,000 / 1.1307² is 5,000.
  assert.ok(Math.abs(after.monthlyCost - 13.07) < 0.3)
})

test('a month that is still catching up has no room for a new loan', () => {
  const once = { minPayment: 0, schedule: { every: 'once', dueOn: '2027-01-12' } }
  const { months } = compare(borrowerWith({ once }, pesos(4000)), LOAN)
  assert.deepEqual(months.map(month => month.before / 100), [10_000, 6000, 2000, 0])
  assert.deepEqual(months.map(month => month.after / 100), [10_000, 9000, 8000, 4000])
})

test('every frequency gives the payments that were offered', () => {
  for (const [every, count] of [['month', 1], ['month', 6], ['halfMonth', 6], ['twoWeeks', 6], ['week', 6], ['day', 6]]) {
    for (const firstDueOn of ['2027-01-10', '2027-01-31']) {
      const dues = remainingDues(take(borrowerWith({}), { ...LOAN, every, count, firstDueOn }).debt('offer'))
      assert.deepEqual([dues[0].day, dues.map(due => due.left)], [firstDueOn, Array(count).fill(pesos(3000))], every)
    }
  }
})

test('paying off four debts with a larger loan is no progress, and no payment towards the plan', () => {
  const partPaid = { openingBalance: pesos(7700), monthlyRatePct: '3' }
  const borrower = borrowerWith({ a: partPaid, b: partPaid, c: partPaid, d: partPaid, kept: partPaid }).savePlan().on('2027-01-21')
  const progress = overallProgress(borrower.debts)
  const offer = { ...LOAN, replaces: ['a', 'b', 'c', 'd'], received: pesos(35_000), instalment: pesos(3500), count: 12 }
  const { before, after } = compare(borrower, offer)
  assert.ok(Math.abs(before.monthlyCost - 3) < 0.1)

  take(borrower, offer)
  assert.ok(overallProgress(borrower.debts) <= progress)
  assert.deepEqual([borrower.standing.comparison.status, borrower.standing.comparison.actual], ['offTrack', 0])
  assert.deepEqual([borrower.roadmap.freeOn, borrower.roadmap.totalToPay], [after.roadmap.freeOn, after.roadmap.totalToPay])
})

test("an offer that replaces every debt of a plan shows the roadmap that it leaves, under the borrower's limit", () => {
  const borrower = borrowerWith({ card: { monthlyRatePct: '3' } }, pesos(9000))
    .savePlan({ extraMonthly: pesos(1000), monthlyLimit: pesos(2500) })
  const offer = { ...LOAN, replaces: ['card'], received: pesos(10_000), instalment: pesos(1100), count: 10 }
  const { before, after } = compare(borrower, offer)
  assert.deepEqual([before.total, after.total], [pesos(12_065.58), pesos(11_000)])
  const { freeOn, choice } = take(borrower, offer).roadmap
  assert.deepEqual([after.roadmap.freeOn, freeOn, choice.ceiling], ['2027-11-06', '2027-11-06', pesos(2500)])
})

test('new terms keep what backs a debt and its late charges', () => {
  const former = { type: 'bank_card', mustKeepUp: true, late: { fee: pesos(850) } }
  const offer = { ...LOAN, lenderName: 'card', replaces: ['card'] }
  const { kind, mustKeepUp, late } = take(borrowerWith({ card: former }), offer).debt('offer')
  assert.deepEqual([kind, mustKeepUp, late], ['loan', true, former.late])
})

test('a debt that interest outruns has no total, and costs its whole rate', () => {
  const borrower = borrowerWith({ card: { monthlyRatePct: '3', minPayment: pesos(200) } })
  const { total, monthlyCost } = compare(borrower, { ...LOAN, replaces: ['card'] }).before
  assert.deepEqual([total, monthlyCost.toFixed(1)], [undefined, '3.0'])
})

test('a loan too small for the chosen debts says what it leaves', () => {
  const borrower = borrowerWith({ first: { originalAmount: pesos(3000) }, second: {} })
  const offer = { ...LOAN, replaces: ['first', 'second'] }
  assert.equal(compare(borrower, offer).leftOwing, pesos(8000))
  assert.deepEqual(take(borrower, offer).debts.map(debt => debt.balance / 100), [0, 8000, 6000])
})

test('payments below what is received are refused for a new loan, but new terms may forgive some', () => {
  const problemsOf = changes => Object.values(findOfferProblems({ ...LOAN, count: 1, ...changes }, '2027-01-06')).filter(Boolean).map(({ id }) => id)
  assert.deepEqual(problemsOf({ firstDueOn: '2027-01-06' }), ['offer.lessThanReceived', 'offer.notAhead'])
  assert.deepEqual(problemsOf({ replaces: ['old'] }), [])
})
