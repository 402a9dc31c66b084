import { formatMoney } from '../../../shared/money.js'
import { Button, Column, Fact, Notice, goTo } from '../Common/index.js'
import { RoomHero } from './RoomHero.jsx'

export function BudgetSummary ({ budget, onAddIncome }) {
  const { period, room, capacity, minimums, hasIncome, minimumsExceedCapacity } = budget
  return (
    <>
      <RoomHero room={room}>
        <Column gap='xs'>
          <Fact label='Payment capacity' value={formatMoney(capacity)} />
          <Fact label='Minimums due' value={formatMoney(minimums)} />
        </Column>
      </RoomHero>
      {!hasIncome && (
        <Notice title={`No income this ${period.kind} yet.`} actions={<Button kind='quiet' onPress={onAddIncome}>Add your income</Button>}>
          Add it to see what you have left.
        </Notice>
      )}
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
