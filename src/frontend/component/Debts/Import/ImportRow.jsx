import { msg, t } from '@lingui/core/macro'
import { formatDay } from '../../../../shared/calendar.js'
import { newDebtData } from '../../../../shared/debts/debtForm.js'
import { repeats } from '../../../../shared/debts/debtQuestions.js'
import { KIND_LABELS } from '../../../../shared/debts/labels.js'
import { hasPaymentSet } from '../../../../shared/debts/terms.js'
import { formatMoney } from '../../../../shared/money.js'
import { say } from '../../../../shared/words.js'
import { Badge, Card, Checkbox, ListRow, Txt } from '../../Common/index.js'
import { labelOfField } from '../Forms/DebtFields/fieldTools.js'
import { describeRate, describeSchedule } from '../termWords.js'

const LEFT_OUT = {
  kept: msg`Already in your debts`,
  repeated: msg`Same as a row above`,
  paid: msg`Nothing is owed`,
  markedPaid: msg`Your sheet says it is paid`
}

export const needsMending = row => Object.keys(row.problems).length > 0

function Reading ({ values, today }) {
  const record = newDebtData(values, today)
  const balance = formatMoney(record.openingBalance)
  const since = record.behindSince && formatDay(record.behindSince)
  return (
    <>
      <Txt variant='label'>{t`Balance ${balance}`}</Txt>
      <Txt variant='small' tone='muted'>{describeSchedule(record, today)}</Txt>
      <Txt variant='small' tone='muted'>{describeRate(record)}</Txt>
      {record.fromPay && <Txt variant='small' tone='muted'>{t`Deducted from my pay`}</Txt>}
      {repeats(values) && !hasPaymentSet(record) && (
        <Txt variant='small' tone='warning'>{t`Nothing will show as due. Tap to enter what you pay each time.`}</Txt>
      )}
      {since && <Txt variant='small' tone='warning'>{t`Overdue since ${since}. If you paid it, tap to change this.`}</Txt>}
    </>
  )
}

function Problems ({ row: { line, problems, values }, fields }) {
  return (
    <>
      <Badge tone='warning'>{t`Row ${line} needs a fix`}</Badge>
      {Object.entries(problems).map(([name, problem]) => (
        <Txt key={name} variant='small' tone='muted'>{`${labelOfField(fields, name, values)}: ${say(problem)}`}</Txt>
      ))}
    </>
  )
}

/** One row of the sheet, as it was understood. */
export function ImportRow ({ row, fields, today, onTick, onMend }) {
  const lender = row.values.lenderName ?? t`No name`
  const tick = <Checkbox label={t`Add ${lender}`} checked={row.ticked} onChange={onTick} />
  return (
    <Card flush>
      <ListRow title={lender} subtitle={say(KIND_LABELS[row.values.kind])} trailing={tick} onPress={onMend}>
        {row.leftOut && <Badge>{say(LEFT_OUT[row.leftOut])}</Badge>}
        {needsMending(row) ? <Problems row={row} fields={fields} /> : <Reading values={row.values} today={today} />}
      </ListRow>
    </Card>
  )
}
