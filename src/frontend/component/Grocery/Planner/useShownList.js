import { useCallback, useState } from 'react'
import { planIdOf } from '../../../../shared/grocery/plans.js'
import { periodHolds } from '../../../../shared/periods.js'
import { useGroceryList, useOpenBook } from '../../../hooks/useGroceryList.js'
import { useLinkedChoice } from '../../../hooks/useLinkedChoice.js'
import { useToday } from '../../../hooks/useToday.js'

/** `[list, show(period)]`. Left open on the present list over a payday, the planner moves on to the new one. */
export function useShownList (params) {
  const [choice, choose] = useLinkedChoice(params)
  const list = useGroceryList(choice)
  const today = useToday()
  const [lastToday, setLastToday] = useState(today)
  if (today !== lastToday) {
    setLastToday(today)
    if (periodHolds(list.period, lastToday) && !periodHolds(list.period, today)) choose({})
  }
  // The two books' lists may start on different days, so the other opens on today's.
  const { isShared } = useOpenBook()
  const [wasShared, setWasShared] = useState(isShared)
  if (isShared !== wasShared) {
    setWasShared(isShared)
    choose({})
  }
  return [list, useCallback(period => choose({ planId: planIdOf(period) }), [choose])]
}
