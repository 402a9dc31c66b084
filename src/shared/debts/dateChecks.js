// Dates that a form refuses because they are almost surely mistyped. Each gives its message, or false.
import { monthsBetween } from '../calendar.js'

const FURTHEST_YEARS = 30

export const refuseFuture = (day, today) => day > today && 'Choose today or an earlier date.'

export const refuseTooFar = (day, today) =>
  day !== undefined && monthsBetween(today, day) > FURTHEST_YEARS * 12 && `Choose a date within ${FURTHEST_YEARS} years.`
