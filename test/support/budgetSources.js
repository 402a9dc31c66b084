import { groceryLineFor } from '../../src/shared/grocery/budgetLine.js'

export const budgetLine = (category, amount, date, repeat = 'once', more) => ({ category, label: category, amount, date, repeat, ...more })

/** What shared/budget reads: `lines`, one line's `exceptions`, derived `debts` and grocery `trips` of `[day, centavos]`. */
export function budgetSources ({ lines = [], exceptions = [], debts = [], trips = [] }) {
  const plans = trips.map(([shoppingDate, inBudget]) => ({ shoppingDate, inBudget, onDebt: 0, spent: 0 }))
  return {
    book: {
      lines: lines.map((line, index) => ({ id: `line-${index}`, ...line })),
      revisions: new Map(),
      exceptions: new Map(exceptions.map(({ lineId }) => [lineId, exceptions]))
    },
    debts,
    groceryLineOf: period => groceryLineFor(period, plans)
  }
}
