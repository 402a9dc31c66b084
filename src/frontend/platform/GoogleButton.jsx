import { GoogleSignin, statusCodes } from '@react-native-google-signin/google-signin'

// Android's own status codes, which the library passes on as text.
const NETWORK_ERROR = '7'
const DEVELOPER_ERROR = '10'

/** Google's ID token for the account that is chosen, or undefined if none is. */
async function askGoogle (webClientId) {
  GoogleSignin.configure({ webClientId, iosClientId: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID })
  await GoogleSignin.hasPlayServices()
  const { data } = await GoogleSignin.signIn()
  // Google would otherwise skip its chooser next time, and sign the next person in as this one.
  if (data) await GoogleSignin.signOut()
  return data?.idToken
}

function causeOf ({ code }) {
  if (code === statusCodes.PLAY_SERVICES_NOT_AVAILABLE) return 'noPlayServices'
  if (code === DEVELOPER_ERROR) return 'unregisteredBuild'
  return code === NETWORK_ERROR ? 'connection' : 'unknown'
}

/**
 * The app's own button, which `children(onPress)` draws, opens the phone's account chooser.
 * `onError` hears 'connection', 'noPlayServices', 'unregisteredBuild' or 'unknown'.
 */
export function GoogleButton ({ clientId, onToken, onError, children }) {
  // A second tap while the chooser opens is no failure.
  const report = error => error.code !== statusCodes.IN_PROGRESS && onError(causeOf(error))
  return children(() => askGoogle(clientId).then(idToken => idToken && onToken(idToken), report))
}
