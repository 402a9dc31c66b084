import { groceryLineFor } from '../../shared/grocery/budgetLine.js'
import { sharedReading } from '../helpers/store/sharedReading.js'
import { readPlanSummaries } from './useGroceryPlanSummaries.js'

/** `read(store, today)` gives the function from any `{ start, end }` to its grocery line. It lasts until groceries change. */
export const readGroceryLineOf = sharedReading(
  (store, today) => ({ summaries: readPlanSummaries(store), today }),
  ({ summaries, today }) => period => groceryLineFor(period, summaries, today)
)
