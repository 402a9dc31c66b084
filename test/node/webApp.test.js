import assert from 'node:assert/strict'
import { mkdirSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { after, test } from 'node:test'
import { brotliCompressSync } from 'node:zlib'
import { scratchFolder } from '../support/scratch.js'
import { startTestServer } from '../support/server.js'

const webDir = scratchFolder()
mkdirSync(join(webDir, '_expo'))
writeFileSync(join(webDir, 'index.html'), 'the app')
writeFileSync(join(webDir, '_expo', 'app-1a2b.js'), 'the bundle')
writeFileSync(join(webDir, '_expo', 'app-1a2b.js.br'), brotliCompressSync('the bundle'))

const server = await startTestServer({ webDir })
after(server.stop)

const get = (path, headers) => fetch(server.url + path, { headers })

test('a link opens the app, even at an address that the API also uses', async () => {
  for (const path of ['/', '/debts/some-id', '/account']) {
    const response = await get(path, { accept: 'text/html,*/*;q=0.8' })
    assert.deepEqual([await response.text(), response.headers.get('cache-control')], ['the app', 'no-cache'])
  }
  assert.equal((await get('/account')).status, 401)
})

test('a hashed file is sent precompressed and kept for good', async () => {
  const response = await get('/_expo/app-1a2b.js', { 'accept-encoding': 'gzip, br' })
  assert.equal(await response.text(), 'the bundle')
  assert.equal(response.headers.get('content-encoding'), 'br')
  assert.match(response.headers.get('cache-control'), /immutable/)
})

test('a missing file is a 404, not a request to sign in', async () => {
  assert.equal((await get('/_expo/app-of-an-older-build.js')).status, 404)
})

test('local mode works over plain http and names no outside host', async () => {
  const { headers } = await get('/')
  assert.doesNotMatch(headers.get('content-security-policy'), /https:|upgrade-insecure-requests/)
  assert.equal(headers.get('strict-transport-security'), null)
})
