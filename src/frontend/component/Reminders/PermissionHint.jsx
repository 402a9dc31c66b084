import { t } from '@lingui/core/macro'
import { mdiBellOffOutline, mdiBellOutline } from '@mdi/js'
import { say } from '../../../shared/words.js'
import { useNotificationPermission } from '../../hooks/useNotificationPermission.js'
import { Button, Notice } from '../Common/index.js'

/** What stands between the borrower and a reminder, with the way past it. Nothing once notifications are allowed. */
export function PermissionHint () {
  const { permission, ask, openSettings, deniedHint } = useNotificationPermission()
  if (permission === 'denied') {
    return (
      <Notice
        tone='warning'
        icon={mdiBellOffOutline}
        actions={openSettings && <Button kind='quiet' onPress={openSettings}>{t`Open settings`}</Button>}
      >
        {say(deniedHint)}
      </Notice>
    )
  }
  return permission === 'undetermined' && (
    <Notice icon={mdiBellOutline} actions={<Button kind='quiet' onPress={ask}>{t`Allow notifications`}</Button>}>
      {t`Reminders need your permission on this phone.`}
    </Notice>
  )
}
