// A roadmap shares out whole months, and so may ask today for money that only comes with the next pay.
import { sumBy } from '../money.js'
import { periodHolds } from '../periods.js'

/** What a roadmap has `asked` before a payday plan's payday, and whether that `exceedsCash` and any lump sum by then. */
export function roadmapUntilPayday ({ courses, choice }, { period, cash, isCashKnown }) {
  const totalInPeriod = (sums = []) => sumBy(sums, ({ day, amount }) => (periodHolds(period, day) ? amount : 0))
  const asked = sumBy(courses, course => totalInPeriod(course.payments))
  return { asked, exceedsCash: isCashKnown && asked > cash + totalInPeriod(choice.lumpSums) }
}
