import { memo } from 'react'
import { formatNearDay } from '../../../shared/calendar.js'
import { formatMoney, sumBy } from '../../../shared/money.js'
import { firstMonthOf } from '../../../shared/roadmap/roadmap.js'
import { compareText, countOf } from '../../../shared/text.js'
import { icons } from '../../theme/icons.js'
import { Card, ListRow, Section, Txt, goTo } from '../Common/index.js'
import { Paged } from '../Payoff/Paged.jsx'

function describeDues (dues, today) {
  const last = formatNearDay(dues.at(-1).day, today)
  return dues.length === 1 ? `By ${last}` : `${countOf(dues.length, 'payment')}, to ${last}`
}

function LenderRow ({ debt, total, overdue, extra, dues }) {
  // Otherwise the form's own offer, the oldest uncovered due, is the right next step.
  const amount = extra > 0 && overdue === 0 && dues.length === 1 ? total : undefined
  return (
    <ListRow
      title={debt.lenderName}
      subtitle={dues.length > 0 && describeDues(dues, debt.today)}
      value={formatMoney(total)}
      endIcon={icons.next}
      onPress={() => goTo('PaymentForm', { debtId: debt.id, amount })}
    >
      {overdue > 0 && <Txt variant='small' tone='danger'>{formatMoney(overdue)} is overdue</Txt>}
      {extra > 0 && <Txt variant='small' tone='in'>Includes {formatMoney(extra)} extra{dues.length > 1 && ' in the last'}</Txt>}
    </ListRow>
  )
}

const firstDayOf = ({ overdue, dues }) => (overdue > 0 ? '' : dues[0].day)

/** The roadmap's first month, lender by lender, soonest first. A row opens the payment form. */
export const WhatToPay = memo(function WhatToPay ({ open, roadmap }) {
  const rows = roadmap.courses
    .map((course, index) => ({ ...firstMonthOf(course), debt: open[index] }))
    .filter(({ total }) => total > 0)
    .sort((left, right) => compareText(firstDayOf(left), firstDayOf(right)))
  if (rows.length === 0) return null

  return (
    <Section title='What to pay each lender'>
      <Txt variant='small' tone='muted'>
        From each debt’s next due to the end of that month: {formatMoney(sumBy(rows, row => row.total))} in all. Tap one to record it.
      </Txt>
      <Card flush>
        <Paged items={rows} what='lenders'>{row => <LenderRow key={row.debt.id} {...row} />}</Paged>
      </Card>
    </Section>
  )
})
