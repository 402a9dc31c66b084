import { safeFileName } from '../../shared/text.js'

const TIME_TO_DOWNLOAD_MS = 60_000

export async function saveFile ({ name, mimeType, content }) {
  const href = URL.createObjectURL(new Blob([content], { type: mimeType }))
  Object.assign(document.createElement('a'), { href, download: safeFileName(name) }).click()
  setTimeout(() => URL.revokeObjectURL(href), TIME_TO_DOWNLOAD_MS)
}

/** Downloads belong to the browser, and are out of the app's reach. */
export function eraseSavedFiles () {}
