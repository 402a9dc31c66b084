import { memo } from 'react'
import { formatMoney } from '../../../shared/money.js'
import { NEVER, describeEnd } from '../../../shared/roadmap/wording.js'
import { compareText } from '../../../shared/text.js'
import { icons } from '../../theme/icons.js'
import { Card, ListRow, Section, Txt, goTo } from '../Common/index.js'
import { Paged } from './Paged.jsx'

const soonestFirst = (left, right) => compareText(left.freeOn ?? 'never', right.freeOn ?? 'never')

function PayoffRow ({ debt, course }) {
  const { freeOn, neverAtThisAmount } = course
  return (
    <ListRow
      title={debt.lenderName}
      subtitle={`${formatMoney(debt.balance)} left`}
      value={freeOn && describeEnd(course)}
      endIcon={icons.next}
      onPress={() => goTo('DebtDetail', { debtId: debt.id })}
    >
      {!freeOn && <Txt variant='label' tone='warning'>{describeEnd(course)}</Txt>}
      {freeOn && neverAtThisAmount && <Txt variant='small' tone='warning'>It {NEVER}. Money freed by other debts clears it.</Txt>}
    </ListRow>
  )
}

/** Each of the `open` debts with the month in which its `roadmap` clears it. */
export const PayoffDates = memo(function PayoffDates ({ open, roadmap }) {
  const rows = roadmap.courses.map((course, index) => ({ ...course, debt: open[index] })).sort(soonestFirst)
  return (
    <Section title='When each debt ends'>
      <Card flush>
        <Paged items={rows} what='debts'>{row => <PayoffRow key={row.debtId} debt={row.debt} course={row} />}</Paged>
      </Card>
    </Section>
  )
})
