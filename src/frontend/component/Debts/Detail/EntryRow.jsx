import { t } from '@lingui/core/macro'
import { memo } from 'react'
import { formatNearDay } from '../../../../shared/calendar.js'
import { METHOD_LABELS, datedAheadLabel, entryLabel, timingLabel } from '../../../../shared/debts/labels.js'
import { FEE_MARK } from '../../../../shared/debts/posting.js'
import { formatMoney } from '../../../../shared/money.js'
import { say } from '../../../../shared/words.js'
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

function describeCorrection (change) {
  const amount = formatMoney(Math.abs(change))
  return change > 0 ? t`${amount} more than recorded` : t`${amount} less than recorded`
}

function detailsOf (entry, today) {
  const { kind, change, covers, record = {} } = entry
  const { reference, months, method, note } = record
  const [from, to] = record.movedTo ? [record.dueOn, record.movedTo].map(day => formatNearDay(day, today)) : []
  const minimum = record.minimum !== undefined && formatMoney(record.minimum)
  const charges = kind === 'payment' && covers?.lateCharges > 0 && formatMoney(covers.lateCharges)
  return [
    datedAheadLabel(entry),
    charges && t`${charges} went to late charges`,
    say(METHOD_LABELS[method]),
    reference && t`Ref ${reference}`,
    months > 1 && t`Over ${months} months`,
    record.alreadyCounted && t`Already counted in the balance`,
    to && t`Due moved from ${from} to ${to}`,
    kind === 'statement' && change !== 0 && describeCorrection(change),
    minimum && t`Minimum ${minimum}`,
    note
  ].filter(Boolean).join(' · ')
}

function openEntry (debtId, { kind, key, day, assumed }) {
  const [extensionId, feeMark] = key.split(FEE_MARK)
  if (assumed) goTo('DueForm', { debtId, dueOn: day })
  else if (kind !== 'payment') goTo('EntryForm', { debtId, kind, entryKey: key })
  // The payment of an extension's fee is changed and deleted with that extension.
  else if (feeMark !== undefined) goTo('EntryForm', { debtId, kind: 'extension', entryKey: extensionId })
  else goTo('PaymentForm', { debtId, entryKey: key })
}

function whenOf ({ kind, day, from, dueOn }, today) {
  const date = formatNearDay(day, today)
  if (from < day) {
    const first = formatNearDay(from, today)
    return t`${first} to ${date}`
  }
  const due = kind === 'payment' && dueOn && dueOn !== day && formatNearDay(dueOn, today)
  return due ? t`${date}, for ${due}` : date
}

/** One line of a debt's history, with the balance after it. A tap edits it. */
export const EntryRow = memo(function EntryRow ({ entry, debtId, today, divided }) {
  const styles = useStyles()
  const amount = amountOf(entry)
  const timing = timingLabel(entry)
  const details = detailsOf(entry, today)
  const balance = entry.balance !== undefined && formatMoney(entry.balance)
  return (
    <Touch style={[styles.row, divided && styles.divided]} onPress={() => openEntry(debtId, entry)}>
      <Row wrap>
        <Txt variant='strong'>{entryLabel(entry)}</Txt>
        {timing
          ? <Badge tone={entry.onTime ? 'good' : 'warning'} icon={entry.onTime ? icons.check : icons.alert}>{timing}</Badge>
          : null}
        <Txt variant='strong' tone={amount.tone} style={styles.figure}>{amount.words}</Txt>
      </Row>
      <Row wrap>
        <Txt variant='small' tone='muted'>{whenOf(entry, today)}</Txt>
        {balance && <Txt variant='small' tone='muted' style={styles.figure}>{t`Balance ${balance}`}</Txt>}
      </Row>
      {details ? <Txt variant='small' tone='muted'>{details}</Txt> : null}
    </Touch>
  )
})
