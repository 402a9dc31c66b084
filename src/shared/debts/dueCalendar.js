// A debt's coming dues and interest on their real days, a calendar month at a time, paid as the ledger would post them.
import { cached } from '../cached.js'
import { addMonths, dayInMonth, monthOf } from '../calendar.js'
import { MAX_CENTAVOS, sumBy } from '../money.js'
import { compareText } from '../text.js'
import { interestAt } from './rate.js'
import { instalmentOf, isDueInFull, isSmallRemainder, monthlyDayAfter, scheduledDaysIn } from './terms.js'

/** What the terms alone ask for on a day. The 30th and the 31st are one day in February. */
export const usualDueOn = (day, terms) =>
  sumBy(scheduledDaysIn(monthOf(day), terms), scheduled => (scheduled === day ? instalmentOf(terms) : 0))

/** A debt due in full ends on the last due that its position names, which takes the interest to come too. */
function duesInFull ({ firstDue, unusualDues = [] }) {
  const dues = [firstDue, ...unusualDues]
  return [...dues.slice(0, -1), { day: dues.at(-1).day, left: Infinity }]
}

function instalmentsAround (month, position) {
  const { firstDue, unusualDues = [] } = position
  const usual = [...new Set(scheduledDaysIn(month, position))].filter(day => day > firstDue.day && !unusualDues.some(due => due.day === day))
  return [firstDue, ...unusualDues.filter(({ left }) => left > 0), ...usual.map(day => ({ day, left: usualDueOn(day, position) }))]
}

/** The `days` and `amounts` of a month whose dues are not simply one instalment each. */
function unusualDuesIn (month, position) {
  const dues = (isDueInFull(position) ? duesInFull(position) : instalmentsAround(month, position))
    .filter(({ day }) => day.startsWith(month))
    .sort((left, right) => compareText(left.day, right.day))
  return { days: dues.map(({ day }) => day), amounts: dues.map(({ left }) => left) }
}

/**
 * Each month that has a due, as `{ days, amounts?, charges }`. A charge of interest is put `before` the first due
 * that follows it, so one that comes after a month's last due is `carried` to the next.
 */
function * monthsOf (position) {
  const { day: today, monthlyRatePct, dueDay, firstDue, unusualDues = [], paidEarly = [] } = position
  const { interestFrom = monthlyDayAfter(today, dueDay) } = position
  const firstCharged = monthOf(interestFrom)
  const lastUnusual = [firstDue, ...unusualDues].map(({ day }) => day).sort().at(-1)
  const bearsInterest = Number(monthlyRatePct) > 0
  const waiting = []
  for (let month = monthOf(today < firstDue.day ? today : firstDue.day); ; month = addMonths(month, 1)) {
    if (bearsInterest && month >= firstCharged) waiting.push(month === firstCharged ? interestFrom : dayInMonth(month, dueDay))
    const scheduled = scheduledDaysIn(month, position)
    const isUsual = month > lastUnusual && scheduled[0] !== scheduled[1]
    const { days, amounts } = isUsual ? { days: scheduled } : unusualDuesIn(month, position)
    if (days.length === 0) continue

    const charges = []
    for (let before = 0; before < days.length && waiting.length > 0; before++) {
      while (waiting.length > 0 && waiting[0] <= days[before]) {
        const day = waiting.shift()
        charges.push({ day, before, carried: day < month, paidEarly: paidEarly.find(early => early.day === day)?.amount ?? 0 })
      }
    }
    yield { days, amounts, charges }
  }
}

const calendarOf = cached(position => ({ months: [], later: monthsOf(position) }))

/** Counted from 0. Every projection over one position shares its months. */
function monthAt (calendar, index) {
  while (calendar.months.length <= index) calendar.months.push(calendar.later.next().value)
  return calendar.months[index]
}

/**
 * A position as a debt for projectPayoff, owing `balance`. Its rows also hold the month's `dues`, the `count` of them
 * that were paid, and any `earlierInterest`: the `{ day, amount }` of each charge that fell in an earlier month.
 */
export function debtOnCalendar (position, balance) {
  const { debtId, monthlyRatePct, minPayment } = position
  const calendar = calendarOf(position)
  const dueOnce = isDueInFull(position)
  const instalment = instalmentOf(position)
  const minimum = dueOnce ? 0 : instalment
  const interestOn = interestAt(monthlyRatePct)

  function payMonth (opening, index) {
    const dues = monthAt(calendar, index)
    const { days, amounts, charges } = dues
    let earlierInterest
    let charged = 0
    let owed = opening
    let asked = 0
    let payment = 0
    let count = 0
    for (let due = 0; due < days.length; due++) {
      const amount = amounts ? amounts[due] : instalment
      asked += amount
      if (owed === 0) continue
      while (charged < charges.length && charges[charged].before === due) {
        const { day, carried, paidEarly } = charges[charged++]
        const interest = Math.min(Number(interestOn(BigInt(owed + paidEarly))), Math.max(0, MAX_CENTAVOS - owed))
        if (carried) earlierInterest = [...earlierInterest ?? [], { day, amount: interest }]
        owed += interest
      }
      // The last due's remainder is weighed after the month's extra, which goes with it.
      const settles = due < days.length - 1 && isSmallRemainder(owed - amount, minimum)
      const paid = settles ? owed : Math.min(owed, amount)
      payment += paid
      owed -= paid
      count++
    }
    const interest = owed + payment - opening
    return { interest, payment, extra: 0, balance: owed, unused: Math.max(0, asked - payment), dues, count, earlierInterest }
  }

  return { id: debtId, balance, monthlyRatePct, minPayment, instalment: minimum, dueOnce, payMonth }
}

/** What a position's dues ask for in a month of its projection, counted from 0. */
export function askedIn (position, index) {
  const { days, amounts } = monthAt(calendarOf(position), index)
  return amounts ? sumBy(amounts, amount => amount) : days.length * instalmentOf(position)
}

export const lastPaidIn = ({ dues, count }) => dues.days[count - 1]

/** A projected month's payments as `{ day, amount, extra }`. The extra goes with the last. */
export function paymentsIn (row, terms) {
  const { dues, count, payment, extra } = row
  const earlier = dues.days.slice(0, count - 1).map((day, due) => ({ day, amount: dues.amounts?.[due] ?? instalmentOf(terms), extra: 0 }))
  return [...earlier, { day: lastPaidIn(row), amount: payment - sumBy(earlier, ({ amount }) => amount), extra }]
}
