// A debt's history, worked out from its records: every entry with its running balance, and every due so far.
import { monthOf } from '../calendar.js'
import { openDueBook } from './dueBook.js'
import { scheduleOf } from './schedule.js'
import { byRecording, postingOrder } from './timeline.js'

function changeBy ({ kind, record }, balance) {
  if (kind === 'statement') return record.balance - balance
  return kind === 'payment' || kind === 'discount' ? -record.amount : record.amount
}

export function runLedger (record, sources, today) {
  const { trackedSince, openingBalance } = record
  const extensions = sources.adjustments.filter(({ kind }) => kind === 'extension').sort(byRecording)
  const schedule = scheduleOf(record, extensions)
  const book = openDueBook(record, schedule)
  const overrides = new Map(sources.interestOverrides.map(override => [monthOf(override.day), override]))
  const postings = postingOrder(record, sources, today)
  const entries = []
  let balance = 0

  function enter (entry, change) {
    balance += change
    entries.push(Object.assign(entry, { change, balance }))
    book.fit(balance, entry.postedOn)
  }

  function post ({ kind, day, postedOn, record }) {
    const entry = { key: record.id, kind, day, postedOn, amount: record.amount ?? record.balance, record }
    book.reach(postedOn)
    if (kind === 'payment') Object.assign(entry, book.pay(record, day, balance))
    enter(entry, changeBy(entry, balance))
  }

  /** A payment that the opening balance already holds covers its due and moves nothing. */
  function postBeforeOpening ({ kind, day, record }) {
    const covered = book.pay(record, day, openingBalance + record.amount)
    entries.push({ key: record.id, kind, day, postedOn: day, amount: record.amount, record, change: 0, ...covered })
  }

  function chargeInterest (event) {
    if (balance <= 0) return
    const { day, ratePct } = event
    const estimate = book.interestOn(balance, event)
    const override = overrides.get(monthOf(day))
    const amount = override?.amount ?? estimate
    enter({ key: `interest:${day}`, kind: 'interest', day, postedOn: day, amount, estimate, ratePct, record: override }, amount)
  }

  let next = 0
  while (postings[next]?.postedOn < trackedSince) postBeforeOpening(postings[next++])
  enter({ key: 'opening', kind: 'opening', day: trackedSince, postedOn: trackedSince, amount: openingBalance }, openingBalance)

  // Interest and dues fall at the start of their day, so the balance shown on a due day is all that is owed.
  for (const event of schedule.eventsBetween(trackedSince, today)) {
    while (postings[next]?.postedOn < event.day) post(postings[next++])
    book.reach(event.day)
    if (event.ratePct) chargeInterest(event)
    else book.fall(event, balance)
  }
  while (next < postings.length) post(postings[next++])
  book.reach(today)

  return { entries, balance, schedule, book }
}
