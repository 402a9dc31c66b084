import { COLLECTIONS } from '../../shared/records/collections.js'
import { ApiError } from '../helpers/apiClient.js'
import { saveFile } from '../platform/saveFile'
import { useAction } from './useAction.js'
import { useAccount, useSession } from './useSession.js'
import { currentDay } from './useToday.js'

const ABOUT = 'Everything Ahon keeps for this account. Amounts are in centavos: 150050 is ₱1,500.50.'
const SERVER_PART_MISSING = 'The server could not be reached, so this file has no forum posts, unlocks or newer changes from other phones.'

/** Saves all of the account's data as one JSON file. `onSaved` hears what is missing from it, if anything. */
export function useDataExport (onSaved) {
  const { store, api, sync } = useAccount()
  const { user } = useSession()

  async function fetchServerPart () {
    const [forum, unlocks] = await Promise.all([api.get('/forum/export'), api.get('/unlocks')])
    if (!await sync.syncNow()) throw new ApiError()
    return { forum, unusedUnlocks: unlocks.items }
  }

  return useAction(async () => {
    const serverPart = await fetchServerPart().catch(() => ({ missing: SERVER_PART_MISSING }))
    const records = Object.fromEntries(Object.keys(COLLECTIONS).map(collection => [collection, store.list(collection)]))
    const everything = { about: ABOUT, exportedAt: new Date(store.now()).toISOString(), account: user, records, ...serverPart }
    await saveFile({ name: `ahon-${currentDay()}.json`, mimeType: 'application/json', content: JSON.stringify(everything, null, 2) })
    onSaved(serverPart.missing)
  })
}
