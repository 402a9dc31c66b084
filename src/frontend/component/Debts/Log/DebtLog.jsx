import { mdiDoorOpen, mdiHandshakeOutline, mdiMessageTextOutline, mdiNoteTextOutline, mdiPhoneLogOutline, mdiPhoneOutline } from '@mdi/js'
import { memo } from 'react'
import { formatClockTime, formatDay } from '../../../../shared/calendar.js'
import { LOG_LABELS } from '../../../../shared/debts/labels.js'
import { useDebtLog } from '../../../hooks/useDebts.js'
import { icons } from '../../../theme/icons.js'
import { Button, Card, EmptyState, List, ListRow, Screen, Txt, goTo } from '../../Common/index.js'
import { withDebt } from '../withDebt.jsx'

const ICON_BY_KIND = { call: mdiPhoneOutline, text: mdiMessageTextOutline, visit: mdiDoorOpen, promise: mdiHandshakeOutline, note: mdiNoteTextOutline }

const LogRow = memo(function LogRow ({ entry: { id, debtId, kind, day, time, who, note } }) {
  return (
    <Card flush>
      <ListRow
        icon={ICON_BY_KIND[kind]}
        title={who ? `${LOG_LABELS[kind]} · ${who}` : LOG_LABELS[kind]}
        subtitle={`${formatDay(day)}, ${formatClockTime(time)}`}
        onPress={() => goTo('LogForm', { debtId, entryKey: id })}
      >
        <Txt>{note}</Txt>
      </ListRow>
    </Card>
  )
})

const renderRow = ({ item }) => <LogRow entry={item} />

function DebtLog ({ debt }) {
  const log = useDebtLog(debt.id)
  const empty = (
    <EmptyState icon={mdiPhoneLogOutline} title='Nothing logged yet.' message='Note each call, text or promise while it is fresh. Your letters can quote it later.' />
  )
  return (
    <Screen title='Private log' scroll={false} footer={<Button icon={icons.add} onPress={() => goTo('LogForm', { debtId: debt.id })}>Add to the log</Button>}>
      <List
        data={log}
        renderItem={renderRow}
        ListHeaderComponent={<Txt tone='muted'>{`Your own record of contact with ${debt.lenderName}. The lender never sees it.`}</Txt>}
        ListEmptyComponent={empty}
      />
    </Screen>
  )
}

export default withDebt(DebtLog)
