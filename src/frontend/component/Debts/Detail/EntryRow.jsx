import { memo } from 'react'
import { formatNearDay } from '../../../../shared/calendar.js'
import { METHOD_LABELS, datedAheadLabel, entryLabel, timingLabel } from '../../../../shared/debts/labels.js'
import { formatMoney } from '../../../../shared/money.js'
import { themedStyles } from '../../../styles/themedStyles.js'
import { icons } from '../../../theme/icons.js'
import { Badge, Row, Touch, Txt, goTo } from '../../Common/index.js'
import { describeChange } from './describeChange.js'

const useStyles = themedStyles(({ colors, space }) => ({
  row: { gap: 2, paddingHorizontal: space.lg, paddingVertical: space.md },
  divided: { borderTopWidth: 1, borderTopColor: colors.line },
  figure: { marginLeft: 'auto' }
}))

function amountOf ({ kind, amount, change }) {
  if (kind === 'opening' || kind === 'statement') return { words: formatMoney(amount) }
  // A payment that the opening balance already holds moves nothing, but still shows what was paid.
  return describeChange(kind === 'payment' ? -amount : change)
}

function detailsOf (entry, today) {
  const { kind, change, record = {} } = entry
  return [
    datedAheadLabel(entry),
    METHOD_LABELS[record.method],
    record.reference && `Ref ${record.reference}`,
    record.alreadyCounted && 'Already in a later balance',
    record.movedTo && `Due moved from ${formatNearDay(record.dueOn, today)} to ${formatNearDay(record.movedTo, today)}`,
    kind === 'statement' && change !== 0 && `${formatMoney(Math.abs(change))} ${change > 0 ? 'more' : 'less'} than recorded`,
    record.note
  ].filter(Boolean).join(' · ')
}

function openEntry (debtId, { kind, key }) {
  if (kind === 'payment') goTo('PaymentForm', { debtId, entryKey: key })
  else goTo('EntryForm', { debtId, kind, entryKey: key })
}

function whenOf ({ day, dueOn }, today) {
  const date = formatNearDay(day, today)
  return dueOn && dueOn !== day ? `${date}, for ${formatNearDay(dueOn, today)}` : date
}

/** One line of a debt's history, with the balance after it. A tap edits it. */
export const EntryRow = memo(function EntryRow ({ entry, debtId, today, divided }) {
  const styles = useStyles()
  const amount = amountOf(entry)
  const timing = timingLabel(entry)
  const details = detailsOf(entry, today)
  return (
    <Touch style={[styles.row, divided && styles.divided]} onPress={() => openEntry(debtId, entry)}>
      <Row wrap>
        <Txt variant='strong'>{entryLabel(entry)}</Txt>
        {timing ? <Badge tone={entry.onTime ? 'good' : 'warning'} icon={entry.onTime ? icons.check : icons.alert}>{timing}</Badge> : null}
        <Txt variant='strong' tone={amount.tone} style={styles.figure}>{amount.words}</Txt>
      </Row>
      <Row wrap>
        <Txt variant='small' tone='muted'>{whenOf(entry, today)}</Txt>
        {entry.balance !== undefined && <Txt variant='small' tone='muted' style={styles.figure}>{`Balance ${formatMoney(entry.balance)}`}</Txt>}
      </Row>
      {details ? <Txt variant='small' tone='muted'>{details}</Txt> : null}
    </Touch>
  )
})
