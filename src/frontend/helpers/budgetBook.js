import { sharedReading } from './store/sharedReading.js'

/** Every budget line with its changes, as shared/budget reads them. */
export const readBudgetBook = sharedReading(
  store => ({
    lines: store.list('budgetLines'),
    revisions: store.groups('budgetRevisions', 'lineId'),
    exceptions: store.groups('budgetExceptions', 'lineId')
  }),
  book => book
)
