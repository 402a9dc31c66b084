// What paying more would bring.
import { monthsBetween } from '../calendar.js'
import { MAX_CENTAVOS } from '../money.js'
import { buildRoadmap } from './roadmap.js'

export const HUNDRED_PESOS = 10_000

/** The choice that pays `sum` every month. */
export const payingMonthly = ({ choice, minimums }, sum) =>
  ({ ...choice, ceiling: sum, extraMonthly: Math.max(0, sum - minimums) })

/** For a roadmap with no date: `{ sum, freeOn }` for the least monthly sum, in hundreds of pesos, that gives one. */
export function leastSumForADate (debts, roadmap) {
  const freeOnWith = hundreds =>
    buildRoadmap(debts, payingMonthly(roadmap, hundreds * HUNDRED_PESOS), roadmap.today).freeOn
  let tooFew = Math.floor(roadmap.monthlySum / HUNDRED_PESOS)
  let enough = tooFew + 1
  let freeOn
  while (!(freeOn = freeOnWith(enough))) {
    if (enough * 2 * HUNDRED_PESOS > MAX_CENTAVOS) return undefined
    tooFew = enough
    enough *= 2
  }
  while (enough - tooFew > 1) {
    const middle = Math.floor((tooFew + enough) / 2)
    const day = freeOnWith(middle)
    if (day) [enough, freeOn] = [middle, day]
    else tooFew = middle
  }
  return { sum: enough * HUNDRED_PESOS, freeOn }
}

/** What `better` saves over `base`, both roadmaps or both courses. Null unless both come to an end. */
export function savingOver (base, better) {
  if (base.freeOn === null || better.freeOn === null) return null
  const charges = base.interest + base.lateCharges - better.interest - better.lateCharges
  return { months: monthsBetween(better.freeOn, base.freeOn), charges }
}

/** The next December 24, by which 13th-month pay is in. */
export function thirteenthPayDay (today) {
  const year = Number(today.slice(0, 4))
  return today <= `${year}-12-24` ? `${year}-12-24` : `${year + 1}-12-24`
}
