// The fonts built into PDF have no peso sign, so the letter carries its own.
import { t } from '@lingui/core/macro'
import roboto from '@expo-google-fonts/roboto/400Regular/Roboto_400Regular.ttf'
import { jsPDF as JsPdf } from 'jspdf'
import { printedLines } from '../../shared/letters/layout.js'

const MARGIN = 64
const FONT_SIZE = 11
const LINE_HEIGHT = 16
const LIST_INDENT = 20

async function openPdf () {
  const pdf = new JsPdf({ unit: 'pt', format: 'a4', compress: true, putOnlyUsedFonts: true })
  const font = new Uint8Array(await (await fetch(roboto)).arrayBuffer())
  pdf.addFileToVFS('Roboto.ttf', Array.from(font, byte => String.fromCharCode(byte)).join(''))
  pdf.addFont('Roboto.ttf', 'Roboto', 'normal')
  return pdf.setFont('Roboto').setFontSize(FONT_SIZE)
}

// jsPDF silently drops the rest of a line after a character that its font lacks.
function refuseUnprintable (pdf, text) {
  const { metadata } = pdf.getFont()
  const missing = [...new Set(text)].filter(character => character !== '\n' && !metadata.characterToGlyph(character.codePointAt(0)))
  const characters = missing.slice(0, 8).join(' ')
  if (characters) throw new Error(t`A PDF cannot show ${characters}. Take that out, or use Copy.`)
}

function wrapLine (pdf, { marker, words }) {
  const left = MARGIN + (marker ? LIST_INDENT : 0)
  return pdf.splitTextToSize(words, pdf.internal.pageSize.getWidth() - MARGIN - left)
    .map((part, index) => ({ marker: index === 0 && marker, words: part, left }))
}

export async function drawPdf (body) {
  const text = body.normalize('NFC').replace(/\p{Default_Ignorable_Code_Point}|\r/gu, '').replace(/[^\S\n]/g, ' ')
  const pdf = await openPdf()
  refuseUnprintable(pdf, text)

  const linesAPage = Math.floor((pdf.internal.pageSize.getHeight() - 2 * MARGIN) / LINE_HEIGHT)
  printedLines(text).flatMap(line => wrapLine(pdf, line)).forEach(({ marker, words, left }, index) => {
    if (index > 0 && index % linesAPage === 0) pdf.addPage()
    const top = MARGIN + (index % linesAPage) * LINE_HEIGHT
    if (marker) pdf.text(marker, MARGIN, top, { baseline: 'top' })
    pdf.text(words, left, top, { baseline: 'top' })
  })
  return pdf.output('blob')
}
