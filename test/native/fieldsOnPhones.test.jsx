import { fireEvent, render, screen } from '@testing-library/react-native'
import { Modal, TextInput } from 'react-native'
import { Sheet, SwitchField, TextField } from '../../src/frontend/component/Common/index.js'
import { ThemedFrame } from '../../src/frontend/component/Main/ThemedFrame.jsx'
import { settle } from './support/app.jsx'

const ignore = () => {}

async function show (part) {
  render(<ThemedFrame>{part}</ThemedFrame>)
  await settle()
}

test('a sheet\'s field takes the focus only once the sheet\'s window is there', async () => {
  await show(<Sheet title='Price' onClose={ignore}><TextField label='Amount' autoFocus value='' onChange={ignore} /></Sheet>)
  const { focus } = screen.UNSAFE_getByType(TextInput).instance
  expect(screen.getByLabelText('Amount').props.autoFocus).toBeFalsy()
  expect(focus).not.toHaveBeenCalled()

  fireEvent(screen.UNSAFE_getByType(Modal), 'show')
  expect(focus).toHaveBeenCalledTimes(1)
})

test('a switch is named by the one prop that the phone\'s own switch reads', async () => {
  await show(<SwitchField label='Remind me' onChange={ignore} />)
  expect(screen.getByLabelText('Remind me').props).toMatchObject({ accessibilityRole: 'switch', accessibilityLabel: 'Remind me' })
})
