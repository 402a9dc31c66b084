import { formatShortDay } from '../../../shared/calendar.js'
import { formatMoney } from '../../../shared/money.js'
import { formatPeriod } from '../../../shared/periods.js'
import { useBudget, useCurrentPeriod } from '../../hooks/useBudget.js'
import { icons } from '../../theme/icons.js'
import { Card, ListRow, goTo } from '../Common/index.js'
import { MODULES } from '../Main/modules.js'

function rowFor ({ period, room, hasIncome, hasData, nextPay }) {
  if (!hasIncome && !nextPay) {
    return {
      title: 'Add your income',
      subtitle: `to see your room this ${period.kind}`,
      // Dues with no income beside them would read as a shortfall that may not exist.
      value: hasData ? undefined : formatMoney(0),
      onPress: () => goTo('BudgetLineForm', { category: 'income' })
    }
  }
  const isShort = room < 0
  return {
    title: `${isShort ? 'Shortfall' : 'Room'} this ${period.kind}`,
    subtitle: nextPay ? `No pay until ${formatShortDay(nextPay.date)}` : formatPeriod(period),
    value: formatMoney(Math.abs(room)),
    valueTone: isShort ? 'danger' : 'in',
    ...(isShort && { icon: icons.alert }),
    onPress: () => goTo('Budget')
  }
}

export function BudgetHomeCard () {
  const budget = useBudget(useCurrentPeriod())
  return <Card flush><ListRow icon={MODULES.Budget.icon} endIcon={icons.next} {...rowFor(budget)} /></Card>
}
