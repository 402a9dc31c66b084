import { useMemo } from 'react'
import { LEDGER_COLLECTIONS, deriveDebt } from '../../shared/debts/debt.js'
import { compareText } from '../../shared/text.js'
import { useRecordsBy, useStoreReading } from './useRecords.js'
import { useToday } from './useToday.js'

const NONE = []
const debtByRecord = new WeakMap()
const lastReadingByStore = new WeakMap()

/** The store keeps a debt's arrays until one of its own entries changes, so one payment recomputes one debt. */
function readDebt (store, record, today) {
  const entriesIn = collection => store.groups(collection, 'debtId').get(record.id) ?? NONE
  const cached = debtByRecord.get(record)
  if (cached?.today === today && LEDGER_COLLECTIONS.every(name => cached.sources[name] === entriesIn(name))) return cached

  const debt = deriveDebt(record, Object.fromEntries(LEDGER_COLLECTIONS.map(name => [name, entriesIn(name)])), today)
  debtByRecord.set(record, debt)
  return debt
}

const haveSameItems = (left, right) => left.length === right.length && left.every((item, index) => item === right[index])

/** Runs at every render of every screen that shows debts, so it looks at no debt unless a source has changed. */
function readDebts (store, today) {
  const sources = [today, store.list('debts'), ...LEDGER_COLLECTIONS.map(name => store.groups(name, 'debtId'))]
  const last = lastReadingByStore.get(store)
  if (last && haveSameItems(last.sources, sources)) return last.debts

  const fresh = store.list('debts').map(record => readDebt(store, record, today))
  const debts = last && haveSameItems(last.debts, fresh) ? last.debts : fresh
  lastReadingByStore.set(store, { sources, debts })
  return debts
}

/** Every derived debt, archived ones too. The array and each debt keep their identity until they change. */
export function useDebts () {
  const today = useToday()
  return useStoreReading(store => readDebts(store, today))
}

export function useDebt (id) {
  const today = useToday()
  return useStoreReading(store => {
    const record = store.get('debts', id)
    return record && readDebt(store, record, today)
  })
}

/** A debt's calls, texts and promises, newest first. */
export function useDebtLog (debtId) {
  const log = useRecordsBy('debtLog', 'debtId', debtId)
  return useMemo(() => [...log].sort((left, right) => compareText(right.day + right.time, left.day + left.time)), [log])
}
