/** The stored data of a plain debt: ₱10,000 with no interest, at ₱1,000 every 20th. */
export const debtData = fields => ({
  lenderName: 'Lender',
  type: 'other',
  originalAmount: 1_000_000,
  openingBalance: fields?.originalAmount ?? 1_000_000,
  monthlyRatePct: '0',
  minPayment: 100_000,
  dueDay: 20,
  reminderOn: false,
  trackedSince: '2027-01-06',
  ...fields
})
