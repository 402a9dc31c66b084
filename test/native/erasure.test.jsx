import { paths } from 'expo-file-system'
import { eraseRecordsFromPhone } from '../../src/frontend/helpers/account.js'
import { savePdf } from '../../src/frontend/platform/letterPdf'
import { saveFile } from '../../src/frontend/platform/saveFile'

test("clearing an account removes its PDFs and exported files, and no other account's PDFs", async () => {
  for (const userId of ['leaving', 'staying']) await savePdf({ userId, name: 'letter.pdf', body: 'Words' })
  await saveFile({ name: 'everything.json', mimeType: 'application/json', content: '{}' })
  expect(paths.size).toBe(3)

  await eraseRecordsFromPhone('leaving')
  expect([...paths]).toEqual(['documents/letters/staying/letter.pdf'])
})
