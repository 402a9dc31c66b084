import { dayInMonth } from '../calendar.js'
import { compareText } from '../text.js'

export const END_OF_TIME = '2999-12-31'

export const latestOf = days => days.reduce((latest, day) => (day > latest ? day : latest), '')
export const monthEnd = month => dayInMonth(month, 31)
export const byDay = (left, right) => compareText(left.day, right.day)
