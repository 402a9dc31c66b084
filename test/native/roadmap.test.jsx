import { render, screen } from '@testing-library/react-native'
import { Path } from 'react-native-svg'
import { scaleOf } from '../../src/frontend/component/Charts/axis.js'
import { Bars, Lines, Ring } from '../../src/frontend/component/Charts/drawing/index.js'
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
