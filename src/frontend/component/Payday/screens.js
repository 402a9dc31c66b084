import PayCycleForm from './PayCycleForm.jsx'
import PaydayPlan from './PaydayPlan.jsx'

export const paydayScreens = [
  { name: 'PaydayPlan', path: 'payday-plan', getComponent: () => PaydayPlan },
  { name: 'PayCycleForm', path: 'settings/paydays', getComponent: () => PayCycleForm }
]
