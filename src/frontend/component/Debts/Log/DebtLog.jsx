import { t } from '@lingui/core/macro'
import {
  mdiDoorOpen, mdiHandshakeOutline, mdiMessageTextOutline, mdiNoteTextOutline, mdiPhoneLogOutline, mdiPhoneOutline
} from '@mdi/js'
import { memo } from 'react'
import { formatClockTime, formatDay } from '../../../../shared/calendar.js'
import { LOG_LABELS } from '../../../../shared/debts/labels.js'
import { formatMoney } from '../../../../shared/money.js'
import { say } from '../../../../shared/words.js'
import { useDebtLog } from '../../../hooks/useDebts.js'
import { icons } from '../../../theme/icons.js'
import { Button, Card, EmptyState, List, ListRow, Screen, Txt, goTo } from '../../Common/index.js'
import { withDebt } from '../withDebt.jsx'

const ICON_BY_KIND = {
  call: mdiPhoneOutline,
  text: mdiMessageTextOutline,
  visit: mdiDoorOpen,
  promise: mdiHandshakeOutline,
  note: mdiNoteTextOutline
}

function describePromise ({ amount: centavos, promisedFor }) {
  const amount = formatMoney(centavos)
  const date = formatDay(promisedFor)
  return t`Promised ${amount} by ${date}`
}

const LogRow = memo(function LogRow ({ entry }) {
  const { id, debtId, kind, day, time, who, note } = entry
  return (
    <Card flush>
      <ListRow
        icon={ICON_BY_KIND[kind]}
        title={who ? `${say(LOG_LABELS[kind])} · ${who}` : LOG_LABELS[kind]}
        subtitle={`${formatDay(day)}, ${formatClockTime(time)}`}
        onPress={() => goTo('LogForm', { debtId, entryKey: id })}
      >
        {entry.promisedFor && entry.amount > 0 && <Txt variant='strong'>{describePromise(entry)}</Txt>}
        {note ? <Txt>{note}</Txt> : null}
      </ListRow>
    </Card>
  )
})

const renderRow = ({ item }) => <LogRow entry={item} />

function DebtLog ({ debt }) {
  const log = useDebtLog(debt.id)
  const lender = debt.lenderName
  const empty = (
    <EmptyState
      icon={mdiPhoneLogOutline}
      title={t`Nothing logged yet.`}
      message={t`Note each call, text or promise while it is fresh. Your letters can quote it later.`}
    />
  )
  return (
    <Screen
      title={t`Private log`}
      scroll={false}
      footer={<Button icon={icons.add} onPress={() => goTo('LogForm', { debtId: debt.id })}>{t`Add to the log`}</Button>}
    >
      <List
        data={log}
        renderItem={renderRow}
        ListHeaderComponent={<Txt tone='muted'>{t`Your own record of contact with ${lender}. The lender never sees it.`}</Txt>}
        ListEmptyComponent={empty}
      />
    </Screen>
  )
}

export default withDebt(DebtLog)
