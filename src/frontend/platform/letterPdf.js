import { Directory, File, Paths } from 'expo-file-system'
import { printToFileAsync } from 'expo-print'
import { shareAsync } from 'expo-sharing'
import { letterHtml } from '../../shared/letters/letterHtml.js'
import { safeFileName } from '../../shared/text.js'

// In points. iOS takes its margins from here, Android from the page's own style.
const A4 = { width: 595, height: 842, margins: { top: 64, right: 64, bottom: 64, left: 64 } }

const folderOf = userId => new Directory(Paths.document, 'letters', userId)

const share = file => shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' })

function filesOf (userId) {
  const folder = folderOf(userId)
  return folder.exists ? folder.list() : []
}

async function keep (file, userId, name) {
  const folder = folderOf(userId)
  folder.create({ intermediates: true, idempotent: true })
  const kept = new File(folder, name)
  await file.move(kept, { overwrite: true })
  return kept
}

/**
 * Keeps a letter as a PDF on the phone and offers it to other apps. The share sheet never says whether it was
 * cancelled, so the PDF stays listed in the app, where nobody else on a shared phone finds it.
 */
export async function savePdf ({ userId, name, body }) {
  const { uri } = await printToFileAsync({ html: letterHtml(body), ...A4 })
  await share(await keep(new File(uri), userId, safeFileName(name)))
}

/** Their names hold the date, so this order puts the newest first. */
export const listSavedPdfs = userId => filesOf(userId).map(file => file.name).sort().reverse()
export const shareSavedPdf = (userId, name) => share(new File(folderOf(userId), name))
export const removeSavedPdf = (userId, name) => new File(folderOf(userId), name).delete()

export async function moveSavedPdfs (fromUserId, toUserId) {
  for (const file of filesOf(fromUserId)) await keep(file, toUserId, file.name)
}

export function eraseSavedPdfs (userId) {
  const folder = folderOf(userId)
  if (folder.exists) folder.delete()
}
