import { mdiBasketOffOutline } from '@mdi/js'
import { DeadEnd, goTo } from '../../Common/index.js'

/** A dead end whose way out is a grocery list: the one named, or else today's. */
export function ListDeadEnd ({ planId, ...words }) {
  return <DeadEnd icon={mdiBasketOffOutline} leaveLabel='Go to the list' onLeave={() => goTo('Grocery', { planId })} {...words} />
}

export const FinishedTrip = ({ screenTitle, plan }) =>
  <ListDeadEnd screenTitle={screenTitle} planId={plan.id} title='This trip is finished' message='Reopen it from the list to change it.' />
