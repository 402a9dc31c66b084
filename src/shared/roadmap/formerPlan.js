// A plan saved by release 1.0 holds where each debt stood, and not its payments. They are worked out again here.
import { addMonths, dayInMonth, monthOf, monthsBetween } from '../calendar.js'
import { deriveDebt } from '../debts/debt.js'
import { termsOf } from '../debts/terms.js'
import { sumBy } from '../money.js'
import { frozenCourses } from './plan.js'
import { buildRoadmap } from './roadmap.js'

/** A debt that stands where the position says. Early payments are made again, since they still bear interest. */
function debtAt (position) {
  const { debtId, day, balance, overdue, firstDue, unusualDues = [], paidEarly = [] } = position
  const openingBalance = balance - overdue + sumBy(paidEarly, early => early.amount)
  const dues = new Map([firstDue, ...unusualDues].map(due => [due.day, due.left]))
  for (const early of paidEarly) dues.set(early.day, (dues.get(early.day) ?? 0) + early.amount)

  const firstDueOn = [...dues.keys()].sort()[0]
  const opening = { originalAmount: openingBalance, openingBalance, trackedSince: day, firstDueOn }
  const record = { id: debtId, ...termsOf(position), ...opening }
  const hasDues = position.minPayment > 0 || position.schedule
  const dueChanges = hasDues ? [...dues].map(([dueOn, amount]) => ({ id: dueOn, dueOn, amount })) : []
  const payments = paidEarly.map(early => ({ id: early.day, amount: early.amount, paidOn: day, dueOn: early.day }))
  return { ...deriveDebt(record, { dueChanges, payments }, day), payments: [] }
}

/** The courses of such a plan. It took arrears as paid at once, and counted each debt's months from its next due. */
export function coursesFromPositions ({ strategy, extraMonthly }, positions) {
  const [{ day: today }] = positions
  const firstMonths = new Map(positions.map(({ debtId, firstDue }) => [debtId, monthOf(firstDue.day)]))
  const lastDayOf = debt => index =>
    dayInMonth(addMonths(firstMonths.get(debt.id), index), debt.hasPaymentSet ? 31 : debt.dueDay)
  const quotas = new Map(positions.map(({ debtId, minPayment }) =>
    [debtId, { since: monthOf(today), sums: [], minimum: minPayment }]))
  const roadmap = buildRoadmap(positions.map(debtAt), { strategy, extraMonthly, quotas, lastDayOf }, today)
  const courses = frozenCourses(roadmap)

  return positions.map(({ debtId, overdue, minPayment }) => {
    const onlyArrears = { debtId, day: today, place: -1, days: [], amounts: [], sums: [], minimum: minPayment }
    const course = courses.find(other => other.debtId === debtId) ?? onlyArrears
    const monthsWaited = Array(Math.max(0, monthsBetween(today, firstMonths.get(debtId)))).fill(0)
    const sums = [...monthsWaited, ...course.sums]
    return { ...course, days: [today, ...course.days], amounts: [overdue, ...course.amounts], sums }
  })
}
