import { msg } from '@lingui/core/macro'
import { icons } from '../../theme/icons.js'
import { Badge } from '../Common/index.js'

const BADGES = {
  notDueYet: { tone: 'in', icon: icons.check, children: msg`Plan saved` },
  onTrack: { tone: 'good', icon: icons.done, children: msg`On track` },
  offTrack: { tone: 'warning', icon: icons.alert, children: msg`Off track` },
  done: { tone: 'good', icon: icons.done, children: msg`Plan finished` }
}

export const PlanBadge = ({ status }) => <Badge {...BADGES[status]} />
