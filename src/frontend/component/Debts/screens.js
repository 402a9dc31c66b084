import DebtDetail from './Detail/DebtDetail.jsx'
import DebtDues from './Detail/DebtDues.jsx'
import DebtHistory from './Detail/DebtHistory.jsx'
import DebtForm from './Forms/DebtForm.jsx'
import DueForm from './Forms/DueForm.jsx'
import EntryForm from './Forms/EntryForm.jsx'
import PaymentForm from './Forms/PaymentForm.jsx'
import DebtImport from './Import/DebtImport.jsx'
import Debts from './List/Debts.jsx'
import DebtLog from './Log/DebtLog.jsx'
import LogForm from './Log/LogForm.jsx'

// A suggested amount stays out of the browser's history: the router leaves out a param that reads 'undefined'.
const PAYMENT_PATH = { path: 'debts/:debtId/payment', stringify: { amount: () => 'undefined' } }

// A reminder that is tapped while a payment is being typed opens a form of its own, above that one.
const paymentFormId = ({ params }) => [params.debtId, params.dueOn, params.entryKey].join()

export const debtScreens = [
  { name: 'Debts', path: 'debts', getComponent: () => Debts },
  { name: 'DebtForm', path: 'debt-form/:debtId?', getComponent: () => DebtForm },
  { name: 'DebtImport', path: 'debt-import', getComponent: () => DebtImport },
  { name: 'DebtDetail', path: 'debts/:debtId', getComponent: () => DebtDetail },
  { name: 'DebtHistory', path: 'debts/:debtId/history', getComponent: () => DebtHistory },
  { name: 'DebtDues', path: 'debts/:debtId/dues', getComponent: () => DebtDues },
  { name: 'DueForm', path: 'debts/:debtId/dues/:dueOn', getComponent: () => DueForm },
  { name: 'PaymentForm', path: PAYMENT_PATH, getId: paymentFormId, getComponent: () => PaymentForm },
  { name: 'EntryForm', path: 'debts/:debtId/entry/:kind', getComponent: () => EntryForm },
  { name: 'DebtLog', path: 'debts/:debtId/log', getComponent: () => DebtLog },
  { name: 'LogForm', path: 'debts/:debtId/log-form', getComponent: () => LogForm }
]
