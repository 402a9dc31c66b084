import { mdiCheckAll } from '@mdi/js'
import { useCallback, useState } from 'react'
import { countOf } from '../../../shared/text.js'
import { useDebounced } from '../../hooks/useDebounced.js'
import { cardIdOf, useReportQueue } from '../../hooks/useModeration.js'
import { EmptyState, Hero } from '../Common/index.js'
import { sayFailure } from '../Forum/feedback.js'
import { PagedList } from '../Forum/PagedList.jsx'
import { SuspendSheet } from './Dialogs/ActionSheets.jsx'
import { ReportCard } from './ReportCard.jsx'
import { useUndoableActions } from './useUndoableActions.js'

export function ReportQueue ({ switcher }) {
  const queue = useReportQueue()
  const { resolve } = useUndoableActions()
  const [suspect, setSuspect] = useState(null)

  // The next card slides under the thumb, so the buttons rest for a moment and a double tap judges one post.
  const [verdicts, setVerdicts] = useState(0)
  const isResting = useDebounced(verdicts, 400) !== verdicts
  const judge = useCallback((card, status) => {
    setVerdicts(count => count + 1)
    resolve(card, status).catch(sayFailure)
  }, [resolve])

  const waiting = queue.hasMore ? `${queue.items.length}+ posts` : countOf(queue.items.length, 'post')
  const hero = <Hero label='Waiting for review' figure={waiting} caption='Restore keeps a post. Uphold removes it and tells its author why.' />

  return (
    <>
      <PagedList
        list={queue}
        keyExtractor={cardIdOf}
        initialNumToRender={2}
        header={<>{switcher}{queue.items.length > 0 && hero}</>}
        renderItem={({ item }) => <ReportCard card={item} isResting={isResting} onResolve={judge} onSuspend={setSuspect} />}
        empty={<EmptyState icon={mdiCheckAll} title='Nothing to review.' message='New reports show here as they come.' />}
      />
      {suspect && (
        <SuspendSheet target={{ targetType: suspect.targetType, targetId: suspect.targetId }} author={suspect.author} onClose={() => setSuspect(null)} />
      )}
    </>
  )
}
