import { mdiAccountCancelOutline } from '@mdi/js'
import { useForumProfile } from '../../../hooks/useForumProfile.js'
import { icons } from '../../../theme/icons.js'
import { Card, LeaveGuard, ListRow, Notice, SaveBar, Screen, goTo, showUndoBar, useLeaving } from '../../Common/index.js'
import { HouseRules } from './HouseRules.jsx'
import { MembersOnly } from './MembersOnly.jsx'
import { ProfileFields, useProfileForm } from './ProfileFields.jsx'

const TITLE = 'My forum profile'

function ProfileEditor () {
  const { member } = useForumProfile()
  const leave = useLeaving()
  const form = useProfileForm(member, () => {
    showUndoBar('Forum profile saved.')
    leave()
  })
  return (
    <Screen title={TITLE} footer={form.edited && <SaveBar form={form} />}>
      <Card flush>
        <ListRow icon={mdiAccountCancelOutline} title='Blocked members' endIcon={icons.next} onPress={() => goTo('BlockedMembers')} />
      </Card>
      <ProfileFields form={form} />
      <Notice>A new name or avatar also shows on your earlier posts.</Notice>
      <HouseRules />
      <LeaveGuard form={form} />
    </Screen>
  )
}

/** Someone who has not joined yet comes here from a thread, and returns to it. */
export default function ForumProfile () {
  const leave = useLeaving()
  return <MembersOnly title={TITLE} onJoined={() => leave()}><ProfileEditor /></MembersOnly>
}
