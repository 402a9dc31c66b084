import { paths } from 'expo-file-system'
import { eraseRecordsFromPhone } from '../../src/frontend/helpers/account.js'
import { savePdf } from '../../src/frontend/platform/letterPdf'
import { saveFile } from '../../src/frontend/platform/saveFile'

jest.mock('expo-print', () => ({ printToFileAsync: async () => ({ uri: 'cache/printed.pdf' }) }))
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }))
jest.mock('expo-file-system', () => {
  const paths = new Set()
  const within = uri => [...paths].filter(path => path.startsWith(`${uri}/`))
  class Entry {
    constructor (...parts) { this.uri = parts.map(part => part.uri ?? part).join('/') }
    get exists () { return within(this.uri).length > 0 }
    create () {}
    write () { paths.add(this.uri) }
    async move ({ uri }) { paths.add(uri) }
    delete () { within(this.uri).forEach(path => paths.delete(path)) }
  }
  return { paths, Directory: Entry, File: Entry, Paths: { cache: 'cache', document: 'documents' } }
})

test("clearing an account removes its PDFs and exported files, and no other account's PDFs", async () => {
  for (const userId of ['leaving', 'staying']) await savePdf({ userId, name: 'letter.pdf', body: 'Words' })
  await saveFile({ name: 'everything.json', mimeType: 'application/json', content: '{}' })
  expect(paths.size).toBe(3)

  await eraseRecordsFromPhone('leaving')
  expect([...paths]).toEqual(['documents/letters/staying/letter.pdf'])
})
