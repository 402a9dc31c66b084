import Clipboard from '@react-native-clipboard/clipboard'
import { screen } from '@testing-library/react-native'
import { printToFileAsync } from 'expo-print'
import { shareAsync } from 'expo-sharing'
import { questionsFor } from '../../src/frontend/component/Documents/questions.js'
import { BLANKS } from '../../src/shared/letters/blanks.js'
import { debtData } from '../support/debtData.js'
import { open, press, renderApp, settle } from './support/app.jsx'

jest.mock('expo-video', () => {
  const player = new (require('node:events'))()
  const stand = {
    addListener: (event, listener) => player.on(event, listener) && { remove: () => player.off(event, listener) },
    replaceAsync: async () => player.emit('statusChange', { status: 'readyToPlay' }),
    play: () => setTimeout(() => player.emit('playToEnd'), 5000)
  }
  return { VideoView: 'VideoView', useVideoPlayer: () => stand }
})

const debt = {
  collection: 'debts',
  data: debtData({ lenderName: '<b>A&B</b>', originalAmount: 500000, minPayment: 50000, dueDay: 5 })
}

async function startProposal (answers) {
  await renderApp({ records: [debt], answers })
  await open('DocumentForm')
  await press('Start the letter')
  await press('Write the letter')
}

test('check 11: after the video the letter is printed, kept on the phone and offered for sharing', async () => {
  const spend = jest.fn(() => ({}))
  await startProposal({ 'GET /unlocks': { items: [] }, 'POST /unlocks': { id: 'one', feature: 'pdf' }, 'POST /unlocks/one/use': spend })
  await press('Save PDF')
  expect(screen.getByText(/It is not legal advice/)).toBeOnTheScreen()
  await press('I understand')
  await press('Watch')
  expect(printToFileAsync).not.toHaveBeenCalled()

  await settle(5000)
  expect(printToFileAsync.mock.calls[0][0].html).toMatch(/&#60;b&#62;A&#38;B&#60;\/b&#62;[\s\S]*₱5,000\.00/)
  expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/^documents\/letters\/borrower\/letter-.*\.pdf$/), expect.objectContaining({ mimeType: 'application/pdf' }))

  await open('Documents')
  expect(screen.getByText('PDFs saved on this phone')).toBeOnTheScreen()
  await press(/^Share letter-/)
  expect(shareAsync).toHaveBeenCalledTimes(2)
  expect(spend).toHaveBeenCalledTimes(1)
})

test('every blank that a letter can have has its question', () => {
  expect(questionsFor(Object.keys(BLANKS)).filter(({ label }) => !label)).toEqual([])
})

test('copying a letter needs no unlock and no connection', async () => {
  await startProposal({})
  await press('Copy')
  await press('I understand')
  expect(Clipboard.setString).toHaveBeenCalledWith(expect.stringContaining('my account with <b>A&B</b>'))
})
