const escapeHtml = text => text.replace(/[&<>"']/g, character => `&#${character.charCodeAt(0)};`)

/** A letter as a page for a phone to print. Its text stays text. */
export const letterHtml = body => `<!DOCTYPE html>
<html>
<head>
<meta charset="utf-8">
<style>
@page { margin: 64pt }
body { margin: 0; font: 11pt/1.45 Roboto, Helvetica, sans-serif; white-space: pre-wrap; overflow-wrap: break-word }
</style>
</head>
<body>${escapeHtml(body)}</body></html>`
