import { t } from '@lingui/core/macro'
import { useState } from 'react'
import { useHasLasted } from '../../hooks/useHasLasted.js'
import { SLOW_AFTER_MS, useSync } from '../../hooks/useSync.js'
import { icons } from '../../theme/icons.js'
import { Button, EmptyState, Loading, PlainScreen } from '../Common/index.js'
import { WayOut } from './WayOut.jsx'

export default function FirstSyncScreen ({ onGoAhead }) {
  const { problem, syncNow } = useSync()
  const isSlow = useHasLasted(true, SLOW_AFTER_MS)
  const [isRetrying, setIsRetrying] = useState(false)
  const goAhead = <Button kind='secondary' onPress={onGoAhead}>{t`Continue without them`}</Button>

  function retry () {
    setIsRetrying(true)
    syncNow().then(() => setIsRetrying(false))
  }

  if (!problem) {
    return <PlainScreen footer={isSlow && <>{goAhead}<WayOut /></>}><Loading label={t`Getting your records`} /></PlainScreen>
  }
  return (
    <PlainScreen footer={<><Button busy={isRetrying} onPress={retry}>{t`Retry`}</Button>{goAhead}<WayOut /></>}>
      <EmptyState
        icon={problem.unreachable ? icons.offline : icons.alert}
        title={problem.message}
        message={t`Your saved records have not reached this phone yet. Ahon will keep trying.`}
      />
    </PlainScreen>
  )
}
