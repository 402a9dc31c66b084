import { t } from '@lingui/core/macro'
import { mdiCloudCheckOutline, mdiCloudUploadOutline, mdiDownloadOutline } from '@mdi/js'
import { useAction } from '../../hooks/useAction.js'
import { useDataExport } from '../../hooks/useDataExport.js'
import { useAccount } from '../../hooks/useSession.js'
import { useSync } from '../../hooks/useSync.js'
import { icons } from '../../theme/icons.js'
import { ListRow, Txt, goTo, showUndoBar } from '../Common/index.js'
import { describeParked, describeWaiting } from './SyncLine.jsx'

export function SyncRows () {
  const { waiting, parked, syncNow } = useSync()
  const { status } = useAccount().sync
  const syncing = useAction(async () => showUndoBar(await syncNow() ? t`Up to date.` : status.get().problem.message))
  const standing = waiting > 0 ? describeWaiting(waiting) : t`Nothing is waiting to be sent`
  return (
    <>
      <ListRow
        icon={waiting > 0 ? mdiCloudUploadOutline : mdiCloudCheckOutline}
        title={t`Sync now`}
        subtitle={syncing.busy ? t`Syncing…` : standing}
        onPress={syncing.run}
      />
      {parked > 0 && (
        <ListRow icon={icons.alert} title={describeParked(parked)} endIcon={icons.next} onPress={() => goTo('ParkedRecords')} />
      )}
    </>
  )
}

export function ExportRow () {
  const { run, busy, problem } = useDataExport(showUndoBar)
  return (
    <ListRow
      icon={mdiDownloadOutline}
      title={t`Export all my data`}
      subtitle={busy ? t`Preparing…` : t`One file that you can keep`}
      disabled={busy}
      onPress={run}
    >
      {problem && <Txt variant='small' tone='danger' role='alert'>{problem}</Txt>}
    </ListRow>
  )
}
