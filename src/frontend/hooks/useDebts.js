import { useMemo } from 'react'
import { LEDGER_COLLECTIONS, deriveDebt } from '../../shared/debts/debt.js'
import { compareText } from '../../shared/text.js'
import { sharedReading } from '../helpers/store/sharedReading.js'
import { useRecordsBy, useStoreReading } from './useRecords.js'
import { useToday } from './useToday.js'

const NONE = []
const debtByRecord = new WeakMap()

/** The store keeps a debt's arrays until one of its own entries changes, so one payment recomputes one debt. */
function readDebt (store, record, today) {
  const entriesIn = collection => store.groups(collection, 'debtId').get(record.id) ?? NONE
  const cached = debtByRecord.get(record)
  if (cached?.today === today && LEDGER_COLLECTIONS.every(name => cached.sources[name] === entriesIn(name))) return cached

  const debt = deriveDebt(record, Object.fromEntries(LEDGER_COLLECTIONS.map(name => [name, entriesIn(name)])), today)
  debtByRecord.set(record, debt)
  return debt
}

export const readDebts = sharedReading(
  (store, today) => ({
    store,
    today,
    records: store.list('debts'),
    ...Object.fromEntries(LEDGER_COLLECTIONS.map(name => [name, store.groups(name, 'debtId')]))
  }),
  ({ store, today, records }) => records.map(record => readDebt(store, record, today))
)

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
