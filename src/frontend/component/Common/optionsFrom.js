import { formatWeekday } from '../../../shared/calendar.js'

/** `{ value: label }` as the options of a choice. */
export const optionsFrom = labels => Object.entries(labels).map(([value, label]) => ({ value, label }))

export const weekdayOptions = () => [1, 2, 3, 4, 5, 6, 7].map(value => ({ value, label: formatWeekday(value) }))
