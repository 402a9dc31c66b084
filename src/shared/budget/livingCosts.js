import { addLine } from './lineChanges.js'
import { termsFrom } from './lineTerms.js'

/**
 * The lines for a new borrower's rent, food and fares, named by `labels`. Each may be left out.
 * Food and fares count from the period's first day, as its pay does.
 */
export function livingCostChanges ({ rent, rentDueOn, food, fares }, { labels, period, newId }) {
  const daily = { category: 'household', repeat: 'day', date: period.start }
  const monthly = { category: 'recurring', repeat: 'month', date: rentDueOn, isBill: true }
  const lines = [
    termsFrom({ ...monthly, label: labels.rent, amount: rent }, { payCycles: period.cycles }),
    { ...daily, label: labels.food, amount: food },
    { ...daily, label: labels.fares, amount: fares }
  ]
  return lines.filter(({ amount }) => amount > 0).flatMap(terms => addLine(newId(), terms))
}
