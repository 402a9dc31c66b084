import { sumBy } from '../money.js'
import { compareText } from '../text.js'
import { interestAt, monthlyInterest } from './rate.js'
import { isSmallRemainder } from './terms.js'

const LONGEST_PROJECTION = 360

const smallestBalanceFirst = (left, right) => left.balance - right.balance || compareText(left.id, right.id)
const highestRateFirst = (left, right) =>
  Number(right.monthlyRatePct) - Number(left.monthlyRatePct) || smallestBalanceFirst(left, right)

const ORDER_BY_STRATEGY = { snowball: smallestBalanceFirst, avalanche: highestRateFirst }
export const STRATEGIES = Object.keys(ORDER_BY_STRATEGY)

/** Adds a month's interest to a debt and pays what is due on it. Returns the part of its minimum that is left over. */
function payWhatIsDue ({ debt, schedule, interestOn }) {
  const before = schedule[schedule.length - 1]
  const known = before ? undefined : debt.firstMonth
  const balance = before ? before.balance : debt.balance
  const interest = known ? known.interest : Number(interestOn(BigInt(balance)))
  const owed = balance + interest
  const due = known ? known.due : debt.minPayment
  const payment = debt.dueOnce ? owed : Math.min(due, owed)
  schedule.push({ interest, payment, extra: 0, balance: owed - payment })
  return debt.dueOnce ? 0 : Math.min(due - payment, debt.minPayment)
}

function pay (row, amount) {
  row.payment += amount
  row.balance -= amount
}

/** One month for the debts still open, which are in the strategy's order. Those in `paidIds` have had their payment. */
function runMonth (open, beyondMinimums, paidIds = []) {
  const isPaid = ({ debt }) => paidIds.includes(debt.id)
  let spare = Math.max(0, beyondMinimums + sumBy(open, course => (isPaid(course) ? 0 : payWhatIsDue(course))))
  for (const course of open) {
    // A debt that is still open after its payment took whatever came down the order.
    if (isPaid(course)) {
      spare = 0
      continue
    }
    const { debt, schedule } = course
    const row = schedule[schedule.length - 1]
    row.extra = Math.min(spare, row.balance)
    pay(row, row.extra)
    spare -= row.extra
    if (isSmallRemainder(row.balance, debt.minPayment)) pay(row, row.balance)
  }
}

const isOpen = ({ debt, schedule }) => (schedule[schedule.length - 1] ?? debt).balance > 0
const recurringMinimums = courses => sumBy(courses, ({ debt }) => (debt.dueOnce ? 0 : debt.minPayment))

/**
 * A payment is no greater than its month's interest exactly when it is no greater than the next
 * month's. Asking about the next month also suits a first month that is already under way.
 */
function neverShrinks ({ debt, schedule: [first] }) {
  if (!first || first.balance === 0) return false
  return debt.minPayment + first.extra <= monthlyInterest(first.balance, debt.monthlyRatePct)
}

function summarise (course) {
  const { debt, schedule } = course
  const cleared = !isOpen(course)
  return {
    id: debt.id,
    months: cleared ? schedule.length : null,
    lastPayment: cleared ? schedule[schedule.length - 1]?.payment ?? 0 : null,
    totalInterest: cleared ? sumBy(schedule, row => row.interest) : null,
    neverAtThisAmount: neverShrinks(course),
    schedule
  }
}

/**
 * Pays debts down month by month. A debt is `{ id, balance, monthlyRatePct, minPayment }`, and may have
 * - `dueOnce`: it is paid whole in its first month, outside the monthly sum;
 * - `firstMonth: { interest, due }`: what is really still to fall and to pay in a month that is under way.
 * `lumpSum: { amount, month }` is one further payment, in a month counted from 1.
 * `underWay: { paidIds, spent }` says that month 1 has begun: those debts have had their payment and start in month 2,
 * and `spent` went to debts that it cleared.
 *
 * Figures are null for what is not cleared within 360 months. Each debt's `schedule` has a
 * `{ interest, payment, extra, balance }` a month, where `extra` is the part sent down the order.
 */
export function projectPayoff ({ debts, strategy, extraMonthly = 0, lumpSum, underWay }) {
  const inOrder = ORDER_BY_STRATEGY[strategy]
  if (!inOrder) throw new Error(`The strategy must be ${STRATEGIES.join(' or ')}, not "${strategy}".`)

  const courses = debts.map(debt => ({ debt, schedule: [], interestOn: interestAt(debt.monthlyRatePct) }))
  let open = courses.filter(isOpen).sort((left, right) => inOrder(left.debt, right.debt))
  const monthlySum = extraMonthly + recurringMinimums(open)

  let months = 0
  while (open.length > 0 && months < LONGEST_PROJECTION) {
    months += 1
    const oneOff = lumpSum?.month === months ? lumpSum.amount : 0
    const { paidIds, spent = 0 } = (months === 1 && underWay) || {}
    runMonth(open, monthlySum - recurringMinimums(open) + oneOff - spent, paidIds)
    open = open.filter(isOpen)
  }

  const results = courses.map(summarise)
  const cleared = open.length === 0
  return {
    months: cleared ? months : null,
    totalInterest: cleared ? sumBy(results, result => result.totalInterest) : null,
    monthlySum,
    debts: results
  }
}
