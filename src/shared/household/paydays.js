// A household's lists follow its starter's paydays, of which it learns the dates and nothing more.
import { paydaysAround } from '../periods.js'

/** Without `varies`, which tells how someone earns, and without any field that we do not know. */
export const datesOfCycle = ({ every, weekday, on, days, from }) => ({ every, weekday, on, days, from })

const paydaysOf = ({ every, weekday, on, days }) => JSON.stringify([every, weekday, on, days])

/**
 * The household's cycles after its starter's paydays changed, or undefined if they did not. New paydays apply only
 * after today, since moving the days of a past list would change the other members' past budgets.
 */
export function cyclesFollowing (householdCycles, ownCycles, today) {
  const wanted = ownCycles.at(-1)
  if (paydaysOf(wanted) === paydaysOf(householdCycles.at(-1))) return undefined
  const begun = householdCycles.filter(({ from }) => !from || from <= today)
  if (paydaysOf(wanted) === paydaysOf(begun.at(-1))) return begun
  const from = wanted.from > today ? wanted.from : paydaysAround(wanted, today)[1]
  return [...begun, { ...datesOfCycle(wanted), from }]
}
