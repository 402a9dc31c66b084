import assert from 'node:assert/strict'
import { once } from 'node:events'
import { createServer } from 'node:http'
import { after, test } from 'node:test'
import { createApiClient } from '../../src/frontend/helpers/apiClient.js'

// A stand-in for whatever may answer on the way to the server.
const ANSWERS = {
  '/echo': (req, res) => res.end(JSON.stringify({ url: req.url, authorization: req.headers.authorization })),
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
  const answer = await connect().api.get('/echo', { q: 'A&B ñ', cursor: null })
  assert.deepEqual(answer, { url: '/echo?q=A%26B%20%C3%B1', authorization: 'Bearer token' })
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
