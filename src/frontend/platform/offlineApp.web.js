import { workerFileFor } from '../../locales/languages.js'

// The first screen gets the weak signal to itself before the rest of the app is fetched.
const AFTER_FIRST_SCREEN_MS = 1500

/** Has the browser keep the whole app in one language, and fetch a new version for the next opening. */
export function keepAppOffline (language) {
  // Browsers allow a service worker only over HTTPS or on localhost.
  if (__DEV__ || !navigator.serviceWorker) return
  const register = () => navigator.serviceWorker.register(`/${workerFileFor(language)}`).catch(() => {})
  setTimeout(register, AFTER_FIRST_SCREEN_MS)
}
