import { fireEvent, screen } from '@testing-library/react-native'
import { Share } from 'react-native'
import { record } from '../support/records.js'
import { open, press, renderApp, settle, type } from './support/app.jsx'

const NANAY = { id: 'nanay', name: 'Nanay', isStarter: true }
const TATAY = { id: 'tatay', name: 'Tatay' }

/** A stand-in for the server and its socket. `change(facts, records)` is something that happens in the household. */
function standInHousehold () {
  const household = { membership: null, pushed: [], news: [], changes: 0 }
  const describe = () => ({ membership: household.membership, handedOverIds: [] })
  const page = records => ({ records, cursor: 'c', more: false, epoch: 'e', serverTime: new Date().toISOString() })
  const saved = ({ records }) => ({ results: records.map(({ id }) => ({ id, outcome: 'saved' })), epoch: 'e', latest: 'c' })

  global.WebSocket = class {
    constructor (url) {
      household.socket = Object.assign(this, { url })
    }

    close () {}
  }
  household.change = (facts, records = []) => {
    household.membership = { ...household.membership, ...facts }
    household.news.push(...records)
    household.changes += 1
    household.socket?.onmessage({ data: '{"event":"household.changed"}' })
    return describe()
  }
  household.answers = {
    'POST /auth/socket-token': { token: 'socket' },
    'GET /sync': () => ({ ...page([]), householdStamp: `${household.changes}` }),
    'POST /sync': saved,
    'GET /household': describe,
    'POST /household': sent => household.change({ ...sent, ...NANAY, status: 'active', members: [NANAY], formerMembers: [], requests: [] }),
    'POST /household/invitation': () => household.change({ invitation: { code: 'AB01CD23', expiresAt: new Date(Date.now() + 9e7) } }),
    'POST /household/requests/tatay/approval': () => household.change({ members: [NANAY, TATAY], requests: [] }),
    'GET /household/members/nanay/sync': () => page(household.news.splice(0)),
    'POST /household/members/nanay/sync' (sent) {
      household.pushed.push(...sent.records)
      return saved(sent)
    }
  }
  return household
}

test('a household is started, its link goes to the share sheet, and a new member\'s tick shows with their name', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({})
  const household = standInHousehold()
  await renderApp({ answers: household.answers })
  await open('GroceryPaste')
  type('Your list', 'bigas ₱500')
  await settle(500)
  await press(/^Add 1 item/)
  await open('HouseholdStart')
  await press('Continue')
  type('Your name in the household', 'Nanay')
  await press('Start sharing')
  await settle(500)
  await press('Invite someone')
  await press('Send the link')
  expect(share.mock.calls[0][0].message).toMatch(/AB01-CD23.*\/grocery\/household\/join\?invite=AB01CD23$/)
  expect(household.socket.url).toMatch(/\/ws\/household\?token=socket$/)

  household.change({ requests: [TATAY] })
  await settle()
  await press('Approve Tatay')
  await settle(1000)
  fireEvent.press(screen.getAllByRole('button', { name: 'Approve' }).at(-1))
  await settle(1000)
  await press('Open the shared list')

  const { id: itemId, data: { planId, name, category, quantity } } = household.pushed.find(sent => sent.collection === 'householdItems')
  household.change({}, [
    record('householdTrips', 'trip', { planId, day: planId.split(':')[1], madeBy: TATAY.id }),
    record('householdPurchases', `trip:${itemId}`, { planId, tripId: 'trip', itemId, name, category, quantity, madeBy: TATAY.id })
  ])
  await settle(500)
  expect(screen.getByRole('checkbox', { name: 'Bought bigas' })).toBeChecked()
  expect(screen.getAllByText(/Bought by Tatay/)[0]).toBeOnTheScreen()
  await press('Bought bigas', 'checkbox')
  expect(screen.getByText('Only the member who made this trip can change it.')).toBeOnTheScreen()
})
