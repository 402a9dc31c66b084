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

const REST_MS = 400

/**
 * When a card leaves, by my verdict or another moderator's, the next one slides under the thumb.
 * The buttons then rest for a moment, so that a tap never judges a post that was not read.
 */
function useRestingButtons (cards) {
  const [verdicts, setVerdicts] = useState(0)
  const layout = `${verdicts} ${cards.map(cardIdOf).join(' ')}`
  const isResting = !layout.startsWith(useDebounced(layout, REST_MS))
  return [isResting, useCallback(() => setVerdicts(count => count + 1), [])]
}

export function ReportQueue ({ switcher }) {
  const queue = useReportQueue()
  const { resolve } = useUndoableActions()
  const [suspect, setSuspect] = useState(null)
  const [isResting, rest] = useRestingButtons(queue.items)

  const judge = useCallback((card, status) => {
    rest()
    resolve(card, status).catch(sayFailure)
  }, [rest, resolve])

  const waiting = queue.hasMore ? `${queue.items.length}+ posts` : countOf(queue.items.length, 'post')
  const hero = <Hero label='Waiting for review' figure={waiting} caption='Restore keeps a post. Uphold removes it and tells its author why.' />

  return (
    <>
      <PagedList
        list={queue}
        keyExtractor={cardIdOf}
        initialNumToRender={1}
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
