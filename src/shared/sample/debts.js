import { addDays, addMonths, dayInMonth, monthOf } from '../calendar.js'
import { deriveDebt } from '../debts/debt.js'
import { duesBetween } from '../debts/dues.js'
import { instalmentOf, monthlyEquivalent } from '../debts/terms.js'
import { MAX_CENTAVOS } from '../money.js'
import { say } from '../words.js'

const NAMES = {
  card: /* i18n */ { id: 'sample.card', message: 'Credit card' },
  medicine: /* i18n */ { id: 'sample.medicine', message: 'Medicine' },
  salaryLoan: /* i18n */ { id: 'sample.salaryLoan', message: 'Salary loan' },
  phone: /* i18n */ { id: 'sample.phoneInstalment', message: 'Phone instalment' },
  app: /* i18n */ { id: 'sample.loanApp', message: 'Loan app' },
  fiveSix: /* i18n */ { id: 'sample.fiveSix', message: '5-6 lender' },
  store: /* i18n */ { id: 'sample.store', message: 'Sari-sari store' },
  aunt: /* i18n */ { id: 'sample.aunt', message: 'Tita' }
}

const pesos = amount => amount * 100

/** The day on which the household began to keep records. */
export const sampleStart = today => dayInMonth(addMonths(monthOf(today), -3), 1)

/** A schedule's due days after one day and before another. */
export function dueDaysBetween (terms, after, before) {
  const record = { ...terms, openingBalance: MAX_CENTAVOS, monthlyRatePct: '0', trackedSince: after }
  return duesBetween(deriveDebt(record, {}, after), addDays(after, 1), addDays(before, -1)).map(due => due.day)
}

/** A payment on each due that has passed. */
function paidAsDue (debt, today, { extra = 0, method }) {
  return dueDaysBetween(debt, debt.trackedSince, today).map(day => ({
    amount: instalmentOf(debt) + extra,
    paidOn: day,
    dueOn: day,
    method
  }))
}

const owing = (originalAmount, openingBalance = originalAmount) => ({
  originalAmount: pesos(originalAmount),
  openingBalance: pesos(openingBalance)
})
const monthly = (amount, dueDay, monthlyRatePct) => ({ minPayment: pesos(amount), dueDay, monthlyRatePct })
const borrowed = day => ({ borrowedOn: day, trackedSince: day })

function card (today, since) {
  const debt = {
    lenderName: say(NAMES.card),
    type: 'bank_card',
    ...owing(45_000, 38_000),
    ...monthly(1900, 20, '3'),
    trackedSince: since
  }
  const adjustments = [{ kind: 'purchase', amount: pesos(1250), day: addDays(since, 40), note: say(NAMES.medicine) }]
  return { debt, adjustments, payments: paidAsDue(debt, today, { extra: pesos(500), method: 'gcash' }) }
}

function governmentLoan (today, since) {
  const debt = {
    lenderName: say(NAMES.salaryLoan),
    type: 'bank_loan',
    ...owing(30_000, 21_500),
    ...monthly(1490, 15, '1.4583'),
    trackedSince: since
  }
  return { debt, payments: paidAsDue(debt, today, { method: 'salary' }) }
}

/** Its second due was paid four days late, with a penalty. */
function phoneInstalment (today, since) {
  const debt = {
    lenderName: say(NAMES.phone),
    type: 'online_app',
    ...owing(14_880),
    ...monthly(1240, 5, '0'),
    ...borrowed(addDays(since, 5)),
    interestIncluded: true,
    amountReceived: pesos(11_000)
  }
  const [first, second, ...later] = paidAsDue(debt, today, { method: 'maya' })
  const late = { ...second, amount: second.amount + pesos(200), paidOn: addDays(second.paidOn, 4) }
  const adjustments = [{ kind: 'penalty', amount: pesos(200), day: addDays(second.paidOn, 1) }]
  return { debt, adjustments, payments: [first, late, ...later] }
}

function loanApp (today) {
  const schedule = { every: 'once', dueOn: addDays(today, 9) }
  const debt = {
    lenderName: say(NAMES.app),
    type: 'online_app',
    ...owing(2240),
    ...monthly(0, 1, '0'),
    ...borrowed(addDays(today, -21)),
    schedule,
    interestIncluded: true,
    amountReceived: pesos(2000)
  }
  return { debt }
}

function fiveSix (today) {
  const schedule = { every: 'day', amount: pesos(50) }
  const terms = { schedule, minPayment: monthlyEquivalent(schedule.amount, 'day'), dueDay: 1, monthlyRatePct: '0' }
  const debt = {
    lenderName: say(NAMES.fiveSix),
    type: 'informal',
    ...owing(3600),
    ...terms,
    ...borrowed(addDays(today, -25)),
    interestIncluded: true,
    amountReceived: pesos(3000)
  }
  return { debt, payments: paidAsDue(debt, today, { method: 'cash' }) }
}

function storeTab (today) {
  const schedule = { every: 'halfMonth', secondDay: 30, inFull: true }
  const debt = {
    lenderName: say(NAMES.store),
    type: 'store_credit',
    ...owing(640),
    ...monthly(0, 15, '0'),
    schedule,
    trackedSince: today
  }
  return { debt }
}

function paidOffFamilyLoan (today, since) {
  const debt = {
    lenderName: say(NAMES.aunt),
    type: 'informal',
    ...owing(5000, 2000),
    ...monthly(1000, 28, '0'),
    trackedSince: since
  }
  return { debt, payments: paidAsDue(debt, today, { method: 'cash' }).slice(0, 2) }
}

/** Each is `{ debt, payments?, adjustments? }`: the data of its records, without ids. */
export const sampleDebts = today =>
  [card, governmentLoan, phoneInstalment, loanApp, fiveSix, storeTab, paidOffFamilyLoan].map(make => make(today, sampleStart(today)))
