// Each screen, with the real server's data, drawn from the phone's own parts in place of the browser's.
import { getStateFromPath, findFocusedRoute } from '@react-navigation/native'
import { render, screen } from '@testing-library/react-native'
import App from '../../App.jsx'
import { navigationRef } from '../../src/frontend/component/Common/navigate.js'
import { LINKING, STACK_SCREENS, TAB_SCREENS } from '../../src/frontend/component/Main/screenList.js'
import { keyOnThisServer } from '../../src/frontend/helpers/account.js'
import { reportCrash } from '../../src/frontend/platform/crashReports'
import { onFreshInstall } from '../../src/frontend/platform/installation'
import { writeSecret } from '../../src/frontend/platform/secrets'
import { open, settle } from './support/app.jsx'
import { connectToRealServer } from './support/realServer.js'

jest.mock('../../src/frontend/platform/crashReports')

const NAMES = [...TAB_SCREENS, ...STACK_SCREENS].map(({ name }) => name)
const NOT_THE_SCREEN = /^(This screen ran into a problem\.|Needs internet\.|Getting your records)$/
// A real answer arrives when it will.
const OUTSIDE_ACT = /not wrapped in act/

/** A phone refuses these, though a browser shows them without complaint. */
function wordsOutsideText (part) {
  if (typeof part === 'string') return [part]
  return /^(Text|RNSVG)/.test(part.type) ? [] : (part.children ?? []).flatMap(wordsOutsideText)
}

let server

beforeAll(async () => {
  server = await connectToRealServer()
  await onFreshInstall(() => {})
  await writeSecret(keyOnThisServer('signIn'), server.credentials)
})

afterAll(() => server.stop())

test.each(NAMES)('%s opens with data', async name => {
  const warnings = jest.spyOn(console, 'error').mockImplementation(() => {}).mockClear()
  reportCrash.mockClear()
  expect(Object.keys(server.addresses)).toContain(name)
  const { params } = findFocusedRoute(getStateFromPath(server.addresses[name], LINKING.config))

  render(<App />)
  await server.caughtUp()
  await open(name, params)
  await server.caughtUp()
  await settle(1000)

  expect(reportCrash.mock.calls).toEqual([])
  expect(navigationRef.getCurrentRoute().name).toBe(name)
  expect(screen.getAllByRole('heading').length).toBeGreaterThan(0)
  expect(screen.queryByText(NOT_THE_SCREEN)).toBeNull()
  expect(screen.queryByLabelText('Loading')).toBeNull()
  expect(wordsOutsideText(screen.toJSON())).toEqual([])
  expect(warnings.mock.calls.filter(([text]) => !OUTSIDE_ACT.test(text))).toEqual([])
})
