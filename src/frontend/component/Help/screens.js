import Disclaimers from './Disclaimers.jsx'
import Guide from './Guide.jsx'
import Help from './Help.jsx'

export const helpScreens = [
  { name: 'Help', path: 'help', getComponent: () => Help },
  { name: 'Guide', path: 'help/:guideId', getComponent: () => Guide },
  { name: 'Disclaimers', path: 'disclaimers', getComponent: () => Disclaimers }
]
