import { groceryLineFor } from '../../shared/grocery/budgetLine.js'
import { readGroceryLists } from '../helpers/groceries.js'
import { sharedReading } from '../helpers/store/sharedReading.js'

/** `read(store, today)` gives the function from any `{ start, end }` to its grocery line. It lasts until groceries change. */
export const readGroceryLineOf = sharedReading(
  (store, today) => ({ lists: readGroceryLists(store), today }),
  ({ lists, today }) => period => groceryLineFor(period, lists, today)
)
