import { render, screen } from '@testing-library/react-native'
import { Path } from 'react-native-svg'
import { scaleOf } from '../../src/frontend/component/Charts/axis.js'
import { Bars, Lines, Ring } from '../../src/frontend/component/Charts/drawing/index.js'
import { describeMonth } from '../../src/frontend/component/Payoff/MonthTable.jsx'
import { CURRENT_RULES } from '../../src/shared/debts/records.js'
import { budgetLine } from '../support/budgetSources.js'
import { debtData } from '../support/debtData.js'
import { open, press, renderApp, settle, type } from './support/app.jsx'

const card = {
  collection: 'debts',
  data: debtData({ lenderName: 'Card', type: 'bank_card', monthlyRatePct: '3' })
}

const line = (...terms) => ({ collection: 'budgetLines', data: budgetLine(...terms) })

// ₱2,000 for lenders on each 5th and 20th.
const PAID_TWICE = { payFrequency: 'semimonthly', payCycles: [{ every: 'halfMonth', days: [5, 20] }] }
const eachPayday = (category, amount) => line(category, amount, '2027-01-05', 'cutoff', { monthDays: [5, 20] })
const renderEarner = (...records) =>
  renderApp({ profile: PAID_TWICE, records: [eachPayday('income', 900_000), eachPayday('household', 700_000), ...records] })

beforeEach(() => jest.setSystemTime(new Date(2027, 0, 6, 9)))

test('the roadmap answers an extra amount and saves its plan', async () => {
  await renderApp({ records: [card] })
  await open('Roadmap')
  expect(screen.getByText(/in 12 months\. ₱2,065\.58 of interest/)).toBeOnTheScreen()

  type('Extra each month', '500')
  await settle(300)
  expect(screen.getByText(/in 8 months/)).toBeOnTheScreen()

  await press('Save this plan')
  expect(screen.getByLabelText(/^Total planned and total paid.*Planned ₱1,500\.00/)).toBeOnTheScreen()
})

test('13th-month pay in the budget does not raise the limit of every month', async () => {
  await renderEarner(card, line('income', 1_800_000, '2027-01-08'))
  await open('Roadmap')
  expect(screen.getByText(/for lenders: ₱4,000\.00\. That leaves out ₱18,000\.00 of one-time income/)).toBeOnTheScreen()
  await open('Habits')
  expect(screen.getByText(/after savings and expenses is ₱22,000\.00/)).toBeOnTheScreen()
})

describe('₱2,000 into January’s ₱4,000, with ₱3,000 still overdue', () => {
  const missed = { trackedSince: '2027-01-01', originalAmount: 500_000, minPayment: 0, schedule: { every: 'once', dueOn: '2027-01-03' } }
  const renderBehind = () => renderEarner(
    { collection: 'debts', id: 'app', data: debtData({ lenderName: 'App', rules: CURRENT_RULES, ...missed }) },
    { collection: 'payments', data: { debtId: 'app', rules: CURRENT_RULES, amount: 200_000, paidOn: '2027-01-05' } }
  )

  test('the roadmap names the whole month’s need, and does not pass off the next pay as cash', async () => {
    await renderBehind()
    await open('Roadmap')
    expect(screen.getByText('Paying every due on time would need ₱5,000.00 in Jan 2027.')).toBeOnTheScreen()
    expect(screen.getByText(/asks for ₱2,000\.00 by Jan 19, but you have ₱0\.00/)).toBeOnTheScreen()

    type('The most I can pay a month', '2000')
    await settle(300)
    expect(screen.getByText('₱3,000.00 stays overdue until then')).toBeOnTheScreen()
    expect(screen.queryByText(/but you have/)).toBeNull()
  })

  test('nothing is said to wait once a lump sum pays it', async () => {
    await renderBehind()
    await open('Roadmap')
    expect(screen.getByText(/Unpaid dues come to ₱3,000\.00, so the rest waits\.$/)).toBeOnTheScreen()
    const month = { isShort: true, needed: 300_000, paid: 300_000, extra: 0, arrears: 300_000, lumpSum: 100_000 }
    expect(describeMonth(month, 0)).toBe('It includes your lump sum.')
  })

  test('an offer has to fit in what is left of the month', async () => {
    await renderBehind()
    await open('OfferCheck')
    type('Who offers it', 'Coop')
    type('Money you get, after fees', '1000')
    type('Each payment', '1200')
    type('How many payments', '1')
    await press('Compare')
    await settle()
    expect(screen.getByText('With it, 1 month asks for more than you can pay')).toBeOnTheScreen()
    expect(screen.getAllByText('₱1,000.00 too much')).toHaveLength(2)
  })
})

// Jest cannot follow the import() that brings the chart library in, so its parts are drawn directly.
test('the chart library draws lines with a gap and a dashed end, bars below zero, and a ring', async () => {
  const series = [{ name: 'Room', color: '#1e88e5', values: [5000, -2000, null, 3000, 1000], dashedFrom: 3 }]
  const plot = { series, scale: scaleOf(series), width: 250 }

  render(<Lines {...plot} />)
  await settle()
  expect(screen.UNSAFE_getAllByType(Path).map(({ props }) => Boolean(props.strokeDasharray))).toEqual([false, true])

  render(<Bars {...plot} />)
  expect(JSON.stringify(screen.toJSON())).toContain('"backgroundColor":"#1e88e5"')

  render(<Ring slices={[{ value: 3, color: 'navy' }, { value: 1, color: 'orange' }]} size={180} thickness={26} ground='white' />)
  expect(screen.UNSAFE_getAllByType(Path).map(({ props }) => props.fill)).toEqual(['navy', 'orange'])
})
