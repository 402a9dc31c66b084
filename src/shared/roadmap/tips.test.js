import assert from 'node:assert/strict'
import { test } from 'node:test'
import { openDebt, pesos } from '../../../test/support/debtBook.js'
import { positionOf } from './position.js'
import { buildRoadmap } from './roadmap.js'
import { tipsFor } from './tips.js'

function tipsOf (books, { extraMonthly = 0, ...facts } = {}) {
  const debts = books.map(book => book.debt)
  const [roadmap, alternative] = ['snowball', 'avalanche'].map(strategy => buildRoadmap(debts.map(positionOf), { strategy, extraMonthly }))
  return tipsFor({ debts, roadmap, alternative, today: debts[0].today, ...facts }).map(({ title, text }) => `${title}: ${text}`)
}

test('an overdue due comes first, with its lender and amount', () => {
  const book = openDebt({ lenderName: 'Loan app' }).on('2027-01-25').charge('penalty', pesos(150))
  const tips = tipsOf([book])
  assert.match(tips[0], /^Catch up first: ₱1,000\.00 is overdue with Loan app/)
  assert.match(tips.join('\n'), /cost ₱150\.00 in the last 90 days/)
})

test('a payment that only meets the interest is pointed out', () => {
  assert.match(tipsOf([openDebt({ monthlyRatePct: '10' })])[0], /adds about ₱1,000\.00 a month/)
})

test('the other strategy is suggested only when it costs less', () => {
  const books = [openDebt({ id: 'card', monthlyRatePct: '3' }), openDebt({ id: 'tab', originalAmount: pesos(9000) })]
  assert.match(tipsOf(books, { extraMonthly: pesos(2000) })[0], /^Try highest rate first: .*less interest/)
  assert.doesNotMatch(tipsOf([books[0]]).join('\n'), /Try highest/)
})

test('more is suggested only out of what the budget has spare', () => {
  const withCapacity = (amount, extraMonthly) => tipsOf([openDebt()], { capacity: pesos(amount), extraMonthly })
  assert.match(withCapacity(3000)[0], /^Add ₱1,000\.00 a month: .*5 months sooner/)
  assert.deepEqual(withCapacity(1000), [])
  assert.match(withCapacity(1200, pesos(500))[0], /budget leaves ₱200\.00 a month/)
  assert.match(withCapacity(700).join('\n'), /^Ask for smaller payments: Your minimums are ₱300\.00 a month more[^\n]*$/)
})

test('nothing is called spare while a due is overdue, or the coming month is beyond the budget', () => {
  const once = openDebt({ id: 'once', minPayment: 0, schedule: { every: 'once', dueOn: '2027-01-21' } })
  assert.doesNotMatch(tipsOf([openDebt(), once], { capacity: pesos(3000) }).join('\n'), /spare/)
  assert.doesNotMatch(tipsOf([openDebt().on('2027-01-25')], { capacity: pesos(9000) }).join('\n'), /spare/)
})
