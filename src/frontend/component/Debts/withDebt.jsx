import { useState } from 'react'
import { useDebt } from '../../hooks/useDebts.js'
import { icons } from '../../theme/icons.js'
import { Button, EmptyState, Screen, goTo } from '../Common/index.js'

export function Missing ({ what }) {
  return (
    <Screen title='Debts'>
      <EmptyState icon={icons.search} title={`This ${what} is not here.`} message='It may have been deleted, or has not reached this phone yet.'>
        <Button onPress={() => goTo('Debts')}>See my debts</Button>
      </EmptyState>
    </Screen>
  )
}

/** Makes a screen of a `Page`, which is given the route's debt and its other params. */
export function withDebt (Page) {
  return function DebtScreen ({ route: { params } }) {
    const debt = useDebt(params.debtId)
    return debt ? <Page key={debt.id} {...params} debt={debt} /> : <Missing what='debt' />
  }
}

/** The first value that `find` gives, kept, so that a form stays as typed when its record changes or goes. */
export function useFound (find) {
  const [found, setFound] = useState(find)
  const arrived = found === undefined ? find() : undefined
  if (arrived !== undefined) setFound(arrived)
  return found
}
