import { t } from '@lingui/core/macro'
import { mdiAccountPlusOutline, mdiShareVariantOutline } from '@mdi/js'
import { dayOf, formatShortDay } from '../../../shared/calendar.js'
import { MOST_MEMBERS, formatCode } from '../../../shared/household/membership.js'
import { useAction } from '../../hooks/useAction.js'
import { invitationLinkOf, useHouseholdActions } from '../../hooks/useHousehold.js'
import { useStore } from '../../hooks/useRecords.js'
import { shareText } from '../../platform/shareText'
import { Button, Card, Column, Notice, Txt, showUndoBar } from '../Common/index.js'

function CodeCard ({ invitation, busy, onCancel }) {
  const code = formatCode(invitation.code)
  const link = invitationLinkOf(invitation.code)
  const date = formatShortDay(dayOf(Date.parse(invitation.expiresAt)))

  async function send () {
    try {
      const outcome = await shareText(t`Join our grocery list on Ahon. Your code is ${code}, or open ${link}`)
      if (outcome === 'copied') showUndoBar(t`Invitation copied. Paste it into a chat.`)
    } catch {
      showUndoBar(t`The invitation could not be sent. Tell them the code instead.`)
    }
  }

  return (
    <Card>
      <Txt variant='label' tone='muted' centered>{t`Invitation code, good until ${date}`}</Txt>
      <Txt variant='title' tone='primary' centered selectable>{code}</Txt>
      <Txt variant='small' tone='muted' centered>{t`Send the link, or have them type this code in Grocery, under Your household.`}</Txt>
      <Button icon={mdiShareVariantOutline} onPress={send}>{t`Send the link`}</Button>
      <Button kind='quiet' busy={busy} onPress={onCancel}>{t`Cancel this code`}</Button>
    </Card>
  )
}

export function Invitation ({ membership: { members, invitation } }) {
  const { now } = useStore()
  const { invite, cancelInvitation } = useHouseholdActions()
  const { run, busy, error } = useAction(action => action())
  if (members.length >= MOST_MEMBERS) return <Txt variant='small' tone='muted'>{t`This household is full. It can have 6 members.`}</Txt>
  return (
    <Column>
      {Date.parse(invitation?.expiresAt) > now()
        ? <CodeCard invitation={invitation} busy={busy} onCancel={() => run(cancelInvitation)} />
        : <Button icon={mdiAccountPlusOutline} busy={busy} onPress={() => run(invite)}>{t`Invite someone`}</Button>}
      {error && <Notice tone='danger'>{error.message}</Notice>}
    </Column>
  )
}
