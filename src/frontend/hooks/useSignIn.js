import { msg, t } from '@lingui/core/macro'
import { useEffect, useState } from 'react'
import { say } from '../../shared/words.js'
import { localCode, rememberLocalCode } from '../helpers/localCode.js'
import { publicApi } from '../helpers/session.js'
import { useAction } from './useAction.js'
import { useObservable } from './useObservable.js'
import { useOnline } from './useOnline.js'
import { useSession } from './useSession.js'

const DEFAULT_LOCAL_NAME = 'borrower'

const GOOGLE_FAILURES = {
  connection: msg`Google sign-in did not work. Check your connection and try again.`,
  noPlayServices: msg`Google sign-in needs Google Play services, which this phone lacks or must update. You can still use Ahon in a browser.`,
  unregisteredBuild: msg`This copy of Ahon is not set up for Google sign-in. Your phone is not at fault. Tell whoever gave you the app.`,
  unknown: msg`Google sign-in did not work. Try again, or choose another Google account.`
}

const askHowToSignIn = () => publicApi.get('/auth/config')

function localToken (typedName, code) {
  const name = typedName.trim().toLowerCase().replace(/\s+/g, '-') || DEFAULT_LOCAL_NAME
  if (!/^[a-z0-9-]+$/.test(name)) throw new Error(t`Use only the letters a to z, digits and dashes in the name.`)
  if (!code) throw new Error(t`Enter the sign-in code. It is at the end of the link that the server printed.`)
  return `local:${name}:${code}`
}

/** Signing in, in whichever way the server's `method` says: with Google, or with local mode's code. */
export function useSignIn () {
  const { signIn } = useSession()
  const { code: knownCode } = useObservable(localCode)
  const online = useOnline()
  const [method, setMethod] = useState(null)
  const { run, busy, error } = useAction(step => step())

  // A failure here stays quiet: pressing the button asks again, and says why not.
  useEffect(() => { askHowToSignIn().then(setMethod, () => {}) }, [online])

  async function signInLocally (name, typedCode) {
    const found = method ?? await askHowToSignIn()
    setMethod(found)
    if (found.mode !== 'local') return
    // The whole link may have been pasted.
    const code = knownCode ?? typedCode.trim().replace(/^.*#code=/, '')
    try {
      await signIn(localToken(name, code))
      await rememberLocalCode(code)
    } catch (refusal) {
      if (refusal.status === 401) await rememberLocalCode(null)
      throw refusal
    }
  }

  return {
    method,
    busy,
    error,
    needsCode: !knownCode,
    signInLocally: (name, code) => run(() => signInLocally(name, code)),
    signInWithGoogle: idToken => run(() => signIn(idToken)),
    reportGoogleFailure: cause => run(() => Promise.reject(new Error(say(GOOGLE_FAILURES[cause]))))
  }
}
