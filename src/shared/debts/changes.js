// The changes to the record store that a borrower's actions make. `now` is the store's time in milliseconds.
import { FEE_MARK } from './posting.js'
import { CURRENT_RULES } from './records.js'
import { byRecording, recordedAtOf } from './timeline.js'

export const storedEntry = (debt, collection, id) => debt.sources[collection].find(record => record.id === id)

/** Later than every entry that this phone has seen, even if another phone's clock ran ahead. */
function nextRecordedAt ({ sources }, now) {
  let latest = ''
  for (const records of [sources.payments, sources.adjustments, sources.statements]) {
    for (const record of records) if (recordedAtOf(record) > latest) latest = recordedAtOf(record)
  }
  return new Date(latest ? Math.max(now, Date.parse(latest) + 1) : now).toISOString()
}

/** Adds or edits a payment, an adjustment or a statement. An edit writes only what differs. */
export function entryChange (debt, collection, { id, ...fields }, now) {
  const existing = storedEntry(debt, collection, id)
  if (!existing) {
    const recordedAt = nextRecordedAt(debt, now)
    return { collection, id, data: { ...fields, debtId: debt.id, rules: CURRENT_RULES, recordedAt } }
  }
  const edited = Object.entries({ ...fields, recordedAt: recordedAtOf(existing) || undefined })
  return { collection, id, data: Object.fromEntries(edited.filter(([name, value]) => value !== existing[name])) }
}

export const purchaseChange = (debt, purchase, now) =>
  entryChange(debt, 'adjustments', { ...purchase, kind: 'purchase' }, now)

export function statementChange (debt, statement, now) {
  const isNewDay = statement.day && statement.day !== storedEntry(debt, 'statements', statement.id)?.day
  const dated = isNewDay ? { ofToday: statement.day === debt.today || undefined } : {}
  return entryChange(debt, 'statements', { ...statement, ...dated }, now)
}

/** An original amount that only stood in for the opening balance is mended with it, or the slip would show as progress. */
export function mendedOpening (record, openingBalance) {
  const stoodIn = record.originalAmount === record.openingBalance && openingBalance > 0
  return stoodIn ? { openingBalance, originalAmount: openingBalance } : { openingBalance }
}

export const feePaymentOf = (debt, extensionId) =>
  debt.sources.payments.find(({ id }) => id.startsWith(extensionId + FEE_MARK))

/** A later extension of the same due follows it to `day`. */
function laterExtensionChanges (debt, extension, day) {
  return debt.sources.adjustments
    .filter(other => other.kind === 'extension' && other.dueOn === extension.movedTo && other.dueOn !== day)
    .filter(other => byRecording(extension, other) < 0)
    .map(({ id }) => ({ collection: 'adjustments', id, data: { dueOn: day } }))
}

/** Adds or edits an extension, and with it the payment of its fee. */
export function extensionChanges (debt, { feePaid, ...fields }, now) {
  const existing = storedEntry(debt, 'adjustments', fields.id)
  const { id, amount, day, movedTo } = { ...existing, ...fields }
  const change = entryChange(debt, 'adjustments', { ...fields, kind: 'extension' }, now)
  const changes = [change, ...(existing ? laterExtensionChanges(debt, existing, movedTo) : [])]

  const payment = feePaymentOf(debt, id)
  if ((feePaid ?? payment) && amount > 0) {
    // A deleted payment never comes back, so a fee that is marked paid later has an id of its own.
    const paymentId = payment?.id ?? (existing ? `${id}${FEE_MARK}:${now}` : id + FEE_MARK)
    const afterIt = existing ? now : Date.parse(change.data.recordedAt) + 1
    changes.push(entryChange(debt, 'payments', { id: paymentId, amount, paidOn: day, dueOn: movedTo }, afterIt))
  } else if (payment) {
    changes.push({ collection: 'payments', id: payment.id, deleted: true })
  }
  return changes
}

/** Deletes an entry, and whatever makes no sense without it. */
export function removalChanges (debt, collection, id) {
  const changes = [{ collection, id, deleted: true }]
  const entry = storedEntry(debt, collection, id)
  if (entry?.kind !== 'extension') return changes
  const payment = feePaymentOf(debt, id)
  if (payment) changes.push({ collection: 'payments', id: payment.id, deleted: true })
  return [...changes, ...laterExtensionChanges(debt, entry, entry.dueOn)]
}

/** Corrects a row of estimates in the history. Its id comes from the row, so two phones write one record. */
export function estimateChange (debt, { kind, day, from = day, isMonthly, record }, amount) {
  const id = record?.id ?? (kind === 'interest' ? `${debt.id}:${from}` : `${debt.id}:${kind}:${from}`)
  // A month's interest is known by its month, so its correction follows it to a new due day.
  const span = isMonthly ? { day } : { kind, day: record?.day ?? from, until: record?.until ?? day }
  return { collection: 'interestOverrides', id, data: { debtId: debt.id, ...span, amount } }
}

/** Changes one due by itself: any of its `amount`, its date (`movedTo`) and `notDeducted`. */
export function dueChange (debt, { scheduledOn }, fields) {
  return {
    collection: 'dueChanges',
    id: `${debt.id}:${scheduledOn}`,
    data: { debtId: debt.id, dueOn: scheduledOn, ...fields }
  }
}
