import { formatMoney } from '../../../../shared/money.js'
import { useAfterPaint } from '../../../hooks/useAfterPaint.js'
import { Hero } from '../../Common/index.js'

// Always a line of about one length, so that the fields below do not move under a thumb.
function describeOutcome (outcome) {
  if (!outcome) return 'What will be left shows here.'
  const { excess, balance } = outcome
  if (excess > 0) return `This payment is ${formatMoney(excess)} too much.`
  return `${balance === 0 ? 'Nothing' : formatMoney(balance)} left once this is saved.`
}

/** What is owed, and what the payment would leave, a frame behind the typing. `foresee(values)` is falsy while they cannot be saved. */
export function PaymentHero ({ debt, values, foresee }) {
  const outcome = foresee(useAfterPaint(values, values))
  return <Hero label={`You owe ${debt.lenderName}`} figure={formatMoney(debt.balance)} caption={describeOutcome(outcome)} />
}
