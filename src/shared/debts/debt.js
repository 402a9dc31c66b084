// A derived debt: the stored record plus everything that follows from its entries. None of it is ever synced.
import { sumBy } from '../money.js'
import { describeDue, upcomingDues } from './dues.js'
import { runLedger } from './ledger.js'
import { isDueInFull } from './terms.js'

const NO_ENTRIES = { payments: [], adjustments: [], statements: [], interestOverrides: [] }
const CHARGE_KINDS = ['interest', 'penalty', 'fee', 'extension']

/** The collections whose records move a debt's balance. */
export const LEDGER_COLLECTIONS = Object.keys(NO_ENTRIES)

/** Rounded down, so that 100 means nothing is owed. */
export function progressOf (balance, originalAmount) {
  if (balance === 0) return 100
  return balance >= originalAmount ? 0 : Math.floor((originalAmount - balance) * 100 / originalAmount)
}

function statusOf (record, balance) {
  if (record.archivedOn) return 'archived'
  return balance === 0 ? 'paid' : 'active'
}

/** What leads from the original amount to the balance. `beforeAdded` and `corrections` are signed changes to it. */
function totalsOf ({ originalAmount, openingBalance }, entries) {
  const sumOf = (...kinds) => sumBy(entries, ({ kind, amount }) => (kinds.includes(kind) ? amount : 0))
  const paidIntoOpening = sumBy(entries, ({ kind, amount, change }) => (kind === 'payment' && change === 0 ? amount : 0))
  return {
    beforeAdded: openingBalance + paidIntoOpening - originalAmount,
    paid: sumOf('payment'),
    charges: sumOf(...CHARGE_KINDS),
    purchases: sumOf('purchase'),
    discounts: sumOf('discount'),
    corrections: sumBy(entries, ({ kind, change }) => (kind === 'statement' ? change : 0))
  }
}

function paidOffDay (entries) {
  let index = entries.length - 1
  while (entries[index - 1]?.balance <= 0) index--
  return entries[index].day
}

/** The oldest uncovered due, and how many dues are covered, those paid early included. */
function outlookOf (debt) {
  let coveredDueCount = debt.pastDues.length - debt.unpaidDues.length
  for (const due of upcomingDues(debt)) {
    if (due.left > 0) return { coveredDueCount, nextDue: debt.unpaidDues[0] ?? due }
    coveredDueCount++
  }
  return { coveredDueCount, nextDue: debt.unpaidDues[0] }
}

export function deriveDebt (record, entryRecords, today) {
  const sources = { ...NO_ENTRIES, ...entryRecords }
  const ledger = runLedger(record, sources, today)
  const { entries } = ledger
  const balance = Math.max(0, ledger.balance)
  const pastDues = [...ledger.book.fallen.values()]
    .filter(({ amount, left }) => amount > 0 || left > 0)
    .map(due => describeDue(due, { id: record.id, today }))
  const unpaidDues = pastDues.filter(({ left }) => left > 0)

  const debt = {
    ...record,
    record,
    sources,
    ledger,
    today,
    balance,
    overpaid: Math.max(0, -ledger.balance),
    status: statusOf(record, balance),
    progress: progressOf(balance, record.originalAmount),
    paidOffOn: balance === 0 ? paidOffDay(entries) : undefined,
    dueInFull: isDueInFull(record),
    totals: totalsOf(record, entries),
    entries,
    payments: entries.filter(({ kind }) => kind === 'payment'),
    pastDues,
    unpaidDues,
    overdueAmount: sumBy(unpaidDues, ({ state, left }) => (state === 'overdue' ? left : 0))
  }
  return Object.assign(debt, outlookOf(debt))
}

/** The debt as it would be once the store had these changes to its entries. */
export function debtAfter (debt, changes) {
  const sources = { ...debt.sources }
  for (const { collection, id, data, deleted } of changes) {
    const others = sources[collection].filter(record => record.id !== id)
    sources[collection] = deleted ? others : [...others, { id, ...data }]
  }
  return deriveDebt(debt.record, sources, debt.today)
}

/** What was owed at the end of a day: nothing before the debt was added. */
export function balanceOn ({ entries }, day) {
  let low = 0
  let high = entries.length
  while (low < high) {
    const middle = (low + high) >> 1
    if (entries[middle].postedOn <= day) low = middle + 1
    else high = middle
  }
  return Math.max(0, entries[low - 1]?.balance ?? 0)
}

export const openDebts = debts => debts.filter(({ status }) => status === 'active')

/** A debt archived with something still owed was set aside, not paid, so it is no part of progress. */
export const countedDebts = debts => debts.filter(({ status, balance }) => status !== 'archived' || balance === 0)

export const totalOwed = debts => sumBy(openDebts(debts), debt => debt.balance)
