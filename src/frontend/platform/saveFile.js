import { Directory, File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'
import { safeFileName } from '../../shared/text.js'

// Another app may read a shared file at any later time, so it is left for the system to clear.
const sharedFolder = () => new Directory(Paths.cache, 'shared')

/** Hands a text file to the borrower: the share sheet on a phone, a download in a browser. */
export async function saveFile ({ name, mimeType, content }) {
  const file = new File(sharedFolder(), safeFileName(name))
  file.create({ intermediates: true, overwrite: true })
  file.write(content)
  await shareAsync(file.uri, { mimeType })
}

export function eraseSavedFiles () {
  const folder = sharedFolder()
  if (folder.exists) folder.delete()
}
