import { useMemo } from 'react'
import { removalChanges } from '../../shared/debts/changes.js'
import { historyCsv } from '../../shared/debts/historyCsv.js'
import { saveFile } from '../platform/saveFile'
import { useStore } from './useRecords.js'

/** Changes to debts and their entries, built by shared/debts. Each one returns the function that undoes it. */
export function useDebtActions () {
  const store = useStore()
  return useMemo(() => {
    const save = changes => store.commit(changes).undo
    return {
      now: () => store.now(),
      save,
      removeDebt: (debt, moves) => save([
        { collection: 'debts', id: debt.id, deleted: true },
        ...moves.map(({ id }) => ({ collection: 'payments', id, deleted: true }))
      ]),
      removeEntry: (debt, collection, id) => save(removalChanges(debt, collection, id)),
      setArchived: (debt, archived) =>
        save([{ collection: 'debts', id: debt.id, data: { archivedOn: archived ? debt.today : undefined } }]),
      exportHistory: debts =>
        saveFile({ name: `debt-history-${debts[0].today}.csv`, mimeType: 'text/csv', content: historyCsv(debts) })
    }
  }, [store])
}
