import { fireEvent, screen } from '@testing-library/react-native'
import { debtRecord } from '../support/records.js'
import { open, press, renderApp, settle, type } from './support/app.jsx'

const TAB = debtRecord('tab', { monthlyRatePct: '0' })
const MARKET_LIST = '- 2 kg bigas 52\n- 1 kg manok @200\n\n- kamatis ₱20\n- Saba sardines 155g @21.50'

test('a pasted list is shopped at a store, weighed and put on the tab, and the rest stays on it', async () => {
  await renderApp({ records: [TAB] })
  await open('Grocery')
  await press('Add items')
  // A phone's one-line field turns a paste's line breaks into text, which must reach the paste screen whole.
  type('Item to add', MARKET_LIST)
  await settle()
  await press('Add 4 items · ₱345.50')
  await settle()
  expect(screen.getByLabelText('Food, ₱324.00')).toBeOnTheScreen()

  await press('Shop')
  await press('Palengke')
  await press('bigas, 2 kg', 'checkbox')
  await press(/^Price of manok/)
  type('Quantity bought (kg)', '1.4')
  await press('Save')
  expect(screen.getByRole('checkbox', { name: 'manok, 1.4 kg' })).toBeChecked()

  await press('Finish trip')
  await press('Aling Nena', 'radio')
  await press('Finish')
  expect(screen.getByText('Trip finished: ₱384.00.')).toBeOnTheScreen()
  expect(screen.getByText('₱41.50')).toBeOnTheScreen()
  expect(screen.getByRole('checkbox', { name: 'Bought kamatis' })).not.toBeChecked()

  await open('Debts')
  expect(screen.getByTestId('figure')).toHaveTextContent('₱10,384.00')
  await open('GroceryPrices')
  await settle()
  expect(screen.getByText('Latest: ₱200.00 a kilo at Palengke')).toBeOnTheScreen()
})

test('an unplanned purchase is saved with its items, then corrected', async () => {
  await renderApp()
  await open('Grocery')
  await press('Just bought')
  await press('Save')
  expect(screen.getByText('Enter what it cost.')).toBeOnTheScreen()
  await press('More')
  type('What you bought (optional)', 'yelo\nkamatis ₱20')
  await press('Save')
  expect(screen.getByText(/^yelo has no price/)).toBeOnTheScreen()
  type('What you bought (optional)', 'yelo ₱5\nkamatis ₱20')
  await press('Save')
  expect(screen.getByText('Saved ₱25.00 of groceries.')).toBeOnTheScreen()

  await press('Past trips')
  await press(/2 items/)
  type('Receipt total (optional)', '30')
  await press('Save')
  expect(screen.getByText('Trip saved: ₱30.00.')).toBeOnTheScreen()
})

test('while adding items, unticking what an earlier trip bought asks first', async () => {
  await renderApp()
  await open('Grocery')
  await press('Just bought')
  await press('More')
  type('What you bought (optional)', 'kamatis ₱20')
  await press('Save')

  await press('Add items')
  type('Item to add', 'kamatis ₱30')
  await press('Add to list')
  fireEvent.press(screen.getByRole('checkbox', { name: 'Bought kamatis', checked: true }))
  await settle()
  expect(screen.getByText('I did not buy it')).toBeOnTheScreen()
})
