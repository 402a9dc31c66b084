import { screen } from '@testing-library/react-native'
import { open, press, renderApp, type } from './support/app.jsx'

test('a typed list is shopped, priced and finished', async () => {
  await renderApp()
  await open('Grocery')
  await press('Add items')
  for (const line of ['2 kg bigas 52', 'kamatis ₱20']) {
    type('Item to add', line)
    await press('Add to list')
  }
  await press('Done')
  expect(screen.getByLabelText('Food, ₱124.00')).toBeOnTheScreen()

  await press('Shop')
  await press(/^Price of bigas/)
  type('Price paid', '110')
  await press('Save')
  expect(screen.getByRole('checkbox', { name: 'bigas, 2 kg' })).toBeChecked()

  await press('Finish trip')
  await press('Finish')
  expect(screen.getByText('Trip finished: ₱110.00.')).toBeOnTheScreen()
  await press('Later month')
  expect(screen.getByText('₱20.00 worth · carried over')).toBeOnTheScreen()
})
