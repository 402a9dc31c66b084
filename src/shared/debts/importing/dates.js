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
// Further off than this, a due with no year is as likely long overdue as still to come.
const MOST_DAYS_FROM_TODAY = 125

const whichYear = text => (/* i18n */ { id: 'debts.import.whichYear', message: '"{text}" does not give the whole date. Choose it here.', values: { text } })

const inEnglish = text => text.replace(/[a-z]+/gi, word => FILIPINO_MONTHS[word.toLowerCase()] ?? word)

/** Readers for a sheet with these date cells. With no year, a due is the one near today, and a date borrowed has passed. */
export function dateReadersFor (cells, today) {
  const readWhole = dayReaderFor(cells)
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
