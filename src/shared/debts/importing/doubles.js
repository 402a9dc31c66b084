// Finds the rows of a sheet that were brought in, or typed, before.
import { nameKey } from '../../text.js'

/**
 * Each debt that is already kept stands for one row of its lender, so a second loan from one lender is still new.
 * Rows with the same balance as a debt claim it first.
 */
export function findDoubles (rows, debts) {
  const unclaimed = new Set(debts)
  const doubles = new Set()
  const isSameLender = (row, debt) => row.key === debt.importedAs || row.key === nameKey(debt.lenderName)
  const isSameAmount = ({ values }, debt) => [debt.openingBalance, debt.balance].includes(values.balance)
  for (const isAlike of [isSameAmount, () => true]) {
    for (const row of rows) {
      const debt = !doubles.has(row) && [...unclaimed].find(debt => isSameLender(row, debt) && isAlike(row, debt))
      if (!debt) continue
      unclaimed.delete(debt)
      doubles.add(row)
    }
  }
  return doubles
}
