import PayoffProgress from '../Payoff/PayoffProgress.jsx'
import OfferCheck from './Offer/OfferCheck.jsx'
import Roadmap from './Roadmap.jsx'

export const roadmapScreens = [
  { name: 'Roadmap', path: 'roadmap', getComponent: () => Roadmap },
  { name: 'OfferCheck', path: 'roadmap/offer', getComponent: () => OfferCheck },
  { name: 'PayoffProgress', path: 'payoff', getComponent: () => PayoffProgress }
]
