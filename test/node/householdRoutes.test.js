import assert from 'node:assert/strict'
import { after, test } from 'node:test'
import { run, sql } from '../../src/backend/db/statements.js'
import { MOST_TRIES_AN_HOUR } from '../../src/backend/services/household/invitations.js'
import { CODE_ALPHABET, CODE_LENGTH, readCode } from '../../src/shared/household/membership.js'
import { newMembers } from '../support/forum.js'
import {
  TODAY, askToJoin, inviteTo, join, leave, membershipOf, openMemberPhone, requestWith, startHousehold
} from '../support/household.js'
import { syncAll } from '../support/phone.js'
import { startTestServer } from '../support/server.js'

const server = await startTestServer()
after(server.stop)

async function starterAnd (count) {
  const accounts = await newMembers(server, count + 1)
  await startHousehold(accounts[0])
  return accounts
}

const refusalOf = async (account, ...request) => (await account.call(...request)).body.code
const tryCode = (account, code, choices) => refusalOf(account, 'POST', '/household/requests', requestWith(code, choices))

test('a code is one of a million million, in no order', async () => {
  const [ana] = await starterAnd(0)
  const codes = []
  while (codes.length < 30) codes.push(await inviteTo(ana))
  assert.ok(CODE_ALPHABET.length ** CODE_LENGTH > 1e12)
  assert.equal(new Set(codes).size, codes.length)
  for (let place = 0; place < CODE_LENGTH; place++) assert.ok(new Set(codes.map(code => code[place])).size > 8)
})

test('a code is read however it was typed or pasted', () => {
  for (const typed of ['AB01-CD23', ' abOl cd23 ', 'Join us: https://ahon.example/grocery/household/join?invite=AB01CD23 Salamat!']) {
    assert.equal(readCode(typed), 'AB01CD23')
  }
})

test('after ten tries even the right code is refused, for an hour', async () => {
  const [ana, ben] = await starterAnd(1)
  const code = await inviteTo(ana)
  for (let count = 0; count < MOST_TRIES_AN_HOUR; count++) assert.equal(await tryCode(ben, `0000000${count}`), 'household.wrongCode')
  assert.equal(await tryCode(ben, code), 'household.tooManyTries')
  await run(server.db, sql`update household_code_tries set since = now() - interval '61 minutes'`)
  assert.equal(await tryCode(ben, code), undefined)
})

test('a code ends after two days, or when it is replaced or cancelled', async () => {
  const [ana, ben] = await starterAnd(1)
  const age = hours => run(server.db, sql`update households set code_expires_at = code_expires_at - make_interval(hours => ${hours})`)
  for (const end of [() => age(48), () => inviteTo(ana), () => ana.ok('DELETE', '/household/invitation')]) {
    const code = await inviteTo(ana)
    await end()
    assert.equal(await tryCode(ben, code), 'household.wrongCode')
  }
  const code = await inviteTo(ana)
  await age(47)
  assert.equal(await tryCode(ben, code), undefined)
})

test('someone who waits learns nothing, and once rejected cannot be approved', async () => {
  const [ana, ben] = await starterAnd(1)
  const { id, ...told } = await askToJoin(ana, ben)
  assert.deepEqual(told, { name: 'Tatay', status: 'waiting', counts: 'own' })
  assert.equal((await askToJoin(ana, ben)).id, id, 'asking twice is one request')
  assert.equal(await refusalOf(ben, 'GET', `/household/members/${id}/sync`), 'household.notAMember')
  await ana.ok('DELETE', `/household/requests/${id}`)
  assert.equal(await refusalOf(ana, 'POST', `/household/requests/${id}/approval`, { today: TODAY }), 'household.requestGone')
  assert.equal(await membershipOf(ben), null)
})

test('only the starter invites, approves, rejects and removes, and sees the code and who waits', async () => {
  const [ana, ben, cora] = await starterAnd(2)
  await join(ana, ben)
  const { id } = await askToJoin(ana, cora, { name: 'Ate' })
  const { members, requests, invitation } = await membershipOf(ben)
  assert.deepEqual([requests, invitation], [[], undefined])
  const routes = [
    ['POST', 'invitation'], ['DELETE', 'invitation'], ['PUT', 'paydays'],
    ['POST', `requests/${id}/approval`], ['DELETE', `requests/${id}`], ['DELETE', `members/${members[0].id}`]
  ]
  for (const [method, path] of routes) assert.equal(await refusalOf(ben, method, `/household/${path}`), 'household.notTheStarter')
})

test('a household has six members with different names, and an account has one household', async () => {
  const [ana, late, ...others] = await starterAnd(6)
  assert.equal(await tryCode(late, await inviteTo(ana), { name: ' NANAY' }), 'household.nameTaken')
  const { id } = await askToJoin(ana, late)
  for (const [index, account] of others.entries()) await join(ana, account, { name: `Anak ${index}` })
  assert.equal(await refusalOf(ana, 'POST', `/household/requests/${id}/approval`, { today: TODAY }), 'household.full')

  const [neighbour] = await starterAnd(0)
  assert.equal(await tryCode(others[0], await inviteTo(neighbour)), 'household.alreadyInOne')
})

test('when the last member leaves, whoever was waiting is free again', async () => {
  const [ana, ben] = await starterAnd(1)
  await askToJoin(ana, ben)
  await leave(ana)
  assert.equal((await startHousehold(ben)).status, 'active')
})

test('a sync with nothing new is one call with no household, also after leaving one, and two with one', async () => {
  const phone = await openMemberPhone(server)
  async function countCalls () {
    await syncAll([phone])
    let calls = 0
    await phone.sync({ afterAnswer: () => calls++ })
    return calls
  }
  assert.equal(await countCalls(), 1)
  await startHousehold(phone.account)
  assert.equal(await countCalls(), 2)
  await leave(phone.account)
  assert.equal(await countCalls(), 1)
})
