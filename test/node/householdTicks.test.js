// What stands between a tick and the other member's phone.
import assert from 'node:assert/strict'
import { after, test } from 'node:test'
import { deleteItem, unbuyItem } from '../../src/shared/grocery/tripChanges.js'
import { join, openMemberPhones, startHousehold } from '../support/household.js'
import { syncAll } from '../support/phone.js'
import { startTestServer } from '../support/server.js'

const server = await startTestServer()
after(server.stop)

async function coupleWithList () {
  const [ana, ben] = await openMemberPhones(server, 2)
  await startHousehold(ana.account)
  await join(ana.account, ben.account)
  await ana.sync()
  ana.on().types('bigas 500\nitlog 200')
  await syncAll([ana, ben])
  return [ana, ben]
}

/** Syncs, and resolves to the methods of the calls made for the household. */
async function householdCallsOf (t, phone) {
  const { mock } = t.mock.method(globalThis, 'fetch')
  await phone.sync()
  mock.restore()
  const requests = mock.calls.map(call => call.arguments)
  return requests.filter(([url]) => url.includes('/household')).map(([, { method }]) => method)
}

test('a tick is sent in the first call, and a pull follows only if another member wrote meanwhile', async t => {
  const [ana, ben] = await coupleWithList()
  ana.on().ticks('bigas')
  ben.on().ticks('itlog')
  assert.deepEqual(await householdCallsOf(t, ana), ['POST'])
  assert.deepEqual(await householdCallsOf(t, ben), ['POST', 'GET'])
  assert.ok(ben.on().item('bigas').bought)
})

test('a tick taken back is sent at once, while a deletion that can be undone still waits', async () => {
  const [ana, ben] = await coupleWithList()
  ana.on().ticks('bigas')
  await syncAll([ana, ben])
  ana.on().does(deleteItem, ana.on().item('itlog'))
  ana.on().does(unbuyItem, ana.on().item('bigas')).forgoUndo()
  await ana.sync({ whileUndoable: true })
  await ben.sync()
  assert.deepEqual(ben.on().list().waiting.map(({ name }) => name).sort(), ['bigas', 'itlog'])
})
