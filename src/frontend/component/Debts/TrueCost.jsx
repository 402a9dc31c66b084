import { t } from '@lingui/core/macro'
import { trueCost } from '../../../shared/debts/instalments.js'
import { formatMoney } from '../../../shared/money.js'
import { Column, Notice, Row, Term } from '../Common/index.js'

const HIGHEST_SHOWN_PCT = 1000

/** Shows nothing until the record says enough to work the cost out. */
export function TrueCost ({ record }) {
  const worked = trueCost(record)
  if (!worked) return null
  const [cost, received, repaid] = [worked.cost, record.amountReceived, worked.repaid].map(formatMoney)
  const rate = worked.monthlyPct.toFixed(2)
  return (
    <Row gap='none' top>
      <Column grow>
        <Notice title={t`True cost: ${cost}`}>
          {worked.monthlyPct > HIGHEST_SHOWN_PCT
            ? t`You received ${received} and repay ${repaid}. That is an effective rate of over 1,000% a month, fees included.`
            : t`You received ${received} and repay ${repaid}. That is an effective rate of ${rate}% a month, fees included.`}
        </Notice>
      </Column>
      <Term name='trueCost' />
    </Row>
  )
}
