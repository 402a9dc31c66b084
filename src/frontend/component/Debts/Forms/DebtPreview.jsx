import { t } from '@lingui/core/macro'
import { memo, useMemo } from 'react'
import { formatNearDay } from '../../../../shared/calendar.js'
import { deriveDebt } from '../../../../shared/debts/debt.js'
import { newDebtData } from '../../../../shared/debts/debtForm.js'
import { findDebtProblems } from '../../../../shared/debts/debtQuestions.js'
import { uncoveredDues } from '../../../../shared/debts/dues.js'
import { formatMoney } from '../../../../shared/money.js'
import { Card, Fact } from '../../Common/index.js'
import { CapsNotice } from '../CapsNotice.jsx'
import { TrueCost } from '../TrueCost.jsx'

function draftDebt (values, today) {
  const named = { ...values, lenderName: '-' }
  return findDebtProblems(named, today) ? undefined : deriveDebt({ id: 'draft', ...newDebtData(named, today) }, {}, today)
}

/** What the answers come to, so that a slip shows before it is saved. */
export const DebtPreview = memo(function DebtPreview ({ values, today }) {
  const debt = useMemo(() => draftDebt(values, today), [values, today])
  if (!debt) return null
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
