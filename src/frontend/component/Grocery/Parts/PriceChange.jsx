import { mdiArrowDown, mdiArrowUp, mdiEqual } from '@mdi/js'
import { describePriceChange } from '../../../../shared/grocery/wording.js'
import { Badge } from '../../Common/index.js'

const LOOKS = {
  1: { icon: mdiArrowUp, tone: 'warning' },
  0: { icon: mdiEqual, tone: 'muted' },
  '-1': { icon: mdiArrowDown, tone: 'good' }
}

/** The icon and tone of a price that went up, went down or held. */
export const lookOfChange = change => LOOKS[Math.sign(change)]

export function PriceChange ({ change, unit }) {
  return change !== undefined && <Badge {...lookOfChange(change)}>{describePriceChange(change, unit)}</Badge>
}
