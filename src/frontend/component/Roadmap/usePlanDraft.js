import { useCallback, useMemo, useState } from 'react'
import { remembered } from '../../../shared/cached.js'
import { startingAfresh, withCeiling } from '../../../shared/roadmap/plan.js'
import { buildRoadmap } from '../../../shared/roadmap/roadmap.js'
import { liveRoadmapOf } from '../../../shared/roadmap/standing.js'
import { useTypedAmount } from '../Payoff/useTypedAmount.js'

const fingerprintOf = ({ strategy, order, extraMonthly, monthlyLimit, lumpSums }) =>
  JSON.stringify([strategy, strategy === 'own' && order, extraMonthly, monthlyLimit, lumpSums])

/**
 * The choices on the Roadmap screen, starting from the saved plan's. While nothing `isChanged`, `roadmap` is the one
 * that every other screen shows. `roadmapUnder(strategy)` forecasts another strategy when it is first asked for.
 */
export function usePlanDraft (standing) {
  const { debts, budget, today } = standing
  const saved = useMemo(() => startingAfresh(standing.choice, today), [standing.choice, today])
  const [picked, setPicked] = useState({})
  const extra = useTypedAmount(saved.extraMonthly, 0)
  const limit = useTypedAmount(saved.monthlyLimit, undefined)
  const { strategy, order, lumpSums } = { ...saved, ...picked }
  const choiceOf = useCallback(
    settings => withCeiling(startingAfresh({ order, lumpSums, ...settings }, today), budget),
    [order, lumpSums, today, budget]
  )

  const [extraMonthly, monthlyLimit] = [extra.settled, limit.settled]
  const roadmapUnder = useMemo(() => {
    const built = new Map()
    return strategy => remembered(built, strategy, () => {
      const choice = choiceOf({ strategy, extraMonthly, monthlyLimit })
      const isAsSaved = fingerprintOf(choice) === fingerprintOf(saved)
      return isAsSaved ? liveRoadmapOf(standing) : buildRoadmap(debts, choice, today)
    })
  }, [choiceOf, extraMonthly, monthlyLimit, saved, standing, debts, today])

  const choice = choiceOf({ strategy, extraMonthly: extra.amount, monthlyLimit: limit.amount })
  return {
    choice,
    extra,
    limit,
    lumpSums,
    roadmapUnder,
    roadmap: roadmapUnder(strategy),
    hasOwnOrder: strategy === 'own' || order !== undefined,
    isChanged: fingerprintOf(choice) !== fingerprintOf(saved),
    setStrategy: useCallback(strategy => setPicked(now => ({ ...now, strategy })), []),
    setOrder: useCallback(order => setPicked(now => ({ ...now, strategy: 'own', order })), []),
    setLumpSums: useCallback(lumpSums => setPicked(now => ({ ...now, lumpSums })), []),
    reset () {
      setPicked({})
      extra.reset()
      limit.reset()
    }
  }
}
