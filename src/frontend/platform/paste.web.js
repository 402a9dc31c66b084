/** Takes over a paste of several lines, which a one-line field would run together. Returns its undoing. */
export function listenForPastedLines (input, onPaste) {
  function intercept (event) {
    const pasted = event.clipboardData.getData('text/plain').trim()
    if (!pasted.includes('\n')) return
    event.preventDefault()
    onPaste(pasted)
  }
  input.addEventListener('paste', intercept)
  return () => input.removeEventListener('paste', intercept)
}
