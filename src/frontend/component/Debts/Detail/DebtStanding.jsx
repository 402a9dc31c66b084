import { t } from '@lingui/core/macro'
import { formatMoney } from '../../../../shared/money.js'
import { Badge, Fact, Hero, Notice } from '../../Common/index.js'
import { DebtProgress } from '../DebtProgress.jsx'
import { describeStanding } from '../dueWords.js'
import { Celebration } from './Celebration.jsx'

/** The top of a debt's page: what is left, how far it has come, and anything that needs a look. */
export function DebtStanding ({ debt }) {
  const { words, tone } = describeStanding(debt)
  const overpaid = formatMoney(debt.overpaid)
  return (
    <>
      {debt.balance === 0 && debt.overpaid === 0 && debt.totals.paid > 0 && !debt.wasMoved && <Celebration debt={debt} />}
      <Hero label={t`Left to pay`} figure={formatMoney(debt.balance)}>
        <DebtProgress debt={debt} />
        <Badge tone={tone}>{words}</Badge>
        {debt.overdueAmount > 0 && <Fact label={t`Overdue`} value={formatMoney(debt.overdueAmount)} tone='danger' />}
      </Hero>
      {debt.overpaid > 0 && (
        <Notice tone='warning' title={t`Overpaid by ${overpaid}`}>
          {t`The payments add up to more than was owed. If one was recorded twice, perhaps on two phones, delete it below. If a charge is missing, add it.`}
        </Notice>
      )}
      {debt.rateUnknown && debt.status === 'active' && (
        <Notice>
          {t`No interest is added, as the rate is not known. Ask your lender for the balance now and then, and update it here.`}
        </Notice>
      )}
    </>
  )
}
