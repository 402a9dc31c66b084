import { getDocumentAsync } from 'expo-document-picker'
import { File } from 'expo-file-system'

// Android's file apps disagree on the type of a CSV file.
const TYPES = ['text/*', 'application/csv', 'application/vnd.ms-excel', 'application/octet-stream']

/** Lets the borrower choose a file: `{ text }`, `{ tooLarge: true }`, or `{}` if they chose none. */
export async function pickTextFile (mostBytes) {
  const { canceled, assets } = await getDocumentAsync({ type: TYPES })
  if (canceled) return {}
  const copy = new File(assets[0].uri)
  try {
    return copy.size > mostBytes ? { tooLarge: true } : { text: await copy.text() }
  } finally {
    // The picker's copy in the cache would outlast a sign-out on a shared phone.
    copy.delete()
  }
}
