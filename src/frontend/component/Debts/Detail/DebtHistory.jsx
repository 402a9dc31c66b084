import { t } from '@lingui/core/macro'
import { mdiTrayArrowDown } from '@mdi/js'
import { useMemo } from 'react'
import { historyOf } from '../../../../shared/debts/history.js'
import { Card, Column, IconButton, List, Screen, Txt } from '../../Common/index.js'
import { OwedBand } from '../Forms/OwedBand.jsx'
import { useExport } from '../useExport.js'
import { withDebt } from '../withDebt.jsx'
import { EntryRow } from './EntryRow.jsx'

const keyOf = entry => entry.key

function DebtHistory ({ debt }) {
  const exportHistory = useExport()
  const newestFirst = useMemo(() => [...historyOf(debt)].reverse(), [debt])
  const exportButton = <IconButton icon={mdiTrayArrowDown} label={t`Export as CSV`} onPress={() => exportHistory([debt])} />
  const header = (
    <Column>
      <OwedBand debt={debt} />
      <Txt variant='small' tone='muted'>{t`Tap an entry to change or delete it.`}</Txt>
    </Column>
  )
  return (
    <Screen title={t`History`} scroll={false} actions={exportButton}>
      <List
        data={newestFirst}
        keyExtractor={keyOf}
        ListHeaderComponent={header}
        renderItem={({ item }) => <Card flush><EntryRow entry={item} debtId={debt.id} today={debt.today} /></Card>}
      />
    </Screen>
  )
}

export default withDebt(DebtHistory)
