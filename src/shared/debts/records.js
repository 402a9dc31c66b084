import { centavos, day, flag, oneOf, recordId, shape, text, wholeNumber } from '../records/fields.js'

export const DEBT_TYPES = ['online_app', 'bank_card', 'bank_loan', 'informal', 'store_credit', 'other']

export const debtSchema = shape({
  lenderName: text(80).required(),
  type: oneOf(DEBT_TYPES).required(),
  originalAmount: centavos().required(),
  openingBalance: centavos().required(),
  monthlyRatePct: text(7).required(),
  minPayment: centavos().required(),
  dueDay: wholeNumber(1, 31).required(),
  reminderOn: flag().required(),
  trackedSince: day().required()
})

export const paymentSchema = shape({
  debtId: recordId().required(),
  amount: centavos(1).required(),
  paidOn: day().required(),
  note: text(500)
})

export const debtCollections = {
  debts: { schema: debtSchema, deleteIsFinal: true },
  payments: { schema: paymentSchema, deleteIsFinal: true, parent: { collection: 'debts', field: 'debtId' } }
}
