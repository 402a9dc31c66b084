// The words for a debt's stored values, shared by the screens, the letters and the exported history.
import { formatDay } from '../calendar.js'
import { say } from '../words.js'

export const KIND_LABELS = {
  app: /* i18n */ { id: 'debts.kind.app', message: 'Loan app' },
  card: /* i18n */ { id: 'debts.kind.card', message: 'Credit card' },
  payLater: /* i18n */ { id: 'debts.kind.payLater', message: 'Pay later' },
  fiveSix: /* i18n */ { id: 'debts.kind.fiveSix', message: '5-6' },
  tab: /* i18n */ { id: 'debts.kind.tab', message: 'Store tab' },
  family: /* i18n */ { id: 'debts.kind.family', message: 'Family or friend' },
  loan: /* i18n */ { id: 'debts.kind.loan', message: 'Bank or government loan' },
  other: /* i18n */ { id: 'debts.kind.other', message: 'Other' }
}

export const ENTRY_LABELS = {
  opening: /* i18n */ { id: 'debts.entry.opening', message: 'Opening balance' },
  payment: /* i18n */ { id: 'debts.entry.payment', message: 'Payment' },
  interest: /* i18n */ { id: 'debts.entry.interest', message: 'Interest' },
  lateFee: /* i18n */ { id: 'debts.entry.lateFee', message: 'Late fee' },
  lateCharge: /* i18n */ { id: 'debts.entry.lateCharge', message: 'Daily late charges' },
  penalty: /* i18n */ { id: 'debts.entry.penalty', message: 'Penalty' },
  fee: /* i18n */ { id: 'debts.entry.fee', message: 'Fee' },
  purchase: /* i18n */ { id: 'debts.entry.purchase', message: 'Purchase' },
  discount: /* i18n */ { id: 'debts.entry.discount', message: 'Discount' },
  extension: /* i18n */ { id: 'debts.entry.extension', message: 'Extension' },
  statement: /* i18n */ { id: 'debts.entry.statement', message: 'Statement' }
}

const ESTIMATE_LABELS = {
  interest: /* i18n */ { id: 'debts.estimate.interest', message: 'Interest (estimate)' },
  lateFee: /* i18n */ { id: 'debts.estimate.lateFee', message: 'Late fee (estimate)' },
  lateCharge: /* i18n */ { id: 'debts.estimate.lateCharge', message: 'Daily late charges (estimate)' }
}

export const METHOD_LABELS = {
  cash: /* i18n */ { id: 'debts.method.cash', message: 'Cash' },
  gcash: /* i18n */ { id: 'debts.method.gcash', message: 'GCash' },
  maya: /* i18n */ { id: 'debts.method.maya', message: 'Maya' },
  bank: /* i18n */ { id: 'debts.method.bank', message: 'Bank' },
  counter: /* i18n */ { id: 'debts.method.counter', message: 'Payment centre' },
  salary: /* i18n */ { id: 'debts.method.salary', message: 'Salary deduction' },
  other: /* i18n */ { id: 'debts.method.other', message: 'Other' }
}

export const LOG_LABELS = {
  call: /* i18n */ { id: 'debts.log.call', message: 'Call' },
  text: /* i18n */ { id: 'debts.log.text', message: 'Text or chat' },
  visit: /* i18n */ { id: 'debts.log.visit', message: 'Visit' },
  promise: /* i18n */ { id: 'debts.log.promise', message: 'Promise' },
  note: /* i18n */ { id: 'debts.log.note', message: 'Note' }
}

const DEDUCTED = /* i18n */ { id: 'debts.entry.deducted', message: 'Deducted from pay' }
const MOVED = /* i18n */ { id: 'debts.entry.moved', message: 'Paid by another loan' }
const ON_TIME = /* i18n */ { id: 'debts.timing.onTime', message: 'On time' }
const LATE = /* i18n */ { id: 'debts.timing.late', message: 'Late' }

const isEstimated = kind => kind in ESTIMATE_LABELS

export function entryLabel ({ kind, record, assumed, paidBy }) {
  if (assumed) return DEDUCTED
  if (paidBy) return MOVED
  return isEstimated(kind) && !record ? ESTIMATE_LABELS[kind] : ENTRY_LABELS[kind]
}

export function timingLabel ({ kind, onTime }) {
  if (kind !== 'payment' || onTime === undefined) return undefined
  return onTime ? ON_TIME : LATE
}

const datedAhead = date => (/* i18n */ { id: 'debts.entry.datedAhead', message: 'Dated {date}, which is still to come. Tap to correct it.', values: { date } })

/** Points out an entry that counts from an earlier day than the one on its record. */
export function datedAheadLabel ({ kind, day, record }) {
  const dated = kind === 'payment' ? record?.paidOn : record?.day
  return !isEstimated(kind) && dated > day && say(datedAhead(formatDay(dated)))
}
