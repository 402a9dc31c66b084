import { plural, t } from '@lingui/core/macro'
import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useRef } from 'react'
import { formatMonth } from '../../../../shared/calendar.js'
import { formatMoney } from '../../../../shared/money.js'
import { duesPaidIn } from '../../../../shared/roadmap/counted.js'
import { useOffer } from '../../../hooks/useRoadmap.js'
import { AfterPaint, Button, Card, Fact, Row, Screen, Section, Term, Txt, goBackSaying } from '../../Common/index.js'
import { Paged } from '../../Payoff/Paged.jsx'
import { describeDate } from '../../Payoff/wording.js'
import { Heads, Pair } from './Pair.jsx'
import { Verdict } from './Verdict.jsx'

const both = ({ before, after }, describe) => ({ before: { text: describe(before) }, after: { text: describe(after) } })
const owesNothing = ({ roadmap }) => roadmap.courses.length === 0
const describeFreeOn = side => (owesNothing(side) ? t`No debts` : describeDate(side.roadmap))
const describeAll = side => (side.roadmap.freeOn || owesNothing(side) ? formatMoney(side.roadmap.totalToPay) : t`No end`)
const describeTotal = ({ total }) => (total === undefined ? t`No end` : formatMoney(total))

function describeCost ({ monthlyCost }) {
  const percent = monthlyCost?.toFixed(2)
  return percent ? t`${percent}% a month` : t`Not known`
}

/** Gives each month the `room` that the ceiling leaves after the dues already `paid` for it. */
function withRoom (months, { debts, choice: { ceiling = Infinity } }) {
  return months.map(row => {
    const paid = duesPaidIn(row.month, debts)
    return { ...row, paid, room: Math.max(0, ceiling - paid) }
  })
}

function describeMonth (row) {
  const month = formatMonth(row.month)
  const amount = formatMoney(row.paid)
  return row.paid > 0 ? t`${month}, after the ${amount} that you paid` : month
}

function againstRoom (dues, room) {
  const over = formatMoney(Math.max(0, dues - room))
  return { text: formatMoney(dues), note: dues > room && t`${over} too much` }
}

function TheOffer ({ offer: { count, instalment, replaces }, comparison }) {
  const amount = formatMoney(instalment)
  const title = plural(count, { 1: `One payment of ${amount}`, other: `# payments of ${amount}` })
  const measures = [[t`Total to pay`, describeTotal], [t`True cost`, describeCost]]
  return (
    <Section title={title} action={<Term name='trueCost' />}>
      <Card>
        {replaces.length > 0 && <Heads />}
        {measures.map(([label, describe]) => (replaces.length > 0
          ? <Pair key={label} label={label} {...both(comparison, describe)} />
          : <Fact key={label} label={label} value={describe(comparison.after)} />))}
        {replaces.length > 0 && (
          <Txt variant='small' tone='muted'>{t`Only the debts that you chose, with each due paid on time.`}</Txt>
        )}
      </Card>
    </Section>
  )
}

function DuesEachMonth ({ months, ceiling }) {
  const limit = formatMoney(ceiling ?? 0)
  return (
    <Section title={t`Dues each month`}>
      {ceiling !== undefined && (
        <Txt variant='small' tone='muted'>
          {t`You can pay up to ${limit} a month. What does not fit moves to the next month.`}
        </Txt>
      )}
      <Card>
        <Heads />
        <Paged items={months} pageSize={12}>
          {row => (
            <Pair
              key={row.month}
              label={describeMonth(row)}
              before={againstRoom(row.before, row.room)}
              after={againstRoom(row.after, row.room)}
            />
          )}
        </Paged>
      </Card>
    </Section>
  )
}

export function OfferResult ({ standing, offer, onChange }) {
  const { comparison, take } = useOffer(offer, standing)
  const { ceiling } = standing.choice
  const months = withRoom(comparison.months, standing)
  const navigation = useNavigation()
  const isTaken = useRef(false)
  // Back leads to the form, with what was typed in it.
  usePreventRemove(true, ({ data: { action } }) => {
    const isBack = ['GO_BACK', 'POP'].includes(action.type) && !isTaken.current
    return isBack ? onChange() : navigation.dispatch(action)
  })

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
      <Verdict comparison={comparison} months={months} ceiling={ceiling} />
      <TheOffer offer={offer} comparison={comparison} />
      <Section title={t`All your debts`}>
        <Card>
          <Heads />
          <Pair label={t`Debt-free date`} {...both(comparison, describeFreeOn)} />
          <Pair label={t`Total to pay on your roadmap`} {...both(comparison, describeAll)} />
        </Card>
        <Txt variant='small' tone='muted'>{t`These are estimates for planning, not advice.`}</Txt>
      </Section>
      <AfterPaint><DuesEachMonth months={months} ceiling={ceiling} /></AfterPaint>
    </Screen>
  )
}
