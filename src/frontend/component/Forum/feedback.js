import { t } from '@lingui/core/macro'
import { showUndoBar } from '../Common/index.js'

/** For an action with no form of its own to show its failure in. */
export const sayFailure = error => showUndoBar(error.message)

/** Waits for the request that reverses something, which may itself fail. */
export const sayUndone = request => request.then(() => showUndoBar(t`Undone.`), sayFailure)

/** Says that something was done, and offers to reverse it. */
export const sayDone = (message, undo) => showUndoBar(message, () => sayUndone(undo()))

/** For a post whose composer was closed while it was on its way. */
export function sayLateAnswer (error, post) {
  const problem = error?.message
  if (error) showUndoBar(t`${problem} Your draft is kept.`)
  else showUndoBar(post.hidden ? t`Sent. A moderator will read it before it shows.` : t`Posted.`)
}
