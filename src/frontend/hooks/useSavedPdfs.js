import { useIsFocused } from '@react-navigation/native'
import { useReducer } from 'react'
import { listSavedPdfs, removeSavedPdf, shareSavedPdf } from '../platform/letterPdf'
import { useAccount } from './useSession.js'

/** The names of the PDFs that this phone keeps for the account, read afresh each time the screen comes into view. */
export function useSavedPdfs () {
  const { userId } = useAccount()
  const [, readAgain] = useReducer(count => count + 1, 0)
  useIsFocused()
  return {
    names: listSavedPdfs(userId),
    share: name => shareSavedPdf(userId, name),
    remove (name) {
      removeSavedPdf(userId, name)
      readAgain()
    }
  }
}
