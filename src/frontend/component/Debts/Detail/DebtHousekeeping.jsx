import { plural, t } from '@lingui/core/macro'
import {
  mdiArchiveArrowDownOutline, mdiArchiveArrowUpOutline, mdiFileDocumentEditOutline, mdiPhoneLogOutline, mdiShieldSearch,
  mdiTrayArrowDown
} from '@mdi/js'
import { useState } from 'react'
import { kindOf } from '../../../../shared/debts/kinds.js'
import { movesUndoneWith } from '../../../../shared/debts/renewal.js'
import { formatMoney, sumBy } from '../../../../shared/money.js'
import { useDebtActions } from '../../../hooks/useDebtActions.js'
import { useDebtLog, useDebts } from '../../../hooks/useDebts.js'
import { icons } from '../../../theme/icons.js'
import { Card, ConfirmDialog, IconButton, ListRow, goBackSaying, goTo, showUndoBar } from '../../Common/index.js'
import { useExport } from '../useExport.js'

// The loan checker lists companies, and the name of a relative or a neighbour need not leave the phone.
const PERSONAL_KINDS = ['family', 'tab']

function ConfirmDelete ({ debt, onClose }) {
  const { removeDebt } = useDebtActions()
  const moves = movesUndoneWith(debt, useDebts())
  const lender = debt.lenderName
  const moved = formatMoney(sumBy(moves, move => move.amount))
  const sentences = [
    t`Its payments, other entries and log go with it. To keep them, archive the debt instead.`,
    moves.length > 0 && t`The ${moved} that moved into it goes back to the debt it came from.`
  ]
  return (
    <ConfirmDialog
      danger
      title={t`Delete ${lender}?`}
      message={sentences.filter(Boolean).join(' ')}
      confirmLabel={t`Delete`}
      onConfirm={() => goBackSaying(t`Debt deleted.`, removeDebt(debt, moves))}
      onClose={onClose}
    />
  )
}

export function DeleteDebtButton ({ debt }) {
  const [asking, setAsking] = useState(false)
  return (
    <>
      <IconButton icon={icons.delete} label={t`Delete debt`} onPress={() => setAsking(true)} />
      {asking && <ConfirmDelete debt={debt} onClose={() => setAsking(false)} />}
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
