import { mdiTrayArrowDown } from '@mdi/js'
import { useMemo } from 'react'
import { formatMoney } from '../../../../shared/money.js'
import { Card, Hero, IconButton, List, Screen } from '../../Common/index.js'
import { useExport } from '../useExport.js'
import { withDebt } from '../withDebt.jsx'
import { EntryRow } from './EntryRow.jsx'

const keyOf = entry => entry.key

function DebtHistory ({ debt }) {
  const exportHistory = useExport()
  const newestFirst = useMemo(() => [...debt.entries].reverse(), [debt])
  return (
    <Screen title='History' scroll={false} actions={<IconButton icon={mdiTrayArrowDown} label='Export as CSV' onPress={() => exportHistory([debt])} />}>
      <List
        data={newestFirst}
        keyExtractor={keyOf}
        ListHeaderComponent={<Hero label={debt.lenderName} figure={formatMoney(debt.balance)} caption='Tap an entry to change or delete it.' />}
        renderItem={({ item }) => <Card flush><EntryRow entry={item} debtId={debt.id} today={debt.today} /></Card>}
      />
    </Screen>
  )
}

export default withDebt(DebtHistory)
