import { t } from '@lingui/core/macro'
import { useBudgetLineActions } from '../../hooks/useBudgetLines.js'
import { Button } from '../Common/index.js'

/** A paid bill still counts in its period. It only stops reminding. */
export function PaidButton ({ bill, ...button }) {
  const lines = useBudgetLineActions()
  return (
    <Button onPress={() => lines.changeOnce(bill, { paid: !bill.paid })} {...button}>
      {bill.paid ? t`Mark as not paid` : t`Mark as paid`}
    </Button>
  )
}
