import { t } from '@lingui/core/macro'
import { mdiAccountCancelOutline, mdiFileEditOutline } from '@mdi/js'
import { LIMITS } from '../../../../shared/forum/constants.js'
import { useForumProfile } from '../../../hooks/useForumProfile.js'
import { icons } from '../../../theme/icons.js'
import { Card, LeaveGuard, ListRow, Notice, SaveBar, Screen, goTo, showUndoBar, useLeaving } from '../../Common/index.js'
import { HouseRules } from './HouseRules.jsx'
import { MembersOnly } from './MembersOnly.jsx'
import { ProfileFields, useProfileForm } from './ProfileFields.jsx'

function ProfileEditor () {
  const { member } = useForumProfile()
  const leave = useLeaving()
  const days = LIMITS.formerNameDays
  const form = useProfileForm(member, () => {
    showUndoBar(t`Forum profile saved.`)
    leave()
  })
  return (
    <Screen title={t`My forum profile`} footer={form.edited && <SaveBar form={form} />}>
      <Card flush>
        <ListRow icon={mdiFileEditOutline} title={t`Drafts`} endIcon={icons.next} onPress={() => goTo('ForumDrafts')} />
        <ListRow
          icon={mdiAccountCancelOutline}
          title={t`Blocked members`}
          endIcon={icons.next}
          onPress={() => goTo('BlockedMembers')}
        />
      </Card>
      <ProfileFields form={form} />
      <Notice>
        {t`A new name or avatar also shows on your earlier posts. Nobody else can take your old name for ${days} days.`}
      </Notice>
      <HouseRules />
      <LeaveGuard form={form} />
    </Screen>
  )
}

/** Someone who has not joined yet comes here from a thread, and returns to it. */
export default function ForumProfile () {
  const leave = useLeaving()
  return <MembersOnly title={t`My forum profile`} onJoined={() => leave()}><ProfileEditor /></MembersOnly>
}
