import assert from 'node:assert/strict'
import { readFileSync } from 'node:fs'
import { after, test } from 'node:test'
import { readConfig } from '../../src/backend/config.js'
import { run, sql } from '../../src/backend/db/statements.js'
import { DELETION_PAGE } from '../../src/backend/pages/deletionPage.js'
import { PAGE_LANGUAGES } from '../../src/backend/pages/page.js'
import { PRIVACY_PAGE } from '../../src/backend/pages/privacyPage.js'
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

test('the pages are in the language that the link names, or else the browser\'s, and their links keep to it', async () => {
  const cases = [
    ['?lang=fil', 'en-US', 'fil'], ['?lang=en', 'fil', 'en'], ['', 'fil-PH,en;q=0.8', 'fil'], ['', 'tl', 'fil'],
    ['', 'en-PH,fil;q=0.8', 'en'], ['?lang=constructor', 'ja', 'en'], ['?lang=fil&lang=en', '*', 'en']
  ]
  for (const [path, filipino] of [['/privacy', /Sino ang nakakakita/], ['/delete-account', /Ipabura ang account/]]) {
    for (const [query, accepted, language] of cases) {
      const answer = await fetch(server.url + path + query, { headers: { 'Accept-Language': accepted } })
      const html = await answer.text()
      assert.match(answer.headers.get('Vary'), /Accept-Language/)
      assert.ok(html.includes(`<html lang="${language}">`), `${query} ${accepted}`)
      assert.equal(filipino.test(html), language === 'fil')
      assert.ok(html.includes('Ahon &#60;tulong@example.org&#62;'))
      assert.ok(html.includes(`href="?lang=${language === 'fil' ? 'en' : 'fil'}"`))
      for (const [link] of html.matchAll(/"\/(privacy|delete-account)[^"]*/g)) assert.ok(link.endsWith(`?lang=${language}`))
    }
  }
})

test('the pages name each button as the app does', () => {
  for (const language of PAGE_LANGUAGES) {
    const catalogue = readFileSync(new URL(`../../src/locales/${language}.po`, import.meta.url), 'utf8')
    const html = PRIVACY_PAGE[language].body + DELETION_PAGE[language].body
    const names = html.match(/(?<=<strong>)[^<]+/g)
    assert.deepEqual(names.filter(name => !catalogue.includes(`msgstr "${name}"`)), [])
  }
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
