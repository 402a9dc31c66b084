// A stored position may give its coming interest as one sum, `firstDue.interest`, in place of `interestFrom` and `paidEarly`.
// The sum is all that falls until a month's worth of dues has been paid.
import { monthlyInterest } from '../debts/rate.js'
import { instalmentOf, instalmentsPerMonth, isDueInFull, monthlyDayAfter } from '../debts/terms.js'
import { scaleMoney, sumBy } from '../money.js'
import { dueDaysAfter } from './position.js'

// A balance on which any rate gives whole centavos.
const ROUND_BALANCE = 1_000_000

/** The dues that the sum covers, which end sooner if the debt does. */
function coveredDues (position) {
  const { balance, overdue, firstDue } = position
  const dues = [firstDue]
  if (isDueInFull(position)) return dues
  const [count, months] = instalmentsPerMonth(position)
  const laterDays = dueDaysAfter(position, firstDue.day)
  while (dues.length < count / months && sumBy(dues, due => due.left) < balance - overdue + firstDue.interest) {
    dues.push({ day: laterDays.next().value, left: instalmentOf(position) })
  }
  return dues
}

/** The position with its sum charged on the last interest day that it covers, as interest on what is owed and on `paidEarly`. */
export function withInterestDays (position) {
  const { balance, overdue, dueDay, monthlyRatePct, firstDue: { interest } } = position
  if (interest === undefined || Number(monthlyRatePct) === 0) return position

  const dues = coveredDues(position)
  const days = [monthlyDayAfter(position.day, dueDay)]
  while (days.at(-1) <= dues.at(-1).day) days.push(monthlyDayAfter(days.at(-1), dueDay))
  const [uncovered, day, dayBefore] = days.reverse()
  if (!day || interest === 0) return { ...position, interestFrom: uncovered }
  // Over February, a month's worth of dues can hold two interest days, and an extra payment may fall between them.
  if (dayBefore >= dues[0].day) return { ...position, interestFrom: dayBefore }

  const owed = balance - overdue - sumBy(dues, due => (due.day < day ? due.left : 0))
  if (monthlyInterest(owed, monthlyRatePct) >= interest) return { ...position, interestFrom: day }
  const chargedOn = scaleMoney(interest, ROUND_BALANCE, monthlyInterest(ROUND_BALANCE, monthlyRatePct))
  return { ...position, interestFrom: day, paidEarly: [{ day, amount: chargedOn - owed }] }
}
