// Dates that a form refuses because they are almost surely mistyped. Each gives its message, or false.
import { monthsBetween } from '../calendar.js'

const FURTHEST_MONTHS = 30 * 12

const NOT_YET = /* i18n */ { id: 'debts.date.notYet', message: 'Choose today or an earlier date.' }
const TOO_FAR = /* i18n */ { id: 'debts.date.tooFar', message: 'Choose a date within 30 years.' }

export const refuseTooFar = (day, today) =>
  day !== undefined && Math.abs(monthsBetween(today, day)) > FURTHEST_MONTHS && TOO_FAR

export const refuseFuture = (day, today) => (day > today ? NOT_YET : refuseTooFar(day, today))
