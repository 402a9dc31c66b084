import { saveFile } from './saveFile'

export async function savePdf ({ name, body }) {
  const { drawPdf } = await import('./drawPdf.web.js')
  await saveFile({ name, mimeType: 'application/pdf', content: await drawPdf(body) })
}

// Downloads belong to the browser, and are out of the app's reach.
export const listSavedPdfs = () => []
export async function shareSavedPdf () {}
export function removeSavedPdf () {}
export async function moveSavedPdfs () {}
export function eraseSavedPdfs () {}
