import { t } from '@lingui/core/macro'
import { memo, useMemo } from 'react'
import { formatMoney } from '../../../shared/money.js'
import { buildRoadmap } from '../../../shared/roadmap/roadmap.js'
import { Button, Notice, goTo } from '../Common/index.js'
import { useLeastSum } from './useLeastSum.js'
import { describeNeed, formatMonthOf } from './wording.js'

function describeLeast ({ sum, freeOn }) {
  const amount = formatMoney(sum)
  const date = formatMonthOf(freeOn)
  return t`The least that gives you one is about ${amount} a month, ending in ${date}.`
}

function NoDate ({ debts, roadmap, onTry }) {
  const least = useLeastSum(debts, roadmap)
  const amount = least && formatMoney(least.sum)
  const actions = (
    <>
      {least && onTry && <Button kind='quiet' onPress={() => onTry(least.sum)}>{t`Try ${amount}`}</Button>}
      <Button kind='quiet' onPress={() => goTo('Help')}>{t`Where to get help`}</Button>
    </>
  )
  const sentences = [
    least && describeLeast(least),
    describeNeed(roadmap, debts),
    t`Many people get here. A lender may agree to lower payments or stop the interest.`
  ]
  return (
    <Notice title={t`These amounts give no debt-free date yet`} actions={actions}>
      {sentences.filter(Boolean).join(' ')}
    </Notice>
  )
}

function SomeLate ({ debts, roadmap }) {
  const { choice, today } = roadmap
  const onTime = useMemo(() => buildRoadmap(debts, { ...choice, ceiling: undefined }, today), [debts, choice, today])
  const date = onTime.freeOn && formatMonthOf(onTime.freeOn)
  return (
    <Notice title={t`Some dues will have to wait`}>
      {date === formatMonthOf(roadmap.freeOn)
        ? t`That does not change the month in which you finish.`
        : date && t`If you could pay them all, you would finish in ${date}.`}
    </Notice>
  )
}

/** What stands beside a date that the ceiling holds back, or in place of none. `onTry(sum)` takes up a monthly sum. */
export const LimitNotice = memo(function LimitNotice (props) {
  if (!props.roadmap.freeOn) return <NoDate {...props} />
  return props.roadmap.months.some(month => month.isShort) && <SomeLate {...props} />
})
