import { msg, t } from '@lingui/core/macro'
import { nearestDay } from '../../../../shared/grocery/plans.js'
import { usePlanningKind } from '../../../hooks/useGroceryList.js'
import { currentDay } from '../../../hooks/useToday.js'
import { Segments, optionsFrom } from '../../Common/index.js'

const KIND_OPTIONS = optionsFrom({ week: msg`Week`, cutoff: msg`Cutoff`, month: msg`Month` })

/** Chooses whether to plan by week, cutoff or month, and shows that kind's list for about the same days. */
export function KindChooser ({ period, onShow }) {
  const { choose, periodHolding } = usePlanningKind()

  function chooseKind (kind) {
    choose(kind)
    onShow(periodHolding(nearestDay(period, currentDay()), kind))
  }

  return <Segments label={t`Plan by`} options={KIND_OPTIONS} value={period.kind} onChange={chooseKind} />
}
