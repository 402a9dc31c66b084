// An offer set beside things as they are. Nothing here is stored.
import { addDays, monthOf } from '../calendar.js'
import { debtAfter, deriveDebt } from '../debts/debt.js'
import { latestOf, monthEnd } from '../debts/days.js'
import { needUntil, remainingDues, upcomingDues } from '../debts/dues.js'
import { effectiveMonthlyPct } from '../debts/instalments.js'
import { sumBy } from '../money.js'
import { offerChanges } from './offer.js'
import { roadmapAlone } from './roadmap.js'
import { liveRoadmapOf, standingOf } from './standing.js'

/**
 * @typedef {object} OfferComparison
 * @property {Side} before Its `total` and `monthlyCost` are of the debts that the offer pays.
 * @property {Side} after Those are of the offer.
 * @property {{ month: string, before: number, after: number }[]} months Dues and arrears, with no extra.
 * @property {number} inHand What is left of the money once those debts are paid.
 * @property {number} leftOwing What is left of those debts once the money is spent.
 * @property {boolean} endsDeduction One of them comes out of pay.
 * @property {boolean} lacksLateCharges The roadmap pays some dues late, and what that costs on the offer is not known.
 */

/**
 * @typedef {object} Side
 * @property {import('./roadmap.js').Roadmap} roadmap Of all debts, as the Roadmap screen would show it.
 * @property {number} [total] To pay, each due on its day. Undefined when the dues never end.
 * @property {number} [monthlyCost] The true cost in percent. Undefined when a rate is not known.
 */

const monthsWithArrears = standing => liveRoadmapOf(standing).months.filter(month => month.arrears > 0)

function duesByMonth (standing, lastDay) {
  const { open, today } = standing
  const sums = new Map([[monthOf(today), sumBy(open, debt => needUntil(debt, monthEnd(monthOf(today))))]])
  for (const debt of open) {
    for (const { day, left, fromPay } of upcomingDues(debt, lastDay)) {
      const month = monthOf(day)
      if (!fromPay && month > monthOf(today)) sums.set(month, (sums.get(month) ?? 0) + left)
    }
  }
  // What one month cannot pay is asked for again in the next, or an offer would seem to fit where nothing is spare.
  for (const { month, needed } of monthsWithArrears(standing)) sums.set(month, needed)
  return sums
}

/** The `total` and `monthlyCost` of repaying `received` today by the dues of these debts. */
function costOf (debts, received, today) {
  if (debts.length === 0) return {}
  const roadmaps = debts.map(debt => roadmapAlone(debt))
  const tomorrow = addDays(today, 1)
  const payments = debts.flatMap((debt, index) => {
    // What the dues never clear is still owed at the end, or a debt that grows would look cheap.
    const { month, balance } = roadmaps[index].months.at(-1)
    return [
      { day: tomorrow, amount: debt.overdueAmount },
      ...remainingDues(debt).map(due => ({ day: due.day > today ? due.day : tomorrow, amount: due.left })),
      { day: monthEnd(month), amount: balance }
    ]
  })
  const total = sumBy(roadmaps, roadmap => roadmap.totalToPay)
  const growsForEver = roadmaps.some(({ freeOn, interest }) => !freeOn && interest > 0)
  const monthlyCost = total > received ? effectiveMonthlyPct(received, today, payments) : 0
  return {
    total: growsForEver ? undefined : total,
    monthlyCost: debts.some(debt => debt.rateUnknown) ? undefined : monthlyCost
  }
}

/** The {@link OfferComparison} from a Standing. Its months run until the offer ends and nothing is behind. */
export function compareOffer (offer, standing, { id, now }) {
  const { debts, open, saved, budget, today } = standing
  const [added, ...payments] = offerChanges(offer, debts, { id, today, now })
  const loan = deriveDebt({ id, ...added.data }, {}, today)
  const paidDown = debts.map(debt => {
    const own = payments.filter(({ data }) => data.debtId === debt.id)
    return own.length > 0 ? debtAfter(debt, own) : debt
  })
  const taken = standingOf({ debts: [...paidDown, loan], saved, today, ...budget })

  const replaced = open.filter(debt => offer.replaces.includes(debt.id))
  const owed = sumBy(replaced, debt => debt.balance)
  const lastOfOffer = monthOf(remainingDues(loan).at(-1)?.day ?? today)
  const monthsBehind = [standing, taken].flatMap(monthsWithArrears).map(({ month }) => month)
  const lastDay = monthEnd(latestOf([lastOfOffer, ...monthsBehind]))
  const [duesBefore, duesAfter] = [standing, taken].map(side => duesByMonth(side, lastDay))
  return {
    before: { roadmap: liveRoadmapOf(standing), ...costOf(replaced, owed, today) },
    after: { roadmap: liveRoadmapOf(taken), ...costOf([loan], offer.received, today) },
    months: [...new Set([...duesBefore.keys(), ...duesAfter.keys()])].sort()
      .map(month => ({ month, before: duesBefore.get(month) ?? 0, after: duesAfter.get(month) ?? 0 })),
    inHand: Math.max(0, offer.received - owed),
    leftOwing: Math.max(0, owed - offer.received),
    endsDeduction: replaced.some(debt => debt.fromPay),
    lacksLateCharges: !loan.late && liveRoadmapOf(taken).months.some(month => month.isShort)
  }
}
