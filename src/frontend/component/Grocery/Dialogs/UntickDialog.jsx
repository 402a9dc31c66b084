import { t } from '@lingui/core/macro'
import { mdiBasketOutline } from '@mdi/js'
import { formatShortDay } from '../../../../shared/calendar.js'
import { lineOf } from '../../../../shared/grocery/memory.js'
import { NOT_YOUR_TRIP } from '../../../../shared/household/records.js'
import { Button, IconDialog, Txt, showUndoBar } from '../../Common/index.js'
import { describeWhoDidIt } from '../../Household/memberWords.js'

/** Unticking rice because it is needed again must not wipe out what was paid for it. */
export function UntickDialog ({ item, actions, onClose }) {
  const { name, otherMember } = item
  const date = formatShortDay(item.day)

  function answer (message, { undo }) {
    onClose()
    showUndoBar(message, undo)
  }

  const buttons = (
    <>
      <Button grow onPress={() => answer(t`${name} is on the list again.`, actions.add(lineOf(item)))}>
        {t`I need more`}
      </Button>
      {!otherMember && (
        <Button grow kind='secondary' onPress={() => answer(t`Took ${name} off that trip.`, actions.unbuy(item))}>
          {t`I did not buy it`}
        </Button>
      )}
      <Button grow kind='quiet' onPress={onClose}>{t`Cancel`}</Button>
    </>
  )
  const message = describeWhoDidIt(item) ?? t`You bought this on ${date}.`
  return (
    <IconDialog icon={mdiBasketOutline} title={name} message={message} actions={buttons} onClose={onClose}>
      {otherMember && <Txt variant='small' tone='muted' centered>{NOT_YOUR_TRIP}</Txt>}
    </IconDialog>
  )
}
