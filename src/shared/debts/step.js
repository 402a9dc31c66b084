// The one step that takes a debt from a state to the next. The ledger, the coming dues and the roadmap all run on it.
import { chargeInterest, chargeLateDays, chargeLateFee } from './steps/charges.js'
import { extend, fallDue, startTerms } from './steps/dues.js'
import { discount, matchStatement, pay, purchase, raise } from './steps/entries.js'

const STEPS = {
  terms: startTerms,
  lateFee: chargeLateFee,
  lateCharge: chargeLateDays,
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
