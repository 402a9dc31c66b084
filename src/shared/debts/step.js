// The one step that takes a debt from a state to the next. The ledger, the coming dues and the roadmap all run on it.
import { copyOf } from './state.js'
import { chargeInterest, chargeLate } from './steps/charges.js'
import { fallDue, startTerms } from './steps/dues.js'
import { discount, extend, matchStatement, pay, purchase, raise } from './steps/entries.js'

// Each changes the copy of the state that it is given. Copies share their lists, so a list is replaced, never changed.
const STEPS = {
  terms: startTerms,
  late: chargeLate,
  interest: chargeInterest,
  due: fallDue,
  payment: pay,
  statement: matchStatement,
  purchase,
  penalty: raise,
  fee: raise,
  discount,
  extension: extend
}

/** The step, for a loop that has made `run` as its own copy of a state and so need not copy at every event. */
export function stepInPlace (run, event) {
  run.outcome = undefined
  STEPS[event.kind](run, event)
}

/** The state after one event. */
export function step (state, event) {
  const next = copyOf(state)
  stepInPlace(next, event)
  return next
}
