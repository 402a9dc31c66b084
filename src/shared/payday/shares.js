// How cash that does not reach is split among debts.
import { sumBy } from '../money.js'
import { compareText } from '../text.js'

/**
 * @typedef {object} Need What one debt asks for.
 * @property {number} amount
 * @property {string} dueOn The day of its oldest unpaid due.
 * @property {boolean} [mustKeepUp] Secured, or backed by a cheque or a guarantor.
 * @property {number} [waitingCost] The charges that paying nothing would bring. Undefined when they are not known.
 */

const PESO = 100

const roomIn = ({ need, share }) => need.amount - share
const byEarlierDue = (left, right) => compareText(left.need.dueOn, right.need.dueOn)

/** Gives each claim all that it still needs, while the cash lasts. Returns what is left. */
function meetInOrder (cash, claims) {
  let left = cash
  for (const claim of claims) {
    const given = Math.min(left, roomIn(claim))
    claim.share += given
    left -= given
  }
  return left
}

/** Whole pesos in proportion to need, the odd pesos to the largest remainders, then the centavos. */
function fairShares (cash, claims) {
  const pesos = BigInt(Math.floor(cash / PESO))
  const allNeeds = BigInt(sumBy(claims, roomIn))
  const quotas = claims.map(claim => {
    const quota = pesos * BigInt(claim.need.amount)
    claim.share = Number(quota / allNeeds) * PESO
    return { claim, remainder: Number(quota % allNeeds) }
  })

  let left = cash - sumBy(claims, claim => claim.share)
  for (const { claim } of quotas.sort((first, second) => second.remainder - first.remainder)) {
    if (left < PESO || roomIn(claim) < PESO) continue
    claim.share += PESO
    left -= PESO
  }
  meetInOrder(left, claims)
}

/** An unknown cost is not zero: it ranks below every known charge, and above a debt known to charge nothing. */
const costPerPeso = ({ need }) => (need.waitingCost === undefined ? Number.MIN_VALUE : need.waitingCost / need.amount)

function fewestCharges (cash, claims) {
  meetInOrder(cash, claims.sort((left, right) => costPerPeso(right) - costPerPeso(left) || byEarlierDue(left, right)))
}

const METHODS = { fairShares, fewestCharges }
export const SPLIT_METHODS = Object.keys(METHODS)

/** Each {@link Need}'s share of `cash`, in the same order. Those that must be kept up are met first. */
export function splitCash (cash, needs, method = 'fairShares') {
  if (cash >= sumBy(needs, need => need.amount)) return needs.map(need => need.amount)

  const claims = needs.map(need => ({ need, share: 0 }))
  const open = claims.filter(claim => roomIn(claim) > 0)
  const left = meetInOrder(Math.max(0, cash), open.filter(({ need }) => need.mustKeepUp).sort(byEarlierDue))
  if (left > 0) METHODS[method](left, open.filter(({ need }) => !need.mustKeepUp))
  return claims.map(claim => claim.share)
}
