import { debtOnCalendar } from '../../src/shared/debts/dueCalendar.js'
import { openingPosition } from '../../src/shared/roadmap/position.js'

/** A debt for projectPayoff whose interest and first due are both still to come this month. */
export function plainDebt ({ id, balance, ...terms }) {
  const position = openingPosition({ dueDay: 20, ...terms }, balance, '2027-01-06', '2027-01-07')
  return debtOnCalendar({ ...position, debtId: id }, balance)
}
