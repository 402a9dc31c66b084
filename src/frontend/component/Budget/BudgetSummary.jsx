import { t } from '@lingui/core/macro'
import { formatShortDay } from '../../../shared/calendar.js'
import { formatMoney } from '../../../shared/money.js'
import { useBudget } from '../../hooks/useBudget.js'
import { space } from '../../theme/sizes.js'
import { Band, Button, Column, Notice, Row, Term, Txt, goTo } from '../Common/index.js'
import { LivingCostsNotice } from './LivingCostsNotice.jsx'

// The info button's target is larger than its icon, and may reach into the band's padding.
const TIGHT = { marginVertical: -space.sm, marginRight: -space.md }

function NoIncomeNotice ({ nextPay, shown: { day, periodKind, byMonth, showByMonth } }) {
  if (!nextPay) {
    const addIncome = <Button kind='quiet' onPress={() => goTo('BudgetLineForm', { category: 'income', day })}>{t`Add your income`}</Button>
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
  const { room, capacity, minimums, hasIncome, nextPay, minimumsExceedCapacity } = useBudget(shown.period)
  const isShort = room < 0
  const amount = formatMoney(minimums)
  return (
    <>
      <Band
        alert={isShort}
        label={isShort ? t`Shortfall` : t`Room`}
        figure={formatMoney(Math.abs(room))}
        facts={[{ label: t`Payment capacity`, value: formatMoney(capacity) }]}
      >
        <Row gap='none'>
          <Column grow gap='none'>
            {minimumsExceedCapacity && <Txt variant='label' tone='danger'>{t`Your minimums exceed capacity.`}</Txt>}
            <Txt variant='small'>{t`Minimums due: ${amount}`}</Txt>
          </Column>
          <Term name={isShort ? 'shortfall' : 'room'} style={TIGHT} />
        </Row>
      </Band>
      {hasIncome ? <LivingCostsNotice /> : <NoIncomeNotice nextPay={nextPay} shown={shown} />}
    </>
  )
}
