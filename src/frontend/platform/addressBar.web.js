function takeLinkCode () {
  const code = new URLSearchParams(location.hash.slice(1)).get('code')
  if (code) history.replaceState(history.state, '', location.pathname + location.search)
  return code
}

/** Hands over local mode's code from the link, now and whenever one is pasted, and takes it out of the address bar. */
export function watchLinkCode (onCode) {
  function look () {
    const code = takeLinkCode()
    if (code) onCode(code)
  }
  look()
  addEventListener('hashchange', look)
  return () => removeEventListener('hashchange', look)
}

/** Makes the next sign-in start on Home, not on the page that the last person left. */
export const forgetOpenPage = () => history.replaceState(null, '', '/')
