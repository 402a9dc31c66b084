import { File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'
import { safeFileName } from '../../shared/text.js'

/** Hands a text file to the borrower: the share sheet on a phone, a download in a browser. */
export async function saveFile ({ name, mimeType, content }) {
  const file = new File(Paths.cache, safeFileName(name))
  file.create({ overwrite: true })
  file.write(content)
  await shareAsync(file.uri, { mimeType })
}
