// An offer of a new loan, new terms or one loan in place of several, and the records that taking it makes.
import { dayOfMonth, weekdayOf } from '../calendar.js'
import { openDebts } from '../debts/debt.js'
import { DEBT_KINDS, kindOf } from '../debts/kinds.js'
import { paymentChanges } from '../debts/paying.js'
import { CURRENT_RULES, MOST_LISTED_DUES } from '../debts/records.js'
import { monthlyEquivalent } from '../debts/terms.js'
import { MAX_CENTAVOS } from '../money.js'
import { centavos, day, listOf, oneOf, recordId, shape, text, wholeNumber } from '../records/fields.js'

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
  id: 'offer.lessThanReceived',
  message: 'These payments come to less than you would get. Check the amount and how many there are.'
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

// On fixed payments, a debt that took purchases becomes a plain loan.
const KIND_ON_NEW_TERMS = { card: 'loan', payLater: 'app', tab: 'other' }

/** New terms from the same lender leave the rest as it was: what backs the debt, and what paying late costs. */
function carriedOver ({ lenderName }, replaced) {
  const former = replaced.find(debt => debt.lenderName === lenderName)
  const formerKind = former ? kindOf(former) : 'other'
  const kind = KIND_ON_NEW_TERMS[formerKind] ?? formerKind
  return { kind, type: DEBT_KINDS[kind].type, mustKeepUp: former?.mustKeepUp, late: former?.late }
}

/** The offer as a debt whose balance is all that it asks for, interest included. */
function debtDataOf (offer, replaced, today) {
  const total = offer.instalment * offer.count
  return {
    rules: CURRENT_RULES,
    lenderName: offer.lenderName,
    ...carriedOver(offer, replaced),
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
