// A debt's history: the step run over its records up to today, with a note of what each event did.
import { nextEvent, payableNow } from './forecast.js'
import { eventOf } from './posting.js'
import { scheduleOf } from './schedule.js'
import { openingState } from './state.js'
import { stepInPlace } from './step.js'
import { frequencyOf } from './terms.js'
import { postingOrder } from './timeline.js'
import { IN_TURN, openTurns } from './turns.js'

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
 * @property {number} [estimate] An estimate's amount before any correction. `isDaily` marks one of a daily run,
 *   and `isMonthly` a month's interest.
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

/** Keeps the history of `run`, a state that is being stepped. Each of its notes is taken just after a step. */
function openHistory (run) {
  const { record: { trackedSince }, slots } = run.schedule
  const entries = []
  const dues = new Map()
  const paidAheadOn = new Map()

  function noteEstimate (kind, day, { amount, estimate, correction }, balance, more) {
    const key = `${kind}:${day}`
    entries.push({ key, kind, day, postedOn: day, amount, change: amount, balance, record: correction, estimate, ...more })
  }

  function noteInterest ({ day, terms, isMonthly }) {
    const isDaily = !isMonthly && frequencyOf(terms) === 'day'
    noteEstimate('interest', day, run.outcome, run.balance, { ratePct: terms.monthlyRatePct, isMonthly, isDaily })
  }

  function noteLateCharges ({ day }) {
    const { outcome: { lateFee, lateCharge }, balance, terms } = run
    const isDaily = frequencyOf(terms) === 'day'
    if (lateFee.estimate > 0) noteEstimate('lateFee', day, lateFee, balance - lateCharge.amount, { isDaily })
    if (lateCharge.estimate > 0) noteEstimate('lateCharge', day, lateCharge, balance, { isDaily: true })
  }

  function noteDue (slot) {
    const { day, amount, paid } = run.lastDue
    const lastPaidOn = paid > 0 ? paidAheadOn.get(day) : undefined
    dues.set(day, { day, amount, paid, slot, lastPaidOn, wasExtended: false, interest: 0 })
    if (run.outcome) noteDeduction(day, run.outcome.deducted)
  }

  function noteDeduction (day, amount) {
    const covers = { lateCharges: 0, dues: [{ day, amount, left: 0, coming: false }], extra: 0 }
    const deduction = { key: `deducted:${day}`, kind: 'payment', day, postedOn: day, amount, change: -amount, covers }
    entries.push({ ...deduction, balance: run.balance, dueOn: day, onTime: true, fromPay: true, assumed: true })
    noteCovered(covers.dues[0], day)
  }

  function noteCovered ({ day, amount, coming }, paidOn) {
    if (coming) return paidAheadOn.set(day, paidOn)
    const due = dues.get(day)
    due.paid += amount
    due.lastPaidOn = paidOn
  }

  function notePayment ({ day, postedOn, record }, event, change, balance) {
    const covers = run.outcome
    covers.dues.forEach(due => noteCovered(due, day))
    const dueOn = covers.dues[0]?.day ?? (event.dueOn < slots.firstDay ? event.dueOn : undefined)
    const onTime = dueOn && day <= dueOn
    const fromPay = run.terms.fromPay === true && dueOn >= trackedSince && slots.from(dueOn).next().value.fromPay
    const { id: key, amount, paidBy } = record
    entries.push({
      key, kind: 'payment', day, postedOn, amount, change, balance, record, covers, dueOn, onTime, fromPay, paidBy
    })
  }

  function noteMoved ({ day, left }) {
    const due = dues.get(day)
    due.amount = Math.max(0, due.amount - left)
    due.wasExtended = true
  }

  function noteScheduled (event) {
    if (event.kind === 'due') noteDue(event)
    else if (event.kind === 'late') noteLateCharges(event)
    else if (event.kind === 'interest' && run.outcome) noteInterest(event)
    // A missed due that new terms take over stays late.
    else run.outcome?.takenOver.forEach(({ day }) => { dues.get(day).lastPaidOn = event.day })
  }

  function notePosted (posting, event, change) {
    const { kind, day, postedOn, record } = posting
    const balance = postedOn < trackedSince ? undefined : run.balance
    if (kind === 'payment') return notePayment(posting, event, change, balance)
    if (kind === 'extension' && run.outcome) noteMoved(run.outcome.moved)
    const covers = kind === 'statement' ? run.outcome : undefined
    const amount = record.amount ?? record.balance
    entries.push({ key: record.id, kind, day, postedOn, amount, change, balance, record, covers })
  }

  return { entries, dues, noteScheduled, notePosted }
}

/**
 * Gives today's `state`, the `entries`, the `dues` that have fallen (by day, each with what was `paid` and on which
 * day last), and `payable`: what was left to pay at the end of each day on which that changed.
 */
export function runLedger (record, sources, today) {
  const { trackedSince, openingBalance } = record
  const run = openingState(scheduleOf(record, sources))
  const { entries, dues, noteScheduled, notePosted } = openHistory(run)
  const postings = postingOrder(record, sources, today)
  const turns = openTurns(postings)
  const payable = [{ postedOn: '', amount: 0 }]

  function endDay () {
    const amount = payableNow(run)
    if (amount !== payable[payable.length - 1].amount) payable.push({ postedOn: run.day, amount })
  }

  function runTo (until) {
    for (let event = nextEvent(run, until, true); event; event = nextEvent(run, until, true)) {
      if (event.day > run.day) endDay()
      stepInPlace(run, event)
      noteScheduled(event)
    }
    if (run.day >= until) return
    endDay()
    run.day = until
  }

  function post (posting) {
    const turn = posting.kind === 'payment' ? turns?.turnOf(posting.record) : undefined
    const event = eventOf(run, posting, turn ?? IN_TURN)
    const before = run.balance
    stepInPlace(run, event)
    if (turn) turns.noteCovers(turn, run.outcome)
    notePosted(posting, event, run.balance - before)
  }

  const firstSinceAdded = postings.findIndex(({ postedOn }) => postedOn >= trackedSince)
  const openingAt = firstSinceAdded < 0 ? postings.length : firstSinceAdded
  postings.slice(0, openingAt).forEach(post)
  const amounts = { amount: openingBalance, change: openingBalance, balance: openingBalance }
  entries.push({ key: 'opening', kind: 'opening', day: trackedSince, postedOn: trackedSince, ...amounts })
  postings.slice(openingAt).forEach(posting => {
    if (posting.postedOn > run.day) runTo(posting.postedOn)
    post(posting)
  })
  runTo(today)
  endDay()
  return { state: run, entries, dues, payable }
}
