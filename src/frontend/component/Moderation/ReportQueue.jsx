import { plural, t } from '@lingui/core/macro'
import { mdiCheckAll } from '@mdi/js'
import { useCallback, useState } from 'react'
import { useDebounced } from '../../hooks/useDebounced.js'
import { useForumBadge } from '../../hooks/useForumBadge.js'
import { cardIdOf, useReportQueue } from '../../hooks/useModeration.js'
import { Band, EmptyState, Txt } from '../Common/index.js'
import { sayFailure } from '../Forum/feedback.js'
import { PagedList } from '../Forum/PagedList.jsx'
import { SuspendSheet } from './Dialogs/ActionSheets.jsx'
import { RestoreAllDialog } from './Dialogs/RestoreAllDialog.jsx'
import { ReportCard } from './ReportCard.jsx'
import { useUndoableActions } from './useUndoableActions.js'

const REST_MS = 400

const targetOfCard = ({ targetType, targetId }) => ({ targetType, targetId })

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
  const [restored, setRestored] = useState(null)
  const [isResting, rest] = useRestingButtons(queue.items)

  const judge = useCallback((card, status) => {
    rest()
    resolve(card, status).catch(sayFailure)
  }, [rest, resolve])

  const counted = useForumBadge().queue
  const waiting = queue.hasMore ? Math.max(counted, queue.items.length) : queue.items.length
  const band = (
    <Band label={t`Waiting for review`} figure={plural(waiting, { 1: '# post', other: '# posts' })}>
      <Txt variant='small' tone='muted'>{t`Keep shows a post to members. Remove hides it and tells its author why.`}</Txt>
    </Band>
  )

  return (
    <>
      <PagedList
        list={queue}
        keyExtractor={cardIdOf}
        initialNumToRender={1}
        header={<>{switcher}{queue.items.length > 0 && band}</>}
        renderItem={({ item }) => (
          <ReportCard
            card={item}
            isResting={isResting}
            onResolve={judge}
            onSuspend={setSuspect}
            onRestoreAll={setRestored}
          />
        )}
        empty={
          <EmptyState icon={mdiCheckAll} title={t`Nothing to review.`} message={t`New reports show here as they come.`} />
        }
      />
      {suspect && <SuspendSheet target={targetOfCard(suspect)} author={suspect.author} onClose={() => setSuspect(null)} />}
      {restored && (
        <RestoreAllDialog
          target={targetOfCard(restored)}
          alsoHiddenCount={restored.alsoHiddenCount}
          onClose={() => setRestored(null)}
        />
      )}
    </>
  )
}
