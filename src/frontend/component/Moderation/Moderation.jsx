import { msg, t } from '@lingui/core/macro'
import { mdiGavel } from '@mdi/js'
import { useState } from 'react'
import { useForumLive } from '../../hooks/useForumLive.js'
import { useSession } from '../../hooks/useSession.js'
import { EmptyState, Screen, Segments } from '../Common/index.js'
import { ActionLog } from './ActionLog.jsx'
import { ReportQueue } from './ReportQueue.jsx'

const VIEWS = [{ value: 'queue', label: msg`Queue` }, { value: 'log', label: msg`Log` }]

function ModeratorViews () {
  const [view, setView] = useState('queue')
  useForumLive()
  const switcher = <Segments label={t`View`} options={VIEWS} value={view} onChange={setView} />
  return view === 'queue' ? <ReportQueue switcher={switcher} /> : <ActionLog switcher={switcher} />
}

export default function Moderation () {
  const isModerator = useSession().user?.isModerator
  return (
    <Screen title={t`Moderation`} scroll={false}>
      {isModerator
        ? <ModeratorViews />
        : <EmptyState icon={mdiGavel} title={t`This is for moderators.`} message={t`To flag a post, open its menu and choose Report.`} />}
    </Screen>
  )
}
