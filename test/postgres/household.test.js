// Races between a household's members, across two server processes on one PostgreSQL database.
import assert from 'node:assert/strict'
import { after, before, test } from 'node:test'
import { MOST_TRIES_AN_HOUR } from '../../src/backend/services/household/invitations.js'
import { asMember, listen, newMembers } from '../support/forum.js'
import {
  PAID_10_AND_25, TODAY, askToJoin, inviteTo, join, leave, membershipOf, remove, requestWith, startHousehold
} from '../support/household.js'
import { createTestDatabase, startPostgres } from '../support/postgres.js'
import { debtRecord, pullAll, push, record } from '../support/records.js'
import { callerAt, spawnServer } from '../support/server.js'

let cluster, servers
before(async () => {
  cluster = await startPostgres()
  const env = { DATABASE_URL: await createTestDatabase(cluster.url) }
  servers = await Promise.all([spawnServer({ env }), spawnServer({ env })])
})
after(async () => {
  await Promise.all(servers.map(server => server.stop()))
  await cluster.stop()
})

const ROUNDS = 8

const onServer = (turn, account) => asMember({ ...account, call: callerAt(servers[turn % 2].url, account.token) })
const atOnce = (count, request) => Promise.all(Array.from({ length: count }, (_, turn) => request(turn)))

function pushTrip (account, { id: madeBy }, id) {
  const trip = record('householdTrips', id, { planId: `week:${TODAY}`, day: TODAY, receiptTotal: 100, madeBy })
  return account.statusOf('POST', `/household/members/${madeBy}/sync`, { records: [trip] })
}

test('of nine simultaneous approvals, none makes a seventh member', async () => {
  const [starter, ...askers] = await newMembers(servers[0], 10)
  await startHousehold(starter)
  const requests = []
  for (const [index, asker] of askers.entries()) requests.push(await askToJoin(starter, asker, { name: `Anak ${index}` }))
  const statuses = await atOnce(9, turn =>
    onServer(turn, starter).statusOf('POST', `/household/requests/${requests[turn].id}/approval`, { today: TODAY }))
  assert.deepEqual(statuses.sort(), [...Array(5).fill(200), ...Array(4).fill(409)])
  assert.equal((await membershipOf(starter)).members.length, 6)
})

test('of 30 simultaneous guesses, ten are looked at', async () => {
  const [guesser] = await newMembers(servers[0], 1)
  const statuses = await atOnce(30, turn => onServer(turn, guesser).statusOf('POST', '/household/requests', requestWith('00000000')))
  assert.deepEqual(statuses.sort(), [...Array(MOST_TRIES_AN_HOUR).fill(404), ...Array(30 - MOST_TRIES_AN_HOUR).fill(429)])
})

test('starting one household and asking to join two others at once gives one of the three', async () => {
  for (let round = 0; round < ROUNDS; round++) {
    const [account, ...starters] = await newMembers(servers[0], 3)
    const codes = await Promise.all(starters.map(starter => startHousehold(starter).then(() => inviteTo(starter))))
    const statuses = await Promise.all([
      account.statusOf('POST', '/household', { name: 'Ako', counts: 'all', payCycles: PAID_10_AND_25 }),
      ...codes.map((code, turn) => onServer(turn, account).statusOf('POST', '/household/requests', requestWith(code)))
    ])
    assert.deepEqual(statuses.sort(), [200, 409, 409])
  }
})

test('a trip sent during its maker\'s removal is either refused or handed over, and never left behind', async () => {
  for (let round = 0; round < ROUNDS; round++) {
    const [starter, member] = await newMembers(servers[0], 2)
    await startHousehold(starter)
    const stay = await join(starter, member)
    const [statuses] = await Promise.all([
      atOnce(10, turn => pushTrip(onServer(turn, member), stay, `trip-${turn}`)),
      remove(onServer(round, starter), member),
      atOnce(4, turn => push(onServer(turn, member), debtRecord(`debt-${turn}`)))
    ])
    assert.ok(statuses.every(status => status === 200 || status === 403), String(statuses))
    const kept = (await pullAll(member)).records.filter(({ collection }) => collection === 'groceryTrips')
    assert.deepEqual(kept.map(({ id }) => id).sort(), statuses.flatMap((status, turn) => (status === 200 ? `trip-${turn}` : [])))
  }
})

test('everyone can leave at once, and whoever asks to join meanwhile is not left waiting for nobody', async () => {
  for (let round = 0; round < ROUNDS; round++) {
    const [starter, member, asker] = await newMembers(servers[0], 3)
    await startHousehold(starter)
    await join(starter, member)
    const request = requestWith(await inviteTo(starter), { name: 'Ate' })
    await Promise.all([leave(starter), leave(onServer(1, member)), asker.call('POST', '/household/requests', request)])
    assert.equal((await startHousehold(asker)).members.length, 1)
  }
})

test('a change on one server reaches a member who listens on the other', async () => {
  const [starter, member] = await newMembers(servers[0], 2)
  const stay = await startHousehold(starter)
  await join(starter, member)
  const socket = await listen(servers[1], member, undefined, { address: '/ws/household' })
  await pushTrip(starter, stay, 'trip')
  assert.deepEqual(await socket.hear('household.changed'), { event: 'household.changed' })
})
