import { sumBy } from '../../src/shared/money.js'
import { periodHolds } from '../../src/shared/periods.js'

export const budgetLine = (category, amount, date, repeat = 'once', more) => ({ category, label: category, amount, date, repeat, ...more })

/** What shared/budget reads: `lines`, one line's `exceptions`, derived `debts` and grocery `trips` of `[day, centavos]`. */
export function budgetSources ({ lines = [], exceptions = [], debts = [], trips = [], today = debts[0]?.today ?? '2027-01-06' }) {
  return {
    today,
    book: {
      lines: lines.map((line, index) => ({ id: `line-${index}`, ...line })),
      revisions: new Map(),
      exceptions: new Map(exceptions.map(({ lineId }) => [lineId, exceptions]))
    },
    debts,
    groceryLineOf (period) {
      const plans = trips.filter(([day]) => periodHolds(period, day))
      return { amount: sumBy(plans, ([, amount]) => amount), onDebt: 0, spent: 0, plans }
    }
  }
}
