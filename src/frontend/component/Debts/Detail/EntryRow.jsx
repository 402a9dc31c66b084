import { memo } from 'react'
import { formatNearDay } from '../../../../shared/calendar.js'
import { METHOD_LABELS, entryLabel, timingLabel } from '../../../../shared/debts/labels.js'
import { formatMoney } from '../../../../shared/money.js'
import { icons } from '../../../theme/icons.js'
import { Badge, Column, Row, Touch, Txt, goTo } from '../../Common/index.js'
import { space } from '../../../theme/sizes.js'

const PADDING = { paddingHorizontal: space.lg, paddingVertical: space.sm, gap: 2 }

function amountOf ({ kind, amount, change }) {
  if (kind === 'opening' || kind === 'statement') return { words: formatMoney(amount) }
  if (kind === 'payment' || change < 0) return { words: formatMoney(-amount), tone: 'in' }
  return { words: `+${formatMoney(amount)}`, tone: 'out' }
}

function detailsOf ({ kind, change, record = {} }, today) {
  return [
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

/** One line of a debt's history, with the balance after it. A tap edits it. */
export const EntryRow = memo(function EntryRow ({ entry, debtId, today }) {
  const amount = amountOf(entry)
  const timing = timingLabel(entry)
  const details = detailsOf(entry, today)
  return (
    <Touch style={PADDING} onPress={() => openEntry(debtId, entry)}>
      <Row spread wrap>
        <Txt variant='strong'>{entryLabel(entry)}</Txt>
        <Txt variant='strong' tone={amount.tone}>{amount.words}</Txt>
      </Row>
      <Row spread wrap>
        <Txt variant='small' tone='muted'>{formatNearDay(entry.day, today)}</Txt>
        {entry.balance !== undefined && <Txt variant='small' tone='muted'>{`Balance ${formatMoney(entry.balance)}`}</Txt>}
      </Row>
      {(timing || details) !== '' && (
        <Column gap='xs'>
          {timing !== '' && (
            <Badge tone={entry.onTime ? 'good' : 'warning'} icon={entry.onTime ? icons.check : icons.alert}>
              {`${timing} for ${formatNearDay(entry.dueOn, today)}`}
            </Badge>
          )}
          {details !== '' && <Txt variant='small' tone='muted'>{details}</Txt>}
        </Column>
      )}
    </Touch>
  )
})
