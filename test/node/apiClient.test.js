import assert from 'node:assert/strict'
import { once } from 'node:events'
import { createServer } from 'node:http'
import { after, test } from 'node:test'
import { setTimeout as sleep } from 'node:timers/promises'
import { createApiClient } from '../../src/frontend/helpers/apiClient.js'

// A stand-in for whatever may answer on the way to the server.
const ANSWERS = {
  '/lenders': (req, res) => res.end(JSON.stringify({ items: [], url: req.url, authorization: req.headers.authorization })),
  '/account': (req, res) => res.end(),
  '/threads': (req, res) => res.end('{"ok":true}'),
  '/broken': (req, res) => res.writeHead(500).end('<html>Error</html>'),
  '/busy': (req, res) => res.writeHead(503).end('{"message":"Google could not be reached."}'),
  async '/unlocks' (req, res) {
    for (const byte of Buffer.from('{"items":[],"note":"₱ at a crawl"}')) await sleep(40, res.write(Buffer.of(byte)))
    res.end()
  },
  '/refused': (req, res) => res.writeHead(422).end('{"message":"Remove contact details."}'),
  '/ended': (req, res) => res.writeHead(401).end('{"message":"Sign in again."}'),
  '/wifi-portal': (req, res) => res.writeHead(401).end('<html>Log in to Wi-Fi</html>'),
  '/gateway': (req, res) => res.writeHead(502).end(),
  '/stalled': (req, res) => res.write('{"records":')
}

const server = createServer((req, res) => ANSWERS[req.url.split('?')[0]](req, res)).listen(0, '127.0.0.1')
await once(server, 'listening')
after(() => server.close().closeAllConnections())

function connect () {
  const rejectedTokens = []
  const serverUrl = `http://127.0.0.1:${server.address().port}`
  return { rejectedTokens, api: createApiClient({ serverUrl, getToken: () => 'token', onTokenRejected: token => rejectedTokens.push(token) }) }
}

test('a call carries the token, and its query as text', async () => {
  const answer = await connect().api.get('/lenders', { q: 'A&B ñ', cursor: null })
  assert.deepEqual(answer, { items: [], url: '/lenders?q=A%26B%20%C3%B1', authorization: 'Bearer token' })
})

test('a refusal has the server\'s message, and only a 401 ends the sign-in', async () => {
  const { api, rejectedTokens } = connect()
  await assert.rejects(api.post('/refused', {}), { status: 422, message: 'Remove contact details.', unreachable: false })
  assert.deepEqual(rejectedTokens, [])
  await assert.rejects(api.get('/ended'), { status: 401 })
  assert.deepEqual(rejectedTokens, ['token'])
})

test('a Wi-Fi portal, a gateway error and a stalled answer all need internet, and sign nobody out', async () => {
  const { api, rejectedTokens } = connect()
  for (const path of ['/wifi-portal', '/gateway', '/stalled']) {
    await assert.rejects(api.get(path, {}, { timeoutMs: 200 }), { message: 'Needs internet.', unreachable: true })
  }
  assert.deepEqual(rejectedTokens, [])
})

test('a 200 with no body, or with other JSON, needs internet', async () => {
  const { api } = connect()
  await assert.rejects(api.get('/account'), { message: 'Needs internet.', unreachable: true })
  await assert.rejects(api.post('/threads', { title: 'Tulong' }), { message: 'Needs internet.', unreachable: true })
})

test('a fault in the server is not blamed on the connection', async () => {
  const { api } = connect()
  await assert.rejects(api.post('/broken', {}), { status: 500, message: /our side/, unreachable: false })
  await assert.rejects(api.get('/busy'), { status: 503, message: 'Google could not be reached.' })
})

test('an answer that is still arriving is not timed out', async () => {
  const { note } = await connect().api.get('/unlocks', {}, { timeoutMs: 1000 })
  assert.equal(note, '₱ at a crawl')
})
