// Google is not reached: the test makes the signing keys and serves them from this machine, as Google serves its own.
import assert from 'node:assert/strict'
import { generateKeyPairSync } from 'node:crypto'
import { once } from 'node:events'
import { createServer } from 'node:http'
import { after, test } from 'node:test'
import jwt from 'jsonwebtoken'
import { readConfig } from '../../src/backend/config.js'
import { scratchFolder } from '../support/scratch.js'
import { callerAt, startTestServer } from '../support/server.js'

const newKeys = () => generateKeyPairSync('rsa', { modulusLength: 2048 })
const googleKeys = newKeys()
const publicPem = googleKeys.publicKey.export({ type: 'spki', format: 'pem' })

let keysStatus = 200
const keyServer = createServer((req, res) => {
  res.writeHead(keysStatus, { 'content-type': 'application/json' }).end(JSON.stringify({ 'key-1': publicPem }))
})
await once(keyServer.listen(0, '127.0.0.1'), 'listening')

const SETTINGS = { GOOGLE_CLIENT_IDS: 'web-id, ios-id', TOKEN_SECRET: 's'.repeat(32), DATABASE_URL: 'unused', HOST: '127.0.0.1', PORT: '0' }
const server = await startTestServer({
  ...readConfig({ ...SETTINGS, DATA_DIR: scratchFolder() }, 'public'),
  databaseUrl: undefined,
  googleKeysUrl: `http://127.0.0.1:${keyServer.address().port}/`
})
after(() => Promise.all([server.stop(), keyServer.close()]))

const now = Math.floor(Date.now() / 1000)
const CLAIMS = { iss: 'https://accounts.google.com', aud: 'web-id', sub: '1234', name: 'Ana Reyes', iat: now, exp: now + 3600 }
const NOT_CONFIRMED = { code: 'server.googleDidNotConfirm', message: 'Google did not confirm this sign-in. Try again.' }
const idTokenWith = (claims, key = googleKeys.privateKey) => jwt.sign({ ...CLAIMS, ...claims }, key, { algorithm: 'RS256', keyid: 'key-1' })
const signInWith = idToken => server.call('POST', '/auth/google', { idToken })

test('public mode names the settings that it lacks', () => {
  assert.throws(() => readConfig({ GOOGLE_CLIENT_IDS: ' , ' }, 'public'), /GOOGLE_CLIENT_IDS, DATABASE_URL, TOKEN_SECRET/)
  assert.throws(() => readConfig({ ...SETTINGS, TOKEN_SECRET: 'short' }, 'public'), /at least 32 characters/)
})

test('a Google token for any of our client ids signs in the same account', async () => {
  const { body } = await signInWith(idTokenWith({}))
  assert.deepEqual([body.user.googleSubject, body.user.displayName, body.user.isModerator], ['1234', 'Ana Reyes', false])
  assert.equal((await signInWith(idTokenWith({ aud: 'ios-id', iss: 'accounts.google.com' }))).body.user.id, body.user.id)
  assert.deepEqual((await server.call('GET', '/auth/config')).body, { mode: 'public', googleWebClientId: 'web-id' })
})

test('a wrong signature, issuer, audience or expiry is refused, and so is the stand-in', async t => {
  const log = t.mock.method(console, 'error')
  const refused = [
    idTokenWith({}, newKeys().privateKey),
    idTokenWith({ iss: 'googleapis.com' }),
    idTokenWith({ aud: 'another-app' }),
    idTokenWith({ aud: undefined }),
    idTokenWith({ iat: now - 7200, exp: now - 3600 }),
    jwt.sign(CLAIMS, '', { algorithm: 'none', keyid: 'key-1' }),
    'local:moderator:null'
  ]
  for (const idToken of refused) {
    assert.deepEqual(await signInWith(idToken), { status: 401, body: NOT_CONFIRMED })
  }
  assert.equal(log.mock.callCount(), 0)
})

test('an outage at Google is not blamed on the token', async t => {
  t.mock.method(console, 'error', () => {})
  keysStatus = 404
  t.after(() => { keysStatus = 200 })
  assert.equal((await signInWith(idTokenWith({}))).status, 503)
})

test('behind a proxy, failures count against the address that the proxy saw', async () => {
  const failAs = async forwardedFor => (await fetch(`${server.url}/auth/google`, { method: 'POST', headers: { 'x-forwarded-for': forwardedFor } })).status
  for (let attempt = 0; attempt < 20; attempt++) assert.equal(await failAs(`198.51.100.${attempt}, 203.0.113.1`), 400)
  assert.equal(await failAs('198.51.100.99, 203.0.113.1'), 429)
  assert.equal(await failAs('203.0.113.2'), 400)
})

test('one account\'s flood of writes stops only that account\'s writes', async () => {
  const callerFor = async sub => callerAt(server.url, (await signInWith(idTokenWith({ sub }))).body.accessToken)
  const [flooder, neighbour] = [await callerFor('flooder'), await callerFor('neighbour')]
  for (let count = 0; count < 600; count++) await flooder('POST', '/auth/socket-token')
  assert.equal((await flooder('POST', '/auth/socket-token')).status, 429)
  assert.equal((await flooder('GET', '/sync')).status, 200)
  assert.equal((await neighbour('POST', '/auth/socket-token')).status, 200)
})

test('answers carry the security headers, and other sites get no access', async () => {
  const { headers } = await fetch(`${server.url}/health`, { headers: { origin: 'http://localhost:8081' } })
  assert.match(headers.get('content-security-policy'), /script-src 'self' https:\/\/accounts\.google\.com\/gsi\/client;/)
  assert.match(headers.get('strict-transport-security'), /max-age/)
  assert.equal(headers.get('cache-control'), 'no-store')
  assert.equal(headers.get('access-control-allow-origin'), null)
})
