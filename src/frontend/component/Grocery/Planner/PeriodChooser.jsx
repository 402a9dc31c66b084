import { memo } from 'react'
import { PERIOD_KINDS, periodHolds, periodOf } from '../../../../shared/periods.js'
import { useGroceryPeriodKind } from '../../../hooks/useGroceryPlan.js'
import { currentDay } from '../../../hooks/useToday.js'
import { PeriodStepper, Segments } from '../../Common/index.js'

const KIND_OPTIONS = PERIOD_KINDS.map(kind => ({ value: kind, label: kind[0].toUpperCase() + kind.slice(1) }))

export const PeriodChooser = memo(function PeriodChooser ({ period, onShow }) {
  const [, rememberKind] = useGroceryPeriodKind()

  function chooseKind (kind) {
    rememberKind(kind)
    onShow(periodOf(kind, periodHolds(period, currentDay()) ? currentDay() : period.start))
  }

  return (
    <>
      <Segments label='Plan by' options={KIND_OPTIONS} value={period.kind} onChange={chooseKind} />
      <PeriodStepper period={period} onChange={onShow} />
    </>
  )
})
