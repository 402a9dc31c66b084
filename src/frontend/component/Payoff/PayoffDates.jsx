import { t } from '@lingui/core/macro'
import { memo } from 'react'
import { formatMoney } from '../../../shared/money.js'
import { compareText } from '../../../shared/text.js'
import { icons } from '../../theme/icons.js'
import { Card, ListRow, Section, Txt, goTo } from '../Common/index.js'
import { Paged } from './Paged.jsx'
import { describeEnd } from './wording.js'

const soonestFirst = (left, right) => compareText(left.freeOn ?? 'never', right.freeOn ?? 'never')

function PayoffRow ({ course }) {
  const { debt, freeOn, neverAtThisAmount } = course
  const balance = formatMoney(debt.balance)
  return (
    <ListRow
      title={debt.lenderName}
      subtitle={t`${balance} left`}
      value={freeOn && describeEnd(course)}
      endIcon={icons.next}
      onPress={() => goTo('DebtDetail', { debtId: debt.id })}
    >
      {!freeOn && <Txt variant='label' tone='warning'>{describeEnd(course)}</Txt>}
      {freeOn && neverAtThisAmount && (
        <Txt variant='small' tone='warning'>
          {t`It never pays off at this amount. Money freed by other debts clears it.`}
        </Txt>
      )}
      {freeOn && !debt.hasPaymentSet && (
        <Txt variant='small' tone='muted'>{t`It has no payment set. Extra money clears it.`}</Txt>
      )}
    </ListRow>
  )
}

/** Each debt with the month in which the `roadmap` clears it. */
export const PayoffDates = memo(function PayoffDates ({ roadmap }) {
  return (
    <Section title={t`When each debt ends`}>
      <Card flush>
        <Paged items={[...roadmap.courses].sort(soonestFirst)}>
          {course => <PayoffRow key={course.debt.id} course={course} />}
        </Paged>
      </Card>
    </Section>
  )
})
