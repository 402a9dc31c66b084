import { formatShortDay } from '../../../shared/calendar.js'
import { formatMoney } from '../../../shared/money.js'
import { useBudget } from '../../hooks/useBudget.js'
import { Button, Column, Fact, Notice, goTo } from '../Common/index.js'
import { RoomHero } from './RoomHero.jsx'

function NoIncomeNotice ({ nextPay, shown: { period, day, showKind } }) {
  if (nextPay) {
    return (
      <Notice title={`No pay falls in this ${period.kind}.`} actions={<Button kind='quiet' onPress={() => showKind('month')}>See the whole month</Button>}>
        {nextPay.label} comes next on {formatShortDay(nextPay.date)}. If you are paid each {period.kind}, edit that line to say so.
      </Notice>
    )
  }
  const addIncome = () => goTo('BudgetLineForm', { category: 'income', day })
  return (
    <Notice title={`No income this ${period.kind} yet.`} actions={<Button kind='quiet' onPress={addIncome}>Add your income</Button>}>
      Add it to see what you have left.
    </Notice>
  )
}

export function BudgetSummary ({ shown }) {
  const { room, capacity, minimums, hasIncome, nextPay, minimumsExceedCapacity } = useBudget(shown.period)
  return (
    <>
      <RoomHero room={room}>
        <Column gap='xs'>
          <Fact label='Payment capacity' value={formatMoney(capacity)} />
          <Fact label='Minimums due' value={formatMoney(minimums)} />
        </Column>
      </RoomHero>
      {!hasIncome && <NoIncomeNotice nextPay={nextPay} shown={shown} />}
      {minimumsExceedCapacity && (
        <Notice
          tone='warning'
          title='Your minimums exceed capacity.'
          actions={<Button kind='quiet' onPress={() => goTo('DocumentForm')}>Write to a lender</Button>}
        >
          Look for an expense that can wait, or ask a lender for a smaller payment.
        </Notice>
      )}
    </>
  )
}
