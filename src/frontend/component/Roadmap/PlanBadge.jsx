import { icons } from '../../theme/icons.js'
import { Badge } from '../Common/index.js'

const BADGES = {
  notDueYet: { tone: 'in', icon: icons.check, children: 'Plan saved' },
  onTrack: { tone: 'good', icon: icons.done, children: 'On track' },
  offTrack: { tone: 'warning', icon: icons.alert, children: 'Off track' },
  done: { tone: 'good', icon: icons.done, children: 'Plan finished' }
}

export const PlanBadge = ({ status }) => <Badge {...BADGES[status]} />
