import { useState } from 'react'
import { formatMoney } from '../../../shared/money.js'
import { recordKey } from '../../../shared/records/merge.js'
import { useParkedRecords } from '../../hooks/useSync.js'
import { icons } from '../../theme/icons.js'
import { Button, Card, ConfirmDialog, EmptyState, List, Notice, Row, Screen, Txt } from '../Common/index.js'

/** "groceryItems" → "Grocery items". */
const inWords = name => name[0].toUpperCase() + name.slice(1).replace(/[A-Z]/g, capital => ` ${capital.toLowerCase()}`)

function describe ({ deleted, data: { lenderName, title, label, name, fullName, note, amount } }) {
  if (deleted) return 'A deletion'
  const parts = [lenderName ?? title ?? label ?? name ?? fullName ?? note, amount && formatMoney(amount)]
  return parts.filter(Boolean).join(' · ') || 'A change'
}

function ParkedCard ({ entry, onDiscard }) {
  return (
    <Card>
      <Txt variant='label' tone='muted'>{inWords(entry.collection)}</Txt>
      <Txt variant='strong'>{describe(entry)}</Txt>
      <Row spread wrap>
        <Txt variant='small' tone='warning'>{entry.parked}</Txt>
        <Button kind='quiet' icon={icons.delete} label={`Discard ${describe(entry)}`} onPress={onDiscard}>Discard</Button>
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
    <Screen title='Not synced' scroll={false} footer={any && <Button onPress={() => sendAgain(entries)}>Send again</Button>}>
      <List
        data={entries}
        keyExtractor={recordKey}
        renderItem={({ item }) => <ParkedCard entry={item} onDiscard={() => setDiscarding(item)} />}
        ListHeaderComponent={any && <Notice>The server did not accept these. They are kept on this phone only, and hold up nothing else. Editing one sends it again.</Notice>}
        ListEmptyComponent={<EmptyState icon={icons.done} title='Nothing to review' message='If the server ever refuses a change, it waits for you here.' />}
      />
      {discarding && (
        <ConfirmDialog
          danger
          title='Discard this change?'
          message="The record goes back to the server's copy, or is removed if the server has none."
          confirmLabel='Discard'
          onConfirm={confirmDiscard}
          onClose={() => setDiscarding(null)}
        />
      )}
    </Screen>
  )
}
