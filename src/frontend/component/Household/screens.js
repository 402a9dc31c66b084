import Household from './Household.jsx'
import JoinForm from './JoinForm.jsx'
import StartForm from './StartForm.jsx'

export const householdScreens = [
  { name: 'Household', path: 'grocery/household', getComponent: () => Household },
  { name: 'HouseholdStart', path: 'grocery/household/start', getComponent: () => StartForm },
  { name: 'HouseholdJoin', path: 'grocery/household/join', getComponent: () => JoinForm }
]
