import { createContext, useContext } from 'react'
import { liveRoadmapOf } from '../../../../shared/roadmap/standing.js'
import { useBudget, useCurrentPeriod } from '../../../hooks/useBudget.js'
import { useStanding } from '../../../hooks/useRoadmap.js'

export const HasBeenUnlockedContext = createContext(false)

/** Draws nothing, but has Home's figures worked out by the time the PIN is typed. */
function WorkingAhead () {
  useBudget(useCurrentPeriod())
  liveRoadmapOf(useStanding())
  return null
}

/** Keeps whatever shows a record out of the page until the PIN has been given once. */
export const AfterUnlock = ({ children }) => (useContext(HasBeenUnlockedContext) ? children : <WorkingAhead />)
