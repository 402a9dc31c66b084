// Generated lives of a debt, from the answers typed into its form to the entries recorded on it, for property tests.
import fc from 'fast-check'
import { addDays } from '../../src/shared/calendar.js'
import { dueChange } from '../../src/shared/debts/changes.js'
import { debtEditChanges, findEditProblems } from '../../src/shared/debts/debtEditing.js'
import { newDebtData, newDebtValues } from '../../src/shared/debts/debtForm.js'
import { findNewDebtProblems } from '../../src/shared/debts/debtQuestions.js'
import { debtValues } from '../../src/shared/debts/debtValues.js'
import { uncoveredDues } from '../../src/shared/debts/dues.js'
import { instalmentCount } from '../../src/shared/debts/instalments.js'
import { DEBT_KINDS, hasStatements } from '../../src/shared/debts/kinds.js'
import { usualOffer } from '../../src/shared/debts/paymentOffer.js'
import { openDebt, pesos } from './debtBook.js'

export const ADDED_ON = '2027-01-06'

export const listOf = (...days) => days.map(day => ({ day, amount: pesos(4000) }))

const SCHEDULES = [
  { every: 'month' },
  { every: 'month', behind: true, behindSince: '2026-11-20' },
  { every: 'month', borrowedOn: '2026-12-28', firstDueOn: '2027-02-20' },
  { every: 'halfMonth', secondDay: 5 },
  { every: 'twoWeeks', dueOn: '2027-01-15' },
  { every: 'week', weekday: 5 },
  { every: 'day', instalment: pesos(100), paymentCount: 120, firstDueOn: '2027-01-07' },
  { every: 'once', dueOn: '2027-02-10' },
  { every: 'once', dueOn: '2026-12-10' },
  { every: 'list', dues: listOf('2027-01-21', '2027-02-15', '2027-04-05') },
  { every: 'list', dues: listOf('2026-12-21', '2027-02-15', '2027-04-05') },
  { every: 'none' }
]
const COSTS = [
  { knows: 'payments', interest: 'included' },
  { interest: 'included' },
  { interest: 'unknown' },
  { ratePct: '0' },
  { ratePct: '3' },
  { ratePct: '3', originalAmount: pesos(20_000), minimumPct: '10' },
  { ratePct: '1', laterRateFrom: '2027-02-01', laterRatePct: '3' }
]
const OTHERS = [
  {},
  { lateBy: 'fee', lateFee: pesos(200) },
  { lateBy: 'percentAMonth', latePct: '5' },
  { fromPay: true, inFull: true }
]
const USUAL = {
  ...newDebtValues(ADDED_ON, '2027-01-20'),
  lenderName: 'Lender',
  balance: pesos(12_000),
  instalment: pesos(1000),
  paymentCount: 15,
  paidCount: 3,
  statementDay: 1
}

const oneOf = options => fc.constantFrom(...options)

/** The values of a debt form that can be saved. Only an account that takes purchases is paid in full. */
export const anyAnswers = fc.tuple(oneOf(Object.keys(DEBT_KINDS)), oneOf(SCHEDULES), oneOf(COSTS), oneOf(OTHERS))
  .map(([kind, ...parts]) => Object.assign({ ...USUAL, kind }, ...parts))
  .map(values => ({ ...values, inFull: values.inFull && (values.kind === 'tab' || hasStatements(values.kind)) }))
  .filter(values => !findNewDebtProblems(values, ADDED_ON))

/** Each is an `act` after a `wait` in days. Where it needs an amount, that is `amount`. */
export const anyStepsOf = (...acts) => fc.array(
  fc.record({ act: oneOf(acts), wait: fc.nat(20), amount: oneOf([150, 700, 1000, 2500].map(pesos)) }),
  { maxLength: 6, size: 'max' }
)

export const addDebt = values => openDebt(newDebtData(values, ADDED_ON))

/** Saves the debt form with these answers changed, or gives the problems with which it refuses. */
export function editDebt (book, changed) {
  const opened = debtValues(book.debt)
  const values = { ...opened, ...changed }
  const problems = findEditProblems(book.debt, opened, values)
  const statementId = `statement-${book.debt.sources.statements.length}`
  if (!problems) book.commit(debtEditChanges(book.debt, values, { opened, statementId, now: book.now() }))
  return problems
}

/** The offer is taken when it is for this amount, and otherwise typed over. */
function pay (book, amount, more) {
  const offer = usualOffer(book.debt)
  if (amount <= book.debt.balance) book.pay({ amount, dueOn: offer.amount === amount ? offer.dueOn : undefined, ...more })
}

/** Each looks at a debt to decide what happened, and gives what records just that in any book. */
const ACTS = {
  wait: () => () => {},
  payDue: debt => book => pay(book, usualOffer(debt).amount),
  pay: (_, amount) => book => pay(book, amount),
  payExtra: (_, amount) => book => pay(book, amount, { extra: true }),
  purchase: ({ kind }, amount) => book => book.charge('purchase', amount, { months: hasStatements(kind) ? 3 : undefined }),
  penalty: (_, amount) => book => book.charge('penalty', amount),
  discount: ({ balance }, amount) => amount < balance && (book => book.charge('discount', amount)),
  statement: ({ balance }, amount) => book => book.match(Math.max(0, balance + amount - pesos(1200))),
  extension: ({ nextDue, today }, amount) => nextDue && (book => {
    const movedTo = addDays(nextDue.day > today ? nextDue.day : today, 9)
    const dueOn = book.debt.nextDue?.day
    if (dueOn < movedTo) book.extend({ dueOn, movedTo, amount, feePaid: true })
  }),
  changeDue: ({ nextDue, today, balance }, amount) => nextDue?.day > today && nextDue.left < balance && (book => {
    if (book.debt.nextDue) book.commit([dueChange(book.debt, book.debt.nextDue, { amount })])
  })
}
export const EVERY_ACT = Object.keys(ACTS)

const isOffered = (act, { kind }) => !DEBT_KINDS.other.takes.includes(act) || DEBT_KINDS[kind].takes.includes(act)

/** Records the same steps in each book. What happens is decided by the first. */
export function live (steps, ...books) {
  for (const { act, wait, amount } of steps) {
    books.forEach(book => book.on(addDays(book.debt.today, wait)))
    const [{ debt }] = books
    const record = isOffered(act, debt) && ACTS[act](debt, amount)
    if (record) books.forEach(record)
  }
}

/** What a debt's page shows. */
export const figuresOf = ({ debt }) => ({
  balance: debt.balance,
  overdue: debt.overdueAmount,
  dues: uncoveredDues(debt, debt.unpaidDues.length + 4).map(({ day, left }) => `${day} ${left}`),
  count: instalmentCount(debt),
  progress: debt.progress
})
