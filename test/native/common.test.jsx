import { act, fireEvent, render, renderHook, screen } from '@testing-library/react-native'
import { ConfirmDialog, TextField, useForm } from '../../src/frontend/component/Common/index.js'
import { open, press, renderApp, type } from './support/app.jsx'

test('an error goes when another field fills in or hides its field, and the others stay', async () => {
  const fields = [
    { name: 'type', kind: 'text', follow: () => ({ rate: '3' }) },
    { name: 'rate', kind: 'text' },
    { name: 'minimum', kind: 'text', when: ({ type }) => type !== 'card' },
    { name: 'balance', kind: 'text' }
  ]
  const problems = { rate: 'No rate.', minimum: 'No minimum.', balance: 'No balance.' }
  const { result } = renderHook(() => useForm({ fields, check: () => problems }))
  await act(() => result.current.submit())
  expect(result.current.errors).toEqual(problems)

  act(() => result.current.setEntry('type', 'card'))
  expect(result.current.errors).toEqual({ balance: 'No balance.' })
})

test('what is typed during a slow save still counts as unsaved', async () => {
  const fields = [{ name: 'note', kind: 'text' }]
  let finishSaving
  const { result } = renderHook(() => useForm({ fields, onSave: () => new Promise(resolve => { finishSaving = resolve }) }))
  act(() => result.current.setEntry('note', 'First'))
  act(() => { result.current.submit() })
  act(() => result.current.setEntry('note', 'First, and more'))
  await act(async () => finishSaving())
  expect(result.current).toMatchObject({ saving: false, edited: true })
})

test('a sheet stays with its screen when a link or a reminder opens another', async () => {
  await renderApp()
  await open('Grocery')
  await press('List options')
  await open('Budget')
  expect(screen.queryByText('Prices you paid', { includeHiddenElements: true })).toBeNull()

  await open('Grocery')
  expect(screen.getByText('Prices you paid')).toBeOnTheScreen()
})

test('a covered form still asks before its text is lost', async () => {
  await renderApp()
  await open('DebtForm')
  type('Lender name', 'Bangko')
  await open('Help')
  await open('Home')
  expect(screen.getByText('Leave without saving?', { includeHiddenElements: true })).toBeOnTheScreen()
})

test('a dialog offers no way to cancel a request that has already gone', async () => {
  const onClose = jest.fn()
  render(<ConfirmDialog busy title='Delete your account?' confirmLabel='Delete' onClose={onClose} />)
  await press('Cancel')
  fireEvent(screen.getByText('Delete your account?'), 'requestClose')
  expect(onClose).not.toHaveBeenCalled()
})

test('a field that cannot be typed in cannot be cleared', async () => {
  const onChange = jest.fn()
  render(<TextField readOnly label='Title' value='Being sent' onChange={onChange} />)
  await press('Clear Title')
  expect(onChange).not.toHaveBeenCalled()
})
