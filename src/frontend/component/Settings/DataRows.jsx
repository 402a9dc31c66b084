import { mdiCloudCheckOutline, mdiCloudUploadOutline, mdiDownloadOutline } from '@mdi/js'
import { NEEDS_INTERNET } from '../../helpers/apiClient.js'
import { useAction } from '../../hooks/useAction.js'
import { useDataExport } from '../../hooks/useDataExport.js'
import { useSync } from '../../hooks/useSync.js'
import { icons } from '../../theme/icons.js'
import { ListRow, Txt, goTo, showUndoBar } from '../Common/index.js'
import { describeParked, describeWaiting } from './SyncLine.jsx'

export function SyncRows () {
  const { waiting, parked, syncNow } = useSync()
  const syncing = useAction(async () => showUndoBar(await syncNow() ? 'Up to date.' : NEEDS_INTERNET))
  const standing = waiting > 0 ? describeWaiting(waiting) : 'Nothing is waiting to be sent'
  return (
    <>
      <ListRow
        icon={waiting > 0 ? mdiCloudUploadOutline : mdiCloudCheckOutline}
        title='Sync now'
        subtitle={syncing.busy ? 'Syncing…' : standing}
        onPress={syncing.run}
      />
      {parked > 0 && <ListRow icon={icons.alert} title={describeParked(parked)} endIcon={icons.next} onPress={() => goTo('ParkedRecords')} />}
    </>
  )
}

export function ExportRow () {
  const { run, busy, error } = useDataExport(missing => showUndoBar(missing ?? 'Your data is exported.'))
  return (
    <ListRow icon={mdiDownloadOutline} title='Export all my data' subtitle={busy ? 'Preparing…' : 'One file that you can keep'} disabled={busy} onPress={run}>
      {error && <Txt variant='small' tone='danger' role='alert'>The file could not be saved. Free some space and try again.</Txt>}
    </ListRow>
  )
}
