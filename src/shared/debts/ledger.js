// A debt's history: the step run over its records up to today, with a note of what each event did.
import { advance, payableNow } from './forecast.js'
import { post } from './posting.js'
import { scheduleOf } from './schedule.js'
import { openingState } from './step.js'
import { frequencyOf } from './terms.js'
import { postingOrder } from './timeline.js'

/**
 * @typedef {object} Entry A line of a debt's history.
 * @property {string} key
 * @property {string} kind 'opening', 'payment', 'statement', an adjustment's kind, or one of the estimates:
 *   'interest', 'lateFee' and 'lateCharge'.
 * @property {string} day
 * @property {string} postedOn When it reached the balance.
 * @property {number} amount
 * @property {number} change What it did to the balance: 0 if the opening balance holds it.
 * @property {number} [balance] After it.
 * @property {object} [record] What is stored. For an estimate that is the borrower's correction, if any.
 * @property {number} [estimate] An estimate's amount before any correction. `isDaily` marks one of a daily run.
 * @property {Covers} [covers] For a payment or a statement.
 * @property {string} [dueOn] The oldest due that a payment covered. `onTime` goes by that due as it then stood.
 * @property {boolean} [fromPay] A payment out of pay, which is `assumed` when it has no record.
 * @property {string} [paidBy] The debt whose loan made a payment.
 */

/**
 * @typedef {object} Covers
 * @property {number} lateCharges
 * @property {{ day: string, amount: number, left: number, coming: boolean }[]} dues
 * @property {number} extra
 */

/**
 * Gives today's `state`, the `entries`, the `dues` that have fallen (by day, each with what was `paid` and on which
 * day last), and `payable`: what was left to pay at the end of each day on which that changed.
 */
export function runLedger (record, sources, today) {
  const { trackedSince, openingBalance } = record
  const entries = []
  const dues = new Map()
  const paidAheadOn = new Map()
  const payable = [{ postedOn: '', amount: 0 }]
  let balance = openingBalance

  function enter (entry, change) {
    balance += change
    entry.change = change
    entry.balance = entry.postedOn < trackedSince ? undefined : balance
    entries.push(entry)
  }

  function notePayable (state) {
    const last = payable[payable.length - 1]
    const amount = payableNow(state)
    if (last.postedOn === state.day) last.amount = amount
    else if (last.amount !== amount) payable.push({ postedOn: state.day, amount })
  }

  function noteEstimate (kind, day, { amount, estimate, correction }, more) {
    enter({ key: `${kind}:${day}`, kind, day, postedOn: day, amount, estimate, record: correction, ...more }, amount)
  }

  function noteDue ({ lastDue: { day, amount, paid, slot }, outcome }) {
    const deducted = outcome?.deducted ?? 0
    dues.set(day, { day, amount, paid: paid + deducted, slot, lastPaidOn: deducted > 0 ? day : paidAheadOn.get(day) })
    if (deducted === 0) return
    const covers = { lateCharges: 0, dues: [{ day, amount: deducted, left: 0, coming: false }], extra: 0 }
    const timing = { dueOn: day, onTime: true, fromPay: true, assumed: true }
    enter({ key: `deducted:${day}`, kind: 'payment', day, postedOn: day, amount: deducted, covers, ...timing }, -deducted)
  }

  function noteEvent (state, { kind, day, share }) {
    const { outcome, terms } = state
    if (kind === 'due') noteDue(state)
    if (kind === 'interest' && outcome) {
      const isDaily = frequencyOf(terms) === 'day' && share[0] < share[1]
      noteEstimate(kind, day, outcome, { ratePct: terms.monthlyRatePct, isDaily, isMonthly: share[0] >= share[1] })
    }
    if (kind === 'late') {
      const { lateFee, lateCharge } = outcome
      if (lateFee.estimate > 0) noteEstimate('lateFee', day, lateFee, { isDaily: frequencyOf(terms) === 'day' })
      if (lateCharge.estimate > 0) noteEstimate('lateCharge', day, lateCharge, { isDaily: true })
    }
    notePayable(state)
  }

  function notePayment ({ day, postedOn, record }, state) {
    const { outcome: covers, terms, schedule } = state
    for (let index = 0; index < covers.dues.length; index++) {
      const covered = covers.dues[index]
      if (covered.coming) {
        paidAheadOn.set(covered.day, day)
        continue
      }
      const due = dues.get(covered.day)
      due.paid += covered.amount
      due.lastPaidOn = day
    }
    const dueOn = covers.dues[0]?.day ?? covers.earlierDueOn
    const fromPay = terms.fromPay === true && dueOn >= trackedSince && schedule.slots.from(dueOn).next().value.fromPay
    const { id: key, amount, paidBy } = record
    const onTime = dueOn && day <= dueOn
    enter({ key, kind: 'payment', day, postedOn, amount, change: 0, balance, record, covers, dueOn, onTime, fromPay, paidBy }, state.balance - balance)
  }

  function noteEntry ({ kind, day, postedOn, record }, state) {
    const entry = { key: record.id, kind, day, postedOn, amount: record.amount ?? record.balance, change: 0, balance, record }
    if (kind === 'statement') entry.covers = state.outcome
    if (kind === 'extension' && state.outcome) {
      const due = dues.get(state.outcome.moved.day)
      due.amount = Math.max(0, due.amount - state.outcome.moved.left)
      due.wasExtended = true
    }
    enter(entry, state.balance - balance)
  }

  function notePosting (posting, state) {
    if (posting.kind === 'payment') notePayment(posting, state)
    else noteEntry(posting, state)
    notePayable(state)
  }

  let state = openingState(scheduleOf(record, sources))
  const postings = postingOrder(record, sources, today)
  const beforeAdded = postings.splice(0, postings.filter(({ postedOn }) => postedOn < trackedSince).length)
  for (const posting of beforeAdded) {
    state = post(state, posting)
    notePosting(posting, state)
  }
  const opening = { key: 'opening', kind: 'opening', day: trackedSince, postedOn: trackedSince, amount: openingBalance }
  entries.push({ ...opening, change: openingBalance, balance })

  postings.forEach(posting => {
    if (posting.postedOn > state.day) state = advance(state, posting.postedOn, noteEvent)
    state = post(state, posting)
    notePosting(posting, state)
  })
  return { state: advance(state, today, noteEvent), entries, dues, payable }
}
