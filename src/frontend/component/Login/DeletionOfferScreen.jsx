import { mdiAccountClockOutline } from '@mdi/js'
import { dayOf, formatLongDay } from '../../../shared/calendar.js'
import { useAction } from '../../hooks/useAction.js'
import { useSession } from '../../hooks/useSession.js'
import { Button, EmptyState, Notice, PlainScreen } from '../Common/index.js'

export default function DeletionOfferScreen () {
  const { user, cancelDeletion, leaveAndErase } = useSession()
  const cancelling = useAction(cancelDeletion)
  const askedOn = formatLongDay(dayOf(user.deletionRequestedAt))

  const footer = (
    <>
      {cancelling.error && <Notice tone='danger'>{cancelling.error.message}</Notice>}
      <Button busy={cancelling.busy} onPress={cancelling.run}>Cancel the deletion request</Button>
      <Button kind='secondary' disabled={cancelling.busy} onPress={leaveAndErase}>Let it go ahead and sign out</Button>
    </>
  )
  return (
    <PlainScreen footer={footer}>
      <EmptyState
        icon={mdiAccountClockOutline}
        title='This account is set to be deleted'
        message={`You asked on ${askedOn}. It will be erased within 30 days of that. Cancel now and all your records come back.`}
      />
    </PlainScreen>
  )
}
