import { getDocumentAsync } from 'expo-document-picker'

export async function pickTextFile (mostBytes) {
  const { canceled, assets } = await getDocumentAsync({ type: ['.csv', '.tsv', '.txt', 'text/*'], base64: false })
  if (canceled) return {}
  const [{ file }] = assets
  return file.size > mostBytes ? { tooLarge: true } : { text: await file.text() }
}
