// The words for a debt's stored values, shared by the screens and the exported history.
import { formatDay } from '../calendar.js'

export const TYPE_LABELS = {
  online_app: 'Loan app',
  bank_card: 'Credit card',
  bank_loan: 'Bank or government loan',
  informal: 'Personal or 5-6',
  store_credit: 'Store tab',
  other: 'Other'
}

export const ENTRY_LABELS = {
  opening: 'Opening balance',
  payment: 'Payment',
  interest: 'Interest',
  penalty: 'Penalty',
  fee: 'Fee',
  purchase: 'Purchase',
  discount: 'Discount',
  extension: 'Extension',
  statement: 'Statement'
}

export const METHOD_LABELS = {
  cash: 'Cash',
  gcash: 'GCash',
  maya: 'Maya',
  bank: 'Bank',
  counter: 'Payment centre',
  salary: 'Salary deduction',
  other: 'Other'
}

export const LOG_LABELS = { call: 'Call', text: 'Text or chat', visit: 'Visit', promise: 'Promise', note: 'Note' }

export const entryLabel = ({ kind, record }) => (kind === 'interest' && !record ? 'Interest (estimate)' : ENTRY_LABELS[kind])

export function timingLabel ({ kind, onTime }) {
  if (kind !== 'payment' || onTime === undefined) return ''
  return onTime ? 'On time' : 'Late'
}

/** Points out an entry that counts from an earlier day than the one on its record. */
export function datedAheadLabel ({ kind, day, record }) {
  const dated = kind === 'payment' ? record.paidOn : record?.day
  return kind !== 'interest' && dated > day && `Dated ${formatDay(dated)}, which is still to come. Tap to correct it.`
}
