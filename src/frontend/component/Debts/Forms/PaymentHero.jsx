import { formatMoney } from '../../../../shared/money.js'
import { useAfterPaint } from '../../../hooks/useAfterPaint.js'
import { Hero } from '../../Common/index.js'

// Never empty, so that the fields below do not move under a thumb.
const BLANK = '\u00A0'

function describeOutcome ({ excess, balance }) {
  if (excess > 0) return `This payment is ${formatMoney(excess)} too much.`
  return `${balance === 0 ? 'Nothing' : formatMoney(balance)} left once this is saved.`
}

/** What is owed, and what the payment would leave, a frame behind the typing. `foresee(values)` is falsy while they cannot be saved. */
export function PaymentHero ({ debt, values, foresee }) {
  const typed = useAfterPaint(values)
  const outcome = typed && foresee(typed)
  return <Hero label={`You owe ${debt.lenderName}`} figure={formatMoney(debt.balance)} caption={outcome ? describeOutcome(outcome) : BLANK} />
}
