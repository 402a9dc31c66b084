import { t } from '@lingui/core/macro'
import { mdiFlagCheckered } from '@mdi/js'
import { icons } from '../../theme/icons.js'
import { Button, EmptyState, goTo } from '../Common/index.js'
import { describeSetAside } from './wording.js'

/** Stands in for a screen about paying debts off when none of `debts` is open. */
export function NothingOwed ({ icon, debts }) {
  const setAside = describeSetAside(debts)
  if (setAside) {
    return (
      <EmptyState icon={icon} title={t`No open debts.`} message={setAside}>
        <Button kind='secondary' onPress={() => goTo('Debts')}>{t`Open your debts`}</Button>
      </EmptyState>
    )
  }
  if (debts.length > 0) {
    return (
      <EmptyState
        icon={mdiFlagCheckered}
        title={t`Nothing left to pay off.`}
        message={t`What went to lenders each month can now go to savings.`}
      >
        <Button kind='secondary' onPress={() => goTo('Budget')}>{t`Open the budget`}</Button>
      </EmptyState>
    )
  }
  return (
    <EmptyState
      icon={icon}
      title={t`No debts yet.`}
      message={t`Add a debt to see the month in which it ends, and how to get there sooner.`}
    >
      <Button icon={icons.add} onPress={() => goTo('DebtForm')}>{t`Add a debt`}</Button>
    </EmptyState>
  )
}
