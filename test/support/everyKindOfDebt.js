// Every kind of debt that the engine knows, for property tests. Each is added on January 6, 2027.
import fc from 'fast-check'
import { addDays } from '../../src/shared/calendar.js'
import { CURRENT_RULES } from '../../src/shared/debts/records.js'
import { monthlyEquivalent } from '../../src/shared/debts/terms.js'
import { borrowerWith } from './borrower.js'
import { pesos } from './debtBook.js'

const part = (owed, count) => Math.ceil(owed / count)
const monthly = (owed, count, more) => ({ minPayment: part(owed, count), ...more })
const every = (name, amount, more) =>
  ({ minPayment: monthlyEquivalent(amount, name), schedule: { every: name, amount, ...more } })
const scheduled = (schedule, more) => ({ minPayment: 0, schedule, ...more })
const card = owed => ({ type: 'bank_card', statementDay: 1, ...every('month', part(owed, 12), { percent: '15' }) })
const LISTED = [['2027-01-21', 2], ['2027-02-05', 4], ['2027-04-05', 4]]

/** Each gives a debt's stored fields. `bought` is a purchase on it. */
const KINDS = {
  'a monthly loan': owed => monthly(owed, 6),
  'a loan with a long first period': owed => monthly(owed, 6, { borrowedOn: '2026-12-28', firstDueOn: '2027-03-01' }),
  'a loan due twice a month': owed => every('halfMonth', part(owed, 9), { secondDay: 30 }),
  'a loan due every two weeks': owed => every('twoWeeks', part(owed, 8), { dueOn: '2027-01-15' }),
  'a weekly loan': owed => every('week', part(owed, 17), { weekday: 3 }),
  'a daily loan': owed => ({ ...every('day', part(owed, 60)), firstDueOn: '2027-01-07' }),
  'a 5-6 that skips Sundays': owed =>
    ({ ...every('day', part(owed, 40), { skipSundays: true }), monthlyRatePct: '0', firstDueOn: '2027-01-07' }),
  'a loan due once': () => scheduled({ every: 'once', dueOn: '2027-02-10' }),
  'a list of instalments': owed =>
    scheduled({ every: 'list', list: LISTED.map(([day, count]) => ({ day, amount: part(owed, count) })) }),
  'a card': card,
  'a card with an instalment purchase': owed => ({ ...card(owed), bought: { amount: owed, months: 6 } }),
  'a card paid in full': owed =>
    scheduled({ every: 'month', inFull: true }, { type: 'bank_card', statementDay: 1, bought: { amount: owed } }),
  'a pay-later account': owed => scheduled(
    { every: 'month', inFull: true },
    { kind: 'payLater', type: 'online_app', statementDay: 1, bought: { amount: owed, months: 3 } }
  ),
  'a tab': () =>
    scheduled({ every: 'halfMonth', inFull: true, secondDay: 30 }, { type: 'store_credit', monthlyRatePct: '0' }),
  'a promotional rate': (owed, dueDay) =>
    monthly(owed, 7, { earlierTerms: [monthly(owed, 7, { dueDay, monthlyRatePct: '0', replacedOn: '2027-03-01' })] }),
  'a payroll loan': owed => monthly(owed, 5, { fromPay: true }),
  'a payroll loan due each cutoff': owed => ({ ...every('halfMonth', part(owed, 9), { secondDay: 30 }), fromPay: true }),
  'a debt already behind': owed =>
    monthly(owed, 6, { behindSince: '2026-12-01', late: { fee: pesos(100), percentAMonth: '5' } }),
  'a daily penalty': owed => monthly(owed, 4, { mustKeepUp: true, late: { percentADay: '0.15', of: 'balance' } }),
  'a debt with no date': () => ({ minPayment: 0, monthlyRatePct: '0' }),
  'a weekly loan stored by 1.0': owed => ({ ...every('week', part(owed, 12), { weekday: 5 }), rules: undefined }),
  'a monthly loan stored by 1.0': owed => monthly(owed, 6, { rules: undefined })
}

export const KIND_NAMES = Object.keys(KINDS)

export const anyDebtOf = (...kinds) => fc.record({
  kind: fc.constantFrom(...kinds),
  owed: fc.integer({ min: pesos(500), max: pesos(30_000) }),
  monthlyRatePct: fc.constantFrom('0', '1.4583', '3'),
  dueDay: fc.integer({ min: 1, max: 31 })
})

/** One debt of this kind and up to three of any, left unpaid for `wait` days. */
export const anyHouseholdWith = kind => fc.record({
  debts: fc.tuple(anyDebtOf(kind), fc.array(anyDebtOf(...KIND_NAMES), { maxLength: 3 })).map(debts => debts.flat()),
  wait: fc.nat(50)
})

export function borrowerOf ({ debts, wait }, capacity) {
  const borrower = borrowerWith({}, capacity)
  debts.forEach(({ kind, owed, ...terms }, index) => {
    const debtId = `debt-${index}`
    const { bought, ...fields } = KINDS[kind](owed, terms.dueDay)
    const data = { rules: CURRENT_RULES, debtId, kind: 'purchase', day: borrower.today, ...bought }
    borrower.add(debtId, { originalAmount: owed, reminderOn: true, ...terms, ...fields })
    if (bought) borrower.commit([{ collection: 'adjustments', id: 'purchase', data }])
  })
  return borrower.on(addDays(borrower.today, wait))
}
