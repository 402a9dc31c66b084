import { t } from '@lingui/core/macro'
import { formatShortDay } from '../../../shared/calendar.js'
import { useBudget } from '../../hooks/useBudget.js'
import { useAwaitsIncome } from '../../hooks/useSync.js'
import { Button, Notice, UnknownBand, goTo } from '../Common/index.js'
import { LivingCostsNotice } from './LivingCostsNotice.jsx'
import { RoomBand } from './RoomBand.jsx'

function NoIncomeNotice ({ nextPay, shown: { day, periodKind, byMonth, showByMonth } }) {
  if (!nextPay) {
    const addIncome = (
      <Button kind='quiet' onPress={() => goTo('BudgetLineForm', { category: 'income', day })}>{t`Add your income`}</Button>
    )
    return <Notice title={t`No income in these days yet.`} actions={addIncome}>{t`Add it to see what you have left.`}</Notice>
  }
  const name = nextPay.label
  const payday = formatShortDay(nextPay.date)
  const seeMonth = !byMonth && periodKind !== 'month' && (
    <Button kind='quiet' onPress={() => showByMonth(true)}>{t`See the whole month`}</Button>
  )
  return (
    <Notice title={t`No pay falls in these days.`} actions={seeMonth}>
      {t`${name} comes next on ${payday}. If you are paid more often, edit that line to say so.`}
    </Notice>
  )
}

export function BudgetSummary ({ shown }) {
  const budget = useBudget(shown.period)
  if (useAwaitsIncome(budget)) return <UnknownBand label={t`Room`} />
  return (
    <>
      <RoomBand budget={budget} />
      {budget.hasIncome ? <LivingCostsNotice /> : <NoIncomeNotice nextPay={budget.nextPay} shown={shown} />}
    </>
  )
}
