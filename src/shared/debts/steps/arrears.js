// What several steps do to the fallen dues and the late charges.
import { sumBy } from '../../money.js'
import { byDay } from '../days.js'
import { aheadWith, payableNow } from '../state.js'

export function replaceUnpaid (state, unpaid) {
  state.unpaid = unpaid
  state.arrears = sumBy(unpaid, due => due.left)
}

export function coverLateCharges (state, amount) {
  const covered = Math.min(amount, state.lateCharges)
  state.lateCharges -= covered
  return covered
}

/**
 * @typedef {object} Covers What a payment, or a lower statement, went to.
 * @property {number} lateCharges
 * @property {{ day: string, amount: number, left: number, coming: boolean }[]} dues
 * @property {number} extra
 */

/**
 * Spends `amount` on late charges, then on the fallen dues up to `lastDay`, oldest first.
 * @returns {Covers}
 */
export function coverFallen (state, amount, lastDay) {
  const { unpaid } = state
  const lateCharges = coverLateCharges(state, amount)
  const dues = []
  let rest = amount - lateCharges
  let partlyPaid
  while (rest > 0 && dues.length < unpaid.length) {
    const due = unpaid[dues.length]
    if (due.day > lastDay) break
    const taken = Math.min(rest, due.left)
    const left = due.left - taken
    dues.push({ day: due.day, amount: taken, left, coming: false })
    if (left > 0) partlyPaid = { day: due.day, left, asksAll: due.asksAll }
    state.arrears -= taken
    rest -= taken
  }
  state.unpaid = unpaid.slice(dues.length)
  if (partlyPaid) state.unpaid.unshift(partlyPaid)
  return { lateCharges, dues, extra: rest }
}

/** The oldest of `dues` that `amount` reaches, the last of them cut to fit. */
function cutTo (dues, amount) {
  const kept = []
  let rest = amount
  for (const due of dues) {
    if (rest > 0) kept.push(rest < due.left ? { ...due, left: rest } : due)
    rest -= due.left
  }
  return kept
}

/** What is payable never exceeds the balance. The newest dues give way first. */
export function keepDuesWithinBalance (state) {
  const { balance, wholeDueOn } = state
  if (balance > payableNow(state) && !wholeDueOn) return
  const owed = Math.max(0, balance)
  state.lateCharges = Math.min(state.lateCharges, owed)
  const forDues = owed - state.lateCharges

  if (forDues < state.arrears) replaceUnpaid(state, cutTo(state.unpaid, forDues))
  if (forDues > state.arrears && wholeDueOn) {
    const others = state.unpaid.filter(({ day }) => day !== wholeDueOn)
    const whole = { day: wholeDueOn, left: forDues - sumBy(others, due => due.left), asksAll: true }
    replaceUnpaid(state, [...others, whole].sort(byDay))
  }
  // A cleared debt keeps only the dues that were paid early, and they bear no interest if a later charge reopens it.
  if (owed === 0) {
    state.ahead = state.ahead.map(early => ({ ...early, bearing: 0 }))
    state.unbilled = state.unbilled.filter(({ day }) => aheadWith(state, day).paid > 0)
    state.extended = []
  }
}
