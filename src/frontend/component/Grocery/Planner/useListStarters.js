import { mdiClipboardTextOutline, mdiContentCopy, mdiStarOutline } from '@mdi/js'
import { lastListBefore } from '../../../../shared/grocery/memory.js'
import { keyOf } from '../../../../shared/grocery/names.js'
import { formatPeriod } from '../../../../shared/periods.js'
import { countOf } from '../../../../shared/text.js'
import { useGroceryActions } from '../../../hooks/useGroceryActions.js'
import { useGroceryPlanSummaries } from '../../../hooks/useGroceryPlanSummaries.js'
import { useGroceryStaples } from '../../../hooks/useGroceryPlan.js'
import { goTo, showUndoBar } from '../../Common/index.js'

const STAPLES_NAMED = 4

/** The ways to fill a list without typing, as rows: `{ icon, title, subtitle, onPress }`. */
export function useListStarters ({ id: planId, period, items }) {
  const actions = useGroceryActions(period)
  const last = lastListBefore(period, useGroceryPlanSummaries())
  const listed = new Set(items.map(keyOf))
  const missing = lines => lines.filter(line => !listed.has(keyOf(line)))
  const toCopy = missing(last?.items ?? [])
  const staples = missing(useGroceryStaples())
  const moreStaples = staples.length > STAPLES_NAMED ? ` and ${staples.length - STAPLES_NAMED} more` : ''

  return [
    toCopy.length > 0 && {
      icon: mdiContentCopy,
      title: 'Copy last list',
      subtitle: `${countOf(toCopy.length, 'item')} from ${formatPeriod(last.period)}, at the prices last paid`,
      onPress: () => showUndoBar(`Copied ${countOf(toCopy.length, 'item')}.`, actions.copy(toCopy).undo)
    },
    staples.length > 0 && {
      icon: mdiStarOutline,
      title: items.length > 0 ? 'Add missing staples' : 'Start with your staples',
      subtitle: staples.slice(0, STAPLES_NAMED).map(staple => staple.name).join(', ') + moreStaples,
      onPress: () => showUndoBar(`Added ${countOf(staples.length, 'staple')}.`, actions.copy(staples).undo)
    },
    {
      icon: mdiClipboardTextOutline,
      title: 'Paste a list',
      subtitle: 'From a chat or a note',
      onPress: () => goTo('GroceryPaste', { planId })
    }
  ].filter(Boolean)
}
