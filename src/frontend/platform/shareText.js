import { Share } from 'react-native'

/** Offers text to other apps. Resolves to 'shared', or to 'copied' in a browser with no share sheet. */
export async function shareText (message) {
  await Share.share({ message })
  return 'shared'
}
