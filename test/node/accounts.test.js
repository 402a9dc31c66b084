import assert from 'node:assert/strict'
import { after, test } from 'node:test'
import jwt from 'jsonwebtoken'
import { forgetLapsedSignIns } from '../../src/backend/services/signIns.js'
import { listen, waitUntil } from '../support/forum.js'
import { callerAt, startTestServer } from '../support/server.js'

const tokenSecret = 'a secret that only this test knows'
const server = await startTestServer({ tokenSecret })
after(server.stop)

const statusWith = async token => (await callerAt(server.url, token)('GET', '/account')).status
const lifeOf = token => jwt.decode(token).exp - jwt.decode(token).iat

test('each local name is one account, and only "moderator" moderates', async () => {
  const [ana, again, moderator] = await Promise.all(['ana', 'ana', 'moderator'].map(server.signIn))
  assert.deepEqual(ana.user, { id: again.user.id, googleSubject: 'local:ana', displayName: 'ana', isModerator: false, deletionRequestedAt: null })
  assert.equal(moderator.user.isModerator, true)

  const members = Array(10).fill([ana, moderator]).flat()
  const answers = await Promise.all(members.map(member => member.call('GET', '/account')))
  assert.deepEqual(answers.map(answer => answer.body), members.map(member => member.user), 'simultaneous requests are not mixed up')
})

test('the sign-in method is told without the code', async () => {
  assert.deepEqual((await server.call('GET', '/auth/config')).body, { mode: 'local' })
})

test('a token must be ours, unexpired and meant for the API', async () => {
  const ana = await server.signIn('ana')
  const claims = jwt.decode(ana.token)
  const { token: socketToken } = (await ana.call('POST', '/auth/socket-token')).body
  const refused = [
    undefined,
    'nonsense',
    socketToken,
    jwt.sign(claims, 'another secret'),
    jwt.sign(claims, '', { algorithm: 'none' }),
    jwt.sign({ ...claims, exp: claims.iat - 1 }, tokenSecret)
  ]
  for (const token of refused) assert.equal(await statusWith(token), 401)
  assert.equal(lifeOf(socketToken), 60)

  const { accessToken } = (await ana.call('POST', '/auth/renewal')).body
  assert.equal(await statusWith(accessToken), 200)
  assert.equal(lifeOf(accessToken), 30 * 86_400)
})

test('signing out ends that phone\'s token, its renewals and its sockets, and no other phone\'s', async () => {
  const [phone, tablet] = [await server.signIn('dina'), await server.signIn('dina')]
  const { accessToken: renewed } = (await phone.call('POST', '/auth/renewal')).body
  const socketToken = (await phone.call('POST', '/auth/socket-token')).body
  const [ownSocket, otherSocket] = [await listen(server, socketToken), await listen(server, tablet)]

  assert.equal((await phone.call('POST', '/auth/sign-out')).status, 200)
  assert.deepEqual(await Promise.all([phone.token, renewed, tablet.token].map(statusWith)), [401, 401, 200])
  assert.equal((await phone.call('POST', '/auth/renewal')).status, 401)
  assert.equal(await ownSocket.closed, 4401)
  await assert.rejects(listen(server, socketToken), /401/)
  await otherSocket.settle()

  await forgetLapsedSignIns(server.db)
  assert.equal(await statusWith(phone.token), 401)
  assert.equal(await statusWith((await server.signIn('dina')).token), 200)
})

test('a token of the first release works, and signs out together with its renewals', async () => {
  const { sid, ...claims } = jwt.decode((await server.signIn('elsa')).token)
  const [older, other] = [1000, 2000].map(age => jwt.sign({ ...claims, iat: claims.iat - age }, tokenSecret))
  const { accessToken: renewed } = (await callerAt(server.url, older)('POST', '/auth/renewal')).body
  await callerAt(server.url, renewed)('POST', '/auth/sign-out')
  assert.deepEqual(await Promise.all([older, renewed, other].map(statusWith)), [401, 401, 200])
})

test('signing out everywhere ends every sign-in of that account alone', async () => {
  const [phone, tablet, neighbour] = [await server.signIn('fe'), await server.signIn('fe'), await server.signIn('gil')]
  await phone.call('POST', '/auth/sign-out-everywhere')
  assert.deepEqual(await Promise.all([phone, tablet, neighbour].map(({ token }) => statusWith(token))), [401, 401, 200])
  assert.equal((await tablet.call('GET', '/account')).body.code, 'server.signInEnded')
  assert.equal((await server.signIn('fe')).user.deletionRequestedAt, null)
})

test('an account holds 20 sockets, and may open another when one closes', async () => {
  const [member, neighbour] = [await server.signIn('hana'), await server.signIn('ines')]
  const tries = await Promise.allSettled(Array.from({ length: 30 }, () => listen(server, member)))
  const refusals = tries.filter(({ reason }) => reason)
  assert.equal(refusals.length, 10)
  for (const { reason } of refusals) assert.match(reason.message, /429/)
  await listen(server, neighbour)

  tries.find(({ value }) => value).value.socket.close()
  await waitUntil(() => listen(server, member).catch(() => false), 'a free place')
})

test('a deletion request ends every sign-in, and can be cancelled after a new one', async () => {
  const [phone, tablet] = [await server.signIn('ben'), await server.signIn('ben')]
  await phone.call('POST', '/account/deletion')
  assert.deepEqual([await statusWith(phone.token), await statusWith(tablet.token)], [401, 401])
  assert.equal((await phone.call('GET', '/account')).body.code, 'server.awaitsErasure')

  const returned = await server.signIn('ben')
  assert.ok(returned.user.deletionRequestedAt)
  assert.deepEqual((await returned.call('DELETE', '/account/deletion')).body, phone.user)
  assert.equal((await phone.call('GET', '/account')).body.code, 'server.signInEnded')
})

test('an unlock is granted once, and spent only by its owner', async () => {
  const [ana, cora] = [await server.signIn('ana'), await server.signIn('cora')]
  const grant = async feature => (await ana.call('POST', '/unlocks', { feature })).body
  const unlock = await grant('pdf')
  assert.deepEqual(await grant('pdf'), unlock)
  assert.match((await grant('everything')).message, /feature/)
  assert.equal((await cora.call('POST', `/unlocks/${unlock.id}/use`)).status, 404)
  assert.deepEqual((await ana.call('GET', '/unlocks')).body, { items: [unlock], nextCursor: null })

  assert.ok((await ana.call('POST', `/unlocks/${unlock.id}/use`)).body.usedAt)
  assert.deepEqual((await ana.call('GET', '/unlocks')).body.items, [])
  assert.notEqual((await grant('pdf')).id, unlock.id)
})

test('only failed sign-ins are rate limited', async () => {
  await Promise.all(Array.from({ length: 30 }, (_, index) => server.signIn(`member-${index}`)))
  const statuses = []
  for (const idToken of ['local:ana', `local:Ana:${server.code}`, ...Array(19).fill('local:ana:wrong')]) {
    statuses.push((await server.call('POST', '/auth/google', { idToken })).status)
  }
  assert.deepEqual(statuses, [...Array(20).fill(401), 429])
  assert.equal(await statusWith((await server.signIn('ana')).token), 200)
})
