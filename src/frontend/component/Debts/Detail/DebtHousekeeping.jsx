import { plural, t } from '@lingui/core/macro'
import {
  mdiArchiveArrowDownOutline, mdiArchiveArrowUpOutline, mdiFileDocumentEditOutline, mdiPhoneLogOutline, mdiShieldSearch,
  mdiTrayArrowDown
} from '@mdi/js'
import { useState } from 'react'
import { kindOf } from '../../../../shared/debts/kinds.js'
import { formatMoney } from '../../../../shared/money.js'
import { useDebtActions } from '../../../hooks/useDebtActions.js'
import { useDebtLog } from '../../../hooks/useDebts.js'
import { icons } from '../../../theme/icons.js'
import { Card, ConfirmDialog, IconButton, ListRow, goBackSaying, goTo, showUndoBar } from '../../Common/index.js'
import { useExport } from '../useExport.js'

// The loan checker lists companies, and the name of a relative or a neighbour need not leave the phone.
const PERSONAL_KINDS = ['family', 'tab']

export function DeleteDebtButton ({ debt }) {
  const { removeDebt } = useDebtActions()
  const [asking, setAsking] = useState(false)

  const lender = debt.lenderName
  const deleteDebt = () => goBackSaying(t`Debt deleted.`, removeDebt(debt))

  return (
    <>
      <IconButton icon={icons.delete} label={t`Delete debt`} onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmDialog
          danger
          title={t`Delete ${lender}?`}
          message={t`Its payments, other entries and log go with it. To keep them, archive the debt instead.`}
          confirmLabel={t`Delete`}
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
        title={t`Private log`}
        subtitle={length > 0 ? plural(length, { 1: '# entry', other: '# entries' }) : t`Calls, texts and promises`}
        endIcon={icons.next}
        onPress={() => goTo('DebtLog', { debtId: debt.id })}
      />
      <ListRow
        icon={mdiFileDocumentEditOutline}
        title={t`Write a letter`}
        endIcon={icons.next}
        onPress={() => goTo('DocumentForm', { debtId: debt.id })}
      />
      {!PERSONAL_KINDS.includes(kindOf(debt)) && (
        <ListRow
          icon={mdiShieldSearch}
          title={t`Check this lender`}
          endIcon={icons.next}
          onPress={() => goTo('LoanChecker', { q: debt.lenderName })}
        />
      )}
    </Card>
  )
}

export function DebtHousekeeping ({ debt }) {
  const { setArchived } = useDebtActions()
  const exportHistory = useExport()
  const archived = debt.status === 'archived'
  const balance = formatMoney(debt.balance)
  const stillOwed = debt.status === 'active' && t`The ${balance} still owed leaves your total, dues and reminders.`
  return (
    <Card flush>
      <ListRow icon={mdiTrayArrowDown} title={t`Export history as CSV`} onPress={() => exportHistory([debt])} />
      <ListRow
        icon={archived ? mdiArchiveArrowUpOutline : mdiArchiveArrowDownOutline}
        title={archived ? t`Take out of the archive` : t`Archive`}
        subtitle={stillOwed}
        onPress={() => showUndoBar(archived ? t`Back in your list.` : t`Debt archived.`, setArchived(debt, !archived))}
      />
    </Card>
  )
}
