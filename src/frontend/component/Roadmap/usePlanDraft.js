import { useCallback, useMemo, useState } from 'react'
import { startingAfresh, withCeiling } from '../../../shared/roadmap/plan.js'
import { buildRoadmap } from '../../../shared/roadmap/roadmap.js'
import { liveRoadmapOf } from '../../../shared/roadmap/standing.js'
import { useTypedAmount } from '../Payoff/ExtraAmountField.jsx'

const fingerprintOf = ({ strategy, order, extraMonthly, monthlyLimit, lumpSums }) =>
  JSON.stringify([strategy, strategy === 'own' && order, extraMonthly, monthlyLimit, lumpSums])

/**
 * The choices on the Roadmap screen, starting from the saved plan's, with the `roadmaps` that they give under each
 * strategy. While nothing `isChanged`, `roadmap` is the one that every other screen shows.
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
  const hasOwn = strategy === 'own' || order !== undefined
  const roadmaps = useMemo(() => Object.fromEntries(['snowball', 'avalanche', ...(hasOwn ? ['own'] : [])].map(strategy => {
    const choice = choiceOf({ strategy, extraMonthly, monthlyLimit })
    const isAsSaved = fingerprintOf(choice) === fingerprintOf(saved)
    return [strategy, isAsSaved ? liveRoadmapOf(standing) : buildRoadmap(debts, choice, today)]
  })), [hasOwn, choiceOf, extraMonthly, monthlyLimit, saved, standing, debts, today])

  const choice = choiceOf({ strategy, extraMonthly: extra.amount, monthlyLimit: limit.amount })
  return {
    choice,
    extra,
    limit,
    lumpSums,
    roadmaps,
    roadmap: roadmaps[strategy],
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
