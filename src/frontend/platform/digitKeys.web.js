/** Calls `onKey` with each digit or 'Backspace' typed on a keyboard, outside any text field. */
export function watchDigitKeys (onKey) {
  function listener (event) {
    const { key, ctrlKey, metaKey, altKey, target } = event
    if (!/^(\d|Backspace)$/.test(key) || ctrlKey || metaKey || altKey || target.matches('input, textarea')) return
    // A PIN's last digit would be typed into whichever field it uncovers.
    event.preventDefault()
    onKey(key)
  }
  addEventListener('keydown', listener)
  return () => removeEventListener('keydown', listener)
}
