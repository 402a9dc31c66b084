// When a row of a debt sheet says to pay, and how much, as the debt form's values.
import { addMonths, dayInMonth, dayOfMonth, monthOf, weekdayOf } from '../../calendar.js'
import { repeats } from '../debtQuestions.js'
import { readAmount, readDue, readFrequency, readMinimum, readPayment, saysBehind, saysDeducted, saysPaid } from './cells.js'

const otherFrequency = heading => (/* i18n */ { id: 'debts.import.otherFrequency', message: 'The heading "{heading}" does not fit how often you pay this one. Enter what you pay each time.', values: { heading } })
const otherDue = text => (/* i18n */ { id: 'debts.import.otherDue', message: '"{text}" does not fit when this one is due. Check both.', values: { text } })
const BEHIND_SINCE = /* i18n */ { id: 'debts.import.behindSince', message: 'Your sheet says that this is overdue. Choose the first due that you missed.' }

/** A date is the next due: the first to come, or the oldest missed. */
function startingOn (date, every, today) {
  const start = date < today ? { behind: true, behindSince: date } : { firstDueOn: date }
  return { every, dueDay: dayOfMonth(date), weekday: weekdayOf(date), dueOn: date, ...start }
}

function scheduleOf ({ due = {}, every, instalment, minimumPct, isAllAtOnce, kind }, { today, paydays = [] }) {
  if (due.date && (every === 'once' || (!every && isAllAtOnce))) return { every: 'once', dueOn: due.date, instalment }
  if (due.date) return { ...startingOn(due.date, every ?? 'month', today), instalment: instalment ?? 0 }
  const hasSchedule = due.every || every || instalment || minimumPct
  if (!hasSchedule || due.every === 'none') return { every: 'none' }

  const inFull = kind === 'tab' && !instalment
  const schedule = { every: every ?? 'month', ...due, inFull, instalment: inFull ? undefined : instalment ?? 0 }
  const isEachPayday = schedule.every === 'halfMonth' && !schedule.dueDay
  return isEachPayday ? { ...schedule, dueDay: paydays[0], secondDay: paydays[1] } : schedule
}

/** Whether a due date is for all that is owed. Beside the balance of a card or a bank's loan, it is only the next. */
function isDueAllAtOnce (cells, kind, instalment) {
  if (instalment) return instalment >= readAmount(cells.balance || cells.toRepay || cells.original || '').value
  return !cells.balance || (kind !== 'card' && kind !== 'loan')
}

/** What the status, or a column of what is past due, says against the due date. */
function readArrears ({ cells: { status = '', arrears = '' }, mark }, schedule) {
  if (!repeats(schedule)) return {}
  if (saysPaid(status)) return { behind: false, behindSince: undefined }
  const isBehind = saysBehind(status) || /[1-9]/.test(arrears)
  if (!isBehind || schedule.behind) return {}
  mark('behindSince', BEHIND_SINCE)
  return { behind: true, firstDueOn: undefined }
}

export function readSchedule (row, kind, context) {
  const { cells, headings, read, mark } = row
  const payment = read('instalment', 'instalment', kind === 'card' ? readMinimum : readPayment)
  const { amount: instalment, percent: minimumPct, every: typed } = payment ?? {}
  // How often that amount is paid, by its cell ("200/day") or by its heading ("Weekly payment").
  const stated = typed ?? readFrequency(headings.instalment ?? '').value
  const every = read('every', 'every', readFrequency) ?? (instalment && stated !== 'month' ? stated : undefined)
  const due = read('due', 'every', text => readDue(text, { every, readDay: context.readDueDay }))
  const isAllAtOnce = !minimumPct && isDueAllAtOnce(cells, kind, instalment)

  const schedule = scheduleOf({ due, every, instalment, minimumPct, isAllAtOnce, kind }, context)
  if (stated && instalment > 0 && repeats(schedule) && schedule.every !== stated) {
    mark('instalment', typed ? otherDue(cells.instalment) : otherFrequency(headings.instalment))
  }
  const fromPay = [cells.due, cells.status].some(text => text && saysDeducted(text))
  return { ...schedule, ...readArrears(row, schedule), minimumPct, fromPay }
}

/**
 * A sheet gives the next due, seldom the loan's first. Taken for the first, it would be charged all the interest since
 * the date borrowed. So it is dropped where it comes next anyway, and otherwise the date borrowed is.
 */
export function withoutFirstPeriod (values, today) {
  const { every, firstDueOn, dueDay, borrowedOn, ratePct } = values
  if (every !== 'month' || !firstDueOn || !borrowedOn) return values
  const comesNext = dayInMonth(addMonths(monthOf(firstDueOn), -1), dueDay) < today
  if (comesNext) return { ...values, firstDueOn: undefined }
  return Number(ratePct) === 0 ? values : { ...values, borrowedOn: undefined }
}
