// An offer of a new loan, new terms or one loan in place of several, set beside things as they are.
import { addDays, addMonths, dayInMonth, dayOfMonth, monthOf, weekdayOf } from '../calendar.js'
import { debtAfter, deriveDebt, openDebts } from '../debts/debt.js'
import { needUntil, remainingDues } from '../debts/dues.js'
import { effectiveMonthlyPct } from '../debts/instalments.js'
import { paymentChanges } from '../debts/paying.js'
import { CURRENT_RULES, MOST_LISTED_DUES } from '../debts/records.js'
import { monthlyEquivalent } from '../debts/terms.js'
import { MAX_CENTAVOS, sumBy } from '../money.js'
import { centavos, day, listOf, oneOf, recordId, shape, text, wholeNumber } from '../records/fields.js'
import { buildRoadmap } from './roadmap.js'

const MOST_MONTHS_LISTED = 60

/**
 * @typedef {object} Offer
 * @property {string} lenderName
 * @property {string[]} replaces Ids of the debts that it pays off, in that order while the money lasts.
 * @property {number} received What it gives after fees, in hand or to those debts.
 * @property {number} instalment
 * @property {number} count
 * @property {'month' | 'halfMonth' | 'twoWeeks' | 'week' | 'day'} every
 * @property {string} firstDueOn
 */

export const offerSchema = shape({
  lenderName: text(80).required(),
  replaces: listOf(recordId()).required(),
  received: centavos(1).required(),
  instalment: centavos(1).required(),
  count: wholeNumber(1, MOST_LISTED_DUES).required(),
  every: oneOf(['month', 'halfMonth', 'twoWeeks', 'week', 'day']).required(),
  firstDueOn: day().required()
})

const TOO_LARGE = /* i18n */ { id: 'offer.tooLarge', message: 'These payments come to more than Ahon can hold.' }
const NOT_AHEAD = /* i18n */ { id: 'offer.notAhead', message: 'Choose a day after today.' }
const LESS_THAN_RECEIVED = /* i18n */ {
  id: 'offer.lessThanReceived', message: 'These payments come to less than you would get. Check the amount and how many there are.'
}

/** New terms on a debt may forgive some of it. A new loan never does. */
export function findOfferProblems ({ instalment, count, received, replaces, firstDueOn }, today) {
  const total = instalment * count
  return {
    instalment: (total > MAX_CENTAVOS && TOO_LARGE) || (replaces.length === 0 && total < received && LESS_THAN_RECEIVED),
    firstDueOn: firstDueOn <= today && NOT_AHEAD
  }
}

function termsOfOffer ({ instalment: amount, count, every, firstDueOn }) {
  const dueDay = dayOfMonth(firstDueOn)
  if (count === 1) return { minPayment: 0, dueDay, schedule: { every: 'once', dueOn: firstDueOn } }
  const days = {
    halfMonth: { secondDay: dueDay > 15 ? Math.min(15, dueDay - 15) : dueDay + 15 },
    twoWeeks: { dueOn: firstDueOn },
    week: { weekday: weekdayOf(firstDueOn) }
  }
  return { minPayment: monthlyEquivalent(amount, every), dueDay, schedule: { every, amount, ...days[every] } }
}

/** The offer as a debt whose balance is all that it asks for, interest included. */
function debtDataOf (offer, replaced, today) {
  const total = offer.instalment * offer.count
  return {
    rules: CURRENT_RULES,
    lenderName: offer.lenderName,
    type: 'other',
    kind: 'other',
    originalAmount: total,
    openingBalance: total,
    monthlyRatePct: '0',
    interestIncluded: true,
    ...termsOfOffer(offer),
    trackedSince: today,
    borrowedOn: today,
    firstDueOn: offer.firstDueOn,
    amountReceived: Math.min(offer.received, total),
    reminderOn: replaced.some(debt => debt.reminderOn)
  }
}

/** `{ debt, amount }` for each debt that the offer pays. */
function payoutsOf ({ replaces, received }, debts) {
  let left = received
  return replaces.flatMap(id => openDebts(debts).filter(debt => debt.id === id)).map(debt => {
    const amount = Math.min(left, debt.balance)
    left -= amount
    return { debt, amount }
  }).filter(({ amount }) => amount > 0)
}

/** The store changes that take an offer, as the debt `id`. The debts that it pays are moved, which is no progress. */
export function offerChanges (offer, debts, { id, today, now }) {
  const payouts = payoutsOf(offer, debts)
  const payments = payouts.flatMap(({ debt, amount }, index) =>
    paymentChanges(debt, { id: `${id}:${index}`, amount, paidOn: today, paidBy: id }, now))
  return [{ collection: 'debts', id, data: debtDataOf(offer, payouts.map(payout => payout.debt), today) }, ...payments]
}

/** What a month's dues come to, for each month from this one on. This month's hold what is overdue. */
function duesByMonth (debts, today) {
  const lastMonth = addMonths(monthOf(today), MOST_MONTHS_LISTED - 1)
  const sums = new Map([[monthOf(today), sumBy(debts, debt => needUntil(debt, dayInMonth(monthOf(today), 31)))]])
  for (const { day, left, fromPay } of debts.flatMap(remainingDues)) {
    const month = monthOf(day)
    if (!fromPay && month > monthOf(today) && month <= lastMonth) sums.set(month, (sums.get(month) ?? 0) + left)
  }
  return sums
}

/** The monthly rate at which the dues of these debts repay `received` today. Undefined if they never end. */
function monthlyCostOf (debts, received, today) {
  const tomorrow = addDays(today, 1)
  const payments = debts.flatMap(debt => [
    { day: tomorrow, amount: debt.overdueAmount },
    ...remainingDues(debt).map(due => ({ day: due.day > today ? due.day : tomorrow, amount: due.left }))
  ])
  if (debts.length === 0 || debts.some(debt => !debt.hasPaymentSet || debt.rateUnknown)) return undefined
  return sumBy(payments, payment => payment.amount) <= received ? 0 : Number(effectiveMonthlyPct(received, today, payments))
}

/**
 * `{ before, after, months, inHand, leftOwing }`. Each side has its `roadmap` under the same `choice`, and the
 * `monthlyCost` of what the offer replaces or of the offer. `months` are `{ month, before, after }`, dues alone.
 */
export function compareOffer (offer, debts, choice, { id, today, now }) {
  const [added, ...payments] = offerChanges(offer, debts, { id, today, now })
  const loan = deriveDebt({ id, ...added.data }, {}, today)
  const paidDown = debts.map(debt => {
    const own = payments.filter(({ data }) => data.debtId === debt.id)
    return own.length > 0 ? debtAfter(debt, own) : debt
  })
  const replaced = openDebts(debts).filter(debt => offer.replaces.includes(debt.id))
  const owed = sumBy(replaced, debt => debt.balance)
  const [duesBefore, duesAfter] = [debts, [...paidDown, loan]].map(all => duesByMonth(openDebts(all), today))
  const parts = choice.parts && new Map([...choice.parts].filter(([debtId]) => !paidDown.find(debt => debt.id === debtId).wasMoved))

  return {
    before: { roadmap: buildRoadmap(debts, choice, today), monthlyCost: monthlyCostOf(replaced, owed, today) },
    after: {
      roadmap: buildRoadmap([...paidDown, loan], { ...choice, parts }, today),
      monthlyCost: monthlyCostOf([loan], offer.received, today)
    },
    months: [...new Set([...duesBefore.keys(), ...duesAfter.keys()])].sort()
      .map(month => ({ month, before: duesBefore.get(month) ?? 0, after: duesAfter.get(month) ?? 0 })),
    inHand: Math.max(0, offer.received - owed),
    leftOwing: Math.max(0, owed - offer.received)
  }
}
