import { mdiBasketOffOutline } from '@mdi/js'
import { Button, EmptyState, Screen, goTo } from '../../Common/index.js'

/** A screen whose subject is no longer there, or cannot be changed any more. */
export function DeadEnd ({ screenTitle, title, message, planId }) {
  return (
    <Screen title={screenTitle}>
      <EmptyState icon={mdiBasketOffOutline} title={title} message={message}>
        <Button onPress={() => goTo('Grocery', { planId })}>Go to the list</Button>
      </EmptyState>
    </Screen>
  )
}

export const FinishedTrip = ({ screenTitle, plan }) =>
  <DeadEnd screenTitle={screenTitle} planId={plan.id} title='This trip is finished' message='Reopen it from the list to change it.' />
