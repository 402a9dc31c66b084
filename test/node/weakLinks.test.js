import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { after, test } from 'node:test'
import { exchange } from '../../src/frontend/helpers/exchange.js'
import { createPageSize } from '../../src/frontend/helpers/sync/pageSize.js'
import { openTestPhone } from '../support/phone.js'
import { debtRecord, paymentRecord, pullAll, push } from '../support/records.js'
import { startTestServer } from '../support/server.js'
import { startWeakLink } from '../support/weakLink.js'

const server = await startTestServer()
after(server.stop)

const fullLetters = count => Array.from({ length: count }, (_, index) =>
  ({ ...debtRecord(`letter-${index}`), collection: 'drafts', data: { templateKey: 'dispute', title: 'Letter', body: 'x'.repeat(20_000) } }))

async function phoneBehind (t, limits) {
  const link = await startWeakLink(server, limits)
  t.after(link.stop)
  const member = await server.signIn(randomUUID())
  return { member, phone: await openTestPhone(link, member) }
}

/** Syncs again after each failure, as the app does. */
async function syncStubbornly (phone, options, triesLeft = 80) {
  await phone.sync(options).catch(error => {
    if (!error.unreachable || triesLeft === 0) throw error
    return syncStubbornly(phone, options, triesLeft - 1)
  })
}

test('15 full letters and a payment go up a link that drops anything long, the payment first', async t => {
  const { member, phone } = await phoneBehind(t, { dropsOver: 30_000 })
  phone.store.commit([...fullLetters(15), debtRecord('debt'), paymentRecord('payment', 'debt')])
  const pushes = []
  await syncStubbornly(phone, { afterAnswer: (_, { results }) => results && pushes.push(results.map(({ id }) => id)) })
  assert.deepEqual(pushes[0], ['debt', 'payment'])
  assert.equal((await pullAll(member)).records.length, 17)
})

test('a first pull of 50 letters comes down it, and payments both ways do not wait for them', async t => {
  const { member, phone } = await phoneBehind(t, { dropsOver: 30_000 })
  await push(member, ...fullLetters(25))
  await push(member, ...fullLetters(50).slice(25), debtRecord('debt'), paymentRecord('theirs', 'debt'))
  phone.save(paymentRecord('mine', 'debt'))

  const lettersAtPush = []
  await syncStubbornly(phone, {
    afterAnswer (method) {
      if (method === 'post') lettersAtPush.push([phone.store.list('drafts').length, Boolean(phone.store.get('payments', 'theirs'))])
    }
  })
  assert.deepEqual(lettersAtPush, [[1, true]])
  assert.equal(phone.store.list('drafts').length, 50)
})

test('a proxy that refuses over 128 kB gets smaller pages, in the same sync', async t => {
  const { member, phone } = await phoneBehind(t, { mostBytes: 128_000 })
  phone.store.commit(fullLetters(40))
  await phone.sync()
  assert.equal((await pullAll(member)).records.length, 40)
})

test('a record that a proxy refuses by itself is parked, and holds up no other', async t => {
  const { member, phone } = await phoneBehind(t, { mostBytes: 10_000 })
  phone.store.commit([...fullLetters(1), debtRecord('debt')])
  await phone.sync()
  assert.match(phone.store.outbox.parked()[0].parked, /too large/)
  assert.deepEqual((await pullAll(member)).records.map(({ id }) => id), ['debt'])
})

test('what a phone has just sent is not fetched back', async t => {
  const { phone } = await phoneBehind(t, {})
  phone.store.commit(fullLetters(3))
  const fetched = []
  const afterAnswer = (_, { records = [] }) => fetched.push(...records)
  await phone.sync({ afterAnswer })
  await phone.sync({ afterAnswer })
  assert.deepEqual(fetched, [])
})

test('at 50 kbit/s with 2 s of delay, pages stay short and the longest is still not timed out', async t => {
  t.mock.timers.enable({ apis: ['setTimeout', 'Date'] })
  t.mock.method(globalThis, 'fetch', async (url, { body, signal }) => {
    t.mock.timers.tick(2000 + body.length / 6.25)
    signal.throwIfAborted()
    return new Response('{}')
  })
  const send = bytes => exchange('/sync', { body: 'x'.repeat(bytes) }, 45_000)

  const size = createPageSize()
  // The link was quick until now.
  for (let page = 0; page < 5; page++) await size.learnFrom(async () => {}, () => true)
  assert.equal(size.get(), 500_000)
  for (let page = 0; page < 6; page++) await size.learnFrom(() => send(size.get()), () => true)
  assert.ok(size.get() > 10_000 && size.get() < 50_000, `${size.get()} bytes`)
})
