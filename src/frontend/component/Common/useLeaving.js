import { useNavigation } from '@react-navigation/native'
import { goBack } from './navigate.js'

/** Gives a `goBack` for after a request. On a weak signal the user may have left by then, and must not lose the screen they are on. */
export function useLeaving () {
  const navigation = useNavigation()
  return () => {
    if (navigation.isFocused()) goBack()
  }
}
