import PayCycleForm from './PayCycleForm.jsx'
import PaydayPlan from './PaydayPlan.jsx'

export const paydayScreens = [
  { name: 'PaydayPlan', path: 'dues', getComponent: () => PaydayPlan },
  { name: 'PayCycleForm', path: 'settings/paydays', getComponent: () => PayCycleForm }
]
