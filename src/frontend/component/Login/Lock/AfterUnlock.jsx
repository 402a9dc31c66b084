import { createContext, useContext } from 'react'
import { useBudget, useCurrentPeriod } from '../../../hooks/useBudget.js'
import { useCapacity, useLiveRoadmap, useStanding } from '../../../hooks/useRoadmap.js'

export const HasBeenUnlockedContext = createContext(false)

/** Draws nothing, but has Home's figures worked out by the time the PIN is typed. */
function WorkingAhead () {
  useBudget(useCurrentPeriod())
  const standing = useStanding()
  useCapacity(useLiveRoadmap(standing), standing.today)
  return null
}

/** Keeps whatever shows a record out of the page until the PIN has been given once. */
export const AfterUnlock = ({ children }) => (useContext(HasBeenUnlockedContext) ? children : <WorkingAhead />)
