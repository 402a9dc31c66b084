import { t } from '@lingui/core/macro'
import { mdiCashPlus } from '@mdi/js'
import { useState } from 'react'
import { isTakings } from '../../../shared/budget/occurrences.js'
import { formatShortDay } from '../../../shared/calendar.js'
import { formatMoney } from '../../../shared/money.js'
import { formatPeriod } from '../../../shared/periods.js'
import { useBudget, useCurrentPeriod, useLacksLivingCosts } from '../../hooks/useBudget.js'
import { useAwaitsIncome } from '../../hooks/useSync.js'
import { useToday } from '../../hooks/useToday.js'
import { icons } from '../../theme/icons.js'
import { Card, ListRow, goTo } from '../Common/index.js'
import { MODULES } from '../Main/modules.js'
import { TakingsSheet } from './Dialogs/TakingsSheet.jsx'
import { LivingCostsNotice } from './LivingCostsNotice.jsx'
import { PERIOD_WORDS } from './periodWords.js'

function describeRoom ({ period, nextPay, occurrences, newLateCharges }, lacksLivingCosts) {
  if (lacksLivingCosts) return t`Before rent, food and fares`
  const amount = formatMoney(newLateCharges)
  if (newLateCharges > 0) return t`Not counting ${amount} in new late charges`
  if (occurrences.some(({ assumed }) => assumed)) return t`Some days’ takings are assumed`
  if (!nextPay) return formatPeriod(period)
  const day = formatShortDay(nextPay.date)
  return t`No pay until ${day}`
}

function rowFor (budget, { lacksLivingCosts, awaitsIncome }) {
  if (awaitsIncome) return { title: t`Room`, subtitle: t`Not known yet`, onPress: () => goTo('Budget') }
  const { period, room, hasIncome, hasData, nextPay } = budget
  if (!hasIncome && !nextPay) {
    return {
      title: t`Add your income`,
      subtitle: t`Then you see what you have left.`,
      // Dues with no income beside them would read as a shortfall that may not exist.
      value: hasData ? undefined : formatMoney(0),
      onPress: () => goTo('BudgetLineForm', { category: 'income' })
    }
  }
  const isShort = room < 0
  return {
    title: PERIOD_WORDS[period.kind][isShort ? 'shortfall' : 'room'],
    subtitle: describeRoom(budget, lacksLivingCosts),
    value: formatMoney(Math.abs(room)),
    valueTone: isShort ? 'danger' : 'in',
    ...(isShort && { icon: icons.alert }),
    onPress: () => goTo('Budget')
  }
}

function TakingsRow ({ takings, isOneOfSeveral }) {
  const [recording, setRecording] = useState(false)
  const name = takings.label
  return (
    <>
      <ListRow
        dense
        icon={mdiCashPlus}
        title={isOneOfSeveral ? t`Today’s takings: ${name}` : t`Today’s takings`}
        subtitle={takings.assumed ? t`Assumed. Tap to record.` : t`Recorded`}
        value={formatMoney(takings.amount)}
        valueTone={takings.assumed ? 'muted' : 'in'}
        endIcon={icons.edit}
        onPress={() => setRecording(true)}
      />
      {recording && <TakingsSheet takings={takings} onClose={() => setRecording(false)} />}
    </>
  )
}

/** Room or shortfall, and today's takings when income varies. `children` are more rows of the same card. */
export function BudgetHomeCard ({ children }) {
  const budget = useBudget(useCurrentPeriod())
  const roomRow = rowFor(budget, { lacksLivingCosts: useLacksLivingCosts(), awaitsIncome: useAwaitsIncome(budget) })
  const today = useToday()
  const takingsToday = budget.occurrences.filter(({ terms, date }) => date === today && isTakings(terms))
  return (
    <>
      <Card flush>
        <ListRow dense icon={MODULES.Budget.icon} endIcon={icons.next} {...roomRow} />
        {takingsToday.map(takings => <TakingsRow key={takings.key} takings={takings} isOneOfSeveral={takingsToday.length > 1} />)}
        {children}
      </Card>
      <LivingCostsNotice />
    </>
  )
}
