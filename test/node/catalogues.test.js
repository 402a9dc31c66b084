import assert from 'node:assert/strict'
import { test } from 'node:test'
import { getCatalogs } from '@lingui/cli/api'
import { getConfig } from '@lingui/conf'
import { compileMessageOrThrow } from '@lingui/message-utils/compileMessage'
import { LANGUAGES, SOURCE_LANGUAGE } from '../../src/locales/languages.js'

const [catalog] = await getCatalogs(getConfig())
const catalogues = await catalog.readAll()
const english = catalogues[SOURCE_LANGUAGE]

/** A compiled message is a list of plain texts and `[name, kind, choices]` values. */
function namesIn (tokens) {
  return tokens.filter(Array.isArray).flatMap(([name, , choices]) =>
    [name, ...Object.values(choices ?? {}).filter(Array.isArray).flatMap(namesIn)])
}

const valuesOf = text => [...new Set(namesIn(compileMessageOrThrow(text)))].sort().join()

test('the English catalogue holds just the words in the code; `npm run words` brings it up to date', async () => {
  const inCode = await catalog.collect()
  const ids = Object.keys({ ...inCode, ...english })
  const stale = ids.filter(id => inCode[id]?.message !== english[id]?.translation)
  assert.deepEqual(stale.map(id => inCode[id]?.message ?? english[id].translation), [])
})

test('every catalogue is offered as a language', () => {
  assert.deepEqual(Object.keys(catalogues).sort(), Object.keys(LANGUAGES).sort())
})

for (const [language, messages] of Object.entries(catalogues)) {
  const englishWhere = isWrong => Object.entries(english)
    .filter(([id, { translation }]) => isWrong(messages[id]?.translation ?? '', translation))
    .map(([, { translation }]) => translation)

  test(`${language}: every message is translated`, () => {
    assert.deepEqual(englishWhere(text => !text.trim()), [])
  })

  test(`${language}: every message has the values that its English has`, () => {
    assert.deepEqual(englishWhere((text, source) => valuesOf(text) !== valuesOf(source)), [])
  })
}

test('no Filipino plural uses "one", which there covers 2, 3, 5 and most other numbers', () => {
  assert.deepEqual(Object.values(catalogues.fil).filter(({ translation }) => /plural,.*\bone \{/.test(translation)), [])
})
