import { t } from '@lingui/core/macro'
import { formatClockTime } from '../../../shared/calendar.js'
import { useNotificationPermission } from '../../hooks/useNotificationPermission.js'
import { useProfile } from '../../hooks/useProfile.js'
import { Column, SwitchField } from '../Common/index.js'
import { PermissionHint } from './PermissionHint.jsx'

/** A form's reminder switch. Turning it on asks for permission, and a refusal disables it. */
export function ReminderToggle ({ label = t`Remind me`, value, onChange }) {
  const { profile } = useProfile()
  const { permission, ask } = useNotificationPermission()
  const denied = permission === 'denied'
  const time = formatClockTime(profile.reminderTime)

  async function change (on) {
    if (!on || permission === 'granted' || await ask()) onChange(on)
  }

  return (
    <Column>
      <SwitchField
        label={label}
        hint={t`The day before and on the day, at ${time}.`}
        value={Boolean(value) && !denied}
        disabled={denied}
        onChange={change}
      />
      {(denied || value) && <PermissionHint />}
    </Column>
  )
}
