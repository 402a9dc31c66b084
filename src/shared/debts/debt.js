// A derived debt: the stored record plus everything that follows from its entries. None of it is ever synced.
import { addDays } from '../calendar.js'
import { sumBy } from '../money.js'
import { uncoveredDues, unpaidDuesOf } from './dues.js'
import { runLedger } from './ledger.js'
import { hasPaymentSet, isDueInFull, termsOf, termsOn } from './terms.js'

const NO_ENTRIES = { payments: [], adjustments: [], statements: [], interestOverrides: [], dueChanges: [] }

/** The collections whose records move a debt's balance or its dues. */
export const LEDGER_COLLECTIONS = Object.keys(NO_ENTRIES)

const TOTAL_BY_KIND = { purchase: 'purchases', discount: 'discounts' }

/**
 * @typedef {object} Debt Has the stored record's fields, with today's terms in place of the latest, and these.
 * @property {object} record As stored.
 * @property {object} sources Its records in each of {@link LEDGER_COLLECTIONS}.
 * @property {string} today
 * @property {import('./state.js').State} state Where it stands now, from which any forecast starts.
 * @property {number} balance
 * @property {number} overpaid
 * @property {'active'|'paid'|'archived'} status
 * @property {number} progress From 0 to 100.
 * @property {string} [paidOffOn]
 * @property {boolean} wasMoved Another loan cleared it.
 * @property {boolean} dueInFull
 * @property {boolean} hasPaymentSet
 * @property {object} totals What leads from the original amount to the balance.
 * @property {import('./journal.js').Entry[]} entries Oldest first. `payments` has those that are payments.
 * @property {Map<string, object>} fallenDues With `lateDays`, what `pastDues` in dues.js describes.
 * @property {import('./dues.js').Due[]} unpaidDues Those that have fallen, today's included, and have something left.
 * @property {import('./dues.js').Due} [nextDue] The oldest with something left.
 * @property {number} lateCharges Those still unpaid.
 * @property {number} overdueAmount Unpaid dues from before today, and late charges.
 * @property {string} [overdueSince] The oldest of those dues.
 * @property {{ postedOn: string, amount: number }[]} payableByDay Read it with {@link overdueOn}.
 */

/** Rounded down, so that 100 means nothing is owed. */
export function progressOf (owed, borrowed) {
  if (owed === 0) return 100
  return owed >= borrowed ? 0 : Math.floor((borrowed - owed) * 100 / borrowed)
}

function statusOf (record, balance) {
  if (record.archivedOn) return 'archived'
  return balance === 0 ? 'paid' : 'active'
}

/** `beforeAdded` and `corrections` are signed changes. What another loan paid is `moved`, and no part of `paid`. */
function totalsOf ({ originalAmount, openingBalance }, entries) {
  const beforeAdded = openingBalance - originalAmount
  const totals = { beforeAdded, paid: 0, moved: 0, charges: 0, purchases: 0, discounts: 0, corrections: 0 }
  entries.forEach(({ kind, amount, change, balance, paidBy }) => {
    const isInOpening = balance === undefined
    if (kind === 'payment') {
      if (paidBy) totals.moved += amount
      else totals.paid += amount
      if (isInOpening) totals.beforeAdded += amount
    } else if (kind === 'statement') {
      totals.corrections += change
    } else if (kind !== 'opening' && !isInOpening) {
      totals[TOTAL_BY_KIND[kind] ?? 'charges'] += amount
    }
  })
  return totals
}

const borrowedOrBought = ({ originalAmount }, { purchases }) => originalAmount + purchases

function entryThatCleared (entries) {
  let index = entries.length - 1
  while (entries[index - 1]?.balance <= 0) index--
  return entries[index]
}

/** @returns {Debt} */
export function deriveDebt (record, entryRecords, today) {
  const sources = { ...NO_ENTRIES, ...entryRecords }
  const { state, entries, fallenDues, lateDays, payableByDay } = runLedger(record, sources, today)
  const terms = termsOn(record, today)
  const balance = Math.max(0, state.balance)
  const totals = totalsOf(record, entries)
  const cleared = balance === 0 ? entryThatCleared(entries) : undefined
  const unpaidDues = unpaidDuesOf({ id: record.id, today, state, fallenDues, lateDays })
  const [nextDue] = uncoveredDues({ id: record.id, today, state, unpaidDues }, 1)
  const overdueDues = unpaidDues.filter(({ day }) => day < today)

  const derived = {
    record,
    sources,
    today,
    state,
    balance,
    overpaid: Math.max(0, -state.balance),
    status: statusOf(record, balance),
    progress: progressOf(balance + totals.moved, borrowedOrBought(record, totals)),
    paidOffOn: cleared?.day,
    wasMoved: cleared?.paidBy !== undefined,
    dueInFull: isDueInFull(terms),
    hasPaymentSet: hasPaymentSet(terms),
    totals,
    entries,
    payments: entries.filter(({ kind }) => kind === 'payment'),
    fallenDues,
    lateDays,
    unpaidDues,
    nextDue,
    lateCharges: state.lateCharges,
    overdueAmount: state.lateCharges + sumBy(overdueDues, due => due.left),
    overdueSince: overdueDues[0]?.day,
    payableByDay
  }
  return Object.assign({}, record, termsOf(terms), derived)
}

/** The debt as it would be once the store had these changes to it and its entries. */
export function debtAfter (debt, changes) {
  const sources = { ...debt.sources }
  let { record } = debt
  for (const { collection, id, data, deleted } of changes) {
    if (collection === 'debts') {
      record = { ...record, ...data }
      continue
    }
    const existing = sources[collection].find(entry => entry.id === id)
    const others = sources[collection].filter(entry => entry !== existing)
    sources[collection] = deleted ? others : [...others, { ...existing, id, ...data }]
  }
  return deriveDebt(record, sources, debt.today)
}

/** The last of a list in posting order that was posted by the end of `day`. */
function lastPostedBy (list, day) {
  let low = 0
  let high = list.length
  while (low < high) {
    const middle = (low + high) >> 1
    if (list[middle].postedOn <= day) low = middle + 1
    else high = middle
  }
  return list[low - 1]
}

/** What was owed at the end of a day: nothing before the debt was added. */
export const balanceOn = ({ entries }, day) => Math.max(0, lastPostedBy(entries, day)?.balance ?? 0)

/** What earlier days left overdue for this one, their late charges included. */
export const overdueOn = ({ payableByDay }, day) => lastPostedBy(payableByDay, addDays(day, -1)).amount

export const openDebts = debts => debts.filter(({ status }) => status === 'active')

/** A debt archived with something still owed was set aside, not paid, so it is no part of progress. */
export const countedDebts = debts => debts.filter(({ status, balance }) => status !== 'archived' || balance === 0)

export const totalOwed = debts => sumBy(openDebts(debts), debt => debt.balance)

/** Money that one loan paid to another was borrowed only once. */
export function overallProgress (debts) {
  const borrowed = sumBy(countedDebts(debts), debt => borrowedOrBought(debt, debt.totals) - debt.totals.moved)
  return progressOf(totalOwed(debts), borrowed)
}
