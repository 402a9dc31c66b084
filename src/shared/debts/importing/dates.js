// Dates in a debt sheet, which often leave out the year or name the month in Filipino.
import { daysBetween } from '../../calendar.js'
import { dayReaderFor } from '../../typedDays.js'

const FILIPINO_MONTHS = {
  enero: 'jan',
  pebrero: 'feb',
  marso: 'mar',
  abril: 'apr',
  mayo: 'may',
  hunyo: 'jun',
  hulyo: 'jul',
  agosto: 'aug',
  setyembre: 'sep',
  oktubre: 'oct',
  nobyembre: 'nov',
  disyembre: 'dec'
}
const SAMPLE_OF_ORDER = { monthFirst: '12/31/2026', dayFirst: '31/12/2026' }
// Further off than this, a due with no year is as likely long overdue as still to come.
const MOST_DAYS_FROM_TODAY = 125

const whichYear = text => (/* i18n */ { id: 'debts.import.whichYear', message: '"{text}" does not give the whole date. Choose it here.', values: { text } })

const inEnglish = text => text.replace(/[a-z]+/gi, word => FILIPINO_MONTHS[word.toLowerCase()] ?? word)

const dateCellsOf = ({ rows }) => rows.flatMap(({ cells }) => [cells.due, cells.borrowedOn]).filter(Boolean)

/** The reader learns the order from the dates that it is shown, so the borrower's answer is shown as one more. */
const wholeDayReader = (table, order) => dayReaderFor([...dateCellsOf(table), SAMPLE_OF_ORDER[order] ?? ''])

/** `{ example, monthFirst, dayFirst }`, the two days that a date can mean, when no other date in the sheet tells. */
export function dateQuestionOf (table) {
  const readMonthFirst = wholeDayReader(table, 'monthFirst')
  const readDayFirst = wholeDayReader(table, 'dayFirst')
  return dateCellsOf(table)
    .map(example => ({ example, monthFirst: readMonthFirst(example).value, dayFirst: readDayFirst(example).value }))
    .find(({ monthFirst, dayFirst }) => monthFirst && dayFirst && monthFirst !== dayFirst)
}

/** Readers for a table's dates. With no year, a due is the one near today, and a date borrowed has passed. */
export function dateReadersFor (table, order, today) {
  const readWhole = wholeDayReader(table, order)
  const thisYear = Number(today.slice(0, 4))
  const years = [thisYear + 1, thisYear, thisYear - 1]
  // A spreadsheet shows February 2027 as "Feb-27".
  const mayBeMonthAndYear = text => years.some(year => text.slice(3) === `-${year % 100}`)

  const readerWhere = fits => typed => {
    const text = inEnglish(typed)
    const whole = readWhole(text)
    const days = /[a-z]/i.test(text) ? years.map(year => readWhole(`${text} ${year}`).value).filter(Boolean) : []
    if (whole.value || days.length === 0) return whole
    const value = days.find(fits)
    return value && !mayBeMonthAndYear(text) ? { value } : { problem: whichYear(typed) }
  }
  return {
    readDueDay: readerWhere(day => Math.abs(daysBetween(today, day)) <= MOST_DAYS_FROM_TODAY),
    readPastDay: readerWhere(day => day <= today)
  }
}
