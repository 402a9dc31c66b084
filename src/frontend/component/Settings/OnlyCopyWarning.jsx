import { plural, t } from '@lingui/core/macro'
import { useSession } from '../../hooks/useSession.js'
import { useUnsentCount } from '../../hooks/useUnsentCount.js'
import { Notice } from '../Common/index.js'

/** Shown before the phone is cleared, if that would lose something that the server does not have. */
export function OnlyCopyWarning () {
  const { hasFormerRecords } = useSession()
  const count = useUnsentCount()
  const title = plural(count, { 1: '# change is only on this phone', other: '# changes are only on this phone' })
  return (
    <>
      {count > 0 && (
        <Notice tone='warning' title={title}>
          {t`If you go on, what was not sent is lost for good. To keep a copy, export your data first.`}
        </Notice>
      )}
      {hasFormerRecords && (
        <Notice tone='warning'>{t`Your earlier records are only on this phone. If you go on, they are lost for good.`}</Notice>
      )}
    </>
  )
}
