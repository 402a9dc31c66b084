import { t } from '@lingui/core/macro'
import { COLLECTIONS } from '../../shared/records/collections.js'
import { readKnownHousehold } from '../helpers/household/membership.js'
import { saveFile } from '../platform/saveFile'
import { useAction } from './useAction.js'
import { useAccount, useSession } from './useSession.js'
import { currentDay } from './useToday.js'

const partMissing = () => t`The server could not be reached, so this file has no forum posts, unlocks or newer changes from other phones.`

/** Saves all of the account's data as one JSON file. `onSaved` hears how that went, and `problem` says why it did not. */
export function useDataExport (onSaved) {
  const { store, api, sync } = useAccount()
  const { user } = useSession()

  async function fetchServerPart () {
    const [forum, unlocks] = await Promise.all([api.get('/forum/export'), api.get('/unlocks')])
    if (!await sync.syncNow()) throw sync.status.get().problem
    return { forum, unusedUnlocks: unlocks.items }
  }

  const { run, busy, error } = useAction(async () => {
    const serverPart = await fetchServerPart().catch(() => ({ missing: partMissing() }))
    const everything = {
      about: t`Everything Ahon keeps for this account. Amounts are in centavos: 150050 is ₱1,500.50.`,
      exportedAt: new Date(store.now()).toISOString(),
      account: user,
      household: readKnownHousehold(store).membership,
      records: Object.fromEntries(Object.keys(COLLECTIONS).map(collection => [collection, store.list(collection)])),
      recordsOfNewerVersions: store.setAside(),
      ...serverPart
    }
    await saveFile({ name: `ahon-${currentDay()}.json`, mimeType: 'application/json', content: JSON.stringify(everything, null, 2) })
    onSaved(serverPart.missing ?? t`Your data is exported.`)
  })

  return { run, busy, problem: error && t`The file could not be saved. Free some space and try again.` }
}
