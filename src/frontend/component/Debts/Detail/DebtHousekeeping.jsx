import { mdiArchiveArrowDownOutline, mdiArchiveArrowUpOutline, mdiFileDocumentEditOutline, mdiPhoneLogOutline, mdiTrayArrowDown } from '@mdi/js'
import { useState } from 'react'
import { formatMoney } from '../../../../shared/money.js'
import { countOf } from '../../../../shared/text.js'
import { useDebtActions } from '../../../hooks/useDebtActions.js'
import { useDebtLog } from '../../../hooks/useDebts.js'
import { icons } from '../../../theme/icons.js'
import { Card, ConfirmDialog, IconButton, ListRow, goBackSaying, goTo, showUndoBar } from '../../Common/index.js'
import { useExport } from '../useExport.js'

export function DeleteDebtButton ({ debt }) {
  const { remove } = useDebtActions()
  const [asking, setAsking] = useState(false)

  const deleteDebt = () => goBackSaying('Debt deleted.', remove('debts', debt.id))

  return (
    <>
      <IconButton icon={icons.delete} label='Delete debt' onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmDialog
          danger
          title={`Delete ${debt.lenderName}?`}
          message={`Its ${countOf(debt.payments.length, 'payment')}, other entries and log go with it. To keep them, archive the debt instead.`}
          confirmLabel='Delete'
          onConfirm={deleteDebt}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  )
}

export function LenderContact ({ debt }) {
  const { length } = useDebtLog(debt.id)
  return (
    <Card flush>
      <ListRow
        icon={mdiPhoneLogOutline}
        title='Private log'
        subtitle={length > 0 ? countOf(length, 'entry', 'entries') : 'Calls, texts and promises'}
        endIcon={icons.next}
        onPress={() => goTo('DebtLog', { debtId: debt.id })}
      />
      <ListRow icon={mdiFileDocumentEditOutline} title='Write a letter' endIcon={icons.next} onPress={() => goTo('DocumentForm', { debtId: debt.id })} />
    </Card>
  )
}

export function DebtHousekeeping ({ debt }) {
  const { setArchived } = useDebtActions()
  const exportHistory = useExport()
  const archived = debt.status === 'archived'
  const stillOwed = debt.status === 'active' && `The ${formatMoney(debt.balance)} still owed leaves your total, dues and reminders.`
  return (
    <Card flush>
      <ListRow icon={mdiTrayArrowDown} title='Export history as CSV' onPress={() => exportHistory([debt])} />
      <ListRow
        icon={archived ? mdiArchiveArrowUpOutline : mdiArchiveArrowDownOutline}
        title={archived ? 'Take out of the archive' : 'Archive'}
        subtitle={stillOwed}
        onPress={() => showUndoBar(archived ? 'Back in your list.' : 'Debt archived.', setArchived(debt, !archived))}
      />
    </Card>
  )
}
