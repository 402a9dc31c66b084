import { mdiFlagCheckered } from '@mdi/js'
import { icons } from '../../theme/icons.js'
import { Button, EmptyState, goTo } from '../Common/index.js'

/** Stands in for a screen about paying debts off when there is none to pay. */
export function NothingOwed ({ icon, hadDebts }) {
  if (hadDebts) {
    return (
      <EmptyState icon={mdiFlagCheckered} title='Nothing left to pay off.' message='What went to lenders each month can now go to savings.'>
        <Button kind='secondary' onPress={() => goTo('Budget')}>Open the budget</Button>
      </EmptyState>
    )
  }
  return (
    <EmptyState icon={icon} title='No debts yet.' message='Add a debt to see the month in which it ends, and how to get there sooner.'>
      <Button icon={icons.add} onPress={() => goTo('DebtForm')}>Add a debt</Button>
    </EmptyState>
  )
}
