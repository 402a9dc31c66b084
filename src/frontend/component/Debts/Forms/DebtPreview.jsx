import { t } from '@lingui/core/macro'
import { memo, useMemo } from 'react'
import { formatNearDay } from '../../../../shared/calendar.js'
import { uncoveredDues } from '../../../../shared/debts/dues.js'
import { formatMoney } from '../../../../shared/money.js'
import { Card, Fact } from '../../Common/index.js'
import { CapsNotice } from '../CapsNotice.jsx'
import { TrueCost } from '../TrueCost.jsx'

/** What the answers come to, so that a slip shows before it is saved. `draftOf(values)` is that debt, if they make one. */
export const DebtPreview = memo(function DebtPreview ({ values, draftOf }) {
  const debt = useMemo(() => values && draftOf(values), [values, draftOf])
  if (!debt) return null
  const { today } = debt
  const next = uncoveredDues(debt, debt.unpaidDues.length + 1).find(({ day }) => day >= today)
  const since = debt.overdueSince && formatNearDay(debt.overdueSince, today)
  const date = next && formatNearDay(next.day, today)
  return (
    <>
      <Card>
        <Fact label={t`You owe`} value={formatMoney(debt.balance)} />
        {since && <Fact label={t`Overdue since ${since}`} value={formatMoney(debt.overdueAmount)} tone='danger' />}
        {next && <Fact label={t`Next due, ${date}`} value={formatMoney(next.left)} />}
      </Card>
      <TrueCost record={debt.record} />
      <CapsNotice debt={debt} />
    </>
  )
})
