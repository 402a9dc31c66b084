import assert from 'node:assert/strict'
import { after, test } from 'node:test'
import { readConfig } from '../../src/backend/config.js'
import { run, sql } from '../../src/backend/db/statements.js'
import { debtRecord } from '../support/records.js'
import { startTestServer } from '../support/server.js'

const { operatorContact } = readConfig({ OPERATOR_CONTACT: ' Ahon <tulong@example.org> ' }, 'local')
const server = await startTestServer({ operatorContact })
after(server.stop)

test('the privacy and deletion pages open with no sign-in, and show the contact as text', async () => {
  for (const [path, words] of [['/privacy', /can read its database/], ['/delete-account', /Request account deletion/]]) {
    const response = await fetch(server.url + path)
    const html = await response.text()
    assert.match(response.headers.get('content-type'), /^text\/html/)
    assert.match(html, words)
    assert.ok(html.includes('Ahon &#60;tulong@example.org&#62;'))
  }
  assert.equal((await server.call('GET', '/auth/config')).body.operatorContact, 'Ahon <tulong@example.org>')
})

test('/health fails for as long as writes do, and each line of the log has its time', async t => {
  const log = t.mock.method(console, 'error', () => {})
  const health = async () => (await server.call('GET', '/health')).status
  const ana = await server.signIn('ana')
  assert.equal(await health(), 200)

  await run(server.db, sql`set default_transaction_read_only = on`)
  assert.equal((await ana.call('POST', '/sync', { records: [debtRecord('debt')] })).status, 500)
  assert.deepEqual(await Promise.all([health(), health()]), [500, 500])
  await run(server.db, sql`set default_transaction_read_only = off`)
  assert.equal(await health(), 200)

  const lines = log.mock.calls.flatMap(call => call.arguments[0].split('\n'))
  assert.match(lines[0], /A request failed: \w+ 25006$/)
  for (const line of lines) assert.match(line, /^\d{4}-\d\d-\d\dT[\d:.]+Z /)
})
