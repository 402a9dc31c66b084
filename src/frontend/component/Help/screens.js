import Disclaimers from './Disclaimers.jsx'
import Help from './Help.jsx'

export const helpScreens = [
  { name: 'Help', path: 'help', getComponent: () => Help },
  { name: 'Disclaimers', path: 'disclaimers', getComponent: () => Disclaimers }
]
