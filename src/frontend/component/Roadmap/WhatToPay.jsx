import { t } from '@lingui/core/macro'
import { memo } from 'react'
import { formatMonth, formatNearDay } from '../../../shared/calendar.js'
import { formatMoney } from '../../../shared/money.js'
import { nextPayments, paymentFor } from '../../../shared/roadmap/nextPayments.js'
import { icons } from '../../theme/icons.js'
import { Card, ListRow, Section, Txt, goTo } from '../Common/index.js'
import { describeMonth } from '../Payoff/MonthTable.jsx'
import { Paged } from '../Payoff/Paged.jsx'
import { PaydayNotice } from './PaydayNotice.jsx'

function describeOverdue (payment) {
  const overdue = formatMoney(payment.debt.overdueAmount)
  if (payment.overdue === 0) return t`${overdue} stays overdue until then`
  return payment.overdue < payment.debt.overdueAmount ? t`Part of ${overdue} overdue` : t`Includes ${overdue} overdue`
}

function LenderRow ({ payment }) {
  const { debt, amount } = payment
  const day = formatNearDay(payment.day, debt.today)
  const [extra, later, balance] = [payment.extra, payment.later, debt.balance].map(formatMoney)
  return (
    <ListRow
      title={debt.lenderName}
      subtitle={payment.day === debt.today ? t`Pay today` : t`By ${day}`}
      value={formatMoney(amount)}
      endIcon={icons.next}
      onPress={() => goTo('PaymentForm', paymentFor(payment))}
    >
      {debt.overdueAmount > 0 && <Txt variant='small' tone='danger'>{describeOverdue(payment)}</Txt>}
      {payment.extra > 0 && <Txt variant='small' tone='in'>{t`Includes ${extra} extra`}</Txt>}
      {payment.later > 0 && <Txt variant='small' tone='muted'>{t`Then ${later} more that month`}</Txt>}
      {amount > debt.balance && <Txt variant='small' tone='good'>{t`Or ${balance} clears it today`}</Txt>}
    </ListRow>
  )
}

function describeThisMonth ({ months: [thisMonth], monthlySum }) {
  const month = formatMonth(thisMonth.month)
  const amount = formatMoney(thisMonth.paid)
  const total = thisMonth.paid > 0 ? t`${amount} is left to pay in ${month}.` : t`Nothing more is planned for ${month}.`
  return [total, describeMonth(thisMonth, monthlySum)].filter(Boolean).join(' ')
}

/** Each lender's next payment, soonest first. A row opens the payment form with its amount. */
export const WhatToPay = memo(function WhatToPay ({ roadmap }) {
  const payments = nextPayments(roadmap)
  return (
    <Section title={t`What to pay`}>
      <Txt variant='small' tone='muted'>{describeThisMonth(roadmap)}</Txt>
      <PaydayNotice roadmap={roadmap} />
      {payments.length > 0 && (
        <Card flush>
          <Paged items={payments}>{payment => <LenderRow key={payment.debt.id} payment={payment} />}</Paged>
        </Card>
      )}
    </Section>
  )
})
