import { PERIOD_KIND_BY_PAY_FREQUENCY, periodOf } from '../periods.js'

/** The `budgetLines` data for the income given at onboarding: every payday, from the latest one. */
export function firstIncomeLine ({ amount, payFrequency, today }) {
  const { kind, start } = periodOf(PERIOD_KIND_BY_PAY_FREQUENCY[payFrequency], today)
  return { category: 'income', label: 'Pay', amount, date: start, repeat: kind }
}
