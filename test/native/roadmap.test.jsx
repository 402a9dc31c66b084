import { render, screen } from '@testing-library/react-native'
import { Path } from 'react-native-svg'
import { scaleOf } from '../../src/frontend/component/Charts/axis.js'
import { Bars, Lines, Ring } from '../../src/frontend/component/Charts/drawing/index.js'
import { debtData } from '../support/debtData.js'
import { open, press, renderApp, settle, type } from './support/app.jsx'

const card = {
  collection: 'debts',
  data: debtData({ lenderName: 'Card', type: 'bank_card', monthlyRatePct: '3' })
}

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
