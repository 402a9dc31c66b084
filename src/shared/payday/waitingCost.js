import { cached, remembered } from '../cached.js'
import { costOfWaiting } from '../debts/dues.js'

const knownCostsOf = cached(() => new Map())

/** The charges that a debt adds if nothing is paid until `payday`, or undefined when they are not known. */
export const waitingCostOf = (debt, payday) => remembered(knownCostsOf(debt), payday, () => costOfWaiting(debt, payday))
