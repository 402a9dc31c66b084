// Local mode's sign-in code, remembered so that signing out or reloading does not ask for it again.
import { watchLinkCode } from '../platform/addressBar'
import { readSecret, writeSecret } from '../platform/secrets'
import { keyOnThisServer } from './account.js'
import { createObservable } from './observable.js'

const KEY = keyOnThisServer('localCode')

export const localCode = createObservable({ code: null })

export function rememberLocalCode (code) {
  localCode.update({ code })
  return writeSecret(KEY, code)
}

export function rememberLinkCodes () {
  readSecret(KEY).then(code => localCode.update({ code: localCode.get().code ?? code }))
  return watchLinkCode(rememberLocalCode)
}
