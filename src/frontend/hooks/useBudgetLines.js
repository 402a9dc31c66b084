import { t } from '@lingui/core/macro'
import { useMemo } from 'react'
import { addLine, changeOnce, changeOnward, endOnward } from '../../shared/budget/lineChanges.js'
import { answersFrom, termsFrom } from '../../shared/budget/lineTerms.js'
import { livingCostChanges } from '../../shared/budget/livingCosts.js'
import { occurrenceOn } from '../../shared/budget/occurrences.js'
import { readBudgetBook } from '../helpers/budgetBook.js'
import { newId } from '../platform/ids'
import { useStore, useStoreReading } from './useRecords.js'

export const useBudgetBook = () => useStoreReading(readBudgetBook)

function actionsOn (store) {
  function historyOf (lineId) {
    const line = store.get('budgetLines', lineId)
    if (!line) throw new Error(t`This line was deleted on another phone.`)
    const childrenIn = collection => store.groups(collection, 'lineId').get(lineId) ?? []
    return { line, revisions: childrenIn('budgetRevisions'), exceptions: childrenIn('budgetExceptions') }
  }

  /** Only what the form changed is applied, to the line as it stands now. */
  function edit (opened, changed) {
    const history = historyOf(opened.lineId)
    const occurrence = occurrenceOn(history, opened.on) ?? opened
    const terms = termsFrom(answersFrom(occurrence), { edited: occurrence })
    return store.commit(changeOnward(occurrence, history, { ...terms, ...changed }))
  }

  return {
    find: (lineId, on) => store.get('budgetLines', lineId) && occurrenceOn(historyOf(lineId), on),
    add: (id, terms) => store.commit(addLine(id, terms)),
    changeOnce: (occurrence, fields) => store.commit(changeOnce(occurrence, historyOf(occurrence.lineId), fields)),
    addLivingCosts: (answers, setting) => store.commit(livingCostChanges(answers, { ...setting, newId })),
    changeOnward: edit,
    endOnward: occurrence => store.commit(endOnward(occurrence, historyOf(occurrence.lineId)))
  }
}

/** Finds an occurrence and changes lines. Each change returns `{ undo }`. */
export function useBudgetLineActions () {
  const store = useStore()
  return useMemo(() => actionsOn(store), [store])
}
