import { t } from '@lingui/core/macro'
import { mdiBasketOutline } from '@mdi/js'
import { formatShortDay } from '../../../../shared/calendar.js'
import { lineOf } from '../../../../shared/grocery/memory.js'
import { Button, IconDialog, showUndoBar } from '../../Common/index.js'

/** Unticking rice because it is needed again must not wipe out what was paid for it. */
export function UntickDialog ({ item, actions, onClose }) {
  const { name } = item
  const date = formatShortDay(item.day)

  function answer (message, { undo }) {
    onClose()
    showUndoBar(message, undo)
  }

  const buttons = (
    <>
      <Button grow onPress={() => answer(t`${name} is on the list again.`, actions.add(lineOf(item)))}>{t`I need more`}</Button>
      <Button grow kind='secondary' onPress={() => answer(t`Took ${name} off that trip.`, actions.unbuy(item))}>{t`I did not buy it`}</Button>
      <Button grow kind='quiet' onPress={onClose}>{t`Cancel`}</Button>
    </>
  )
  return <IconDialog icon={mdiBasketOutline} title={name} message={t`You bought this on ${date}.`} actions={buttons} onClose={onClose} />
}
