import { periodHolds } from '../periods.js'
import { baonIn } from './baon.js'
import { nearestDay } from './plans.js'

/**
 * @typedef {object} GroceryLine What groceries come to in a range of days. A trip counts on its own day, baon on each
 * school day, and what is still to buy on today or on its list's nearest day. A household's list may have a day
 * `countsFrom`, before which neither of the last two counts.
 * @property {number} amount What comes out of room.
 * @property {number} onDebt What went on a tab or card, and reaches room only through that debt.
 * @property {number} spent What is already bought, in cash and on a tab alike.
 * @property {List[]} plans The lists that have a part in it, oldest first.
 */
export function groceryLineFor (range, lists, today) {
  const line = { amount: 0, onDebt: 0, spent: 0 }
  const counted = new Set()

  for (const list of lists) {
    for (const trip of list.trips) {
      if (trip.isEmpty || !periodHolds(range, trip.day)) continue
      line.amount += trip.spent - trip.onDebt
      line.onDebt += trip.onDebt
      line.spent += trip.spent
      counted.add(list)
    }
    const hasWaiting = list.waiting.length > 0 && list.period.end >= (list.countsFrom ?? '')
    if (hasWaiting && periodHolds(range, nearestDay(list.period, today))) {
      line.amount += list.waitingCost
      counted.add(list)
    }
  }
  for (const { amount, bought, list } of baonIn(range, lists)) {
    line.amount += amount
    if (bought) line.spent += amount
    counted.add(list)
  }
  return { ...line, plans: lists.filter(list => counted.has(list)) }
}
