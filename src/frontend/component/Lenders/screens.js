import Lender from './Lender.jsx'
import LenderForm from './LenderForm.jsx'
import LoanChecker from './LoanChecker.jsx'

// A lender's name from a debt stays out of the browser's history: the router leaves out a param that reads 'undefined'.
const CHECKER_PATH = { path: 'loan-checker', stringify: { q: () => 'undefined' } }

export const lenderScreens = [
  { name: 'LoanChecker', path: CHECKER_PATH, getComponent: () => LoanChecker },
  { name: 'LenderForm', path: 'loan-checker/edit', getComponent: () => LenderForm },
  { name: 'Lender', path: 'loan-checker/:lenderId', getComponent: () => Lender }
]
