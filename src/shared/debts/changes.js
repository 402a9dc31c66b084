// The changes to the record store that a borrower's actions make. `now` is the store's time in milliseconds.
import { recordedAtOf } from './timeline.js'

/** Later than every entry that this phone has seen, even if another phone's clock ran ahead. */
function nextRecordedAt ({ sources }, now) {
  let latest = ''
  for (const records of [sources.payments, sources.adjustments, sources.statements]) {
    for (const record of records) if (recordedAtOf(record) > latest) latest = recordedAtOf(record)
  }
  return new Date(latest ? Math.max(now, Date.parse(latest) + 1) : now).toISOString()
}

/** Adds or edits a payment, an adjustment or a statement. An edit keeps its place in the order of recording. */
export function entryChange (debt, collection, { id, ...fields }, now) {
  const existing = debt.sources[collection].find(record => record.id === id)
  const recordedAt = existing ? recordedAtOf(existing) : nextRecordedAt(debt, now)
  return { collection, id, data: { ...fields, debtId: debt.id, recordedAt } }
}

export const purchaseChange = (debt, purchase, now) => entryChange(debt, 'adjustments', { ...purchase, kind: 'purchase' }, now)

/** Its id comes from the debt and the date, so two phones that correct one month's interest write one record. */
export function interestOverrideChange (debt, { day, record }, amount) {
  return { collection: 'interestOverrides', id: record?.id ?? `${debt.id}:${day}`, data: { debtId: debt.id, day, amount } }
}
