import { screen } from '@testing-library/react-native'
import { dateAt } from '../../src/shared/calendar.js'
import { budgetLine } from '../support/budgetSources.js'
import { debtRecord } from '../support/records.js'
import { open, press, renderApp, type } from './support/app.jsx'

test('an expense that leaves too little shows in the budget, the cash flow and the habit estimate', async () => {
  jest.setSystemTime(dateAt('2027-01-06', '10:00'))
  const pay = { collection: 'budgetLines', data: budgetLine('income', 2_000_000, '2027-01-01', 'month') }
  await renderApp({ records: [pay, debtRecord('card', { minPayment: 700_000 })] })
  await open('Budget')
  await press('Add a line')
  type('Amount', '15,000')
  await press('Save')
  expect(screen.getByTestId('figure')).toHaveTextContent('₱2,000.00')
  expect(screen.getByText('Your minimums exceed capacity.')).toBeOnTheScreen()

  await press('Cash flow')
  expect(screen.getByRole('progressbar', { name: /^Shortfall/ })).toHaveAccessibilityValue({ now: 10 })

  await open('Habits')
  expect(screen.getByText(/is ₱5,000\.00, against minimums of ₱7,000\.00/)).toBeOnTheScreen()
})

test('the payday plan splits typed cash and records a share', async () => {
  jest.setSystemTime(dateAt('2027-01-06', '10:00'))
  const debts = [['App', 300_000], ['Card', 100_000]].map(([lenderName, minPayment]) => debtRecord(lenderName, { lenderName, minPayment }))
  await renderApp({ records: debts })
  await press('Payday plan')
  await press('My cash')
  type('Cash for lenders', '2,000')
  await press('Save')
  await press('Pay ₱1,500.00 to App')
  await press('Save')
  expect(screen.getByText('Paid ₱1,500.00, still needs ₱1,500.00')).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Pay ₱500.00 to Card' })).toBeOnTheScreen()
})

test('today’s takings are recorded from Home', async () => {
  jest.setSystemTime(dateAt('2027-01-06', '10:00'))
  await renderApp({ records: [{ collection: 'budgetLines', data: budgetLine('income', 60_000, '2027-01-01', 'day') }] })
  await press(/^Today’s takings/)
  type('Amount', '0')
  await press('Save')
  expect(screen.getByText('₱18,000.00')).toBeOnTheScreen()
})
