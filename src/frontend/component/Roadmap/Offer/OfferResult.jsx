import { plural, t } from '@lingui/core/macro'
import { useRef } from 'react'
import { formatMonth } from '../../../../shared/calendar.js'
import { formatMoney } from '../../../../shared/money.js'
import { useOffer } from '../../../hooks/useRoadmap.js'
import { View } from '../../../platform/primitives'
import { themedStyles } from '../../../styles/themedStyles.js'
import { Button, Card, Notice, Row, Screen, Section, Term, Txt, goBackSaying } from '../../Common/index.js'
import { Paged } from '../../Payoff/Paged.jsx'
import { describeDate } from '../../Payoff/wording.js'

const useStyles = themedStyles(({ colors, space }) => ({
  pair: { paddingTop: space.sm, borderTopWidth: 1, borderTopColor: colors.line },
  side: { flex: 1 }
}))

function Sides ({ before, after }) {
  const styles = useStyles()
  return (
    <Row top>
      {[before, after].map(({ text, note }, index) => (
        <View key={index} style={styles.side}>
          <Txt variant='strong' tone={note && 'danger'}>{text}</Txt>
          {note ? <Txt variant='small' tone='danger'>{note}</Txt> : null}
        </View>
      ))}
    </Row>
  )
}

/** One measure, as things are and with the offer. Each side is `{ text, note? }`. */
function Pair ({ label, before, after }) {
  const [now, offered] = [before, after].map(({ text, note }) => [text, note].filter(Boolean).join(', '))
  return (
    <View accessible role='group' aria-label={t`${label}. Now: ${now}. With the offer: ${offered}.`} style={useStyles().pair}>
      <Txt variant='small' tone='muted'>{label}</Txt>
      <Sides before={before} after={after} />
    </View>
  )
}

const Heads = () => <Sides before={{ text: t`Now` }} after={{ text: t`With the offer` }} />

function describeCost (monthlyCost) {
  const percent = monthlyCost?.toFixed(2)
  return percent ? t`${percent}% a month` : '—'
}

function againstLimit (dues, ceiling) {
  const over = formatMoney(dues - ceiling)
  return { text: formatMoney(dues), note: dues > ceiling && t`${over} too much` }
}

function describeTotal ({ before, after, inHand }) {
  if (!before.roadmap.freeOn && before.roadmap.courses.length > 0) return after.roadmap.freeOn && t`It gives you a debt-free date.`
  if (!after.roadmap.freeOn) return t`With it, you have no debt-free date.`
  const more = after.roadmap.totalToPay - before.roadmap.totalToPay
  const [amount, cash] = [Math.abs(more), inHand].map(formatMoney)
  if (more < 0) return t`You pay ${amount} less in all.`
  return inHand > 0 ? t`You get ${cash} now, and pay ${amount} more in all.` : t`You pay ${amount} more in all.`
}

function Verdict ({ comparison, ceiling }) {
  const count = comparison.months.filter(month => month.after > ceiling).length
  const owing = formatMoney(comparison.leftOwing)
  const fit = count > 0
    ? plural(count, { 1: 'With it, # month asks for more than you can pay', other: 'With it, # months ask for more than you can pay' })
    : t`With it, every month fits what you can pay`
  const sentences = [describeTotal(comparison), comparison.leftOwing > 0 && t`It leaves ${owing} of the chosen debts unpaid.`]
  return (
    <Notice tone={count > 0 ? 'warning' : 'in'} title={ceiling === undefined ? t`Add your income to the budget to see if it fits` : fit}>
      {sentences.filter(Boolean).join(' ')}
    </Notice>
  )
}

export function OfferResult ({ standing, offer, onChange }) {
  const { comparison, take } = useOffer(offer, standing)
  const { before, after, months } = comparison
  const { ceiling } = standing.choice
  const limit = formatMoney(ceiling ?? 0)
  const isTaken = useRef(false)
  const both = describe => ({ before: { text: describe(before) }, after: { text: describe(after) } })
  const owesNothing = ({ roadmap }) => roadmap.courses.length === 0

  function takeIt () {
    if (isTaken.current) return
    isTaken.current = true
    goBackSaying(t`The offer is now one of your debts.`, take().undo)
  }

  const footer = (
    <Row wrap>
      <Button grow kind='secondary' onPress={takeIt}>{t`I took this offer`}</Button>
      <Button grow onPress={onChange}>{t`Change it`}</Button>
    </Row>
  )
  return (
    <Screen title={t`Check an offer`} footer={footer}>
      <Verdict comparison={comparison} ceiling={ceiling} />
      <Section title={t`In all`} action={<Term name='trueCost' />}>
        <Card>
          <Heads />
          <Pair label={t`Debt-free date`} {...both(side => (owesNothing(side) ? t`No debts` : describeDate(side.roadmap)))} />
          <Pair
            label={t`Total to pay on all your debts`}
            {...both(side => (side.roadmap.freeOn || owesNothing(side) ? formatMoney(side.roadmap.totalToPay) : t`No end`))}
          />
          <Pair
            label={offer.replaces.length > 0 ? t`True cost of the chosen debts, and of the offer` : t`True cost of the offer`}
            {...both(side => describeCost(side.monthlyCost))}
          />
        </Card>
        <Txt variant='small' tone='muted'>{t`Both follow your roadmap. These are estimates for planning, not advice.`}</Txt>
      </Section>
      <Section title={t`Dues each month`}>
        {ceiling !== undefined && <Txt variant='small' tone='muted'>{t`You can pay up to ${limit} a month.`}</Txt>}
        <Card>
          <Heads />
          <Paged items={months} pageSize={12}>
            {({ month, ...dues }) => (
              <Pair key={month} label={formatMonth(month)} before={againstLimit(dues.before, ceiling)} after={againstLimit(dues.after, ceiling)} />
            )}
          </Paged>
        </Card>
      </Section>
    </Screen>
  )
}
