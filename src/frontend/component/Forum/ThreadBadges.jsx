import { msg, t } from '@lingui/core/macro'
import { mdiBankOutline, mdiEyeOffOutline, mdiLockOutline, mdiPinOutline } from '@mdi/js'
import { icons } from '../../theme/icons.js'
import { Badge } from '../Common/index.js'

const HIDDEN_LABELS = { under_review: msg`Under review`, removed: msg`Removed` }

export function StatusBadge ({ status }) {
  return HIDDEN_LABELS[status] ? <Badge tone='warning' icon={mdiEyeOffOutline}>{HIDDEN_LABELS[status]}</Badge> : null
}

export function ThreadBadges ({ thread: { pinned, solved, locked }, lenderName }) {
  return (
    <>
      {pinned && <Badge tone='in' icon={mdiPinOutline}>{t`Pinned`}</Badge>}
      {solved && <Badge tone='good' icon={icons.check}>{t`Answered`}</Badge>}
      {locked && <Badge icon={mdiLockOutline}>{t`Locked`}</Badge>}
      {lenderName ? <Badge icon={mdiBankOutline}>{lenderName}</Badge> : null}
    </>
  )
}
