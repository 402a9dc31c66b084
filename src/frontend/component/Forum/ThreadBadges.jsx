import { mdiBankOutline, mdiEyeOffOutline, mdiLockOutline, mdiPinOutline } from '@mdi/js'
import { icons } from '../../theme/icons.js'
import { Badge } from '../Common/index.js'

const HIDDEN_LABELS = { under_review: 'Under review', removed: 'Removed' }

export function StatusBadge ({ status }) {
  return HIDDEN_LABELS[status] ? <Badge tone='warning' icon={mdiEyeOffOutline}>{HIDDEN_LABELS[status]}</Badge> : null
}

export function ThreadBadges ({ thread: { pinned, solved, locked }, lenderName }) {
  return (
    <>
      {pinned && <Badge tone='in' icon={mdiPinOutline}>Pinned</Badge>}
      {solved && <Badge tone='good' icon={icons.check}>Answered</Badge>}
      {locked && <Badge icon={mdiLockOutline}>Locked</Badge>}
      {lenderName ? <Badge icon={mdiBankOutline}>{lenderName}</Badge> : null}
    </>
  )
}
