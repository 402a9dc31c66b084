export const PAY_FREQUENCY_OPTIONS = [
  { value: 'weekly', label: 'Weekly' },
  { value: 'semimonthly', label: '15th and 30th' },
  { value: 'monthly', label: 'Monthly' }
]

export const PERIOD_HINT_BY_PAY_FREQUENCY = {
  weekly: 'Your budget runs Monday to Sunday.',
  semimonthly: 'Your budget runs from one cutoff to the next.',
  monthly: 'Your budget follows the calendar month.'
}
