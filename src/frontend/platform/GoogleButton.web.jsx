import { useEffect, useEffectEvent, useRef, useState } from 'react'
import { languageInUse } from '../../shared/words.js'

const WIDEST_BUTTON = 400

const loadGoogle = () => window.google?.accounts
  ? Promise.resolve()
  : new Promise((resolve, reject) => {
    const script = document.createElement('script')
    document.head.append(Object.assign(script, {
      src: 'https://accounts.google.com/gsi/client',
      onload: resolve,
      onerror: reject
    }))
  })

/** In a browser only Google's own button yields an ID token. Until it loads, `children(onPress)` stands in and tries again. */
export function GoogleButton ({ clientId, onToken, onError, children }) {
  const holder = useRef(null)
  const [loaded, setLoaded] = useState(false)
  const [attempt, setAttempt] = useState(0)
  const handleCredential = useEffectEvent(({ credential }) => onToken(credential))
  const handleFailure = useEffectEvent(() => onError('connection'))

  useEffect(() => {
    loadGoogle().then(() => setLoaded(true), handleFailure)
  }, [attempt])

  useEffect(() => {
    if (!loaded) return
    const { id } = window.google.accounts
    id.initialize({ client_id: clientId, callback: answer => handleCredential(answer) })
    const width = Math.min(holder.current.clientWidth, WIDEST_BUTTON)
    id.renderButton(holder.current, { text: 'continue_with', shape: 'pill', size: 'large', locale: languageInUse(), width })
  }, [loaded, clientId])

  if (!loaded) return children(() => setAttempt(attempt + 1))
  return <div ref={holder} style={{ display: 'flex', alignItems: 'center', justifyContent: 'center', minHeight: 48 }} />
}
