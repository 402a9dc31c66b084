import { useMemo } from 'react'
import {
  addLine, addLines, copyItems, editPlan, itemChange, itemRemoval, resize, stapleChange, stapleRemoval, startPlan
} from '../../shared/grocery/listChanges.js'
import { planIdOf } from '../../shared/grocery/plans.js'
import { stepQuantity } from '../../shared/grocery/quantity.js'
import { writeList } from '../../shared/grocery/sharedList.js'
import { finishTrip, moveToNextTime, reopenTrip } from '../../shared/grocery/tripChanges.js'
import { newId } from '../platform/ids'
import { shareText } from '../platform/shareText'
import { useStore } from './useRecords.js'
import { currentDay } from './useToday.js'

/** What can be done to a period's list. Each is one commit and returns `{ undo }`. The object lasts as long as `period`. */
export function useGroceryActions (period) {
  const store = useStore()
  return useMemo(() => {
    const inPlan = changesFor => (...details) => store.commit(changesFor({ store, today: currentDay(), newId }, period, ...details))
    const planId = planIdOf(period)
    return {
      add: inPlan(addLine),
      addAll: inPlan(addLines),
      create: inPlan((context, period, id, line) => [...startPlan(context, period, [line]), itemChange({ id }, { planId, bought: false, ...line })]),
      copy: inPlan(copyItems),
      editPlan: inPlan(editPlan),
      moveOn: inPlan(moveToNextTime),
      finish: inPlan(finishTrip),
      reopen: inPlan(reopenTrip),
      bringBack: ({ id, carriedOver }) => store.commit([itemChange({ id }, { planId, carriedOver })]),
      edit: (item, data) => store.commit([itemChange(item, data)]),
      step: (item, direction) => store.commit(resize('groceryItems', item, stepQuantity(item, direction))),
      remove: items => store.commit(items.map(itemRemoval)),
      share: items => shareText(writeList(period, items))
    }
  }, [store, period])
}

export function useStapleActions () {
  const store = useStore()
  return useMemo(() => ({
    keep: item => store.commit([stapleChange(item)]),
    drop: line => store.commit([stapleRemoval(line)]),
    step: (staple, direction) => store.commit(resize('groceryStaples', staple, stepQuantity(staple, direction)))
  }), [store])
}
