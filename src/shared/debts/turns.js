// Payments that reach a debt in another order than that of the dues which they name. Each must still cover a due.
import { followsCurrentRules } from './records.js'
import { byRecording, recordedAtOf } from './timeline.js'

const namesFormerly = ({ kind, record }) => kind === 'payment' && record.dueOn && !followsCurrentRules(record)

/** For each payment under the former rules that went out of turn, the older dues that later payments name. */
function olderDuesPaidLater (postings) {
  const payments = postings.filter(namesFormerly).map(({ record }) => record)
  const older = new Map()
  let earliest
  for (let index = payments.length - 1; index >= 0; index--) {
    const { dueOn } = payments[index]
    if (earliest < dueOn) {
      const namedLater = payments.slice(index).map(later => later.dueOn)
      older.set(payments[index], namedLater.filter(day => day < dueOn))
    } else {
      earliest = dueOn
    }
  }
  return older
}

/**
 * @typedef {object} Turn
 * @property {boolean} wasOvertaken A payment recorded after this one, but dated before it, has covered its due.
 * @property {object} mover That payment, or else this one. Passing it on moves a whole run of payments up by a due.
 * @property {string[]} [paidLater] The older dues that have payments of their own to come.
 */

/** Nearly every payment's turn. */
export const IN_TURN = { wasOvertaken: false }

function areInTurn (postings) {
  let lastRecordedAt = ''
  let lastDueOn = ''
  return postings.every(({ kind, record }) => {
    if (kind !== 'payment') return true
    const { dueOn = lastDueOn } = record
    const recordedAt = recordedAtOf(record)
    const follows = recordedAt >= lastRecordedAt && dueOn >= lastDueOn
    lastRecordedAt = recordedAt
    lastDueOn = dueOn
    return follows
  })
}

/** Follows the payments of a ledger as they are posted. There is nothing to follow when all are in turn. */
export function openTurns (postings) {
  if (areInTurn(postings)) return undefined
  const paidLater = olderDuesPaidLater(postings)
  const moverOf = new Map()
  return {
    /** @returns {Turn} */
    turnOf (payment) {
      const other = moverOf.get(payment.dueOn)
      const wasOvertaken = other !== undefined && followsCurrentRules(other) && byRecording(payment, other) < 0
      return { wasOvertaken, mover: wasOvertaken ? other : payment, paidLater: paidLater.get(payment) }
    },
    noteCovers ({ mover }, { dues }) {
      for (const { day } of dues) moverOf.set(day, mover)
    }
  }
}
