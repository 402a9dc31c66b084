import { mdiBasketOutline } from '@mdi/js'
import { useState } from 'react'
import { isDaily } from '../../../../shared/grocery/units.js'
import { formatMoney } from '../../../../shared/money.js'
import { useDebt } from '../../../hooks/useDebts.js'
import { useGroceryActions } from '../../../hooks/useGroceryActions.js'
import { Button, ConfirmDialog, Notice, goTo, showUndoBar } from '../../Common/index.js'

export function FinishedNotice ({ plan }) {
  const actions = useGroceryActions(plan.period)
  const debt = useDebt(plan.debtId)
  const [asking, setAsking] = useState(false)
  const onDebt = formatMoney(plan.totals.onDebt)

  const reopen = () => showUndoBar('Trip reopened.', actions.reopen().undo)

  const buttons = (
    <>
      {debt && <Button kind='quiet' onPress={() => goTo('DebtDetail', { debtId: debt.id })}>See the debt</Button>}
      <Button kind='quiet' onPress={debt ? () => setAsking(true) : reopen}>Reopen</Button>
    </>
  )

  return (
    <>
      <Notice tone='good' title='Trip finished' actions={buttons}>
        It counts {plan.receiptTotal === undefined ? 'the items that you bought' : 'your receipt total'}{plan.items.some(isDaily) && ', and your baon'}.
        {debt && ` ${onDebt} is on ${debt.lenderName}, and reaches your budget through that debt.`}
      </Notice>
      {asking && debt && (
        <ConfirmDialog
          icon={mdiBasketOutline}
          title='Reopen this trip?'
          message={`The ${onDebt} purchase comes off ${debt.lenderName} until you finish the trip again.`}
          confirmLabel='Reopen trip'
          onConfirm={reopen}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  )
}
