import { showUndoBar } from '../Common/index.js'

/** For an action with no form of its own to show its failure in. */
export const sayFailure = error => showUndoBar(error.message)

/** Says that something was done, and offers to reverse it with a request that may itself fail. */
export const sayDone = (message, undo) => showUndoBar(message, () => undo().then(() => showUndoBar('Undone.'), sayFailure))
