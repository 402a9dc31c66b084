// Browser tabs share one storage. Each write names the copy that it replaced, so that a tab's unseen edit is noticed.
import { mergeRecords } from '../../../shared/records/merge.js'
import { isSameCopy, versionOf } from '../../../shared/records/versions.js'
import { asUnsent, isMarked, setAsideIfForeign } from './rows.js'

/** A text that is equal only for copies made of the same writes. `entry` may be missing. */
export const copyIdOf = entry => entry && versionOf(entry) + (entry.versions ? JSON.stringify(entry.versions) : '')

/** What to keep when `written`, made over the copy `replacedCopyId`, meets `held`, which may be missing. */
export function reconcile (held, written, replacedCopyId) {
  if (!held || isSameCopy(held, written) || copyIdOf(held) === replacedCopyId) return written
  const merged = mergeRecords(held, written)
  if (merged === held || merged === written) return merged
  return setAsideIfForeign(isMarked(held) || isMarked(written) ? asUnsent(merged) : merged)
}
