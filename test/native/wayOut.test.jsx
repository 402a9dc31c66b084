import { screen } from '@testing-library/react-native'
import { contents } from 'expo-file-system'
import { debtData } from '../support/debtData.js'
import { press, renderApp } from './support/app.jsx'

jest.mock('../../src/frontend/component/Home/Home.jsx', () => () => { throw new Error('Home cannot be drawn.') })

test('when Home and its menu cannot be drawn, the records can still be exported and their owner can sign out', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {})
  await renderApp({ records: [{ collection: 'debts', data: debtData({ lenderName: 'Aling Nena' }) }] })
  expect(screen.getByText('This screen ran into a problem.')).toBeOnTheScreen()

  await press('Export my data')
  expect(JSON.parse([...contents.values()][0]).records.debts).toMatchObject([{ lenderName: 'Aling Nena' }])

  await press('Sign out')
  expect(screen.getByText('2 changes waiting')).toBeOnTheScreen()
})
