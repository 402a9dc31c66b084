import PayoffProgress from '../Payoff/PayoffProgress.jsx'
import Roadmap from './Roadmap.jsx'

export const roadmapScreens = [
  { name: 'Roadmap', path: 'roadmap', getComponent: () => Roadmap },
  { name: 'PayoffProgress', path: 'payoff', getComponent: () => PayoffProgress }
]
