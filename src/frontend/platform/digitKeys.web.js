/** Calls `onKey` with each digit or 'Backspace' typed on a keyboard. */
export function watchDigitKeys (onKey) {
  const listener = ({ key, ctrlKey, metaKey, altKey }) => {
    if (/^(\d|Backspace)$/.test(key) && !ctrlKey && !metaKey && !altKey) onKey(key)
  }
  addEventListener('keydown', listener)
  return () => removeEventListener('keydown', listener)
}
