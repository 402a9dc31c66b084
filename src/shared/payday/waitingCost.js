import { cachedByDetail } from '../cached.js'
import { costOfWaiting } from '../debts/dues.js'
import { pay } from '../debts/forecast.js'

/** The charges that a debt adds if nothing is paid until `payday`, or undefined when they are not known. */
export const waitingCostOf = cachedByDetail(costOfWaiting)

/** The same once `payment` is made today. Paying part of a due spares none of a flat late fee. */
export const waitingCostAfter = (payment, debt, payday) =>
  costOfWaiting({ state: pay(debt.state, payment.amount, payment) }, payday)
