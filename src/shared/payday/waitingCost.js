import { cachedByDetail } from '../cached.js'
import { costOfWaiting } from '../debts/dues.js'

/** The charges that a debt adds if nothing is paid until `payday`, or undefined when they are not known. */
export const waitingCostOf = cachedByDetail(costOfWaiting)
