// What the ledger writes down of each step: the lines of a debt's history, and what became of each due.
import { payableNow } from './state.js'
import { frequencyOf } from './terms.js'

/**
 * @typedef {object} Entry A line of a debt's history.
 * @property {string} key
 * @property {string} kind 'opening', 'payment', 'statement', an adjustment's kind, or one of the estimates:
 *   'interest', 'lateFee' and 'lateCharge'.
 * @property {string} day
 * @property {string} postedOn When it reached the balance. Before the day added, it is only history.
 * @property {number} amount
 * @property {number} change What it did to the balance: 0 if the opening balance holds it.
 * @property {number} [balance] After it.
 * @property {object} [record] What is stored. For an estimate that is the borrower's correction, if any.
 * @property {number} [estimate] An estimate's amount before any correction. `isDaily` marks one of a daily run,
 *   and `isMonthly` a month's interest.
 * @property {import('./steps/arrears.js').Covers} [covers] For a payment or a statement.
 * @property {string} [dueOn] The oldest due that a payment covered. `onTime` goes by that due as it then stood.
 * @property {boolean} [fromPay] A payment out of pay, which is `assumed` when it has no record.
 * @property {string} [paidBy] The debt whose loan made a payment.
 */

/**
 * Follows a `run`. Each note is taken just after a step.
 * `fallenDues` has each FallenDue by its day, with all that was `paid` since, and whether it `wasExtended`.
 * `lateDays` are those of the dues that were paid late, or missed and then taken over by new terms.
 * `payableByDay` has what was left to pay at the end of each day on which that changed.
 */
export function openJournal (run) {
  const { slots, record: { trackedSince, openingBalance } } = run.schedule
  const entries = []
  const fallenDues = new Map()
  const lateDays = new Set()
  const payableByDay = [{ postedOn: '', amount: 0 }]

  function notePayable () {
    const latest = payableByDay[payableByDay.length - 1]
    const amount = payableNow(run)
    if (latest.postedOn === run.day) latest.amount = amount
    else if (latest.amount !== amount) payableByDay.push({ postedOn: run.day, amount })
  }

  function noteOpening () {
    const amounts = { amount: openingBalance, change: openingBalance, balance: openingBalance }
    entries.push({ key: 'opening', kind: 'opening', day: trackedSince, postedOn: trackedSince, ...amounts })
  }

  function noteEstimate ({ kind, day, isMonthly }, { amount, estimate, correction: record }) {
    const key = `${kind}:${day}`
    const { balance, terms } = run
    const isDaily = kind === 'lateCharge' || (!isMonthly && frequencyOf(terms) === 'day')
    entries.push({ key, kind, day, postedOn: day, amount, change: amount, balance, record, estimate, isMonthly, isDaily })
  }

  function noteDue (due) {
    fallenDues.set(due.day, due)
    if (!due.wasDeducted) return
    const { day, left: amount } = due
    const covers = { lateCharges: 0, dues: [{ day, amount, left: 0, coming: false }], extra: 0 }
    const deduction = { key: `deducted:${day}`, kind: 'payment', day, postedOn: day, amount, change: -amount, covers }
    entries.push({ ...deduction, balance: run.balance, dueOn: day, onTime: true, fromPay: true, assumed: true })
    due.paid += amount
  }

  function noteScheduled (event, outcome) {
    if (event.kind === 'due') noteDue(outcome)
    else if (event.kind === 'terms') outcome.forEach(({ day }) => lateDays.add(day))
    else if (outcome) noteEstimate(event, outcome)
    notePayable()
  }

  /** A payment that covers nothing may still be for the `namedDay`, if that due is older than the ledger. */
  function notePayment (entry, covers, namedDay) {
    covers.dues.forEach(({ day, amount, coming }) => {
      if (!coming) fallenDues.get(day).paid += amount
      if (entry.day > day) lateDays.add(day)
    })
    const dueOn = covers.dues[0]?.day ?? (namedDay < slots.firstDay ? namedDay : undefined)
    entry.covers = covers
    entry.dueOn = dueOn
    entry.onTime = dueOn && entry.day <= dueOn
    if (run.terms.fromPay && dueOn >= trackedSince) entry.fromPay = slots.firstFrom(dueOn).fromPay
    if (entry.record.paidBy) entry.paidBy = entry.record.paidBy
  }

  function noteExtended ({ day, left }) {
    const due = fallenDues.get(day)
    due.amount = Math.max(0, due.amount - left)
    due.wasExtended = true
  }

  function noteRecorded (entry, balanceBefore) {
    entry.change = run.balance - balanceBefore
    if (!entry.isInOpening) entry.balance = run.balance
    entries.push(entry)
    notePayable()
  }

  const written = { entries, fallenDues, lateDays, payableByDay }
  return { written, noteOpening, noteScheduled, notePayment, noteExtended, noteRecorded }
}
