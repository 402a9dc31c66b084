import { useDebt } from '../../hooks/useDebts.js'
import { DeadEnd, goTo } from '../Common/index.js'

export function Missing ({ what }) {
  return (
    <DeadEnd
      screenTitle='Debts'
      title={`This ${what} is not here.`}
      message='It may have been deleted, or has not reached this phone yet.'
      leaveLabel='See my debts'
      onLeave={() => goTo('Debts')}
    />
  )
}

/** Makes a screen of a `Page`, which is given the route's debt and its other params. */
export function withDebt (Page) {
  return function DebtScreen ({ route: { params } }) {
    const debt = useDebt(params.debtId)
    return debt ? <Page key={debt.id} {...params} debt={debt} /> : <Missing what='debt' />
  }
}
