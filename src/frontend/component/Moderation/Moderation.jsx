import { mdiGavel } from '@mdi/js'
import { useState } from 'react'
import { useForumLive } from '../../hooks/useForumLive.js'
import { useSession } from '../../hooks/useSession.js'
import { EmptyState, Screen, Segments } from '../Common/index.js'
import { ActionLog } from './ActionLog.jsx'
import { ReportQueue } from './ReportQueue.jsx'

const VIEWS = [{ value: 'queue', label: 'Queue' }, { value: 'log', label: 'Log' }]

function ModeratorViews () {
  const [view, setView] = useState('queue')
  useForumLive()
  const switcher = <Segments label='View' options={VIEWS} value={view} onChange={setView} />
  return view === 'queue' ? <ReportQueue switcher={switcher} /> : <ActionLog switcher={switcher} />
}

export default function Moderation () {
  const isModerator = useSession().user?.isModerator
  return (
    <Screen title='Moderation' scroll={false}>
      {isModerator ? <ModeratorViews /> : <EmptyState icon={mdiGavel} title='This is for moderators.' message='To flag a post, open its menu and choose Report.' />}
    </Screen>
  )
}
