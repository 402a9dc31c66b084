import { t } from '@lingui/core/macro'
import { mdiAccountRemoveOutline, mdiBackupRestore, mdiCellphoneRemove, mdiLogout } from '@mdi/js'
import { useState } from 'react'
import { useSession } from '../../hooks/useSession.js'
import { ListRow } from '../Common/index.js'
import { DeletionDialog } from './Dialogs/DeletionDialog.jsx'
import { FormerRecordsDialog } from './Dialogs/FormerRecordsDialog.jsx'
import { SignOutDialog } from './Dialogs/SignOutDialog.jsx'
import { SignOutEverywhereDialog } from './Dialogs/SignOutEverywhereDialog.jsx'

function AskingRow ({ Dialog, ...row }) {
  const [asking, setAsking] = useState(false)
  return (
    <>
      <ListRow {...row} onPress={() => setAsking(true)} />
      {asking && <Dialog onClose={() => setAsking(false)} />}
    </>
  )
}

export function FormerRecordsRow () {
  const { hasFormerRecords } = useSession()
  return hasFormerRecords && (
    <AskingRow
      icon={mdiBackupRestore}
      title={t`Earlier records`}
      subtitle={t`Only on this phone. Bring them back.`}
      Dialog={FormerRecordsDialog}
    />
  )
}

export function AccountRows () {
  const { displayName: name } = useSession().user
  return (
    <>
      <AskingRow icon={mdiLogout} title={t`Sign out`} subtitle={name && t`Signed in as ${name}`} Dialog={SignOutDialog} />
      <AskingRow
        icon={mdiCellphoneRemove}
        title={t`Lost or lent a phone?`}
        subtitle={t`Sign out everywhere`}
        Dialog={SignOutEverywhereDialog}
      />
      <AskingRow icon={mdiAccountRemoveOutline} title={t`Request account deletion`} Dialog={DeletionDialog} />
    </>
  )
}
