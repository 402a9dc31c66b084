import { plural, t } from '@lingui/core/macro'
import { mdiCalendarArrowRight } from '@mdi/js'
import { listToCarryFrom } from '../../../../shared/grocery/lists.js'
import { formatMoney } from '../../../../shared/money.js'
import { formatPeriod } from '../../../../shared/periods.js'
import { useGroceryActions } from '../../../hooks/useGroceryActions.js'
import { useGroceryLists } from '../../../hooks/useGroceryList.js'
import { useToday } from '../../../hooks/useToday.js'
import { Button, Notice, showUndoBar } from '../../Common/index.js'

function Offer ({ ended: { period, waiting, waitingCost } }) {
  const actions = useGroceryActions(period)
  const count = waiting.length
  const dates = formatPeriod(period)
  const amount = formatMoney(waitingCost)

  function carry () {
    const { undo } = actions.carryOver(waiting)
    showUndoBar(plural(count, { 1: 'Carried over # item.', other: 'Carried over # items.' }), undo)
  }

  function drop () {
    const { undo } = actions.drop(waiting)
    showUndoBar(plural(count, { 1: 'Dropped # item.', other: 'Dropped # items.' }), undo)
  }

  const buttons = (
    <>
      <Button kind='quiet' onPress={drop}>{t`Drop`}</Button>
      <Button kind='quiet' onPress={carry}>{t`Carry over`}</Button>
    </>
  )
  const title = plural(count, { 1: `# item of ${dates} was not bought`, other: `# items of ${dates} were not bought` })
  return (
    <Notice icon={mdiCalendarArrowRight} title={title} actions={buttons}>
      {waitingCost > 0 && t`That budget counts ${amount} until you choose.`}
    </Notice>
  )
}

/** Once a period has ended, asks what to do with what was not bought in it. */
export function CarryOverOffer ({ list }) {
  const ended = listToCarryFrom(list, useGroceryLists(), useToday())
  return ended ? <Offer ended={ended} /> : null
}
