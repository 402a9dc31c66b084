import { Directory, File, Paths } from 'expo-file-system'
import { printToFileAsync } from 'expo-print'
import { shareAsync } from 'expo-sharing'
import { letterHtml } from '../../shared/letters/letterHtml.js'
import { safeFileName } from '../../shared/text.js'

// In points. iOS takes its margins from here, Android from the page's own style.
const A4 = { width: 595, height: 842, margins: { top: 64, right: 64, bottom: 64, left: 64 } }

const folderOf = userId => new Directory(Paths.document, 'letters', userId)

/** Keeps a letter as a PDF on the phone and offers it to other apps. */
export async function savePdf ({ userId, name, body }) {
  const { uri } = await printToFileAsync({ html: letterHtml(body), ...A4 })
  const folder = folderOf(userId)
  folder.create({ intermediates: true, idempotent: true })
  const kept = new File(folder, safeFileName(name))
  await new File(uri).move(kept, { overwrite: true })
  await shareAsync(kept.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' })
}

export function eraseSavedPdfs (userId) {
  const folder = folderOf(userId)
  if (folder.exists) folder.delete()
}
