import { t } from '@lingui/core/macro'
import { useDebt } from '../../hooks/useDebts.js'
import { DeadEnd, goTo } from '../Common/index.js'

export function Missing ({ title }) {
  return (
    <DeadEnd
      screenTitle={t`Debts`}
      title={title}
      message={t`It may have been deleted, or has not reached this phone yet.`}
      leaveLabel={t`See my debts`}
      onLeave={() => goTo('Debts')}
    />
  )
}

/** Makes a screen of a `Page`, which is given the route's debt and its other params. */
export function withDebt (Page) {
  return function DebtScreen ({ route: { params } }) {
    const debt = useDebt(params.debtId)
    return debt ? <Page key={debt.id} {...params} debt={debt} /> : <Missing title={t`This debt is not here.`} />
  }
}
