import { screen } from '@testing-library/react-native'
import { Linking } from 'react-native'
import { BLANK_ENTRY } from '../../src/shared/lenders/entry.js'
import { open, press, renderApp, settle, type } from './support/app.jsx'

const lender = { ...BLANK_ENTRY, id: 'one', name: 'Halimbawa Lending', redFlags: ['Isang babala'], links: ['https://example.com/order'], exact: true }

test('check 8: the loan checker needs internet', async () => {
  await renderApp()
  await open('LoanChecker')
  await settle(5000)
  expect(screen.getByText('Needs internet.')).toBeOnTheScreen()
})

test('a found lender shows its red flags, opens its source and leads to its threads', async () => {
  const list = items => ({ items, nextCursor: null })
  await renderApp({ answers: { 'GET /lenders': list([lender]), 'GET /lenders/one': lender, 'GET /threads': list([]) } })
  await open('LoanChecker')
  type('Lender or loan app', 'halimbawa lending')
  await settle(500)
  await settle()
  expect(screen.getByText('Isang babala')).toBeOnTheScreen()

  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue()
  await press('example.com')
  expect(openURL).toHaveBeenCalledWith('https://example.com/order')
  await press('Read or ask about this lender')
  expect(screen.getByText(/Nobody has written about this lender yet/)).toBeOnTheScreen()
})
