/** Has the browser ask before a reload or a closed tab, until the returned function is called. */
export function askBeforeClosing () {
  const ask = event => event.preventDefault()
  window.addEventListener('beforeunload', ask)
  return () => window.removeEventListener('beforeunload', ask)
}
