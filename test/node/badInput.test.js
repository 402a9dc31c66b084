import assert from 'node:assert/strict'
import { after, test } from 'node:test'
import fc from 'fast-check'
import { COLLECTIONS } from '../../src/shared/records/collections.js'
import { newMember } from '../support/forum.js'
import { debtRecord, paymentRecord, pullAll, push } from '../support/records.js'
import { allRoutes, encode, exampleFor, makeExamples, makeModerator, requestFor } from '../support/routeExamples.js'
import { startTestServer } from '../support/server.js'

const server = await startTestServer()
after(server.stop)

const SEED = 20270106
const AWKWARD = [
  'utang \0 ko', 'utang \ud83d ko', ['a\0b'], '', "%_\\'\"(*", '-1', '99999999999', '9'.repeat(30), '1.1.1', 'x'.repeat(6000),
  -1, 1.5, 2 ** 31, 1e300, null, true, [], ['a', 'b'], { toString: 1 }, JSON.parse('{"__proto__": {"id": 1}}'), 'constructor'
]
const randomValues = (seed, count) => fc.sample(fc.jsonValue({ stringUnit: 'binary', maxDepth: 2 }), { seed: SEED + seed, numRuns: count })

function assertHandled ({ status, body }, request) {
  const isRefusal = status >= 400 && status < 500 && typeof body?.message === 'string'
  assert.ok(status < 300 || isRefusal, `${JSON.stringify(request).slice(0, 300)} got ${status}`)
}

/** A sender for one route, as a new moderator: no role or daily limit then stops the input short of the database. */
async function prepare (route) {
  const examples = await makeExamples(server, await newMember(server))
  await makeModerator(server.db, examples.member)
  const { input: example, id: exampleId } = await exampleFor(server, route, examples)

  async function send (input, id = exampleId) {
    const request = requestFor(route, { input, id })
    const answer = await examples.member.call(...request)
    assertHandled(answer, request)
    return answer
  }
  return { example, send }
}

for (const [index, route] of allRoutes.entries()) {
  test(`${route.method} ${route.path} answers malformed input with a message, never a fault`, async () => {
    const { example = {}, send } = await prepare(route)
    const values = [...AWKWARD, ...randomValues(index, 5)]
    if (Object.keys(example).length > 0) assert.ok((await send(example)).status < 300, 'the example itself is accepted')
    if (route.method !== 'GET') for (const body of [undefined, null, [], {}, 'text']) await send(body)
    if (route.path.includes(':id')) for (const id of ['%E0%A4%A', ...values.map(encode)]) await send(example, id)

    for (const field of Object.keys(example)) {
      const fresh = await prepare(route)
      for (const value of values) await fresh.send({ ...fresh.example, [field]: value })
    }
  })
}

test('every route refuses a body that is oversized or unreadable', async () => {
  const { token } = await server.signIn('ana')
  const bodies = [
    [413, JSON.stringify({ body: 'x'.repeat(1_100_000) })],
    [400, '{"cut off": '],
    [400, 'not gzip', { 'content-encoding': 'gzip' }],
    [415, '{}', { 'content-type': 'application/json; charset=klingon' }]
  ]
  for (const { method, path } of allRoutes.filter(route => route.method !== 'GET')) {
    for (const [status, body, more] of bodies) {
      const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json', ...more }
      const response = await fetch(server.url + path, { method, headers, body })
      const answer = { status: response.status, body: await response.json() }
      assertHandled(answer, [method, path])
      if (path !== '/auth/google') assert.equal(answer.status, status, `${method} ${path}`)
    }
  }
})

test('each malformed record gets its own result, and what is saved can be pulled', async () => {
  const member = await server.signIn('ben')
  const values = [...AWKWARD, ...randomValues(0, 40)]
  const variantsOf = (fields, make) => fields.map(field => values.map((value, index) => make(`${field}-${index}`, { [field]: value })))
  const pushes = [
    values,
    ...variantsOf(Object.keys(debtRecord('debt')), (id, change) => debtRecord(id, {}, change)),
    ...variantsOf(Object.keys(COLLECTIONS.debts.schema.fields), debtRecord),
    ...Object.entries(COLLECTIONS).flatMap(([collection, { schema }]) =>
      variantsOf(Object.keys(schema.fields), (id, change) => paymentRecord(id, 'debt', change, { collection })))
  ]
  let saved = 0
  for (const records of pushes) {
    const results = await push(member, ...records)
    assert.equal(results.length, records.length)
    saved += results.filter(result => result.outcome === 'saved').length
  }
  assert.equal((await pullAll(member)).records.length, saved)
})

test('a body nested a hundred thousand deep is refused', async () => {
  const { member, inputs } = await makeExamples(server, await newMember(server))
  await makeModerator(server.db, member)
  const nested = '['.repeat(100_000) + ']'.repeat(100_000)
  for (const [name, example] of Object.entries(inputs).filter(([name]) => name.startsWith('POST'))) {
    for (const field of Object.keys(example)) {
      const response = await fetch(server.url + name.split(' ')[1], {
        method: 'POST',
        headers: { authorization: `Bearer ${member.token}`, 'content-type': 'application/json' },
        body: JSON.stringify({ ...example, [field]: 'NESTED' }).replace('"NESTED"', nested)
      })
      assertHandled({ status: response.status, body: await response.json() }, [name, field])
    }
  }
})
