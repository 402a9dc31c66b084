import { memo, useMemo } from 'react'
import { isDay } from '../../../shared/calendar.js'
import { periodHolds, periodOf } from '../../../shared/periods.js'
import { useLinkedChoice } from '../../hooks/useLinkedChoice.js'
import { useProfile } from '../../hooks/useProfile.js'
import { useToday } from '../../hooks/useToday.js'
import { Column, PeriodStepper, Segments } from '../Common/index.js'

const KIND_LABELS = { week: 'By week', cutoff: 'By cutoff', month: 'By month' }

/**
 * The period that a screen shows: the pay period or calendar month of a chosen day, else of today.
 * Being opened with new `params`, `{ day?, kind? }`, chooses again.
 */
export function useShownPeriod (params) {
  const { periodKind } = useProfile()
  const today = useToday()
  const [choice, choose] = useLinkedChoice(params)

  const kind = choice.kind === 'month' ? 'month' : periodKind
  const chosenDay = isDay(choice.day) ? choice.day : today
  const period = useMemo(() => periodOf(kind, chosenDay), [kind, chosenDay])
  const day = periodHolds(period, today) ? today : period.start

  return useMemo(() => ({
    period,
    // Where a new line starts, and what the other kind of period is found by.
    day,
    periodKind,
    showPeriod: next => choose({ kind: choice.kind, day: periodHolds(next, today) ? undefined : next.start }),
    showKind: next => choose({ kind: next, day: day === today ? undefined : day })
  }), [period, day, periodKind, choose, choice.kind, today])
}

export const PeriodPicker = memo(function PeriodPicker ({ shown: { period, periodKind, showPeriod, showKind } }) {
  const options = [periodKind, 'month'].map(value => ({ value, label: KIND_LABELS[value] }))
  return (
    <Column gap='xs'>
      {periodKind !== 'month' && <Segments label='Period' options={options} value={period.kind} onChange={showKind} />}
      <PeriodStepper period={period} onChange={showPeriod} />
    </Column>
  )
})
