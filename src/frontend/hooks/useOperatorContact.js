import { useEffect } from 'react'
import { Linking } from 'react-native'
import { languageInUse } from '../../shared/words.js'
import { publicApi } from '../helpers/session.js'
import { serverUrl } from '../platform/serverAddress'
import { useAccountValue } from './useAccountValue.js'

/** How to reach whoever runs the server, if they have said. The last answer is kept for when there is no signal. */
export function useOperatorContact () {
  const [contact, setContact] = useAccountValue('operatorContact')
  useEffect(() => {
    publicApi.get('/auth/config').then(({ operatorContact }) => setContact(operatorContact), () => {})
  }, [setContact])
  return contact
}

/** Opens '/privacy' or '/delete-account' in the browser, in the app's language. */
export const openServerPage = path => Linking.openURL(`${serverUrl}${path}?lang=${languageInUse()}`)
