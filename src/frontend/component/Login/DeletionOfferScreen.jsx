import { t } from '@lingui/core/macro'
import { mdiAccountClockOutline } from '@mdi/js'
import { dayOf, formatDay } from '../../../shared/calendar.js'
import { useAction } from '../../hooks/useAction.js'
import { useSession } from '../../hooks/useSession.js'
import { Button, EmptyState, Notice, PlainScreen } from '../Common/index.js'
import { OnlyCopyWarning } from '../Settings/OnlyCopyWarning.jsx'
import { ExportButton } from './WayOut.jsx'

export default function DeletionOfferScreen () {
  const { user, cancelDeletion, signOut } = useSession()
  const cancelling = useAction(cancelDeletion)
  const askedOn = formatDay(dayOf(user.deletionRequestedAt))
  const goAhead = () => signOut({ removeRecords: true, notice: 'deletionRequested' })

  const footer = (
    <>
      {cancelling.error && <Notice tone='danger'>{cancelling.error.message}</Notice>}
      <Button busy={cancelling.busy} onPress={cancelling.run}>{t`Cancel the deletion request`}</Button>
      <Button kind='secondary' disabled={cancelling.busy} onPress={goAhead}>{t`Let it go ahead and sign out`}</Button>
      <ExportButton />
    </>
  )
  return (
    <PlainScreen footer={footer}>
      <EmptyState
        icon={mdiAccountClockOutline}
        title={t`This account is set to be deleted`}
        message={t`You asked on ${askedOn}. It will be erased within 30 days of that. Cancel now and all your records come back.`}
      />
      <OnlyCopyWarning />
    </PlainScreen>
  )
}
