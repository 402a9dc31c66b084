import { useBudgetLineActions } from '../../hooks/useBudgetLines.js'
import { Button } from '../Common/index.js'

/** A paid bill still counts in its period. It only stops reminding. */
export function PaidButton ({ bill, ...button }) {
  const lines = useBudgetLineActions()
  return (
    <Button onPress={() => lines.changeOnce(bill, { paid: !bill.paid })} {...button}>
      {bill.paid ? 'Mark as not paid' : 'Mark as paid'}
    </Button>
  )
}
