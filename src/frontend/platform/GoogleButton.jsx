import { GoogleSignin } from '@react-native-google-signin/google-signin'

/** Google's ID token for the account that is chosen, or undefined if none is. */
async function askGoogle (webClientId) {
  GoogleSignin.configure({ webClientId, iosClientId: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID })
  await GoogleSignin.hasPlayServices()
  const { data } = await GoogleSignin.signIn()
  // Google would otherwise skip its chooser next time, and sign the next person in as this one.
  if (data) await GoogleSignin.signOut()
  return data?.idToken
}

/** The app's own button, which `children(onPress)` draws, opens the phone's account chooser. */
export function GoogleButton ({ clientId, onToken, onError, children }) {
  return children(() => askGoogle(clientId).then(idToken => idToken && onToken(idToken), onError))
}
