import { t } from '@lingui/core/macro'
import { costOf } from '../../../../shared/grocery/pricing.js'
import { formatMoney, sumBy } from '../../../../shared/money.js'
import { Button, Notice, showUndoBar } from '../../Common/index.js'

/** The tab can differ after it was edited on the debt's screen, or after two phones changed the trip at once. */
export function TabDiffers ({ trip, actions }) {
  if (!trip.tab || trip.onDebt === trip.total) return null
  const onDebt = formatMoney(trip.onDebt)
  const total = formatMoney(trip.total)
  const match = () => showUndoBar(t`The debt now has ${total} for this trip.`, actions.matchTab(trip.id).undo)
  return (
    <Notice tone='warning' actions={<Button kind='quiet' onPress={match}>{t`Put ${total} on the debt`}</Button>}>
      {t`This trip comes to ${total}, but the debt has ${onDebt} for it.`}
    </Notice>
  )
}

/**
 * A receipt total hides what is ticked afterwards, which may be on that receipt or not. `tickedIds` are the earlier
 * ticks.
 */
export function TickedSinceReceipt ({ trip, tickedIds, form }) {
  const { receiptTotal, items } = trip
  const added = sumBy(items.filter(item => !tickedIds.has(item.id)), costOf)
  if (receiptTotal === undefined || added === 0 || form.values.receiptTotal !== receiptTotal) return null
  const amount = formatMoney(added)
  const total = formatMoney(receiptTotal + added)
  const raise = () => form.setValues({ receiptTotal: receiptTotal + added })
  return (
    <Notice tone='warning' actions={<Button kind='quiet' onPress={raise}>{t`Make the total ${total}`}</Button>}>
      {t`You ticked ${amount} more. If that was not on the receipt, add it to the total.`}
    </Notice>
  )
}
