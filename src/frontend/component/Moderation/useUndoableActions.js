import { useMemo } from 'react'
import { useModeratorActions } from '../../hooks/useModeration.js'
import { sayDone } from '../Forum/feedback.js'
import { ACTION_WORDS } from './actionWords.js'

const ACTION_BY_STATUS = { upheld: 'uphold', dismissed: 'dismiss' }

/** A moderator's actions, each followed by the undo bar. */
export function useUndoableActions () {
  const { act, resolve, undo } = useModeratorActions()
  return useMemo(() => {
    const offerUndo = action => ({ actionId }) => sayDone(ACTION_WORDS[action], () => undo(actionId))
    return {
      act: (target, action, details) => act(target, action, details).then(offerUndo(action)),
      resolve: (card, status) => resolve(card, status).then(offerUndo(ACTION_BY_STATUS[status]))
    }
  }, [act, resolve, undo])
}
