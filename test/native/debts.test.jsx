import { fireEvent, screen } from '@testing-library/react-native'
import { dayOf, formatShortDay } from '../../src/shared/calendar.js'
import { debtData } from '../support/debtData.js'
import { open, press, renderApp, settle, type } from './support/app.jsx'

const syncedAt = serverTime =>
  ({ answers: { 'GET /sync': { records: [], cursor: 'epoch:0', epoch: 'epoch', more: false, serverTime } } })

async function addDebt (phone) {
  await renderApp(phone)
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

test('a loan is added by its payments, paid ahead, and one of its dues is changed', async () => {
  await renderApp()
  await open('Debts')
  await press('Add debt')
  await press('Bank or government loan', 'radio')
  type('Lender name', 'Home Credit')
  type('Number of payments', '12')
  type('Each payment', '1,650')
  type('Payments already made', '7')
  await press('Save')
  expect(screen.getByText('58% · 7 of 12 paid')).toBeOnTheScreen()

  await press('Pay Home Credit')
  type('Amount', '3300')
  await settle()
  expect(screen.getByText(/^Covers 2 dues/)).toBeOnTheScreen()
  await press('Save')
  expect(screen.getByText('75% · 9 of 12 paid')).toBeOnTheScreen()

  await press(/^Home Credit/)
  await press('History and details')
  await settle()
  fireEvent.press(screen.getAllByRole('button', { name: '₱1,650.00' })[0])
  await settle()
  type('Amount due', '1000')
  await press('Save')
  expect(screen.getByRole('button', { name: '₱1,000.00' })).toHaveTextContent(/^Due /)
})

test('a due that was set to nothing can be brought back', async () => {
  await addDebt()
  await press(/^Bangko/)
  await press('History and details')
  await settle()
  fireEvent.press(screen.getAllByRole('button', { name: '₱1,000.00' })[1])
  await settle()
  type('Amount due', '0')
  await press('Save')

  await press('All dues')
  await press(/^You skipped the due of/)
  await press('Go back to the usual due')
  expect(screen.getByText('The usual due is back.')).toBeOnTheScreen()
  expect(screen.queryByText(/^You skipped the due of/)).toBeNull()
})

test('cells pasted from a spreadsheet become debts', async () => {
  await renderApp(syncedAt(new Date().toISOString()))
  await open('Debts')
  await press('Bring in a spreadsheet')
  type('Paste the cells here', 'Lender\tBalance\tInterest\nBangko\t10,000\t24\nTita\t500\t0')
  await press('Read these cells')
  await press('Yearly', 'radio')
  expect(screen.getByText('2% interest a month')).toBeOnTheScreen()
  await press('Add 2 debts')
  expect(screen.getByText('₱10,500.00')).toBeOnTheScreen()
})

test('a reminder that is tapped while a payment is being typed keeps what was typed', async () => {
  const debt = id => ({ collection: 'debts', id, data: debtData({ lenderName: id }) })
  await renderApp({ records: [debt('Tita'), debt('Kuya')] })
  await open('PaymentForm', { debtId: 'Tita' })
  type('Amount', '123')
  await open('PaymentForm', { debtId: 'Kuya', dueOn: '2027-01-20' })
  expect(screen.getByText('You owe Kuya')).toBeOnTheScreen()
  await press('Back')
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('123')
})

test("a debt added on a phone whose date is a year out starts on the server's date", async () => {
  const serverTime = new Date(Date.now() + 400 * 86_400_000).toISOString()
  await addDebt(syncedAt(serverTime))
  await press(/^Bangko/)
  await press('History and details')
  expect(screen.queryByText(/overdue/i)).toBeNull()
  await press('Opening balance')
  expect(screen.getByText(`What you owed on ${formatShortDay(dayOf(serverTime))},`, { exact: false })).toBeOnTheScreen()
})
