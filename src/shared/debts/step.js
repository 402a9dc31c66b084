// The one step that takes a debt from a state to the next. The ledger, the coming dues and the roadmap all run on it.
import { chargeInterest, chargeLate } from './steps/charges.js'
import { fallDue, startTerms } from './steps/dues.js'
import { discount, extend, matchStatement, pay, purchase, raise } from './steps/entries.js'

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

/** Takes a run (see `startRun`) through one event, and returns what that charged, asked for or covered. */
export const step = (run, event) => STEPS[event.kind](run, event)
