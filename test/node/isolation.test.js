import assert from 'node:assert/strict'
import { after, test } from 'node:test'
import { newMember, signInModerator } from '../support/forum.js'
import { debtRecord, paymentRecord, pullAll, push, stampAt, tombstoneOf } from '../support/records.js'
import { makeExamples, signedInRoutes } from '../support/routeExamples.js'
import { startTestServer } from '../support/server.js'

const server = await startTestServer()
after(server.stop)

test('no signed-in route answers without a token', async () => {
  for (const { method, path } of signedInRoutes) assert.equal((await server.call(method, path)).status, 401, `${method} ${path}`)
})

test('no route reaches another account\'s records, for a member or a moderator', async () => {
  const owner = await newMember(server)
  const debt = debtRecord('debt', { lenderName: 'Secret Lender' })
  await push(owner, debt, paymentRecord('payment', 'debt'))
  const unlock = await owner.ok('POST', '/unlocks', { feature: 'pdf' })
  const before = await pullAll(owner)

  const { member, inputs, idByResource } = await makeExamples(server, owner)
  const asOwner = { userId: owner.user.id, since: `${before.epoch}:0` }
  const answers = []
  const isLeaving = route => /^\/(account\/deletion|auth\/sign-out)/.test(route.path)
  const routes = [...signedInRoutes.filter(route => !isLeaving(route)), ...signedInRoutes.filter(isLeaving)]

  for (const stranger of [await signInModerator(server), member]) {
    await push(stranger, { ...tombstoneOf(debt, { updatedAt: stampAt(1000) }), ...asOwner })
    for (const { method, path } of routes) {
      const input = JSON.parse(JSON.stringify({ ...inputs[`${method} ${path}`], ...asOwner }))
      for (const address of new Set([unlock.id, owner.user.id, debt.id, idByResource.threads].map(id => path.replace(':id', id)))) {
        answers.push(await (method === 'GET' ? stranger.call(method, `${address}?${new URLSearchParams(input)}`) : stranger.call(method, address, input)))
      }
    }
  }

  const told = JSON.stringify(answers)
  assert.ok(told.includes(owner.pseudonym), 'the owner\'s public posts were among the answers')
  for (const secret of ['Secret Lender', owner.user.id, owner.user.displayName, unlock.id]) assert.ok(!told.includes(secret), secret)
  assert.deepEqual((await pullAll(owner)).records, before.records)
  assert.deepEqual((await owner.get('/unlocks')).items, [unlock])
  assert.deepEqual(await owner.get('/account'), owner.user)
})
