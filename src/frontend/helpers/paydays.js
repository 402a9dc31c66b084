// The account's paydays are one list, with their whole history. A phone that has not had its first pull cannot add to
// that list, so it holds its choice apart, and goes by it until the records arrive.
import { asChangeTo, planPayCycle } from '../../shared/budget/newPayCycle.js'
import { profileChangeFor } from '../../shared/profile/payCycleForm.js'
import { PROFILE_ID, payCyclesOf } from '../../shared/profile/records.js'
import { readBudgetBook } from './budgetBook.js'
import { hasPulledOnce } from './store/values.js'

const HELD_CYCLES = 'paydays.held'

// The commit that took in each held choice, since its Undo may still be showing.
const commitsByChoice = new WeakMap()

export const readPayCycles = store => store.getValue(HELD_CYCLES) ?? payCyclesOf(store.get('profile', PROFILE_ID))

export const planPaydays = (store, cycle, today) =>
  planPayCycle(cycle, { payCycles: readPayCycles(store), book: readBudgetBook(store), today })

function hold (store, payCycles, lineChanges) {
  const heldBefore = store.getValue(HELD_CYCLES)
  const movedLines = store.commit(lineChanges)
  store.setValue(HELD_CYCLES, payCycles)
  return {
    undo () {
      commitsByChoice.get(payCycles)?.undo()
      movedLines.undo()
      store.setValue(HELD_CYCLES, heldBefore)
    }
  }
}

/** Starts `cycle` on its `from`, or with none makes it the only one. Returns `{ undo }`. */
export function changePaydays (store, cycle, { today, amounts }) {
  const changes = cycle.from ? planPaydays(store, cycle, today).changes(amounts) : [profileChangeFor([cycle])]
  if (hasPulledOnce(store) && !store.getValue(HELD_CYCLES)) return store.commit(changes)
  const [profileChange, ...lineChanges] = changes
  return hold(store, profileChange.data.payCycles, lineChanges)
}

function changesTakingIn (store, held, today) {
  const profile = store.get('profile', PROFILE_ID)
  const isInUse = profile?.payCycles || profile?.payFrequency || profile?.onboarded
  if (!isInUse) return [profileChangeFor(held)]

  const payCycles = payCyclesOf(profile)
  const cycle = asChangeTo(payCycles, held.at(-1), today)
  return cycle ? planPayCycle(cycle, { payCycles, book: readBudgetBook(store), today }).changes() : []
}

/** Once the records have arrived, makes a held choice the account's, leaving its earlier periods as they were. */
export function takeInHeldPaydays (store, today) {
  const held = store.getValue(HELD_CYCLES)
  if (!held || !hasPulledOnce(store)) return
  commitsByChoice.set(held, store.commit(changesTakingIn(store, held, today)))
  store.setValue(HELD_CYCLES, undefined)
}
