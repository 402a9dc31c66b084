import { t } from '@lingui/core/macro'
import { mdiBasketOffOutline } from '@mdi/js'
import { DeadEnd, goTo } from '../../Common/index.js'

/** A dead end whose way out is a grocery list: the one named, or else today's. */
export function ListDeadEnd ({ planId, ...words }) {
  return (
    <DeadEnd
      icon={mdiBasketOffOutline}
      leaveLabel={t`Go to the list`}
      onLeave={() => goTo('Grocery', { planId })}
      {...words}
    />
  )
}
