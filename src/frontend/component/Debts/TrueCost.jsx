import { formatEffectiveRate, trueCost } from '../../../shared/debts/instalments.js'
import { formatMoney } from '../../../shared/money.js'
import { Notice } from '../Common/index.js'

/** Shows nothing until the record says enough to work the cost out. */
export function TrueCost ({ record }) {
  const worked = trueCost(record)
  return worked && (
    <Notice title={`True cost: ${formatMoney(worked.cost)}`}>
      {`You received ${formatMoney(record.amountReceived)} and repay ${formatMoney(worked.repaid)}. ` +
        `That is an effective rate of ${formatEffectiveRate(worked.monthlyPct)} a month, fees included.`}
    </Notice>
  )
}
