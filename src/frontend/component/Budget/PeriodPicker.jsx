import { mdiCalendarMonthOutline, mdiCalendarRangeOutline } from '@mdi/js'
import { useMemo } from 'react'
import { isDay } from '../../../shared/calendar.js'
import { periodHolds, periodOf } from '../../../shared/periods.js'
import { useLinkedChoice } from '../../hooks/useLinkedChoice.js'
import { useProfile } from '../../hooks/useProfile.js'
import { useToday } from '../../hooks/useToday.js'
import { IconButton } from '../Common/index.js'
import { PERIOD_WORDS } from './periodWords.js'

/**
 * The period that a screen shows: the pay period or calendar month of a chosen day, else of today.
 * Being opened with new `params`, `{ day?, kind? }`, chooses again. The only `kind` is 'month'.
 */
export function useShownPeriod (params) {
  const { payCycles, periodKind } = useProfile()
  const today = useToday()
  const [choice, choose] = useLinkedChoice(params)

  const byMonth = choice.kind === 'month' && periodKind !== 'month'
  const chosenDay = isDay(choice.day) ? choice.day : today
  const period = useMemo(() => periodOf(byMonth ? 'month' : payCycles, chosenDay), [byMonth, payCycles, chosenDay])
  const day = periodHolds(period, today) ? today : period.start

  return useMemo(() => ({
    period,
    // Where a new line starts, and what the other kind of period is found by.
    day,
    byMonth,
    periodKind,
    showPeriod: next => choose({ kind: choice.kind, day: periodHolds(next, today) ? undefined : next.start }),
    showByMonth: wanted => choose({ kind: wanted ? 'month' : undefined, day: day === today ? undefined : day })
  }), [period, day, byMonth, periodKind, choose, choice.kind, today])
}

/** For the header: goes between pay periods and calendar months. */
export function MonthSwitch ({ shown: { byMonth, periodKind, showByMonth } }) {
  return periodKind !== 'month' && (
    <IconButton
      icon={byMonth ? mdiCalendarRangeOutline : mdiCalendarMonthOutline}
      label={PERIOD_WORDS[byMonth ? periodKind : 'month'].showBy}
      onPress={() => showByMonth(!byMonth)}
    />
  )
}
