// "What to improve": each tip is worked out from the borrower's own figures, and the most pressing come first.
import { addDays } from '../calendar.js'
import { monthlyInterest } from '../debts/rate.js'
import { formatMoney, sumBy } from '../money.js'
import { buildRoadmap, savingOver, shortfallAgainst } from './roadmap.js'
import { STRATEGY_NAMES, describeEnd, describeSaving } from './wording.js'

const MOST_TIPS = 4
const SMALL_EXTRA = 50_000
const HUNDRED_PESOS = 10_000

const interestOf = debt => monthlyInterest(debt.balance, debt.monthlyRatePct)
const roundedDown = amount => Math.floor(amount / HUNDRED_PESOS) * HUNDRED_PESOS

/** `{ debt, amount }` for the debt with the largest amount above zero. */
function largest (debts, amountOf) {
  const [top] = debts.map(debt => ({ debt, amount: amountOf(debt) })).sort((left, right) => right.amount - left.amount)
  return top?.amount > 0 ? top : undefined
}

function addedSince (debt, since, kinds) {
  return sumBy(debt.sources.adjustments, ({ kind, day, amount }) => (day > since && kinds.includes(kind) ? amount : 0))
}

function catchUp ({ debts }) {
  const top = largest(debts, debt => debt.overdueAmount)
  return top && {
    title: 'Catch up first',
    text: `${formatMoney(top.amount)} is overdue with ${top.debt.lenderName}. Paying it, or agreeing on a new date, can stop penalties.`
  }
}

function outpaceInterest ({ debts, roadmap }) {
  const top = largest(debts.filter((_, index) => roadmap.courses[index].neverAtThisAmount), interestOf)
  return top && {
    title: 'Pay more than the interest',
    text: `${top.debt.lenderName} adds about ${formatMoney(top.amount)} a month. Only what you pay above that brings it down.`
  }
}

function closeTheGap ({ comparison }) {
  return comparison?.status === 'offTrack' && {
    title: 'Get back to your plan',
    text: `${formatMoney(comparison.planned - comparison.actual)} more would catch you up. If that is too much, save a smaller plan that you can keep.`
  }
}

function fitTheBudget ({ roadmap, capacity }) {
  if (capacity === undefined || roadmap.monthlySum <= Math.max(0, capacity)) return undefined
  const beyondMinimums = capacity - (roadmap.monthlySum - roadmap.extraMonthly)
  if (beyondMinimums >= 0) {
    return { title: 'Choose an extra that fits', text: `After minimums, your budget leaves ${formatMoney(beyondMinimums)} a month.` }
  }
  return {
    title: 'Ask for smaller payments',
    text: `Your minimums are ${formatMoney(-beyondMinimums)} a month more than your budget leaves. Documents has a payment proposal that you can send.`
  }
}

function setAnAmount ({ debts, roadmap }) {
  const debt = debts.find(({ minPayment }, index) => minPayment === 0 && roadmap.courses[index].freeOn === null)
  return debt && {
    title: 'Give it a monthly amount',
    text: `Nothing goes to ${debt.lenderName} yet. A minimum payment or an extra amount gives it an end date.`
  }
}

function switchStrategy ({ roadmap, alternative }) {
  const saving = savingOver(roadmap, alternative)
  return saving?.interest > 0 && {
    title: `Try ${STRATEGY_NAMES[alternative.strategy].toLowerCase()}`,
    text: `The same monthly sum, in that order: ${describeSaving(saving)}.`
  }
}

function payALittleMore ({ debts, roadmap, capacity, today }) {
  const isStretched = capacity !== undefined && shortfallAgainst(roadmap, capacity, today)
  if (isStretched || debts.some(debt => debt.overdueAmount > 0)) return undefined
  // Half of what is spare, so that the rest stays for surprises.
  const more = capacity === undefined ? SMALL_EXTRA : roundedDown((capacity - roadmap.monthlySum) / 2)
  if (more <= 0) return undefined
  const positions = roadmap.courses.map(course => course.position)
  const { strategy, extraMonthly, underWay } = roadmap
  const faster = buildRoadmap(positions, { strategy, underWay, extraMonthly: extraMonthly + more })
  const saving = savingOver(roadmap, faster)
  const gain = saving ? describeSaving(saving) : faster.freeOn && `debt-free in ${describeEnd(faster)}`
  const source = capacity === undefined ? 'If you can spare it' : 'That is half of what your budget has spare'
  return gain && { title: `Add ${formatMoney(more)} a month`, text: `${source}: ${gain}.` }
}

function avoidPenalties ({ debts, today }) {
  const top = largest(debts, debt => addedSince(debt, addDays(today, -90), ['penalty', 'extension']))
  return top && {
    title: 'Keep ahead of late fees',
    text: `Penalties and extensions with ${top.debt.lenderName} cost ${formatMoney(top.amount)} in the last 90 days. A reminder can help.`
  }
}

function pausePurchases ({ debts, today }) {
  const top = largest(debts, debt => addedSince(debt, addDays(today, -30), ['purchase']))
  return top && {
    title: 'Watch new purchases',
    text: `${formatMoney(top.amount)} was added to ${top.debt.lenderName} in the last 30 days. The roadmap counts on no more.`
  }
}

function findTheRate ({ debts }) {
  const debt = debts.find(({ rateUnknown }) => rateUnknown)
  return debt && { title: 'Ask for the rate', text: `${debt.lenderName} is counted with no interest, so its real date may be later.` }
}

function askForALowerRate ({ debts }) {
  const top = largest(debts, interestOf)
  return top && {
    title: 'Ask about a lower rate',
    text: `${top.debt.lenderName} costs the most: about ${formatMoney(top.amount)} of interest a month.`
  }
}

const TIPS = [
  catchUp, outpaceInterest, closeTheGap, fitTheBudget, setAnAmount, switchStrategy,
  payALittleMore, avoidPenalties, pausePurchases, findTheRate, askForALowerRate
]

/**
 * Up to four `{ title, text }`. `facts` are the open `debts`, their `roadmap`, the `alternative` under the other
 * strategy and `today`, with the `comparison` to a saved plan and the monthly `capacity` where there are such.
 */
export const tipsFor = facts => TIPS.map(tip => tip(facts)).filter(Boolean).slice(0, MOST_TIPS)
