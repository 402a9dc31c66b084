// The budget's rows that are not typed in: they come from the grocery planner and from debts.
import { plural, t } from '@lingui/core/macro'
import { formatShortDay } from '../../../shared/calendar.js'
import { formatMoney, sumBy } from '../../../shared/money.js'
import { icons } from '../../theme/icons.js'
import { Button, Card, ListRow, Txt, goTo } from '../Common/index.js'

const LinkRow = row => <Card flush><ListRow dense endIcon={icons.next} {...row} /></Card>

function describeGroceries ({ plans, onDebt }) {
  const count = plans.length
  const amount = formatMoney(onDebt)
  if (onDebt > 0) return t`Another ${amount} went on a tab or card.`
  return count === 0 ? t`No list yet` : plural(count, { 1: 'From # list', other: 'From # lists' })
}

/** Opens the line's first list, or with none, the list for `day`. */
export function GroceryRow ({ groceryLine, day }) {
  return (
    <LinkRow
      title={t`Groceries`}
      subtitle={describeGroceries(groceryLine)}
      value={formatMoney(groceryLine.amount)}
      onPress={() => goTo('Grocery', { planId: groceryLine.plans[0]?.id, day })}
    />
  )
}

function describeDates (dues) {
  const count = dues.length
  const [first, second] = dues.slice(0, 2).map(({ day }) => formatShortDay(day))
  if (count > 2) return t`${count} dues from ${first}`
  return second ? t`${first} and ${second}` : first
}

function describeMinimum ({ dues, amount: whole, left, beforeAdded }) {
  const dates = describeDates(dues)
  // A due from before the debt was added counts for room, but whether it was paid is not known.
  if (beforeAdded === whole) return t`${dates} · before you added it`
  if (left === 0) return t`${dates} · paid`
  const overdue = sumBy(dues, due => (due.state === 'overdue' ? due.left : 0))
  const amount = formatMoney(overdue || left)
  if (overdue > 0) return t`${dates} · ${amount} overdue`
  return left < whole ? t`${dates} · ${amount} left` : dates
}

const openDebt = debt => goTo('DebtDetail', { debtId: debt.id })

export function MinimumRow ({ minimum, isAhead }) {
  const { debt, amount } = minimum
  return (
    <LinkRow
      title={debt.lenderName}
      subtitle={describeMinimum(minimum)}
      value={formatMoney(amount)}
      valueTone={isAhead ? 'muted' : 'text'}
      onPress={() => openDebt(debt)}
    />
  )
}

function describeArrears ({ amount: whole, left }, since) {
  const day = formatShortDay(since)
  const amount = formatMoney(left)
  if (left === 0) return t`Overdue from before ${day} · paid`
  return left < whole ? t`Overdue from before ${day} · ${amount} left` : t`Overdue from before ${day}`
}

/** What a debt already had overdue when the present period began. */
export function ArrearsRow ({ arrears, since }) {
  const { debt, amount, left } = arrears
  return (
    <LinkRow title={debt.lenderName} value={formatMoney(amount)} onPress={() => openDebt(debt)}>
      <Txt variant='small' tone={left === 0 ? 'muted' : 'danger'}>{describeArrears(arrears, since)}</Txt>
    </LinkRow>
  )
}

export const PlanRow = () => <Button kind='secondary' onPress={() => goTo('PaydayPlan')}>{t`Plan whom to pay`}</Button>
