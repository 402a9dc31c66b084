import assert from 'node:assert/strict'
import { test } from 'node:test'
import { borrowerWith } from '../../../test/support/borrower.js'
import { pesos } from '../../../test/support/debtBook.js'
import { planLine } from './comparison.js'
import { tipsFor } from './tips.js'

const CARD = { originalAmount: pesos(20_000), monthlyRatePct: '3', minPayment: pesos(1000) }
const withExtra = debts => borrowerWith(debts).savePlan({ extraMonthly: pesos(1000) })

function tipsOf (borrower, knowsLivingCosts = true) {
  const { debts, comparison } = borrower.standing
  return tipsFor({ debts, roadmap: borrower.roadmap, alternatives: [], comparison, knowsLivingCosts })
}
const tipOf = (borrower, code, knowsLivingCosts) => tipsOf(borrower, knowsLivingCosts).find(tip => tip.code === code)

function figuresOf (borrower) {
  const { status, planned, actual } = borrower.standing.comparison
  return [status, planned / 100, actual / 100]
}

test("paying the catch-up that is named keeps the date, and February's payment stays to pay", () => {
  const borrower = withExtra({ card: CARD })
  borrower.on('2027-01-20').pay('card', pesos(1000)).on('2027-01-22')
  const { debt, amount } = tipOf(borrower, 'closeTheGap')
  assert.equal(amount, pesos(1000))
  borrower.pay(debt.id, amount, { extra: true })
  const row = borrower.row('card')
  assert.deepEqual([borrower.roadmap.freeOn.slice(0, 7), row.day, row.amount], ['2028-01', '2027-02-20', pesos(2000)])
  assert.deepEqual(figuresOf(borrower), ['onTrack', 2000, 2000])
})

test('after a missed February the row asks for ₱3,000, and paying it leaves nothing overdue', () => {
  const borrower = withExtra({ card: CARD })
  borrower.on('2027-01-20').payRow(borrower.row('card')).on('2027-03-15')
  assert.equal(borrower.row('card').amount, pesos(3000))
  borrower.payRow(borrower.row('card'))
  assert.equal(borrower.on('2027-04-01').debt('card').overdueAmount, 0)
})

test('arrears and a due that is weeks away are separate payments', () => {
  const borrower = withExtra({ card: { ...CARD, dueDay: 28 } }).on('2027-02-01')
  assert.deepEqual([borrower.row('card').amount, borrower.row('card').later], [pesos(1000), pesos(2000)])
})

test('₱1,000 behind, a payment on a due day or ahead of one leaves the plan still behind', () => {
  for (const day of ['2027-02-20', '2027-02-12']) {
    const borrower = withExtra({ card: CARD })
    borrower.on('2027-01-20').pay('card', pesos(1000)).on(day).payRow(borrower.row('card'))
    const { status, planned, actual } = borrower.standing.comparison
    assert.deepEqual([status, planned - actual], ['offTrack', pesos(1000)])
  }
})

test("an extra paid with next month's due counts in that month, and does not cover the due after it", () => {
  const borrower = withExtra({ loan: {} })
  borrower.on('2027-01-20').payRow(borrower.row('loan')).on('2027-01-30').payRow(borrower.row('loan'))
  assert.deepEqual([borrower.on('2027-02-10').row('loan').day, borrower.row('loan').amount], ['2027-03-20', pesos(2000)])
})

test('a windfall to another debt does not come off the extra', () => {
  const borrower = withExtra({ small: {}, card: CARD }).pay('card', pesos(5000), { extra: true })
  assert.equal(borrower.row('small').amount, pesos(2000))
})

test('clearing a payroll loan ahead of the plan frees its deductions sooner too', () => {
  const borrower = borrowerWith({ sss: { fromPay: true }, card: CARD }).savePlan()
  assert.equal(borrower.pay('sss', pesos(10_000), { extra: true }).roadmap.months[1].paid, pesos(2000))
})

test('a finished plan leaves no extra for a new debt', () => {
  const borrower = withExtra({ old: {} }).pay('old', pesos(10_000)).on('2027-03-01').add('new', {})
  assert.deepEqual([borrower.standing.isFollowed, borrower.roadmap.monthlySum, borrower.row('new').extra], [false, pesos(1000), 0])
})

test('a debt added later is paid beside the plan, and is named as left out', () => {
  const borrower = withExtra({ card: CARD }).add('new', { originalAmount: pesos(2000) })
  assert.deepEqual([borrower.row('card').amount, borrower.row('new').amount], [pesos(2000), pesos(1000)])
  assert.deepEqual(borrower.standing.comparison.leftOut.map(debt => debt.id), ['new'])
})

test('a plan is off track below nine tenths, and its chart has both sides', () => {
  const paying = amount => withExtra({ card: CARD }).on('2027-01-20').pay('card', pesos(amount)).on('2027-02-02')
  assert.deepEqual([figuresOf(paying(1800))[0], figuresOf(paying(1799.99))[0]], ['onTrack', 'offTrack'])
  const points = planLine(paying(1800).standing.comparison, '2027-02-02').map(({ planned, actual }) => [planned / 100, actual && actual / 100])
  assert.deepEqual(points.slice(0, 4), [[0, 0], [2000, 1800], [2000, 1800], [4000, null]])
})

test("paying for a tab's later purchases hides no missed payment", () => {
  const tab = { originalAmount: pesos(500), type: 'store_credit', minPayment: 0, schedule: { every: 'month', inFull: true } }
  const purchase = { debtId: 'tab', kind: 'purchase', amount: pesos(3000), day: '2027-01-06' }
  const borrower = withExtra({ card: CARD, tab }).commit([{ collection: 'adjustments', id: 'rice', data: purchase }])
  borrower.on('2027-01-20').pay('tab', pesos(3500)).on('2027-01-21')
  assert.deepEqual(figuresOf(borrower), ['offTrack', 2500, 500])
})

test('paying more is suggested only from what is known to be spare', () => {
  const borrower = borrowerWith({ card: CARD }, pesos(4000))
  assert.equal(tipOf(borrower, 'payALittleMore').amount, pesos(1500))
  assert.equal(tipOf(borrower, 'payALittleMore', false), undefined)
  const short = borrowerWith({ card: CARD }, pesos(900)).on('2027-01-25')
  assert.deepEqual(tipsOf(short).map(tip => tip.code), ['catchUp', 'askForSmallerPayments', 'askForALowerRate'])
})
