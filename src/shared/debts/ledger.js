// A debt's history: the step run over its records up to today.
import { runTo } from './forecast.js'
import { openJournal } from './journal.js'
import { eventOf, recordedPaymentEvent } from './posting.js'
import { followsCurrentRules } from './records.js'
import { scheduleOf } from './schedule.js'
import { openingState } from './state.js'
import { step } from './step.js'
import { byRecording, postingOrder } from './timeline.js'

/** Gives today's `state`, with all that the journal has written. */
export function runLedger (debt, sources, today) {
  const { trackedSince, openingBalance } = debt
  const run = openingState(scheduleOf(debt, sources))
  const { slots } = run.schedule
  const { written, noteScheduled, notePaid, noteExtended, noteRecorded } = openJournal(run)
  const recorded = postingOrder(debt, sources, today)
  // A forgotten payment that is recorded with an earlier date takes the due of a later one. That one takes the next due
  // in the forgotten one's name, and so a whole run of payments moves up.
  const takerOfDue = new Map()

  function postPayment (entry) {
    const { day, record } = entry
    const taker = takerOfDue.get(record.dueOn)
    const wasOvertaken = taker !== undefined && followsCurrentRules(taker) && byRecording(record, taker) < 0
    const event = recordedPaymentEvent(run, entry, recorded, wasOvertaken)
    const covers = step(run, event)
    covers.dues.forEach(due => {
      takerOfDue.set(due.day, wasOvertaken ? taker : record)
      notePaid(due, day)
    })

    const dueOn = covers.dues[0]?.day ?? (event.dueOn < slots.firstDay ? event.dueOn : undefined)
    entry.covers = covers
    entry.dueOn = dueOn
    entry.onTime = dueOn && day <= dueOn
    if (run.terms.fromPay && dueOn >= trackedSince) entry.fromPay = slots.firstFrom(dueOn).fromPay
    if (record.paidBy) entry.paidBy = record.paidBy
  }

  function postOther (entry) {
    const outcome = step(run, eventOf(run, entry, recorded))
    if (entry.kind === 'statement') entry.covers = outcome
    if (entry.kind === 'extension' && outcome) noteExtended(outcome)
  }

  function post (entry) {
    if (entry.kind === 'payment') postPayment(entry)
    else postOther(entry)
    noteRecorded(entry)
  }

  let next = 0
  while (recorded[next]?.postedOn < trackedSince) post(recorded[next++])
  const amounts = { amount: openingBalance, change: openingBalance, balance: openingBalance }
  noteRecorded({ key: 'opening', kind: 'opening', day: trackedSince, postedOn: trackedSince, ...amounts })

  recorded.slice(next).forEach(entry => {
    if (entry.postedOn > run.day) runTo(run, entry.postedOn, noteScheduled)
    const before = run.balance
    post(entry)
    entry.change = run.balance - before
    entry.balance = run.balance
  })
  runTo(run, today, noteScheduled)
  return { state: run, ...written }
}
