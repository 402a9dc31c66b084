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
  const run = openingState(scheduleOf(debt, sources))
  const journal = openJournal(run)
  const recorded = postingOrder(debt, sources, today)
  const takerOfDue = new Map()

  /**
   * A forgotten payment that is recorded with an earlier date takes the due of a later one. That one takes the next due
   * in the forgotten one's name, and so a whole run of payments moves up.
   */
  function postPayment (entry) {
    const { record } = entry
    const taker = takerOfDue.get(record.dueOn)
    const wasOvertaken = taker !== undefined && followsCurrentRules(taker) && byRecording(record, taker) < 0
    const event = recordedPaymentEvent(run, entry, recorded, wasOvertaken)
    const covers = step(run, event)
    covers.dues.forEach(({ day }) => takerOfDue.set(day, wasOvertaken ? taker : record))
    journal.notePayment(entry, covers, event.dueOn)
  }

  function postOther (entry) {
    const outcome = step(run, eventOf(run, entry, recorded))
    if (entry.kind === 'statement') entry.covers = outcome
    if (entry.kind === 'extension' && outcome) journal.noteExtended(outcome)
  }

  function post (entry) {
    if (entry.postedOn > run.day && !entry.isInOpening) runTo(run, entry.postedOn, journal.noteScheduled)
    const balanceBefore = run.balance
    if (entry.kind === 'payment') postPayment(entry)
    else postOther(entry)
    journal.noteRecorded(entry, balanceBefore)
  }

  let inOpening = 0
  while (recorded[inOpening]?.isInOpening) post(recorded[inOpening++])
  journal.noteOpening()
  recorded.slice(inOpening).forEach(post)
  runTo(run, today, journal.noteScheduled)
  return { state: run, ...journal.written }
}
