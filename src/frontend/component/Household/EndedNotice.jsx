import { t } from '@lingui/core/macro'
import { useHousehold, useHouseholdActions } from '../../hooks/useHousehold.js'
import { Button, Notice } from '../Common/index.js'

/** Says, until it is dismissed, that someone else ended this account's membership or request. */
export function EndedNotice () {
  const { endedAs } = useHousehold()
  const { forgetEnding } = useHouseholdActions()
  if (!endedAs) return null
  const dismiss = <Button kind='quiet' onPress={forgetEnding}>{t`OK`}</Button>
  if (endedAs === 'waiting') return <Notice actions={dismiss} title={t`Your request to join the household was not approved`} />
  return (
    <Notice actions={dismiss} title={t`You are no longer in the household`}>
      {t`Your trips, and anything else that your budget counted, are now on your own lists.`}
    </Notice>
  )
}
