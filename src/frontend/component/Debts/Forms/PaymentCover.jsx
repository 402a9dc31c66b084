import { plural, t } from '@lingui/core/macro'
import { formatNearDay } from '../../../../shared/calendar.js'
import { formatMoney, sumBy } from '../../../../shared/money.js'
import { Button, Card, Row, Txt } from '../../Common/index.js'

function describeWholeDues (dues, today) {
  const [first, last] = [dues[0], dues.at(-1)].map(({ day }) => formatNearDay(day, today))
  return plural(dues.length, { 1: `Covers the due of ${first}`, other: `Covers # dues, ${first} to ${last}` })
}

function describePartDue ({ day, left }, today) {
  const date = formatNearDay(day, today)
  const rest = formatMoney(left)
  return t`Part of the due of ${date}, leaving ${rest}`
}

function linesOf ({ lateCharges, dues, extra }, today) {
  const whole = dues.filter(({ left }) => left === 0)
  return [
    lateCharges > 0 && { label: t`Late charges`, amount: lateCharges },
    whole.length > 0 && { label: describeWholeDues(whole, today), amount: sumBy(whole, due => due.amount) },
    ...dues.filter(({ left }) => left > 0).map(due => ({ label: describePartDue(due, today), amount: due.amount })),
    extra > 0 && { label: t`Extra, which lowers the balance`, amount: extra }
  ].filter(Boolean)
}

function describeOutcome ({ excess, balance }) {
  const amount = formatMoney(excess || balance)
  if (excess > 0) return t`This payment is ${amount} too much.`
  return balance === 0 ? t`Nothing left once this is saved.` : t`${amount} left once this is saved.`
}

function describeOtherWay ({ extra, dueOn }, today) {
  if (extra) return t`Count it as extra instead`
  const date = dueOn && formatNearDay(dueOn, today)
  return date ? t`Put the extra towards ${date}` : t`Put the extra towards the next dues`
}

/** What the amount will cover, and the one tap that applies it the other way. */
export function PaymentCover ({ preview, today, onChange }) {
  if (!preview) return <Card><Txt variant='small' tone='muted'>{t`What the amount covers shows here.`}</Txt></Card>
  const { covers, excess, otherWay, clears } = preview
  return (
    <Card testID='covers'>
      {excess === 0 && linesOf(covers, today).map(({ label, amount }) => (
        <Row key={label} top>
          <Txt variant='small' grow>{label}</Txt>
          <Txt variant='label'>{formatMoney(amount)}</Txt>
        </Row>
      ))}
      <Txt variant='label' tone={excess > 0 ? 'danger' : 'text'}>{describeOutcome(preview)}</Txt>
      {otherWay && excess === 0 && !clears && (
        <Button kind='secondary' onPress={() => onChange(otherWay)}>{describeOtherWay(otherWay, today)}</Button>
      )}
    </Card>
  )
}
