import { t } from '@lingui/core/macro'
import { mdiBackupRestore } from '@mdi/js'
import { useState } from 'react'
import { useAction } from '../../../hooks/useAction.js'
import { useSession } from '../../../hooks/useSession.js'
import { Checkbox, ConfirmDialog, Notice, Txt, showUndoBar } from '../../Common/index.js'
import { CARRY_OVER_REASON, CARRY_OVER_TITLE } from '../../Login/CarryOverScreen.jsx'

export function FormerRecordsDialog ({ onClose }) {
  const { carryOver, discardFormerRecords } = useSession()
  const [isUnwanted, setIsUnwanted] = useState(false)
  const { run, busy, error } = useAction(async () => {
    await (isUnwanted ? discardFormerRecords() : carryOver())
    showUndoBar(isUnwanted ? t`Your earlier records are erased.` : t`Your earlier records are back.`)
  })
  return (
    <ConfirmDialog
      danger={isUnwanted}
      icon={mdiBackupRestore}
      title={CARRY_OVER_TITLE}
      message={CARRY_OVER_REASON}
      confirmLabel={isUnwanted ? t`Erase them for good` : t`Bring my records back`}
      busy={busy}
      onConfirm={run}
      onClose={onClose}
    >
      <Checkbox checked={isUnwanted} onChange={setIsUnwanted}><Txt grow>{t`I do not want them any more`}</Txt></Checkbox>
      {error && <Notice tone='danger'>{error.message}</Notice>}
    </ConfirmDialog>
  )
}
