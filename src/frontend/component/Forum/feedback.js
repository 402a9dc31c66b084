import { showUndoBar } from '../Common/index.js'

/** For an action with no form of its own to show its failure in. */
export const sayFailure = error => showUndoBar(error.message)

/** Says that something was done, and offers to reverse it with a request that may itself fail. */
export const sayDone = (message, undo) => showUndoBar(message, () => undo().then(() => showUndoBar('Undone.'), sayFailure))

/** For a post whose composer was closed while it was on its way. */
export const sayLateAnswer = error => showUndoBar(error ? `${error.message} Your draft is kept.` : 'Posted.')
