import { formatMoney } from '../../../shared/money.js'
import { formatPeriod } from '../../../shared/periods.js'
import { useBudget, useCurrentPeriod } from '../../hooks/useBudget.js'
import { icons } from '../../theme/icons.js'
import { Card, ListRow, goTo } from '../Common/index.js'
import { MODULES } from '../Main/modules.js'

export function BudgetHomeCard () {
  const period = useCurrentPeriod()
  const { room, hasIncome, hasData } = useBudget(period)
  const isShort = room < 0

  if (!hasIncome) {
    return (
      <Card flush>
        <ListRow
          icon={MODULES.Budget.icon}
          title='Add your income'
          subtitle={`to see your room this ${period.kind}`}
          // Dues with no income beside them would read as a shortfall that may not exist.
          value={hasData ? undefined : formatMoney(0)}
          endIcon={icons.next}
          onPress={() => goTo('BudgetLineForm', { category: 'income' })}
        />
      </Card>
    )
  }
  return (
    <Card flush>
      <ListRow
        icon={isShort ? icons.alert : MODULES.Budget.icon}
        title={`${isShort ? 'Shortfall' : 'Room'} this ${period.kind}`}
        subtitle={formatPeriod(period)}
        value={formatMoney(Math.abs(room))}
        valueTone={isShort ? 'danger' : 'in'}
        endIcon={icons.next}
        onPress={() => goTo('Budget', { day: period.start })}
      />
    </Card>
  )
}
