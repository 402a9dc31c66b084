import assert from 'node:assert/strict'
import { test } from 'node:test'
import { ESLint } from 'eslint'

const eslint = new ESLint()

async function problemsIn (filePath, code) {
  const [{ messages }] = await eslint.lintText(`${code}\n`, { filePath })
  return messages.map(({ message }) => message).join()
}

test('lint refuses what Hermes lacks, wherever a phone would run it', async () => {
  const lacking = ['list.toSorted()', 'Object.groupBy(list)', 'Map.groupBy(list)', 'list.values().map(String)', 'list.matchAll(/a/g).toArray()']
  for (const expression of lacking) {
    const code = `export const use = list => ${expression}`
    for (const path of ['src/shared/new.js', 'src/frontend/hooks/new.js']) assert.match(await problemsIn(path, code), /Hermes/)
    assert.equal(await problemsIn('src/backend/new.js', code), '')
  }
  assert.equal(await problemsIn('src/shared/new.js', 'export const use = list => [...list.keys()].concat(Object.values(list).map(String))'), '')
})

test('lint refuses an import circle', async () => {
  assert.match(await problemsIn('src/backend/logLine.js', "export { logFault } from './errors.js'"), /cycle/)
})

test('lint refuses a bare string in a screen, and lets one from the catalogue pass', async () => {
  const screen = body => problemsIn('src/frontend/component/Home/New.jsx', `export const New = ({ Txt, t }) => t && ${body}`)
  for (const bare of ['<Txt>Total</Txt>', "<Txt label='owed' />", "<Txt words='Pay this first' />"]) {
    assert.match(await screen(bare), /in the catalogues/)
  }
  assert.equal(await screen('<Txt>{t`Pay this first`}</Txt>'), '')
})
