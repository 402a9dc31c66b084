// The budget's rows that are not typed in: they come from the grocery planner and from debts.
import { formatShortDay } from '../../../shared/calendar.js'
import { planIdOf } from '../../../shared/grocery/plans.js'
import { formatMoney, sumBy } from '../../../shared/money.js'
import { periodOf } from '../../../shared/periods.js'
import { countOf } from '../../../shared/text.js'
import { useGroceryPeriodKind } from '../../hooks/useGroceryPlan.js'
import { icons } from '../../theme/icons.js'
import { Card, ListRow, goTo } from '../Common/index.js'

const MOST_DATES_LISTED = 2

function describeGroceries ({ plans, onDebt }) {
  if (plans.length === 0) return 'No list yet'
  const source = `From ${countOf(plans.length, 'list')}`
  return onDebt > 0 ? `${source}. Another ${formatMoney(onDebt)} went on a tab or card.` : source
}

/** Opens the line's first list, or with none, the list for `day`. */
export function GroceryRow ({ groceryLine, day }) {
  const [kind] = useGroceryPeriodKind()
  const planId = groceryLine.plans[0]?.id ?? planIdOf(periodOf(kind, day))
  return (
    <Card flush>
      <ListRow
        title='Groceries'
        subtitle={describeGroceries(groceryLine)}
        value={formatMoney(groceryLine.amount)}
        valueTone='out'
        endIcon={icons.next}
        onPress={() => goTo('Grocery', { planId })}
      />
    </Card>
  )
}

function describeDates (dues) {
  const dates = dues.map(({ day }) => formatShortDay(day))
  return dates.length > MOST_DATES_LISTED ? `${dates.length} dues from ${dates[0]}` : dates.join(' and ')
}

function describeState ({ debt, dues, amount, left }) {
  // A due from before the debt was added counts for room, but whether it was paid is not known.
  if (dues.every(({ day }) => day < debt.trackedSince)) return ' · before you added it'
  if (left === 0) return ' · paid'
  const overdue = sumBy(dues, due => (due.state === 'overdue' ? due.left : 0))
  if (overdue > 0) return ` · ${formatMoney(overdue)} overdue`
  return left < amount ? ` · ${formatMoney(left)} left` : ''
}

export function MinimumRow ({ minimum, isAhead }) {
  const { debt, dues, amount } = minimum
  return (
    <Card flush>
      <ListRow
        title={debt.lenderName}
        subtitle={describeDates(dues) + describeState(minimum)}
        value={formatMoney(amount)}
        valueTone={isAhead ? 'muted' : 'out'}
        endIcon={icons.next}
        onPress={() => goTo('DebtDetail', { debtId: debt.id })}
      />
    </Card>
  )
}
