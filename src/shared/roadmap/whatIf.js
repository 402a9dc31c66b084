// What paying more would bring.
import { monthsBetween } from '../calendar.js'
import { MAX_CENTAVOS } from '../money.js'
import { buildRoadmap } from './roadmap.js'

export const HUNDRED_PESOS = 10_000

/** The choice that pays `sum` every month. */
export const payingMonthly = ({ choice, minimums }, sum) =>
  ({ ...choice, ceiling: sum, extraMonthly: Math.max(0, sum - minimums) })

/**
 * For a roadmap with no date, resolves to `{ sum, freeOn }`: the least monthly sum, in hundreds of pesos, that gives one.
 * The search takes a dozen long forecasts, so it waits for `pause()` before each.
 */
export async function leastSumForADate (debts, roadmap, pause) {
  async function freeOnWith (hundreds) {
    await pause?.()
    return buildRoadmap(debts, payingMonthly(roadmap, hundreds * HUNDRED_PESOS), roadmap.today).freeOn
  }

  let tooFew = Math.floor(roadmap.monthlySum / HUNDRED_PESOS)
  let enough = tooFew + 1
  let freeOn = await freeOnWith(enough)
  while (!freeOn) {
    if (enough * 2 * HUNDRED_PESOS > MAX_CENTAVOS) return undefined
    tooFew = enough
    enough *= 2
    freeOn = await freeOnWith(enough)
  }
  while (enough - tooFew > 1) {
    const middle = Math.floor((tooFew + enough) / 2)
    const day = await freeOnWith(middle)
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
