import { isStillOwed } from '../../../../shared/payday/promises.js'
import { useAffordableNextPayday } from '../../../hooks/usePaydayPlan.js'
import { usePromiseActions, usePromises } from '../../../hooks/usePromises.js'
import { LenderMessageSheet } from '../../Documents/LenderMessageSheet.jsx'

/** What to tell a lender whom the plan leaves short. */
export function MessageSheet ({ row, plan, onClose }) {
  const promises = usePromiseActions()
  const { debt, need, share } = row
  return (
    <LenderMessageSheet
      debt={debt}
      now={share}
      rest={need - share}
      restOn={plan.payday}
      restAffordable={useAffordableNextPayday(row, plan) ?? 0}
      promised={usePromises(debt).filter(isStillOwed)}
      onPromise={promise => promises.add(debt, { ...promise, payingNow: share })}
      onClose={onClose}
    />
  )
}
