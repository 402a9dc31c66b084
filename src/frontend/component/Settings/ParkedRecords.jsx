import { msg, t } from '@lingui/core/macro'
import { useState } from 'react'
import { formatMoney } from '../../../shared/money.js'
import { recordKey } from '../../../shared/records/merge.js'
import { useParkedRecords } from '../../hooks/useSync.js'
import { icons } from '../../theme/icons.js'
import { Button, Card, ConfirmDialog, EmptyState, List, Notice, Row, Screen, Txt } from '../Common/index.js'

const KIND_BY_COLLECTION = {
  profile: msg`Profile`,
  debts: msg`Debt`,
  payments: msg`Payment`,
  drafts: msg`Letter`
}

// Collections are named after their area.
const KIND_BY_AREA = { budget: msg`Budget`, grocery: msg`Grocery`, household: msg`Shared groceries`, roadmap: msg`Payoff plan` }

function kindOf ({ collection, data }) {
  const area = Object.keys(KIND_BY_AREA).find(name => collection.startsWith(name))
  return KIND_BY_COLLECTION[collection] ?? KIND_BY_AREA[area] ?? (data.debtId ? msg`Debt history` : msg`Record`)
}

function describe ({ deleted, data: { lenderName, title, label, name, fullName, note, amount } }) {
  if (deleted) return t`A deletion`
  const parts = [lenderName ?? title ?? label ?? name ?? fullName ?? note, amount && formatMoney(amount)]
  return parts.filter(Boolean).join(' · ') || t`A change`
}

function ParkedCard ({ entry, onDiscard }) {
  const change = describe(entry)
  return (
    <Card>
      <Txt variant='label' tone='muted'>{kindOf(entry)}</Txt>
      <Txt variant='strong'>{change}</Txt>
      <Row spread wrap>
        <Txt variant='small' tone='warning'>{entry.parked}</Txt>
        <Button kind='quiet' icon={icons.delete} label={t`Discard ${change}`} onPress={onDiscard}>{t`Discard`}</Button>
      </Row>
    </Card>
  )
}

export default function ParkedRecords () {
  const { entries, sendAgain, discard } = useParkedRecords()
  const [discarding, setDiscarding] = useState(null)
  const any = entries.length > 0

  function confirmDiscard () {
    discard(discarding)
    setDiscarding(null)
  }

  return (
    <Screen title={t`Not synced`} scroll={false} footer={any && <Button onPress={sendAgain}>{t`Send again`}</Button>}>
      <List
        data={entries}
        keyExtractor={recordKey}
        renderItem={({ item }) => <ParkedCard entry={item} onDiscard={() => setDiscarding(item)} />}
        ListHeaderComponent={any && <Notice>{t`The server did not accept these. They are kept on this phone only, and hold up nothing else. Editing one sends it again.`}</Notice>}
        ListEmptyComponent={<EmptyState icon={icons.done} title={t`Nothing to review`} message={t`If the server ever refuses a change, it waits for you here.`} />}
      />
      {discarding && (
        <ConfirmDialog
          danger
          title={t`Discard this change?`}
          message={t`The record goes back to the server's copy, or is removed if the server has none.`}
          confirmLabel={t`Discard`}
          onConfirm={confirmDiscard}
          onClose={() => setDiscarding(null)}
        />
      )}
    </Screen>
  )
}
