import { plural, t } from '@lingui/core/macro'
import { mdiClipboardTextOutline, mdiContentCopy, mdiStarOutline } from '@mdi/js'
import { lastListBefore } from '../../../../shared/grocery/lists.js'
import { linesMissingFrom } from '../../../../shared/grocery/merging.js'
import { formatPeriod } from '../../../../shared/periods.js'
import { useGroceryActions } from '../../../hooks/useGroceryActions.js'
import { useGroceryLists, useGroceryStaples } from '../../../hooks/useGroceryList.js'
import { goTo, showUndoBar } from '../../Common/index.js'

const STAPLES_NAMED = 4

function copyRow (last, lines, actions) {
  const count = lines.length
  const dates = formatPeriod(last.period)
  return {
    icon: mdiContentCopy,
    title: t`Copy last list`,
    subtitle: plural(count, {
      1: `# item from ${dates}, at the price last paid`,
      other: `# items from ${dates}, at the prices last paid`
    }),
    onPress: () => showUndoBar(plural(count, { 1: 'Copied # item.', other: 'Copied # items.' }), actions.copy(lines).undo)
  }
}

function staplesRow (list, staples, actions) {
  const count = staples.length
  const names = staples.slice(0, STAPLES_NAMED).map(staple => staple.name).join(', ')
  const more = count - STAPLES_NAMED
  return {
    icon: mdiStarOutline,
    title: list.items.length > 0 ? t`Add missing staples` : t`Start with your staples`,
    subtitle: more > 0 ? t`${names} and ${more} more` : names,
    onPress: () =>
      showUndoBar(plural(count, { 1: 'Added # staple.', other: 'Added # staples.' }), actions.copy(staples).undo)
  }
}

/** The ways to fill a list without typing, as rows: `{ icon, title, subtitle, onPress }`. */
export function useListStarters (list) {
  const actions = useGroceryActions(list.period)
  const last = lastListBefore(list.period, useGroceryLists())
  const toCopy = linesMissingFrom(list.items, last?.items ?? [])
  const staples = linesMissingFrom(list.items, useGroceryStaples())

  return [
    toCopy.length > 0 && copyRow(last, toCopy, actions),
    staples.length > 0 && staplesRow(list, staples, actions),
    {
      icon: mdiClipboardTextOutline,
      title: t`Paste a list`,
      subtitle: t`From a chat or a note`,
      onPress: () => goTo('GroceryPaste', { planId: list.id })
    }
  ].filter(Boolean)
}
