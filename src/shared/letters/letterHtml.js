import { escapeHtml } from '../text.js'
import { printedLines } from './layout.js'

const lineHtml = ({ marker, words }) => marker
  ? `<p class="item"><span>${marker}</span>${escapeHtml(words)}</p>`
  : `<p>${escapeHtml(words) || '<br>'}</p>`

/** A letter as a page for a phone to print. Its text stays text. */
export const letterHtml = body => `<!DOCTYPE html>
<html>
<head>
<meta charset="utf-8">
<style>
@page { margin: 64pt }
body { margin: 0; font: 11pt/1.45 Roboto, Helvetica, sans-serif; white-space: pre-wrap; overflow-wrap: break-word }
p { margin: 0 }
.item { padding-left: 20pt }
.item span { float: left; margin-left: -20pt }
</style>
</head>
<body>${printedLines(body).map(lineHtml).join('')}</body></html>`
