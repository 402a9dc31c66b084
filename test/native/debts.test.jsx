import { screen } from '@testing-library/react-native'
import { open, press, renderApp, type } from './support/app.jsx'

async function addDebt () {
  await renderApp()
  await open('Debts')
  await press('Add debt')
  type('Lender name', 'Bangko')
  type('Current balance', '10,000')
  type('Monthly interest rate (%)', '3')
  type('Minimum payment', '1000')
  await press('Save')
}

test('checks 3 and 4: an overpayment is refused, and the whole balance clears the debt', async () => {
  await addDebt()
  await press('Pay Bangko')
  type('Amount', '12000')
  await press('Save')
  expect(screen.getByText(/exceeds balance/)).toBeOnTheScreen()

  await press('Pay the whole balance')
  await press('Save')
  expect(screen.getByText('Bayad na!')).toBeOnTheScreen()
  expect(screen.getByRole('progressbar', { name: 'Bangko paid off', value: { now: 100 } })).toBeOnTheScreen()
})

test('a penalty and a log entry are added from the detail', async () => {
  await addDebt()
  await press(/^Bangko/)
  await press('History and details')
  await press('Penalty')
  type('Amount', '250')
  await press('Save')
  expect(screen.getByText('Balance ₱10,250.00')).toBeOnTheScreen()

  await press(/^Private log/)
  await press('Add to the log')
  type('What was said', 'Will call back on Friday')
  await press('Save')
  expect(screen.getByText('Will call back on Friday')).toBeOnTheScreen()
})
