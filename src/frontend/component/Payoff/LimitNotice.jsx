import { t } from '@lingui/core/macro'
import { memo, useMemo } from 'react'
import { formatMonth } from '../../../shared/calendar.js'
import { formatMoney } from '../../../shared/money.js'
import { buildRoadmap, leastSumForADate } from '../../../shared/roadmap/roadmap.js'
import { useAfterPaint } from '../../hooks/useAfterPaint.js'
import { Button, Notice, goTo } from '../Common/index.js'
import { formatMonthOf } from './wording.js'

function describeLeast ({ sum, freeOn }) {
  const amount = formatMoney(sum)
  const date = formatMonthOf(freeOn)
  return t`The least that gives you one is about ${amount} a month, ending in ${date}.`
}

function describeNeed (roadmap) {
  const short = roadmap.months.find(month => month.isShort)
  if (!short) return undefined
  const amount = formatMoney(short.needed)
  const month = formatMonth(short.month)
  return t`Paying every due on time would need ${amount} in ${month}.`
}

function NoDate ({ debts, roadmap, onTry }) {
  // The search takes a dozen forecasts, so the rest is drawn first.
  const isDrawn = useAfterPaint(roadmap) === roadmap
  const least = useMemo(() => isDrawn && leastSumForADate(debts, roadmap), [isDrawn, debts, roadmap])
  const amount = least && formatMoney(least.sum)
  const actions = (
    <>
      {least && onTry && <Button kind='quiet' onPress={() => onTry(least.sum)}>{t`Try ${amount}`}</Button>}
      <Button kind='quiet' onPress={() => goTo('Help')}>{t`Where to get help`}</Button>
    </>
  )
  const sentences = [least && describeLeast(least), describeNeed(roadmap), t`Many people get here. A lender may agree to lower payments or stop the interest.`]
  return <Notice title={t`These amounts give no debt-free date yet`} actions={actions}>{sentences.filter(Boolean).join(' ')}</Notice>
}

function SomeLate ({ debts, roadmap }) {
  const onTime = useMemo(() => buildRoadmap(debts, { ...roadmap.choice, ceiling: undefined }, roadmap.today), [debts, roadmap])
  const date = onTime.freeOn && formatMonthOf(onTime.freeOn)
  const sentences = [describeNeed(roadmap), date && t`With no limit on what you pay, you would finish in ${date}.`]
  return <Notice tone='warning' title={t`Some dues will have to wait`}>{sentences.filter(Boolean).join(' ')}</Notice>
}

/** What stands beside a date that the ceiling holds back, or in place of none. `onTry(sum)` takes up a monthly sum. */
export const LimitNotice = memo(function LimitNotice (props) {
  if (!props.roadmap.freeOn) return <NoDate {...props} />
  return props.roadmap.months.some(month => month.isShort) && <SomeLate {...props} />
})
