import { t } from '@lingui/core/macro'
import { say } from '../../../shared/words.js'
import { useNotificationPermission } from '../../hooks/useNotificationPermission.js'
import { useProfile } from '../../hooks/useProfile.js'
import { Column, DateField, Notice, Txt } from '../Common/index.js'
import { PermissionHint } from './PermissionHint.jsx'

export function ReminderSettings () {
  const { profile, updateProfile } = useProfile()
  const { permission, deliveryNote } = useNotificationPermission()
  return (
    <Column gap='md'>
      <DateField
        mode='time'
        label={t`Reminder time`}
        hint={t`The day before and on the day, for each debt or bill with its reminder on. A reminder names no lender or amount.`}
        value={profile.reminderTime}
        onChange={reminderTime => reminderTime && updateProfile({ reminderTime })}
      />
      {permission === 'granted' ? <Notice tone='good'>{t`Notifications are allowed.`}</Notice> : <PermissionHint />}
      {deliveryNote && <Txt variant='small' tone='muted'>{say(deliveryNote)}</Txt>}
    </Column>
  )
}
