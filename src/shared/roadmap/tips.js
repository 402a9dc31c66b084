// "What to improve": each tip is worked out from the borrower's own figures, and the most pressing come first.
import { addDays } from '../calendar.js'
import { sumBy } from '../money.js'
import { interestAMonth } from './course.js'
import { buildRoadmap } from './roadmap.js'
import { HUNDRED_PESOS, savingOver } from './whatIf.js'

const MOST_TIPS = 4
const SMALL_EXTRA = 50_000

const roundedDown = amount => Math.floor(amount / HUNDRED_PESOS) * HUNDRED_PESOS

/** `{ debt, amount }` for the debt with the largest amount above zero. */
function largest (courses, amountOf) {
  const amounts = courses.map(({ debt }) => ({ debt, amount: amountOf(debt) }))
  const [top] = amounts.sort((left, right) => right.amount - left.amount)
  return top?.amount > 0 ? top : undefined
}

const addedSince = (since, kinds) => debt =>
  sumBy(debt.entries, ({ kind, day, amount }) => (day > since && kinds.includes(kind) ? amount : 0))

const isStretched = ({ months }) => months.some(month => month.isShort)

/** What would catch a plan up, beyond the arrears that "What to pay" already asks for, and the debt to send it to. */
function closeTheGap ({ roadmap, comparison }) {
  if (comparison?.status !== 'offTrack' || isStretched(roadmap)) return undefined
  const debt = roadmap.courses.find(course => !course.debt.dueInFull)?.debt
  const gap = comparison.planned - comparison.actual - roadmap.months[0].arrears
  return debt && gap > 0 && { debt, amount: Math.min(gap, debt.balance) }
}

function payALittleMore ({ debts, roadmap, knowsLivingCosts }) {
  const { choice, months, monthlySum, today } = roadmap
  const mayOnlyLookSpare = choice.ceiling !== undefined && !knowsLivingCosts
  if (isStretched(roadmap) || months[0].arrears > 0 || mayOnlyLookSpare) return undefined
  // Half of what is spare, so that the rest stays for surprises.
  const busiest = Math.max(monthlySum, ...months.slice(0, 2).map(month => month.needed))
  const amount = choice.ceiling === undefined ? SMALL_EXTRA : roundedDown((choice.ceiling - busiest) / 2)
  if (amount <= 0) return undefined
  const faster = buildRoadmap(debts, { ...choice, extraMonthly: choice.extraMonthly + amount }, today)
  const saving = savingOver(roadmap, faster)
  return (saving?.months > 0 || saving?.charges > 0) && { amount, saving }
}

function switchStrategy ({ roadmap, alternatives }) {
  return alternatives
    .map(other => ({ strategy: other.choice.strategy, saving: savingOver(roadmap, other) }))
    .find(({ saving }) => saving?.charges > 0)
}

const TIPS = {
  catchUp: ({ roadmap }) => largest(roadmap.courses, debt => debt.overdueAmount),
  askForSmallerPayments: ({ roadmap }) => isStretched(roadmap) && {},
  outpaceInterest: ({ roadmap }) => largest(roadmap.courses.filter(course => course.neverAtThisAmount), interestAMonth),
  closeTheGap,
  setAnAmount: ({ roadmap }) =>
    largest(roadmap.courses.filter(({ debt, freeOn }) => !debt.hasPaymentSet && !freeOn), debt => debt.balance),
  switchStrategy,
  payALittleMore,
  avoidPenalties: ({ roadmap: { courses, today } }) =>
    largest(courses, addedSince(addDays(today, -90), ['penalty', 'extension', 'lateFee', 'lateCharge'])),
  pausePurchases: ({ roadmap: { courses, today } }) => largest(courses, addedSince(addDays(today, -30), ['purchase'])),
  findTheRate: ({ roadmap }) => largest(roadmap.courses, debt => (debt.rateUnknown ? debt.balance : 0)),
  askForALowerRate: ({ roadmap }) => largest(roadmap.courses, interestAMonth)
}

/**
 * Up to four `{ code, debt?, amount?, saving?, strategy? }`. `facts` are all the `debts`, their `roadmap`, its
 * `alternatives` under the other strategies, the `comparison` to a saved plan, and whether the budget `knowsLivingCosts`.
 */
export function tipsFor (facts) {
  const tips = []
  for (const [code, find] of Object.entries(TIPS)) {
    const tip = tips.length < MOST_TIPS && find(facts)
    if (tip) tips.push({ code, ...tip })
  }
  return tips
}
