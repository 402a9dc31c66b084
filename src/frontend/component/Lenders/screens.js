import Lender from './Lender.jsx'
import LenderForm from './LenderForm.jsx'
import LoanChecker from './LoanChecker.jsx'

export const lenderScreens = [
  { name: 'LoanChecker', path: 'loan-checker', getComponent: () => LoanChecker },
  { name: 'LenderForm', path: 'loan-checker/edit', getComponent: () => LenderForm },
  { name: 'Lender', path: 'loan-checker/:lenderId', getComponent: () => Lender }
]
