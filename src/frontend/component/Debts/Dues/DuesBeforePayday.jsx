import { useMemo } from 'react'
import { addDays, formatNearDay } from '../../../../shared/calendar.js'
import { openDebts } from '../../../../shared/debts/debt.js'
import { dueRowsUntil } from '../../../../shared/debts/dueRows.js'
import { formatMoney, sumBy } from '../../../../shared/money.js'
import { periodOf } from '../../../../shared/periods.js'
import { useDebts } from '../../../hooks/useDebts.js'
import { useProfile } from '../../../hooks/useProfile.js'
import { useToday } from '../../../hooks/useToday.js'
import { icons } from '../../../theme/icons.js'
import { Card, EmptyState, Fact, Hero, List, Screen } from '../../Common/index.js'
import { DueRow } from './DueRow.jsx'

const keyOf = row => row.key
const renderRow = ({ item }) => <Card flush><DueRow row={item} /></Card>

export default function DuesBeforePayday () {
  const debts = useDebts()
  const today = useToday()
  const { end } = periodOf(useProfile().periodKind, today)
  const rows = useMemo(() => dueRowsUntil(debts, end), [debts, end])
  const overdue = sumBy(openDebts(debts), debt => debt.overdueAmount)

  const header = (
    <Hero
      label={`Left to pay by ${formatNearDay(end, today)}`}
      figure={formatMoney(sumBy(rows, row => row.left))}
      caption={`Your next pay period starts on ${formatNearDay(addDays(end, 1), today)}.`}
    >
      {overdue > 0 && <Fact label='Of which overdue' value={formatMoney(overdue)} tone='out' />}
    </Hero>
  )
  const empty = <EmptyState icon={icons.done} title='Nothing is due before your next payday.' message='Dues show here as their dates come near.' />

  return (
    <Screen title='Due before next payday' scroll={false}>
      <List data={rows} keyExtractor={keyOf} renderItem={renderRow} ListHeaderComponent={header} ListEmptyComponent={empty} />
    </Screen>
  )
}
