import { t } from '@lingui/core/macro'
import { useDebtActions } from '../../hooks/useDebtActions.js'
import { showUndoBar } from '../Common/index.js'

export function useExport () {
  const { exportHistory } = useDebtActions()
  return debts =>
    exportHistory(debts).catch(() => showUndoBar(t`The file could not be saved. Check that the phone has free space.`))
}
