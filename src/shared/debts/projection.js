import { sumBy } from '../money.js'
import { compareText } from '../text.js'
import { monthlyInterest } from './rate.js'
import { isSmallRemainder } from './terms.js'

const LONGEST_PROJECTION = 360

const smallestBalanceFirst = (left, right) => left.balance - right.balance || compareText(left.id, right.id)
const highestRateFirst = (left, right) =>
  Number(right.monthlyRatePct) - Number(left.monthlyRatePct) || smallestBalanceFirst(left, right)

const ORDER_BY_STRATEGY = { snowball: smallestBalanceFirst, avalanche: highestRateFirst }
export const STRATEGIES = Object.keys(ORDER_BY_STRATEGY)

/** Starts a debt's next month, and returns what its dues leave for other debts. */
function payWhatIsDue ({ debt, schedule }) {
  const row = debt.payMonth((schedule[schedule.length - 1] ?? debt).balance, schedule.length)
  schedule.push(row)
  return debt.dueOnce ? 0 : row.unused
}

function pay (row, amount) {
  row.payment += amount
  row.balance -= amount
}

/** One month for the debts still open, which are in the strategy's order. Some may have had their payment. */
function runMonth (open, beyondMinimums, month) {
  const isPaid = ({ monthsAhead }) => month <= monthsAhead
  let spare = Math.max(0, beyondMinimums + sumBy(open, course => (isPaid(course) ? 0 : payWhatIsDue(course))))
  for (const course of open) {
    // A debt that is still open after its payment took whatever came down the order.
    if (isPaid(course)) {
      spare = 0
      continue
    }
    const { debt, schedule } = course
    const row = schedule[schedule.length - 1]
    row.extra = debt.dueOnce ? 0 : Math.min(spare, row.balance)
    pay(row, row.extra)
    spare -= row.extra
    if (isSmallRemainder(row.balance, debt.instalment)) {
      row.remainder = row.balance
      pay(row, row.remainder)
    }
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
    totalInterest: cleared ? sumBy(schedule, row => row.interest) : null,
    neverAtThisAmount: neverShrinks(course),
    schedule
  }
}

/**
 * Pays debts down month by month. Each is as debtOnCalendar makes it, and one that is `dueOnce` is paid outside the monthly sum.
 * `lumpSum: { amount, month }` is one further payment, in a month counted from 1.
 * `underWay: { startedWith, monthsAhead, spent }` carries a plan on. By id, it has the balances that fixed the order and
 * how many months' payments a debt has already had. `spent` is what is already gone of each month's sum.
 *
 * Figures are null for what is not cleared within 360 months. Each debt's `schedule` has a
 * `{ interest, payment, extra, balance }` a month, where `extra` is the part sent down the order.
 * The last also has the small `remainder` that it settles.
 */
export function projectPayoff ({ debts, strategy, extraMonthly = 0, lumpSum, underWay = {} }) {
  const inOrder = ORDER_BY_STRATEGY[strategy]
  if (!inOrder) throw new Error(`The strategy must be ${STRATEGIES.join(' or ')}, not "${strategy}".`)

  const { startedWith, monthsAhead, spent } = underWay
  const courses = debts.map(debt => ({ debt, schedule: [], monthsAhead: monthsAhead?.[debt.id] ?? 0 }))
  const atStart = ({ debt }) => ({ ...debt, balance: startedWith?.[debt.id] ?? debt.balance })
  let open = courses.filter(isOpen).sort((left, right) => inOrder(atStart(left), atStart(right)))
  const monthlySum = extraMonthly + recurringMinimums(open)

  let months = 0
  while (open.length > 0 && months < LONGEST_PROJECTION) {
    months += 1
    const oneOff = lumpSum?.month === months ? lumpSum.amount : 0
    runMonth(open, monthlySum - recurringMinimums(open) + oneOff - (spent?.[months - 1] ?? 0), months)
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
