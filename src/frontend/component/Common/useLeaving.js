import { useNavigation } from '@react-navigation/native'
import { goBack } from './navigate.js'

/**
 * Gives the way to leave a screen after a request: by going back, or by `leave`.
 * On a weak signal the user may have left by then, and must not lose the screen they are on.
 */
export function useLeaving () {
  const navigation = useNavigation()
  return (leave = goBack) => {
    if (navigation.isFocused()) leave()
  }
}
